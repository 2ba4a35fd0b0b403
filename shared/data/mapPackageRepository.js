import { selectDocuments } from './documentQueries.js';

export function listMapPackages(database) {
  return selectDocuments(database, 'SELECT document FROM map_packages ORDER BY rowid');
}

export function insertMapPackage(database, mapPackage) {
  return database.runAsync('INSERT INTO map_packages (id, document) VALUES (?, ?)', [
    mapPackage.id,
    JSON.stringify(mapPackage),
  ]);
}

export function deleteMapPackage(database, packageId) {
  return database.runAsync('DELETE FROM map_packages WHERE id = ?', [packageId]);
}
