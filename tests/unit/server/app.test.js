import assert from 'node:assert/strict';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createApp } from '../../../server/app.js';
import { listen } from '../../../server/listen.js';
import { writeLibrary } from '../../support/library.js';

const index = { version: 1, labels: [], contents: [], pages: ['word '.repeat(1000)] };
const volumes = [{ pageCount: 3, index }, ...Array(9).fill({ pageCount: 1 })];
const { dir, catalog } = await writeLibrary([{ id: 'book', volumes }]);
// A hidden parent folder must not make the files inside it count as hidden.
const webDir = path.join(dir, '.site/web');
await mkdir(webDir, { recursive: true });
await writeFile(path.join(webDir, 'index.html'), '<p>app</p>');
await writeFile(path.join(dir, 'private.txt'), 'private');
const server = await listen(createApp({ libraryDir: dir, webDir }));

after(async () => {
  await server.close();
  await rm(dir, { recursive: true });
});

const request = (address, headers) => fetch(server.url + address, { headers });

/** Sends a path as it is written, where fetch would tidy it first. */
const rawRequest = (address, headers) =>
  new Promise((resolve) => get(server.url, { path: address, headers }, resolve));

test('the catalog is compressed, and is not sent again while it is unchanged', async () => {
  const response = await request('/catalog.json', { 'Accept-Encoding': 'gzip' });
  assert.equal(response.headers.get('content-encoding'), 'gzip');
  assert.deepEqual(await response.json(), catalog);
  const again = await rawRequest('/catalog.json', {
    'If-None-Match': response.headers.get('etag'),
  });
  assert.equal(again.statusCode, 304);
});

for (const name of ['book-1.pdf', 'book-1.json']) {
  test(`a range of ${name} gives those bytes of the file`, async () => {
    const file = await readFile(path.join(dir, 'volumes', name));
    const response = await request(`/volumes/${name}`, {
      Range: 'bytes=100-',
      'Accept-Encoding': 'gzip',
    });
    assert.equal(response.status, 206);
    assert.equal(response.headers.get('content-encoding'), null);
    assert.equal(
      response.headers.get('content-range'),
      `bytes 100-${file.length - 1}/${file.length}`,
    );
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), file.subarray(100));
  });
}

test('a range past the end is refused with the size', async () => {
  const response = await request('/volumes/book-1.pdf', { Range: 'bytes=9999999-' });
  assert.equal(response.status, 416);
  assert.equal(response.headers.get('content-range'), `bytes */${catalog[0].volumes[0].sizeBytes}`);
});

test("a screen's address gives the app, and a missing file gives 404", async () => {
  assert.equal(await (await request('/read/book-1?page=2')).text(), '<p>app</p>');
  for (const address of ['/volumes/none.pdf', '/volumes/', '/_expo/none.js']) {
    assert.equal((await request(address)).status, 404, address);
  }
});

test('sighting adjustments are empty until the library publishes some', async () => {
  assert.deepEqual(await (await request('/hijri.json')).json(), []);
  await writeFile(path.join(dir, 'hijri.json'), '[{"monthKey":"1448-09","offsetDays":1}]');
  assert.deepEqual(await (await request('/hijri.json')).json(), [
    { monthKey: '1448-09', offsetDays: 1 },
  ]);
});

test('a mistake in the sightings is an error, so that apps keep their last copy', async () => {
  await writeFile(path.join(dir, 'hijri.json'), '[{"monthKey":"1448-9","offsetDays":1}]');
  const response = await request('/hijri.json');
  assert.equal(response.status, 500);
  assert.match((await response.json()).error, /entry 1, "monthKey"/);
});

test('nothing outside the served folders is sent, and nothing is logged', async (context) => {
  const logs = ['log', 'warn', 'error'].map((name) => context.mock.method(console, name));
  const addresses = [
    '/volumes/../private.txt',
    '/volumes/%2e%2e%2fprivate.txt',
    '/volumes/..%5cprivate.txt',
    '/../../private.txt',
    '/private.txt',
    '/volumes/%00',
    '/%E0%A4%A',
  ];
  for (const address of addresses) {
    const body = await text(await rawRequest(address));
    assert.ok(!body.includes('private') && !body.includes(dir), address);
  }
  assert.deepEqual(
    logs.map((log) => log.mock.callCount()),
    [0, 0, 0],
  );
});
