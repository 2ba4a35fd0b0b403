// Eight hours with a club of twelve on the real services. Times are minutes from the start.
import { MINUTE_MS } from '../../functions/contract/time.js';
import { createGroup } from '../support/createGroup.js';
import { flushPromises } from '../support/flushPromises.js';
import { START_MS } from '../support/geoFixtures.js';

const NAMES = 'Ana Ben Chloe Dev Eli Fay Gus Hana Ivo Jo Kai Lena'.split(' ');
const WRONG_TURN = { name: 'Dev', fromMin: 60, toMin: 72 };
const LUNCH = { fromMin: 180, toMin: 230 };
const OUTAGE = { fromMin: 280, toMin: 320 };
const DRIVE_HOME = { name: 'Gus', fromMin: 360 };
const INJURY = { name: 'Lena', fromMin: 420 };
const END_MIN = 480;

const STEP_MIN = 0.5;
const WALKING_STEP_M = 30;
const DRIVING_STEP_M = 400;

let group;
/** Every notification of the day, as { name, minute, title, channel }. */
const notifications = [];

const isDuring = ({ fromMin, toMin = Infinity }, minute) => minute >= fromMin && minute < toMin;
const isAffected = (event, name, minute) => event.name === name && isDuring(event, minute);
const getPhone = (name) => group.phones[NAMES.indexOf(name)];

function getStepM(name, minute) {
  if (isDuring(LUNCH, minute) || isAffected(INJURY, name, minute)) return 0;
  return isAffected(DRIVE_HOME, name, minute) ? DRIVING_STEP_M : WALKING_STEP_M;
}

async function runScheduledActions(minute) {
  const { clock, phones, tripId } = group;
  const { breaks, organizer } = getPhone('Ana').services;
  if (minute === LUNCH.fromMin) await breaks.startGroupBreak(clock.now() + 60 * MINUTE_MS);
  if (minute === OUTAGE.fromMin || minute === OUTAGE.toMin) {
    for (const phone of phones) await phone.setIsOnline(minute === OUTAGE.toMin);
  }
  if (minute === DRIVE_HOME.fromMin)
    await getPhone(DRIVE_HOME.name).services.membership.leaveTrip(tripId);
  if (minute === END_MIN) await organizer.endTrip(tripId);
  await flushPromises();
}

beforeAll(async () => {
  group = await createGroup({ names: NAMES });
  const eastMByIndex = NAMES.map((_, index) => 5 * (NAMES.length - index));
  for (let minute = STEP_MIN; minute <= END_MIN; minute += STEP_MIN) {
    // The phones are locked, so no timer runs and the fixes drive all work.
    group.clock.setTime(START_MS + minute * MINUTE_MS);
    await runScheduledActions(minute);
    for (const [index, name] of NAMES.entries()) {
      eastMByIndex[index] += getStepM(name, minute);
      const gpsNoiseM = 12 * Math.sin(minute * 7 + index);
      const northM = gpsNoiseM + (isAffected(WRONG_TURN, name, minute) ? 300 : 0);
      await getPhone(name).reportFix({ eastM: eastMByIndex[index], northM });
    }
    for (const name of NAMES) {
      const shown = getPhone(name).notifications.history.splice(0);
      notifications.push(...shown.map(({ title, channel }) => ({ name, minute, title, channel })));
    }
  }
}, 5 * MINUTE_MS);

const listAudibleNotifications = () => notifications.filter(({ channel }) => channel !== 'silent');
const getNames = (entries) => entries.map(({ name }) => name).sort();

test('route_deviation causes one audible notification on every phone', () => {
  const matches = listAudibleNotifications().filter(({ title }) => /off route/.test(title));

  expect(getNames(matches)).toEqual(NAMES);
});

test('no_movement causes one audible notification on every phone still in the trip', () => {
  const matches = listAudibleNotifications().filter(({ title }) => /not mov/.test(title));

  expect(getNames(matches)).toEqual(NAMES.filter((name) => name !== DRIVE_HOME.name));
});

test('the group break lists a no_movement alert for every member', () => {
  const lunchAlerts = getPhone('Ana')
    .getAlerts({ type: 'no_movement' })
    .filter(({ raisedAt }) => isDuring(LUNCH, (raisedAt - START_MS) / MINUTE_MS));

  expect(lunchAlerts).toHaveLength(NAMES.length);
});

test('the group break causes no audible notification', () => {
  const lunchAndAfter = { fromMin: LUNCH.fromMin, toMin: OUTAGE.fromMin };

  expect(
    listAudibleNotifications().filter(({ minute }) => isDuring(lunchAndAfter, minute)),
  ).toEqual([]);
});

test('the outage causes one notification per phone', () => {
  const outageAndAfter = { fromMin: OUTAGE.fromMin, toMin: DRIVE_HOME.fromMin };

  expect(getNames(notifications.filter(({ minute }) => isDuring(outageAndAfter, minute)))).toEqual(
    NAMES,
  );
});

test('no position recorded after leaving is stored on the phone or the server', async () => {
  const driver = getPhone(DRIVE_HOME.name);
  const storedPositions = [
    ...(await driver.listStoredPositions()),
    ...group.server.listPositions(group.tripId),
  ].filter(({ memberId }) => memberId === driver.memberId);

  const lastRecordedAt = Math.max(...storedPositions.map(({ recordedAt }) => recordedAt));

  expect(lastRecordedAt).toBe(START_MS + (DRIVE_HOME.fromMin - STEP_MIN) * MINUTE_MS);
});

test('no phone has more than 5 audible notifications in 8 hours', () => {
  const notificationCounts = NAMES.map(
    (name) => listAudibleNotifications().filter((entry) => entry.name === name).length,
  );

  expect(Math.max(...notificationCounts)).toBeLessThanOrEqual(5);
});
