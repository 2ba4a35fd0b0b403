const MICROSECONDS_PER_SECOND = 1_000_000;

/** Converts a snapshot of either Firestore SDK to a plain object, or to null if it is missing. */
export function toDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const document = { ...snapshot.data(), id: snapshot.id };
  if (document.receivedAt) document.receivedAt = Math.floor(document.receivedAt.toMillis());
  return document;
}

/** A cursor keeps Firestore's microseconds, since a rounded time would repeat or skip documents. */
export function toCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('receivedAt');
  return {
    receivedAtUs: seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000),
    documentId: snapshot.id,
  };
}

/**
 * Returns the query for the positions after `cursor`. The lite and the full SDK reject each
 * other's objects, so the caller passes the module that `firestore` came from as `sdk`.
 */
export function createPositionQuery(sdk, firestore, tripId, cursor) {
  const allPositions = sdk.query(
    sdk.collection(firestore, 'trips', tripId, 'positions'),
    sdk.orderBy('receivedAt'),
    sdk.orderBy(sdk.documentId()),
  );
  if (cursor === null) return allPositions;
  const receivedAt = new sdk.Timestamp(
    Math.floor(cursor.receivedAtUs / MICROSECONDS_PER_SECOND),
    (cursor.receivedAtUs % MICROSECONDS_PER_SECOND) * 1000,
  );
  const start =
    cursor.documentId === null
      ? sdk.startAt(receivedAt)
      : sdk.startAfter(receivedAt, cursor.documentId);
  return sdk.query(allPositions, start);
}
