export async function readSettings(database) {
  const rows = await database.getAllAsync('SELECT key, value FROM settings', []);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function saveSettings(database, settings) {
  for (const [key, value] of Object.entries(settings)) {
    await database.runAsync('REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
