import { useNavigation } from '@react-navigation/native';

import { formatCount, formatDateTime } from '../../shared/domain/format.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

function getTripEvents(trip) {
  return [
    { icon: 'flag-outline', title: 'Trip started', timeMs: trip.startedAt },
    {
      icon: 'logout',
      title: trip.hasLostAccess ? 'Your sharing stopped' : 'You left',
      timeMs: trip.leftAt,
    },
    {
      icon: 'flag-checkered',
      title: trip.startedAt === null ? 'Trip cancelled' : 'Trip ended',
      timeMs: trip.endedAt,
    },
  ].filter(({ timeMs }) => timeMs !== null);
}

export function PastTripSummary({ trip }) {
  const navigation = useNavigation();

  return (
    <Section title="Summary">
      <Card>
        {getTripEvents(trip).map(({ icon, title, timeMs }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={formatDateTime(timeMs)} />
        ))}
        <ListRow
          icon="account-group-outline"
          title={formatCount(trip.members.length, 'hiker')}
          onPress={() => navigation.navigate('Members', { tripId: trip.id })}
        />
      </Card>
    </Section>
  );
}
