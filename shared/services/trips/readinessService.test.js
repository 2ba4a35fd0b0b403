import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';
import { unlockPlus } from '../../../tests/support/unlockPlus.js';
import { getMissingReadinessKeys } from '../../domain/readiness.js';

let ana, ben, server, tripId;

beforeEach(async () => {
  const group = await createGroup({ isStarted: false });
  [ana, ben] = group.phones;
  ({ server, tripId } = group);
});

/** What the organizer sees as missing from the teammate's readiness. */
async function getMissingKeys() {
  await ben.services.runTick();
  await flushPromises();
  return getMissingReadinessKeys(
    ana.services.trips.getTrip(tripId).readinessByMemberId[ben.memberId],
  );
}

test('an unpaid member is ready without an offline map', async () => {
  expect(await getMissingKeys()).toEqual([]);
});

test('a paid member needs an offline map', async () => {
  await unlockPlus({ server, services: ben.services });

  expect(await getMissingKeys()).toEqual(['map_offline']);
});

test.each([{ permission: 'denied' }, { isPrecise: false }, { areServicesEnabled: false }])(
  'location is not ready with %j',
  async (status) => {
    ben.location.setStatus(status);

    expect(await getMissingKeys()).toEqual(['location_perm']);
  },
);

test.each([
  [{ level: 0.5, isCharging: false }, []],
  [{ level: 0.1, isCharging: true }, []],
  [{ level: 0.49, isCharging: false }, ['battery_ok']],
  [{ level: null, isCharging: false }, ['battery_ok']],
])('battery %j leaves %j missing', async (status, expectedKeys) => {
  await ben.battery.setStatus(status);

  expect(await getMissingKeys()).toEqual(expectedKeys);
});
