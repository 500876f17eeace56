import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { rmSync, writeFileSync } from 'node:fs';
import { DeviceEventEmitter, Keyboard, Linking, Platform, StatusBar } from 'react-native';
import { flushRecords } from '../../../src/store/persistence/records';
import { useJobs } from '../../../src/store/downloads';
import { indexPath } from '../../../src/utils/downloads/paths';
import { indexOf, SCAN, SET } from '../../support/readerBooks';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { awakeTags } from '../standins/keepAwake';
import { network } from '../standins/netInfo';
import { launchApp, restartApp, seedRecords } from '../support/app';
import {
  pdfDevice,
  pdfLoaded,
  pinchTo,
  returnFromAnotherScreen,
  rotatePhone,
  scrollToPage,
  swipePage,
  tapPage,
  tapPageLink,
  tapWebLink,
} from '../support/pdf';
import { byId, expectPage, followBackButton, openPdf, press, typePage } from '../support/reader';
import { shelveLibrary } from '../support/shelf';

const open = (link, { books = [SET], only } = {}) => openPdf(link, books, { only });

afterEach(() => jest.restoreAllMocks());

describe('jumping', () => {
  test('acceptance check 7: offline, a volume opens from Downloads and page 9999 of 400 is refused', async () => {
    await shelveLibrary([SET]);
    network.type = 'none';
    await launchApp('/downloads');
    await press('read-set-1');
    await expectPage(1);
    await typePage('9999');
    expect(byId('page-error')).toHaveTextContent(/Enter a page from 1 to 400/);
    await expectPage(1);
  });

  test('the field takes Arabic and Urdu digits, and keeps what it refuses', async () => {
    await open('/read/set-1');
    for (const typed of ['۱۲۳', '١٢٣', ' 123 ']) {
      await typePage('5');
      await typePage(typed);
      await expectPage(123);
    }
    for (const typed of ['12abc', '1e2', '0', '-1', '2.5']) {
      await typePage(typed);
      expect(byId('page-error')).toBeOnTheScreen();
      expect(byId('page-field')).toHaveDisplayValue(typed);
    }
    await expectPage(123);
  });

  test('with 15 front pages, printed page 49 is file page 64, also after a restart', async () => {
    await open('/read/set-1');
    await press('printed-toggle');
    await typePage('386');
    expect(byId('page-error')).toHaveTextContent(/No page is printed 386/);
    fireEvent.changeText(byId('page-field'), '49');
    await press('page-go');
    await expectPage(64, ' printed 49');
    expect(byId('chapter')).toHaveTextContent('On wells');
    await restartApp('/read/set-1');
    await expectPage(64, ' printed 49');
  });

  test('a printed number that occurs twice goes to the nearer, and offers the other', async () => {
    const index = { ...indexOf({ pageCount: 6, frontPages: 0 }), labels: [...'121234'] };
    await open('/read/twice-1', { books: [{ id: 'twice', volumes: [{ pageCount: 6, index }] }] });
    await press('printed-toggle');
    await typePage('2');
    await expectPage(2);
    await press(screen.getByRole('button', { name: 'Go there' }));
    await expectPage(4);
  });

  test('a scan is numbered once, and its outline stands in for the contents', async () => {
    pdfDevice.document = {
      pageCount: 80,
      outline: [{ title: 'Preface', pageIdx: 9, children: [] }],
    };
    await open('/read/scan-1?page=16', { books: [SCAN] });
    expect(byId('chapter')).toHaveTextContent('Preface');
    await press('printed-toggle');
    fireEvent.changeText(byId('numbering-field'), 'one');
    await press('numbering-save');
    expect(screen.getByText(/Enter a whole number/)).toBeOnTheScreen();
    fireEvent.changeText(byId('numbering-field'), '۱');
    await press('numbering-save');
    await restartApp('/read/scan-1');
    await expectPage(16, ' printed 1$');
    await press('printed-toggle');
    await typePage('49');
    await expectPage(64, ' printed 49');

    await press('open-display');
    await press('open-numbering');
    await press(screen.getByRole('button', { name: 'Remove the numbers' }));
    await expectPage(64, '$');
  });

  test('the scrubber runs right to left, names the chapter, and jumps when let go', async () => {
    await open('/read/set-1');
    const slide = (event, value) =>
      act(async () => byId('scrubber').props[`onRNCSlider${event}`]({ nativeEvent: { value } }));
    expect(byId('scrubber')).toHaveProp('inverted', true);
    await slide('SlidingStart', 1);
    await slide('ValueChange', 215);
    expect(await within(byId('scrubber-preview')).findByText('On markets')).toBeOnTheScreen();
    await expectPage(1);
    await slide('SlidingComplete', 215);
    await expectPage(215);

    // A screen reader's step comes with no press and no release.
    await slide('ValueChange', 216);
    await expectPage(216);
  });

  test('Back returns through jumps, links and volumes', async () => {
    await open('/read/set-1?page=10');
    await typePage('100');
    await tapPageLink(300);
    await expectPage(300);
    await press('open-volumes');
    await press('switch-set-2');
    await expectPage(1);
    await typePage('20');
    await expectPage(20);
    for (const [name, page] of [
      ['Back to vol. 1, printed page 285', 300],
      ['Back to printed page 85', 100],
      ['Back to page 10', 10],
    ]) {
      await press(screen.getByRole('button', { name }));
      await expectPage(page);
    }
    expect(screen.queryByTestId('back-to-page')).toBeNull();
  });

  test('the last page offers to download the next volume, and then to open it', async () => {
    await open('/read/set-2?page=30', { only: ['set-2'] });
    await press('download-set-3');
    await press('open-set-3');
    await expectPage(1);
    await typePage('10');
    expect(screen.queryByTestId('next-volume')).toBeNull();
  });

  test('a web link opens only after a yes', async () => {
    Linking.openURL.mockResolvedValue();
    await open('/read/set-1');
    await tapWebLink('https://example.org/a');
    await press(screen.getByRole('button', { name: 'Cancel' }));
    expect(Linking.openURL).not.toHaveBeenCalled();
    await tapWebLink('https://example.org/b');
    await press('confirm');
    expect(Linking.openURL.mock.calls).toEqual([['https://example.org/b']]);
  });
});

