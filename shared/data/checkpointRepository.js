// A checkpoint is a member's track as of one position. It is a cache: a restart or a late position
// replays from the last checkpoint instead of from the start of the trip.
import { selectDocument } from './documentQueries.js';

export function readLatestCheckpoint(database, { tripId, memberId, settingsKey, to }) {
  return selectDocument(
    database,
    `SELECT document FROM track_checkpoints
     WHERE trip_id = ? AND member_id = ? AND settings_key = ? AND recorded_at <= ?
     ORDER BY recorded_at DESC LIMIT 1`,
    [tripId, memberId, settingsKey, to],
  );
}

export function saveCheckpoint(database, { track, settingsKey }) {
  const { tripId, memberId, recordedAt } = track.newest;
  return database.runAsync(
    `REPLACE INTO track_checkpoints (trip_id, member_id, recorded_at, settings_key, document)
     VALUES (?, ?, ?, ?, ?)`,
    [tripId, memberId, recordedAt, settingsKey, JSON.stringify(track)],
  );
}

/** Deletes the checkpoints that were computed without the new `position`. */
export function deleteOutdatedCheckpoints(database, { tripId, memberId, recordedAt }) {
  return database.runAsync(
    'DELETE FROM track_checkpoints WHERE trip_id = ? AND member_id = ? AND recorded_at >= ?',
    [tripId, memberId, recordedAt],
  );
}

export function deleteTripCheckpoints(database, tripId) {
  return database.runAsync('DELETE FROM track_checkpoints WHERE trip_id = ?', [tripId]);
}
