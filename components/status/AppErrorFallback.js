import { getMemberLabel } from '../../shared/domain/alerts/alertText.js';
import { useCurrentTrip } from '../live/useCurrentTrip.js';
import { CancelSosButton } from '../sos/CancelSosButton.js';
import { HelpActions } from '../sos/HelpActions.js';
import { SosDeliveryCard } from '../sos/SosDeliveryCard.js';
import { SosHoldBar } from '../sos/SosHoldBar.js';
import { useOwnSos } from '../sos/useOwnSos.js';
import { useNewestPosition } from '../team/useNewestPosition.js';
import { useOwnMemberId } from '../team/useOwnMemberId.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';

/** Offers the SOS without a navigator, because the error has unmounted it. */
export function AppErrorFallback({ onRetry }) {
  const trip = useCurrentTrip();
  const ownSos = useOwnSos();
  const ownMemberId = useOwnMemberId();
  const ownPosition = useNewestPosition(ownMemberId);

  return (
    <Screen
      isFullWidth
      title={ownSos ? 'Your SOS is on' : 'Trailkin'}
      tone={ownSos ? 'danger' : 'brand'}
      footer={ownSos ? <CancelSosButton sosId={ownSos.id} /> : trip && <SosHoldBar />}
    >
      {ownSos && <SosDeliveryCard sos={ownSos} />}
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
      {trip && (
        <HelpActions memberLabel={getMemberLabel(trip, ownMemberId)} position={ownPosition} />
      )}
    </Screen>
  );
}
