import { act, screen, waitFor } from '@testing-library/react-native';
import { rmSync, writeFileSync } from 'node:fs';
import { readIndex } from '../../../publisher/readIndex';
import { useBookmarks } from '../../../src/store/bookmarks';
import { refreshCatalog } from '../../../src/store/catalog';
import { deleteVolumes } from '../../../src/store/downloads';
import { saveNumbering } from '../../../src/store/numbering';
import { useShelf } from '../../../src/store/shelf';
import { indexPath, pdfPath } from '../../../src/utils/downloads/paths';
import { shelfEntry, withoutVolumes } from '../../../src/utils/downloads/records';
import { wordsOf } from '../../../src/utils/text/normalize';
import { bookmarksRecord } from '../../support/bookmarks';
import { firstEdition, secondEdition } from '../../support/editions';
import { createFaultServer } from '../../support/faultServer';
import { LACKS_EDITIONS, realEditions } from '../../support/realEditions';
import { volumeWithText } from '../../support/searchableBook';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { shareDevice } from '../standins/sharing';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { pdfLoaded, shownPage } from '../support/pdf';
import { expectPage, press } from '../support/reader';
import { shelveLibrary } from '../support/shelf';

const OLD = [{ id: 'set', volumes: [firstEdition(1, 30), firstEdition(31, 45)] }];
/** Reports 22 to 30 have moved to the second volume. */
const NEW = [
  { id: 'set', title: 'A new title', volumes: [secondEdition(1, 21), secondEdition(22, 45)] },
];

const pressNamed = async (name) => press(await screen.findByRole('button', { name }));

/** Shelves the first edition with places in its first volume, and serves the second. */
async function readFirstEdition({ marks, page, only }) {
  const server = await shelveLibrary(OLD, { only });
  const [book] = server.catalog;
  const [volume] = book.volumes;
  seedRecords({
    'bookmarks/set-1': bookmarksRecord({ book, volume }, marks),
    ...(page && { 'position/set-1': { page, sha256: volume.sha256, label: null, updatedAt: 5 } }),
  });
  const { catalog, files } = await createFaultServer(NEW);
  files.forEach((bytes, key) => server.files.set(key, bytes));
  server.catalog = catalog;
  return server;
}

async function download(server, volumeId) {
  const { sha256 } = server.catalog[0].volumes.find(({ id }) => id === volumeId);
  // A cold run may compile for longer than the launch waits for its catalog.
  await act(() => refreshCatalog());
  await press(`download-${volumeId}`);
  await waitFor(() =>
    expect(useShelf.getState()[volumeId]).toMatchObject({
      volume: { sha256 },
      indexPath: expect.anything(),
    }),
  );
}

const places = () =>
  Object.entries(useBookmarks.getState())
    .flatMap(([id, { marks }]) => marks.map(({ note, page }) => `${note} ${id}:${page}`))
    .sort();

const MARKS = [
  { page: 4, note: 'Seventh' },
  { page: 10, note: 'Twenty-fifth' },
];
const FOLLOWED = ['Seventh set-1:8', 'Twenty-fifth set-2:5'];

test('after an update, a bookmark and the position open on their words, under the new title', async () => {
  const server = await readFirstEdition({ marks: [MARKS[0]], page: 6 });
  await launchApp('/book/set');
  await download(server, 'set-1');
  await press('read-set-1');
  await expectPage(14);
  expect(screen.queryByText(/may have moved/)).toBeNull();

  await restartApp('/bookmarks');
  expect(await screen.findByText('A new title')).toBeOnTheScreen();
  await press(screen.getByText('Seventh'));
  await expectPage(8);
  expect(await screen.findByTestId('page-ribbon')).toBeOnTheScreen();
});

test.each([
  ['earlier', ['set-2', 'set-1'], undefined],
  ['later', ['set-1', 'set-2'], undefined],
  ['only now downloaded', ['set-1', 'set-2'], ['set-1']],
])('places follow their words into a volume that is updated %s', async (_, order, only) => {
  const server = await readFirstEdition({ marks: MARKS, page: 11, only });
  await launchApp('/book/set');
  await download(server, order[0]);
  await restartApp('/book/set');
  await download(server, order[1]);
  await waitFor(() => expect(places()).toEqual(FOLLOWED));
  await restartApp('/library');
  await press('continue-reading');
  await expectPage(8);
  expect(screen.getByTestId('page-indicator')).toHaveTextContent(/^8 \/ 25/);
});

test('a kill after any write of an update loses no bookmark and doubles none', async () => {
  const server = await readFirstEdition({ marks: MARKS });
  await launchApp('/book/set');
  await download(server, 'set-2');
  await restartApp('/book/set');
  const before = new Map(storageDevice.rows);
  storageDevice.writes.length = 0;
  await download(server, 'set-1');
  await waitFor(() => expect(places()).toEqual(FOLLOWED));
  await restartApp('/book/set');

  const writes = [...storageDevice.writes];
  const isBookmarks = ([key]) => key.startsWith('bookmarks/');
  const wordingSaved = writes.findIndex(
    (write) => isBookmarks(write) && write[1].includes('wording'),
  );
  expect(wordingSaved).toBeGreaterThanOrEqual(0);
  expect(wordingSaved).toBeLessThan(writes.findIndex(([key]) => key === 'shelf/set-1'));
  for (let last = wordingSaved; last < writes.length; last++) {
    if (!isBookmarks(writes[last])) continue;
    screen.unmount();
    storageDevice.rows.clear();
    for (const [key, text] of [...before, ...writes.slice(0, last + 1)]) {
      if (text) storageDevice.rows.set(key, text);
    }
    await launchApp('/bookmarks');
    await waitFor(() => expect(places()).toEqual(FOLLOWED));
    await restartApp('/bookmarks');
  }
});

