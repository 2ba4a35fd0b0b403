import debounce from 'lodash/debounce.js';
import { useEffect, useState } from 'react';

import { useServices } from '../../global/servicesContext.js';

const SEARCH_DELAY_MS = 200;

/** Searches the bundled place names. `places` keeps the last result while `isPending` is true. */
export function usePlaceSearch(query) {
  const { tiles } = useServices();
  const [result, setResult] = useState({ query: '', places: [], hasFailed: false });

  useEffect(() => {
    if (query === result.query) return;
    let isCurrent = true;
    const searchPlaces = debounce(async () => {
      const places = await tiles.searchPlaces(query).catch(() => null);
      if (isCurrent) setResult({ query, places: places ?? [], hasFailed: places === null });
    }, SEARCH_DELAY_MS);

    searchPlaces();
    return () => {
      isCurrent = false;
      searchPlaces.cancel();
    };
  }, [tiles, query, result.query]);

  return { places: result.places, hasFailed: result.hasFailed, isPending: result.query !== query };
}
