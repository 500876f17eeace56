import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compileQuery } from '../../../src/utils/search/pattern.js';
import { scanPages } from '../../../src/utils/search/scan.js';
import { normalize, wordsOf } from '../../../src/utils/text/normalize.js';

const SEEDED = { seed: 1448, numRuns: 1500 };

const hitsIn = (pages, query) =>
  [...scanPages(pages, compileQuery(query))].flatMap(({ hits }) => hits);
const finds = (query, text) => hitsIn([text], query).length > 0;

for (const [kind, query, text] of [
  ['vowel marks', 'الله', 'عَبْدُ اللَّهِ'],
  ['a vowelled query', 'كِتَابٌ', 'هذا كتاب'],
  ['tatweel', 'كتاب', 'كتـــاب'],
  ['hamza seats', 'احمد', 'أحمد'],
  ['a hamza that prints place differently', 'شيء جديد', 'شئ جديد'],
  ['alef wasla', 'الباب', 'ٱلباب'],
  ['a dagger alef', 'كتاب', 'كتٰب'],
  ['an Urdu keyboard', 'الکافی', 'الكافي'],
  ['Urdu forms of ha and ta marbuta', 'نہج البلاغہ', 'نهج البلاغة'],
  ['other digits', '۱۲۳', 'رقم ١٢٣'],
  ['case and accents', 'SAHIH', 'Ṣaḥīḥ'],
  ['apostrophes', 'shafii', 'al-Shāfiʿī'],
  ['a line break', 'باب البيت', 'باب\nالبيت'],
  ['punctuation between words', 'قال نعم', 'قال : « نعم »'],
  ['punctuation in the query', 'قال: "نعم"', 'قال نعم'],
  ['a name written apart', 'عبدالله', 'عبد الله'],
  ['a name written joined', 'عبد الله', 'عبدالله'],
  ['ligatures', 'لا', 'ﻻ'],
  ['direction marks from a paste', '\u200fباب\u200e', 'باب'],
  ['another script', 'книга', 'Книга'],
  ['characters of a pattern', '(a+[b]\\', 'a b'],
]) {
  test(`search ignores ${kind}`, () => assert.ok(finds(query, text)));
}

test('search tells different words apart', () => {
  assert.ok(!finds('ماء', 'ما هذا'));
  assert.ok(!finds('الله', 'قال له'));
  assert.ok(!finds('a.c', 'abc'));
});

test('a long run of marks does not stall a search', () => {
  assert.ok(!finds('ااااااب', `ا${'\u0670\u064e'.repeat(20_000)}`));
});

test('a query with no letter is no search', () => {
  for (const query of ['', '  ', '؟!', 'َُ', '.*']) assert.equal(compileQuery(query), null);
});

test('a result keeps the original wording, and cuts no word in two', () => {
  const filler = 'كَلِمَةٌ '.repeat(30);
  const [hit] = hitsIn([`ﷺ ﻻ ${filler}بَابُ،\nالبَيْتِ ${filler}`], 'باب البيت');
  assert.equal(hit.match, 'بَابُ، البَيْتِ');
  assert.match(hit.before, /^…(كَلِمَةٌ )+$/);
  assert.match(hit.after, /^( كَلِمَةٌ)+…$/);
  assert.equal(hitsIn(['«والبيتان»، هنا'], 'بيت')[0].match, 'والبيتان');
  assert.equal(hitsIn(['عبد ﷲ هنا'], 'الله')[0].match, 'ﷲ');
});

test('a phrase across a page break is found once, on the page where it begins', () => {
  const page = `${'كلمة '.repeat(700)}باب`;
  const pages = Array.from({ length: 40 }, (_, at) => (at % 7 === 3 ? '' : `البيت ${page}`));
  const expected = pages.flatMap((text, at) => (text && at < 39 ? [at + 1] : []));
  assert.deepEqual(
    hitsIn(pages, 'باب البيت').map((hit) => hit.page),
    expected,
  );
});

test('the pattern finds each Latin and Arabic character by its normalised form', () => {
  const blocks = [
    [0x21, 0x7e],
    [0xc0, 0x131],
    [0x621, 0x674],
    [0x679, 0x6ff],
    [0x1e00, 0x1e99],
    [0xfb50, 0xfc5d],
    [0xfe80, 0xfefc],
  ];
  for (const [first, last] of blocks) {
    for (let code = first; code <= last; code++) {
      const character = String.fromCharCode(code);
      if (wordsOf(character).length === 0) continue;
      assert.ok(finds(normalize(character), character), `U+${code.toString(16)}`);
    }
  }
});

// Few base letters, so that matches are common. The dagger alef and عبد are left out: there the
// pattern finds more than the normaliser, on purpose.
const textOf = (characters, size) => fc.string({ unit: fc.constantFrom(...characters), ...size });
const LETTERS = 'اأإآٱيىیئءهةہلﻻﷲaÁā1١۱';
const NOISE = 'َّْـ\u200c’  \n،.«-';
const pagesArbitrary = fc.array(textOf(LETTERS + NOISE, { maxLength: 14 }), { maxLength: 6 });
const queryArbitrary = textOf(LETTERS + NOISE, { minLength: 1, maxLength: 3 }).filter((query) =>
  /^[^ء]/.test(wordsOf(query).join(' ')),
);

test('the pattern finds the same pages as searching the normalised text', () => {
  let found = 0;
  const property = fc.property(pagesArbitrary, queryArbitrary, (pages, query) => {
    const wanted = wordsOf(query).join(' ');
    const expected = pages.flatMap((text, at) => {
      const start = wordsOf(pages.slice(at).join('\n')).join(' ').indexOf(wanted);
      return start >= 0 && start < wordsOf(text).join(' ').length ? [at + 1] : [];
    });
    const hits = hitsIn(pages, query);
    assert.deepEqual(
      hits.map(({ page }) => page),
      expected,
    );
    for (const { match } of hits) assert.ok(wordsOf(match).join(' ').includes(wanted));
    found += hits.length;
  });
  fc.assert(property, SEEDED);
  assert.ok(found > SEEDED.numRuns / 4);
});

test('any text finds itself, and normalising twice changes nothing more', () => {
  const property = fc.property(
    textOf(`${LETTERS}${NOISE}عبدٰ\\[]^$😀`, { maxLength: 30 }),
    (text) => {
      assert.equal(normalize(normalize(text)), normalize(text));
      assert.ok(compileQuery(text) === null || finds(text, text));
    },
  );
  fc.assert(property, SEEDED);
});
