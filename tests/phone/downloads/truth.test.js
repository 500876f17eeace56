// What the screens say about storage, damage, updates and the catalog is so.
import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { refreshCatalog, useCatalog } from '../../../src/store/catalog';
import { checkVolume, useJobs } from '../../../src/store/downloads';
import { useShelf } from '../../../src/store/shelf';
import { hang, hurryTimers, LOGIN_PAGE, noise } from '../../support/downloadCases';
import { honestAnswer } from '../../support/faultServer';
import { sha256Of } from '../../support/library';
import { disk } from '../standins/fileSystem';
import { launchApp, restartApp } from '../support/app';
import { followAppState } from '../support/prayer';
import { serveLibrary, shelveLibrary } from '../support/shelf';
import { expectStatus, press } from '../support/volumeRow';

const index = { version: 1, labels: [], contents: [], pages: [] };
const bookOf = (id, count, fields) => ({
  id,
  volumes: Array.from({ length: count }, (_, at) => ({
    pageCount: 1,
    pdf: noise(100_000, `${id} ${at}`),
    ...fields,
  })),
});
const catalogRead = () =>
  waitFor(() =>
    expect(useCatalog.getState()).toMatchObject({ status: 'ready', refreshing: false }),
  );

function republish(server, volume, sizeBytes) {
  const bytes = noise(sizeBytes, `${volume.id}, revised`);
  server.files.delete(volume.remoteKey);
  Object.assign(volume, { remoteKey: `${volume.id}-2.pdf`, sha256: sha256Of(bytes), sizeBytes });
  server.files.set(volume.remoteKey, bytes);
}

let restoreTimers = () => {};
afterEach(() => restoreTimers());

test('storage counts a paused file, also after a restart', async () => {
  const server = await serveLibrary([bookOf('set', 1)]);
  server.faults.set('set-1.pdf', ({ honest }) => hang(honest, 60_000));
  await launchApp('/downloads');
  await press('download-library');
  await expectStatus('set-1', /^60 KB of/);
  await press('pause-set-1');
  await restartApp('/downloads');
  expect(await screen.findByText('60 KB of storage used')).toBeOnTheScreen();
  expect(screen.getByText(/60 KB in unfinished downloads/)).toBeOnTheScreen();
});

test('a volume stopped between its PDF and its index does not say Downloaded', async () => {
  const server = await serveLibrary([bookOf('set', 1, { index })]);
  const { remoteKey } = server.catalog[0].volumes[0].index;
  server.faults.set(remoteKey, ({ honest }) => hang(honest, 0));
  await launchApp('/book/set');
  await press('download-set-1');
  await waitFor(() => expect(server.requestsFor(remoteKey)).toHaveLength(1));
  await press('pause-set-1');
  await screen.findByTestId('read-set-1');
  await expectStatus('set-1', /^Paused · 100 KB of/);
  await press('cancel-set-1');
  await expectStatus('set-1', 'No contents list or search yet');
  server.faults.clear();
  await press('download-set-1');
  await expectStatus('set-1', 'Downloaded');
});

test('a PDF damaged at its full size is offered again', async () => {
  const server = await shelveLibrary([bookOf('set', 1)]);
  const path = disk.pathOf(`books/${server.catalog[0].volumes[0].sha256}.pdf`);
  writeFileSync(path, Buffer.alloc(100_000));
  await launchApp('/book/set');
  expect(await checkVolume('set-1')).toBe('pdf');
  await expectStatus('set-1', /stored file was damaged/);
  expect(screen.queryByTestId('read-set-1')).toBeNull();
  await press('download-set-1');
  await expectStatus('set-1', 'Downloaded');
  expect(readFileSync(path).equals(server.files.get('set-1.pdf'))).toBe(true);
});

test('a running app hears of a new book and an update, and the card shows it', async () => {
  const moveApp = followAppState();
  const server = await shelveLibrary([bookOf('set', 1), bookOf('later', 1)], { only: ['set-1'] });
  const later = server.catalog.pop();
  await launchApp('/library');
  await catalogRead();
  expect(screen.getByTestId('book-set')).toHaveTextContent(/Downloaded/);
  server.catalog.push(later);
  republish(server, server.catalog[0].volumes[0], 50_000);
  await moveApp('background');
  await moveApp('active');
  await screen.findByTestId('book-later');
  expect(screen.getByTestId('book-set')).toHaveTextContent(/Update available/);
});

