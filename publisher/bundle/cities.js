import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { GENERATED_DIR, ROOT } from '../../scripts/paths.js';
import { buildPlaceIndex } from '../../server/placeIndex.js';
import { sha256Of } from '../files.js';
import { readPlaces } from './geonames.js';
import { writeGenerated } from './output.js';

const MIN_CITY_POPULATION = 50_000;

/** All that decides the output. The lock file stands for the data packages. */
const INPUTS = [
  'package-lock.json',
  'publisher/bundle/cities.js',
  'publisher/bundle/geonames.js',
  'server/placeIndex.js',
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
  const zones = [...new Set(places.map(({ timezone }) => timezone)).add('UTC')].sort();
  const index = buildPlaceIndex(places);

  await writeGenerated('cities.json', JSON.stringify(cities));
  await writeGenerated('zones.json', JSON.stringify(zones));
  await writeGenerated('geocode/places.tsv', index.places);
  await writeGenerated('geocode/names.tsv', index.names);
  await writeGenerated(STAMP, stamp);
}
