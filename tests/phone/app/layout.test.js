import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, FlatList, StyleSheet } from 'react-native';
import { translate } from '../../../src/i18n/translate';
import { prayerRecords } from '../../support/prayer';
import { SET } from '../../support/readerBooks';
import { settingsRecord } from '../../support/records';
import { SCREENS } from '../../support/screens';
import { MIXED_BOOKS } from '../../support/shelfBooks';
import { launchApp, seedRecords } from '../support/app';
import { shelveLibrary } from '../support/shelf';

const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };

function setWindow(size, fontScale = 1) {
  const window = { ...size, scale: 3, fontScale };
  act(() => Dimensions.set({ window, screen: window }));
}

const columnsOfBooks = () => screen.UNSAFE_getAllByType(FlatList)[0].props.numColumns;

test('the Library has two columns where they fit the text, and turning keeps the search', async () => {
  setWindow(UPRIGHT);
  await shelveLibrary(MIXED_BOOKS, { only: [] });
  await launchApp('/library');
  const field = await screen.findByTestId('library-search');
  expect(columnsOfBooks()).toBe(1);
  fireEvent.changeText(field, 'sunni');

  setWindow(SIDEWAYS);
  expect(screen.getByTestId('library-search')).toBe(field);
  expect(screen.getAllByRole('heading', { name: 'Library' })).toHaveLength(1);
  expect(screen.getByTestId('book-muwatta')).toBeOnTheScreen();
  expect(screen.queryByTestId('book-kafi')).toBeNull();
  fireEvent.changeText(field, '');
  expect(columnsOfBooks()).toBe(2);

  setWindow(SIDEWAYS, 2);
  expect(columnsOfBooks()).toBe(1);
});

test('at 200% type, the tiles take two rows and a stepper leaves the line of its name', async () => {
  setWindow(UPRIGHT);
  seedRecords({ settings: settingsRecord(), ...prayerRecords() });
  await launchApp();
  expect(await screen.findByTestId('tile-calendar')).toHaveStyle({ flexBasis: '16%' });
  setWindow(UPRIGHT, 2);
  expect(screen.getByTestId('tile-calendar')).toHaveStyle({ flexBasis: '33%' });

  fireEvent.press(screen.getByTestId('prayer-settings'));
  const row = await screen.findByTestId('offset-midnight');
  const name = within(row).UNSAFE_getByProps({ title: 'Midnight' });
  expect(row).toHaveStyle({ flexWrap: 'wrap' });
  expect(StyleSheet.flatten(name.props.style).flexBasis).toBeGreaterThan(UPRIGHT.width / 2);
});

describe.each([
  ['in English', 'en', UPRIGHT, 1],
  ['in Urdu, sideways, at 200% type', 'ur', SIDEWAYS, 2],
])('%s', (_, uiLang, size, fontScale) => {
  test.each(Object.entries(SCREENS))('%s opens', async (link, testID) => {
    setWindow(size, fontScale);
    await shelveLibrary([SET, ...MIXED_BOOKS]);
    seedRecords({ settings: settingsRecord({ uiLang }), ...prayerRecords() });
    await launchApp(link);
    expect(await screen.findAllByTestId(testID)).not.toHaveLength(0);
    expect(screen.queryByText(translate(uiLang, 'failure.screen'))).toBeNull();
  });
});
