import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { BreakPanel } from '../breaks/BreakPanel.js';
import { Section } from '../ui/Section.js';
import { formatRelativeDistance } from './teamText.js';
import { ToolbarButton } from './ToolbarButton.js';
import { useRouteOutlook } from './useRouteOutlook.js';

function formatSpread({ spreadM, uncertainCount }, units) {
  const isApproximate = uncertainCount > 0;
  return `Spread ${formatRelativeDistance({ distanceM: spreadM, isApproximate }, units)}`;
}

export function TeamToolbar({ trip, team, onShowProgress }) {
  const units = useServiceState('settings', (state) => state.units);
  const { spread } = useRouteOutlook(trip, team);
  const [isBreakPanelVisible, setIsBreakPanelVisible] = useState(false);

  return (
    <View style={styles.toolbar}>
      <Section title="Team" style={styles.title} />
      {trip.routeSummary && (
        <ToolbarButton
          icon="map-marker-distance"
          label={spread ? formatSpread(spread, units) : 'Progress'}
          onPress={onShowProgress}
        />
      )}
      <ToolbarButton
        icon="coffee-outline"
        label="Break"
        aria-label="Take a break"
        onPress={() => setIsBreakPanelVisible(true)}
      />
      {isBreakPanelVisible && (
        <BreakPanel isOrganizer={trip.isOrganizer} onClose={() => setIsBreakPanelVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  title: { flexGrow: 1 },
});
