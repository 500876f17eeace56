import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import { Dimensions, ScrollView } from 'react-native';
import { setTextSize } from '../../../src/store/reader/preferences';
import { PAPERS } from '../../../src/theme/papers';
import { SCAN } from '../../support/readerBooks';
import { settingsRecord } from '../../support/records';
import { RARE_PHRASE, tagsIn, TEXT_BOOK } from '../../support/textBook';
import { storageDevice } from '../standins/asyncStorage';
import { disk } from '../standins/fileSystem';
import { network } from '../standins/netInfo';
import { linesBetween, moveScroller, scrollEventOf, textDevice } from '../standins/textLayout';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { pdfDevice } from '../support/pdf';
import { byId, expectIndicator, expectPage, openPdf, press, typePage } from '../support/reader';
import { shelveLibrary } from '../support/shelf';

const READING_LINE = 36;
const readLines = (depth = 500) => linesBetween(READING_LINE, depth).join('');
const rowIds = () => screen.queryAllByTestId(/^row-\d/).map(({ props }) => props.testID);

function resizeWindow(width, height) {
  const window = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

/** Resolves once the text view has stopped adding and dropping pages. */
async function settle() {
  await screen.findByTestId('text-view');
  const state = () => `${rowIds()} ${textDevice.scroller.y}`;
  for (let before; before !== state();) {
    before = state();
    for (let turn = 0; turn < 3; turn++) await act(() => new Promise(requestAnimationFrame));
  }
}

async function scrollBy(distance) {
  await act(async () => moveScroller(textDevice.scroller, textDevice.scroller.y + distance));
  await settle();
}

async function readText(link, { books = [TEXT_BOOK], records } = {}) {
  await shelveLibrary(books);
  seedRecords({
    [`bookLayout/${books[0].id}`]: { view: 'text', mode: 'scroll', zoom: 1 },
    ...records,
  });
  await launchApp(link);
  await settle();
}

beforeEach(() => resizeWindow(390, 844));

test('a book opens as its PDF, is one tap from its text, and remembers the choice', async () => {
  await openPdf('/read/prose-1?page=41', [TEXT_BOOK, SCAN]);
  await press('text-toggle');
  await settle();
  expect(pdfDevice.view).toBeNull();
  expect(tagsIn(readLines())[0]).toEqual([41, 0, 0]);
  expect(screen.getByLabelText('Printed page 21')).toBeOnTheScreen();

  await restartApp('/read/prose-2');
  await settle();
  expectIndicator(1);
  await typePage('7');
  await press('text-toggle');
  await expectPage(7);
  await restartApp('/read/scan-1');
  await expectPage(1);
  expect(screen.queryByTestId('text-toggle')).toBeNull();
});

test('the header names the chapter of the line, not one that begins further down its page', async () => {
  await readText('/read/prose-1?page=20');
  await waitFor(() => expect(byId('chapter')).toHaveTextContent('باب 10'));
  await scrollBy(600);
  expectIndicator(20);
  expect(byId('chapter')).toHaveTextContent('باب 20');
  await typePage('40');
  await settle();
  expect(byId('chapter')).toHaveTextContent('باب 30');
});

test('a hit on the PDF is one tap from its marked words', async () => {
  await openPdf(encodeURI('/read/prose-1?page=20&q=البئر'), [TEXT_BOOK]);
  await press('show-hit');
  await settle();
  expect(readLines()).toContain('البِئْرِ');
  expect(screen.queryByTestId('show-hit')).toBeNull();
});

test('the text is laid out once, though the contents and printed numbers load after it', async () => {
  const mount = jest.spyOn(ScrollView.prototype, 'componentDidMount');
  await readText('/read/prose-1?page=50');
  await screen.findByTestId('chapter');
  await settle();
  expect(mount.mock.contexts.filter(({ props }) => props.testID === 'text-view')).toHaveLength(1);
  mount.mockRestore();
});

test('text that cannot be read gives way to the PDF at the same page', async () => {
  await readText('/read/prose-1?page=2');
  const { indexPath } = JSON.parse(storageDevice.rows.get('shelf/prose-1')).data;
  network.switchTo('none');
  writeFileSync(disk.pathOf(indexPath), readFileSync(disk.pathOf(indexPath)).fill(0));
  await typePage('110');
  await expectPage(110);
  expect(screen.getByText(/so the PDF is shown/)).toBeOnTheScreen();
});

test('reading on passes every line once, follows the page, and holds only a few pages', async () => {
  await readText('/read/prose-1?page=50');
  let most = 0;
  for (const step of [...Array(12).fill(700), ...Array(16).fill(-700)]) {
    const kept = step > 0 ? linesBetween(700, 760) : linesBetween(0, 60);
    await scrollBy(step);
    expect(step > 0 ? linesBetween(0, 60) : linesBetween(700, 760)).toEqual(kept);
    const [[page]] = tagsIn(readLines());
    expect(Math.abs(parseInt(byId('scrubber').props.value) - page)).toBeLessThanOrEqual(1);
    most = Math.max(most, rowIds().length);
  }
  expect(tagsIn(readLines())[0][0]).toBeLessThan(50);
  expect(most).toBeLessThan(25);
});

test('a scroll that is reported after pages were added above does not move the place', async () => {
  await readText('/read/prose-1?page=50');
  const { scroller } = textDevice;
  await scrollBy(-1400);
  const late = scrollEventOf(scroller);
  await scrollBy(-1400);
  const page = byId('scrubber').props.value;
  await act(async () => scroller.props.onScroll(late));
  expectIndicator(page);
});

test('the line survives any series of switches, resizes, rotations, restarts and jumps', async () => {
  await readText('/read/prose-1');
  const STEPS = {
    size: (n) => act(async () => setTextSize(16 + (n % 25))),
    rotate: (n) => act(async () => (n % 2 ? resizeWindow(844, 390) : resizeWindow(390, 844))),
    spacing: (n) => press('open-display', `spacing-${n % 2 ? 'wide' : 'close'}`, 'open-display'),
    async vowels(n) {
      await press('open-display');
      await act(async () => fireEvent(byId('text-vowels'), 'valueChange', n % 2 === 0));
      await press('open-display');
    },
    async viaPdf() {
      const page = byId('scrubber').props.value;
      await press('text-toggle');
      await expectPage(page);
      await press('text-toggle');
    },
    restart: () => restartApp('/read/prose-1'),
    async jumpAndReturn(n) {
      await typePage(String(100 + (n % 20)));
      await settle();
      await press('back-to-page');
    },
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99));
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 90 }),
    fc.integer({ min: 20, max: 700 }),
    fc.array(step, { minLength: 6, maxLength: 8 }),
    async (page, distance, steps) => {
      await typePage(String(page));
      await settle();
      await scrollBy(distance);
      const bare = (text) => text.replace(/\p{M}/gu, '').trim().split(' ');
      const words = bare(linesBetween(READING_LINE + 24, 400).join('')).slice(0, 3);
      const pageRead = byId('scrubber').props.value;
      for (const [name, n] of steps) {
        await STEPS[name](n);
        await settle();
        expectIndicator(pageRead);
        expect(bare(readLines(400)).join(' ')).toContain(words.join(' '));
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 4, endOnFailure: true });
});

