import { fireEvent, screen } from '@testing-library/react-native';
import { MIXED_BOOKS } from '../../support/shelfBooks';
import { storageDevice } from '../standins/asyncStorage';
import { launchApp, restartApp } from '../support/app';
import { shelveLibrary } from '../support/shelf';

jest.mock('../../../src/screens/CreditsScreen', () => ({
  default() {
    throw new Error('a fault in a screen');
  },
}));

const shownBooks = () => screen.getAllByTestId(/^book-/).map((card) => card.props.testID);

test('the Library opens by its link before onboarding, and follows swipes and taps', async () => {
  await shelveLibrary(MIXED_BOOKS, { only: ['muwatta-1'] });
  await launchApp('/library');
  await screen.findByTestId('book-kafi');
  expect(screen.getByTestId('book-muwatta')).toHaveTextContent(/Downloaded/);

  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });
  expect(screen.getByTestId('section-tafseer')).toBeSelected();
  expect(shownBooks()).toEqual(['book-jalalayn']);

  fireEvent.press(screen.getByTestId('section-hadith'));
  fireEvent.changeText(screen.getByTestId('library-search'), "Shi'a");
  expect(shownBooks()).toEqual(['book-kafi']);
});

test('the interface language lasts, apart from the translation language', async () => {
  await launchApp('/settings');
  fireEvent.press(await screen.findByTestId('uiLang-ur'));
  await restartApp('/settings');
  expect(await screen.findByRole('heading', { name: 'ترتیبات' })).toHaveStyle({
    fontFamily: 'Nastaliq',
  });
  expect(screen.getByTestId('translationLang-en')).toBeChecked();
});

test('a failed save is shown until a retry saves it', async () => {
  await launchApp('/settings');
  storageDevice.full = true;
  fireEvent.press(await screen.findByTestId('theme-dark'));
  expect(await screen.findByTestId('storage-notice')).toHaveTextContent(/not saved/);

  storageDevice.full = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await restartApp('/settings');
  expect(await screen.findByTestId('theme-dark')).toBeChecked();
  expect(screen.queryByTestId('storage-notice')).toBeNull();
});

test('a screen that throws offers a way back', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp('/settings');
  fireEvent.press(await screen.findByText('Credits and licences'));
  await screen.findByText(/Something went wrong/);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByTestId('theme-dark')).toBeOnTheScreen();
  reported.mockRestore();
});
