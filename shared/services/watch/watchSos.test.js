import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroupWithWatch } from '../../../tests/support/createWatch.js';
import { flushPromises } from '../../../tests/support/flushPromises.js';

test("an unpaid member's SOS from the watch reaches a teammate with type sos", async () => {
  const { watch, phones } = await createGroupWithWatch();
  const [ana, ben] = phones;

  await watch.client.raiseSos();
  await flushPromises();

  expect(ben.getOpenAlerts()).toMatchObject([{ type: 'sos', memberId: ana.memberId }]);
});

test('the phone resends the SOS every 10 s after the watch app has closed', async () => {
  const { watch, phones, clock } = await createGroupWithWatch();
  await watch.client.raiseSos();
  await watch.appState.setIsForeground(false);
  await flushPromises();
  const commitWrites = jest.spyOn(phones[0].backend, 'commitWrites');

  await clock.advance(30 * SECOND_MS);
  await flushPromises();

  const writes = commitWrites.mock.calls.flat(2);
  expect(writes.filter(({ data }) => data.kind === 'sos')).toHaveLength(3);
});

test('the status is "Not sent yet" while the phone is offline', async () => {
  const { watch, phones, clock } = await createGroupWithWatch();
  await phones[0].setIsOnline(false);

  await watch.client.raiseSos();
  await clock.advance(MINUTE_MS);

  expect(watch.getState().summary.ownSos.statusText).toBe('Not sent yet');
});

test('the watch vibrates once when a teammate acknowledges its SOS', async () => {
  const { watch, phones, clock } = await createGroupWithWatch();
  const [, ben] = phones;
  await watch.client.raiseSos();
  await flushPromises();

  await ben.services.alertActions.acknowledgeAlert(ben.getOpenAlerts()[0].id);
  await clock.advance(MINUTE_MS);

  expect(watch.vibrations).toEqual(['success']);
});

test('an SOS held out of range is raised when the phone is back in range', async () => {
  const { watch, link, phones, clock } = await createGroupWithWatch();
  link.setIsInRange(false);
  await watch.client.raiseSos();
  await clock.advance(MINUTE_MS);

  link.setIsInRange(true);
  await clock.advance(2 * SECOND_MS);

  expect(phones[0].getOpenAlerts({ type: 'sos' })).toHaveLength(1);
});

test('retries after lost responses raise one SOS, also across a restart of the phone', async () => {
  const { watch, link, phones, clock } = await createGroupWithWatch();
  const [ana, ben] = phones;
  jest.spyOn(link.phoneEnd, 'send').mockImplementation(() => {});

  await watch.client.raiseSos();
  await clock.advance(MINUTE_MS);
  await ana.restart();
  await clock.advance(MINUTE_MS);

  expect(ben.getAlerts({ type: 'sos' })).toHaveLength(1);
});

test('a retry does not raise an SOS again after it was cancelled on the phone', async () => {
  const { watch, link, phones, clock } = await createGroupWithWatch();
  const [ana] = phones;
  const sosId = await ana.services.alertActions.raiseSos();
  jest.spyOn(link.phoneEnd, 'send').mockImplementation(() => {});
  await watch.client.raiseSos();

  await ana.services.alertActions.cancelSos(sosId);
  await clock.advance(MINUTE_MS);

  expect(ana.getOpenAlerts({ type: 'sos' })).toEqual([]);
});

test('an unconfirmed SOS survives a restart of the watch app', async () => {
  const { watch, link, phones, clock } = await createGroupWithWatch();
  link.setIsInRange(false);
  await watch.client.raiseSos();

  await watch.restart();
  link.setIsInRange(true);
  await clock.advance(2 * SECOND_MS);

  expect(phones[0].getOpenAlerts({ type: 'sos' })).toHaveLength(1);
});

test('an unconfirmed SOS older than a day is reported as not sent instead of raised', async () => {
  const { watch, link, phones, clock } = await createGroupWithWatch();
  link.setIsInRange(false);
  await watch.client.raiseSos();

  clock.setTime(clock.now() + DAY_MS);
  link.setIsInRange(true);
  await clock.advance(2 * SECOND_MS);

  expect(phones[0].getAlerts({ type: 'sos' })).toEqual([]);
  expect(watch.getState().sosRefusalMessage).toBe('Your phone did not confirm it within a day.');
});

test("the SOS is sent while the watch's storage does not respond", async () => {
  const { watch, phones } = await createGroupWithWatch();
  jest.spyOn(watch.secureStore, 'setItem').mockReturnValue(new Promise(() => {}));

  await watch.client.raiseSos();

  expect(phones[0].getOpenAlerts({ type: 'sos' })).toHaveLength(1);
});

test.each(['', 'not JSON', 'null', '{"requestedAt":1,"sosId":"../trips"}', undefined])(
  'the phone ignores the malformed request %p',
  async (text) => {
    const { link } = await createGroupWithWatch();
    const sendResponse = jest.spyOn(link.phoneEnd, 'send');

    await link.watchEnd.send(text);

    expect(sendResponse).not.toHaveBeenCalled();
  },
);
