import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { Animated } from 'react-native';
import { usePositions } from '../../../src/store/positions';
import { bookmarksRecord } from '../../support/bookmarks';
import { textVolume, TEXT_BOOK } from '../../support/textBook';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { scrollToPage } from '../support/pdf';
import { byId, expectPage, openPdf, press, typePage } from '../support/reader';
import { serveLibrary, shelveLibrary } from '../support/shelf';

const button = (name) => screen.findByRole('button', { name });
const savedPages = () =>
  Object.fromEntries(Object.entries(usePositions.getState()).map(([id, { page }]) => [id, page]));

/** Opens `link` with the volumes of `TEXT_BOOK` left at pages 55 and 25. */
async function openLeft(link, options) {
  const { catalog } = await shelveLibrary([TEXT_BOOK], options);
  catalog[0].volumes.forEach(({ id, sha256 }, at) => {
    const page = [55, 25][at];
    seedRecords({
      [`position/${id}`]: { page, sha256, label: String((page + 1) / 2), updatedAt: 1 },
    });
  });
  await launchApp(link);
}

const LEFT = { 'prose-1': 55, 'prose-2': 25 };

async function search(query) {
  await press('open-search');
  fireEvent.changeText(byId('book-search'), query);
}

describe('a visit', () => {
  test('a walk through the hits of every volume moves no place, and one tap returns', async () => {
    await openLeft('/read/prose-1');
    await expectPage(55);
    await search('البئر');
    await press(screen.getByRole('radio', { name: 'All 2 downloaded' }));
    await screen.findByText('Found on 15 pages');
    await press(screen.getAllByTestId('search-result')[0]);
    await expectPage(10);
    await scrollToPage(11);
    for (let step = 0; step < 13; step++) await press(await button('Next result'));
    await expectPage(20, ' printed 10');
    expect(savedPages()).toEqual(LEFT);
    await press(await button('Back to vol. 1, printed page 28'));
    await expectPage(55);
    expect(screen.queryByTestId('back-to-page')).toBeNull();
  });

  test.each(['page=20', 'page=20&q=باب', 'hadith=٢٠'])(
    'a link to %s moves the place only once the user reads on',
    async (link) => {
      await openLeft(encodeURI(`/read/prose-1?${link}`));
      await expectPage(20);
      for (const page of [19, 20, 21]) await scrollToPage(page);
      expect(savedPages()).toEqual(LEFT);
      expect(usePositions.getState()['prose-1'].updatedAt).toBe(1);
      await scrollToPage(22);
      expect(savedPages()).toEqual({ ...LEFT, 'prose-1': 22 });
      await press('back-to-page');
      await expectPage(55);
    },
  );

  test('"Stay here" makes the visited page the place', async () => {
    await openLeft('/read/prose-1?page=20');
    await press(await button('Stay here'));
    await restartApp('/read/prose-1');
    await expectPage(20);
  });

  test('a hit leaves an unread volume unread', async () => {
    await openPdf('/read/prose-1?page=20&q=x', [TEXT_BOOK]);
    await expectPage(20);
    expect(savedPages()).toEqual({});
  });

  test('a bookmark past the end of an updated file opens the last page, not the last one read', async () => {
    const [book] = (await shelveLibrary([TEXT_BOOK])).catalog;
    const volume = { ...book.volumes[0], sha256: 'b'.repeat(64) };
    const { sha256 } = book.volumes[0];
    seedRecords({
      'bookmarks/prose-1': bookmarksRecord({ book, volume }, [{ page: 300 }]),
      'position/prose-1': { page: 55, sha256, label: null, updatedAt: 1 },
    });
    await launchApp('/bookmarks');
    await press(await screen.findByText('Page 300'));
    await expectPage(120);
    expect(screen.queryByTestId('page-error')).toBeNull();
    expect(savedPages()).toEqual({ 'prose-1': 55 });
  });
});

describe('the results of a search', () => {
  test('take in a volume that arrives, and keep the one that is open', async () => {
    const volumes = [10, 10, 30].map((pageCount) => textVolume({ pageCount }));
    await openPdf('/read/set-2?page=10', [{ id: 'set', volumes }], { only: ['set-1', 'set-2'] });
    await search('البئر');
    await press(screen.getByRole('radio', { name: 'All 2 downloaded' }));
    await screen.findByText('Found on 2 pages');
    await press(screen.getAllByTestId('search-result')[1], 'download-set-3');
    expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
  });

  test('begin as those of the words that led to the page', async () => {
    await openPdf(encodeURI('/read/prose-2?page=20&q=البئر'), [TEXT_BOOK]);
    await press('open-search');
    expect(await screen.findByText('Found on 3 pages')).toBeOnTheScreen();
  });

  test('are those of the volume that is open', async () => {
    const volumes = [5, 10].map((pageCount) => textVolume({ pageCount }));
    await openPdf('/read/set-1', [{ id: 'set', volumes }]);
    await search('"البئر"');
    await screen.findByTestId('search-empty');
    await press('close-drawer', 'open-volumes', 'switch-set-2', 'open-search');
    expect(await screen.findByText('Found on 1 page')).toBeOnTheScreen();
  });

  test('come once the text of the volume has', async () => {
    await shelveLibrary([TEXT_BOOK]);
    const { indexPath, ...entry } = JSON.parse(storageDevice.rows.get('shelf/prose-2')).data;
    rmSync(disk.pathOf(indexPath));
    seedRecords({ 'shelf/prose-2': entry });
    network.switchTo('none');
    await launchApp('/read/prose-2');
    await search('البئر');
    expect(await screen.findByTestId('search-empty')).toHaveTextContent(/not on the device yet/);
    await act(async () => network.switchTo('wifi'));
    expect(await screen.findByText('Found on 3 pages')).toBeOnTheScreen();
  });
});

