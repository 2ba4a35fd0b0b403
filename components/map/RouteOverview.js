import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { colors, radii, shadows, spacing } from '../../global/theme.js';
import { formatDistance, formatElevation } from '../../shared/domain/format.js';
import { getElevationProfile } from '../../shared/domain/routeElevation.js';
import { useRoute } from '../trips/useRoute.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { Touchable } from '../ui/Touchable.js';
import { ElevationProfile } from './ElevationProfile.js';
import { MapModal } from './MapModal.js';
import { MapView } from './MapView.js';

/** A trip's route with its length, ascent and profile. Renders nothing for a trip without one. */
export function RouteOverview({ tripId }) {
  const route = useRoute(tripId);
  const deviationM = useServiceState('trips', (state) => state.tripsById[tripId]?.deviationM);
  const units = useServiceState('settings', (state) => state.units);
  const profile = useMemo(() => route && getElevationProfile(route), [route]);
  const [isMapOpen, setIsMapOpen] = useState(false);
  if (!route) return null;

  const ascent =
    route.ascentM === null
      ? 'no elevation data'
      : `${formatElevation(route.ascentM, units)} ascent`;

  return (
    <>
      <Card>
        <View>
          <View aria-hidden>
            <MapView mapState={{ route, deviationM, hasButtons: false }} style={styles.map} />
          </View>
          {/* Covers the map, so that a swipe over it scrolls the screen. */}
          <Touchable
            aria-label="Open the route map"
            onPress={() => setIsMapOpen(true)}
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.expandIcon}>
              <Icon name="arrow-expand" size={20} color="action" />
            </View>
          </Touchable>
        </View>
        <ListRow
          title={route.name}
          subtitle={`${formatDistance(route.lengthM, units)} · ${ascent}`}
        />
        {profile && <ElevationProfile profile={profile} units={units} />}
      </Card>
      {isMapOpen && (
        <MapModal
          title="Route"
          mapState={{ route, deviationM }}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
