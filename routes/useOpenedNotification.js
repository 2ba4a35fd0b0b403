import { useEffect } from 'react';

import { useServices, useServiceState } from '../global/servicesContext.js';

/** Returns the arguments of `navigate`, or null for a notification that names no trip. */
function getDestination({ tripId, alertId }, { openAlerts, currentTripId }) {
  if (!alertId) return tripId ? ['TripDetail', { tripId }] : null;

  const alert = openAlerts.find(({ id }) => id === alertId);
  if (alert?.type === 'sos') return ['Sos', { alertId }];
  if (alert && tripId === currentTripId) {
    return ['Tabs', { screen: 'Live', params: { alertId } }, { pop: true }];
  }
  return ['Tabs', { screen: 'Alerts' }, { pop: true }];
}

/** Opens the screen that a tapped notification refers to, as soon as `canNavigate` is true. */
export function useOpenedNotification(navigationRef, { canNavigate }) {
  const { alerts, notificationResponses, trips } = useServices();
  const notification = useServiceState(
    'notificationResponses',
    (state) => state.openedNotification,
  );

  useEffect(() => {
    if (!canNavigate || !notification) return;
    const destination = getDestination(notification, {
      openAlerts: alerts.store.getState().openAlerts,
      currentTripId: trips.store.getState().currentTripId,
    });
    notificationResponses.clearOpenedNotification();
    if (destination) navigationRef.navigate(...destination);
  }, [alerts, canNavigate, navigationRef, notification, notificationResponses, trips]);
}
