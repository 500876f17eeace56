import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIR } from '../scripts/paths.js';
import { MAX_CITY_QUERY_LENGTH } from '../src/utils/location/place.js';
import { searchPlaces } from './placeSearch.js';

/** Between them these compile every pattern of a search and load its country names. */
const WARM_UP_QUERIES = ['London, UK', 'مكة'];

function loadIndex(folder) {
  const readTable = (name) => readFileSync(path.join(folder, name));
  try {
    const index = { places: readTable('places.tsv'), names: readTable('names.tsv') };
    for (const query of WARM_UP_QUERIES) searchPlaces(index, query);
    return index;
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/**
 * `GET /geocode?q=` answers `[{ name, lat, lon, timezone }]`. The index is read here and now, so
 * that the first search is as quick as the rest.
 */
export function createGeocodeRoute(folder = path.join(GENERATED_DIR, 'geocode')) {
  let index = loadIndex(folder);
  return (request, response) => {
    const { q } = request.query;
    if (typeof q !== 'string' || q.length > MAX_CITY_QUERY_LENGTH) {
      const error = `Give one q of at most ${MAX_CITY_QUERY_LENGTH} characters`;
      return response.status(400).json({ error });
    }
    index ??= loadIndex(folder);
    if (!index) {
      return response.status(503).json({ error: 'The city index is missing: run npm run content' });
    }
    return response.set('Cache-Control', 'no-store').json(searchPlaces(index, q));
  };
}
