import { useNow } from '../../global/useNow.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { Notice } from '../ui/Notice.js';
import { OwnBreakNotice } from './OwnBreakNotice.js';

/** Shows this member's break, or else a group break that covers only other members. */
export function BreakNotice({ trip, team: { self, teammates } }) {
  const { groupBreak } = trip;
  const now = useNow();

  if (self.breakEndsAt !== null) return <OwnBreakNotice trip={trip} self={self} />;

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
