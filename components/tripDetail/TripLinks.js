import { useNavigation } from '@react-navigation/native';

import { isPastTrip } from '../../shared/domain/trip.js';
import { PlusFeatureRow } from '../settings/PlusFeatureRow.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { ExitTripRow } from './ExitTripRow.js';

export function TripLinks({ trip, onEdit }) {
  const navigation = useNavigation();
  const isOpen = !isPastTrip(trip);
  const canExit = isOpen && (!trip.isOrganizer || trip.state === 'draft');

  if (!isOpen && !trip.isOrganizer) return null;

  return (
    <Section title="Manage">
      <Card>
        {isOpen && trip.isOrganizer && (
          <ListRow icon="pencil-outline" title="Edit trip" onPress={onEdit} />
        )}
        {trip.isOrganizer && (
          <PlusFeatureRow
            icon="account-heart-outline"
            title="Family Share"
            onPress={() => navigation.navigate('FamilyShare', { tripId: trip.id })}
          />
        )}
        {canExit && <ExitTripRow trip={trip} />}
      </Card>
    </Section>
  );
}
