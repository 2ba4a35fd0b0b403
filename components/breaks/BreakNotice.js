import { useNow } from '../../global/useNow.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { Notice } from '../ui/Notice.js';

/** Shows this member's break, or else a group break that covers only other members. */
export function BreakNotice({ trip: { groupBreak }, team: { self, teammates } }) {
  const now = useNow();

  if (self.breakEndsAt !== null) {
    return (
      <Notice
        icon="coffee-outline"
        title={`On a break until ${formatTimeOrDateTime(self.breakEndsAt, now)}`}
      />
    );
  }

  const isGroupOnBreak = teammates.some(({ breakEndsAt }) => breakEndsAt === groupBreak?.endsAt);
  if (!isGroupOnBreak) return null;

  return (
    <Notice
      tone="neutral"
      icon="coffee-outline"
      title={`Group break until ${formatTimeOrDateTime(groupBreak.endsAt, now)}`}
      message="It covers you only while you are there and have no open alert."
    />
  );
}
