import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { checkLibrary } from '../../../publisher/check/checkLibrary.js';
import { checkWords } from '../../../publisher/check/words.js';
import { publishWorks } from '../../../publisher/publishWorks.js';
import { readPdf } from '../../../publisher/readPdf.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { plainBlock } from '../../../publisher/text/runs.js';
import { typesetVolume } from '../../../publisher/typeset/volume.js';
import { WORKS } from '../../../publisher/works.js';
import { sourcesDir } from '../../../scripts/paths.js';
import { CATEGORIES } from '../../../src/utils/library/catalog.js';
import { markdown, prose, scratchFolder, workNamed } from './support.js';

const work = workNamed('test', { edition: 'دار التجربة', rightsNotice: 'الحقوق محفوظة' });
const typeset = (body) => typesetVolume(work, readOpeniti(markdown(body), work)[0], 1);
const typesetText = (text) =>
  typesetVolume(
    { ...work, language: 'en' },
    { number: 1, sheets: [{ label: '1', blocks: [plainBlock('english', text)] }] },
    1,
  );

const shortPages = Array.from({ length: 30 }, (_, at) => `# ${prose(150)} PageV01P${at + 5}`);
const BODY = `### | السوق\n${shortPages.join('\n')}\n# ${prose(260)}\n### ||| الطريق\n# ${prose(30)} PageV01P40`;

test('each printed page starts a page, and a long one continues under its number', async () => {
  const { index } = await typeset(BODY);
  assert.deepEqual(index.labels.slice(0, 4), [null, null, '5', '6']);
  assert.deepEqual(index.labels.slice(-3), ['34', '40', '40']);
  assert.equal(index.pages.slice(-2).join(' '), `${prose(260)}\nالطريق\n${prose(30)}`);
  assert.deepEqual(index.contents, [
    { title: 'السوق', page: 3, level: 1 },
    { title: 'الطريق', page: 34, level: 2 },
  ]);
});

test('a long printed page is shared evenly between its pages', async () => {
  const { index } = await typeset(BODY);
  const [first, second] = index.pages.slice(-2).map((text) => text.length);
  assert.ok(Math.abs(first - second) < first / 4, `${first} and ${second} characters`);
});

test('a volume keeps the height that its work gives it', async () => {
  const [volume] = readOpeniti(markdown(BODY), work);
  const { pdf } = await typesetVolume({ ...work, pageHeights: { 1: 1230 } }, volume, 1);
  assert.equal((await PDFDocument.load(pdf)).getPage(0).getHeight(), 1230);
});

test('the PDF carries the labels, outline, title and direction, on pages of one size', async () => {
  const { pdf, index } = await typeset(BODY);
  const { labels, contents } = readPdf(Buffer.from(pdf));
  assert.deepEqual({ labels, contents }, { labels: index.labels, contents: index.contents });
  const document = await PDFDocument.load(pdf);
  assert.equal(document.getTitle(), work.titleArabic);
  assert.equal(document.catalog.getViewerPreferences().getReadingDirection(), 'R2L');
  assert.equal(
    new Set(document.getPages().map((page) => `${page.getWidth()} ${page.getHeight()}`)).size,
    1,
  );
});

test('the source page gives the edition, rights line, credit and licence', async () => {
  const { index } = await typeset(BODY);
  for (const fact of [
    work.edition,
    work.rightsNotice,
    work.credit,
    work.licence,
    'digital transcription',
  ]) {
    assert.ok(index.pages[1].includes(fact), fact);
  }
});

test('the same input gives the same bytes', async () => {
  assert.deepEqual((await typeset(BODY)).pdf, (await typeset(BODY)).pdf);
});

test("text that looks like the typesetter's markup stays text", async () => {
  const text = '#panic("x") ] $a^2$ *b* _c_ <d> @e // f \\ `g` = h';
  const { pdf } = await typesetText(text);
  assert.ok(readPdf(Buffer.from(pdf)).pages[2].replace(/\s+/g, ' ').includes(text));
});

test('a character that the font lacks stops the volume', () =>
  assert.rejects(typesetText('a 漢 b'), /cannot draw "漢"/));

test('the word check notices a lost word, a changed order and markup', () => {
  const words = ['ذهب', 'الولد'];
  assert.throws(() => checkWords(words, 'ذهب'), /word 2/);
  assert.throws(() => checkWords(words, 'الولد ذهب'), /word 1/);
  assert.throws(() => checkWords(words, 'ذهب ms12 الولد'), /markup/);
});

test('the works hold both traditions in every category, each pinned to a commit', () => {
  for (const category of CATEGORIES) {
    const traditions = WORKS.filter((listed) => listed.category === category).map(
      (listed) => listed.tradition,
    );
    assert.ok(traditions.includes('shia') && traditions.includes('sunni'), category);
  }
  for (const { url } of WORKS.flatMap((listed) => listed.files))
    assert.match(url, /^https:.*\/[0-9a-f]{40}\//);
});

const SAMPLE = [
  'shamail-al-tirmidhi',
  'al-luhuf',
  'maalim-al-ulama',
  'rijal-al-barqi',
  'al-fakhri',
];
const skip = !existsSync(path.join(sourcesDir(), 'books')) && 'needs a local copy of the sources';

test(
  'a sample of real works is published word for word, and page for page',
  { skip },
  async (t) => {
    const options = { libraryDir: await scratchFolder(t), workers: 2 };
    await publishWorks(
      WORKS.filter(({ id }) => SAMPLE.includes(id)),
      options,
    );
    for (const { id, error, words } of await checkLibrary(SAMPLE, options)) {
      assert.ifError(error);
      assert.ok(words > 9000, id);
    }
  },
);
