import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { PDFName } from '@cantoo/pdf-lib';
import { removeFromCatalog, restore } from '../../../publisher/catalog.js';
import { checkLibrary } from '../../../publisher/check/checkLibrary.js';
import { sha256Of } from '../../../publisher/files.js';
import { readCatalog, volumeFile, writeCatalog } from '../../../publisher/libraryFolder.js';
import { numberedPdf } from '../../support/library.js';
import { METADATA, setUp } from './operator.js';

const [one, two, corrected, intro] = await Promise.all([1, 2, 3, 9].map((n) => numberedPdf(n)));

async function published(t) {
  const library = await setUp(t);
  await library.publish({ '1.pdf': one, '2.pdf': two });
  async function assertHolds(pdfs) {
    assert.deepEqual(
      (await library.volumes()).map(({ id, sha256 }) => [id, sha256]),
      Object.entries(pdfs).map(([number, pdf]) => [`book-${number}`, sha256Of(pdf)]),
    );
  }
  const stored = () => readdir(path.join(library.libraryDir, 'volumes'));
  return { ...library, assertHolds, stored };
}

for (const hasLedger of [true, false]) {
  const kind = hasLedger ? 'a library' : 'a library that has only its catalog';
  async function library(t) {
    const made = await published(t);
    if (!hasLedger) await rm(path.join(made.libraryDir, '.ledger.json'));
    return made;
  }

  test(`in ${kind}, one corrected volume leaves the others alone`, async (t) => {
    const { publish, assertHolds, libraryDir, stored } = await library(t);
    await publish({ '2.pdf': corrected });
    await publish({ '2.pdf': corrected });
    await assertHolds({ 1: one, 2: corrected });
    assert.equal((await stored()).length, 4);
    assert.equal((await checkLibrary([], { libraryDir }))[0].error, undefined);
  });

  test(`in ${kind}, an added or a renamed file renumbers nothing`, async (t) => {
    const { publish, assertHolds } = await library(t);
    const files = { 'intro.pdf': intro, '1.pdf': one, '2.pdf': two };
    assert.match((await publish(files)).error.message, /volumes:\n {2}"intro.pdf": NUMBER/);
    const shifted = { '1.pdf': intro, '2.pdf': one, '3.pdf': two };
    assert.match((await publish(shifted)).error.message, /1\.pdf/);
    await publish({ 'vol 7.pdf': one, 'a.pdf': two });
    await assertHolds({ 1: one, 2: two });

    await publish({ 'a.pdf': corrected });
    await publish({ 'intro.pdf': intro, 'book.yaml': `${METADATA}volumes:\n  intro.pdf: 0` });
    await assertHolds({ 0: intro, 1: one, 2: corrected });
  });

  test(`in ${kind}, another book in a folder of the same name is refused`, async (t) => {
    const { publish, assertHolds, libraryDir } = await library(t);
    const retitled = { 'book.yaml': METADATA.replace('A Book', 'Another') };
    const { error } = await publish({ ...retitled, '1.pdf': corrected });
    assert.match(error.message, /belongs to "A Book".*Set another "id"/);
    await publish({ ...retitled, '1.pdf': one });
    await assertHolds({ 1: one, 2: two });
    assert.equal((await readCatalog(libraryDir))[0].title, 'Another');
  });

  test(`in ${kind}, what is removed stays away until it is restored`, async (t) => {
    const { publish, assertHolds, libraryDir, stored } = await library(t);
    const files = { '1.pdf': one, 'renamed 5.pdf': two };
    await removeFromCatalog(libraryDir, ['book-2']);
    await publish(files);
    await assertHolds({ 1: one });
    await removeFromCatalog(libraryDir, ['book']);
    await publish(files);
    await assertHolds({});
    assert.deepEqual(await stored(), []);
    await restore(libraryDir, ['book', 'book-2']);
    await publish(files);
    await assertHolds({ 1: one, 2: two });
  });
}

test('wrong numbers can be put right on request', async (t) => {
  const { publish, assertHolds, libraryDir } = await published(t);
  const files = { '1.pdf': one, '2.pdf': two };
  const stated = { ...files, 'book.yaml': `${METADATA}volumes:\n  1.pdf: 2\n  2.pdf: 5` };
  assert.match((await publish(stated)).error.message, /--remove book-1, then --restore/);
  await removeFromCatalog(libraryDir, ['book-1', 'book-2']);
  await restore(libraryDir, ['book-1', 'book-2']);
  await publish(stated);
  await publish(files);
  await assertHolds({ 2: one, 5: two });
});

