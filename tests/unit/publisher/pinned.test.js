import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { readPinned, SourceUnavailableError } from '../../../publisher/pinned.js';
import { sourceServer } from './support.js';

const unavailable = (cause) => (error) =>
  error instanceof SourceUnavailableError && cause.test(error.message);

test('a source is downloaded from its address once, then read from the cache', async (t) => {
  const { pin, requests } = await sourceServer(t);
  delete process.env.SOURCES_MIRROR;
  const source = pin('a.txt', 'some text');
  assert.equal(String(await readPinned(source)), 'some text');
  assert.equal(String(await readPinned(source)), 'some text');
  assert.deepEqual(requests, ['a.txt']);
});

test('a local copy, plain or gzipped, needs no download', async (t) => {
  const { pin, requests } = await sourceServer(t);
  await writeFile(path.join(process.env.SOURCES_DIR, 'a.txt'), 'first');
  await writeFile(path.join(process.env.SOURCES_DIR, 'b.txt.gz'), gzipSync('second'));
  assert.equal(String(await readPinned(pin('a.txt', 'first'))), 'first');
  assert.equal(String(await readPinned(pin('b.txt', 'second'))), 'second');
  assert.deepEqual(requests, []);
});

test('a damaged local copy is named', async (t) => {
  const { pin } = await sourceServer(t);
  await writeFile(path.join(process.env.SOURCES_DIR, 'a.txt'), 'other');
  await writeFile(path.join(process.env.SOURCES_DIR, 'b.txt.gz'), 'not gzip');
  await assert.rejects(readPinned(pin('a.txt', 'first')), unavailable(/a\.txt.*checksum/));
  await assert.rejects(readPinned(pin('b.txt', 'second')), unavailable(/b\.txt\.gz/));
});

test('a damaged cache is downloaded again', async (t) => {
  const { pin } = await sourceServer(t);
  const source = pin('a.txt', 'some text');
  await writeFile(path.join(process.env.SOURCES_CACHE, source.sha256), 'some');
  assert.equal(String(await readPinned(source)), 'some text');
});

const BAD_ANSWERS = {
  'a missing file': [undefined, /status 404/],
  'other content': ['SOME TEXT', /checksum/],
  'more than the pinned size': ['some text and more', /larger than pinned/],
  'a dropped connection': [
    (response) => response.write('some', () => response.destroy()),
    /downloaded/,
  ],
  silence: [() => {}, /no answer/],
};
for (const [name, [answer, cause]] of Object.entries(BAD_ANSWERS)) {
  test(`${name} is refused, and nothing is cached`, async (t) => {
    const { pin, files } = await sourceServer(t);
    const source = pin('a.txt', 'some text');
    files.set('a.txt', answer);
    await assert.rejects(readPinned(source), unavailable(cause));
    assert.deepEqual(await readdir(process.env.SOURCES_CACHE), []);
  });
}
