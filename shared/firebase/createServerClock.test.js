import { HOUR_MS, MINUTE_MS } from '../../functions/contract/time.js';
import { createKeyValueStore } from '../../tests/support/createKeyValueStore.js';
import { createServerClock } from './createServerClock.js';
import { createServerTimeSampler } from './serverTimeSampler.js';

const NOON = Date.UTC(2026, 5, 1, 12);

let sampler, storage;

function createClock() {
  return createServerClock({ backend: { subscribeToServerTime: sampler.subscribe }, storage });
}

function completeRequest({ serverTimeMs, roundTripMs = 0 }) {
  const finishSample = sampler.startSample();
  jest.advanceTimersByTime(roundTripMs);
  finishSample(serverTimeMs);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  sampler = createServerTimeSampler();
  storage = createKeyValueStore();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reads the device time before the first sample', () => {
  expect(createClock().now()).toBe(NOON);
});

test.each([HOUR_MS, -HOUR_MS])('follows a server that differs by %d ms', (offsetMs) => {
  const clock = createClock();

  completeRequest({ serverTimeMs: NOON + offsetMs });

  expect(clock.now()).toBe(NOON + offsetMs);
});

test('keeps a correct offset after a response that took 25 s', () => {
  const clock = createClock();

  completeRequest({ serverTimeMs: NOON + 100, roundTripMs: 25_000 });

  expect(clock.getOffsetMs()).toBe(0);
});

test('keeps its offset across a restart', () => {
  createClock();
  completeRequest({ serverTimeMs: NOON + HOUR_MS });

  expect(createClock().getOffsetMs()).toBe(HOUR_MS);
});

test('keeps counting when the device clock is set back offline', () => {
  const clock = createClock();

  jest.setSystemTime(NOON - HOUR_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(clock.now()).toBe(NOON + MINUTE_MS);
});

test('continues from its last time when the phone restarts with its clock reset', () => {
  createClock().now();

  jest.setSystemTime(0);

  expect(createClock().now()).toBe(NOON);
});

test('ignores a response that is handled after the phone has slept', () => {
  const clock = createClock();
  const finishSample = sampler.startSample();

  jest.setSystemTime(NOON + HOUR_MS);
  finishSample(NOON);

  expect(clock.now()).toBe(NOON + HOUR_MS);
});

test('applies an offset that cannot be saved', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage.setItemSync = () => {
    throw new Error('database or disk is full');
  };
  const clock = createClock();

  completeRequest({ serverTimeMs: NOON + HOUR_MS });

  expect(clock.getOffsetMs()).toBe(HOUR_MS);
});

test.each([
  [false, 'a minute has passed', () => jest.advanceTimersByTime(MINUTE_MS)],
  [true, 'half an hour has passed', () => jest.advanceTimersByTime(30 * MINUTE_MS)],
  [true, 'the device clock has jumped', () => jest.setSystemTime(NOON + MINUTE_MS)],
])('isSampleDue is %s when %s since the last sample', (expected, _, changeTime) => {
  completeRequest({ serverTimeMs: NOON });

  changeTime();

  expect(sampler.isSampleDue()).toBe(expected);
});
