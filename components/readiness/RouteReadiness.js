import { useNavigation } from '@react-navigation/native';

import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Section } from '../ui/Section.js';
import { PlusExpiryNotice } from './PlusExpiryNotice.js';
import { ReadinessRow } from './ReadinessRow.js';
import { useOwnReadiness } from './useOwnReadiness.js';

function getMapRowProps(readiness) {
  if (readiness?.items.map_offline) return { status: 'done', subtitle: 'Covers the route' };
  if (readiness?.isMapRequired) return { status: 'warning', subtitle: 'No map covers the route' };
  return { status: 'open', trailing: <Badge label="Optional" />, hasChevron: false };
}

export function RouteReadiness({ trip, onEdit }) {
  const navigation = useNavigation();
  const readiness = useOwnReadiness(trip);

  return (
    <Section title="Route">
      <Card>
        {trip.routeSummary ? (
          <ReadinessRow status="done" title="Route loaded" />
        ) : (
          <ReadinessRow
            status="warning"
            title="No route"
            subtitle="There will be no off-route alerts."
            actionLabel="Add route"
            onAction={trip.isOrganizer && onEdit}
          />
        )}
        <ReadinessRow
          title="Offline map"
          {...getMapRowProps(readiness)}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
      </Card>
      <PlusExpiryNotice trip={trip} />
    </Section>
  );
}
