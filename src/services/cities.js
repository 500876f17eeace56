import * as v from 'valibot';
import { nearestCityName } from '../utils/location/nearestCity';
import { placeSchema } from '../utils/location/place';
import { fetchJson } from './backend';

const MAX_ANSWER_BYTES = 64_000;

/** Asks the backend. The typed text is all that is sent. Places in unknown zones are left out. */
export async function searchCities(text, signal) {
  const path = `/geocode?q=${encodeURIComponent(text)}`;
  const answer = await fetchJson(path, { maxBytes: MAX_ANSWER_BYTES, signal });
  return v.parse(v.array(v.unknown()), answer).filter((place) => v.is(placeSchema, place));
}

/** Names a point from the bundled list, or gives '' where an offline browser has not loaded it. */
export const cityNameAt = (point) =>
  import('../../generated/cities.json').then(
    (cities) => nearestCityName(cities.default, point),
    () => '',
  );

/** Unpacked on first use. It is not a separate download, so it also works in an offline browser. */
export const zoneMap = () => require('../utils/location/proposeZone');

/** For each zone, the places that it may be searched by. */
export const zoneNames = () => require('../../generated/zones.json');
