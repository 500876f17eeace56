import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { setShowsVowels } from '../../../src/store/reader/preferences';
import { useShelf } from '../../../src/store/shelf';
import { firstEdition, secondEdition, storyOf } from '../../support/editions';
import { createFaultServer } from '../../support/faultServer';
import {
  LONG_ENTRY,
  NUMBERED_BOOK,
  PRINTED_BOOK,
  REMARK,
  SHORT_ENTRY,
} from '../../support/quotedBooks';
import { settingsRecord } from '../../support/records';
import { storageDevice } from '../standins/asyncStorage';
import { shareDevice } from '../standins/sharing';
import '../standins/textLayout';
import { launchApp, restartApp, seedRecords } from '../support/app';
import { scrollToPage } from '../support/pdf';
import { byId, expectPage, openPdf, press } from '../support/reader';
import { shelveLibrary } from '../support/shelf';

const WHOLE_ENTRY = `${LONG_ENTRY}\n${REMARK}`;
const CITED = 'Author of printed, Title of printed, Beirut, 1990, vol. 1';

const pressNamed = async (name) => press(await screen.findByRole('button', { name }));
const ribbon = () => screen.queryByTestId('page-ribbon', { includeHiddenElements: true });
const highlighted = () =>
  screen
    .queryAllByTestId('text-highlight')
    .map(({ children }) => children.join('').trim())
    .filter(Boolean)
    .join(' ');

async function hold(row) {
  const element = await screen.findByTestId(`row-${row}`);
  await act(async () => fireEvent(element, 'longPress'));
  await screen.findByTestId('quote-words');
}

async function readText(book, page) {
  const server = await shelveLibrary([book]);
  seedRecords({ [`bookLayout/${book.id}`]: { view: 'text', mode: 'scroll', zoom: 1 } });
  await launchApp(`/read/${book.id}-1?page=${page}`);
  return server;
}

async function pickWords(...positions) {
  await press('quote-some');
  expect(byId('quote-done')).toBeDisabled();
  for (const at of positions) await press(screen.getAllByTestId('quote-word')[at]);
  await press('quote-done');
  await screen.findByTestId('quote-words');
}

test('a hold and Copy give the whole entry with its vowels, also when they are hidden', async () => {
  await readText(PRINTED_BOOK, 2);
  await screen.findByTestId('text-view');
  act(() => setShowsVowels(false));
  await waitFor(() => expect(byId('row-2/4')).toHaveTextContent(/خرج الرجل/));
  await hold('2/4');
  await press('quote-copy');
  expect(shareDevice.clipboard).toBe(`${WHOLE_ENTRY}\n\n${CITED}, pp. 7–8, no. 12`);
  expect(screen.getByText('Copied with its citation')).toBeOnTheScreen();
  expect(screen.queryByTestId('quote-words')).toBeNull();
});

test('a screen reader quotes by an action, and chosen words are cited by their own page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await readText(PRINTED_BOOK, 2);
  const row = await screen.findByTestId('row-2/4');
  expect(row.props.accessibilityActions).toEqual([{ name: 'longpress', label: 'Quote or mark' }]);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } }),
  );
  await pickWords(8, 5);
  await press('quote-share');
  const words = LONG_ENTRY.split(' ').slice(5, 9).join(' ');
  expect(share).toHaveBeenLastCalledWith({ message: `${words}\n\n${CITED}, p. 7, no. 12` });
  await press('quote-paragraph', 'quote-copy');
  expect(shareDevice.clipboard).toBe(`${LONG_ENTRY}\n\n${CITED}, pp. 7–8, no. 12`);
});

test('from the PDF, three touches copy an entry by its kitab, bab and number, in Urdu too', async () => {
  seedRecords({ settings: settingsRecord({ uiLang: 'ur' }) });
  await openPdf('/read/numbered-1?page=2', [NUMBERED_BOOK]);
  await press('share-citation');
  const passages = await screen.findAllByTestId('page-passage');
  expect(passages).toHaveLength(2);
  await press(passages[0]);
  await screen.findByTestId('quote-words');
  await press('quote-copy');
  expect(shareDevice.clipboard).toBe(
    `${SHORT_ENTRY}\n\nالراوي، الحكايات، كتاب الأسواق، ١ - باب القراءة، رقم 11`,
  );
});

test('a scan is cited by its page, and what cannot be shared is shown to select', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await openPdf('/read/printed-2?page=2', [PRINTED_BOOK]);
  await press('share-citation', 'quote-share');
  expect(screen.queryByTestId('page-passage')).toBeNull();
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  expect(byId('citation')).toHaveTextContent(/vol. 2, p. 2 of the PDF$/);
  expect(byId('citation').props.selectable).toBe(true);
});

test('a marked passage is highlighted, has ribbons and a card, is found, and can be unmarked', async () => {
  await readText(PRINTED_BOOK, 2);
  await hold('2/4');
  await pickWords(4, 11);
  await press('quote-mark');
  const words = LONG_ENTRY.split(' ').slice(4, 12).join(' ');
  await waitFor(() => expect(highlighted()).toBe(words));
  expect(byId('bookmark-toggle')).toHaveAccessibleName('Bookmark this page');

  await press('text-toggle');
  for (const [page, isMarked] of [
    [2, true],
    [4, true],
    [5, false],
  ]) {
    await scrollToPage(page);
    expect(Boolean(ribbon())).toBe(isMarked);
  }

  await restartApp('/bookmarks');
  fireEvent.changeText(await screen.findByTestId('bookmarks-search'), 'السوق');
  await screen.findByText(/No passage, note or title/);
  fireEvent.changeText(byId('bookmarks-search'), 'وتمرا');
  await screen.findByText(/^Printed page 7.*No\. 12$/);
  await press(await within(await screen.findByTestId('bookmark')).findByText(words));
  await expectPage(2);
  await press('text-toggle');
  await hold('2/4');
  expect(byId('quote-words')).toHaveTextContent(words);
  await pressNamed('Unmark');
  expect(highlighted()).toBe('');
  await pressNamed('Undo');
  expect(highlighted()).toBe(words);
});

test('a marked passage is exported, imported, and followed through an update', async () => {
  const server = await readText({ id: 'set', volumes: [firstEdition(1, 30)] }, 4);
  await hold('4/1');
  await pickWords(40, 44);
  await press('quote-mark');
  const words = storyOf(8).split(' ').slice(4, 9).join(' ');
  await waitFor(() => expect(highlighted()).toBe(words));
  await restartApp('/bookmarks');
  await press('bookmarks-transfer');
  await pressNamed('Export bookmarks');
  await waitFor(() => expect(shareDevice.sharedFiles).toHaveLength(1));
  shareDevice.pick = shareDevice.sharedFiles[0].text;

  const next = await createFaultServer([{ id: 'set', volumes: [secondEdition(1, 30)] }]);
  Object.assign(server, { catalog: next.catalog });
  next.files.forEach((bytes, key) => server.files.set(key, bytes));
  storageDevice.rows.delete('bookmarks/set-1');
  await restartApp('/bookmarks');
  await press('bookmarks-transfer');
  await pressNamed('Import bookmarks');
  await screen.findByText('1 bookmark imported');

  await restartApp('/book/set');
  await press('download-set-1');
  await waitFor(() => expect(useShelf.getState()['set-1'].volume.pageCount).toBe(31));
  await restartApp('/bookmarks');
  await press(await screen.findByText(words));
  await waitFor(() => expect(highlighted()).toBe(words.replaceAll('ب', 'بَ')));
  expect(await screen.findByTestId('page-indicator')).toHaveTextContent(/^9 \//);
});
