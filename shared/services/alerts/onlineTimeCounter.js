/**
 * Counts how long this phone has been online while each alert was open. It is a sum, because patchy
 * coverage would restart a timer before it ever expired.
 */
export function createOnlineTimeCounter({ connection, clock }) {
  let onlineMsByAlertId = new Map();
  let lastOnlineAt = null;

  function updateCounts(openAlerts) {
    const now = clock.now();
    const elapsedMs = Math.max(0, now - (lastOnlineAt ?? now));
    const getTotalMs = (id) =>
      onlineMsByAlertId.has(id) ? onlineMsByAlertId.get(id) + elapsedMs : 0;
    onlineMsByAlertId = new Map(openAlerts.map(({ id }) => [id, getTotalMs(id)]));
    lastOnlineAt = connection.isOnline() ? now : null;
  }

  return { updateCounts, getOnlineMs: (alertId) => onlineMsByAlertId.get(alertId) };
}
