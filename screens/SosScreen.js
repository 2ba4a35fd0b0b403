import { OtherSosLinks } from '../components/sos/OtherSosLinks.js';
import { OwnSosView } from '../components/sos/OwnSosView.js';
import { SendSosView } from '../components/sos/SendSosView.js';
import { TeammateSosAction } from '../components/sos/TeammateSosAction.js';
import { TeammateSosView } from '../components/sos/TeammateSosView.js';
import { useOwnSos } from '../components/sos/useOwnSos.js';
import { useOwnMemberId } from '../components/team/useOwnMemberId.js';
import { useServiceState } from '../global/servicesContext.js';
import { isOpenSos } from '../shared/domain/alertDetails.js';

/** Shows the SOS with the id `route.params.alertId`, or else this member's own. */
export function SosScreen({ navigation, route }) {
  const ownMemberId = useOwnMemberId();
  const currentOwnSos = useOwnSos();
  const requestedSos = useServiceState('alerts', (state) =>
    state.alerts.find((alert) => alert.id === route.params?.alertId),
  );

  if (requestedSos && requestedSos.memberId !== ownMemberId) {
    return (
      <TeammateSosView
        sos={requestedSos}
        footer={<TeammateSosAction sos={requestedSos} />}
        onBack={navigation.goBack}
      >
        <OtherSosLinks sos={requestedSos} />
      </TeammateSosView>
    );
  }

  const ownSos = requestedSos && isOpenSos(requestedSos) ? requestedSos : currentOwnSos;
  if (ownSos) return <OwnSosView sos={ownSos} onBack={navigation.goBack} />;
  return <SendSosView onBack={navigation.goBack} />;
}
