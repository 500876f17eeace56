import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { usePositions } from '../../../src/store/positions';
import { useShelf } from '../../../src/store/shelf';
import { indexPath } from '../../../src/utils/downloads/paths';
import { FIND_BOOKS } from '../../support/findBooks';
import { volumeWithText } from '../../support/searchableBook';
import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { pdfLoaded } from '../support/pdf';
import { byId, expectPage, press } from '../support/reader';
import { serveLibrary, shelveLibrary } from '../support/shelf';

async function type(text) {
  const field = await screen.findByTestId('library-search');
  await act(async () => fireEvent.changeText(field, text));
}

/** Types in the Library, with every volume left at its first page. */
async function find(text, options) {
  const server = await shelveLibrary(FIND_BOOKS, options);
  for (const { id, sha256 } of server.catalog.flatMap(({ volumes }) => volumes)) {
    seedRecords({ [`position/${id}`]: { page: 1, sha256, label: null, updatedAt: 1 } });
  }
  await launchApp('/library');
  await type(text);
  return server;
}

const expectText = (testID, text) => waitFor(() => expect(byId(testID)).toHaveTextContent(text));

/** In the list's order, which is not that of its recycled views. */
const works = () =>
  screen
    .UNSAFE_getByType(FlashList)
    .props.data.flatMap(({ key }) => key.match(/^work\/(.*)/)?.[1] ?? []);

const savedPages = () => new Set(Object.values(usePositions.getState()).map(({ page }) => page));

async function expectReader(page) {
  await pdfLoaded();
  await expectPage(page);
}

describe('the shelf', () => {
  test('is searched offline: best first, by work, filtered, and no place moves', async () => {
    const server = await find('');
    await screen.findByTestId('book-kafi');
    act(() => network.switchTo('none'));
    await type('ماء البیر');
    await expectText('shelf-done', /Found on 17 pages in 3 works.*in 7 of 7 works/);
    expect(works()).toEqual(['bukhari', 'kafi', 'early']);
    await screen.findByText('Vol. 1 · Printed page 5 · No. 10');
    expect(byId('work-bukhari')).toHaveTextContent(/d\. 256 AH · Sunni.*15 pages/);

    await press('section-history');
    await expectText('shelf-done', /Found on 1 page in 1 work.*in 1 of 1 work/);
    expect(byId('search-kind')).toHaveTextContent('Near match');

    await press('section-all', 'tradition-shia');
    expect(works()).toEqual(['kafi']);
    await expectText('search-result', /Vol\. 2 · Printed page 5/);
    await press('search-result');
    await expectReader(7);
    await press('back');
    expect(works()).toEqual(['kafi']);
    expect(savedPages()).toEqual(new Set([1]));
    expect(server.requests.filter(({ key }) => key !== 'catalog.json')).toEqual([]);
  });

  test('says what it covered, and takes in a section as that is downloaded', async () => {
    await find('"ماء البئر"', { only: ['kafi-1'] });
    await expectText('shelf-done', /No passage found.*in 1 of 7 works · 1 only in part/);
    await press('section-hadith');
    expect(byId('shelf-download')).toHaveTextContent(/Download Hadith · \d+ KB/);
    await press('shelf-download');
    await expectText('shelf-done', /Found on 16 pages in 2 works.*in 3 of 3 works$/);
    expect(useShelf.getState()['early-1']).toBeUndefined();
  });

  test('can be stopped, and carries on', async () => {
    await find('ماء البئر');
    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
    await act(() => new Promise((resolve) => setTimeout(resolve, 300)));
    expect(byId('shelf-stopped')).toHaveTextContent(/Stopped · Searched in 0 of 7 works/);
    await press(screen.getByRole('button', { name: 'Carry on' }));
    await expectText('shelf-done', /17 pages/);
  });

  test('names a damaged index, searches the rest, and searches it once it is fetched again', async () => {
    const server = await shelveLibrary(FIND_BOOKS);
    const { index } = server.catalog[0].volumes[0];
    writeFileSync(disk.pathOf(indexPath(index)), Buffer.alloc(index.sizeBytes));
    let release;
    const held = new Promise((resolve) => (release = resolve));
    server.faults.set(index.remoteKey, () => held);
    await launchApp(`/search?q=${encodeURIComponent('ماء البئر')}`);
    await expectText('shelf-done', /Found on 5 pages/);
    await waitFor(() => expect(server.requestsFor(index.remoteKey)).toHaveLength(1));
    expect(byId('shelf-damaged')).toHaveTextContent(/Sahih al-Bukhari, volume 1/);
    release();
    await expectText('shelf-done', /Found on 17 pages/);
    expect(screen.queryByTestId('shelf-damaged')).toBeNull();
  });
});

