import { AcknowledgeButton } from '../components/alerts/AcknowledgeButton.js';
import { OwnSosView } from '../components/sos/OwnSosView.js';
import { SendSosView } from '../components/sos/SendSosView.js';
import { TeammateSosView } from '../components/sos/TeammateSosView.js';
import { useOwnSos } from '../components/sos/useOwnSos.js';
import { useOwnMemberId } from '../components/team/useOwnMemberId.js';
import { Button } from '../components/ui/Button.js';
import { useServiceState } from '../global/servicesContext.js';
import { canAcknowledge, isOpenSos } from '../shared/domain/alertDetails.js';

/** Shows the SOS with the id `route.params.alertId`, or else this member's own. */
export function SosScreen({ navigation, route }) {
  const ownMemberId = useOwnMemberId();
  const currentTripId = useServiceState('trips', (state) => state.currentTripId);
  const ownSos = useOwnSos();
  const requestedSos = useServiceState('alerts', (state) =>
    state.alerts.find((alert) => alert.id === route.params?.alertId),
  );
  const sos = requestedSos ?? ownSos;

  function showOnMap() {
    navigation.popTo('Tabs', { screen: 'Live', params: { alertId: sos.id } });
  }

  if (sos && sos.memberId !== ownMemberId) {
    const footer = canAcknowledge(sos, ownMemberId) ? (
      <AcknowledgeButton alert={sos} />
    ) : (
      sos.tripId === currentTripId && (
        <Button label="Show on map" icon="map-marker" onPress={showOnMap} />
      )
    );
    return <TeammateSosView sos={sos} footer={footer} onBack={navigation.goBack} />;
  }
  if (sos && isOpenSos(sos)) return <OwnSosView sos={sos} onBack={navigation.goBack} />;
  if (ownSos) return <OwnSosView sos={ownSos} onBack={navigation.goBack} />;
  return <SendSosView onBack={navigation.goBack} />;
}
