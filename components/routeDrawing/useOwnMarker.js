import { useEffect, useState } from 'react';

import { useServices, useServiceState } from '../../global/servicesContext.js';
import { UserError } from '../../shared/domain/errors.js';

/** This phone's position as a map member. It asks for permission only in `requestOwnFix`. */
export function useOwnMarker() {
  const { clock, device } = useServices();
  const { memberId, displayName, color } = useServiceState('settings', (state) => state.profile);
  const [fix, setFix] = useState(null);

  useEffect(() => {
    if (device.store.getState().location.permission === 'granted') {
      device.getCurrentFix().then(setFix, () => setFix(null));
    }
  }, [device]);

  async function requestOwnFix() {
    await device.requestLocationPermission();
    if (device.store.getState().location.permission !== 'granted') {
      throw new UserError('Location is off for Trailkin. Search for a place instead.');
    }
    const currentFix = await device.getCurrentFix();
    if (!currentFix) {
      throw new UserError('Your position was not found. Search for a place instead.');
    }
    setFix(currentFix);
    return currentFix;
  }

  const position = fix && {
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: fix.accuracyM,
    recordedAt: fix.timestamp + clock.getOffsetMs(),
  };
  return {
    ownMember: { memberId, label: displayName, color, isSelf: true, position },
    requestOwnFix,
  };
}