test('a volume that is deleted and fetched in its new edition keeps its places', async () => {
  const server = await readFirstEdition({ marks: [MARKS[0]] });
  await launchApp('/book/set');
  await act(() => deleteVolumes(['set-1']));
  await restartApp('/book/set');
  await download(server, 'set-1');
  await waitFor(() => expect(places()).toEqual([FOLLOWED[0]]));
});

test('an export from the old edition finds its words in the new, and adds nothing twice', async () => {
  await readFirstEdition({ marks: [MARKS[0]] });
  await launchApp('/bookmarks');
  await press('bookmarks-transfer');
  await pressNamed('Export bookmarks');
  await waitFor(() => expect(shareDevice.sharedFiles).toHaveLength(1));
  shareDevice.pick = shareDevice.sharedFiles[0].text;

  screen.unmount();
  storageDevice.reset();
  rmSync(disk.pathOf('books'), { recursive: true });
  await shelveLibrary(NEW);
  await launchApp('/bookmarks');
  await press('bookmarks-transfer');
  await pressNamed('Import bookmarks');
  await waitFor(() => expect(places()).toEqual([FOLLOWED[0]]));
  await pressNamed('Import bookmarks');
  expect(await screen.findByText('The file holds no new bookmarks')).toBeOnTheScreen();
});

test('a bookmark that cannot be followed says so, and past the end opens the last page', async () => {
  const [book] = (await shelveLibrary([{ id: 'set', volumes: [secondEdition(1, 8)] }])).catalog;
  const [volume] = book.volumes;
  const earlier = { ...volume, sha256: 'b'.repeat(64) };
  seedRecords({
    'bookmarks/set-1': bookmarksRecord({ book, volume: earlier }, [{ page: 300 }]),
    'position/set-1': { page: 3, sha256: volume.sha256, label: null, updatedAt: 5 },
  });
  await launchApp('/bookmarks');
  await press(await screen.findByText('From an earlier file'));
  await expectPage(9);
  expect(screen.getByText(/This bookmark is from an earlier file/)).toBeOnTheScreen();
  expect(await screen.findByTestId('page-ribbon')).toBeOnTheScreen();
});

test('a printed number that arrives, is corrected or is removed shows on the bookmark', async () => {
  const volumes = [volumeWithText({}), { pageCount: 12 }];
  const [book] = (await shelveLibrary([{ id: 'set', volumes }])).catalog;
  const [text, scan] = book.volumes;
  seedRecords({
    'bookmarks/set-1': bookmarksRecord({ book, volume: text }, [
      { page: 5 },
      { page: 6, label: '9' },
    ]),
    'bookmarks/set-2': bookmarksRecord({ book, volume: scan }, [{ page: 10 }]),
  });
  await launchApp('/bookmarks');
  await screen.findByText('Printed page 3');
  await screen.findByText('Printed page 4');
  for (const [numbering, name] of [
    [{ page: 2, printed: 21 }, 'Printed page 29'],
    [{ page: 2, printed: 31 }, 'Printed page 39'],
    [undefined, 'Page 10'],
  ]) {
    act(() => saveNumbering(scan, numbering));
    expect(await screen.findByText(name)).toBeOnTheScreen();
  }
});

(LACKS_EDITIONS ? test.skip : test).each([
  ['sahih-al-bukhari', 300],
  ['al-istibsar', 120],
])(
  `0.2.1's %s is bookmarked and updated, and opens on the same words${LACKS_EDITIONS ? `: ${LACKS_EDITIONS}` : ''}`,
  async (bookId, page) => {
    const [earlier, present] = realEditions();
    const server = await shelveLibrary([]);
    const [old, next] = [earlier, present].map((library) => library.book(bookId).volumes[0]);
    writeFileSync(disk.pathOf(pdfPath(old)), earlier.bytesOf(old));
    writeFileSync(disk.pathOf(indexPath(old.index)), earlier.bytesOf(old.index));
    const stored = { book: withoutVolumes(earlier.book(bookId)), volume: old };
    seedRecords({ [`shelf/${old.id}`]: shelfEntry(stored, { hasIndex: true, savedAt: 1 }) });
    server.catalog = [present.book(bookId)];
    for (const file of [next, next.index]) server.files.set(file.remoteKey, present.bytesOf(file));

    await launchApp(`/read/${old.id}?page=${page}`);
    await pdfLoaded();
    await press('bookmark-toggle');
    await restartApp(`/book/${bookId}`);
    await download(server, old.id);
    await restartApp('/bookmarks');
    await press(await screen.findByText(/^(Printed page|Page) \d+$/));
    await pdfLoaded();

    const wordsOn = async (library, { index }, ...pages) => {
      const texts = (await readIndex(library.bytesOf(index))).pages;
      return wordsOf(pages.map((number) => texts[number - 1]).join(' ')).filter(
        (word) => !/\d/.test(word),
      );
    };
    const opening = (await wordsOn(earlier, old, page)).slice(0, 8);
    expect((await wordsOn(present, next, shownPage(), shownPage() + 1)).join(' ')).toContain(
      opening.join(' '),
    );
    expect(await wordsOn(present, next, shownPage())).toContain(opening[0]);
  },
);
