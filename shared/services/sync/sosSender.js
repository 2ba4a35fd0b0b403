import { listSosRows, PRIORITIES } from '../../data/outboxRepository.js';
import { getRowKey } from '../../data/outboxRows.js';
import { RefusedError } from '../../domain/errors.js';
import { logError } from '../tasks.js';

/** Sends the outbox's SOS rows: each in its own request, with no backoff, behind nothing. */
export function createSosSender({ storage, outbox, backend, connection, alertEvents }) {
  const inFlightByKey = new Map();

  async function sendRow(row) {
    try {
      await connection.request(() => backend.commitWrites([row]));
      await alertEvents.markSent(row, 'online');
      await outbox.removeRows([row]);
    } catch (error) {
      // A refusal is expected until the trip itself has reached the server. The next tick retries.
      if (!(error instanceof RefusedError)) logError(error);
    } finally {
      inFlightByKey.delete(getRowKey(row));
    }
  }

  async function sendRows() {
    const storedRows = (await storage.read(listSosRows).catch(logError)) ?? [];
    const memoryRows = outbox.listMemoryRows().filter((row) => row.priority === PRIORITIES.sos);
    for (const row of [...storedRows, ...memoryRows]) {
      const key = getRowKey(row);
      if (!inFlightByKey.has(key)) inFlightByKey.set(key, sendRow(row));
    }
    await Promise.all(inFlightByKey.values());
  }

  function subscribe() {
    return [
      outbox.store.subscribe((state, previous) => {
        if (state.enqueueCount !== previous.enqueueCount) sendRows();
      }),
      connection.store.subscribe(() => {
        if (connection.isOnline()) sendRows();
      }),
    ];
  }

  return { subscribe, runTick: sendRows };
}
