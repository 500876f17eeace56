import fc from 'fast-check';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { withNarrators } from '../../../publisher/text/narrators.js';
import { withNumbers } from '../../../publisher/text/numbers.js';
import { blocksOf } from '../../../publisher/text/passages.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { textOf } from '../../../publisher/text/runs.js';
import { anchorsOfNumber } from '../../../publisher/text/sahihs.js';
import { passageBlocks, withoutVowels } from '../../../publisher/text/vowelled.js';
import { coverageOf } from '../../../publisher/check/anchorCoverage.js';
import { checkWords, wordsToPublish } from '../../../publisher/check/words.js';
import { readSources, readWork } from '../../../publisher/readWork.js';
import { WORKS } from '../../../publisher/works.js';
import { sourcesDir } from '../../../scripts/paths.js';
import { markdown, workNamed } from './support.js';

function anchored(lines, fields = { numbering: {} }) {
  const work = workNamed('test', fields);
  const volumes = readOpeniti(markdown(lines.map((line) => `# ${line}`).join('\n')), work);
  return blocksOf(withNarrators(withNumbers(volumes, work), work));
}
const labelsOf = (blocks) =>
  blocks.map(({ anchors = [] }) => anchors.map(({ label, name }) => label ?? name).join());

test('a stray, repeated or doubtful number is no anchor', () => {
  const labels = (numbers) => labelsOf(anchored(numbers.map((number) => `${number} - ذهب`)));
  assert.deepEqual(labels([1, 2, 70, 3, 3, 4, 900]), ['1', '2', '', '3', '', '4', '']);
  assert.deepEqual(labels([1, 3, 3, 4]), ['1', '', '', '4']);
  assert.deepEqual(labelsOf(anchored(['1 (عنوان)', '1 - ذهب [2]', '2 - رجع'])), ['', '1', '2']);
});

test('a work has numbers only if it says so, and says which of a pair runs on', () => {
  const lines = ['1/1 - ذهب', '2/2 - رجع', '1/3 - جلس'];
  assert.deepEqual(labelsOf(anchored(lines, {})), ['', '', '']);
  assert.deepEqual(labelsOf(anchored(lines, { numbering: { position: -1 } })), ['1', '2', '3']);
});

test('entries that run on are parted at the awaited number, and lose no word', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 30 }), (runsOn) => {
      const entries = [false, ...runsOn, false].map(
        (joined, at) => `${joined ? ' ' : '\n'}${at + 1} - ذهب الولد 99 - إلى السوق.`,
      );
      const blocks = anchored(entries.join('').trim().split('\n'));
      assert.deepEqual(
        labelsOf(blocks),
        entries.map((_, at) => String(at + 1)),
      );
      for (const block of blocks)
        assert.match(textOf(block), /^[٠-٩]+ ذهب الولد ٩٩ - إلى السوق\.$/);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a number of the Sahihs reaches each of its parts', () => {
  const reach = (written) =>
    anchorsOfNumber(written)
      .map(({ from, to }) => `${from}-${to}`)
      .join();
  assert.deepEqual(
    [8, '8a', '272,273', '5709-5712', '884b,c', '546b-d', '1697/1698a', '2756b,2619b'].map(reach),
    [
      '8-8',
      '8-8',
      '272-273',
      '5709-5712',
      '884-884',
      '546-546',
      '1697-1698',
      '2756-2756,2619-2619',
    ],
  );
  assert.equal(anchorsOfNumber('884b,c')[0].label, '884b, 884c');
});

test('a comma inside a name goes, and one after a name stays', () => {
  const mended = (text) => textOf(passageBlocks(text)[0]);
  for (const text of [
    'عَنْ أَبِي، زَيْدٍ',
    'زيد، بن عمرو',
    'زيد بْنِ، عمرو',
    'عن عبد، الله',
    'عن ابن، زيد',
  ]) {
    assert.equal(mended(text), text.replace('،', ''));
  }
  for (const text of [
    'حدثنا أبي، حدثنا زيد',
    'عن أبي، عن جدي',
    'زيد بن عبيد، عن عمرو',
    'له ابن، فذهب',
  ]) {
    assert.equal(mended(text), text);
  }
});

test('an entry of rijal is anchored by the name that opens it', () => {
  const names = {
    '1 - زيد بن عبد الله الكوفي روى عن عمرو بن بكر': 'زيد بن عبد الله الكوفي',
    '2 - الشيخ نصير الدين أبو طالب زيد بن أبي بكر، ثقة': 'زيد بن أبي بكر',
    '3 - خ م زيد - بفتح الزاي - ابن عمرو، ثقة': 'زيد ابن عمرو',
    '4 - أبو بكر بن زيد ثقة': 'أبو بكر بن زيد',
    '5 - من أصحاب زيد بن عمرو': '',
    'وروى عنه زيد بن عمرو': '',
  };
  assert.deepEqual(
    labelsOf(anchored(Object.keys(names), { category: 'rijal' })),
    Object.values(names),
  );
});

const skip = !existsSync(path.join(sourcesDir(), 'books')) && 'needs a local copy of the sources';

const workOf = (id) => WORKS.find((work) => work.id === id);
const read = new Map();
const volumesOf = (id) => read.get(id) ?? read.set(id, readWork(workOf(id))).get(id);
const plainText = (block) => withoutVowels(textOf(block));