describe('hadith numbers', () => {
  async function countHadith() {
    await expectPage(55);
    await press('printed-toggle', 'printed-toggle');
    expect(byId('printed-toggle')).toHaveTextContent(/Hadith/);
  }

  test('the field finds them across volumes, and offers the nearest to an absent one', async () => {
    await openLeft('/read/prose-1');
    await countHadith();
    await typePage('۱۳۰');
    await expectPage(10, ' printed 5');
    for (const [absent, nearest, page] of [
      ['113', '112', 112],
      ['9999', '150', 30],
    ]) {
      await typePage(absent);
      expect(await screen.findByTestId('page-error')).toHaveTextContent(
        new RegExp(`numbered ${absent}`),
      );
      await press(await button(`Go to ${nearest}`));
      await expectPage(page);
    }
    await typePage('12a');
    expect(byId('page-error')).toHaveTextContent(/Enter a whole number/);
    expect(savedPages()).toEqual(LEFT);
  });

  test('a volume that is not downloaded is offered, and then opens at the number', async () => {
    await openLeft('/read/prose-1', { only: ['prose-1'] });
    await countHadith();
    await typePage('140');
    expect(await screen.findByTestId('page-error')).toHaveTextContent(/140 is in volume 2/);
    await press('download-prose-2', 'open-prose-2');
    await expectPage(20, ' printed 10');
  });

  test('a volume too old to have numbers is updated, and then opens at the number', async () => {
    const [first] = TEXT_BOOK.volumes;
    await shelveLibrary([{ ...TEXT_BOOK, volumes: [first, { pageCount: 12 }] }]);
    await serveLibrary([TEXT_BOOK]);
    await launchApp('/read/prose-1?page=55');
    await countHadith();
    await typePage('140');
    expect(await screen.findByTestId('page-error')).toHaveTextContent(/in volume 2. Update it/);
    await press(await button(/^Update/), 'open-prose-2');
    await expectPage(20, ' printed 10');
  });

  test('the number outlasts the update of the very volume that is open', async () => {
    const [first] = TEXT_BOOK.volumes;
    await shelveLibrary([{ ...TEXT_BOOK, volumes: [first, { pageCount: 12 }] }]);
    await serveLibrary([TEXT_BOOK]);
    await launchApp('/read/prose-2');
    await expectPage(1);
    await press('printed-toggle');
    await typePage('140');
    await press(await button(/^Update/));
    await waitFor(() => expect(byId('page-indicator')).toHaveTextContent(/ \/ 30/));
    // The text arrives after the PDF, perhaps too late for the opening.
    const isThere = () => /^20 /.test(byId('page-indicator').children[0].props.children);
    await waitFor(() => expect(isThere() || screen.queryByTestId('open-prose-2')).toBeTruthy());
    if (!isThere()) await press('open-prose-2');
    await expectPage(20, ' printed 10');
  });

  test('a link to an absent number opens no other hadith as if it were the one', async () => {
    await openLeft('/read/prose-1?hadith=13');
    expect(await screen.findByTestId('page-error')).toHaveTextContent(/numbered 13.*Go to 12/);
    await expectPage(55);
  });

  test('a book that follows no printed edition is never asked for a printed number', async () => {
    const volumes = [textVolume({ pageCount: 9, isPrinted: false })];
    await openPdf('/read/sahih-1', [{ id: 'sahih', volumes }]);
    await screen.findByTestId('text-toggle');
    await press('open-display');
    await screen.findByTestId('offer-text');
    expect(screen.queryByTestId('open-numbering')).toBeNull();
    await press('printed-toggle');
    expect(screen.queryByTestId('numbering-field')).toBeNull();
    await typePage('7');
    await expectPage(7);
  });
});

test('the last page rises clear of the bottom bar and the next volume, with no reload', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  await openPdf('/read/prose-1?page=119', [TEXT_BOOK]);
  await scrollToPage(120);
  for (const [id, height] of [
    ['bottom-bar', 106],
    ['reader-cards', 46],
  ]) {
    await act(async () =>
      fireEvent(byId(id), 'layout', { nativeEvent: { layout: { width: 390, height } } }),
    );
  }
  await waitFor(() => expect(timing.mock.calls.at(-2)[1].toValue).toBe(-160));
  timing.mockRestore();
});
