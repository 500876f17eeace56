import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { marksIn, passageOf } from '../../../src/utils/search/marks.js';
import { parseQuery } from '../../../src/utils/search/query.js';
import { normalize, wordsOf } from '../../../src/utils/text/normalize.js';
import { blockText, plainBlocks } from '../../../src/utils/volumeIndex/blocks.js';
import { hitsIn } from '../../support/searching.js';

const SEEDED = { seed: 1448, numRuns: 600 };
const VERSIONS = [1, 2];

const pagesOf = (hits) => hits.map(({ page }) => page).sort((a, b) => a - b);
const isPhrase = ({ kind }) => kind !== 'near';

function marked(text, query, neighbours) {
  const blocks = plainBlocks(text);
  return marksIn(blocks, parseQuery(query), neighbours).map(({ block, start, end }) =>
    blockText(blocks[block]).slice(start, end),
  );
}

/** How `query` is found in `text`, on which both versions and the marks must agree. */
async function answer(query, text) {
  const answers = [];
  for (const version of VERSIONS) {
    const [hit] = await hitsIn([text], query, { version });
    answers.push(hit && (isPhrase(hit) ? 'phrase' : 'near'));
  }
  assert.equal(answers[0], answers[1], `${query} in versions 1 and 2`);
  assert.equal(marked(text, query).length > 0, Boolean(answers[0]), `${query} is marked`);
  return answers[0];
}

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
  ['a cut through a joined name', 'بن عبدا', 'زيد بن عبدالله'],
  ['the Uthmani spelling of a paste', 'ذَٰلِكَ ٱلْكِتَٰبُ', 'ذلك الكتاب'],
  ['a waw that stands for an alef', 'وَأَقِيمُوا۟ ٱلصَّلَوٰةَ', 'وأقيموا الصلاة'],
  ['the number of a pasted ayah', 'هُدًى لِّلْمُتَّقِينَ ٱلَّذِينَ ۝٢', 'هدى للمتقين الذين'],
  ['a joined vocative', 'يَـٰٓأَيُّهَا ٱلَّذِينَ ءَامَنُوا۟', 'يا أيها الذين آمنوا'],
  ['the blessing’s wording', 'قال رسول الله ﷺ', 'قال رسول الله صلى الله عليه وآله'],
  ['a blessing within the phrase', 'رسول الله ﷺ خرج', 'رسول الله ( صلى الله عليه وآله ) خرج'],
  ['a blessing that is not printed', 'رسول الله ﷺ خرج', 'رسول الله خرج'],
  ['a blessing that is printed as a sign', 'صلى الله عليه وسلم', 'النبي ﷺ'],
]) {
  test(`search ignores ${kind}`, async () => assert.equal(await answer(query, text), 'phrase'));
}

for (const [kind, query, text] of [
  ['another number', 'إنما الأعمال بالنيات', 'إِنَّمَا الأَعْمَالُ بِالنِّيَّةِ'],
  ['a word between, and no article', 'تارك الثقلين', 'وَأَنَا تَارِكٌ فِيكُمْ ثَقَلَيْنِ'],
  ['another seat of a hamza', 'مسئلة', 'هذه مسألة'],
  ['that seat the other way round', 'المسألة', 'مسئلة'],
  ['another order', 'البيت باب', 'وباب بيته'],
  ['ابن for بن', 'زيد بن عمرو', 'زيد ابن عمرو'],
  ['an English plural', 'gardens road', 'the road to a garden'],
]) {
  test(`${kind} is a near match, which quotation marks leave out`, async () => {
    assert.equal(await answer(query, text), 'near');
    assert.equal(await answer(`"${query}"`, text), undefined);
    assert.equal(await answer(`«${query}»`, text), undefined);
  });
}

test('search tells different words apart, and words that stand far apart', async () => {
  assert.equal(await answer('ماء', 'ما هذا'), undefined);
  assert.equal(await answer('الله', 'قال له'), undefined);
  assert.equal(await answer('a.c', 'abc'), undefined);
  assert.equal(await answer('باب البيت', `باب ${'كلمة '.repeat(7)}البيت`), undefined);
  assert.equal(await answer('"زيد ﷺ خرج"', `زيد ${'كلمة '.repeat(9)}خرج`), undefined);
});

const narrator = (name, text) => ({
  kind: 'entry',
  runs: [{ style: 'plain', text }],
  continues: false,
  anchors: [{ type: 'narrator', name }],
});

