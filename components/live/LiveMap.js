import union from 'lodash/union.js';
import { StyleSheet } from 'react-native';

import { getAlertPosition } from '../../shared/domain/alertDetails.js';
import { TripMap } from '../map/TripMap.js';
import { useRoute } from '../trips/useRoute.js';

function getFocus(team, { alert, memberId }) {
  const entry = team.entries.find((candidate) => candidate.memberId === memberId);
  const point = (alert && getAlertPosition(alert)) ?? entry?.position;
  return point ? { key: alert?.id ?? memberId, lat: point.lat, lon: point.lon } : null;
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

  return (
    <TripMap
      route={route}
      deviationM={trip.deviationM}
      members={members}
      alerts={union(team.openAlerts, selection.alert ? [selection.alert] : [])}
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