test('a run ends by naming the works whose rights need clearing, which can be withdrawn for good', async (t) => {
  const { libraryDir, root, run } = await setUp(t, { 'book.yaml': METADATA, '1.pdf': one });
  const ids = ['usul-al-kafi', 'sahih-muslim', 'al-istibsar'];
  await writeCatalog(
    libraryDir,
    ids.map((id) => ({ id, volumes: [{ id: `${id}-1` }] })),
  );
  const named = async (...args) => /--remove (.*)\n$/.exec((await run(...args)).stdout)[1];
  assert.deepEqual((await named('--pdfs', root)).split(' ').sort(), ids.slice(0, 2).sort());
  assert.equal(await named('--remove', 'usul-al-kafi'), 'sahih-muslim');
  assert.match((await run('usul-al-kafi')).stderr, /withdrawn.*--restore usul-al-kafi/);
});

test('what failed and interrupted runs stored is cleared away, and no file of the operator’s', async (t) => {
  const { publish, libraryDir, stored } = await published(t);
  const before = await stored();
  const theirs = ['by-hand.pdf', 'unlisted-1.0123456789ab.pdf'];
  const left = [`.${randomUUID()}.partial`, 'al-istibsar-1.0123456789ab.pdf'];
  for (const name of [...theirs, ...left]) await writeFile(volumeFile(libraryDir, name), 'bytes');
  const torn = await numberedPdf(2, (document) =>
    document.catalog.Pages().set(PDFName.of('Count'), document.context.obj(3)),
  );
  const other = `${METADATA}id: other`;
  const { error } = await publish({ 'book.yaml': other, '1.pdf': intro, '2.pdf': torn });
  assert.match(error.message, /2\.pdf: its page 3 is damaged/);
  assert.deepEqual(await stored(), [...before, ...theirs].sort());
});

test('one run at a time writes to a library, and a killed one holds nothing', async (t) => {
  const { libraryDir, root, run } = await setUp(t, { 'book.yaml': METADATA, '1.pdf': one });
  await writeFile(path.join(libraryDir, '.lock'), String(process.pid));
  assert.match((await run('--pdfs', root)).stderr, /Another run is publishing/);
  await writeFile(path.join(libraryDir, '.lock'), String(2 ** 30));
  assert.equal((await run('--pdfs', root)).code, 0);
});

test('a catalog is read with a byte order mark, and refused in another encoding', async (t) => {
  const { publish, assertHolds, libraryDir } = await published(t);
  const file = path.join(libraryDir, 'catalog.json');
  const text = await readFile(file, 'utf8');
  await writeFile(file, `\ufeff${text}`);
  await publish({ '3.pdf': intro });
  await assertHolds({ 1: one, 2: two, 3: intro });

  const windows1256 = Buffer.from(text.replace('A Book', '\xdf\xca\xc7\xc8'), 'latin1');
  await writeFile(file, windows1256);
  await assert.rejects(publish({ '3.pdf': intro }), /save it as UTF-8/);
  assert.deepEqual(await readFile(file), windows1256);
});

test('the check names whatever the app would skip or drop', async (t) => {
  const { libraryDir } = await published(t);
  const [book] = await readCatalog(libraryDir);
  const [volume] = book.volumes;
  const withVolume = (fields) => ({ volumes: [{ ...volume, ...fields }] });
  const faults = [
    [{ category: 'tafsir' }, /skips the book: "category" is "tafsir", not one of .*tafseer/],
    [{ title: undefined }, /"title" is missing/],
    [{ title: '\ufffd\ufffd' }, /garbled/],
    [{ died: '460 AH' }, /ignores "died"/],
    [{ volumes: [] }, /no volumes/],
    [{ volumes: [volume, volume] }, /all but the first with the id "book-1"/],
    [withVolume({ sizeBytes: '1 MB' }), /skips volume 1: "sizeBytes" is "1 MB"/],
    [withVolume({ index: { remoteKey: 'a' } }), /ignores "index" of volume 1/],
    [withVolume({ remoteKey: 'lost.pdf' }), /volumes\/lost\.pdf is missing/],
    [withVolume({ sha256: volume.sha256.toUpperCase(), pageCount: '1', bookId: undefined }), /^$/],
  ];
  for (const [fields, cause] of faults) {
    await writeCatalog(libraryDir, [{ ...book, ...fields }]);
    const [{ error }] = await checkLibrary([], { libraryDir });
    assert.match(error?.message ?? '', cause);
  }
});
