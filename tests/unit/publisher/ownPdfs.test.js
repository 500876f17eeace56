import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readCatalog, volumeFile } from '../../../publisher/libraryFolder.js';
import { readIndex } from '../../../publisher/readIndex.js';
import { readMetadata } from '../../../publisher/own/metadata.js';
import { numberVolumes } from '../../../publisher/own/volumeNumbers.js';
import { sha256Of } from '../../../publisher/files.js';
import { addNavigation } from '../../../publisher/typeset/navigation.js';
import { ROOT } from '../../../scripts/paths.js';
import { parseCatalog } from '../../../src/utils/library/catalog.js';
import { numberedPdf } from '../../support/library.js';
import { lockedPdf } from '../../support/pdfs.js';
import { scratchFolder } from './support.js';

const METADATA =
  'title: A Book\nauthor: Someone\ncategory: hadith\ntradition: sunni\nlanguage: ar\n';
const facts = (text, folder = 'A Book') => readMetadata(Buffer.from(text), folder);

test('metadata is read as people type it', () => {
  const typed =
    '\ufeffTitle:\u00a01001\r\n\r\nAuthor:  Someone \r\nCategory: Hadith\rTradition: SUNNI\r\nLanguage: AR\r\nTitle Arabic: كتاب\r\nDied: ٢٥٦\r\nLicense: CC0\r\nEdition:\r\n';
  assert.deepEqual(facts(typed, "Ma'ānī_2"), {
    id: 'maani-2',
    title: '1001',
    author: 'Someone',
    category: 'hadith',
    tradition: 'sunni',
    language: 'ar',
    titleArabic: 'كتاب',
    died: 256,
    licence: 'CC0',
  });
});

test('a mistake in the metadata is named with its cause', () => {
  const mistakes = [
    [METADATA.replace('hadith', 'fiqh'), /"category" is "fiqh", not one of tafseer/],
    [METADATA.replace('author', 'auther'), /"author" is missing.*"auther" is not a field/],
    [METADATA.replace('A Book', 'A Book: Part'), /line 1.*quote a value/],
    [`${METADATA}Title: Other`, /"title" is given twice/],
    [`${METADATA}died: 870 CE`, /"died" must be a Hijri year/],
    [`${METADATA}id: ../up`, /"id" may hold only/],
    [Buffer.from(`\ufeff${METADATA}`, 'utf16le'), /save it as UTF-8/],
    ['', /one "field: value" a line/],
  ];
  for (const [text, cause] of mistakes) assert.throws(() => facts(text), cause);
  assert.throws(() => facts(METADATA, 'كتاب 2'), /"id" is missing/);
});

test('file names give volumes the order and numbers that people mean', () => {
  const numbered = (...names) =>
    numberVolumes(names)
      .map(({ name, number }) => `${number}=${name}`)
      .join();
  assert.equal(
    numbered('Vol 10.PDF', 'vol_2.pdf', 'vol01.pdf'),
    '1=vol01.pdf,2=vol_2.pdf,10=Vol 10.PDF',
  );
  assert.equal(numbered('جزء ١٠.pdf', 'جزء ۲.pdf'), '2=جزء ۲.pdf,10=جزء ١٠.pdf');
  assert.equal(
    numbered('1985 2 of 3.pdf', '1984 1 of 3.pdf'),
    '1=1984 1 of 3.pdf,2=1985 2 of 3.pdf',
  );
  assert.equal(numbered('v_10.pdf', 'v 2.pdf', 'Intro.pdf'), '1=Intro.pdf,2=v 2.pdf,3=v_10.pdf');
});

async function setUp(t, files) {
  const [root, libraryDir] = [await scratchFolder(t), await scratchFolder(t)];
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(root, name)), { recursive: true });
    await writeFile(path.join(root, name), content);
  }
  const run = (...args) =>
    new Promise((resolve) => {
      const command = [path.join(ROOT, 'publisher/library.js'), ...args];
      const env = { ...process.env, LIBRARY_DIR: libraryDir };
      execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stderr }),
      );
    });
  return { root, libraryDir, run };
}

test('a folder of PDFs is published unchanged, with its outline, labels and text', async (t) => {
  const navigation = { labels: [null, '7'], contents: [{ title: 'باب', page: 2, level: 1 }] };
  const pdf = await numberedPdf(2, (document) =>
    addNavigation(document, { title: 'a', author: 'b', ...navigation }),
  );
  const { root, libraryDir, run } = await setUp(t, {
    'My Book/book.yaml': METADATA,
    'My Book/vol 10.PDF': await numberedPdf(3),
    'My Book/vol ٢.pdf': pdf,
    'My Book/._vol 10.PDF': 'left by macOS',
  });
  assert.equal((await run('--pdfs', root)).code, 0);

  const [{ volumes }] = parseCatalog(await readCatalog(libraryDir));
  assert.deepEqual(
    volumes.map(({ id, pageCount }) => [id, pageCount]),
    [
      ['my-book-2', 2],
      ['my-book-10', 3],
    ],
  );
  assert.equal(volumes[0].sha256, sha256Of(pdf));
  const { version, labels, contents, pages } = await readIndex(
    await readFile(volumeFile(libraryDir, volumes[0].index.remoteKey)),
  );
  assert.deepEqual(
    { version, labels, contents, pages },
    { version: 2, ...navigation, pages: ['Page 1', 'Page 2'] },
  );
  assert.equal((await run('--check')).code, 0);
});

test('each faulty file or folder is named, and the other books are published', async (t) => {
  const pdf = await numberedPdf(2);
  const { root, libraryDir, run } = await setUp(t, {
    'bad/book.yaml': METADATA,
    'bad/1.pdf': pdf.subarray(0, 200),
    'bad/2.pdf': await lockedPdf(),
    'bare/1.pdf': pdf,
    'good/book.yml': METADATA,
    'good/1.pdf': pdf,
    'taken/book.yaml': `${METADATA}id: al-istibsar`,
    'taken/1.pdf': pdf,
  });
  const { code, stderr } = await run('--pdfs', root);
  assert.equal(code, 1);
  assert.match(stderr, /bad failed: 1\.pdf: it is damaged.*2\.pdf: it needs a password/);
  assert.match(stderr, /bare failed: it has no book\.yaml/);
  assert.match(stderr, /taken failed: another book has the id "al-istibsar"/);
  assert.deepEqual(
    (await readCatalog(libraryDir)).map((book) => book.id),
    ['good'],
  );
});

test('a mistyped command says what is wrong', async (t) => {
  const { run } = await setUp(t, {});
  assert.match((await run('no-such-work')).stderr, /There is no work "no-such-work"/);
  assert.match((await run('--remove', 'other')).stderr, /no book "other"/);
  assert.match((await run('--pdfs', 'no-such-folder')).stderr, /no-such-folder/);
});