test('the first Retry after a republish uses the new entry', async () => {
  restoreTimers = hurryTimers();
  const server = await serveLibrary([bookOf('set', 1)]);
  server.faults.set('set-1.pdf', () => ({ status: 500 }));
  await launchApp('/book/set');
  await press('download-set-1');
  await expectStatus('set-1', /server has a fault/);
  restoreTimers();
  republish(server, server.catalog[0].volumes[0], 50_000);
  await press('download-set-1');
  await expectStatus('set-1', 'Downloaded');
  expect(server.requestsFor('set-1.pdf')).toHaveLength(4);
});

test('a set that failed in an outage recovers after a restart', async () => {
  restoreTimers = hurryTimers();
  const server = await serveLibrary([bookOf('set', 2)]);
  server.faults.set('set-1.pdf', () => ({ status: 502 }));
  server.faults.set('set-2.pdf', ({ honest }) => ({ ...honest, stopAfter: 0 }));
  await launchApp('/book/set');
  await press('download-all');
  await screen.findByText('2 failed');
  server.faults.clear();
  await restartApp('/book/set');
  await expectStatus('set-1', 'Downloaded');
  await expectStatus('set-2', 'Downloaded');
});

test('a catalog that cannot be used gets its true cause', async () => {
  const server = await serveLibrary([bookOf('set', 1)]);
  const answering = (text) => honestAnswer(Buffer.from(text));
  const causes = [
    [answering(`[${' '.repeat(8e6)}]`), /larger than the 8 MB/],
    [answering('[{"id":'), /cannot be read/],
    [LOGIN_PAGE, /A web page came/],
    [answering('{}'), /cannot be read/],
    [{ status: 404 }, /did not send its catalog/],
  ];
  server.faults.set('catalog.json', () => causes[0][0]);
  await launchApp('/library');
  for (const [plan, words] of causes) {
    await waitFor(() => expect(useCatalog.getState().status).toBe('unavailable'));
    server.faults.set('catalog.json', () => plan);
    await act(refreshCatalog);
    expect(screen.getByTestId('catalog-unavailable')).toHaveTextContent(words);
  }
});

test('one tap updates everything, and a set that shrinks loses nothing', async () => {
  const server = await shelveLibrary([bookOf('set', 3), bookOf('other', 1)]);
  server.catalog[0].volumes.pop();
  const updated = server.catalog.flatMap(({ volumes }) => volumes);
  for (const volume of updated) republish(server, volume, 50_000);
  await launchApp('/downloads');
  await screen.findByText('Update 3 volumes · 150 KB');
  await press('update-all');
  await screen.findByText('250 KB of storage used');
  for (const { id, sha256 } of updated) {
    await waitFor(() => expect(useShelf.getState()[id].volume.sha256).toBe(sha256));
  }
  await expectStatus('set-3', 'Downloaded · no longer in the catalog');
  expect(screen.getByTestId('read-set-3')).toBeOnTheScreen();
  expect(screen.queryByTestId('update-all')).toBeNull();
});

test('one tap queues a library of 250 volumes, of which a screenful is drawn', async () => {
  const server = await serveLibrary([bookOf('set', 1)]);
  const [book] = server.catalog;
  book.volumes = Array.from({ length: 250 }, (_, at) => {
    const id = `set-${at + 1}`;
    return { ...book.volumes[0], id, number: at + 1, sha256: sha256Of(id) };
  });
  server.faults.set('set-1.pdf', ({ honest }) => hang(honest, 10));
  await launchApp('/downloads');
  await screen.findByText('Download the whole library · 25 MB');
  await press('download-library');
  await screen.findByText('250 in the queue');
  expect(Object.keys(useJobs.getState())).toHaveLength(250);
  expect(screen.getAllByTestId(/^volume-/).length).toBeLessThan(40);
});
