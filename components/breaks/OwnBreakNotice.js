import { useServices } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { getUserMessage } from '../../shared/domain/errors.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { findMember } from '../../shared/domain/trip.js';
import { Notice } from '../ui/Notice.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

/** `self.breakEndsAt` may come from a group break, which this member cannot end. */
export function OwnBreakNotice({ trip, self }) {
  const { clock, membership } = useServices();
  const now = useNow();
  const endAction = useAsyncAction(() =>
    membership.editOwnMember(trip.id, { breakEndsAt: clock.now() }),
  );
  const canEndBreak = findMember(trip, self.memberId).breakEndsAt > now;

  return (
    <Notice
      icon="coffee-outline"
      tone={endAction.error ? 'danger' : 'info'}
      title={`On a break until ${formatTimeOrDateTime(self.breakEndsAt, now)}`}
      message={endAction.error && getUserMessage(endAction.error)}
      actionLabel={canEndBreak ? 'End break' : undefined}
      onAction={endAction.run}
    />
  );
}
