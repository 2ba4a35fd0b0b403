import { openTestDatabase } from '../../tests/support/openTestDatabase.js';
import { readSettings, saveSettings } from './settingsRepository.js';
import { createStorage } from './storage.js';

let database, storage;

beforeEach(async () => {
  database = openTestDatabase();
  storage = createStorage(database);
  await storage.open();
});

const saveUnits = (units) => () => saveSettings(database, { units });

test('opening a migrated database again keeps its rows', async () => {
  await storage.write(saveUnits('imperial'));

  await createStorage(database).open();

  expect(await readSettings(database)).toEqual({ units: 'imperial' });
});

test('refuses a database of a later version', async () => {
  await database.execAsync('PRAGMA user_version = 999');

  await expect(createStorage(database).open()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('Database version 999 is newer') },
  });
});

test('a failed transaction writes nothing', async () => {
  const write = storage.write(async () => {
    await saveSettings(database, { units: 'imperial' });
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Could not save');
  expect(await storage.read(readSettings)).toEqual({});
});

test('recovers from SQLITE_FULL once there is space', async () => {
  await database.execAsync('PRAGMA max_page_count = 1');
  const note = 'x'.repeat(100_000);
  const isSaved = await storage.writeOrDefer(() => saveSettings(database, { note }));

  await database.execAsync('PRAGMA max_page_count = 100000');
  await storage.runTick();

  expect(isSaved).toBe(false);
  expect(await storage.read(readSettings)).toEqual({ note });
});

test('a deferred write does not overwrite a later one', async () => {
  database.setIsDiskFull(true);
  await storage.writeOrDefer(saveUnits('imperial'));
  database.setIsDiskFull(false);

  await storage.write(saveUnits('metric'));
  await storage.runTick();

  expect(await storage.read(readSettings)).toEqual({ units: 'metric' });
});
