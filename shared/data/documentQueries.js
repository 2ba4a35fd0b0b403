// Queries over tables that keep a JSON value in their `document` column.

export async function selectDocuments(database, sql, params = []) {
  const rows = await database.getAllAsync(sql, params);
  return rows.map((row) => JSON.parse(row.document));
}

export async function selectDocument(database, sql, params) {
  const row = await database.getFirstAsync(sql, params);
  return row ? JSON.parse(row.document) : null;
}
