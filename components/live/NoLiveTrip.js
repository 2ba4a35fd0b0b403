import { useNavigation } from '@react-navigation/native';
import minBy from 'lodash/minBy.js';
import { StyleSheet } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { radii } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { formatDateTime } from '../../shared/domain/format.js';
import { isPastTrip, isRecentTrip } from '../../shared/domain/trip.js';
import { SosBanner } from '../sos/SosBanner.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';

function getMessage(nextTrip) {
  if (!nextTrip) return 'Create or join a trip. Your team appears here once it starts.';
  if (nextTrip.state === 'active') {
    return `“${nextTrip.name}” is under way. Switch to it to share your position and see the team.`;
  }
  const advice = nextTrip.isOrganizer
    ? 'Start it when you set off.'
    : 'With no signal at the start, open it and start tracking on this phone.';
  return `“${nextTrip.name}” is planned for ${formatDateTime(nextTrip.plannedStart)}. ${advice}`;
}

/** The Live tab without a current trip. It leads to the open trip whose planned start is closest. */
export function NoLiveTrip() {
  const navigation = useNavigation();
  const now = useNow();
  const tripsById = useServiceState('trips', (state) => state.tripsById);

  const trips = Object.values(tripsById);
  const openTrips = trips.filter((trip) => !isPastTrip(trip));
  const nextTrip = minBy(openTrips, ({ plannedStart }) => Math.abs(plannedStart - now));
  const revokedTrip = trips.findLast((trip) => trip.isRemoved && isRecentTrip(trip, now));
  const isTripUnderWay = nextTrip?.state === 'active' || revokedTrip?.state === 'active';

  return (
    <Screen isFullWidth title="Live" subtitle="Your position is not being shared">
      <SosBanner style={styles.sosBanner} />
      {revokedTrip && (
        <Notice
          tone="warning"
          title={`You were removed from “${revokedTrip.name}”`}
          message="Your position and your SOS no longer reach that team."
        />
      )}
      <EmptyState
        icon="radar"
        title={isTripUnderWay ? 'You are not on a trip' : 'No trip is under way'}
        message={getMessage(nextTrip)}
      >
        {nextTrip ? (
          <Button
            label="Open the trip"
            onPress={() => navigation.navigate('TripDetail', { tripId: nextTrip.id })}
          />
        ) : (
          <Button label="Go to trips" onPress={() => navigation.navigate('Trips')} />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sosBanner: { borderRadius: radii.card },
});
