import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Opens the file on first use, so that a failure rejects `services.start()`, which the user can
 * retry, instead of crashing the entry point.
 */
export function createDatabase() {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= openDatabaseAsync('trailkin.db').catch((error) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    execAsync: async (sql) => (await getConnection()).execAsync(sql),
    runAsync: async (sql, params = []) => (await getConnection()).runAsync(sql, params),
    getFirstAsync: async (sql, params = []) => (await getConnection()).getFirstAsync(sql, params),
    getAllAsync: async (sql, params = []) => (await getConnection()).getAllAsync(sql, params),
  };
}
