import { useNavigation } from '@react-navigation/native';

import { useMemberStatuses } from '../members/useMemberStatuses.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { ReadinessRow } from './ReadinessRow.js';

function summarizeTeam(statuses) {
  const memberCount = statuses.length;
  if (memberCount === 1) return { status: 'open', subtitle: 'Share the code to invite teammates' };
  if (statuses.some(({ contact }) => contact !== null)) {
    const sharingCount = statuses.filter(({ contact }) => contact.isSharing).length;
    return {
      status: sharingCount === memberCount ? 'done' : 'warning',
      subtitle: `${sharingCount} of ${memberCount} sharing`,
    };
  }
  return { status: 'done', subtitle: `${statuses.filter(({ isReady }) => isReady).length} ready` };
}

export function TeamReadiness({ trip }) {
  const navigation = useNavigation();
  const statuses = useMemberStatuses(trip);
  const title = `${statuses.length} joined`;
  const { status, subtitle } = summarizeTeam(statuses);

  return (
    <Section title="Team">
      <Card>
        <ReadinessRow
          aria-label={`${title}, ${subtitle}`}
          status={status}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate('Members', { tripId: trip.id })}
        />
      </Card>
    </Section>
  );
}
