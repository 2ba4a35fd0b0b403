import { HOUR_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';

let ana, ben, simulate, joinCode;

// Each test begins as Ben leaves, while both members have a no-movement alert.
beforeEach(async () => {
  const group = await createGroup();
  [ana, ben] = group.phones;
  ({ simulate, joinCode } = group);
  await simulate(25 * MINUTE_MS, { standing: [ana, ben] });
  await ben.services.membership.leaveTrip(group.tripId);
  ben.notifications.history.splice(0);
});

describe('a member who rejoins after both have walked on', () => {
  beforeEach(async () => {
    await simulate(HOUR_MS, { walking: [ana, ben] });
    await ben.services.membership.joinTrip(joinCode);
    await simulate(0.5 * MINUTE_MS, { walking: [ana, ben] });
  });

  test('does not get their old alert back', () => {
    expect(ana.getAlerts({ memberId: ben.memberId })).toMatchObject([
      { resolution: 'member_left' },
    ]);
  });

  test('hears no alert from before they left', () => {
    expect(ben.getSoundedTitles()).toEqual([]);
  });
});

test('a member who rejoins hears of a teammate who still has not moved', async () => {
  await simulate(10 * MINUTE_MS, { walking: [ben], standing: [ana] });

  await ben.services.membership.joinTrip(joinCode);
  await simulate(2 * MINUTE_MS, { walking: [ben], standing: [ana] });

  expect(ben.getSoundedTitles()).toEqual(['Ana is not moving']);
});
