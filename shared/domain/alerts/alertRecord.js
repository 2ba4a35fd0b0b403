/** The stored form of an automatic alert. `position` is undefined if the member has sent none. */
export function createAlertRecord({ id, tripId, memberId, type, raisedAt, position }) {
  return {
    id,
    tripId,
    memberId,
    type,
    raisedAt,
    resolvedAt: null,
    resolution: null,
    ...getAlertLocation(position),
  };
}

export function getAlertLocation(position) {
  return {
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    fixRecordedAt: position?.recordedAt ?? null,
    battery: position?.battery ?? null,
  };
}

export function resolveAlert(alert, resolvedAt, resolution = 'recovered') {
  return { ...alert, resolvedAt: Math.max(resolvedAt, alert.raisedAt), resolution };
}

export function isOpenAlert(alert) {
  return alert.resolvedAt === null;
}
