import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { GENERATED_DIR } from '../../../scripts/paths.js';
import { formatCoordinates } from '../../../src/utils/location/coordinates.js';
import { nearestCityName } from '../../../src/utils/location/nearestCity.js';
import {
  looksLikeCoordinates,
  parseCoordinates,
} from '../../../src/utils/location/parseCoordinates.js';
import { proposeZone } from '../../../src/utils/location/proposeZone.js';
import { createZoneSearch } from '../../../src/utils/location/zoneSearch.js';
import { hasMoved } from '../../../src/utils/prayer/qibla.js';
import { KARACHI, LONDON } from '../../support/prayer.js';

const read = (lat, lon = '') => parseCoordinates({ lat, lon });

test('a coordinate is read in any digits, signs and separators', () => {
  for (const lat of [
    '24.86',
    ' 24,86 ',
    '۲۴٫۸۶',
    '٢٤،٨٦',
    '+24.86°',
    '24.86 n',
    'N 24.86',
    '24°51′36″N',
  ]) {
    assert.equal(read(lat, '67').point.lat.toFixed(6), '24.860000', lat);
  }
  for (const lon of ['−0.1278', '-.1278', '– 0,1278', '0.1278° W', '\u200e-0.1278']) {
    assert.equal(read('51', lon).point.lon, -0.1278, lon);
  }
});

test('a pair in either field is read as both', () => {
  const pairs = [
    '24.86, 67.00',
    '24.86,67.00',
    '24.86 67',
    '24,86; 67,00',
    '24,86, 67,0',
    '(24.86, 67)',
    '۲۴٫۸۶، ۶۷',
    '24.86° N, 67.00° E',
    'N 24.86 E 67',
  ];
  for (const pair of pairs) {
    assert.deepEqual(read(pair), { point: { lat: 24.86, lon: 67 } }, pair);
    assert.deepEqual(read('', pair), read(pair));
    assert.ok(looksLikeCoordinates(pair));
  }
});

test('what cannot be read names its field and its cause', () => {
  assert.deepEqual(read('24,86').errors, { lat: undefined, lon: 'missing' });
  assert.deepEqual(read('90.1', '-181').errors, { lat: 'range', lon: 'range' });
  assert.deepEqual(read('124.86, 67').errors, { lat: 'range', lon: undefined });
  for (const lat of ['12abc', '1e1', '24 E', '-24 S', '24°61′', '1.2.3', '24,86,67', 'NaN', '-']) {
    assert.equal(read(lat, '67').errors.lat, 'unreadable', lat);
  }
});

test('coordinates as the app shows them can be pasted back, and no text throws', () => {
  const hundredths = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
  const property = fc.property(hundredths(90), hundredths(180), fc.string(), (lat, lon, noise) => {
    assert.deepEqual(read(formatCoordinates({ lat, lon })), { point: { lat, lon } });
    assert.equal(Object.keys(read(noise, noise)).length, 1);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a link to a map is not taken for a city, but a numbered district is', () => {
  assert.ok(looksLikeCoordinates('maps.example/@24.86,67.00,12z'));
  assert.ok(!looksLikeCoordinates('Paris 15'));
  assert.ok(!looksLikeCoordinates('St. Louis, Missouri'));
});

test('a point is named after its city, not a suburb, and the sea has no name', () => {
  const cities = JSON.parse(readFileSync(path.join(GENERATED_DIR, 'cities.json'), 'utf8'));
  const points = [KARACHI, LONDON, { lat: 42.3223, lon: -83.1763 }, { lat: 0, lon: -30 }];
  assert.deepEqual(
    points.map((point) => nearestCityName(cities, point)),
    ['Karachi', 'London', 'Dearborn', ''],
  );
});

test('a point takes the device’s zone near a border, and the map’s far from that zone', () => {
  const wagah = { lat: 31.6, lon: 74.57 };
  assert.equal(proposeZone(wagah, 'Asia/Karachi'), 'Asia/Karachi');
  assert.equal(proposeZone(wagah, 'Asia/Calcutta'), 'Asia/Calcutta');
  assert.equal(proposeZone(LONDON, 'UTC'), 'Europe/London');
  assert.equal(proposeZone(KARACHI, 'Europe/London'), 'Asia/Karachi');
  assert.equal(typeof proposeZone({ lat: 90, lon: 180 }, 'UTC'), 'string');
});

test('a zone is found by its name, its country, its capital or a big city', () => {
  const search = createZoneSearch(
    JSON.parse(readFileSync(path.join(GENERATED_DIR, 'zones.json'), 'utf8')),
  );
  const spellings = {
    'Asia/Karachi': ['Islamabad', 'lahore', 'Pakistan', 'اسلام آباد', 'پاکستان', 'asia/kar'],
    'Asia/Kolkata': ['Delhi', 'New Delhi', 'India', 'Calcutta'],
    'Europe/Istanbul': ['Ankara', 'Turkey'],
    'America/New_York': ['new york', 'Washington'],
    UTC: ['utc'],
  };
  for (const [zone, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal(search(text)[0]?.zone, zone, text);
  }
  assert.deepEqual(search('qqqq'), []);
});

test('a short walk is a move only near the Kaaba, and never within the fix’s own error', () => {
  const walk = (from, errorKm) =>
    hasMoved(from, { point: { ...from, lat: from.lat + 0.003 }, errorKm });
  const aziziyah = { lat: 21.405, lon: 39.875 };
  assert.deepEqual(
    [walk(KARACHI, 0.02), walk(aziziyah, 0.02), walk(aziziyah, 2)],
    [false, true, false],
  );
});
