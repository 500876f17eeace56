import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { removeFromCatalog } from '../../../publisher/catalog.js';
import checkBook from '../../../publisher/check/checkBook.js';
import { readCatalog, volumeFile } from '../../../publisher/libraryFolder.js';
import { readIndex } from '../../../publisher/readIndex.js';
import { publishWorks } from '../../../publisher/publishWorks.js';
import { publishStarterShelf } from '../../../publisher/starter.js';
import { runInWorkers } from '../../../publisher/workers.js';
import { STARTER_WORKS } from '../../../publisher/works.js';
import { parseCatalog } from '../../../src/utils/library/catalog.js';
import { markdown, prose, scratchFolder, sourceServer, workNamed } from './support.js';

async function setUp(t) {
  const server = await sourceServer(t);
  const libraryDir = await scratchFolder(t);
  const lines = [];
  const pinnedWork = (id, words = 400) => {
    const source = markdown(
      `### | ${id}\n# ${prose(words)} PageV01P001\n# ${prose(20)} PageV02P001`,
    );
    return workNamed(id, { files: [server.pin(`${id}.txt`, source)] });
  };
  return {
    ...server,
    libraryDir,
    lines,
    pinnedWork,
    publish: (works) => publishWorks(works, { libraryDir, workers: 2 }),
    start: (works) => publishStarterShelf({ libraryDir, works, log: (line) => lines.push(line) }),
    listedIds: async () => (await readCatalog(libraryDir)).map((book) => book.id).sort(),
    fileCount: async () => (await readdir(path.join(libraryDir, 'volumes'))).length,
  };
}

test('downloaded works become a catalog that the app reads and that matches its files', async (t) => {
  const { pinnedWork, publish, libraryDir } = await setUp(t);
  const work = pinnedWork('first');
  await publish([work]);
  const [book] = parseCatalog(await readCatalog(libraryDir));
  assert.deepEqual(
    book.volumes.map((volume) => volume.id),
    ['first-1', 'first-2'],
  );
  assert.equal(await checkBook({ book, work, libraryDir }), 420);

  await writeFile(volumeFile(libraryDir, book.volumes[0].remoteKey), 'other bytes');
  await assert.rejects(checkBook({ book, work, libraryDir }), /size or checksum/);
});

test('a bad work is reported, stops no other and keeps its earlier entry', async (t) => {
  const { pinnedWork, publish, files, listedIds } = await setUp(t);
  await publish([pinnedWork('bad')]);
  const works = [pinnedWork('bad', 500), pinnedWork('good')];
  files.delete('bad.txt');
  const failures = (await publish(works)).filter((outcome) => outcome.error);
  assert.deepEqual(
    failures.map(({ id }) => id),
    ['bad'],
  );
  assert.match(failures[0].error.message, /status 404/);
  assert.deepEqual(await listedIds(), ['bad', 'good']);
});

test('a run that stopped before its catalog is carried on, and a lost file is made again', async (t) => {
  const { pinnedWork, publish, libraryDir } = await setUp(t);
  const works = [pinnedWork('first'), pinnedWork('other')];
  await publish(works);
  const catalog = await readCatalog(libraryDir);
  await rm(path.join(libraryDir, 'catalog.json'));
  await rm(volumeFile(libraryDir, catalog[1].volumes[0].remoteKey));

  assert.deepEqual(
    (await publish(works)).map((outcome) => outcome.unchanged),
    [true, false],
  );
  assert.deepEqual(await readCatalog(libraryDir), catalog);
});

test("a changed volume's old files stay for one more run, and a withdrawn book's go", async (t) => {
  const { pinnedWork, publish, libraryDir, fileCount, listedIds } = await setUp(t);
  await publish([pinnedWork('first')]);
  const changed = pinnedWork('first', 500);
  await publish([changed]);
  assert.equal(await fileCount(), 6);
  await publish([changed]);
  assert.equal(await fileCount(), 4);
  await removeFromCatalog(libraryDir, ['first']);
  assert.deepEqual([await listedIds(), await fileCount()], [[], 0]);
});

test('a damaged catalog is reported and not overwritten', async (t) => {
  const { pinnedWork, publish, libraryDir } = await setUp(t);
  const file = path.join(libraryDir, 'catalog.json');
  await writeFile(file, '[{"id":');
  await assert.rejects(publish([pinnedWork('first')]), /catalog\.json cannot be read/);
  assert.equal(await readFile(file, 'utf8'), '[{"id":');
});

test('a worker that dies costs only its own item', async () => {
  const moduleUrl = new URL(
    'data:text/javascript,export default (id) => { if (id === "b") process.exit(1); }',
  );
  const items = ['a', 'b', 'c'].map((id) => ({ id }));
  const outcomes = await runInWorkers(items, { moduleUrl, workers: 1 }, ({ id }, run) => run(id));
  assert.deepEqual(
    outcomes.map(({ error }) => Boolean(error)),
    [false, true, false],
  );
});

test('the starter shelf has a Shia and a Sunni work of each category', () => {
  assert.equal(new Set(STARTER_WORKS.map((work) => `${work.category} ${work.tradition}`)).size, 10);
  assert.ok(STARTER_WORKS.some((work) => work.id === 'al-istibsar'));
});

test('with no sources the shelf is the Quran, until sources can be had', async (t) => {
  const { pinnedWork, start, files, lines, listedIds, libraryDir } = await setUp(t);
  const work = pinnedWork('first');
  files.clear();
  await start([work]);
  assert.deepEqual(await listedIds(), ['quran-arabic', 'quran-english', 'quran-urdu']);
  assert.equal(lines.length, 1);
  assert.match(lines[0], /Quran.*status 404/);
  for (const { volumes } of parseCatalog(await readCatalog(libraryDir))) {
    const indexes = await Promise.all(
      volumes.map(({ index }) => readFile(volumeFile(libraryDir, index.remoteKey)).then(readIndex)),
    );
    assert.equal(indexes.flatMap((index) => index.contents).length, 114);
  }

  await start([pinnedWork('first')]);
  assert.deepEqual(await listedIds(), ['first']);
});

test('a library that has books is left alone, with nothing fetched', async (t) => {
  const { pinnedWork, publish, start, requests, lines, listedIds } = await setUp(t);
  await publish([pinnedWork('first')]);
  await start([pinnedWork('other')]);
  assert.deepEqual([await listedIds(), requests, lines], [['first'], ['first.txt'], []]);
});

test('a partly fetched shelf is completed by a later start, and only once', async (t) => {
  const { pinnedWork, start, files, lines, listedIds, libraryDir } = await setUp(t);
  const works = [pinnedWork('first'), pinnedWork('other')];
  files.delete('other.txt');
  await start(works);
  await start(works);
  assert.deepEqual(await listedIds(), ['first']);
  assert.match(lines.at(-1), /other is left out until the next start.*status 404/);

  pinnedWork('other');
  await start(works);
  assert.deepEqual(await listedIds(), ['first', 'other']);

  await removeFromCatalog(libraryDir, ['other']);
  await start(works);
  assert.deepEqual(await listedIds(), ['first']);
});

test('a start does not bring back a starter work that was withdrawn', async (t) => {
  const { pinnedWork, start, listedIds, libraryDir } = await setUp(t);
  await start([pinnedWork('first')]);
  await removeFromCatalog(libraryDir, ['first']);
  await start([pinnedWork('first')]);
  assert.deepEqual(await listedIds(), []);
});