async function hadith(id, number, series) {
  const reaches = (anchor) =>
    anchor.type === 'number' &&
    anchor.series === series &&
    anchor.from <= number &&
    number <= anchor.to;
  const block = blocksOf(await volumesOf(id)).find(({ anchors }) => anchors?.some(reaches));
  return block && { label: block.anchors.find(reaches).label, text: plainText(block) };
}

test('the Sahihs keep their volumes, and every number of their sources', { skip }, async () => {
  const [bukhari, muslim] = [await volumesOf('sahih-al-bukhari'), await volumesOf('sahih-muslim')];
  assert.deepEqual([bukhari.length, muslim.length], [5, 4]);
  assert.deepEqual(coverageOf(bukhari).numbers, [
    { series: undefined, reached: 7563, highest: 7563 },
  ]);
  assert.deepEqual(coverageOf(muslim).numbers, [
    { series: undefined, reached: 3032, highest: 3033 },
    { series: 'introduction', reached: 83, highest: 92 },
  ]);
  assert.equal(await hadith('sahih-muslim', 1824), undefined);
  assert.doesNotMatch(blocksOf(muslim).map(plainText).join('\n'), /، بن | (?:بن|أبا|عن ابن)،/);
});

const CITED = [
  ['sahih-al-bukhari', 4434, '4433, 4434', /دعا النبي.* فاطمة/],
  ['sahih-al-bukhari', 1687, '1686', /جمرة العقبة/],
  ['sahih-al-bukhari', 6018, '6018', /فلا يؤذ جاره/],
  ['sahih-muslim', 2564, '2564a', /عن أبي سعيد مولى.*لا تحاسدوا/],
  ['sahih-muslim', 1907, '1907a', /الأعمال بالنية/],
  ['sahih-muslim', 2408, '2408a', /تارك فيكم ثقلين/],
  ['sahih-muslim', 2483, '2483', /لعبد الله بن سلام/],
  ['jami-al-tirmidhi', 3786, '3786', /^٣٧٨٦ حدثنا نصر بن عبد الرحمن/],
  ['muwatta-malik', 1, '1', /حدثني يحيى بن يحيى/],
  ['sahifa-sajjadiyya', 20, '20', /^\(٢٠\).*مكارم الأخلاق/],
  ['arbaun-al-nawawi', 42, '42', /الثاني والأربعون/],
  ['rawdat-al-kafi', 597, '597', /الحسين بن محمد الأشعري/],
  ['nahj-al-balagha-numbered', 53, '53', /للأشتر النخعي/, 'letter'],
  ['nahj-al-balagha-numbered', 97, '97', /^٩٧ سمع/, 'saying'],
];

test('a cited number reaches its hadith', { skip }, async () => {
  for (const [id, number, label, words, series] of CITED) {
    const found = await hadith(id, number, series);
    assert.equal(found.label, label);
    assert.match(found.text, words);
  }
});

test('the contents of the numbered works say what each row holds', { skip }, async () => {
  const rowsOf = async (id) =>
    blocksOf(await volumesOf(id)).flatMap((block) => block.listings.map(({ title }) => title));
  for (const id of ['sahih-al-bukhari', 'sahih-muslim', 'nahj-al-balagha-numbered']) {
    const bare = /^\P{L}*(?:باب|(?:وقال|ومن خطبة له) \(عليه السلام\))\P{L}*$/u;
    assert.deepEqual(
      (await rowsOf(id)).filter((title) => bare.test(title)),
      [],
    );
  }
  assert.match((await rowsOf('rawdat-al-kafi'))[298], /^٢٩٩ إن /);
});

const LAST_NUMBERS = {
  'sunan-abi-dawud': 5274,
  'jami-al-tirmidhi': 3956,
  'sunan-al-nasai': 5758,
  'sunan-ibn-majah': 4341,
  'muwatta-malik': 1823,
  'riyad-al-salihin': 1896,
};

test('the Sunan, the Muwatta and Riyad reach 98% of their numbers', { skip }, async () => {
  for (const [id, last] of Object.entries(LAST_NUMBERS)) {
    const [{ reached, highest }] = coverageOf(await volumesOf(id)).numbers;
    assert.equal(highest, last, id);
    assert.ok(reached >= last * 0.98, `${id} reaches ${reached}`);
  }
});

test('every work of rijal has its entries, and Zurara his own', { skip }, async () => {
  const withZurara = [];
  for (const { id } of WORKS.filter(({ category }) => category === 'rijal')) {
    const volumes = await readWork(workOf(id));
    assert.ok(coverageOf(volumes).narrators > 400, id);
    const anchors = blocksOf(volumes).flatMap((block) => block.anchors ?? []);
    if (anchors.some(({ name }) => name?.startsWith('زرارة بن أعين'))) withZurara.push(id);
  }
  assert.deepEqual(withZurara, [
    'al-duafa-al-kabir',
    'rijal-al-barqi',
    'rijal-al-kashshi',
    'rijal-al-najashi',
    'rijal-al-tusi',
    'fihrist-al-tusi',
    'maalim-al-ulama',
    'khulasat-al-aqwal',
    'rijal-ibn-dawud',
    'naqd-al-rijal',
  ]);
});

test('the works with a reader or rules of their own are read word for word', { skip }, async () => {
  for (const work of WORKS.filter(
    (it) => it.collection !== 'openiti' || it.markup?.isPrayerManual,
  )) {
    const text = blocksOf(await volumesOf(work.id))
      .map(textOf)
      .join('\n');
    checkWords(wordsToPublish(work, await readSources(work)), text);
  }
});
