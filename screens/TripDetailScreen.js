import { InviteBar } from '../components/invite/InviteBar.js';
import { RouteOverview } from '../components/map/RouteOverview.js';
import { DeviceReadiness } from '../components/readiness/DeviceReadiness.js';
import { ReadinessSummary } from '../components/readiness/ReadinessSummary.js';
import { RouteReadiness } from '../components/readiness/RouteReadiness.js';
import { SafetyReadiness } from '../components/readiness/SafetyReadiness.js';
import { TeamReadiness } from '../components/readiness/TeamReadiness.js';
import { MissingTrip } from '../components/tripDetail/MissingTrip.js';
import { PastTripSummary } from '../components/tripDetail/PastTripSummary.js';
import { TripFooter } from '../components/tripDetail/TripFooter.js';
import { TripLinks } from '../components/tripDetail/TripLinks.js';
import { TripNotices } from '../components/tripDetail/TripNotices.js';
import { formatTripTime, getTripBadge, joinDetails } from '../components/trips/tripText.js';
import { useTrip } from '../components/trips/useTrip.js';
import { Badge } from '../components/ui/Badge.js';
import { Button } from '../components/ui/Button.js';
import { Columns } from '../components/ui/Columns.js';
import { Screen } from '../components/ui/Screen.js';
import { Section } from '../components/ui/Section.js';
import { useServices, useServiceState } from '../global/servicesContext.js';
import { formatDistance } from '../shared/domain/format.js';
import { isPastTrip } from '../shared/domain/trip.js';

export function TripDetailScreen({ navigation, route }) {
  const { tripId } = route.params;
  const { clock } = useServices();
  const units = useServiceState('settings', (state) => state.units);
  const trip = useTrip(tripId);

  if (!trip) return <MissingTrip onBack={navigation.goBack} />;

  const isPast = isPastTrip(trip);
  const editTrip = (focusedField) => navigation.navigate('TripForm', { tripId, focusedField });
  const replayButton = trip.startedAt !== null && (
    <Button label="Replay" icon="play" onPress={() => navigation.navigate('Replay', { tripId })} />
  );

  return (
    <Screen
      // Resets the scroll offset, so that the notices about a leave or an end are in view.
      key={isPast ? 'past' : 'open'}
      title={trip.name}
      subtitle={joinDetails(
        formatTripTime(trip, clock.now()),
        trip.routeSummary && formatDistance(trip.routeSummary.lengthM, units),
      )}
      onBack={navigation.goBack}
      headerRight={<Badge {...getTripBadge(trip)} isInHeader />}
      headerContent={!isPast && <InviteBar trip={trip} />}
      footer={isPast ? replayButton : <TripFooter trip={trip} />}
      isFullWidth
    >
      <Columns
        first={
          <>
            <TripNotices trip={trip} />
            {isPast ? (
              <PastTripSummary trip={trip} />
            ) : (
              <>
                <ReadinessSummary trip={trip} />
                <TeamReadiness trip={trip} />
                <RouteReadiness trip={trip} onEdit={editTrip} />
                <DeviceReadiness />
                <SafetyReadiness trip={trip} onEdit={editTrip} />
              </>
            )}
          </>
        }
        second={
          <>
            {trip.routeSummary && (
              <Section title="Route overview">
                <RouteOverview tripId={tripId} />
              </Section>
            )}
            <TripLinks trip={trip} onEdit={editTrip} />
          </>
        }
      />
    </Screen>
  );
}