describe('keeping the place', () => {
  test('turn to 237 and kill the app: Continue reading opens 237', async () => {
    await open('/read/set-1');
    await scrollToPage(237);
    screen.unmount();
    await launchApp('/library');
    expect(await screen.findByTestId('continue-reading')).toHaveTextContent(/page 237 of 400/);
    await press('continue-reading');
    await expectPage(237);
  });

  test('a link keeps the way back to the last page read, and a bad one does not move it', async () => {
    await open('/read/set-1?page=237');
    await restartApp('/read/set-1?page=9999');
    await expectPage(237);
    expect(byId('page-error')).toBeOnTheScreen();
    await restartApp('/read/set-1?page=12');
    await expectPage(12);
    await press('back-to-page');
    await expectPage(237);
  });

  test('a position follows its printed page into an updated file, or says that it cannot', async () => {
    const earlier = { sha256: 'earlier', updatedAt: 1 };
    seedRecords({
      'position/set-1': { ...earlier, page: 52, label: '49' },
      'position/set-3': { ...earlier, page: 52, label: null },
    });
    await open('/read/set-1');
    await expectPage(64, ' printed 49');
    expect(screen.queryByText(/has been updated/)).toBeNull();
    await restartApp('/read/set-3');
    await expectPage(10);
    expect(screen.getByText(/has been updated/)).toBeOnTheScreen();
  });

  test('page by page, right to left: a swipe right from 10 is 11, through a rotation and a reload', async () => {
    await open('/read/set-1?page=10');
    await press('open-display');
    await press('mode-paged');
    await tapPage();
    await swipePage('right');
    await expectPage(11);
    await rotatePhone();
    await returnFromAnotherScreen();
    await expectPage(11);
    await press('bookmark-toggle');
    await press('open-contents');
    await press('drawer-bookmarks');
    expect(await screen.findByTestId('bookmark')).toHaveTextContent(/\b11\b/);
  });

  test('the mode and the zoom belong to the book', async () => {
    await open('/read/set-1', { books: [SET, SCAN] });
    await press('open-display');
    await press('mode-paged');
    await pinchTo(2);
    await restartApp('/read/set-2');
    await pdfLoaded();
    expect(pdfDevice.view.props).toMatchObject({ enablePaging: true, scale: 2 });
    await restartApp('/read/scan-1');
    await pdfLoaded();
    expect(pdfDevice.view.props).toMatchObject({ enablePaging: false, scale: 1 });
  });

  test("the opened file's page count wins over the catalog's", async () => {
    pdfDevice.document = { pageCount: 120 };
    await open('/read/scan-1?page=100', { books: [SCAN] });
    await waitFor(() => expect(byId('page-indicator')).toHaveTextContent('100 / 120'));
  });
});