describe('a reference', () => {
  test.each([
    ['Bukhari 6018', /Hadith 6018 · Volume 2/, 18],
    ['الكافي ج٢ ص٨٤', /Printed page 84 · Volume 2/, 86],
    ['Nahj letter 53', /Letter 53/, 3],
    ['Nahj saying 7b', /Saying 7b/, 5],
    ['Nahj saying 9', /Saying 8.*Number 9 is part of it/, 6],
    ['Wajiz 2:255', /Ayah 2:255/, 3],
  ])('%s says how it was read, and opens in one tap', async (typed, wording, page) => {
    await find(typed);
    await expectText('reading', wording);
    await press('reading');
    await expectReader(page);
    expect(savedPages()).toEqual(new Set([1]));
  });

  test('with two readings offers both', async () => {
    await find('Nahj 53');
    const [sermon, letter] = await screen.findAllByTestId('reading');
    expect(sermon).toHaveTextContent(/Sermon 53/);
    expect(letter).toHaveTextContent(/Letter 53/);
  });

  test('is searched for as words on request', async () => {
    await find('Bukhari 6018');
    await press(await screen.findByRole('button', { name: 'Search the text for these words' }));
    await expectText('shelf-done', /No passage found.*in 7 of 7 works/);
  });

  test('downloads just its volume, and then opens', async () => {
    await find('al-Kafi 2/84', { only: [] });
    await press('reading-download');
    await expectReader(86);
    expect(Object.keys(useShelf.getState())).toEqual(['kafi-2']);
  });

  test.each([
    ['Bukhari 6013', 'Nothing in this edition is numbered 6013.', 12],
    ['Bukhari 7000', 'Nothing in this edition is numbered 7000.', 30],
    ['Kafi 1/84', 'No page of this volume is printed 84.', 12],
    ['Nahj p. 3', 'This edition has no printed page numbers.', 3],
  ])('%s is absent, and the nearest opens only by its button', async (typed, note, page) => {
    await find(typed);
    await expectText('reading-note', note);
    await press('reading');
    expect(screen.queryByTestId('page-indicator')).toBeNull();
    await press('reading-nearest');
    await expectReader(page);
  });

  test('in a file too old to have numbers offers its update', async () => {
    const [bukhari] = FIND_BOOKS;
    await shelveLibrary([{ ...bukhari, volumes: [volumeWithText({}), volumeWithText({})] }]);
    await launchApp('/library');
    await type('Bukhari 6018');
    await expectText('reading-note', /has no such numbers/);

    await serveLibrary([bukhari]);
    await restartApp('/search?q=Bukhari+6018');
    await expectText('reading-download', /Update and open/);
    await press('reading-download');
    await expectReader(18);
  });

  test.each([
    ['/book/bukhari?hadith=6018', 18],
    ['/book/Asfa?ayah=2:255', 4],
  ])('%s opens the Reader there, and Back stays on the book', async (link, page) => {
    await shelveLibrary(FIND_BOOKS);
    await launchApp(link);
    await expectReader(page);
    await press('back');
    expect(screen.queryByTestId('page-indicator')).toBeNull();
  });

  test.each([
    ['/book/Qummi?ayah=2:255', /no passage of its own on 2:255/],
    ['/book/Asfa?ayah=1:2000', /Write an ayah as/],
    ['/book/kafi?hadith=5', /has no such numbers/],
    ['/book/bukhari?hadith=abc', /not a whole number/],
  ])('%s says why it opens nothing', async (link, note) => {
    await shelveLibrary(FIND_BOOKS);
    await launchApp(link);
    await screen.findByText(note);
    expect(screen.queryByTestId('page-indicator')).toBeNull();
  });
});

describe('an ayah', () => {
  test('leads from the Quran to its tafsirs, with those that pass over it last', async () => {
    await shelveLibrary(FIND_BOOKS, { only: ['Qummi-1', 'Asfa-1'] });
    await launchApp('/quran/2?ayah=255');
    await press('ayah-tafsir-2:255');
    await expectText('tafsir-count', '1 treats it · 1 to download · 1 passes over it');
    const [asfa, wajiz, qummi] = screen.getAllByTestId('reading');
    expect(asfa).toHaveTextContent(/Asfa.*Ayah 2:254-256.*Shia/);
    expect(wajiz).toHaveTextContent(/Wajiz.*Sunni.*Download and open/);
    expect(qummi).toHaveTextContent(/no passage of its own on 2:255\. The one before is on 2:250/);
    await press(within(qummi).getByTestId('reading-nearest'));
    await expectReader(2);
  });

  test('that a tafsir proves to pass over is not opened after its download', async () => {
    await find('Qummi البقرة ٢٥٥', { only: [] });
    await press('reading-download');
    await expectText('reading-note', /no passage of its own/);
    expect(screen.queryByTestId('page-indicator')).toBeNull();
  });
});
