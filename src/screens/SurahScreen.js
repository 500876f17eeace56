import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import PendingContent from '../components/PendingContent';
import AyahDialog from '../components/quran/AyahDialog';
import AyahList from '../components/quran/AyahList';
import TranslationDialog from '../components/quran/TranslationDialog';
import Screen from '../components/Screen';
import useContent from '../components/useContent';
import { useLanguage, useT } from '../i18n';
import { loadSurah } from '../services/texts';
import { numberParam } from '../utils/quran/ayah';
import { surahName } from '../utils/quran/names';
import { joinFacts } from '../utils/text/facts';

export default function SurahScreen({ navigation, route: { params } }) {
  const t = useT();
  const language = useLanguage();
  const [dialog, setDialog] = useState(null);
  // Going to the same ayah again opens the list anew too.
  const [jumps, setJumps] = useState(0);
  const { data: surah, retry } = useContent(loadSurah, numberParam(params.surah));
  const askedAyah = numberParam(params.ayah);
  const closeDialog = () => setDialog(null);

  function goTo(ayah) {
    closeDialog();
    navigation.setParams({ ayah });
    setJumps(jumps + 1);
  }

  if (!surah) {
    return (
      <Screen scroll={false} title={t('quran.title')}>
        {surah === null ? (
          <EmptyState
            icon="book-outline"
            message={t('quran.noSuchSurah')}
            action={{ label: t('quran.allSurahs'), onPress: () => navigation.popTo('Quran') }}
          />
        ) : (
          <PendingContent retry={retry} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      title={surahName(surah, language)}
      subtitle={joinFacts([
        t(`quran.${surah.place}`),
        t('quran.ayahCount', { count: surah.arabic.length }),
      ])}
      actions={
        <>
          <IconButton
            testID="go-to-ayah"
            icon="keypad-outline"
            label={t('quran.goToAyah')}
            onPress={() => setDialog('ayah')}
          />
          <IconButton
            icon="language-outline"
            label={t('quran.translation')}
            onPress={() => setDialog('translation')}
          />
        </>
      }
    >
      <AyahList key={`${surah.number} ${askedAyah} ${jumps}`} surah={surah} askedAyah={askedAyah} />
      {dialog === 'ayah' ? (
        <AyahDialog count={surah.arabic.length} onGo={goTo} onClose={closeDialog} />
      ) : null}
      {dialog === 'translation' ? <TranslationDialog onClose={closeDialog} /> : null}
    </Screen>
  );
}
