import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { getGroupSpread } from '../../shared/domain/groupSpread.js';
import { formatRelativeDistance } from '../../shared/domain/teamStatus.js';
import { BreakPanel } from '../breaks/BreakPanel.js';
import { Section } from '../ui/Section.js';
import { ToolbarButton } from './ToolbarButton.js';

function formatSpread({ spreadM, uncertainCount }, units) {
  const isApproximate = uncertainCount > 0;
  return `Spread ${formatRelativeDistance({ distanceM: spreadM, isApproximate }, units)}`;
}

export function TeamToolbar({ trip, team, onShowProgress }) {
  const units = useServiceState('settings', (state) => state.units);
  const [isBreakPanelVisible, setIsBreakPanelVisible] = useState(false);
  const spread = getGroupSpread(team.entries);

  return (
    <View style={styles.line}>
      <Section title="Team" style={styles.title} />
      <View style={styles.line}>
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
      </View>
      {isBreakPanelVisible && (
        <BreakPanel isOrganizer={trip.isOrganizer} onClose={() => setIsBreakPanelVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
  title: { flexGrow: 1 },
});
