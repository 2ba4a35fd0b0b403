import { randomUUID } from 'node:crypto';

import { createFakeNetwork } from '../../../dev/standIns/network.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createPositionDocument } from '../../../tests/support/serverDocuments.js';
import { createPositionRow } from '../../data/outboxRows.js';
import { UnavailableError } from '../../domain/errors.js';

const TIMEOUT_ERROR = new UnavailableError('The request timed out');

let ana, ben, clock, server, tripId, simulate;

// The network adapters report no change, as on a link that has signal but carries no data.
beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    server,
    tripId,
    simulate,
  } = await createGroup({
    getPhoneOptions: () => ({ network: createFakeNetwork() }),
  }));
});

function getStatus(phone) {
  return phone.services.connection.store.getState().status;
}

/** Makes the next call of a backend method hang, and returns the function that times it out. */
function stallNextRequest(phone, methodName) {
  let rejectRequest;
  const request = new Promise((_, reject) => {
    rejectRequest = reject;
  });
  jest.spyOn(phone.backend, methodName).mockReturnValueOnce(request);
  return () => rejectRequest(TIMEOUT_ERROR);
}

test('an SOS does not wait for a position in flight', async () => {
  stallNextRequest(ana, 'commitWrites');
  ana.reportFix();
  await flushPromises();

  await ana.services.alertActions.raiseSos();
  await flushPromises();

  expect(ben.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
});

test('an SOS is retried at the next tick while its first request still hangs', async () => {
  stallNextRequest(ana, 'commitWrites');
  await ana.services.alertActions.raiseSos();
  await flushPromises();

  await clock.advance(10 * SECOND_MS);

  expect(server.listAlertEvents(tripId)).toHaveLength(1);
});

test('an SOS that fails while reads succeed is retried once per tick', async () => {
  const commitWrites = jest.spyOn(ana.backend, 'commitWrites').mockRejectedValue(TIMEOUT_ERROR);
  await ana.services.alertActions.raiseSos();
  await flushPromises();
  commitWrites.mockClear();

  await simulate(MINUTE_MS);

  expect(commitWrites).toHaveBeenCalledTimes(6);
});

test('a batch that is too large for a slow link is split until it passes', async () => {
  await ana.setIsOnline(false);
  await simulate(10 * MINUTE_MS, { walking: [ana] });
  const { commitWrites } = ana.backend;
  ana.backend.commitWrites = (writes) =>
    writes.length > 5 ? Promise.reject(TIMEOUT_ERROR) : commitWrites(writes);

  await ana.setIsOnline(true);
  await clock.advance(10 * SECOND_MS);

  expect(server.listPositions(tripId)).toHaveLength(20);
});

test('a new position goes ahead of the halves of a split batch', async () => {
  await ana.setIsOnline(false);
  await simulate(10 * MINUTE_MS, { walking: [ana] });
  const { commitWrites } = ana.backend;
  const commitSpy = jest.spyOn(ana.backend, 'commitWrites').mockImplementationOnce(commitWrites);
  const timeOutBatch = stallNextRequest(ana, 'commitWrites');
  await ana.setIsOnline(true);
  await ana.services.retryNow();
  await flushPromises();
  clock.setTime(clock.now() + 30 * SECOND_MS);
  ana.reportFix({ eastM: 1000 });
  await flushPromises();

  timeOutBatch();
  await flushPromises();

  expect(commitSpy.mock.calls.map(([writes]) => writes.length)).toEqual([1, 19, 1, 10, 9]);
});

test('a refused position that was queued just after the end is dropped', async () => {
  await ana.services.organizer.endTrip(tripId);
  await flushPromises();
  const position = createPositionDocument({ memberId: ben.memberId, recordedAt: clock.now() + 1 });
  const row = createPositionRow({ ...position, tripId, id: randomUUID() });

  await ben.services.outbox.enqueue({ rows: [row], saveRecords: () => {} });
  await flushPromises();

  expect(ben.services.outbox.store.getState().pendingCount).toBe(0);
});

test('a failed row keeps its backoff if the clock is set back during the flush', async () => {
  await clock.advance(MINUTE_MS);
  const commitSpy = jest.spyOn(ana.backend, 'commitWrites').mockImplementationOnce(async () => {
    clock.setTime(clock.now() - 30 * SECOND_MS);
    throw TIMEOUT_ERROR;
  });

  await ana.reportFix();

  expect(commitSpy).toHaveBeenCalledTimes(1);
});

test('a failed write changes the status to offline', async () => {
  await ana.setIsOnline(false);

  await ana.reportFix();

  expect(getStatus(ana)).toBe('offline');
});

test('a phone with nothing to send notices an outage within 3 minutes', async () => {
  await ana.setIsOnline(false);

  await clock.advance(3 * MINUTE_MS);

  expect(getStatus(ana)).toBe('offline');
});

test('a ping that times out after a later write has succeeded leaves the status online', async () => {
  const timeOutPing = stallNextRequest(ana, 'ping');
  const retry = ana.services.retryNow();
  await ana.services.alertActions.raiseSos();
  await flushPromises();

  timeOutPing();
  await retry;

  expect(getStatus(ana)).toBe('online');
});
