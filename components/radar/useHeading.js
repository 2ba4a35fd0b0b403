import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../global/platformContext.js';
import { useServiceState } from '../../global/servicesContext.js';

/** Returns the compass heading in whole degrees, or null. The sensor runs only while on screen. */
export function useHeading(isEnabled) {
  const { subscribeToHeading } = usePlatform();
  const isFocused = useIsFocused();
  const isForeground = useServiceState('device', (state) => state.isForeground);
  const [headingDeg, setHeadingDeg] = useState(null);
  const shouldSubscribe = isEnabled && isFocused && isForeground;

  useEffect(() => {
    if (!shouldSubscribe) return undefined;
    const unsubscribe = subscribeToHeading((degrees) =>
      setHeadingDeg(degrees === null ? null : Math.round(degrees)),
    );
    return () => {
      unsubscribe();
      setHeadingDeg(null);
    };
  }, [shouldSubscribe, subscribeToHeading]);

  return headingDeg;
}
