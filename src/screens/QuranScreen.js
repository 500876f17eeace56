import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import FilterField from '../components/FilterField';
import ListRow from '../components/ListRow';
import PendingContent from '../components/PendingContent';
import SurahRow from '../components/quran/SurahRow';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useLanguage, useT } from '../i18n';
import { loadSurahList } from '../services/texts';
import { useQuranPosition } from '../store/quran';
import { column, listContent, space } from '../theme';
import { lacksAyah } from '../utils/quran/ayah';
import { findSurahs, surahName } from '../utils/quran/names';

function LastRead({ surahs, onOpen }) {
  const t = useT();
  const language = useLanguage();
  const position = useQuranPosition((state) => state.position);
  const surah = position && surahs[position.surah - 1];
  if (!surah) return null;
  return (
    <Card flush selected>
      <ListRow
        testID="quran-continue"
        icon="book-outline"
        title={t('quran.continue')}
        detail={t('quran.place', { surah: surahName(surah, language), ayah: position.ayah })}
        onPress={() => onOpen({ surah: position.surah })}
      />
    </Card>
  );
}

export default function QuranScreen({ navigation }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const { data: surahs, retry } = useContent(loadSurahList);
  // With no ayah, a surah that holds the saved place opens there.
  const open = (place) => navigation.navigate('Surah', place);
  const openMatch = ({ surah, ayah }) => open({ surah: surah.number, ...(ayah && { ayah }) });

  function openBest({ nativeEvent: { text } }) {
    const [best] = text.trim() ? findSurahs(surahs, text) : [];
    if (best && !lacksAyah(best)) openMatch(best);
  }

  if (!surahs) {
    return (
      <Screen title={t('quran.title')} scroll={false}>
        <PendingContent retry={retry} />
      </Screen>
    );
  }

  return (
    <Screen title={t('quran.title')} scroll={false}>
      <View style={styles.filter}>
        <FilterField
          testID="surah-filter"
          label={t('quran.filter')}
          query={query}
          onQuery={setQuery}
          onSubmitEditing={openBest}
        />
      </View>
      <FlatList
        key={query}
        data={findSurahs(surahs, query)}
        keyExtractor={({ surah }) => String(surah.number)}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContent, styles.list]}
        ListHeaderComponent={query ? null : <LastRead surahs={surahs} onOpen={open} />}
        ListEmptyComponent={<EmptyState icon="search-outline" message={t('quran.noMatch')} />}
        renderItem={({ item }) => <SurahRow match={item} onPress={() => openMatch(item)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  list: { paddingTop: space.xs },
});
