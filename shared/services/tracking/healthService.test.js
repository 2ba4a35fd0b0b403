import { MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';

let ana, ben, simulate, clock;

beforeEach(async () => {
  const group = await createGroup();
  [ana, ben] = group.phones;
  ({ simulate, clock } = group);
  ben.health.setHeartRate({ beatsPerMinute: 131.6, measuredAt: clock.now() });
  ben.health.setSteps(4200);
});

test('reads nothing while the toggle is off', async () => {
  await simulate(2 * MINUTE_MS, { walking: [ben] });

  expect(ben.health.getReadCount()).toBe(0);
});

test('attaches heart rate and steps while the toggle is on', async () => {
  await ben.services.health.setEnabled(true);

  await simulate(MINUTE_MS, { walking: [ben] });

  expect(ana.getNewestPosition(ben)).toMatchObject({ heartRate: 132, steps: 4200 });
});

test('attaches nothing once the toggle goes off', async () => {
  await ben.services.health.setEnabled(true);
  await simulate(MINUTE_MS, { walking: [ben] });

  await ben.services.health.setEnabled(false);
  await simulate(0.5 * MINUTE_MS, { walking: [ben] });

  expect(ana.getNewestPosition(ben)).toMatchObject({ heartRate: null, steps: null });
});

test('does not attach a heart rate older than 3 minutes', async () => {
  await ben.services.health.setEnabled(true);

  await simulate(4 * MINUTE_MS, { walking: [ben] });

  expect(ana.getNewestPosition(ben).heartRate).toBeNull();
});

test('an out-of-range heart rate does not invalidate the position', async () => {
  ben.health.setHeartRate({ beatsPerMinute: 0, measuredAt: clock.now() });
  await ben.services.health.setEnabled(true);

  await simulate(MINUTE_MS, { walking: [ben] });

  expect(ana.getNewestPosition(ben)).toMatchObject({ heartRate: null, recordedAt: clock.now() });
});

test.each(['failing', 'hanging'])('a %s health store delays no position', async (behavior) => {
  ben.health.setBehavior(behavior);
  await ben.services.health.setEnabled(true);

  await simulate(MINUTE_MS, { walking: [ben] });

  expect(ana.getNewestPosition(ben).recordedAt).toBe(clock.now());
});

test.each(['denied', 'unavailable'])(
  'the toggle stays off when permission is %s',
  async (permission) => {
    ben.health.setPermission(permission);

    await expect(ben.services.health.setEnabled(true)).rejects.toThrow(/health data/i);

    expect(ben.services.settings.store.getState().isHealthEnabled).toBe(false);
  },
);
