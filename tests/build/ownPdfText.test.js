import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import { chromium } from '@playwright/test';
import { volumeFile } from '../../publisher/libraryFolder.js';
import { readIndex } from '../../publisher/readIndex.js';
import { launchOptions } from '../../scripts/chromium.js';
import { SHARED_DIR } from '../../scripts/paths.js';
import { blockText } from '../../src/utils/volumeIndex/blocks.js';
import { numberedPdf } from '../support/library.js';
import { reportsOf } from '../support/searching.js';
import { METADATA, setUp } from '../unit/publisher/operator.js';
import { prose } from '../unit/publisher/support.js';

const FONTS = {
  Amiri: '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf',
  Nastaliq: '@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf',
};
const VOWELLED = 'الْحَمْدُ لِلَّهِ رَبِّ الْعَالَمِينَ';

const browser = await chromium.launch(launchOptions);
after(() => browser.close());

async function printed(body, font = FONTS.Amiri, options = {}) {
  const data = await readFile(new URL(import.meta.resolve(font)), 'base64');
  const page = await browser.newPage();
  await page.setContent(
    `<style>@font-face { font-family: Book; src: url(data:font/ttf;base64,${data}) }</style>
     <body dir="rtl" style="font: 18px Book">${body}`,
  );
  await page.evaluate('document.fonts.ready');
  return page.pdf({ format: 'A5', ...options });
}

async function indexOf(t, pdf, language = 'ar') {
  const { publish, libraryDir } = await setUp(t);
  const metadata = METADATA.replace('language: ar', `language: ${language}`);
  const { book, files, error } = await publish({ '1.pdf': pdf, 'book.yaml': metadata });
  assert.ifError(error);
  const bytes = await readFile(volumeFile(libraryDir, book.volumes[0].index.remoteKey));
  async function search(text) {
    const { found, skipped } = (await reportsOf({ bytes }, text)).at(-1);
    return { pages: found[0]?.counts.exact ?? 0, problem: skipped[0]?.problem };
  }
  return { ...(await readIndex(bytes)), search, report: files[0].name };
}

for (const [name, font] of Object.entries(FONTS)) {
  test(`a page that a browser printed in ${name} gives its very words, as paragraphs`, async (t) => {
    const texts = ['قال الشيخ رحمه الله', VOWELLED, `${prose(60)}.`, 'توفي (سنة 460) في الإسلام'];
    const body = `<h1>باب السوق</h1>${texts.map((text) => `<p>${text}</p>`).join('')}`;
    const { blocks, search } = await indexOf(t, await printed(body, font));
    assert.deepEqual(
      blocks.flat().map((block) => [block.kind, blockText(block)]),
      [['heading', 'باب السوق'], ...texts.map((text) => ['paragraph', text])],
    );
    for (const query of ['رحمه الله', VOWELLED, 'الحمد لله رب العالمين']) {
      assert.deepEqual(await search(query), { pages: 1, problem: undefined });
    }
  });
}

test('a paragraph runs on over pages, past their heads and numbers', async (t) => {
  const pdf = await printed(`<p>${prose(1500)}</p>`, FONTS.Amiri, {
    margin: { top: '2cm', bottom: '2cm' },
    displayHeaderFooter: true,
    headerTemplate: '<p style="font-size: 9px">A running head</p>',
    footerTemplate: '<p style="font-size: 9px" class="pageNumber"></p>',
  });
  const { blocks, pages } = await indexOf(t, pdf);
  assert.ok(pages.length >= 4);
  assert.equal(pages.join(' '), prose(1500));
  assert.deepEqual(
    blocks.map((page) => page.map((block) => block.continues)),
    pages.map((_, at) => [at > 0]),
  );
});

test('text that cannot be put in order is reported as not searchable', async (t) => {
  const backwards = `<p><bdo dir="ltr">${prose(80)}</bdo></p>`;
  const whole = await indexOf(t, await printed(backwards));
  assert.deepEqual(await whole.search('السوق'), { pages: 0, problem: 'noText' });
  assert.match(whole.report, /cannot be searched/);

  const sound = `<p style="break-after: page">${VOWELLED} ${prose(120)}</p>`;
  const part = await indexOf(t, await printed(sound + backwards));
  assert.deepEqual(await part.search(VOWELLED), { pages: 1, problem: 'partText' });
  assert.deepEqual(await part.search('كلمة أخرى'), { pages: 0, problem: 'partText' });
  assert.match(part.report, /only in part/);

  const underLatinCodes = await indexOf(t, await numberedPdf(2), 'ur');
  assert.equal((await underLatinCodes.search('کتاب')).problem, 'noText');
});

test('an outline is whole though its names mix two encodings and its pages have no text', async (t) => {
  const pdf = await numberedPdf(6, (document) => {
    const { context, catalog } = document;
    const names = [PDFString.of('section.1'), PDFHexString.fromText('page.ژ')];
    const Names = names.flatMap((name, at) => [name, [document.getPage(at + 1).ref, 'Fit']]);
    const Kids = [context.register(context.obj({ Limits: names, Names }))];
    catalog.set(PDFName.of('Names'), context.obj({ Dests: { Kids } }));
    const Title = PDFHexString.fromText('باب');
    const First = context.register(context.obj({ Title, Dest: names[0] }));
    catalog.set(PDFName.of('Outlines'), context.obj({ First, Last: First }));
  });
  const { contents, pages } = await indexOf(t, pdf);
  assert.deepEqual([contents, pages.join('')], [[{ title: 'باب', page: 2, level: 1 }], '']);
});

const REAL = [
  // The file, its outline's entries, a phrase, and what a search for it reports.
  ['digital-ar-usul-thalatha', 0, 'رضي الله عنهم ورضوا عنه', true, 'partText'],
  ['digital-ar-arabic-book', 6, 'لا يعمل إلا باستخدام المحرك', true],
  ['digital-fa-lshort', 122, 'فایل ورودی را پردازش', true],
  ['digital-ur-nastaliq-prose', 0, 'ہے', false, 'noText'],
  ['digital-ur-three-fundamentals', 0, 'الله', false, 'noText'],
  ['scan-ur-madina-key', 0, 'الله', false, 'noText'],
  ['scan-ar-muqizah', 53, 'الله', false, 'noText'],
];
for (const [name, entries, phrase, isFound, problem] of REAL) {
  const file = path.join(SHARED_DIR, 'pdfs', `${name}.pdf`);
  const skip = !existsSync(file) && `${name}.pdf is not here`;
  test(`${name} gives its outline, and the truth about its text`, { skip }, async (t) => {
    const { contents, search } = await indexOf(t, await readFile(file));
    const result = await search(phrase);
    assert.deepEqual(
      [contents.length, result.pages > 0, result.problem],
      [entries, isFound, problem],
    );
  });
}
