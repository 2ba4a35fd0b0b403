import { useEffect, useState } from 'react';

import { useServices } from '../../global/servicesContext.js';

/** Loads the replay of a past trip. Unmounting cancels the load, and clearing `error` repeats it. */
export function useReplay(tripId) {
  const { history } = useServices();
  const [replay, setReplay] = useState(null);
  const [loadedRatio, setLoadedRatio] = useState(0);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (error) return;
    const controller = new AbortController();
    history
      .loadReplay(tripId, { signal: controller.signal, onProgress: setLoadedRatio })
      .then((result) => result && setReplay(result), setError);
    return () => controller.abort();
  }, [error, history, tripId]);

  return { replay, loadedRatio, error, reload: () => setError(null) };
}
