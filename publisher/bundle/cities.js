import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_DIR, ROOT } from '../../scripts/paths.js';
import { buildPlaceIndex } from '../../server/placeIndex.js';
import { countryNamesOf } from '../../server/placeSearch.js';
import { hasArabicScript } from '../../src/utils/text/script.js';
import { sha256Of } from '../files.js';
import { readPlaces } from './geonames.js';
import { writeGenerated } from './output.js';

const MIN_CITY_POPULATION = 50_000;
const MIN_ZONE_CITY_POPULATION = 500_000;

/** All that decides the output. The lock file stands for the data packages. */
const INPUTS = [
  'package-lock.json',
  'publisher/bundle/cities.js',
  'publisher/bundle/geonames.js',
  'server/placeIndex.js',
  'server/placeSearch.js',
  'src/utils/text/digits.js',
  'src/utils/text/normalize.js',
  'src/utils/text/script.js',
];
const STAMP = 'geocode/inputs.sha256';

async function inputsStamp() {
  const contents = await Promise.all(INPUTS.map((file) => readFile(path.join(ROOT, file))));
  return sha256Of(Buffer.concat(contents));
}

const rounded = (degrees) => Number(degrees.toFixed(2));

/** What a user may call each zone: its countries, capitals and big cities, the biggest zone first. */
function namesByZone(places) {
  const zones = new Map();
  for (const { timezone, countryCode, name, otherNames, isCapital, population } of places) {
    if (!zones.has(timezone)) zones.set(timezone, countryNamesOf(countryCode));
    const names = zones.get(timezone);
    if (isCapital || population >= MIN_ZONE_CITY_POPULATION) names.push(name);
    if (isCapital)
      names.push(...countryNamesOf(countryCode), ...otherNames.filter(hasArabicScript));
  }
  const entries = [...zones].map(([zone, names]) => [zone, [...new Set(names)]]);
  return { ...Object.fromEntries(entries), UTC: ['GMT'] };
}

/** Writes the app's lists of cities and time zones, and the backend's search index. */
export async function bundleCities() {
  const stamp = await inputsStamp();
  if (stamp === (await readFile(path.join(GENERATED_DIR, STAMP), 'utf8').catch(() => ''))) return;

  const places = await readPlaces();
  const cities = places
    .filter(({ population, isDistrict }) => population >= MIN_CITY_POPULATION && !isDistrict)
    .map(({ name, lat, lon, population }) => [
      name,
      rounded(lat),
      rounded(lon),
      Math.round(population / 1000),
    ]);
  const index = buildPlaceIndex(places);

  await writeGenerated('cities.json', JSON.stringify(cities));
  await writeGenerated('zones.json', JSON.stringify(namesByZone(places)));
  await writeGenerated('geocode/places.tsv', index.places);
  await writeGenerated('geocode/names.tsv', index.names);
  await writeGenerated(STAMP, stamp);
}
