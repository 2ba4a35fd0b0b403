import { gunzipSync, strFromU8 } from 'fflate';

import { getBucketKeys, rankPlaces } from '../domain/places.js';

/** Searches the base map's place index. Returns `{ name, region, lat, lon, population }` objects. */
export async function searchPlaces(baseMapDatabase, query) {
  const [bucketKey = ''] = getBucketKeys(query);
  const bucket = await baseMapDatabase.getFirstAsync(
    'SELECT places FROM place_buckets WHERE bucket_key = ?',
    [bucketKey],
  );
  if (!bucket) return [];

  const rows = JSON.parse(strFromU8(gunzipSync(bucket.places)));
  return rankPlaces(
    rows.map(([name, region, lat, lon, population]) => ({ name, region, lat, lon, population })),
    query,
  );
}
