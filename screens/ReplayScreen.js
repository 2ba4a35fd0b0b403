import { PlusGate } from '../components/plus/PlusGate.js';
import { TripReplay } from '../components/replay/TripReplay.js';
import { MissingTrip } from '../components/tripDetail/MissingTrip.js';
import { useTrip } from '../components/trips/useTrip.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { hasHistory } from '../shared/domain/plus/history.js';

export function ReplayScreen({ navigation, route }) {
  const trip = useTrip(route.params.tripId);

  if (!trip) return <MissingTrip onBack={navigation.goBack} />;
  if (!hasHistory(trip)) {
    return (
      <Screen title={trip.name} onBack={navigation.goBack}>
        <EmptyState
          icon="history"
          title="Nothing to replay"
          message="A replay covers the time you spent on a trip after it started."
        />
      </Screen>
    );
  }
  return (
    <PlusGate>
      <TripReplay key={trip.id} trip={trip} onBack={navigation.goBack} />
    </PlusGate>
  );
}
