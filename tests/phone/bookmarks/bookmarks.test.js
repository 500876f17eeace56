import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { toggleAyahBookmark } from '../../../src/store/bookmarks';
import { deleteVolumes } from '../../../src/store/downloads';
import { useSearch } from '../../../src/store/bookSearch';
import { bookmarksRecord, unlistedVolume } from '../../support/bookmarks';
import { SEARCHABLE_BOOK, volumeWithText } from '../../support/searchableBook';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { shareDevice } from '../standins/sharing';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { pdfLoaded, scrollToPage, shownPage } from '../support/pdf';
import { serveLibrary, shelveLibrary } from '../support/shelf';

const tap = (element) => act(async () => fireEvent.press(element));
const press = async (name) => tap(await screen.findByRole('button', { name }));
const pressId = async (testID) => tap(await screen.findByTestId(testID));
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const typeNote = (note) => fireEvent.changeText(screen.getByTestId('note-field'), note);
const ribbon = () => screen.queryByTestId('page-ribbon');

async function openReader(page) {
  await shelveLibrary([SEARCHABLE_BOOK]);
  await launchApp(`/read/wells-1?page=${page}`);
  await pdfLoaded();
}

test('a note is held to 200 characters, and is lost neither by Cancel nor by a double tap', async () => {
  await openReader(5);
  await pressId('bookmark-toggle');
  await press('Add note');
  typeNote('ن'.repeat(203));
  await shows(/Shorten this one by 3/);
  expect(screen.getByTestId('note-save')).toBeDisabled();
  typeNote('یہ سبق دوبارہ پڑھنا ہے');
  await press('Cancel');
  await press('Keep editing');
  await pressId('note-save');

  await pressId('bookmark-toggle');
  expect(ribbon()).toBeNull();
  await pressId('bookmark-toggle');
  expect(ribbon()).toBeOnTheScreen();
  await scrollToPage(6);
  expect(ribbon()).toBeNull();

  await restartApp('/bookmarks');
  await tap(await screen.findByText('یہ سبق دوبارہ پڑھنا ہے'));
  await pdfLoaded();
  expect(shownPage()).toBe(5);
});

test('one Undo restores every bookmark that was removed in a row', async () => {
  await serveLibrary([SEARCHABLE_BOOK]);
  const marks = [
    { page: 1, note: 'First' },
    { page: 2, note: 'Second' },
  ];
  seedRecords({ 'bookmarks/gone-1': bookmarksRecord(unlistedVolume('gone'), marks) });
  await launchApp('/bookmarks');
  await press('Remove the bookmark on Page 1');
  await press('Remove the bookmark on Page 2');
  await shows('No bookmarks yet');
  await press('Undo');
  await restartApp('/bookmarks');
  await shows('First');
  await shows('Second');
});

test('the Bookmarks tab does no work out of sight, and catches up when it is opened', async () => {
  await serveLibrary([SEARCHABLE_BOOK]);
  const marks = [{ page: 1, note: 'First' }];
  seedRecords({ 'bookmarks/gone-1': bookmarksRecord(unlistedVolume('gone'), marks) });
  await launchApp('/library');
  const hidden = { includeHiddenElements: true };
  await screen.findByTestId('library-search');
  expect(screen.queryByText('First', hidden)).toBeNull();
  await pressId('tab-bookmarks');
  await shows('First');
  await pressId('tab-library');

  act(() => toggleAyahBookmark({ surah: 2, ayah: 255, surahName: 'Al-Baqarah' }));
  expect(screen.queryByText('Ayah 2:255', hidden)).toBeNull();
  await pressId('tab-bookmarks');
  await shows('Ayah 2:255');
});

test('after an update a bookmark follows its printed page, or says that it cannot', async () => {
  const volumes = [volumeWithText({}, { frontPages: 6 })];
  const [book] = (await shelveLibrary([{ id: 'wells', volumes }])).catalog;
  const earlierFile = { ...book.volumes[0], sha256: 'b'.repeat(64) };
  const marks = [
    { page: 5, label: '3' },
    { page: 11, label: '40' },
  ];
  seedRecords({ 'bookmarks/wells-1': bookmarksRecord({ book, volume: earlierFile }, marks) });
  await launchApp('/bookmarks');
  await tap(await screen.findByText('Printed page 3'));
  await pdfLoaded();
  expect(shownPage()).toBe(9);
  await waitFor(() => expect(ribbon()).toBeOnTheScreen());

  await pressId('open-contents');
  await pressId('drawer-bookmarks');
  const drawer = within(screen.getByTestId('drawer'));
  await drawer.findByText('File page 9');
  expect(drawer.getAllByTestId('bookmark')[1]).toHaveTextContent(/Printed page 40From an earlier/);
});

test('a volume that the catalog has dropped keeps its bookmarks, and can be fetched again', async () => {
  const server = await serveLibrary([{ id: 'kept', volumes: [{ pageCount: 1 }] }, SEARCHABLE_BOOK]);
  const book = server.catalog.pop();
  const record = bookmarksRecord({ book, volume: book.volumes[0] }, [{ page: 5, label: '3' }]);
  seedRecords({ 'bookmarks/wells-1': record });
  await launchApp('/bookmarks');
  await shows('Title of wells');
  expect(screen.getByTestId('bookmark')).toHaveTextContent(/Not downloaded/);
  await pressId('download-wells-1');
  await shows('File page 5');
});

test('bookmarks move to another phone by a file, and an oversized one changes nothing', async () => {
  await openReader(5);
  await pressId('bookmark-toggle');
  act(() => toggleAyahBookmark({ surah: 2, ayah: 255, surahName: 'Al-Baqarah' }));
  await restartApp('/bookmarks');
  await pressId('bookmarks-transfer');
  await press('Export bookmarks');
  await waitFor(() => expect(shareDevice.sharedFiles).toHaveLength(1));
  const [{ text }] = shareDevice.sharedFiles;

  storageDevice.reset();
  await restartApp('/bookmarks');
  await pressId('bookmarks-transfer');
  shareDevice.pick = text.padEnd(17e6);
  await press('Import bookmarks');
  await shows(/Nothing was imported. The file is larger than 16 MB/);
  expect(screen.queryByTestId('bookmark')).toBeNull();
  shareDevice.pick = text;
  await press('Import bookmarks');
  await shows('2 bookmarks imported');
  await press('Close');
  await shows('Ayah 2:255');
  expect(disk.names()).not.toContain('cache/picked.json');
});

test('the citation gives the title, edition, volume and printed page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openReader(5);
  await pressId('share-citation');
  await pressId('quote-share');
  expect(share).toHaveBeenCalledWith({
    message: 'Author of wells, Title of wells, Second edition, vol. 1, p. 3',
  });
});

test('a search can be stopped and started again, and its results are stepped through', async () => {
  await openReader(1);
  await pressId('open-search');
  fireEvent.changeText(screen.getByTestId('book-search'), 'ماء البئر');
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await shows('Stopped, with 0 found');
  await press('Search again');
  await tap(await screen.findByText('مَاءِ البِئْرِ'));
  await waitFor(() => expect(shownPage()).toBe(5));
  await press('Next result');
  await waitFor(() => expect(shownPage()).toBe(8));
  await shows('2 of 2');

  await act(() => deleteVolumes(['wells-1']));
  expect(useSearch.getState().results).toEqual([]);
});
