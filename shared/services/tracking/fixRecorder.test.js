import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/contract/time.js';
import { createGroup } from '../../../tests/support/createGroup.js';
import { createPoint, START_MS } from '../../../tests/support/geoFixtures.js';

let ana, clock, server, tripId;

beforeEach(async () => {
  const group = await createGroup({ names: ['Ana'] });
  [ana] = group.phones;
  ({ clock, server, tripId } = group);
});

function getUploadedTimesS() {
  const timesS = server
    .listPositions(tripId)
    .map(({ recordedAt }) => (recordedAt - START_MS) / SECOND_MS);
  return timesS.sort((first, second) => first - second);
}

async function reportEvery10S({ durationS, speedMPerS }) {
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 10) {
    await ana.reportFix({ eastM: elapsedS * speedMPerS });
    await clock.advance(10 * SECOND_MS);
  }
}

test('keeps a position every 30 s while moving', async () => {
  await reportEvery10S({ durationS: 180, speedMPerS: 1 });

  expect(getUploadedTimesS()).toEqual([0, 30, 60, 90, 120, 150, 180]);
});

test('keeps a position every 120 s once stationary for two minutes', async () => {
  await reportEvery10S({ durationS: 360, speedMPerS: 0 });

  expect(getUploadedTimesS()).toEqual([0, 30, 60, 90, 210, 330]);
});

test('ten fixes delivered late in one callback keep their own times', async () => {
  const timesS = [0, 30, 60, 90, 120, 150, 180, 210, 240, 270];
  clock.setTime(START_MS + 570 * SECOND_MS);

  await ana.location.emitFixes(
    timesS.map((timeS) =>
      createPoint({ eastM: timeS, accuracyM: 10, timestamp: START_MS + timeS * SECOND_MS }),
    ),
  );

  expect(getUploadedTimesS()).toEqual(timesS);
});

test('drops a cached fix from before the trip', async () => {
  await ana.reportFix({ timestamp: START_MS - HOUR_MS });

  expect(getUploadedTimesS()).toEqual([]);
});

test('a repeated fix dated in the future is one position', async () => {
  await ana.reportFix({ timestamp: START_MS + HOUR_MS });
  await clock.advance(60 * SECOND_MS);

  await ana.reportFix({ timestamp: START_MS + HOUR_MS });

  expect(getUploadedTimesS()).toEqual([0]);
});

test('keeps recording after the clock is set back', async () => {
  clock.setTime(START_MS + HOUR_MS);
  await ana.reportFix();
  clock.setTime(START_MS + 30 * SECOND_MS);

  await ana.reportFix({ eastM: 40 });

  expect(ana.getNewestPosition(ana).recordedAt).toBe(clock.now());
});

test.each([
  ['device time', HOUR_MS],
  ['satellite time', 0],
])('dates a fix in %s correctly when the device clock is an hour ahead', async (_, leadMs) => {
  clock.getOffsetMs = () => -HOUR_MS;
  await clock.advance(60 * SECOND_MS);

  await ana.reportFix({ timestamp: START_MS + 50 * SECOND_MS + leadMs });

  expect(getUploadedTimesS()).toEqual([50]);
});

test('does not mistake a 70-minute-old fix for satellite time when the clock is an hour ahead', async () => {
  clock.getOffsetMs = () => -HOUR_MS;
  await clock.advance(71 * MINUTE_MS);

  await ana.reportFix({ timestamp: START_MS + MINUTE_MS + HOUR_MS });

  expect(getUploadedTimesS()).toEqual([60]);
});
