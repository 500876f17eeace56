import assert from 'node:assert/strict';
import { readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readCatalog, volumeFile } from '../../../publisher/libraryFolder.js';
import { readIndex } from '../../../publisher/readIndex.js';
import { readMetadata } from '../../../publisher/own/metadata.js';
import { numberVolumes } from '../../../publisher/own/volumeNumbers.js';
import { sha256Of } from '../../../publisher/files.js';
import { addNavigation } from '../../../publisher/typeset/navigation.js';
import { parseCatalog } from '../../../src/utils/library/catalog.js';
import { numberedPdf } from '../../support/library.js';
import { lockedPdf } from '../../support/pdfs.js';
import { METADATA, setUp } from './operator.js';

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

test('text that YAML would cut short is refused, with the line to write', () => {
  for (const title of ['Majalis #3', 'Majalis # 3', "'Uyun Akhbar", '!Ya Husayn', '[Sharh] X']) {
    const advice = `title: ${JSON.stringify(title)}`;
    assert.throws(
      () => facts(METADATA.replace('A Book', title).replace('Someone', "al-Shafi'")),
      ({ message }) => message.startsWith('line 1 ') && message.endsWith(advice),
    );
    assert.equal(facts(METADATA.replace('title: A Book', advice)).title, title);
  }
  const commented = METADATA.replace('A Book', "'A Book' # short").replace('hadith', 'hadith # !');
  assert.deepEqual(facts(commented.replace('Someone', 'Someone  # checked')), facts(METADATA));
  assert.deepEqual(facts(`${METADATA}Volumes:\n\tمقدمة.pdf: ٠`).volumes, { 'مقدمة.pdf': 0 });
  for (const volumes of [' 3', '\n  0: intro.pdf', '\n  - intro.pdf']) {
    assert.throws(() => facts(`${METADATA}volumes:${volumes}`), /an indented line for each file/);
  }
});

function numbersOf(names, options) {
  const files = names.map((name) => ({ name: `${name}.pdf`, sha256: name, pageCount: 100 }));
  const numbered = numberVolumes(files, options);
  return names.map((name) => numbered.find((file) => file.sha256 === name).number);
}

test('a number that a file name states is kept', () => {
  const sets = [
    { 'Vol 10': 10, vol_2: 2, vol01: 1 },
    { 'جزء ١٠': 10, 'جزء ۲': 2 },
    { '1985 2 of 3': 2, '1984 1 of 3': 1 },
    { 'الجزء الأول': 1, 'الجزء الثاني': 2, 'الجزء الثالث': 3 },
    { 'المجلد الحادي عشر': 11, 'المجلد الثانى والعشرون': 22, 'المجلد العشرون': 20 },
    { 'جلد اول': 1, 'جلد دوم': 2, 'جلد سوم': 3, 'جلد چہارم': 4, 'جلد بیست و یکم': 21 },
    { 'پہلی جلد': 1, 'تیسری جلد': 3 },
    { 'vol I': 1, 'vol II': 2, 'vol IV': 4, 'vol V': 5, 'vol IX': 9 },
    { 'Tarikh-i Tabari II': 2, 'Tarikh-i Tabari V': 5 },
    { '40 Hadith 1': 1, '40 Hadith 3': 3 },
    { '2nd volume': 2, 'Volume Three': 3, v4: 4 },
    { '40 Hadith': 1 },
    { 'The Three Principles 2019': 1 },
    { 'Sahifa 3 vol 2 part 1': 2 },
    { '02': 2 },
    { 7: 7 },
  ];
  for (const set of sets) assert.deepEqual(numbersOf(Object.keys(set)), Object.values(set));
});

test('where a number would be a guess, the run stops and says how to state it', () => {
  const unclear = [
    [['01', '01p', '02'], /volumes:\n {2}"01.pdf": NUMBER\n {2}"01p.pdf": NUMBER\nAn/],
    [['v_10', 'v 2', 'Intro'], /Error: Intro.pdf states no clear volume number\. Add to book.yaml/],
    [['salat', 'zakat'], /salat.pdf states no/],
    [['14 Masoomeen'], /states no clear/],
  ];
  for (const [names, advice] of unclear) assert.throws(() => numbersOf(names), advice);
  assert.deepEqual(numbersOf(['01', '01p', '02'], { stated: { '01P.pdf': 0 } }), [1, 0, 2]);
});

test('a volume that was published in natural order keeps that number, and is not replaced by its neighbour', () => {
  const known = ['01', '01p', '02'].map((sha256, at) => ({
    id: `book-${at + 1}`,
    number: at + 1,
    sha256,
    pageCount: at === 1 ? 12 : 100,
  }));
  assert.deepEqual(numbersOf(['01', '01p', '02'], { known }), [1, 2, 3]);
  assert.throws(() => numbersOf(['02 corrected'], { known }), /would replace volume 2/);
  assert.throws(
    () => numbersOf(['02'], { known, stated: { '02.pdf': 5 } }),
    /published as volume 3, not 5.*--remove book-3/,
  );
});

test('a folder of PDFs is published unchanged, with its outline, labels and text', async (t) => {
  const navigation = { labels: [null, '7'], contents: [{ title: 'باب', page: 2, level: 1 }] };
  const pdf = await numberedPdf(2, (document) =>
    addNavigation(document, { title: 'a', author: 'b', ...navigation }),
  );
  const { root, libraryDir, run } = await setUp(t, {
    'My Book/book.yaml': METADATA.replace('language: ar', 'language: en'),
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
  await symlink('nowhere', path.join(root, 'gone'));
  await symlink('nowhere', path.join(root, 'bad/3.pdf'));
  const { code, stderr } = await run('--pdfs', root);
  assert.match(stderr, /gone failed: it does not exist, or is a link/);
  assert.match(stderr, /3\.pdf: it does not exist, or is a link/);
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
  assert.match((await run('--pdfs', 'no-such-folder')).stderr, /no-such-folder.*does not exist/);
});