test('a narrator’s own entry comes first, then the phrase, part of a word, and near matches', async () => {
  const own = [
    narrator('رومي بن زرارة', 'رومي بن زرارة بن أعين'),
    narrator('زرارة بن أعين', '٤٦٣ - زرارة بن أعين بن سنسن'),
  ];
  const pages = [
    'أعين والد زرارة وابن سنسن',
    'زرارة بن أعينهم',
    [narrator('عبيد بن زرارة', '١٢ - عبيد بن زرارة بن أعين')],
    own,
  ];
  const hits = await hitsIn(pages, 'زرارة بن أعين');
  assert.deepEqual(
    hits.map(({ page, kind }) => `${page} ${kind}`),
    ['4 entry', '3 exact', '2 part', '1 near'],
  );
  const { block, offset } = passageOf(own, parseQuery('زرارة بن أعين'), { kind: 'entry' });
  assert.deepEqual([block, offset], [1, 6]);
});

test('on the shelf one or two letters are a word, and in a book part of one too', async () => {
  const pages = ['ومن هنا', 'ثمن', 'حرف م'];
  assert.deepEqual(pagesOf(await hitsIn(pages, 'من', { inBook: false })), [1]);
  assert.deepEqual(pagesOf(await hitsIn(pages, 'م', { inBook: false })), [3]);
  assert.deepEqual(pagesOf(await hitsIn(pages, 'م')), [1, 2, 3]);
});

test('a long run of marks does not stall a search', async () => {
  assert.equal(await answer('ااااااب', `ا${'\u0670\u064e'.repeat(20_000)}`), undefined);
});

test('a query with no letter is no search, and a long one is cut between words', () => {
  for (const query of ['', '  ', '؟!', 'َُ', '.*', '""']) assert.equal(parseQuery(query), null);
  assert.equal(parseQuery('كلمات '.repeat(10_000)).text, 'كلمات '.repeat(33).trim());
});

test('a passage keeps the original wording, and cuts no word in two', () => {
  const partsOf = (text, query) =>
    passageOf(plainBlocks(text), parseQuery(query), {}).parts.map((part) => part.text);
  const filler = 'كَلِمَةٌ '.repeat(30);
  const [before, match, after] = partsOf(`ﷺ ﻻ ${filler}بَابُ،\nالبَيْتِ ${filler}`, 'باب البيت');
  assert.equal(match, 'بَابُ، البَيْتِ');
  assert.match(before, /^…(كَلِمَةٌ )+$/);
  assert.match(after, /^( كَلِمَةٌ)+…$/);
  assert.deepEqual(partsOf('«والبيتان»، هنا', 'بيت'), ['«', 'والبيتان', '»، هنا']);
  assert.deepEqual(partsOf('عبد ﷲ هنا', 'الله'), ['عبد ', 'ﷲ', ' هنا']);
});

test('a passage is the hadith rather than the heading that quotes it, and starts in its block', () => {
  const [heading, hadith] = plainBlocks('باب ماء البئر\nقال هذا ماء البئر');
  const blocks = [{ ...heading, kind: 'heading' }, hadith];
  const { block, parts } = passageOf(blocks, parseQuery('ماء البئر'), { kind: 'exact' });
  assert.deepEqual([block, parts[0].text], [1, 'قال هذا ']);
});

test('marks cover every match, in each block and on each page that it touches', () => {
  assert.deepEqual(marked('باب البيت ثم باب\nالبيت', 'باب البيت'), ['باب البيت', 'باب', 'البيت']);
  assert.deepEqual(marked('هذا باب', 'باب البيت', { after: plainBlocks('البيت هنا') }), ['باب']);
  assert.deepEqual(marked('البيت هنا', 'باب البيت', { before: plainBlocks('باب') }), ['البيت']);
  assert.deepEqual(marked('تارك فيكم ثقلين', 'تارك الثقلين'), ['تارك', 'ثقلين']);
  assert.deepEqual(marked('باب البيت ثم بيت له باب', 'باب البيت'), ['باب البيت']);
});

test('a phrase across a page break is found once, on the page where it begins', async () => {
  const page = `${'كلمة '.repeat(700)}باب`;
  const pages = Array.from({ length: 40 }, (_, at) => (at % 7 === 3 ? '' : `البيت ${page}`));
  const expected = pages.flatMap((text, at) => (text && at < 39 ? [at + 1] : []));
  for (const version of VERSIONS) {
    assert.deepEqual(pagesOf(await hitsIn(['ذلك باب', 'البيت'], 'باب البيت', { version })), [1]);
    assert.deepEqual(pagesOf(await hitsIn(pages, 'باب البيت', { version })), expected);
  }
});

