import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIR } from '../scripts/paths.js';
import { MAX_CITY_QUERY_LENGTH } from '../src/utils/location/place.js';
import { searchPlaces } from './placeSearch.js';

const readTable = (name) => readFileSync(path.join(GENERATED_DIR, 'geocode', name));

let index;

/** `GET /geocode?q=` answers `[{ name, lat, lon, timezone }]`. */
export function geocodeRoute(request, response) {
  const { q } = request.query;
  if (typeof q !== 'string' || q.length > MAX_CITY_QUERY_LENGTH) {
    const error = `Give one q of at most ${MAX_CITY_QUERY_LENGTH} characters`;
    return response.status(400).json({ error });
  }
  try {
    index ??= { places: readTable('places.tsv'), names: readTable('names.tsv') };
  } catch {
    return response.status(503).json({ error: 'The city index is missing: run npm run content' });
  }
  return response.set('Cache-Control', 'no-store').json(searchPlaces(index, q));
}
