import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { formatAge, formatCount, formatDistance, formatTime } from '../../shared/domain/format.js';
import { getGroupSpread, getLeadM, orderAlongRoute } from '../../shared/domain/groupSpread.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { DetailPane } from '../live/DetailPane.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { FactGrid } from './FactGrid.js';
import { MemberAvatar } from './MemberAvatar.js';
import { formatLead } from './teamText.js';
import { useFinishEstimate } from './useFinishEstimate.js';

function describeProgress({ progress, position, isFresh }, { units, now }) {
  if (progress === null) return 'Not seen on the route';
  const text = `${formatDistance(progress.remainingM, units)} left`;
  if (!isFresh) return `${text} · ${formatAge(now - position.recordedAt)} ago`;
  return progress.isOnRoute ? text : `${text} when last on the route`;
}

/** This member's finish beside sunset, and the team in the order of the route. */
export function ProgressPane({ trip, team, onSelectMember, onClose }) {
  const units = useServiceState('settings', (state) => state.units);
  const now = useNow();
  const { finishAt, sunsetAt, isFinishAfterSunset } = useFinishEstimate(trip, team.self);

  const spread = getGroupSpread(team.entries);
  const facts = [
    {
      label: isFinishAfterSunset ? 'Your finish, after sunset' : 'Your estimated finish',
      value: finishAt === null ? 'Not known yet' : formatTimeOrDateTime(finishAt, now),
      isWarning: isFinishAfterSunset,
    },
    sunsetAt !== null && { label: 'Sunset', value: formatTime(sunsetAt) },
  ].filter(Boolean);

  function renderRow(entry) {
    const isSelf = entry.memberId === team.self.memberId;
    const leadM = isSelf ? null : getLeadM(entry, team.self);
    return (
      <ListRow
        key={entry.memberId}
        leading={<MemberAvatar {...entry} size={32} />}
        title={isSelf ? 'You' : entry.label}
        subtitle={describeProgress(entry, { units, now })}
        trailing={leadM !== null && <Text variant="smallLabel">{formatLead(leadM, units)}</Text>}
        hasChevron={false}
        onPress={() => onSelectMember(entry.memberId)}
      />
    );
  }

  return (
    <DetailPane title="Along the route" onClose={onClose}>
      <FactGrid facts={facts} />
      <Section title="First to last">
        {spread && (
          <Text variant="metadata">
            The group is spread over {formatDistance(spread.spreadM, units)}.
            {spread.uncertainCount > 0 &&
              ` That is uncertain: no current position on the route for ${formatCount(spread.uncertainCount, 'hiker')}.`}
          </Text>
        )}
        <Card>{orderAlongRoute(team.entries).map(renderRow)}</Card>
      </Section>
      <Text variant="metadata">
        The finish time assumes your average pace so far, stops included. It ignores climbs ahead.
      </Text>
    </DetailPane>
  );
}
