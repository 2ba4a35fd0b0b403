import mapValues from 'lodash/mapValues.js';

import { THRESHOLDS } from '../../../functions/contract/limits.js';
import { memberColors } from '../../../global/theme.js';
import { createRoute } from '../../support/geoFixtures.js';
import { getClockTime } from './clock.js';
import { createPhone } from './phone.js';

const ROUTE_DUE_NORTH = createRoute([{ northM: 0 }, { northM: 5000 }]);

/** Ana and Ben, both onboarded. */
export function createTwoPhones(phoneOptions) {
  return Promise.all(
    ['Ana', 'Ben'].map((displayName, index) =>
      createPhone({ displayName, color: memberColors[index].value, ...phoneOptions }),
    ),
  );
}

/** Creates the draft "Lake loop" and resolves to `{ tripId, joinCode }` once the server has it. */
export async function createTrip(organizer, { route = ROUTE_DUE_NORTH, ...overrides } = {}) {
  const settings = {
    ...mapValues(THRESHOLDS, 'defaultValue'),
    name: 'Lake loop',
    plannedStart: getClockTime(),
    emergencyNote: '',
    ...overrides,
  };
  const tripId = await organizer.evaluate(
    ({ services }, trip) => services.organizer.createTrip(trip),
    { settings, route },
  );
  await organizer.waitUntilSynced();
  const { joinCode } = await organizer.evaluate(
    ({ services }, id) => services.trips.getTrip(id),
    tripId,
  );
  return { tripId, joinCode };
}

/** Creates, joins and starts a trip, and resolves once every phone has every member's position. */
export async function createActiveTrip(phones, tripOverrides) {
  const [organizer, ...teammates] = phones;
  const { tripId, joinCode } = await createTrip(organizer, tripOverrides);
  for (const teammate of teammates) {
    await teammate.evaluate(({ services }, code) => services.membership.joinTrip(code), joinCode);
  }
  await organizer.evaluate(({ services }, id) => services.organizer.startTrip(id), tripId);
  await Promise.all(
    phones.map(async (phone) => {
      await phone.waitUntil(({ location }) => location.getMode() !== 'off');
      await phone.evaluate(({ walker }) => walker.emitFix());
      await phone.waitUntil(
        ({ services }, memberCount) =>
          Object.keys(services.positions.store.getState().newestByMemberId).length === memberCount,
        phones.length,
      );
    }),
  );
  return { tripId, joinCode };
}
