import { useServiceState } from '../../global/servicesContext.js';
import { useNow } from '../../global/useNow.js';
import { formatAge } from '../../shared/domain/format.js';
import { findNearestTeammate, getRelativePosition } from '../../shared/domain/teamStatus.js';
import { MemberAvatar } from '../team/MemberAvatar.js';
import { formatRelativePosition } from '../team/teamText.js';
import { useTeam } from '../team/useTeam.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

/** Who is closest in the current `trip`: the help that remains when no message gets through. */
export function NearestTeammateSection({ trip }) {
  const units = useServiceState('settings', (state) => state.units);
  const { entries, self } = useTeam(trip);
  const now = useNow();
  const teammate = findNearestTeammate(entries, self.memberId);

  if (!teammate) return null;

  const { position } = teammate;
  const relativePosition = getRelativePosition({ position, ownPosition: self.position, now });
  const ageText = `${formatAge(now - position.recordedAt)} ago`;

  return (
    <Section title="Nearest teammate">
      <Card>
        <ListRow
          leading={<MemberAvatar {...teammate} />}
          title={teammate.label}
          subtitle={`${formatRelativePosition(relativePosition, units)} · ${ageText}`}
        />
      </Card>
    </Section>
  );
}