test('at the largest size, the line of a place deep in a paragraph is the first under the bar', async () => {
  const text = TEXT_BOOK.volumes[0].index.pages[6][1].runs.map((run) => run.text).join('');
  const offset = text.indexOf('ص7ف1ك45');
  const records = { textLook: { size: 40, spacing: 'wide', showsVowels: false } };
  await readText(`/read/prose-1?page=7&block=1&offset=${offset}`, { records });
  expect(linesBetween(READING_LINE, 400)[0]).toContain('ص7ف1ك45');
  expect(readLines()).not.toMatch(/\p{M}/u);
  await press('open-display');
  expect(byId('text-larger')).toBeDisabled();
});

test('a chapter opens at its heading, wherever on its page that is', async () => {
  await readText('/read/prose-1');
  await press('open-contents', 'chapter-2');
  await settle();
  expect(linesBetween(READING_LINE, 400)[0]).toBe('باب 30');
});

test('a hit is marked and in sight, in one row with the way back', async () => {
  await readText('/read/prose-1?page=3');
  await press('open-search');
  fireEvent.changeText(byId('book-search'), 'ماء البئر العذب');
  await press((await screen.findAllByTestId('search-result'))[0]);
  await press(screen.getByRole('button', { name: 'Next result' }));
  await settle();
  expectIndicator(20);
  expect(linesBetween(100, 300).join('')).toContain(RARE_PHRASE);
  expect(
    screen
      .getAllByTestId('text-hit')
      .map(({ props }) => props.children)
      .join(''),
  ).toBe(RARE_PHRASE);
  expect(byId('search-stepper')).toContainElement(byId('back-to-page'));

  await press(screen.getByRole('button', { name: 'Hide the results' }));
  await settle();
  expect(screen.queryByTestId('text-hit')).toBeNull();
  await press('back-to-page');
  await waitFor(() => expect(tagsIn(readLines())[0]).toEqual([3, 0, 0]));
});

test('a hit that was opened in the PDF is brought into sight by the switch to text', async () => {
  await openPdf(`/read/prose-1?page=30&q=${encodeURIComponent('البئر')}`, [TEXT_BOOK]);
  await press('text-toggle');
  await settle();
  expect(linesBetween(100, 300).join('')).toContain('البِئْرِ');
  expect(screen.getByTestId('text-hit')).toHaveTextContent('البِئْرِ');
});

test('the last line can be scrolled to the top, clear of the bars and the next volume', async () => {
  await readText('/read/prose-1?page=119');
  await scrollBy(5000);
  expectIndicator(120);
  expect(byId('next-volume')).toBeOnTheScreen();
  expect(linesBetween(100, 800)).toEqual([]);
  expect(linesBetween(0, 100)).not.toEqual([]);
});

test.each([
  ['ar', 'البيت الكبير', { fontFamily: 'Amiri', writingDirection: 'rtl' }],
  ['ur', 'یہ گھر بڑا ہے', { fontFamily: 'Nastaliq', writingDirection: 'rtl' }],
  ['en', 'The large house', { fontWeight: '400', writingDirection: 'ltr' }],
])(
  'a book in %s has its own font and direction, in an Urdu interface at night',
  async (language, text, style) => {
    const index = { version: 1, labels: [null, null], contents: [], pages: [text, ''] };
    await readText('/read/any-1', {
      books: [{ id: 'any', language, volumes: [{ pageCount: 2, index }] }],
      records: {
        settings: settingsRecord({ uiLang: 'ur' }),
        readerLook: { night: true, dayPaper: 'white', brightness: 100 },
      },
    });
    expect(screen.getByText(text)).toHaveStyle({ ...style, color: PAPERS.night.ink });
    expect(byId('row-2/0')).toHaveTextContent(/صفحہ 2 پر متن نہیں/);
  },
);
