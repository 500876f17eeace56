import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as texts from '../../../src/services/texts';
import { useQuranPosition } from '../../../src/store/quran';
import { settingsRecord } from '../../support/records';
import { bundledDua, bundledSurah, hasAllDuas, readGenerated } from '../../support/texts';
import { launchApp, restartApp, seedRecords } from '../support/app';

jest.mock('../../../src/services/texts', () => {
  const actual = jest.requireActual('../../../src/services/texts');
  return { ...actual, loadDuaIndex: jest.fn(actual.loadDuaIndex) };
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const withAllDuas = hasAllDuas() ? test : test.skip;

describe('the Quran', () => {
  test.each([
    [1, 1],
    [2, 1],
    [9, 0],
  ])('surah %i shows the basmala %i time(s)', async (surah, times) => {
    await launchApp(`/quran/${surah}`);
    await screen.findByTestId(`ayah-${surah}:1`);
    expect(screen.queryAllByText(bundledSurah(1).arabic[0], { exact: false })).toHaveLength(times);
  });

  test('a long press bookmarks 2:255, and after a restart the bookmark opens on it', async () => {
    await launchApp('/quran/2?ayah=255');
    const text = await screen.findByTestId('ayah-text-2:255');
    fireEvent(text, 'longPress');
    fireEvent(text, 'longPress');

    await restartApp('/bookmarks');
    fireEvent.press(await screen.findByText('Ayah 2:255'));
    expect(await screen.findByTestId('ayah-2:255')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /Remove the bookmark on ayah 2:255/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('ayah-2:1')).toBeNull();
  });

  test('the last position is offered after a restart, and the list opens from the start', async () => {
    await launchApp('/quran/2?ayah=100');
    await waitFor(() =>
      expect(useQuranPosition.getState().position).toEqual({ surah: 2, ayah: 100 }),
    );
    await restartApp('/quran');
    fireEvent.press(await screen.findByText('Al-Baqarah, ayah 100'));
    expect(await screen.findByTestId('ayah-2:100')).toBeOnTheScreen();

    await restartApp('/quran');
    fireEvent.press(await screen.findByTestId('surah-2'));
    expect(await screen.findByTestId('ayah-2:1')).toBeOnTheScreen();
  });

  test('each translation can be chosen and is credited, and so can none', async () => {
    const { translations } = bundledSurah(112);
    const names = {
      shakir: 'M. H. Shakir',
      maududi: "Abul A'la Maududi",
      saheeh: 'Saheeh International',
      jawadi: 'Syed Zeeshan Haider Jawadi',
    };
    await launchApp('/quran/112');
    for (const [id, name] of Object.entries(names)) {
      await press('Translation');
      await press(new RegExp(name), 'radio');
      expect(screen.getByText(translations[id][1])).toBeOnTheScreen();
      expect(screen.getByText(`Translation by ${name}`, { exact: false })).toBeOnTheScreen();
    }
    await restartApp('/quran/112');
    await screen.findByText(translations.jawadi[1]);
    await press('Translation');
    await press('Arabic only', 'radio');
    expect(screen.queryByText(translations.jawadi[1])).toBeNull();
  });

  test('a link to no surah says so, and leads to the list', async () => {
    await launchApp('/quran/115');
    await press('See all surahs');
    expect(await screen.findByTestId('surah-1')).toBeOnTheScreen();
  });
});

describe('the duas', () => {
  const [line] = bundledDua('quran-both-worlds').lines;

  test('acceptance check 12: a starred dua is in Favorites until its star is removed', async () => {
    await launchApp('/duas/quran-both-worlds');
    await press('Add For good in both worlds to favorites');
    await restartApp('/duas');
    await press('Favorites', 'radio');
    expect(await screen.findByText('For good in both worlds')).toBeOnTheScreen();
    await press('Remove For good in both worlds from favorites');
    expect(screen.getByText('Tap the star on a dua')).toBeOnTheScreen();
  });

  test('the reader shows the source, and keeps its toggles and its size', async () => {
    await launchApp('/duas/quran-both-worlds');
    await screen.findByText(line.english);
    expect(screen.getByText('Source: Quran, Al-Baqarah 2:201')).toBeOnTheScreen();
    expect(screen.queryByText(line.urdu)).toBeNull();
    await press('Urdu', 'checkbox');
    await press('English', 'checkbox');
    fireEvent(screen.getByTestId('dua-font-size'), 'valueChange', 44);

    await restartApp('/duas/quran-both-worlds');
    expect(await screen.findByText(line.urdu)).toBeOnTheScreen();
    expect(screen.queryByText(line.english)).toBeNull();
    expect(screen.getByText(line.arabic)).toHaveStyle({ fontSize: 44 });
  });

  withAllDuas(
    'a dua without Urdu says so, and shows English (needs the pinned files)',
    async () => {
      seedRecords({ settings: settingsRecord({ translationLang: 'ur' }) });
      await launchApp('/duas/nudba');
      await screen.findByText('The source has no Urdu translation of this text.');
      expect(await screen.findByText(bundledDua('nudba').lines[1].english)).toBeOnTheScreen();
    },
  );

  withAllDuas('an occasion links to its duas (needs the pinned files)', async () => {
    await launchApp('/calendar/2027-06-15');
    await screen.findByText('Ashura: martyrdom of Imam Husayn');
    fireEvent.press(await screen.findByText('Ziyarat Ashura'));
    await screen.findByText('Source: Kamil al-Ziyarat; Misbah al-Mutahajjid');
  });

  test('a build without the pinned files says what each category lacks', async () => {
    const duas = readGenerated('duas/index.json').duas.filter(({ group }) => group === 'quran');
    texts.loadDuaIndex.mockResolvedValueOnce({ duas, incompleteCategories: ['daily', 'ziyarat'] });
    await launchApp('/duas');
    await screen.findByText(/Some texts of this category are not in this build/);
    await press('Ziyarat', 'radio');
    expect(screen.getByText(/The ziyarat are not in this build/)).toBeOnTheScreen();
  });

  test('a failed load can be retried, and an unknown dua is named as such', async () => {
    texts.loadDuaIndex.mockRejectedValueOnce(new Error('unreadable'));
    await launchApp('/duas');
    await press('Retry');
    expect(await screen.findByText('From the Quran')).toBeOnTheScreen();
    await restartApp('/duas/constructor');
    expect(await screen.findByText('This dua is not in this build of the app.')).toBeOnTheScreen();
  });
});
