import { MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup, createTripSettings } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { createRoute, START_MS } from '../../../tests/support/geoFixtures.js';

let ana, ben, simulate, tripId, clock;

beforeEach(async () => {
  ({
    phones: [ana, ben],
    simulate,
    tripId,
    clock,
  } = await createGroup());
});

describe('route_deviation', () => {
  test('is raised on every phone after two fixes 200 m off the route', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    const expected = [
      { type: 'route_deviation', memberId: ben.memberId, raisedAt: START_MS + MINUTE_MS },
    ];
    expect(ana.getOpenAlerts()).toMatchObject(expected);
    expect(ben.getOpenAlerts()).toMatchObject(expected);
  });

  test('resolves at the first fix back on the route', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    await simulate(0.5 * MINUTE_MS, { walking: [ben] });

    expect(ana.getAlerts()).toMatchObject([{ state: 'resolved', resolvedAt: clock.now() }]);
  });

  test('resolves when the organizer moves the route to where the member is', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    const route = createRoute([{ northM: 200 }, { northM: 200, eastM: 1000 }]);
    await ana.services.organizer.editTrip(tripId, { settings: createTripSettings(), route });
    await flushPromises();

    expect(ben.getOpenAlerts()).toEqual([]);
  });

  test('is raised when the organizer lowers deviationM below the member’s distance', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 100 });

    await ana.services.organizer.editTrip(tripId, {
      settings: createTripSettings({ deviationM: 50 }),
    });
    await simulate(MINUTE_MS, { walking: [ben], northM: 100 });

    expect(ben.getOpenAlerts()).toMatchObject([{ type: 'route_deviation' }]);
  });

  describe('after the organizer moves the route 500 m south', () => {
    const route = createRoute([{ northM: -500 }, { northM: -500, eastM: 5000 }]);
    const moveRoute = () =>
      ana.services.organizer.editTrip(tripId, { settings: createTripSettings(), route });

    test('is not raised from earlier positions, even after a restart', async () => {
      await simulate(2 * MINUTE_MS, { walking: [ben] });

      await moveRoute();
      await flushPromises();
      await ana.restart();

      expect(ana.getAlerts()).toEqual([]);
    });

    test('sounds although an earlier detour was acknowledged', async () => {
      await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
      await ana.services.alertActions.acknowledgeAlert(ana.getOpenAlerts()[0].id);
      await simulate(10 * MINUTE_MS, { walking: [ben] });

      await moveRoute();
      await simulate(MINUTE_MS, { walking: [ben] });

      expect(ana.getSoundedTitles()).toEqual(['Ben is off route', 'Ben is off route']);
    });
  });

  test('is recorded as resolved when a late backlog shows a finished detour', async () => {
    await ben.setIsOnline(false);
    await simulate(2 * MINUTE_MS, { walking: [ben], northM: 200 });
    await simulate(2 * MINUTE_MS, { walking: [ben] });

    await ben.setIsOnline(true);

    expect(ana.getAlerts()).toMatchObject([
      {
        type: 'route_deviation',
        raisedAt: START_MS + MINUTE_MS,
        resolvedAt: START_MS + 2.5 * MINUTE_MS,
      },
    ]);
  });

  test('is raised as a new, unacknowledged alert for a second detour', async () => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
    await ana.services.alertActions.acknowledgeAlert(ana.getOpenAlerts()[0].id);
    await simulate(MINUTE_MS, { walking: [ben] });

    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    expect(ben.getAlerts().map((alert) => alert.state)).toEqual(['active', 'resolved']);
  });
});

