import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../functions/contract/time.js';
import { getSosStatusText } from '../../shared/domain/alerts/alertText.js';
import { createEmulatorBackend, getEmulatorOptions } from '../support/createEmulatorBackend.js';
import { ORIGIN } from '../support/geoFixtures.js';
import { startNetworkProxy } from '../support/startNetworkProxy.js';
import { waitUntil } from '../support/waitUntil.js';
import { createEmulatorGroup, waitUntilSent } from './support/createEmulatorGroup.js';

let ana, ben, clock, proxy;

// Ana's traffic passes through a proxy, so the Firebase SDK itself experiences her outages.
beforeEach(async () => {
  proxy = await startNetworkProxy(getEmulatorOptions().emulators);
  const backend = createEmulatorBackend({ emulators: proxy.emulators });
  ({
    phones: [ana, ben],
    clock,
  } = await createEmulatorGroup({
    getPhoneOptions: (displayName) => (displayName === 'Ana' ? { backend } : {}),
  }));
});

afterEach(() => {
  jest.restoreAllMocks();
  proxy.stop();
});

function getOwnSosStatus(phone) {
  const [sos] = phone.getAlerts({ type: 'sos' });
  return getSosStatusText(sos, phone.services.trips.getCurrentTrip());
}

function waitForSos(phone, expected) {
  return waitUntil(() => expect(phone.getAlerts({ type: 'sos' })).toMatchObject([expected]));
}

test('an SOS with location denied arrives without coordinates', async () => {
  ana.location.setStatus({ permission: 'denied' });
  await ana.services.device.refreshStatus();

  await ana.services.alertActions.raiseSos();

  await waitForSos(ben, { state: 'active', lat: null, lon: null });
});

test('an SOS with a 40-minute-old fix arrives with the time of that fix', async () => {
  await ana.reportFix();
  const fixRecordedAt = clock.now();
  clock.setTime(fixRecordedAt + 40 * MINUTE_MS);

  await ana.services.alertActions.raiseSos();

  await waitForSos(ben, { ...ORIGIN, fixRecordedAt, raisedAt: clock.now() });
});

test('an SOS is not sent, then sent, and seen only once a teammate acknowledges it', async () => {
  await ana.setIsOnline(false);
  await ben.setIsOnline(false);
  const sosId = await ana.services.alertActions.raiseSos();
  expect(getOwnSosStatus(ana)).toBe('Not sent yet');

  await ana.setIsOnline(true);
  await waitUntilSent(ana);
  expect(getOwnSosStatus(ana)).toBe('Sent via online');

  await ben.setIsOnline(true);
  await waitForSos(ben, { id: sosId });
  expect(getOwnSosStatus(ana)).toBe('Sent via online');

  await ben.services.alertActions.acknowledgeAlert(sosId);
  await waitUntil(() => expect(getOwnSosStatus(ana)).toBe('Seen by Ben'));
});

test('the sender cannot acknowledge their own SOS', async () => {
  const { alertActions } = ana.services;
  const sosId = await alertActions.raiseSos();

  await expect(alertActions.acknowledgeAlert(sosId)).rejects.toThrow('Only a teammate');
});

describe('when the link returns unannounced after 6 hours, with an expired ID token', () => {
  let sosId;

  beforeEach(async () => {
    proxy.setLinkState('resetting');
    sosId = await ana.services.alertActions.raiseSos();
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 6 * HOUR_MS);
    clock.setTime(clock.now() + 6 * HOUR_MS);
    await clock.advance(MINUTE_MS);
    proxy.setLinkState('forwarding');
  });

  test('the next retry refreshes the token and delivers the SOS', async () => {
    await clock.advance(10 * SECOND_MS);

    expect(proxy.requestLines).toContainEqual(expect.stringContaining('/v1/token'));
    await waitForSos(ben, { id: sosId });
  });

  test('the listeners resume', async () => {
    await clock.advance(10 * SECOND_MS);
    await waitForSos(ben, { id: sosId });

    await ben.services.alertActions.acknowledgeAlert(sosId);

    await waitUntil(() => expect(getOwnSosStatus(ana)).toBe('Seen by Ben'));
  });
});

test('an SOS cancelled after an hour of failed retries arrives cancelled, in two commits', async () => {
  proxy.setLinkState('resetting');
  const sosId = await ana.services.alertActions.raiseSos();
  await clock.advance(HOUR_MS);
  expect(getOwnSosStatus(ana)).toBe('Not sent yet');
  await ana.services.alertActions.cancelSos(sosId);
  await ana.services.runTick();
  const earlierRequestCount = proxy.requestLines.length;

  proxy.setLinkState('forwarding');
  await clock.advance(10 * SECOND_MS);

  await waitForSos(ben, { resolution: 'cancelled' });
  const requestLines = proxy.requestLines.slice(earlierRequestCount);
  expect(requestLines.filter((line) => line.includes(':commit'))).toHaveLength(2);
});
