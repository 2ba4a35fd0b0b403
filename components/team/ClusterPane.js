import { useNow } from '../../global/useNow.js';
import { formatCount } from '../../shared/domain/format.js';
import { DetailPane } from '../live/DetailPane.js';
import { Card } from '../ui/Card.js';
import { TeamRow } from './TeamRow.js';

/** Lists the teammates behind one merged radar marker. */
export function ClusterPane({ team, memberIds, onSelectMember, onClose }) {
  const now = useNow();
  const teammates = team.teammates.filter(({ memberId }) => memberIds.includes(memberId));

  return (
    <DetailPane title={formatCount(teammates.length, 'teammate')} onClose={onClose}>
      <Card>
        {teammates.map((teammate) => (
          <TeamRow
            key={teammate.memberId}
            {...teammate}
            ownPosition={team.self.position}
            now={now}
            onSelect={onSelectMember}
          />
        ))}
      </Card>
    </DetailPane>
  );
}
