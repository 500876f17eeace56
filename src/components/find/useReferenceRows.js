import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useCatalog } from '../../store/catalog';
import { space } from '../../theme';
import { inTafsirs, keyOf, readReferences, withLatestNumbers } from '../../utils/find/readings';
import { booksOfTradition } from '../../utils/library/sections';
import { surahName } from '../../utils/quran/names';
import { joinFacts } from '../../utils/text/facts';
import Banner from '../Banner';
import Card from '../Card';
import Hint from '../Hint';
import ListRow from '../ListRow';
import Loading from '../Loading';
import SectionTitle from '../SectionTitle';
import ReadingCard from './ReadingCard';
import usePlaces from './usePlaces';

const TAFSIR_ORDER = ['found', 'missing', 'failed', 'absent'];

function AyahCard({ surah, ayah, problem }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation();
  if (!surah) return <Banner testID="reading-note" message={t('quran.noSuchSurah')} />;
  const name = surahName(surah, language);
  if (problem) {
    const q = `${surah.number}:${ayah < 1 ? 1 : surah.ayahCount}`;
    const label = t('find.nearest', { point: t('find.point.ayah', { number: q }) });
    return (
      <Banner
        testID="reading-note"
        message={t('find.noAyah', { name, ayat: surah.ayahCount })}
        action={{ label, onPress: () => navigation.push('Search', { q }) }}
      />
    );
  }
  return (
    <Card flush selected>
      <ListRow
        testID="reading-ayah"
        icon="book-outline"
        title={t('quran.place', { surah: name, ayah })}
        detail={t('find.inQuran', { number: `${surah.number}:${ayah}` })}
        onPress={() => navigation.navigate('Surah', { surah: surah.number, ayah })}
      />
    </Card>
  );
}

function TafsirHeading({ places }) {
  const t = useT();
  const counts = ['found', 'missing', 'absent'].map((status) => {
    const count = places.filter((place) => place.status === status).length;
    return count > 0 && t(`find.tafsirs.${status}`, { count });
  });
  return (
    <View style={styles.tafsirs}>
      <SectionTitle>{t('find.tafsirs')}</SectionTitle>
      <Hint testID="tafsir-count">{joinFacts(counts) || t('find.tafsirs.none')}</Hint>
      {places.some(({ status }) => status === 'missing') ? (
        <Hint>{t('find.mayPassOver')}</Hint>
      ) : null}
    </View>
  );
}

const row = (key, Row, props) => ({ key: `reference/${key}`, Row, props });

const readingRow = ({ reading, place }) => ({
  ...row(keyOf(reading), ReadingCard, { reading, place }),
  holdsState: true,
});

function ayahRows(ayah, tafsirs) {
  const key = keyOf(ayah);
  const card = row(key, AyahCard, ayah);
  if (ayah.problem) return [card];
  if (tafsirs.some(({ place }) => !place)) return [card, row(`${key} loading`, Loading)];
  const places = tafsirs.map(({ place }) => place);
  const inOrder = TAFSIR_ORDER.flatMap((status) =>
    tafsirs.filter(({ firstPlace }) => firstPlace.status === status),
  );
  return [card, row(`${key} tafsirs`, TafsirHeading, { places }), ...inOrder.map(readingRow)];
}

/** The rows for `query` as a reference: each reading, and under an ayah the tafsirs of `tradition`. */
export default function useReferenceRows(query, { books, surahs, tradition }) {
  const listings = useCatalog((catalog) => catalog.listings);
  const { inBooks, ayat } = useMemo(() => {
    const latest = books.map((book) => withLatestNumbers(book, listings));
    const readings = readReferences(query, { books: latest, surahs: surahs ?? [] });
    const tafsirsOf = (ayah) =>
      ayah.problem ? [] : inTafsirs(ayah, booksOfTradition(latest, tradition));
    return {
      inBooks: readings.filter(({ book }) => book),
      ayat: readings
        .filter(({ book }) => !book && surahs)
        .map((ayah) => ({ ayah, tafsirs: tafsirsOf(ayah) })),
    };
  }, [query, books, listings, surahs, tradition]);

  const all = [...inBooks, ...ayat.flatMap(({ tafsirs }) => tafsirs)];
  const { places, firstPlaces } = usePlaces(all);
  const placed = (reading) => {
    const at = all.indexOf(reading);
    return { reading, place: places?.[at], firstPlace: firstPlaces?.[at] };
  };
  const isOffered = ({ reading, place }) => !reading.isDoubtful || place?.status === 'found';
  return [
    ...inBooks.map(placed).filter(isOffered).map(readingRow),
    ...ayat.flatMap(({ ayah, tafsirs }) => ayahRows(ayah, tafsirs.map(placed))),
  ];
}

const styles = StyleSheet.create({ tafsirs: { gap: space.xs, marginBottom: space.xs } });
