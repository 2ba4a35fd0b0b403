import { createFakeClock } from '../../dev/standIns/clock.js';
import { createPhone } from './createPhone.js';
import { START_MS } from './geoFixtures.js';
import { createMemoryServer } from './memoryServer.js';

/** A phone that is in no trip. It connects to the server of `group`, or else to an empty one. */
export function createSinglePhone({ group, ...phoneOptions } = {}) {
  const clock = group?.clock ?? createFakeClock(START_MS);
  const server = group?.server ?? createMemoryServer({ clock });
  return createPhone({ clock, backend: server.createBackend(), ...phoneOptions });
}
