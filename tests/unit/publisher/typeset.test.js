import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { checkLibrary } from '../../../publisher/check/checkLibrary.js';
import { checkWords } from '../../../publisher/check/words.js';
import { publishWorks } from '../../../publisher/publishWorks.js';
import { readPdf } from '../../../publisher/readPdf.js';
import { typesetterInputs } from '../../../publisher/receipts.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { plainBlock } from '../../../publisher/text/runs.js';
import { linesOf } from '../../../publisher/typeset/lines.js';
import { pageHeightFor, paginate } from '../../../publisher/typeset/paginate.js';
import { PAGE } from '../../../publisher/typeset/styles.js';
import { typesetVolume } from '../../../publisher/typeset/volume.js';
import { WORKS } from '../../../publisher/works.js';
import { sourcesDir } from '../../../scripts/paths.js';
import { loadDocumentFrom } from '../../../src/services/pdfium/document.js';
import { pdfium, view, withMemory } from '../../../src/services/pdfium/pdfium.js';
import { CATEGORIES } from '../../../src/utils/library/catalog.js';
import { blockText, pageText } from '../../../src/utils/volumeIndex/blocks.js';
import { markdown, prose, scratchFolder, workNamed } from './support.js';

const work = workNamed('test', { edition: 'دار التجربة', rightsNotice: 'الحقوق محفوظة' });
const typeset = (body) => typesetVolume(work, readOpeniti(markdown(body), work)[0], 1);
const typesetBlocks = (blocks, label = '1', language = 'ar') =>
  typesetVolume({ ...work, language }, { number: 1, sheets: [{ label, blocks }] }, 1);
const typesetText = (text) => typesetBlocks([plainBlock('english', text)], '1', 'en');
const textsOf = ({ pages }) => pages.map(pageText);

const shortPages = Array.from({ length: 30 }, (_, at) => `# ${prose(130)} PageV01P${at + 5}`);
const BODY = `### | السوق\n${shortPages.join('\n')}\n# ${prose(200)}\n### ||| الطريق\n# ${prose(30)} PageV01P40`;

test('each printed page starts a page, and a long one continues under its number', async () => {
  const { content } = await typeset(BODY);
  assert.deepEqual(content.labels.slice(0, 4), [null, null, '5', '6']);
  assert.deepEqual(content.labels.slice(-3), ['34', '40', '40']);
  assert.equal(textsOf(content).slice(-2).join(' '), `${prose(200)}\nالطريق\n${prose(30)}`);
  assert.deepEqual(content.contents, [
    { title: 'السوق', page: 3, level: 1 },
    { title: 'الطريق', page: 34, level: 2 },
  ]);
});

test('a long printed page is shared evenly between its pages', async () => {
  const { content, halfEmpty } = await typeset(BODY);
  const [first, second] = textsOf(content)
    .slice(-2)
    .map((text) => text.length);
  assert.ok(Math.abs(first - second) < first / 4, `${first} and ${second} characters`);
  assert.deepEqual(halfEmpty, { all: 0, tails: 0 });
});

test('a printed page with little text is counted as short in the source', async () => {
  const { halfEmpty } = await typesetBlocks([plainBlock('paragraph', prose(20))]);
  assert.deepEqual(halfEmpty, { all: 1, tails: 1 });
});

test('whatever the blocks, every line is set once, on a page that fits and that no title ends', () => {
  const kinds = fc.constantFrom('paragraph', 'entry', 'heading', 'vowelled');
  const block = fc
    .tuple(kinds, fc.integer({ min: 1, max: 300 }))
    .map(([kind, words]) => [
      plainBlock(kind, prose(kind === 'heading' ? 1 + (words % 12) : words)),
      plainBlock('paragraph', prose(1 + (words % 40))),
    ]);
  const sheets = fc.record({
    label: fc.constantFrom('7', null),
    lines: fc
      .array(block, { minLength: 1, maxLength: 8 })
      .map((blocks) => blocks.flat().flatMap((one) => linesOf(one))),
  });
  const fits = fc.property(sheets, (sheet) => {
    const height = pageHeightFor([sheet]);
    assert.ok(height <= PAGE.width * 1.6);
    const pages = paginate(sheet, height);
    assert.deepEqual(
      pages.flatMap((page) => page.lines.map((line) => sheet.lines.indexOf(line))),
      [...sheet.lines.keys()],
    );
    for (const { fill, lines } of pages) {
      assert.ok(fill <= 1 && !lines.at(-1).keepWithNext);
      for (const { left, width } of lines) {
        assert.ok(left > PAGE.side - 0.01 && left + width < PAGE.width - PAGE.side + 0.01);
      }
    }
  });
  fc.assert(fits, { seed: 16, numRuns: 60 });
});

