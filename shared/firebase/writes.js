import { doc, getDoc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';

import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './requests.js';
import { toDocument } from './snapshots.js';

const UPDATED_KINDS = ['trip', 'member'];
const TIMESTAMPED_KINDS = ['position', 'alertEvent'];

function getDocumentPath({ kind, tripId, id }, uid) {
  const subpathsByKind = {
    trip: [],
    route: ['routes', tripId],
    member: ['members', uid],
    readiness: ['readiness', uid],
    position: ['positions', id],
    alertEvent: ['alerts', id],
  };
  return ['trips', tripId, ...subpathsByKind[kind]].join('/');
}

/** Writes use the lite SDK, because the full one queues an offline write and never settles it. */
export function createWrites({ firestore, session, serverTime }) {
  function commitBatch(writes, uid) {
    const batch = writeBatch(firestore);
    for (const write of writes) {
      const reference = doc(firestore, getDocumentPath(write, uid));
      if (UPDATED_KINDS.includes(write.kind)) {
        batch.update(reference, write.data);
      } else if (TIMESTAMPED_KINDS.includes(write.kind)) {
        batch.set(reference, { ...write.data, receivedAt: serverTimestamp() });
      } else {
        batch.set(reference, write.data);
      }
    }
    return batch.commit();
  }

  /** The SDK does not expose a commit's time, so it is read back from the written document. */
  async function fetchReceivedAt(write) {
    const snapshot = await session.sendRequest((uid) =>
      getDoc(doc(firestore, getDocumentPath(write, uid))),
    );
    return toDocument(snapshot).receivedAt;
  }

  async function commitWrites(writes) {
    const hasRoute = writes.some(({ kind }) => kind === 'route');
    const timeoutMs = hasRoute ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const finishSample = serverTime.startSample();
    await session.sendRequest((uid) => commitBatch(writes, uid), timeoutMs);

    const timestampedWrite = writes.find(({ kind }) => TIMESTAMPED_KINDS.includes(kind));
    if (timestampedWrite && serverTime.isSampleDue()) {
      // Not awaited, so that it delays no write. After a failure the sample is still due.
      fetchReceivedAt(timestampedWrite).then(finishSample, () => {});
    }
  }

  return { commitWrites };
}
