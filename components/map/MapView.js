import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../functions/contract/time.js';
import { useServices, useServiceState } from '../../global/servicesContext.js';
import { colors } from '../../global/theme.js';
import { LoadingState } from '../ui/LoadingState.js';
import { MapPage } from './MapPage.js';

const RESTART_DELAY_MS = 2 * SECOND_MS;

/**
 * Shows `mapState` (see docs/maps.md) in the user's units, over the unlocked map packages. A WebView
 * whose process has died cannot be reused, so a failure unmounts it and then mounts a new one.
 */
export function MapView({ mapState, onEvent, style }) {
  const { clock } = useServices();
  const units = useServiceState('settings', (state) => state.units);
  const packages = useServiceState('tiles', (state) => state.packages);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    if (hasFailed) return clock.setInterval(() => setHasFailed(false), RESTART_DELAY_MS);
  }, [clock, hasFailed]);

  return (
    <View style={[styles.container, style]}>
      {hasFailed ? (
        <LoadingState label="The map stopped and is restarting" />
      ) : (
        <MapPage
          mapState={{ ...mapState, units, packages }}
          onEvent={onEvent}
          onFailure={reportFailure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.mapGround },
});