test('each Latin and Arabic character is found by its normalised form', async () => {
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
      assert.equal(await answer(normalize(character), character), 'phrase', code.toString(16));
    }
  }
});

/** The pages on which the query begins in the normalised text. */
function plainScan(pages, query) {
  const wanted = wordsOf(query).join(' ');
  return pages.flatMap((text, at) => {
    const start = wordsOf(pages.slice(at).join('\n')).join(' ').indexOf(wanted);
    return start >= 0 && start < wordsOf(text).join(' ').length ? [at + 1] : [];
  });
}

// Few base letters, so that matches are common. The dagger alef and عبد are left out: there the
// search finds more than the normaliser, on purpose.
const textOf = (characters, size) => fc.string({ unit: fc.constantFrom(...characters), ...size });
const LETTERS = 'اأإآيىیئءهةہلﻻﷲگaÁā1١۱';
const NOISE = 'َّْـ\u200c’  \n،.-';
const pagesArbitrary = fc.array(textOf(`${LETTERS}ٱ«${NOISE}`, { maxLength: 14 }), {
  maxLength: 6,
});
const queryArbitrary = textOf(LETTERS + NOISE, { minLength: 1, maxLength: 3 }).filter(
  (query) => /^[^ء]/.test(wordsOf(query).join(' ')) && !query.includes('ءَا'),
);

test('both versions find the phrase on the same pages as a plain scan', async () => {
  let found = 0;
  const property = fc.asyncProperty(pagesArbitrary, queryArbitrary, async (pages, query) => {
    const expected = plainScan(pages, query);
    for (const version of VERSIONS) {
      const hits = await hitsIn(pages, query, { version });
      assert.deepEqual(pagesOf(hits.filter(isPhrase)), expected);
    }
    found += expected.length;
  });
  await fc.assert(property, SEEDED);
  assert.ok(found > SEEDED.numRuns / 4);
});

test('in a volume of many buckets, any stretch of the text is found wherever a plain scan finds it', async () => {
  const word = textOf('ابتثلمنهوقگ', { minLength: 1, maxLength: 5 });
  const page = fc
    .array(fc.tuple(word, fc.constantFrom(' ', ' ', '\n', '، ')), { maxLength: 60, size: 'max' })
    .map((words) => words.flat().join(''));
  const volume = fc.array(page, { minLength: 25, maxLength: 25 });
  let crossings = 0;
  const property = fc.asyncProperty(volume, fc.nat(), fc.nat(40), async (pages, seed, length) => {
    const text = pages.join('\n');
    // Half of the stretches begin just before the end of a page.
    const pageEnd = pages.slice(0, seed % 24).join('\n').length;
    const start = seed % 2 ? seed % text.length : Math.max(0, pageEnd - 6);
    const query = text.slice(start, start + length + 1);
    const words = wordsOf(query);
    fc.pre(words.length > 0);
    if (!pages.some((one) => one.includes(query))) crossings++;
    const hasShortEdge = [words[0], words.at(-1)].some((one) => one.length < 3);
    for (const inBook of hasShortEdge ? [true] : [true, false]) {
      const hits = await hitsIn(pages, query, { inBook });
      assert.deepEqual(pagesOf(hits.filter(isPhrase)), plainScan(pages, query));
      // Whatever the dictionary finds, the page's own text shows.
      for (const { page: number } of hits.slice(-3)) {
        const near = (at) => plainBlocks(pages.slice(...at).join('\n'));
        const neighbours = { before: near([0, number - 1]), after: near([number]) };
        assert.notDeepEqual(marked(pages[number - 1], query, neighbours), []);
      }
    }
  });
  await fc.assert(property, { ...SEEDED, numRuns: 150 });
  assert.ok(crossings > 30);
});

test('any text finds itself, and normalising twice changes nothing more', async () => {
  const anyText = textOf(`${LETTERS}${NOISE}ٱعبدٰﷺ\\[]^$😀`, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(anyText, async (text) => {
    assert.equal(normalize(normalize(text)), normalize(text));
    if (!parseQuery(text)) return;
    for (const version of VERSIONS)
      assert.equal((await hitsIn([text], text, { version })).length, 1);
    assert.notDeepEqual(marked(text, text), []);
  });
  await fc.assert(property, SEEDED);
});
