import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServiceState } from '../../global/servicesContext.js';
import { findMember } from '../../shared/domain/trip.js';

/**
 * What the Live tab shows. The selected member or alert lives in the route params, so that other
 * screens can set it. `subview` is null, { type: 'progress' } or { type: 'cluster', memberIds }.
 * `enlargedPane` is null, 'map' or 'team'.
 */
export function useLiveSelection(trip) {
  const navigation = useNavigation();
  const { memberId, alertId } = useRoute().params ?? {};
  const alert = useServiceState('alerts', (state) =>
    state.alerts.find(({ id, tripId }) => id === alertId && tripId === trip.id),
  );
  const [view, setView] = useState('map');
  const [subview, setSubview] = useState(null);
  const [enlargedPane, setEnlargedPane] = useState(null);

  // Another screen selects an alert in order to show it on the map.
  const [previousAlertId, setPreviousAlertId] = useState(alertId);
  if (alertId !== previousAlertId) {
    setPreviousAlertId(alertId);
    if (alertId) selectView('map');
  }

  function selectView(nextView) {
    setView(nextView);
    if (enlargedPane === 'team') setEnlargedPane(null);
  }

  const selectMember = useCallback(
    (selectedId) => navigation.setParams({ memberId: selectedId, alertId: undefined }),
    [navigation],
  );

  // Clearing the selection makes the map center again when the same alert is tapped twice.
  useEffect(
    () => navigation.addListener('blur', () => selectMember(undefined)),
    [navigation, selectMember],
  );

  return {
    view,
    // The route params can still name a member of the previous trip.
    memberId: alert?.memberId ?? findMember(trip, memberId)?.memberId,
    alert,
    subview,
    enlargedPane,
    setEnlargedPane,
    selectView,
    selectMember,
    clearMember: () => selectMember(undefined),
    closeSubview: () => setSubview(null),

    showProgress() {
      setSubview({ type: 'progress' });
      if (enlargedPane === 'map') setEnlargedPane(null);
    },

    selectMembers(memberIds) {
      const isCluster = memberIds.length > 1;
      setSubview(isCluster ? { type: 'cluster', memberIds } : null);
      selectMember(isCluster ? undefined : memberIds[0]);
    },
  };
}
