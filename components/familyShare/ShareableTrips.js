import { useNavigation } from '@react-navigation/native';

import { isTripShared } from '../../functions/contract/expiry.js';
import { useNow } from '../../global/useNow.js';
import { formatDateTime } from '../../shared/domain/format.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

export function ShareableTrips({ trips }) {
  const navigation = useNavigation();
  const now = useNow();

  if (trips.length === 0) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title="No trip to share"
        message="You can share a trip that you organize. Family then follows it in any browser."
      >
        <Button label="New trip" icon="plus" onPress={() => navigation.navigate('TripForm')} />
      </EmptyState>
    );
  }
  return (
    <Section title="Choose a trip">
      <Card>
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            title={trip.name}
            subtitle={formatDateTime(trip.startedAt ?? trip.plannedStart)}
            trailing={isTripShared(trip, now) && <Badge label="Shared" tone="info" />}
            onPress={() => navigation.push('FamilyShare', { tripId: trip.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
