import { act, fireEvent, screen } from '@testing-library/react-native';
import { showToast } from '../../../src/store/toast';
import { bookmarksRecord, unlistedVolume } from '../../support/bookmarks';
import { settingsRecord } from '../../support/records';
import { SEARCHABLE_BOOK } from '../../support/searchableBook';
import { launchApp, seedRecords } from '../support/app';
import { pdfLoaded } from '../support/pdf';
import { serveLibrary, shelveLibrary } from '../support/shelf';

const button = (name) => screen.queryByRole('button', { name });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pressId = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

async function showNotedBookmark() {
  await serveLibrary([SEARCHABLE_BOOK]);
  const marks = [{ page: 1, note: 'First' }];
  seedRecords({ 'bookmarks/gone-1': bookmarksRecord(unlistedVolume('gone'), marks) });
  await launchApp('/bookmarks');
  await screen.findByText('First');
}

afterEach(() => jest.useRealTimers());

test('an Undo lasts its time, and no longer, whatever message follows', async () => {
  await showNotedBookmark();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  fireEvent.press(button(/^Remove the bookmark/));
  act(() => showToast('Copied'));
  act(() => showToast('Fajr', { label: 'Stop', onPress() {} }));
  pass(7900);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Undo.*Fajr/);
  fireEvent.press(button('Undo'));
  expect(screen.getByText('First')).toBeOnTheScreen();

  fireEvent.press(button(/^Remove the bookmark/));
  pass(5000);
  act(() => showToast('Copied'));
  pass(3000);
  expect(screen.getByTestId('toast')).toHaveTextContent('Copied');
});

test('one Undo gives back every count that was reset in a row', async () => {
  await launchApp('/tasbih');
  for (const taps of [3, 2]) {
    for (let tap = 0; tap < taps; tap++) await pressId('tasbih-tap');
    await press('Reset');
  }
  await press('Undo');
  expect(screen.getByTestId('tasbih-count')).toHaveTextContent('5');
});

test('"Add note" opens at once after the Reader is left', async () => {
  await shelveLibrary([SEARCHABLE_BOOK]);
  seedRecords({ settings: settingsRecord() });
  await launchApp('/read/wells-1?page=3');
  await pdfLoaded();
  await pressId('bookmark-toggle');
  await pressId('back');
  await press('Add note');
  fireEvent.changeText(screen.getByTestId('note-field'), 'Written on Home');
  await pressId('note-save');
  await pressId('tab-bookmarks');
  expect(await screen.findByText('Written on Home')).toBeOnTheScreen();
  expect(screen.queryByTestId('note-field')).toBeNull();
});

test('after Clear data the app starts afresh, with no old search and nothing to undo', async () => {
  await showNotedBookmark();
  await press(/^Remove the bookmark/);
  await pressId('tab-library');
  fireEvent.changeText(await screen.findByTestId('library-search'), 'wells');
  await pressId('tab-settings');
  await pressId('clear-data');
  await pressId('confirm');
  await screen.findByText('All data was cleared');
  expect(button('Undo')).toBeNull();
  expect(screen.queryByTestId('clear-data')).toBeNull();
  await pressId('onboarding-skip');
  expect(await screen.findByTestId('library-search')).toHaveDisplayValue('');
});

test('a counter cannot take the name that another has in the other language', async () => {
  await launchApp('/tasbih');
  await press('New counter');
  fireEvent.changeText(screen.getByTestId('counter-name'), 'سبحان اللہ');
  await press('Save');
  expect(screen.getByText('Another counter has this name.')).toBeOnTheScreen();
});
