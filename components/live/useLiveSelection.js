import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServiceState } from '../../global/servicesContext.js';

/**
 * What the Live tab shows. The selected member or alert lives in the route params, so that other
 * screens can set it. `subview` is null, { type: 'progress' } or { type: 'cluster', memberIds }.
 */
export function useLiveSelection() {
  const navigation = useNavigation();
  const { memberId, alertId } = useRoute().params ?? {};
  const alert = useServiceState('alerts', (state) => state.alerts.find(({ id }) => id === alertId));
  const [chosenView, setChosenView] = useState('map');
  const [subview, setSubview] = useState(null);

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
    view: alert ? 'map' : chosenView,
    memberId: alert?.memberId ?? memberId,
    alert,
    subview,
    selectMember,
    clearMember: () => selectMember(undefined),
    showProgress: () => setSubview({ type: 'progress' }),
    closeSubview: () => setSubview(null),

    selectMembers(memberIds) {
      const isCluster = memberIds.length > 1;
      setSubview(isCluster ? { type: 'cluster', memberIds } : null);
      selectMember(isCluster ? undefined : memberIds[0]);
    },

    selectView(view) {
      setChosenView(view);
      if (alert) selectMember(alert.memberId);
    },
  };
}
