// Entry N upgrades a database from `user_version` N to N + 1. A released entry never changes.
const MIGRATIONS = [
  // Version 1
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE trips (id TEXT PRIMARY KEY, closed_at INTEGER, document TEXT NOT NULL);
  CREATE INDEX trips_by_closed_at ON trips (closed_at);

  CREATE TABLE routes (trip_id TEXT PRIMARY KEY, document TEXT NOT NULL);

  CREATE TABLE positions (
    trip_id TEXT NOT NULL,
    id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    recorded_at INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    battery REAL,
    heart_rate INTEGER,
    steps INTEGER,
    path TEXT NOT NULL,
    PRIMARY KEY (id)
  );
  CREATE INDEX positions_by_member ON positions (trip_id, member_id, recorded_at);

  CREATE TABLE position_cursors (trip_id TEXT PRIMARY KEY, document TEXT NOT NULL);

  CREATE TABLE track_checkpoints (
    trip_id TEXT NOT NULL,
    member_id TEXT NOT NULL,
    recorded_at INTEGER NOT NULL,
    settings_key TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (trip_id, member_id, recorded_at)
  );

  CREATE TABLE alerts (id TEXT PRIMARY KEY, trip_id TEXT NOT NULL, document TEXT NOT NULL);
  CREATE INDEX alerts_by_trip ON alerts (trip_id);

  CREATE TABLE alert_events (id TEXT PRIMARY KEY, trip_id TEXT NOT NULL, document TEXT NOT NULL);
  CREATE INDEX alert_events_by_trip ON alert_events (trip_id);

  CREATE TABLE alert_notifications (alert_id TEXT PRIMARY KEY, document TEXT NOT NULL);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    document_id TEXT NOT NULL,
    priority INTEGER NOT NULL,
    data TEXT NOT NULL,
    failure_count INTEGER NOT NULL DEFAULT 0,
    failed_at INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER NOT NULL DEFAULT 0,
    UNIQUE (trip_id, kind, document_id)
  );
  CREATE INDEX outbox_by_priority ON outbox (priority, sequence);

  CREATE TABLE map_packages (id TEXT PRIMARY KEY, document TEXT NOT NULL);
  `,
];

/** Runs inside a transaction, so an interrupted upgrade leaves the previous version intact. */
export async function applyMigrations(database) {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than version ${MIGRATIONS.length}`);
  }
  for (let index = version; index < MIGRATIONS.length; index++) {
    await database.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
  }
}
