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
const SELECT_POSITIONS = `SELECT ${FIELDS.map((field) => `${COLUMNS_BY_FIELD[field]} AS ${field}`)} FROM positions`;
const INSERT_POSITIONS = `INSERT OR IGNORE INTO positions (${Object.values(COLUMNS_BY_FIELD)}) VALUES`;
const ROW_PLACEHOLDERS = `(${FIELDS.map(() => '?')})`;
const ROWS_PER_INSERT = 500;

export async function insertPositions(database, positions) {
  for (const rows of chunk(positions, ROWS_PER_INSERT)) {
    await database.runAsync(
      `${INSERT_POSITIONS} ${rows.map(() => ROW_PLACEHOLDERS)}`,
      rows.flatMap((position) => FIELDS.map((field) => position[field])),
    );
  }
}

export async function findStoredPositionIds(database, ids) {
  const rows = await database.getAllAsync(
    'SELECT id FROM positions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}

/** `from` and `to` are inclusive bounds on recordedAt, here and below. */
export function listTripPositions(database, { tripId, from, to }) {
  return database.getAllAsync(
    `${SELECT_POSITIONS} WHERE trip_id = ? AND recorded_at BETWEEN ? AND ? ORDER BY recorded_at, id`,
    [tripId, from, to],
  );
}

export function listMemberPositions(database, { tripId, memberId, from, to }) {
  return database.getAllAsync(
    `${SELECT_POSITIONS} WHERE trip_id = ? AND member_id = ? AND recorded_at BETWEEN ? AND ?
     ORDER BY recorded_at, id`,
    [tripId, memberId, from, to],
  );
}
