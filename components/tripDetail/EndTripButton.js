import { useServices } from '../../global/servicesContext.js';
import { useMemberStatuses } from '../members/useMemberStatuses.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { Button } from '../ui/Button.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { Notice } from '../ui/Notice.js';
import { getEndWarnings } from './tripWarnings.js';

export function EndTripButton({ trip }) {
  const { organizer } = useServices();
  const end = useConfirmedAction(() => organizer.endTrip(trip.id));
  const warnings = getEndWarnings({ statuses: useMemberStatuses(trip), isOffline: useIsOffline() });

  return (
    <>
      <Button label="End trip" variant="dangerOutline" onPress={end.requestConfirmation} />
      <ConfirmPanel
        {...end.panelProps}
        isDestructive
        title="End this trip?"
        message="Everyone stops sharing their position and all alerts are closed. A trip cannot be restarted."
        confirmLabel="End for everyone"
        cancelLabel="Keep going"
      >
        {warnings.map((warning) => (
          <Notice key={warning.title} tone="warning" {...warning} />
        ))}
      </ConfirmPanel>
    </>
  );
}
