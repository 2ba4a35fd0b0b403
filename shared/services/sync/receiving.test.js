import { createFakeNetwork } from '../../../dev/standIns/network.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createRoute } from '../../../tests/support/geoFixtures.js';
import { UnavailableError } from '../../domain/errors.js';

let ana, ben, clock, tripId, simulate;

beforeEach(async () => {
  ({
    phones: [ana, ben],
    clock,
    tripId,
    simulate,
  } = await createGroup({ getPhoneOptions: () => ({ network: createFakeNetwork() }) }));
});

test('a restart fetches a backlog that is older than the positions already received', async () => {
  await ben.setIsOnline(false);
  await simulate(5 * MINUTE_MS, { walking: [ana, ben] });
  ana.services.stop();
  await ben.setIsOnline(true);
  await ben.services.retryNow();

  await ana.restart();

  expect(await ana.listStoredPositions()).toHaveLength(20);
});

test('a restart fetches only the last minute of positions again', async () => {
  await simulate(10 * MINUTE_MS, { walking: [ben] });
  const fetchPositionPage = jest.spyOn(ana.backend, 'fetchPositionPage');

  await ana.restart();

  const { positions } = await fetchPositionPage.mock.results[0].value;
  expect(positions.map(({ recordedAt }) => clock.now() - recordedAt)).toEqual([60_000, 30_000, 0]);
});

describe('an SOS that a dead listener stream has missed', () => {
  beforeEach(async () => {
    ana.backend.killStream();
    await ben.services.alertActions.raiseSos();
    await flushPromises();
  });

  test.each([
    [
      'an own position does not appear in a snapshot',
      () => simulate(MINUTE_MS, { walking: [ana] }),
    ],
    ['no snapshot has arrived for over 5 minutes', () => simulate(6 * MINUTE_MS)],
    [
      'the app returns to the foreground',
      async () => {
        ana.appState.setIsForeground(false);
        await flushPromises();
        ana.appState.setIsForeground(true);
      },
    ],
    [
      'a request has gone unanswered',
      async () => {
        jest.spyOn(ana.backend, 'commitWrites').mockRejectedValueOnce(new UnavailableError());
        await ana.reportFix();
        await clock.advance(10 * SECOND_MS);
      },
    ],
  ])('arrives once %s', async (_, triggerReconnect) => {
    expect(ana.getOpenAlerts({ type: 'sos' })).toEqual([]);

    await triggerReconnect();
    await flushPromises();

    expect(ana.getOpenAlerts({ type: 'sos' })).toHaveLength(1);
  });
});

test('an own position recorded with the clock a day ahead takes the time of its upload', async () => {
  let skewMs = 0;
  const group = await createGroup({
    names: ['Cleo'],
    getPhoneOptions: (_, { clock: serverClock }) => ({
      clock: { ...serverClock, now: () => serverClock.now() + skewMs },
    }),
  });
  const [cleo] = group.phones;
  await cleo.setIsOnline(false);
  skewMs = DAY_MS;
  await cleo.reportFix();
  skewMs = 0;

  await cleo.setIsOnline(true);

  expect(cleo.getNewestPosition(cleo).recordedAt).toBe(group.clock.now());
});

describe('when positions are fetched before the listeners have reconnected', () => {
  beforeEach(async () => {
    jest.spyOn(ben.backend, 'reconnect').mockResolvedValue();
    ben.backend.killStream();
    await ben.setIsOnline(false);
  });

  async function reconnectBen() {
    await ben.setIsOnline(true);
    await ben.services.retryNow();
    await flushPromises();
  }

  test('a teammate on a route that was changed meanwhile is not off route', async () => {
    const route = createRoute([{ northM: 400 }, { northM: 400, eastM: 5000 }]);
    await ana.services.organizer.editTrip(tripId, { settings: createTripSettings(), route });
    await simulate(2 * MINUTE_MS, { walking: [ana], northM: 400 });

    await reconnectBen();

    expect(await ben.listStoredPositions()).toHaveLength(4);
    expect(ben.getAlerts()).toEqual([]);
  });

  test('a teammate on a break that began meanwhile makes no sound', async () => {
    await ana.services.breaks.startBreak(clock.now() + 60 * MINUTE_MS);
    await simulate(25 * MINUTE_MS, { standing: [ana], walking: [ben] });

    await reconnectBen();

    expect(ben.getOpenAlerts()).toMatchObject([{ type: 'no_movement' }]);
    expect(ben.getSoundedTitles()).toEqual(['You have no connection']);
  });
});

test('positions that a teammate sent after an offline end are not stored', async () => {
  await ana.setIsOnline(false);
  await ana.services.organizer.endTrip(tripId);
  await simulate(5 * MINUTE_MS, { walking: [ben] });

  await ana.setIsOnline(true);
  await simulate(MINUTE_MS);

  expect(await ana.listStoredPositions()).toEqual([]);
});
