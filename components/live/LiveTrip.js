import { formatCount } from '../../shared/domain/format.js';
import { SosBanner } from '../sos/SosBanner.js';
import { useIsOffline } from '../status/useIsOffline.js';
import { useIsSharing } from '../team/useIsSharing.js';
import { useTeam } from '../team/useTeam.js';
import { Screen } from '../ui/Screen.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { useIsShort } from '../ui/useIsShort.js';
import { MapPane } from './MapPane.js';
import { SplitView } from './SplitView.js';
import { TeamPane } from './TeamPane.js';
import { useLiveSelection } from './useLiveSelection.js';

const VIEW_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'radar', label: 'Radar' },
];

/** Returns '9 of 12 sharing · 1 alert'. An offline phone cannot know who is sharing. */
function getSummary(team, { isOffline, isSharing, isShort }) {
  const sharingCount = team.teammates.filter(({ isFresh }) => isFresh).length + (isSharing ? 1 : 0);
  const text = isOffline ? 'No connection' : `${sharingCount} of ${team.entries.length} sharing`;
  const alertCount = team.openAlerts.length;
  // A short window cannot spare a second line, and the Alerts tab shows the count too.
  return alertCount === 0 || isShort ? text : `${text} · ${formatCount(alertCount, 'alert')}`;
}

export function LiveTrip({ trip }) {
  const selection = useLiveSelection(trip);
  const team = useTeam(trip);
  const isOffline = useIsOffline();
  const isSharing = useIsSharing(trip, team.self);
  const isShort = useIsShort();

  return (
    <Screen
      title={trip.name}
      subtitle={getSummary(team, { isOffline, isSharing, isShort })}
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
      <SplitView
        map={<MapPane trip={trip} team={team} selection={selection} />}
        team={
          <>
            <SosBanner />
            <TeamPane trip={trip} team={team} selection={selection} />
          </>
        }
        enlargedPane={selection.enlargedPane}
        onEnlargePane={selection.setEnlargedPane}
      />
    </Screen>
  );
}
