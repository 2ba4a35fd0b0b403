import chunk from 'lodash/chunk.js';

const COLUMNS_BY_FIELD = {
  id: 'id',
  tripId: 'trip_id',
  memberId: 'member_id',
  recordedAt: 'recorded_at',
  lat: 'lat',
  lon: 'lon',
  accuracyM: 'accuracy_m',
  battery: 'battery',
  heartRate: 'heart_rate',
  steps: 'steps',
  path: 'path',
};
const FIELDS = Object.keys(COLUMNS_BY_FIELD);
const COLUMN_LIST = Object.values(COLUMNS_BY_FIELD).join(', ');
const SELECT_LIST = FIELDS.map((field) => `${COLUMNS_BY_FIELD[field]} AS ${field}`).join(', ');
const ROW_PLACEHOLDERS = `(${FIELDS.map(() => '?').join(',')})`;
const ROWS_PER_STATEMENT = 500;

export async function savePositions(database, positions) {
  for (const rows of chunk(positions, ROWS_PER_STATEMENT)) {
    const placeholders = rows.map(() => ROW_PLACEHOLDERS).join(',');
    await database.runAsync(
      `REPLACE INTO positions (${COLUMN_LIST}) VALUES ${placeholders}`,
      rows.flatMap((position) => FIELDS.map((field) => position[field])),
    );
  }
}

/** Returns a map from each of `ids` that is stored to its recordedAt. */
export async function readRecordedAtById(database, ids) {
  const rows = await database.getAllAsync(
    'SELECT id, recorded_at FROM positions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.recorded_at]));
}

/** `from` and `to` are inclusive bounds on recordedAt. */
export function listMemberPositions(database, { tripId, memberId, from, to }) {
  return database.getAllAsync(
    `SELECT ${SELECT_LIST} FROM positions
     WHERE trip_id = ? AND member_id = ? AND recorded_at BETWEEN ? AND ?
     ORDER BY recorded_at, id`,
    [tripId, memberId, from, to],
  );
}
