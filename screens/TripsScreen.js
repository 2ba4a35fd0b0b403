import { TripButtons } from '../components/trips/TripButtons.js';
import { TripList } from '../components/trips/TripList.js';
import { TripsHeader } from '../components/trips/TripsHeader.js';
import { TripsNotices } from '../components/trips/TripsNotices.js';
import { useTripSections } from '../components/trips/useTripSections.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { LoadingState } from '../components/ui/LoadingState.js';
import { Screen } from '../components/ui/Screen.js';

export function TripsScreen({ navigation }) {
  const { sections, pastTripsStatus, reloadPastTrips } = useTripSections();
  const isEmpty = sections.length === 0 && pastTripsStatus !== 'failed';
  const openTrip = (tripId) => navigation.navigate('TripDetail', { tripId });

  const emptyState =
    pastTripsStatus === 'loading' ? (
      <LoadingState label="Opening your trips" />
    ) : (
      <EmptyState
        icon="hiking"
        title="No trips yet"
        message="Plan a hike and invite your group, or join one with a code."
      >
        <TripButtons />
      </EmptyState>
    );

  return (
    <Screen
      isScrollable={false}
      headerContent={<TripsHeader>{!isEmpty && <TripButtons isOnBrand />}</TripsHeader>}
    >
      <TripList
        sections={sections}
        header={
          <TripsNotices
            hasLoadFailed={pastTripsStatus === 'failed'}
            onReload={reloadPastTrips}
            onJoined={openTrip}
          />
        }
        emptyState={isEmpty ? emptyState : null}
        onOpenTrip={openTrip}
      />
    </Screen>
  );
}