test('vowel marks get more room between lines, and it is never closed up', () => {
  const [plain] = linesOf(plainBlock('entry', 'ذهب الولد'));
  const lines = linesOf(plainBlock('entry', 'ذَهَبَ الْوَلَدُ '.repeat(85).trim()));
  assert.deepEqual([plain.pitch, lines[0].pitch], [32, 36]);
  for (let count = 14; count <= lines.length; count++) {
    assert.equal(paginate({ label: '1', lines: lines.slice(0, count) }, 624)[0].spacing, 1);
  }
  assert.ok(lines.length >= 16);
});

const ANCHORS = [{ type: 'number', from: 12, to: 12, label: '12' }];
const MIXED = [
  plainBlock('heading', 'باب السوق'),
  {
    kind: 'entry',
    anchors: ANCHORS,
    runs: [
      { style: 'ornament', text: '١٢ ' },
      { style: 'plain', text: `${prose(60)} لا إله (سنة ٣٤٥) ` },
      { style: 'quran', text: prose(150) },
      { style: 'plain', text: ` ${'ذَهَبَ الْوَلَدُ إِلَى السُّوقِ '.repeat(30).trim()}` },
    ],
  },
];
const wordsIn = (text) => text.normalize('NFC').match(/[\p{L}\p{M}]+/gu);

test("the index has each page's blocks, with anchors only where a block begins", async () => {
  const { content } = await typesetBlocks(MIXED);
  const [[heading, opening], ...later] = content.pages.slice(2);
  assert.deepEqual(heading, { ...MIXED[0], continues: false });
  assert.deepEqual([opening.continues, opening.anchors], [false, ANCHORS]);
  assert.deepEqual(
    opening.runs.map((run) => run.style),
    ['ornament', 'plain', 'quran'],
  );
  assert.ok(later.length > 0);
  for (const [part] of later) assert.deepEqual([part.continues, part.anchors], [true, undefined]);
  assert.equal([opening, ...later.flat()].map(blockText).join(' '), blockText(MIXED[1]));
});

test('PDFium reads from each page exactly the words of its blocks, in order', async () => {
  const { pdf, content } = await typesetBlocks(MIXED);
  const { pages } = readPdf(Buffer.from(pdf), { topMargin: PAGE.top });
  assert.deepEqual(pages.slice(2).map(wordsIn), textsOf(content).slice(2).map(wordsIn));
  assert.match(pages[2], /٣٤٥/);
});

test('PDFium keeps apart lines that are alike, or that end in wide letters', async () => {
  // The first word reaches so high and so low that its lines touch.
  const blocks = ['أُبتثستنمبتنمحٍ ', 'ص '].map((word) =>
    plainBlock('paragraph', word.repeat(30).trim()),
  );
  const { pdf } = await typesetBlocks(blocks, null);
  const drawn = readPdf(Buffer.from(pdf), { topMargin: PAGE.top }).pages[2];
  const expected = blocks.flatMap((block) =>
    linesOf(block).map(({ start, end }) => blockText(block).slice(start, end)),
  );
  assert.ok(expected.some((line, at) => line === expected[at + 1]));
  assert.deepEqual(drawn.trim().split('\n').map(wordsIn), expected.map(wordsIn));
});

const lacksPoppler = spawnSync('pdftotext', ['-v']).error && 'needs pdftotext';

test('Poppler reads the same words', { skip: lacksPoppler }, async () => {
  const { pdf, content } = await typesetBlocks(MIXED);
  const belowHead = ['-x', 0, '-y', PAGE.top, '-W', 1000, '-H', 1000];
  const { stdout } = spawnSync('pdftotext', ['-f', 3, ...belowHead, '-', '-'], { input: pdf });
  const pages = stdout.toString().split('\f').slice(0, -1);
  assert.deepEqual(pages.map(wordsIn), textsOf(content).slice(2).map(wordsIn));
});

test('a line of one ink is one object to PDFium, with or without vowel marks', async () => {
  const block = plainBlock('paragraph', `${prose(40)} ${'ذَهَبَ الْوَلَدُ '.repeat(20).trim()}`);
  const document = loadDocumentFrom((await typesetBlocks([block], null)).pdf);
  // The running head adds its title and its rule.
  assert.equal(pdfium.FPDFPage_CountObjects(document.page(3)), linesOf(block).length + 2);
  document.close();
});

