import { useServices } from '../../global/servicesContext.js';
import { useMemberStatuses } from '../members/useMemberStatuses.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { Notice } from '../ui/Notice.js';
import { getStartWarnings } from './tripWarnings.js';

export function StartTripButton({ trip, onStarted }) {
  const { clock, organizer } = useServices();
  const warnings = getStartWarnings({
    trip,
    statuses: useMemberStatuses(trip),
    isOffline: useIsOffline(),
    now: clock.now(),
  });
  const start = useConfirmedAction(async () => {
    await organizer.startTrip(trip.id);
    onStarted();
  });

  return (
    <>
      <Button
        label="Start trip"
        onPress={warnings.length > 0 ? start.requestConfirmation : start.confirmAction}
      />
      <ConfirmPanel
        {...start.panelProps}
        title="Start the trip now?"
        confirmLabel="Start anyway"
        cancelLabel="Not yet"
      >
        {warnings.map((warning) => (
          <Notice key={warning.title} tone="warning" {...warning} />
        ))}
      </ConfirmPanel>
    </>
  );
}
