import clamp from 'lodash/clamp.js';
import { createFakeNetwork } from '../../../dev/standIns/network.js';
import { createGroup } from '../../support/createGroup.js';
import { PHONE_NAMES } from './faultSchedules.js';

/** A phone's clock, which is wrong by `skewMs` until the server's time corrects it. */
function createSkewedClock(clock, backend) {
  let skewMs = 0;
  backend.subscribeToServerTime(({ serverTimeMs, maxAgeMs }) => {
    skewMs = clamp(skewMs, serverTimeMs - clock.now(), maxAgeMs);
  });
  return {
    ...clock,
    now: () => clock.now() + skewMs,
    setSkewMs(newSkewMs) {
      skewMs = newSkewMs;
    },
  };
}

/**
 * A group with 5-minute thresholds. Each phone has its own clock, and a network adapter that does
 * not follow the backend's reachability by itself.
 */
export function createFaultGroup() {
  return createGroup({
    names: PHONE_NAMES,
    settings: { noMovementMin: 5, lostContactMin: 5 },
    getPhoneOptions(_, { clock, server }) {
      const backend = server.createBackend();
      return { backend, clock: createSkewedClock(clock, backend), network: createFakeNetwork() };
    },
  });
}