test('a justified line reaches both margins, however often its ink changes', async () => {
  const runs = prose(90)
    .split(' ')
    .map((word, at) => ({ style: at % 2 ? 'quran' : 'plain', text: `${word} ` }));
  const block = { kind: 'paragraph', runs };
  const document = loadDocumentFrom((await typesetBlocks([block], null)).pdf);
  const text = pdfium.FPDFText_LoadPage(document.page(3));
  const rightEdges = new Map();
  withMemory(16, (box) => {
    for (let at = 0; at < pdfium.FPDFText_CountChars(text); at++) {
      if (pdfium.FPDFText_GetUnicode(text, at) <= 32) continue;
      pdfium.FPDFText_GetLooseCharBox(text, at, box);
      const right = view(Float32Array, box, 4)[2];
      pdfium.FPDFText_GetCharOrigin(text, at, box, box + 8);
      const baseline = Math.round(view(Float64Array, box, 2)[1]);
      rightEdges.set(baseline, Math.max(right, rightEdges.get(baseline) ?? 0));
    }
  });
  pdfium.FPDFText_ClosePage(text);
  document.close();
  assert.equal(rightEdges.size, linesOf(block).length + 1);
  for (const right of rightEdges.values()) {
    assert.ok(Math.abs(right - (PAGE.width - PAGE.side)) < 2.5, `a line ends at ${right}`);
  }
});

test('letters stay joined where the ink changes inside a word', () => {
  const outlinesOf = (...texts) => {
    const runs = texts.map((text, at) => ({ style: at ? 'quran' : 'plain', text }));
    const [{ pieces }] = linesOf({ kind: 'paragraph', runs });
    return pieces.flatMap(({ shaped }) => shaped.glyphs.map(({ parts }) => parts[0].id));
  };
  assert.deepEqual(outlinesOf('ف', 'تفتح'), outlinesOf('فتفتح'));
});

test('the PDF carries the labels, outline, title and direction, on pages of one size', async () => {
  const { pdf, content } = await typeset(BODY);
  const { labels, contents } = readPdf(Buffer.from(pdf));
  assert.deepEqual({ labels, contents }, { labels: content.labels, contents: content.contents });
  const document = await PDFDocument.load(pdf);
  assert.equal(document.getTitle(), work.titleArabic);
  assert.equal(document.catalog.getViewerPreferences().getReadingDirection(), 'R2L');
  assert.equal(
    new Set(document.getPages().map((page) => `${page.getWidth()} ${page.getHeight()}`)).size,
    1,
  );
});

test('the source page gives the edition, rights line, credit and licence', async () => {
  const { content } = await typeset(BODY);
  for (const fact of [
    work.edition,
    work.rightsNotice,
    work.credit,
    work.licence,
    'digital transcription',
  ]) {
    assert.ok(textsOf(content)[1].includes(fact), fact);
  }
});

test('the same input gives the same bytes, whatever was typeset before and whenever', async (t) => {
  const { pdf } = await typeset(BODY);
  await typesetBlocks(MIXED);
  t.mock.timers.enable({ apis: ['Date'], now: 1e12 });
  assert.deepEqual((await typeset(BODY)).pdf, pdf);
});

test("text that looks like a PDF's operators stays text", async () => {
  const text = 'a)]TJ ET (b \\ <c> % d /F 9 Tf';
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

test("a receipt's fingerprint covers the readers, the typesetter and the index's encoder", () => {
  const { files, packages } = typesetterInputs();
  const code = [
    'publisher/text/openiti.js',
    'publisher/typeset/volumeFont.js',
    'src/utils/text/normalize.js',
    'src/utils/volumeIndex/encode.js',
  ];
  for (const file of code) assert.ok(files.includes(file), file);
  for (const name of ['fflate', 'harfbuzzjs', '@expo-google-fonts/amiri'])
    assert.ok(packages.includes(name), name);
  assert.ok(!files.some((file) => file.startsWith('publisher/works')));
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

test('PDFium keeps the order of a page that has one short line in several inks', async () => {
  const { pdf, content } = await typeset('# ذهب الولد * ( * الطريق * ) * PageV01P001');
  const { pages } = readPdf(Buffer.from(pdf), { topMargin: PAGE.top });
  assert.deepEqual(wordsIn(pages[2]), wordsIn(textsOf(content)[2]));
});

test('a line never ends in a lone "and"', () => {
  const block = plainBlock('paragraph', prose(120).replaceAll(' ', ' وَ '));
  const lines = linesOf(block).map(({ start, end }) => blockText(block).slice(start, end));
  assert.deepEqual(
    lines.filter((line) => line.endsWith(' وَ')),
    [],
  );
  assert.equal(lines.join(' '), blockText(block));
});
