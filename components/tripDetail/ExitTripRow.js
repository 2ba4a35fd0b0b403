import { useServices } from '../../global/servicesContext.js';
import { useMemberStatuses } from '../members/useMemberStatuses.js';
import { useConfirmedAction } from '../trips/useConfirmedAction.js';
import { ConfirmPanel } from '../ui/ConfirmPanel.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';
import { getLeaveWarning } from './tripWarnings.js';

const CANCEL_TEXTS = {
  title: 'Cancel this trip?',
  message: 'The trip ends for everyone and its code stops working.',
  confirmLabel: 'Cancel for everyone',
  cancelLabel: 'Keep trip',
};
const LEAVE_TEXTS = {
  title: 'Leave this trip?',
  message:
    'You will not share your position with this team, see theirs or be able to send them an SOS. What you have shared so far stays in their history.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** A teammate leaves the trip. Its organizer cannot leave, and cancels the draft instead. */
export function ExitTripRow({ trip }) {
  const { membership, organizer } = useServices();
  const exit = useConfirmedAction(() =>
    trip.isOrganizer ? organizer.endTrip(trip.id) : membership.leaveTrip(trip.id),
  );
  const warning = getLeaveWarning(useMemberStatuses(trip));

  return (
    <>
      <ListRow
        icon={trip.isOrganizer ? 'calendar-remove-outline' : 'logout'}
        iconColor="danger"
        title={trip.isOrganizer ? 'Cancel trip' : 'Leave trip'}
        titleColor="danger"
        hasChevron={false}
        onPress={exit.requestConfirmation}
      />
      <ConfirmPanel
        {...exit.panelProps}
        {...(trip.isOrganizer ? CANCEL_TEXTS : LEAVE_TEXTS)}
        isDestructive
      >
        {warning && <Notice {...warning} />}
      </ConfirmPanel>
    </>
  );
}
