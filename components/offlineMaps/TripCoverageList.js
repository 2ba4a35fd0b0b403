import { useServiceState } from '../../global/servicesContext.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';

/** Says for each open trip with a route whether the packages cover all of it. */
export function TripCoverageList() {
  const isCoveredByTripId = useServiceState('mapPackages', (state) => state.isCoveredByTripId);
  const tripsById = useServiceState('trips', (state) => state.tripsById);
  const trips = Object.values(tripsById).filter(({ id }) => id in isCoveredByTripId);
  if (trips.length === 0) return null;

  return (
    <Section title="Your routes">
      <Card>
        {trips.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              isCoveredByTripId[id] ? (
                <Badge tone="success" label="Covered" />
              ) : (
                <Badge tone="warning" label="Not covered" />
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
