import { useCallback, useState } from 'react';

/** Holds a map's `focus`. Each `focusPoint` call centers the map, also on the same point again. */
export function useMapFocus(initialPoint) {
  const [focus, setFocus] = useState(initialPoint ? { key: 0, ...initialPoint } : null);
  const focusPoint = useCallback(
    ({ lat, lon }, zoom) =>
      setFocus((current) => ({ key: (current?.key ?? 0) + 1, lat, lon, zoom })),
    [],
  );

  return { focus, focusPoint };
}
