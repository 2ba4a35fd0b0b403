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
    }
  }

  async function startRequest(row) {
    const key = getRowKey(row);
    const request = sendRow(row);
    inFlightByKey.set(key, request);
    await request;
    if (inFlightByKey.get(key) === request) inFlightByKey.delete(key);
  }

  async function listRows() {
    const storedRows = (await storage.read(listSosRows).catch(logError)) ?? [];
    const confirmedSequences = outbox.listConfirmedSequences();
    return [
      ...storedRows.filter((row) => !confirmedSequences.includes(row.sequence)),
      ...outbox.listMemoryRows(PRIORITIES.sos),
    ];
  }

  async function sendIdleRows() {
    const rows = await listRows();
    await Promise.all(rows.filter((row) => !inFlightByKey.has(getRowKey(row))).map(startRequest));
  }

  /** A request still in flight at a tick may be on a dead connection, so it delays no retry. */
  async function sendAllRows() {
    await Promise.all((await listRows()).map(startRequest));
  }

  function subscribe() {
    return [
      outbox.store.subscribe((state, previous) => {
        if (state.enqueueCount !== previous.enqueueCount) sendIdleRows();
      }),
      connection.store.subscribe(() => {
        if (connection.isOnline()) sendIdleRows();
      }),
    ];
  }

  return { subscribe, runTick: sendAllRows };
}