describe('the screen', () => {
  test('no page turn, jump, bookmark, night toggle or panel reloads the document', async () => {
    await open('/read/set-1');
    await scrollToPage(2);
    await typePage('50');
    for (const id of [
      'bookmark-toggle',
      'night-toggle',
      'open-display',
      'paper-sepia',
      'open-contents',
      'close-drawer',
    ]) {
      await press(id);
    }
    await tapPage();
    await tapPage();
    await expectPage(50);
    expect(pdfDevice.loads).toBe(1);
  });

  test('a page turn redraws only the indicator and the bookmark, and writes one small record', async () => {
    await open('/read/set-1?page=70');
    await screen.findByText('On wells');
    await act(flushRecords);
    const allViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
    const propsBefore = new Set(allViews().map(({ props }) => props));
    storageDevice.writes = [];

    await scrollToPage(71);
    const redrawn = allViews().filter(({ props }) => !propsBefore.has(props));
    expect(redrawn.map(({ props }) => props.testID).filter(Boolean)).toEqual([
      'bookmark-toggle',
      'page-indicator',
      'scrubber',
    ]);
    expect(storageDevice.writes.map(([key]) => key)).toEqual(['position/set-1']);
    expect(storageDevice.writes[0][1].length).toBeLessThan(200);
  });

  test('night mode darkens the status bar in a light app, is remembered, and gives sepia back', async () => {
    await open('/read/set-1');
    await press('open-display');
    await press('paper-sepia');
    await press('night-toggle');
    await restartApp('/read/set-1');
    expect(await screen.findByTestId('night-toggle')).toBeChecked();
    expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle)).toContain(
      'light-content',
    );
    await press('night-toggle');
    await press('open-display');
    expect(byId('paper-sepia')).toBeChecked();
  });

  test('a tap hides the bars, and a screen reader can bring them back', async () => {
    await open('/read/set-1');
    await tapPage();
    expect(screen.queryByTestId('page-field')).toBeNull();
    await press(screen.getByRole('button', { name: 'Show the controls' }));
    expect(byId('page-field')).toBeOnTheScreen();
  });

  test('the keyboard lifts the bars and leaves the page its size', async () => {
    await open('/read/set-1');
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(byId('reader-bars'), 'layout', { persist() {}, nativeEvent: { layout } });
    const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544, height: 300 } }),
    );
    expect(byId('reader-bars')).toHaveStyle({ paddingBottom: 300 });
    expect(within(byId('reader-bars')).queryByTestId('page-view')).toBeNull();

    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    await tapPage();
    expect(byId('page-field')).toBeOnTheScreen();
  });

  test('the back button closes the drawer before it leaves, and the screen may then sleep', async () => {
    const pressBack = followBackButton();
    await open('/read/set-1');
    await press('open-contents');
    await pressBack();
    expect(screen.queryByTestId('drawer')).toBeNull();
    expect(awakeTags.size).toBe(1);
    await pressBack();
    expect(pdfDevice.view).toBeNull();
    expect(awakeTags.size).toBe(0);
  });
});

describe('what cannot be shown', () => {
  test('a volume that is not downloaded opens at its link once it is; an unknown one says so', async () => {
    await shelveLibrary([SET], { only: [] });
    await launchApp('/read/set-2?page=7');
    await press('download-set-2');
    await expectPage(7);
    await restartApp('/read/constructor');
    expect(await screen.findByText('The library has no such volume.')).toBeOnTheScreen();
  });

  test('a file that is no PDF says so, keeps no position, and can be tried again', async () => {
    await shelveLibrary([
      { id: 'bad', volumes: [{ pageCount: 3, pdf: Buffer.from('plain text') }] },
    ]);
    await launchApp('/read/bad-1');
    expect(await screen.findByTestId('reader-notice')).toHaveTextContent(/is not a PDF/);
    expect(byId('delete-bad-1')).toBeOnTheScreen();
    expect(storageDevice.rows.has('position/bad-1')).toBe(false);
    pdfDevice.document = { pageCount: 3 };
    await press('read-bad-1');
    await expectPage(1);
  });

  test('an index that arrives during reading adds its numbers, and disturbs nothing', async () => {
    await shelveLibrary([SET]);
    const { indexPath: stored, ...entry } = JSON.parse(storageDevice.rows.get('shelf/set-1')).data;
    rmSync(disk.pathOf(stored));
    seedRecords({ 'shelf/set-1': entry });
    network.switchTo('none');
    await launchApp('/read/set-1?page=64');
    await pdfLoaded();
    fireEvent.changeText(byId('page-field'), '12');

    await act(async () => network.switchTo('wifi'));
    await expectPage(64, '.*printed 49');
    expect(byId('page-field')).toHaveDisplayValue('12');
    expect(pdfDevice.loads).toBe(1);
  });

  test('an index that cannot be read leaves the pages, and can be retried', async () => {
    const index = indexOf({ pageCount: 5, frontPages: 1 });
    const books = [{ id: 'torn', volumes: [{ pageCount: 5, index }] }];
    const { catalog, files } = await shelveLibrary(books);
    const listed = catalog[0].volumes[0].index;
    const sound = files.get(listed.remoteKey);
    const torn = Buffer.from(JSON.stringify(index).replace('{', '?'));
    writeFileSync(disk.pathOf(indexPath(listed)), torn);
    // With a sound copy on the server, the app would mend it unasked.
    files.set(listed.remoteKey, torn);
    await launchApp('/read/torn-1?page=3');
    await expectPage(3, '$');
    await press('open-contents');
    const retry = await screen.findByRole('button', { name: 'Retry' });
    await waitFor(() => expect(useJobs.getState()['torn-1']?.state).toBe('failed'));
    files.set(listed.remoteKey, sound);
    await press(retry);
    await press('close-drawer');
    await expectPage(3, ' printed 2');
  });
});
