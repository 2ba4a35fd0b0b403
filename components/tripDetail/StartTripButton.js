import { useServices } from '../../global/servicesContext.js';
import { useMemberStatuses } from '../members/useMemberStatuses.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { Notice } from '../ui/Notice.js';
import { getStartWarnings } from './tripWarnings.js';

export function StartTripButton({ trip, onStarted }) {
  const { organizer } = useServices();
  const isOffline = useIsOffline();
  const warnings = getStartWarnings({ trip, statuses: useMemberStatuses(trip), isOffline });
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
        title="Not everything is ready"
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
