import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { formatCount } from '../../shared/domain/format.js';
import { Radar } from '../radar/Radar.js';
import { SosBanner } from '../sos/SosBanner.js';
import { ErrorBoundary } from '../status/ErrorBoundary.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useTeam } from '../team/useTeam.js';
import { Screen } from '../ui/Screen.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { useIsWide } from '../ui/useIsWide.js';
import { LiveMap } from './LiveMap.js';
import { MapErrorFallback } from './MapErrorFallback.js';
import { TeamPane } from './TeamPane.js';

const VIEW_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'radar', label: 'Radar' },
];

/** Returns '9 of 12 sharing · 1 alert'. An offline phone cannot know who is sharing. */
function getSummary(team, { isOffline, canShare }) {
  const sharingEntries = (canShare ? team.entries : team.teammates).filter(
    ({ isFresh }) => isFresh,
  );
  const text = isOffline
    ? 'No connection'
    : `${sharingEntries.length} of ${team.entries.length} sharing`;
  const alertCount = team.openAlerts.length;
  return alertCount > 0 ? `${text} · ${formatCount(alertCount, 'alert')}` : text;
}

/** Both layouts use one element tree, so a rotation remounts nothing. */
export function LiveTrip({ trip, selection }) {
  const team = useTeam(trip);
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const trackingMode = useServiceState('tracking', (state) => state.mode);

  const canShare = trip.state === 'active' && ['foreground', 'background'].includes(trackingMode);
  const isRadarVisible = selection.view === 'radar';

  return (
    <Screen
      title={trip.name}
      subtitle={getSummary(team, { isOffline, canShare })}
      isScrollable={false}
      headerRight={
        <SegmentedControl
          isOnBrand
          label="View"
          options={VIEW_OPTIONS}
          value={selection.view}
          onChange={selection.selectView}
        />
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View style={isWide ? styles.leftPane : styles.topPane}>
          <View aria-hidden={isRadarVisible} style={styles.fill}>
            <ErrorBoundary Fallback={MapErrorFallback}>
              <LiveMap trip={trip} team={team} selection={selection} />
            </ErrorBoundary>
          </View>
          {isRadarVisible && (
            <Radar
              team={team}
              selectedMemberId={selection.memberId}
              onSelectMembers={selection.selectMembers}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.fill}>
          <SosBanner />
          <TeamPane trip={trip} team={team} selection={selection} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  topPane: { height: '45%' },
  leftPane: { width: '50%' },
});
