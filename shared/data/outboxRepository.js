// A row is { sequence, kind, tripId, id, priority, data, failureCount }. `id` names the document.

export const PRIORITIES = { sos: 0, change: 1, position: 2 };

const SELECT_ROWS = `SELECT sequence, kind, trip_id AS tripId, document_id AS id, priority, data,
  failure_count AS failureCount FROM outbox`;

async function selectRows(database, clauses, params) {
  const rows = await database.getAllAsync(`${SELECT_ROWS} ${clauses}`, params);
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
}

/**
 * A newer write of a document replaces the queued one under a new sequence, so the confirmation of
 * the older write, if that is in flight, does not delete it.
 */
export async function saveOutboxRows(database, rows) {
  for (const { kind, tripId, id, priority, data } of rows) {
    await database.runAsync(
      'REPLACE INTO outbox (kind, trip_id, document_id, priority, data) VALUES (?, ?, ?, ?, ?)',
      [kind, tripId, id, priority, JSON.stringify(data)],
    );
  }
}

export async function countOutboxRows(database) {
  const { rowCount } = await database.getFirstAsync('SELECT count(*) AS rowCount FROM outbox', []);
  return rowCount;
}

export function listSosRows(database) {
  return selectRows(database, 'WHERE priority = ? ORDER BY sequence', [PRIORITIES.sos]);
}

/** Rows whose backoff is over at `dueAt`. A `failed_at` after `now` means that the clock was set back. */
export function listDueRows(
  database,
  { priority, dueAt, now, limit, skippedSequences, heldTripIds = [], isNewestFirst },
) {
  return selectRows(
    database,
    `WHERE priority = ? AND (retry_at <= ? OR failed_at > ?)
       AND sequence NOT IN (SELECT value FROM json_each(?))
       AND trip_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY sequence ${isNewestFirst ? 'DESC' : 'ASC'} LIMIT ?`,
    [priority, dueAt, now, JSON.stringify(skippedSequences), JSON.stringify(heldTripIds), limit],
  );
}

export function deleteOutboxRows(database, rows) {
  return database.runAsync(
    'DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rows.map((row) => row.sequence))],
  );
}

export function deleteLeaveRow(database, tripId) {
  return database.runAsync("DELETE FROM outbox WHERE trip_id = ? AND kind = 'leaveTrip'", [tripId]);
}

export function postponeOutboxRow(database, { sequence, failedAt, retryAt }) {
  return database.runAsync(
    'UPDATE outbox SET failure_count = failure_count + 1, failed_at = ?, retry_at = ? WHERE sequence = ?',
    [failedAt, retryAt, sequence],
  );
}

/** Deletes the rows that the server can never accept, given what is known about `trip`. */
export async function deleteObsoleteRows(database, trip) {
  const deleteRows = (condition, params = []) =>
    database.runAsync(`DELETE FROM outbox WHERE trip_id = ? AND ${condition}`, [
      trip.id,
      ...params,
    ]);

  if (trip.hasLostAccess) await deleteRows('TRUE');
  if (trip.serverState === 'ended' || trip.leftAt !== null) {
    await deleteRows("kind IN ('trip', 'route', 'member', 'readiness')");
  }
  const isAwaitingStart = trip.state === 'draft' && trip.leftAt === null;
  if (isAwaitingStart) return;
  const lastAcceptedAt = Math.min(
    trip.endedAt ?? Number.MAX_SAFE_INTEGER,
    trip.leftAt ?? Number.MAX_SAFE_INTEGER,
  );
  await deleteRows("kind = 'position' AND data ->> 'recordedAt' NOT BETWEEN ? AND ?", [
    trip.startedAt ?? Number.MAX_SAFE_INTEGER,
    lastAcceptedAt,
  ]);
}
