import union from 'lodash/union.js';
import { StyleSheet } from 'react-native';

import { getAlertPosition } from '../../shared/domain/alertDetails.js';
import { isOpenAlert } from '../../shared/domain/alerts/alertRecord.js';
import { TripMap } from '../map/TripMap.js';
import { useRoute } from '../trips/useRoute.js';

function findPosition(team, memberId) {
  return team.entries.find((entry) => entry.memberId === memberId)?.position;
}

/** An open alert's pin follows its member, so that nobody searches where it was first raised. */
function createPin(alert, team) {
  const newestPosition = isOpenAlert(alert) ? findPosition(team, alert.memberId) : null;
  const { lat = null, lon = null } = getAlertPosition(alert, newestPosition) ?? {};
  return { ...alert, lat, lon };
}

function getFocus(team, { alert, memberId }) {
  const { lat = null, lon } = (alert ? createPin(alert, team) : findPosition(team, memberId)) ?? {};
  return lat === null ? null : { key: alert?.id ?? memberId, lat, lon };
}

export function LiveMap({ trip, team, selection }) {
  const route = useRoute(trip.id);

  const members = team.entries.map(({ memberId, label, color, position }) => ({
    memberId,
    label,
    color,
    position,
    isSelf: memberId === team.self.memberId,
  }));
  const pinnedAlerts = union(team.openAlerts, selection.alert ? [selection.alert] : []);

  return (
    <TripMap
      route={route}
      deviationM={trip.deviationM}
      members={members}
      alerts={pinnedAlerts.map((alert) => createPin(alert, team))}
      focus={getFocus(team, selection)}
      selectedMemberId={selection.memberId}
      onSelectMember={selection.selectMember}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
