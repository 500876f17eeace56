import { keyOf, placeAt, ranksNamed } from './placeIndex.js';

const MAX_RESULTS = 10;
const MIN_KEY_LENGTH = 2;
const MAX_WORDS = 8;

const countryNames = ['en', 'ar', 'ur', 'fa'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);
/** Everyday names that the standard ones leave out. */
const OTHER_COUNTRY_NAMES = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  MK: ['Macedonia'],
  NL: ['Holland'],
  PS: ['Palestine', 'فلسطين'],
  SA: ['KSA'],
  SZ: ['Swaziland'],
  TR: ['Turkey', 'ترکی'],
  US: ['USA', 'America', 'امریکہ'],
};
const areaKeys = new Map();

export const countryNamesOf = (code) => [
  ...countryNames.map((names) => names.of(code)),
  ...(OTHER_COUNTRY_NAMES[code] ?? []),
];

const wordsOf = (text) =>
  text
    .split(/[\s,،-]+/)
    .map(keyOf)
    .filter(Boolean);

/** The words of a place's region and country, and their initials, as in NSW or UP. */
function areaKeysOf({ region, regionCode, countryCode }) {
  const area = `${countryCode}.${regionCode}`;
  if (!areaKeys.has(area)) {
    const names = [region, regionCode, countryCode, ...countryNamesOf(countryCode)].map(wordsOf);
    const initials = names.map((words) => words.map(([first]) => first).join(''));
    areaKeys.set(area, [...names.flat(), ...initials]);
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

/**
 * The places that a query names, biggest first. Words after the name narrow it to an area. Where
 * they fit none, as a title such as Sharif does not, the places of that whole name are given.
 */
export function searchPlaces(index, query) {
  const words = wordsOf(query).slice(0, MAX_WORDS);
  const readings = words
    .map((_, cut) => words.length - cut)
    .map((length) => ({ key: words.slice(0, length).join(''), areaWords: words.slice(length) }))
    .filter(({ key }) => key.length >= MIN_KEY_LENGTH);
  const inArea = ({ key, areaWords }) => ranksOf(index, key, areaWords);
  const anywhere = ({ key }) => ranksNamed(index, key).whole.slice(0, MAX_RESULTS);
  for (const find of [inArea, anywhere]) {
    for (const reading of readings) {
      const ranks = find(reading);
      if (ranks.length > 0) return ranks.map((rank) => describe(placeAt(index, rank)));
    }
  }
  return [];
}
