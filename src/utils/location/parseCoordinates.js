import { toLatinDigits } from '../text/digits.js';
import { AXES, isOnAxis } from './coordinates.js';

export const MAX_COORDINATE_LENGTH = 80;

const NUMBER = String.raw`\d+(?:[.,]\d*)?|\.\d+`;
/** A side or a sign, degrees, then optional minutes, seconds and side. */
const ANGLE = new RegExp(
  `^([NSEW+-])? ?(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)? ?([NSEW])?$`,
);

const tidy = (typed) =>
  toLatinDigits(typed)
    .toUpperCase()
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[٫۔]/g, '.')
    .replace(/،/g, ',')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();

/** `{ value }`, or `{ error }`, which is 'missing', 'unreadable' or 'range'. */
function parseAxis(axis, text) {
  if (text === '') return { error: 'missing' };
  const match = ANGLE.exec(text);
  if (!match) return { error: 'unreadable' };
  const [, before, , , , after] = match;
  const [degrees, minutes, seconds] = match
    .slice(2, 5)
    .map((part = '0') => Number(part.replace(',', '.')));
  const [positive, negative] = AXES[axis].sides;
  const sign = { '+': 1, [positive]: 1, '-': -1, [negative]: -1 }[before ?? after ?? '+'];
  if (!sign || (before && after) || minutes >= 60 || seconds >= 60) return { error: 'unreadable' };
  const value = sign * (degrees + minutes / 60 + seconds / 3600) || 0;
  return isOnAxis(axis, value) ? { value } : { error: 'range' };
}

const isReadable = (axis, text) => !['missing', 'unreadable'].includes(parseAxis(axis, text).error);

/** The `{ lat, lon }` texts of a pasted pair, or null unless the text reads as one in one way only. */
export function splitPair(typed) {
  const text = tidy(typed.slice(0, MAX_COORDINATE_LENGTH));
  // "24,86" is one number.
  if (ANGLE.test(text)) return null;
  const pairs = [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ index, 0: gap }) => ({
      lat: text.slice(0, index),
      lon: text.slice(index + gap.length),
    }))
    .filter(({ lat, lon }) => isReadable('lat', lat) && isReadable('lon', lon));
  return pairs.length === 1 ? pairs[0] : null;
}

/** Reads the two fields as `{ point }` or `{ errors: { lat, lon } }`. One may hold the whole pair. */
export function parseCoordinates(typed) {
  const texts = { lat: tidy(typed.lat), lon: tidy(typed.lon) };
  const pair = texts.lat && texts.lon ? null : splitPair(texts.lat || texts.lon);
  const [lat, lon] = ['lat', 'lon'].map((axis) => parseAxis(axis, (pair ?? texts)[axis]));
  if (lat.error || lon.error) return { errors: { lat: lat.error, lon: lon.error } };
  return { point: { lat: lat.value, lon: lon.value } };
}

/** Whether a text may hold a coordinate, as a pasted pair or a link to a map does. */
export const looksLikeCoordinates = (typed) =>
  /\d[.,]\d|°/.test(tidy(typed)) || splitPair(typed) !== null;
