import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkWords, wordsToPublish } from '../../../publisher/check/words.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { textOf } from '../../../publisher/text/runs.js';
import { contentsOf, withRunningHeads } from '../../../publisher/typeset/headings.js';
import { markdown, prose, workNamed } from './support.js';

const BOOK = 'الكتاب';

/** Reads each text as one printed page, and confirms that no word of it is lost. */
function pagesOf(texts, fields) {
  const work = workNamed('test', fields);
  const source = markdown(texts.map((text, at) => `${text}\n# PageV01P${at + 1}`).join('\n'));
  const [{ sheets }] = readOpeniti(source, work);
  const blocks = sheets.flatMap((sheet) => sheet.blocks);
  checkWords(wordsToPublish(work, [source]), blocks.map(textOf).join('\n'));
  return sheets.map(({ label, blocks: paragraphs }) => ({ label, paragraphs }));
}
const headsOf = (texts, fields) =>
  withRunningHeads(pagesOf(texts, fields), BOOK).map(({ head }) => head.title);
const outlineOf = (texts, markup) =>
  contentsOf(pagesOf(texts, { markup })).map(({ level, title }) => `${level} ${title}`);

test('a page is headed by the latest title, whatever its rank', () => {
  const texts = ['# ذهب', '### | أبواب الآبار\n### || باب الدلو', '### || باب السوق', '# رجع'];
  assert.deepEqual(headsOf(texts), [BOOK, 'باب الدلو', 'باب السوق', 'باب السوق']);
});

test('a page is headed by the chapter that it opens in, and not by one that begins lower down', () => {
  const texts = ['### | باب الدلو\n# ذهب', '# رجع\n### | باب السوق\n# قام', '# قعد'];
  assert.deepEqual(headsOf(texts), ['باب الدلو', 'باب الدلو', 'باب السوق']);
});

test("the book's title heads a page whose own title is nameless, guessed or among gaps", () => {
  const first = '### | باب الخبز';
  assert.deepEqual(headsOf([first, '### | 2 - باب', '# رجع']), ['باب الخبز', BOOK, BOOK]);
  assert.deepEqual(headsOf([first, '# باب الماء', '# رجع']), ['باب الخبز', BOOK, BOOK]);
  assert.deepEqual(headsOf([first], { markup: { titlesHaveGaps: true } }), [BOOK]);
});

test('an ayah or a biography heads no page', () => {
  assert.deepEqual(headsOf(['# | يوسف : ( 1 ) ذهب', '# | يوسف : ( 2 ) رجع']), ['يوسف', 'يوسف']);
  assert.deepEqual(headsOf(['### | باب الخاء\n### $ 4 - خالد'], { category: 'rijal' }), [
    'باب الخاء',
  ]);
});

test('a part whose title is a plain line ends the part before it', () => {
  const texts = [
    '### | كتاب الماء\n### | أبواب الآبار\n### || 1 - باب الدلو',
    '# أبواب الأنهار.\n### | 2 - باب الجسر',
    `# كتاب السوق\n# أبواب الخبز 3 - باب الفرن\n# كتاب ${prose(30)}`,
  ];
  assert.deepEqual(outlineOf(texts, { titles: 'parts', ranksByWord: true }), [
    '1 كتاب الماء',
    '2 أبواب الآبار',
    '3 ١ - باب الدلو',
    '2 أبواب الأنهار',
    '3 ٢ - باب الجسر',
    '1 كتاب السوق',
    '2 أبواب الخبز',
    '3 ٣ - باب الفرن',
  ]);
});

test('chapters of a part with no title do not lie under the part before', () => {
  const texts = ['### | الآبار\n### || باب الدلو\n### || باب الخبز\n### || باب الفرن'];
  assert.deepEqual(outlineOf(texts, { untitledParts: ['باب الخبز'] }), [
    '1 الآبار',
    '2 باب الدلو',
    '1 باب الخبز',
    '1 باب الفرن',
  ]);
});

test('a chapter title that runs into its text is listed beside the marked ones', () => {
  const texts = ['### | السوق', ...Array(10).fill('### || باب الدلو'), `# 11 - باب ${prose(40)}`];
  assert.equal(outlineOf(texts, { runInChapters: true }).at(-1), `2 باب ${prose(7)}…`);
  assert.equal(outlineOf(texts).at(-1), '2 باب الدلو');
});

test('titles in brackets are told from the other readings in brackets', () => {
  const texts = [
    '# [باب الخبز والماء] 12 - ذهب [من الطريق الطويل] الولد [ثم قال لأخيه:] رجع [قصة السوق:] قام',
  ];
  assert.deepEqual(outlineOf(texts, { titles: 'bracketed' }), [
    '1 باب الخبز والماء',
    '1 قصة السوق',
  ]);
});

test('titles between stars are joined, and are not set as Quran', () => {
  const texts = ['# * (رسالة الولد) * * (إلى أخيه) * ذهب'];
  assert.deepEqual(outlineOf(texts, { titles: 'starred' }), ['1 رسالة الولد إلى أخيه']);
  const [{ paragraphs }] = pagesOf([`# (باب) * (وقت السوق) * ${prose(40)}`]);
  assert.doesNotMatch(textOf(paragraphs[0]), /﴿/);
});

test("a surah's title is listed, and not its name inside a quotation", () => {
  const texts = [
    '# تفسير سورة النمل\n# تفسير سورة النمل من الآية 1\n# قوله {ذهب\n### | النمل}\n# رجع',
  ];
  assert.deepEqual(outlineOf(texts, { titles: 'surahs' }), ['1 تفسير سورة النمل']);
});
