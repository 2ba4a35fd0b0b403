import { MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { findMember } from '../../domain/trip.js';

let ana, ben, simulate, clock, tripId;

beforeEach(async () => {
  const group = await createGroup();
  [ana, ben] = group.phones;
  ({ simulate, clock, tripId } = group);
  await simulate(MINUTE_MS, { walking: [ana, ben] });
});

describe('an own break of 30 minutes', () => {
  let endsAt;

  beforeEach(async () => {
    endsAt = clock.now() + 30 * MINUTE_MS;
    await ben.services.breaks.startBreak(endsAt);
    await simulate(25 * MINUTE_MS, { walking: [ana], standing: [ben] });
  });

  const getBreakEndsAt = () =>
    findMember(ana.services.trips.getTrip(tripId), ben.memberId).breakEndsAt;

  test('lists the no-movement alert without sound', () => {
    expect(ana.getOpenAlerts()).toMatchObject([{ type: 'no_movement' }]);
    expect(ana.notifications.history).toMatchObject([{ channel: 'silent' }]);
  });

  test('sounds the alert once it has ended', async () => {
    await simulate(8 * MINUTE_MS, { walking: [ana], standing: [ben] });

    expect(ana.getSoundedTitles()).toEqual(['Ben is not moving']);
  });

  test('sounds the alert after its end even if no further position arrives', async () => {
    await simulate(9 * MINUTE_MS, { walking: [ana] });

    expect(ana.getSoundedTitles()).toEqual(['Ben is not moving']);
  });

  test('ends early, without a sound, when the member walks on', async () => {
    await simulate(3 * MINUTE_MS, { walking: [ana, ben] });

    expect(getBreakEndsAt()).toBeLessThanOrEqual(clock.now());
    expect(ana.getSoundedTitles()).toEqual([]);
  });

  test('does not end on one GPS outlier', async () => {
    await simulate(0.5 * MINUTE_MS, { standing: [ben], northM: 120 });
    await simulate(2 * MINUTE_MS, { standing: [ben] });

    expect(getBreakEndsAt()).toBe(endsAt);
  });

  test('does not silence an SOS', async () => {
    await ben.services.alertActions.raiseSos();
    await flushPromises();

    expect(ana.getSoundedTitles()).toEqual(['SOS from Ben']);
  });
});

test('an own break that starts after the alert has sounded sounds again at its end', async () => {
  await simulate(25 * MINUTE_MS, { walking: [ana], standing: [ben] });
  await ben.services.breaks.startBreak(clock.now() + 15 * MINUTE_MS);

  await simulate(19 * MINUTE_MS, { walking: [ana], standing: [ben] });

  expect(ana.getSoundedTitles()).toEqual(['Ben is not moving', 'Ben is not moving']);
});

test('an alert acknowledged during a break sounds on a phone that reconnects after it', async () => {
  await ben.services.breaks.startBreak(clock.now() + 30 * MINUTE_MS);
  await simulate(19 * MINUTE_MS, { walking: [ana], standing: [ben] });
  await ana.setIsOnline(false);
  await simulate(5 * MINUTE_MS, { walking: [ana], standing: [ben] });
  await ben.services.alertActions.acknowledgeAlert(ben.getOpenAlerts()[0].id);
  await simulate(8 * MINUTE_MS, { walking: [ana], standing: [ben] });

  await ana.setIsOnline(true);

  expect(ana.getSoundedTitles()).toEqual(['Ben is not moving']);
});

describe('a group break', () => {
  const startGroupBreak = () => ana.services.breaks.startGroupBreak(clock.now() + 30 * MINUTE_MS);

  test('mutes the members who are with the organizer', async () => {
    await startGroupBreak();

    await simulate(28 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.notifications.history).toMatchObject([{ channel: 'silent' }, { channel: 'silent' }]);
  });

  test('does not cover a member more than 100 m away', async () => {
    await simulate(2 * MINUTE_MS, { walking: [ana], standing: [ben] });
    await startGroupBreak();

    await simulate(28 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.getSoundedTitles()).toEqual(['Ben is not moving']);
  });

  test('sounds once when the whole group overstays it', async () => {
    await startGroupBreak();

    await simulate(36 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.getSoundedTitles()).toHaveLength(1);
  });

  test('sounds once when it ends before the alerts are raised', async () => {
    await ana.services.breaks.startGroupBreak(clock.now() + 15 * MINUTE_MS);

    await simulate(25 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.getSoundedTitles()).toHaveLength(1);
  });

  test('does not silence a member elsewhere whose own break ends just after it', async () => {
    await ben.services.breaks.startBreak(clock.now() + 42 * MINUTE_MS);
    await simulate(10 * MINUTE_MS, { walking: [ana], standing: [ben] });
    await startGroupBreak();

    await simulate(36 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.getSoundedTitles()).toEqual(['You have not moved', 'Ben is not moving']);
  });

  test('still covers a member whose indoor fixes are 400 m off', async () => {
    await startGroupBreak();
    await simulate(22 * MINUTE_MS, { standing: [ana, ben] });

    for (let fixCount = 0; fixCount < 3; fixCount++) {
      await simulate(MINUTE_MS, { standing: [ana] });
      await ben.reportFix({ northM: 400, accuracyM: 1200 });
    }

    expect(ana.getSoundedTitles()).toEqual([]);
  });

  test('stays silent when it is extended', async () => {
    await startGroupBreak();
    await simulate(28 * MINUTE_MS, { standing: [ana, ben] });

    await startGroupBreak();
    await simulate(20 * MINUTE_MS, { standing: [ana, ben] });

    expect(ana.getSoundedTitles()).toEqual([]);
  });

  test('is refused when the organizer’s position is stale', async () => {
    await simulate(6 * MINUTE_MS, { walking: [ben] });

    await expect(startGroupBreak()).rejects.toThrow('needs your current position');
  });
});
