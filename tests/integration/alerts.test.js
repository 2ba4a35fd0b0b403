import times from 'lodash/times.js';

import { createFakeNearbyMedium } from '../../dev/standIns/nearby.js';
import { DAY_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { ORIGIN } from '../support/geoFixtures.js';
import { createPositionDocument } from '../support/serverDocuments.js';
import { waitUntil } from '../support/waitUntil.js';
import { createEmulatorGroup, waitUntilSent } from './support/createEmulatorGroup.js';

test('a cached fix repeated for 25 minutes keeps its time and raises only lost_contact', async () => {
  const {
    phones: [ana, ben],
    clock,
  } = await createEmulatorGroup();
  const timestamp = clock.now();
  await ana.reportFix({ timestamp });
  await waitUntil(() => expect(ben.getNewestPosition(ana)).toBeDefined());

  for (let minute = 0; minute < 25; minute += 1) {
    await clock.advance(MINUTE_MS);
    await ana.reportFix({ timestamp });
  }
  await waitUntilSent(ana);

  expect(clock.now() - ben.getNewestPosition(ana).recordedAt).toBe(25 * MINUTE_MS);
  expect(ben.getAlerts({ memberId: ana.memberId })).toMatchObject([{ type: 'lost_contact' }]);
});

describe('after a position dated 24 hours ahead', () => {
  let ana, ben, clock, recordWalk;

  beforeEach(async () => {
    const group = await createEmulatorGroup();
    ({
      phones: [ana, ben],
      clock,
      recordWalk,
    } = group);
    const data = createPositionDocument({
      memberId: ana.memberId,
      recordedAt: clock.now() + DAY_MS,
    });
    await ana.backend.commitWrites([
      { kind: 'position', tripId: group.tripId, id: ana.random.createUuid(), data },
    ]);
    await waitUntil(() => [ana, ben].every((phone) => phone.getNewestPosition(ana)));
  });

  test('its age is not negative', () => {
    expect(ben.getNewestPosition(ana).recordedAt).toBe(clock.now());
  });

  test('the marker follows five valid positions', async () => {
    await recordWalk([ana], { fixCount: 5 });

    await waitUntil(() => expect(ben.getNewestPosition(ana).recordedAt).toBe(clock.now()));
  });

  test('lost_contact counts from the last of five valid positions', async () => {
    await recordWalk([ana], { fixCount: 5 });
    const fixRecordedAt = clock.now();
    await waitUntil(() => expect(ben.getNewestPosition(ana).recordedAt).toBe(fixRecordedAt));

    await clock.advance(16 * MINUTE_MS);

    expect(ben.getOpenAlerts({ memberId: ana.memberId })).toMatchObject([
      { type: 'lost_contact', fixRecordedAt },
    ]);
  });
});

test('an acknowledged deviation notifies each of 12 phones once, despite redelivery', async () => {
  const medium = createFakeNearbyMedium();
  const { phones, recordWalk, clock } = await createEmulatorGroup({
    names: times(12, (index) => `Hiker ${index}`),
    getPhoneOptions: () => ({ nearby: medium.createAdapter({ getPoint: () => ORIGIN }) }),
  });
  const [ana, ben, cleo] = phones;
  const nearbySends = [ana, cleo].map((phone) => jest.spyOn(phone.nearby, 'send'));
  const getDeviations = (phone) => phone.getAlerts({ type: 'route_deviation' });
  await recordWalk([ana], { fixCount: 2, northM: 300 });
  await waitUntil(() => phones.every((phone) => getDeviations(phone).length > 0));
  await cleo.services.alertActions.acknowledgeAlert(getDeviations(cleo)[0].id);
  await waitUntilSent(cleo);

  // The server redelivers by itself to the listeners that a restart opens.
  await ben.restart();
  for (const send of nearbySends) {
    for (const [message] of [...send.mock.calls]) await send(message);
  }
  medium.setRangeM(0);
  await recordWalk([ana], { fixCount: 1, northM: 300 });
  await waitUntil(() =>
    phones.every((phone) => phone.getNewestPosition(ana).recordedAt === clock.now()),
  );

  for (const phone of phones) {
    expect(getDeviations(phone)).toMatchObject([{ state: 'acknowledged' }]);
    expect(
      phone.notifications.history.filter(({ title }) => title.endsWith('off route')),
    ).toHaveLength(1);
  }
});
