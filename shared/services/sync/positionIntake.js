import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import pLimit from 'p-limit';

import { positionSchema } from '../../../functions/contract/schemas.js';
import { SECOND_MS } from '../../../functions/contract/time.js';
import { deleteOutdatedCheckpoints } from '../../data/checkpointRepository.js';
import { savePositionCursor } from '../../data/cursorRepository.js';
import { createPositionRow } from '../../data/outboxRows.js';
import { readRecordedAtById, savePositions } from '../../data/positionRepository.js';
import { addEnvelope, parseDocuments } from '../../domain/documents.js';

const positionDocumentSchema = addEnvelope(positionSchema);
// A clock that follows the server's can still be ahead of it by a round trip.
const MAX_CLOCK_ERROR_MS = 10 * SECOND_MS;

/** The one entry for own and received positions: validate, deduplicate, store, evaluate. */
export function createPositionIntake({ storage, outbox, trips, positions, alertMonitor, clock }) {
  const runExclusive = pLimit(1);
  // Positions whose write waits for disk space.
  const unsavedPositionsById = new Map();

  /**
   * A known position counts as new if the server received it before its stored recordedAt. This
   * phone's clock was ahead then, and it has to date the position as its teammates do.
   */
  async function dropKnownDocuments(documents) {
    const ids = documents.map((document) => document.id);
    const recordedAtById = await storage.read((database) => readRecordedAtById(database, ids));
    return uniqBy(documents, 'id').filter(({ id, receivedAt = Infinity }) => {
      const recordedAt = unsavedPositionsById.get(id)?.recordedAt ?? recordedAtById.get(id);
      return recordedAt === undefined || receivedAt < recordedAt - MAX_CLOCK_ERROR_MS;
    });
  }

  function createPositions(documents, { tripId, path }) {
    const now = clock.now();
    return (
      documents
        .map(({ receivedAt = now, ...document }) => ({
          ...document,
          tripId,
          path,
          // A sender's wrong clock must neither freeze their marker nor hide lost contact.
          recordedAt: Math.min(document.recordedAt, receivedAt, now),
        }))
        // A teammate goes on sending until they learn that an offline organizer has ended the trip.
        .filter(({ recordedAt }) => recordedAt <= (trips.getTrip(tripId)?.endedAt ?? Infinity))
        .sort((first, second) => first.recordedAt - second.recordedAt)
    );
  }

  function isNewestOfMember({ memberId, recordedAt }) {
    return recordedAt > (positions.getNewestPosition(memberId)?.recordedAt ?? 0);
  }

  /** A late position replays its track from SQLite, so it waits until that has every position. */
  function evaluateUnsavedPositions(newPositions) {
    for (const position of newPositions) unsavedPositionsById.set(position.id, position);
    return alertMonitor.evaluatePositions(newPositions.filter(isNewestOfMember));
  }

  async function evaluateAfterWriteFailure() {
    if (unsavedPositionsById.size === 0 || storage.store.getState().hasWriteFailure) return;
    const savedPositions = sortBy([...unsavedPositionsById.values()], 'recordedAt');
    unsavedPositionsById.clear();
    await alertMonitor.evaluatePositions(savedPositions);
  }

  async function storePositions({ tripId, documents, path, cursor, isOwn = false }) {
    // A route or a break from the same snapshot applies to these positions.
    await trips.waitForUpdates();
    if (documents.length === 0 || !trips.getTrip(tripId)) return;
    const validDocuments = parseDocuments(positionDocumentSchema, documents);
    const newDocuments = await dropKnownDocuments(validDocuments);
    const newPositions = createPositions(newDocuments, { tripId, path });
    const isSaved = await outbox.enqueue({
      rows: isOwn ? newPositions.map(createPositionRow) : [],
      async saveRecords(database) {
        await savePositions(database, newPositions);
        for (const earliest of uniqBy(newPositions, 'memberId')) {
          await deleteOutdatedCheckpoints(database, earliest);
        }
        if (cursor) await savePositionCursor(database, tripId, cursor);
      },
    });
    if (isSaved) await alertMonitor.evaluatePositions(newPositions);
    else await evaluateUnsavedPositions(newPositions);
    if (path === 'nearby') positions.markReceivedNearby(documents);
  }

  return {
    receivePositions: (input) => runExclusive(() => storePositions(input)),
    runTick: () => runExclusive(evaluateAfterWriteFailure),
    /** Waits for the positions in progress, so that none is stored after the erasure. */
    eraseData: () => runExclusive(() => unsavedPositionsById.clear()),
  };
}
