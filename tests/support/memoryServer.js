import { createMemoryBackend } from './memoryServerBackend.js';
import { createMemoryDatabase } from './memoryServerDatabase.js';
import { createMemoryFunctions } from './memoryServerFunctions.js';

/**
 * Firestore, its rules and the trip callables in memory, for tests that simulate hours in seconds.
 * Listeners run synchronously, on subscribe and during a commit, so a test needs no waiting.
 */
export function createMemoryServer({ clock }) {
  const database = createMemoryDatabase({ clock });
  const functions = createMemoryFunctions({ clock, database });

  return {
    createBackend: () => createMemoryBackend({ clock, database, functions }),
    getTrip: (tripId) => database.getRecord(tripId)?.trip ?? null,
    getRoute: (tripId) => database.getRecord(tripId)?.route ?? null,
    listPositions: (tripId) => [...database.getRecord(tripId).positions.values()],
    listAlertEvents: (tripId) => [...database.getRecord(tripId).alertEvents.values()],
    /** Like commitWrites, but bypasses the rules. For a member or readiness, `id` is the uid. */
    injectWrites: database.applyWrites,
    setEntitlement(uid, entitlement) {
      database.entitlementsByUid.set(uid, entitlement);
    },
    /** Adds or replaces a callable. `handler(uid, data)` returns its result or throws. */
    setFunction(name, handler) {
      functions[name] = handler;
    },
  };
}
