import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as texts from '../../../src/services/texts';
import { useDuaPlaces } from '../../../src/store/duas';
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

/** Waits until a list has reported its rows in view. */
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 450)));

/** Brings the row at `index` to the top. The stand-in's rows are 100 pt tall. */
async function scrollTo(testID, index) {
  fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * 100 },
      contentSize: { width: 390, height: 100_000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
  await settle();
}

describe('the place in the Quran', () => {
  const position = { surah: 2, ayah: 255 };
  const saved = () => useQuranPosition.getState().position;
  async function openedAt(reference) {
    await screen.findByTestId(`ayah-${reference}`);
    await settle();
  }
  beforeEach(() => seedRecords({ quranPosition: { position } }));

  test.each(['surah-2', 'quran-continue'])('is resumed by %s', async (testID) => {
    await launchApp('/quran');
    expect(await screen.findByText('Al-Baqarah, ayah 255')).toBeOnTheScreen();
    fireEvent.press(screen.getByTestId(testID));
    await openedAt('2:255');
    expect(screen.queryByTestId('ayah-2:1')).toBeNull();
    expect(saved()).toEqual(position);
  });

  test.each([
    ['/quran/3', 3],
    ['/quran/2?ayah=1', 2],
  ])('stays during a visit to %s, until the user reads on', async (link, surah) => {
    await launchApp(link);
    await openedAt(`${surah}:1`);
    await scrollTo('ayah-list', 3);
    expect(saved()).toEqual(position);
    await scrollTo('ayah-list', 9);
    expect(saved()).toEqual({ surah, ayah: 10 });
    await scrollTo('ayah-list', 3);
    await restartApp('/quran');
    expect(await screen.findByText(`${bundledSurah(surah).name}, ayah 4`)).toBeOnTheScreen();
  });

  test('follows the user into the next surah', async () => {
    await launchApp('/quran/112');
    await press('Next surah');
    await openedAt('113:1');
    expect(saved()).toEqual({ surah: 113, ayah: 1 });
  });

  test('stays when the user goes to a surah by name, or to an ayah by number', async () => {
    await launchApp('/quran');
    const filter = await screen.findByTestId('surah-filter');
    fireEvent.changeText(filter, 'xyz');
    await screen.findByText(/No surah matches/);
    fireEvent.changeText(filter, 'yaseen 84');
    await screen.findByText('This surah has ayat 1 to 83.');
    fireEvent.changeText(filter, 'yaseen ۴۰');
    fireEvent.press(await screen.findByText('Open at ayah 40'));
    await openedAt('36:40');

    await press('Go to an ayah');
    fireEvent.changeText(screen.getByTestId('ayah-number'), '0');
    fireEvent.press(screen.getByTestId('ayah-go'));
    expect(screen.getByRole('alert')).toHaveTextContent('This surah has ayat 1 to 83.');
    fireEvent.changeText(screen.getByTestId('ayah-number'), '٦٠');
    fireEvent.press(screen.getByTestId('ayah-go'));
    await openedAt('36:60');
    expect(screen.queryByTestId('ayah-36:40')).toBeNull();
    expect(saved()).toEqual(position);
  });
});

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

  test.each([
    ['en', line.english, line.urdu],
    ['ur', line.urdu, line.english],
  ])('choosing %s in Settings undoes the toggles', async (language, shown, hidden) => {
    seedRecords({ duaOptions: { fontSize: 26, en: language !== 'en', ur: language !== 'ur' } });
    await launchApp('/settings');
    fireEvent.press(await screen.findByTestId(`translationLang-${language}`));
    await restartApp('/duas/quran-both-worlds');
    expect(await screen.findByText(shown)).toBeOnTheScreen();
    expect(screen.queryByText(hidden)).toBeNull();
  });

  withAllDuas('no toggle in one dua takes the English from a dua without Urdu', async () => {
    const { english } = bundledDua('nudba').lines[1];
    seedRecords({ duaOptions: { fontSize: 26, en: false, ur: true } });
    await launchApp('/duas/nudba');
    await screen.findByText(english);
    await press('English', 'checkbox');
    expect(screen.queryByText(english)).toBeNull();
    await restartApp('/duas/nudba');
    await screen.findByText(english);
    await press('Urdu', 'checkbox');
    expect(screen.getByText(english)).toBeOnTheScreen();
  });

  withAllDuas('a long dua keeps its line when it is resized or reopened', async () => {
    const { lines } = bundledDua('kumayl');
    const openedAt = () => screen.UNSAFE_getByType(FlashList).props.initialScrollIndex;
    await launchApp('/duas/kumayl');
    await screen.findByText(lines[3].english);
    await settle();
    await scrollTo('dua-text', 110);
    const { line: left } = useDuaPlaces.getState().kumayl;
    expect(left).toBeGreaterThan(50);
    fireEvent(screen.getByTestId('dua-font-size'), 'valueChange', 44);
    await settle();
    expect(screen.getByText(lines[left].arabic)).toHaveStyle({ fontSize: 44 });
    expect(openedAt()).toBe(left);

    await restartApp('/duas/kumayl');
    await screen.findByText(lines[left].english);
    expect(openedAt()).toBe(left);
    await press('Start from the beginning');
    expect(await screen.findByText(lines[3].english)).toBeOnTheScreen();
    expect(useDuaPlaces.getState().kumayl).toBeUndefined();
  });

  withAllDuas('a direction is shown as one, and not as words to recite', async () => {
    seedRecords({ 'duaPlaces/ziyarat-ashura': { line: 54 } });
    await launchApp('/duas/ziyarat-ashura');
    const directions = await screen.findAllByTestId('dua-direction');
    expect(
      directions.filter((row) => within(row).queryByText('And then say in Sajdah:')),
    ).toHaveLength(1);
    expect(screen.queryByText(/گويى/)).toBeNull();
  });

  test('a favorite that has left the app is not listed, and its link says so', async () => {
    seedRecords({ 'favorites/night-21': { createdAt: 1 } });
    await launchApp('/duas');
    await press('Favorites', 'radio');
    expect(await screen.findByText('Tap the star on a dua')).toBeOnTheScreen();
    await restartApp('/duas/night-21');
    expect(await screen.findByText('This dua is not in this build of the app.')).toBeOnTheScreen();
  });

  test('the list is filtered by title, whatever category is chosen', async () => {
    await launchApp('/duas');
    await press('Favorites', 'radio');
    fireEvent.changeText(screen.getByTestId('dua-filter'), 'xyz');
    await screen.findByText(/No dua has this in its title/);
    fireEvent.changeText(screen.getByTestId('dua-filter'), 'dua for both worlds');
    expect(await screen.findAllByTestId(/^star-/)).toHaveLength(1);
    fireEvent.press(screen.getByTestId('dua-quran-both-worlds'));
    expect(await screen.findByText(line.english)).toBeOnTheScreen();
  });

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
