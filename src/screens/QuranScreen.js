import Card from '../components/Card';
import ListRow from '../components/ListRow';
import PendingContent from '../components/PendingContent';
import SurahRow from '../components/quran/SurahRow';
import Screen from '../components/Screen';
import UnevenList from '../components/UnevenList';
import useContent from '../components/useContent';
import { useLanguage, useT } from '../i18n';
import { loadSurahList } from '../services/texts';
import { useQuranPosition } from '../store/quran';
import { listContent } from '../theme';
import { surahName } from '../utils/quran/names';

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
        onPress={() => onOpen(position)}
      />
    </Card>
  );
}

export default function QuranScreen({ navigation }) {
  const t = useT();
  const { data: surahs, retry } = useContent(loadSurahList);
  const open = (place) => navigation.navigate('Surah', place);

  // With no ayah in its address, a surah reopens where it was left, also after a browser's reload.
  function openFromStart(surah) {
    const wouldResume = useQuranPosition.getState().position?.surah === surah;
    open(wouldResume ? { surah, ayah: 1 } : { surah });
  }

  return (
    <Screen title={t('quran.title')} scroll={false}>
      {surahs ? (
        <UnevenList
          screenful={10}
          keyExtractor={({ number }) => String(number)}
          data={surahs}
          contentContainerStyle={listContent}
          ListHeaderComponent={<LastRead surahs={surahs} onOpen={open} />}
          renderItem={({ item }) => (
            <SurahRow surah={item} onPress={() => openFromStart(item.number)} />
          )}
        />
      ) : (
        <PendingContent retry={retry} />
      )}
    </Screen>
  );
}
