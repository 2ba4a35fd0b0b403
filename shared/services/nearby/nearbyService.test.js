import { randomUUID } from 'node:crypto';

import { createFakeNearbyMedium } from '../../../dev/standIns/nearby.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { ORIGIN } from '../../../tests/support/geoFixtures.js';
import { getSosStatusText } from '../../domain/alerts/alertText.js';
import { getTripEdit } from '../../domain/tripMerge.js';

let ana, ben, medium, clock, server, tripId, simulate;

const createAdapter = () => medium.createAdapter({ getPoint: () => ORIGIN });

beforeEach(async () => {
  medium = createFakeNearbyMedium();
  const group = await createGroup({
    isStarted: false,
    getPhoneOptions: () => ({ nearby: createAdapter() }),
  });
  [ana, ben] = group.phones;
  ({ clock, server, tripId, simulate } = group);
  await ana.setIsOnline(false);
  await ben.setIsOnline(false);
  await ana.services.organizer.startTrip(tripId);
  await flushPromises();
});

async function raiseSos() {
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  return sosId;
}

const getSosStatus = () =>
  getSosStatusText(ben.getAlerts({ type: 'sos' })[0], ben.services.trips.getTrip(tripId));

describe('between two offline phones', () => {
  test('the organizer’s start arrives', () => {
    expect(ben.services.trips.getTrip(tripId).state).toBe('active');
  });

  test('the organizer’s end arrives', async () => {
    await ana.services.organizer.endTrip(tripId);
    await flushPromises();

    expect(ben.services.trips.getTrip(tripId).state).toBe('ended');
  });

  test('the end resolves an SOS although its first messages are lost', async () => {
    await raiseSos();
    medium.setLossRate(1);
    await ana.services.organizer.endTrip(tripId);
    await flushPromises();

    medium.setLossRate(0);
    await simulate(MINUTE_MS);

    expect(ben.getAlerts({ type: 'sos' })).toMatchObject([{ resolution: 'trip_ended' }]);
  });

  test('a position arrives with path nearby', async () => {
    await ben.reportFix();

    expect(ana.getNewestPosition(ben).path).toBe('nearby');
  });

  test('an SOS is "Sent via nearby"', async () => {
    await raiseSos();

    expect(getSosStatus()).toBe('Sent via nearby');
  });

  test('an SOS is "Not sent yet" with nobody in range', async () => {
    medium.setRangeM(0);

    await raiseSos();

    expect(getSosStatus()).toBe('Not sent yet');
  });

  test('a lost SOS arrives with the repeat 10 s later', async () => {
    medium.setLossRate(1);
    await raiseSos();
    medium.setLossRate(0);

    await clock.advance(10 * SECOND_MS);
    await flushPromises();

    expect(ana.getSoundedTitles()).toEqual(['SOS from Ben']);
  });

  test('an acknowledgement arrives', async () => {
    await ana.services.alertActions.acknowledgeAlert(await raiseSos());
    await flushPromises();

    expect(getSosStatus()).toBe('Seen by Ana');
  });

  test('a cancellation arrives', async () => {
    await ben.services.alertActions.cancelSos(await raiseSos());
    await flushPromises();

    expect(ana.getAlerts()).toMatchObject([{ resolution: 'cancelled' }]);
  });
});

describe('after both phones reconnect', () => {
  beforeEach(async () => {
    await simulate(2 * MINUTE_MS, { walking: [ben] });
    await raiseSos();
    await ana.setIsOnline(true);
    await ben.setIsOnline(true);
  });

  test('the server and the teammate each hold every position once', async () => {
    expect(server.listPositions(tripId)).toHaveLength(4);
    expect(await ana.listStoredPositions()).toHaveLength(4);
  });

  test('the SOS names both paths', () => {
    expect(getSosStatus()).toBe('Sent via online and nearby');
  });

  test('the SOS has sounded once', () => {
    expect(ana.getSoundedTitles()).toEqual(['SOS from Ben']);
  });
});

describe('a message', () => {
  async function sendAs(senderMemberId, message) {
    const adapter = createAdapter();
    await adapter.start({ tripId, memberId: senderMemberId });
    await adapter.send(message);
    await flushPromises();
  }

  function createSosMessage(memberId, overrides) {
    const location = { lat: null, lon: null, accuracyM: null, fixRecordedAt: null };
    const data = { kind: 'sos', memberId, createdAt: clock.now(), ...location, ...overrides };
    return { kind: 'alertEvent', tripId, id: randomUUID(), data };
  }

  test('from its author is accepted', async () => {
    await sendAs(ben.memberId, createSosMessage(ben.memberId));

    expect(ana.getAlerts()).toHaveLength(1);
  });

  test('from a non-member is dropped', async () => {
    const outsiderId = randomUUID();

    await sendAs(outsiderId, createSosMessage(outsiderId));

    expect(ana.getAlerts()).toEqual([]);
  });

  test('in another member’s name is dropped', async () => {
    await sendAs(ben.memberId, createSosMessage(ana.memberId));

    expect(ana.getAlerts()).toEqual([]);
  });

  test('of another trip is dropped', async () => {
    await sendAs(ben.memberId, { ...createSosMessage(ben.memberId), tripId: randomUUID() });

    expect(ana.getAlerts()).toEqual([]);
  });

  test('that fails the schema is dropped', async () => {
    await sendAs(ben.memberId, createSosMessage(ben.memberId, { lat: 91 }));

    expect(ana.getAlerts()).toEqual([]);
  });

  test('that ends the trip is dropped unless the organizer sent it', async () => {
    const data = {
      ...getTripEdit(ana.services.trips.getTrip(tripId)),
      state: 'ended',
      endedAt: clock.now(),
    };

    await sendAs(ben.memberId, { kind: 'trip', tripId, id: tripId, data });

    expect(ana.services.trips.getTrip(tripId).state).toBe('active');
  });
});
