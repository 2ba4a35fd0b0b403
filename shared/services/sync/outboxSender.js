import chunk from 'lodash/chunk.js';

import { MAX_BATCH_SIZE } from '../../../functions/contract/limits.js';
import { REFUSALS } from '../../../functions/contract/refusals.js';
import { listDueRows, PRIORITIES } from '../../data/outboxRepository.js';
import { RefusedError } from '../../domain/errors.js';
import { getLaterState, mergeJoinCode } from '../../domain/tripMerge.js';
import { coalesceTask } from '../tasks.js';
import { EVERY_TICK_MS } from '../tick.js';

const CALLABLE_KINDS = ['createTrip', 'leaveTrip'];

/** What the server's confirmation of a row changes in the local trip. */
const CONFIRMATIONS = {
  createTrip: ({ trip, result }) => mergeJoinCode(trip, result.joinCode),
  leaveTrip: ({ trip }) => ({ isLeaveConfirmed: trip.leftAt !== null }),
  trip: ({ trip, row }) => ({ serverState: getLaterState(trip.serverState, row.data.state) }),
};

/** Sends all rows but SOS: trip and member changes, then the newest position, then the backlog. */
export function createOutboxSender({
  storage,
  outbox,
  backend,
  connection,
  trips,
  receiver,
  clock,
}) {
  let newestSentSequence = 0;
  let flushStartedAt = null;

  function requestRows(rows) {
    const [{ kind, data }] = rows;
    if (CALLABLE_KINDS.includes(kind)) return connection.callFunction(kind, data);
    return connection.request(() => backend.commitWrites(rows));
  }

  async function confirmRows(rows, result) {
    const [row] = rows;
    const getChanges = CONFIRMATIONS[row.kind];
    if (getChanges) await trips.updateTrip(row.tripId, (trip) => getChanges({ trip, row, result }));
    await outbox.removeRows(rows);
  }

  /** A batch that is refused, or too slow for a link that works, is split until one row is left. */
  async function handleFailure(rows, error) {
    const [row] = rows;
    const hasNothingToLeave = row.kind === 'leaveTrip' && error.reason === REFUSALS.tripNotFound;
    if (hasNothingToLeave) return confirmRows(rows);
    const isLinkWorking = error instanceof RefusedError || (await connection.pingServer());
    if (!isLinkWorking) throw error;
    if (rows.length > 1) {
      for (const half of chunk(rows, Math.ceil(rows.length / 2))) {
        await sendUrgentRows();
        await sendRows(half);
      }
    } else if (row.sequence !== undefined) {
      await outbox.postponeRow(row, trips.getTrip(row.tripId));
    }
  }

  async function sendRows(rows) {
    const sentAt = clock.now();
    let result;
    try {
      result = await requestRows(rows);
    } catch (error) {
      return handleFailure(rows, error);
    }
    if (rows[0].kind === 'position') receiver.expectSnapshot(rows[0].tripId, sentAt);
    return confirmRows(rows, result);
  }

  /** The server refuses positions until it knows that the trip has started. */
  function getHeldTripIds() {
    return trips
      .listTrips()
      .filter((trip) => trip.serverState === null || trip.serverState === 'draft')
      .map((trip) => trip.id);
  }

  // A row postponed during a flush waits for the next, so slow failures cannot starve other rows.
  function readDueRows(query) {
    // If the clock is set back during a flush, `flushStartedAt` would make every row due at once.
    const dueAt = Math.min(flushStartedAt, clock.now());
    return storage.read((database) =>
      listDueRows(database, {
        ...query,
        dueAt,
        now: clock.now(),
        skippedSequences: outbox.listSkippedSequences(dueAt),
      }),
    );
  }

  function readDuePositionRows(query) {
    return readDueRows({ ...query, priority: PRIORITIES.position, heldTripIds: getHeldTripIds() });
  }

  /** The oldest trip or member change, else the newest position if it has not been tried yet. */
  async function findUrgentRow() {
    const [change] = await readDueRows({ priority: PRIORITIES.change, limit: 1 });
    if (change) return change;
    const [newest] = await readDuePositionRows({ limit: 1, isNewestFirst: true });
    return newest && newest.sequence > newestSentSequence ? newest : null;
  }

  async function sendUrgentRows() {
    for (let row = await findUrgentRow(); row; row = await findUrgentRow()) {
      await sendRows([row]);
      if (row.kind === 'position') newestSentSequence = row.sequence;
    }
  }

  /** `deleteObsoleteRows` applies the same bounds to the rows in SQLite. */
  function isAcceptablePosition({ tripId, data: { recordedAt } }) {
    const { startedAt, endedAt, hasLostAccess } = trips.getTrip(tripId);
    return !hasLostAccess && recordedAt >= startedAt && recordedAt <= (endedAt ?? Infinity);
  }

  async function sendMemoryRows() {
    for (const row of outbox.listMemoryRows(PRIORITIES.change)) await sendRows([row]);
    const heldTripIds = getHeldTripIds();
    const positionRows = outbox
      .listMemoryRows(PRIORITIES.position)
      .filter((row) => !heldTripIds.includes(row.tripId) && isAcceptablePosition(row));
    for (const rows of chunk(positionRows.reverse(), MAX_BATCH_SIZE)) await sendRows(rows);
  }

  async function sendStoredRows() {
    for (;;) {
      await sendUrgentRows();
      const backlogRows = await readDuePositionRows({ limit: MAX_BATCH_SIZE });
      if (backlogRows.length === 0) return;
      await sendRows(backlogRows);
    }
  }

  const flushOutbox = coalesceTask(async () => {
    await outbox.refreshPendingCount();
    if (outbox.store.getState().pendingCount === 0) return;
    if (!(await connection.checkOnline(EVERY_TICK_MS))) return;
    flushStartedAt = clock.now();
    await sendMemoryRows();
    await sendStoredRows();
  });

  function subscribe() {
    return [
      outbox.store.subscribe((state, previous) => {
        if (state.enqueueCount !== previous.enqueueCount) flushOutbox();
      }),
      connection.store.subscribe(() => {
        if (connection.isOnline()) flushOutbox();
      }),
      trips.store.subscribe(flushOutbox),
    ];
  }

  return { subscribe, runTick: flushOutbox };
}
