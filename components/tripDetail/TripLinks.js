import { useNavigation } from '@react-navigation/native';

import { isTripShared } from '../../functions/contract/expiry.js';
import { useServices } from '../../global/servicesContext.js';
import { isPastTrip } from '../../shared/domain/trip.js';
import { PlusFeatureRow } from '../settings/PlusFeatureRow.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { ExitTripRow } from './ExitTripRow.js';

export function TripLinks({ trip, onEdit }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const isOpen = !isPastTrip(trip);
  const canExit = isOpen && (!trip.isOrganizer || trip.state === 'draft');
  const canManageLinks = trip.isOrganizer && (isOpen || isTripShared(trip, clock.now()));
  const canRejoin = trip.leftAt !== null && trip.state !== 'ended' && !trip.hasLostAccess;

  if (!isOpen && !canManageLinks && !canRejoin) return null;

  return (
    <Section title="Manage">
      <Card>
        {isOpen && trip.isOrganizer && (
          <ListRow icon="pencil-outline" title="Edit trip" onPress={onEdit} />
        )}
        {canManageLinks && (
          <PlusFeatureRow
            icon="account-heart-outline"
            title="Family Share"
            onPress={() => navigation.navigate('FamilyShare', { tripId: trip.id })}
          />
        )}
        {canRejoin && (
          <ListRow
            icon="login"
            title="Join again"
            onPress={() => navigation.replace('Join', { joinCode: trip.joinCode })}
          />
        )}
        {canExit && <ExitTripRow trip={trip} />}
      </Card>
    </Section>
  );
}
