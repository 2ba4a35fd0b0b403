import { createFakeClock } from '../../../dev/standIns/clock.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroupWithWatch, createWatch } from '../../../tests/support/createWatch.js';
import { getLinkStatus } from '../../../watch/phoneClient.js';

describe('nearest teammate', () => {
  test('is the closest member, with distance and bearing', async () => {
    const { watch, phones, clock } = await createGroupWithWatch({ names: ['Ana', 'Ben', 'Chloe'] });
    const [ana, ben, chloe] = phones;
    await ana.reportFix({ eastM: 0 });
    await ben.reportFix({ eastM: 900 });
    await chloe.reportFix({ eastM: 300 });

    await clock.advance(2 * SECOND_MS);

    expect(watch.getState().summary.nearestTeammate).toMatchObject({
      label: 'Chloe',
      distanceText: '300 m',
      bearingText: 'E 90°',
    });
  });

  test('is a farther member with a fresh position when the closest one is stale', async () => {
    const { watch, phones, clock } = await createGroupWithWatch({ names: ['Ana', 'Ben', 'Chloe'] });
    const [ana, ben, chloe] = phones;
    await chloe.reportFix({ eastM: 10 });
    await clock.advance(6 * MINUTE_MS);
    await ana.reportFix({ eastM: 0 });
    await ben.reportFix({ eastM: 900 });

    await clock.advance(2 * SECOND_MS);

    expect(watch.getState().summary.nearestTeammate.label).toBe('Ben');
  });

  test("has the age of the wearer's own position when that is older", async () => {
    const { watch, phones, clock } = await createGroupWithWatch();
    const [ana, ben] = phones;
    await ana.reportFix({ eastM: 0 });
    await clock.advance(10 * MINUTE_MS);
    await ben.reportFix({ eastM: 300 });

    await clock.advance(MINUTE_MS);

    expect(watch.getState().summary.nearestTeammate.ageMs).toBe(11 * MINUTE_MS);
  });

  test('has an approximate distance when a position is imprecise', async () => {
    const { watch, phones, clock } = await createGroupWithWatch();
    const [ana, ben] = phones;
    await ana.reportFix({ eastM: 0 });
    await ben.reportFix({ eastM: 300, accuracyM: 2000 });

    await clock.advance(2 * SECOND_MS);

    expect(watch.getState().summary.nearestTeammate.distanceText).toBe('~300 m');
  });

  test("uses the phone's units", async () => {
    const { watch, phones, clock } = await createGroupWithWatch();
    const [ana, ben] = phones;
    await ana.reportFix({ eastM: 0 });
    await ben.reportFix({ eastM: 100 });

    await ana.services.settings.update({ units: 'imperial' });
    await clock.advance(2 * SECOND_MS);

    expect(watch.getState().summary.nearestTeammate.distanceText).toBe('328 ft');
  });
});

describe('vibration', () => {
  test('occurs once for a new alert', async () => {
    const { watch, phones, simulate } = await createGroupWithWatch();

    await simulate(3 * MINUTE_MS, { walking: [phones[1]], northM: 200 });

    expect(watch.vibrations).toEqual(['warning']);
  });

  test('does not occur for a no_movement alert during a break', async () => {
    const { watch, phones, clock, simulate } = await createGroupWithWatch();
    const [ana, ben] = phones;
    await ben.services.breaks.startBreak(clock.now() + HOUR_MS);

    await simulate(25 * MINUTE_MS, { walking: [ana], standing: [ben] });

    expect(watch.getState().summary.alerts).toMatchObject([{ title: 'Ben is not moving' }]);
    expect(watch.vibrations).toEqual([]);
  });
});

describe('link', () => {
  test('the phone sends nothing without a request', async () => {
    const { watch, link, phones, clock } = await createGroupWithWatch();
    await watch.appState.setIsForeground(false);
    const sendResponse = jest.spyOn(link.phoneEnd, 'send');

    await phones[1].services.alertActions.raiseSos();
    await clock.advance(MINUTE_MS);

    expect(sendResponse).not.toHaveBeenCalled();
  });

  test('a response that arrives a minute late does not count as connected', async () => {
    const { watch, link, clock } = await createGroupWithWatch();
    const lateResponse = JSON.stringify({
      requestedAt: clock.now(),
      sosResult: null,
      summary: null,
    });
    link.setIsInRange(false);
    await clock.advance(MINUTE_MS);

    link.setIsInRange(true);
    await link.phoneEnd.send(lateResponse);

    expect(getLinkStatus(watch.getState())).toBe('unreachable');
  });

  test('an older response does not replace a newer one', async () => {
    const { watch, link, clock } = await createGroupWithWatch();
    const olderResponse = JSON.stringify({
      requestedAt: clock.now() - 1,
      sosResult: null,
      summary: null,
    });

    await link.phoneEnd.send(olderResponse);

    expect(watch.getState().summary.tripName).toBe('Lake loop');
  });

  test("setting the watch's clock back does not hide an unreachable phone", async () => {
    const { link } = await createGroupWithWatch();
    const watchClock = createFakeClock(5 * HOUR_MS);
    const watch = await createWatch({ link, clock: watchClock });
    link.setIsInRange(false);

    watchClock.setTime(4 * HOUR_MS);
    await watchClock.advance(10 * SECOND_MS);

    expect(getLinkStatus(watch.getState())).toBe('unreachable');
  });
});
