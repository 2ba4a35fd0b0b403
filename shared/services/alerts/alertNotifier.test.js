import { HOUR_MS, MINUTE_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';

let ana, ben, chloe, simulate;

beforeEach(async () => {
  const group = await createGroup({ names: ['Ana', 'Ben', 'Chloe'] });
  [ana, ben, chloe] = group.phones;
  simulate = group.simulate;
});

test('a teammate’s alert gives distance and bearing and can be acknowledged', async () => {
  await simulate(MINUTE_MS, { standing: [ana] });

  await simulate(MINUTE_MS, { standing: [ben], northM: 200 });

  expect(ana.notifications.getVisible()).toMatchObject([
    {
      title: 'Ben is off route',
      body: expect.stringContaining('200 m N 0° from you'),
      canAcknowledge: true,
    },
  ]);
});

test('the Acknowledge action acknowledges the alert', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await ana.notifications.respond(ana.notifications.getVisible()[0].id, 'acknowledge');

  expect(ana.getOpenAlerts()).toMatchObject([{ state: 'acknowledged' }]);
});

test('a resolved alert’s notification is withdrawn', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await simulate(MINUTE_MS, { walking: [ben] });

  expect(ana.notifications.getVisible()).toEqual([]);
});

test('a restart does not notify an open alert again', async () => {
  await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

  await ana.restart();

  expect(ana.notifications.history).toHaveLength(1);
});

test.each([
  { gapMin: 2, expectedChannel: 'silent' },
  { gapMin: 6, expectedChannel: 'alerts' },
])(
  'an alert raised again after $gapMin min uses channel $expectedChannel',
  async ({ gapMin, expectedChannel }) => {
    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });
    await simulate(gapMin * MINUTE_MS, { walking: [ben] });

    await simulate(MINUTE_MS, { walking: [ben], northM: 200 });

    expect(ana.notifications.history.map(({ channel }) => channel)).toEqual([
      'alerts',
      expectedChannel,
    ]);
  },
);

test('a backlog of several batches does not notify a stop that is over', async () => {
  await ben.setIsOnline(false);
  await simulate(35 * MINUTE_MS, { walking: [ben] });
  await simulate(HOUR_MS + 30 * MINUTE_MS, { standing: [ben] });
  await simulate(10 * MINUTE_MS, { walking: [ben] });

  await ben.setIsOnline(true);

  expect(ana.getAlerts({ type: 'no_movement' })).toMatchObject([{ state: 'resolved' }]);
  expect(ana.notifications.history.map(({ title }) => title)).not.toContain('Ben is not moving');
});

test('lost contact names a low battery', async () => {
  await ben.battery.setStatus({ level: 0.04 });
  await simulate(MINUTE_MS, { walking: [ana, ben, chloe] });

  await simulate(16 * MINUTE_MS, { walking: [ana, chloe] });

  expect(ana.notifications.getVisible()).toMatchObject([
    { title: 'Lost contact with Ben', body: expect.stringContaining('Battery 4%') },
  ]);
});

describe('while this phone is offline', () => {
  beforeEach(async () => {
    await ana.setIsOnline(false);
    await simulate(16 * MINUTE_MS, { walking: [ana, chloe] });
  });

  test('the lost-contact alerts share one notification', () => {
    expect(ana.getOpenAlerts({ type: 'lost_contact' })).toHaveLength(2);
    expect(ana.notifications.history).toMatchObject([{ title: 'You have no connection' }]);
  });

  test('a member who is still missing 5 minutes after the reconnect is announced', async () => {
    await ana.setIsOnline(true);

    await simulate(6 * MINUTE_MS, { walking: [ana, chloe] });

    expect(ana.notifications.getVisible()).toMatchObject([
      { title: 'Lost contact with Ben', channel: 'alerts' },
    ]);
  });

  test('an acknowledgement does not silence a member who is missing after the reconnect', async () => {
    const [alert] = ana.getOpenAlerts({ memberId: ben.memberId });
    await ana.services.alertActions.acknowledgeAlert(alert.id);

    await ana.setIsOnline(true);
    await simulate(6 * MINUTE_MS, { walking: [ana, chloe] });

    expect(ana.getSoundedTitles()).toEqual(['You have no connection', 'Lost contact with Ben']);
  });
});

test('every new SOS sounds on the SOS channel, however soon after the last', async () => {
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();
  await ben.services.alertActions.cancelSos(sosId);

  await ben.services.alertActions.raiseSos();
  await flushPromises();

  expect(ana.notifications.history.filter(({ channel }) => channel === 'sos')).toHaveLength(2);
});

test('a cancelled SOS is replaced by a notification that says so', async () => {
  const sosId = await ben.services.alertActions.raiseSos();
  await flushPromises();

  await ben.services.alertActions.cancelSos(sosId);
  await flushPromises();

  expect(ana.notifications.getVisible()).toMatchObject([{ title: 'Ben cancelled their SOS' }]);
});

test('a second stop sounds although the same backlog resolves the first', async () => {
  await simulate(25 * MINUTE_MS, { walking: [ana, chloe], standing: [ben] });
  await ben.setIsOnline(false);
  await simulate(10 * MINUTE_MS, { walking: [ana, ben, chloe] });
  await simulate(25 * MINUTE_MS, { walking: [ana, chloe], standing: [ben] });
  ana.notifications.history.splice(0);

  await ben.setIsOnline(true);

  expect(ana.getSoundedTitles()).toEqual(['Ben is not moving']);
});

test('a missing member is announced although the link drops every 4 minutes', async () => {
  await ana.setIsOnline(false);
  await simulate(16 * MINUTE_MS, { walking: [ana, chloe] });
  await ana.setIsOnline(true);
  await simulate(4 * MINUTE_MS, { walking: [ana, chloe] });

  await ana.setIsOnline(false);
  await ana.setIsOnline(true);
  await simulate(4 * MINUTE_MS, { walking: [ana, chloe] });

  expect(ana.getSoundedTitles()).toEqual(['You have no connection', 'Lost contact with Ben']);
});

test('a start that arrives 20 minutes late sounds no lost contact', async () => {
  const group = await createGroup({ names: ['Dev', 'Eli', 'Fay'], isStarted: false });
  const [dev, eli] = group.phones;
  await dev.setIsOnline(false);
  await dev.services.organizer.startTrip(group.tripId);
  await group.simulate(20 * MINUTE_MS, { walking: group.phones });

  await dev.setIsOnline(true);
  await group.simulate(6 * MINUTE_MS, { walking: group.phones });

  expect(eli.getSoundedTitles()).toEqual([]);
});

describe('two teammates who lose contact', () => {
  test('at the same time sound once', async () => {
    await simulate(16 * MINUTE_MS, { walking: [ana] });

    expect(ana.notifications.getVisible()).toMatchObject([
      { channel: 'alerts' },
      { channel: 'silent' },
    ]);
  });

  test('4 minutes apart both sound', async () => {
    await simulate(4 * MINUTE_MS, { walking: [ana, chloe] });

    await simulate(16 * MINUTE_MS, { walking: [ana] });

    expect(ana.getSoundedTitles()).toEqual(['Lost contact with Ben', 'Lost contact with Chloe']);
  });
});
