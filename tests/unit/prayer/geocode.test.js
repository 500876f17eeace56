import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { libraryDir, WEB_DIR } from '../../../scripts/paths.js';
import { createApp } from '../../../server/app.js';
import { listen } from '../../../server/listen.js';
import { buildPlaceIndex, ranksNamed } from '../../../server/placeIndex.js';

const server = await listen(createApp({ libraryDir: libraryDir(), webDir: WEB_DIR }));
after(server.close);

const ask = (queryString) => fetch(`${server.url}/geocode${queryString}`);
const search = async (text) => (await ask(`?q=${encodeURIComponent(text)}`)).json();
const names = async (text) => (await search(text)).map(({ name }) => name);

test('a city comes with its region, country, position and zone', async () => {
  assert.deepEqual(await search('Karachi'), [
    { name: 'Karachi, Sindh, Pakistan', lat: 24.8608, lon: 67.0104, timezone: 'Asia/Karachi' },
  ]);
});

test('the biggest places come first, and a small one is still found by its whole name', async () => {
  assert.deepEqual((await names('london')).slice(0, 2), [
    'London, England, United Kingdom',
    'London, Ontario, Canada',
  ]);
  assert.equal((await names('kara'))[0], 'Karachi, Sindh, Pakistan');
  assert.ok((await names('Bar')).includes('Bar, Montenegro'));
});

test('case, accents, spacing, other spellings and Arabic or Urdu letters find the same city', async () => {
  const spellings = {
    Karachi: [' KARACHI ', 'کراچی', 'كراتشي'],
    Mecca: ['Makkah', 'مكة المكرمة', 'مَكَّة', 'مکہ'],
    Islamabad: ['اسلام آباد', 'اسلام‌آباد'],
    'São Paulo': ['sao paulo', 'São-Paulo'],
  };
  for (const [city, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal((await names(text))[0].split(',')[0], city, text);
  }
});

test('a region or a country after the name narrows the answer', async () => {
  assert.deepEqual(await names('Hyderabad, Pakistan'), ['Hyderabad, Sindh, Pakistan']);
  assert.deepEqual(await names('portland maine usa'), ['Portland, Maine, United States']);
  assert.deepEqual(await names('لاہور پاکستان'), ['Lahore, Punjab, Pakistan']);
});

test('everyday ways to name a city put it first', async () => {
  const cities = {
    'Istanbul, Turkey': 'Istanbul, Türkiye',
    'Sydney NSW': 'Sydney, New South Wales, Australia',
    'Lucknow UP': 'Lucknow, Uttar Pradesh, India',
    'London ON': 'London, Ontario, Canada',
    'Ajmer Sharif': 'Ajmer, Rajasthan, India',
    'مکہ مکرمہ': 'Mecca, ',
    مدینہ: 'Medina, Medina Region',
    'مدینہ منورہ': 'Medina, Medina Region',
    'نجف اشرف': 'Najaf, ',
    'کربلا معلی': 'Karbala, ',
    'مدينة مكسيكو': 'Mexico City, ',
    الري: 'Riyadh, ',
  };
  for (const [text, city] of Object.entries(cities)) {
    assert.equal((await names(text))[0]?.slice(0, city.length), city, text);
  }
});

test('a city keeps its own region where the regions were renumbered', async () => {
  assert.equal((await names('Hanoi'))[0], 'Hanoi, Vietnam');
  assert.match((await names('Haiphong'))[0], /^Haiphong, (Hai ?Phong.*, )?Vietnam$/i);
});

test('text that names no place is answered with an empty list', async () => {
  for (const text of ['', '  ', 'k', '.*', '[(\\', '\t\n', '__proto__x', 'qqqq']) {
    assert.deepEqual(await search(text), [], text);
  }
});

test('an overlong, missing or repeated query is refused', async () => {
  for (const queryString of [`?q=${'a'.repeat(101)}`, '', '?q=a&q=b']) {
    const response = await ask(queryString);
    assert.equal(response.status, 400);
    assert.match((await response.json()).error, /at most 100 characters/);
  }
});

test('the byte search finds what a scan of every name finds', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abبم'), minLength: 1, maxLength: 4 });
  const property = fc.property(fc.array(word), word, (words, key) => {
    const index = buildPlaceIndex(words.map((name) => ({ name, asciiName: name, otherNames: [] })));
    const { whole, begun } = ranksNamed(index, key);
    assert.equal(whole.length, words.filter((name) => name === key).length);
    assert.equal(whole.length + begun.length, words.filter((name) => name.startsWith(key)).length);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
