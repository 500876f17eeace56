import { keyOf, placeAt, ranksNamed } from './placeIndex.js';

const MAX_RESULTS = 10;
const MIN_KEY_LENGTH = 2;
const MAX_WORDS = 8;

const countryNames = ['en', 'ar', 'ur', 'fa'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);
const ABBREVIATIONS = { AE: 'UAE', GB: 'UK', SA: 'KSA', US: 'USA' };
const areaKeys = new Map();

/** The keys of a place's region and country. */
function areaKeysOf({ region, regionCode, countryCode }) {
  const area = `${countryCode}.${regionCode}`;
  if (!areaKeys.has(area)) {
    const country = countryNames.map((names) => names.of(countryCode));
    const names = [region, regionCode, countryCode, ABBREVIATIONS[countryCode] ?? '', ...country];
    areaKeys.set(area, names.flatMap((name) => name.split(/[\s-]/)).map(keyOf));
  }
  return areaKeys.get(area);
}

function describe({ name, region, countryCode, lat, lon, timezone }) {
  const parts = new Set([name, region, countryNames[0].of(countryCode)].filter(Boolean));
  return { name: [...parts].join(', '), lat, lon, timezone };
}

function ranksOf(index, key, areaWords) {
  const isInArea = (rank) =>
    areaWords.every((word) => areaKeysOf(placeAt(index, rank)).some((k) => k.startsWith(word)));
  const { whole, begun } = ranksNamed(index, key);
  // Whole names get their seats first, so that a small town is not crowded out by longer names.
  const ranks = new Set([...whole, ...begun].filter(isInArea));
  return [...ranks].slice(0, MAX_RESULTS).sort((a, b) => a - b);
}

/** The places that a query names, biggest first. Words after the name narrow it to an area. */
export function searchPlaces(index, query) {
  const words = query
    .split(/[\s,،-]+/)
    .map(keyOf)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
  for (let length = words.length; length > 0; length--) {
    const key = words.slice(0, length).join('');
    const ranks = key.length < MIN_KEY_LENGTH ? [] : ranksOf(index, key, words.slice(length));
    if (ranks.length > 0) return ranks.map((rank) => describe(placeAt(index, rank)));
  }
  return [];
}