describe('no_movement', () => {
  test('is raised after noMovementMin of standing still', async () => {
    await simulate(23 * MINUTE_MS, { walking: [ana], standing: [ben] });

    expect(ana.getOpenAlerts()).toMatchObject([{ type: 'no_movement', memberId: ben.memberId }]);
  });

  test('counts the time before a restart', async () => {
    await simulate(40 * MINUTE_MS, { walking: [ana, ben] });
    await simulate(15 * MINUTE_MS, { walking: [ana], standing: [ben] });

    await ana.restart();
    await simulate(8 * MINUTE_MS, { walking: [ana], standing: [ben] });

    expect(ana.getOpenAlerts()).toMatchObject([{ type: 'no_movement', memberId: ben.memberId }]);
  });

  test('is raised from a backlog that arrives after its newest position', async () => {
    await ben.setIsOnline(false);
    await simulate(25 * MINUTE_MS, { walking: [ana], standing: [ben] });

    await ben.setIsOnline(true);

    expect(ana.getOpenAlerts()).toMatchObject([{ type: 'no_movement', memberId: ben.memberId }]);
  });
});

describe('lost_contact', () => {
  test('is dated lostContactMin after the last fix', async () => {
    await simulate(MINUTE_MS, { walking: [ana, ben] });

    await simulate(16 * MINUTE_MS, { walking: [ana] });

    expect(ana.getOpenAlerts()).toMatchObject([
      { type: 'lost_contact', memberId: ben.memberId, raisedAt: START_MS + 16 * MINUTE_MS },
    ]);
  });

  test('runs from the start for a member who has sent nothing', async () => {
    await simulate(16 * MINUTE_MS, { walking: [ana] });

    expect(ana.getOpenAlerts()).toMatchObject([{ raisedAt: START_MS + 15 * MINUTE_MS, lat: null }]);
  });

  test('resolves on the next position', async () => {
    await simulate(16 * MINUTE_MS, { walking: [ana] });

    await ben.reportFix();

    expect(ana.getOpenAlerts()).toEqual([]);
  });

  test('sounds again for a member who returned and was lost during this phone’s outage', async () => {
    await simulate(16 * MINUTE_MS, { walking: [ana] });
    await ana.setIsOnline(false);
    await simulate(5 * MINUTE_MS, { walking: [ana, ben] });
    await simulate(16 * MINUTE_MS, { walking: [ana] });

    await ana.setIsOnline(true);
    await simulate(0.5 * MINUTE_MS, { walking: [ana] });

    expect(ana.getSoundedTitles()).toEqual(['Lost contact with Ben', 'Lost contact with Ben']);
  });

  test('is not raised at a launch before the newest positions are fetched', async () => {
    await simulate(MINUTE_MS, { walking: [ben] });
    ana.services.stop();
    await simulate(20 * MINUTE_MS, { walking: [ben] });

    await ana.restart();

    expect(ana.getAlerts({ memberId: ben.memberId })).toEqual([]);
  });
});

test('an acknowledgement reaches the same alert on the other phone', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await ana.services.alertActions.acknowledgeAlert(ana.getOpenAlerts()[0].id);
  await flushPromises();

  expect(ben.getOpenAlerts()).toMatchObject([
    { state: 'acknowledged', acknowledgements: [{ memberId: ana.memberId }] },
  ]);
});

test('a member’s alerts resolve when they leave', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await ben.services.membership.leaveTrip(tripId);
  await flushPromises();

  expect(ana.getAlerts()).toMatchObject([{ state: 'resolved', resolution: 'member_left' }]);
});

test('ending the trip resolves its alerts', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await ana.services.organizer.endTrip(tripId);
  await flushPromises();

  expect(ben.getAlerts()).toMatchObject([{ state: 'resolved', resolution: 'trip_ended' }]);
});

test('route progress stays on the return leg of an out-and-back after a restart', async () => {
  const route = createRoute([{ eastM: 0 }, { eastM: 5000 }, { eastM: 0 }]);
  await ana.services.organizer.editTrip(tripId, { settings: createTripSettings(), route });
  for (let walkedM = 0; walkedM <= 6000; walkedM += 40) {
    await clock.advance(30_000);
    await ana.reportFix({ eastM: 5000 - Math.abs(5000 - walkedM) });
  }

  await ana.restart();

  const { progress } = ana.services.tracks.store.getState().tracksByMemberId[ana.memberId];
  expect(progress.progressM).toBeCloseTo(6000, -1);
});
