import { isOpenAlert, resolveAlert } from './alertRecord.js';

function isSameIncident(alert, episode) {
  // A resolved alert never reopens, or its acknowledgement would hide the new incident.
  if (isOpenAlert(episode) && !isOpenAlert(alert)) return false;
  return (
    alert.type === episode.type &&
    alert.raisedAt < (episode.resolvedAt ?? Infinity) &&
    episode.raisedAt < (alert.resolvedAt ?? Infinity)
  );
}

/**
 * Returns the records to save so that one member's `alerts` agree with `episodes`, which are in
 * time order per type. A late position replays part of a track, so an episode may already have an
 * alert; that alert keeps its id and therefore its notification.
 */
export function reconcileEpisodes({ alerts, episodes, createAlert, now }) {
  const unmatchedAlerts = new Set(alerts);
  const changedAlerts = [];
  for (const episode of episodes) {
    const match = [...unmatchedAlerts].find((alert) => isSameIncident(alert, episode));
    unmatchedAlerts.delete(match);
    if (match?.raisedAt === episode.raisedAt && match.resolvedAt === episode.resolvedAt) continue;
    const alert = match ? { ...createAlert(episode), id: match.id } : createAlert(episode);
    changedAlerts.push(isOpenAlert(episode) ? alert : resolveAlert(alert, episode.resolvedAt));
  }
  const disprovedAlerts = [...unmatchedAlerts].filter(isOpenAlert);
  return [
    ...changedAlerts,
    ...disprovedAlerts.map((alert) => resolveAlert(alert, now, 'disproved')),
  ];
}
