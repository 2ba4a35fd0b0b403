import { StyleSheet, View } from 'react-native';

import { Radar } from '../radar/Radar.js';
import { ErrorBoundary } from '../status/ErrorBoundary.js';
import { LiveMap } from './LiveMap.js';
import { MapErrorFallback } from './MapErrorFallback.js';

/** The map, or the radar. The map stays mounted under the radar, and so keeps its viewport. */
export function MapPane({ trip, team, selection }) {
  const { view, memberId, subview } = selection;
  const isRadarVisible = view === 'radar';

  return (
    <>
      <View aria-hidden={isRadarVisible} style={StyleSheet.absoluteFill}>
        <ErrorBoundary Fallback={MapErrorFallback}>
          <LiveMap trip={trip} team={team} selection={selection} />
        </ErrorBoundary>
      </View>
      {isRadarVisible && (
        <Radar
          team={team}
          selectedMemberIds={memberId ? [memberId] : (subview?.memberIds ?? [])}
          onSelectMembers={selection.selectMembers}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
