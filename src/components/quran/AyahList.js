import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { saveQuranPosition, useQuranPosition, useTranslationId } from '../../store/quran';
import { column, space } from '../../theme';
import { isVisit, openingAyah } from '../../utils/quran/ayah';
import AppText from '../AppText';
import Button from '../Button';
import Ornament from '../Ornament';
import PassageList from '../PassageList';
import AyahRow from './AyahRow';

const LAST_SURAH = 114;

function Opening({ surah }) {
  return (
    <View style={styles.opening}>
      <AppText script="arabic" size={30} tone="accent" align="center">
        {surah.nameArabic}
      </AppText>
      <Ornament />
      {surah.basmala ? (
        <AppText testID="basmala" lang="ar" script="quran" size={24} align="center">
          {surah.basmala}
        </AppText>
      ) : null}
    </View>
  );
}

function Closing({ surah, translationId }) {
  const t = useT();
  const navigation = useNavigation();

  function readOn() {
    saveQuranPosition(surah.number + 1, 1);
    navigation.replace('Surah', { surah: surah.number + 1 });
  }

  return (
    <View style={styles.closing}>
      {surah.number < LAST_SURAH ? (
        <Button kind="secondary" label={t('quran.nextSurah')} onPress={readOn} />
      ) : null}
      <AppText variant="detail" tone="muted" align="center">
        {translationId
          ? t('quran.creditWithTranslation', { name: t(`quran.translator.${translationId}`) })
          : t('quran.credit')}
      </AppText>
    </View>
  );
}

/** A surah, opened at `askedAyah`. While it is read, the first ayah in view is the saved place. */
export default function AyahList({ surah, askedAyah }) {
  const translationId = useTranslationId();
  const [{ position }] = useState(useQuranPosition.getState);
  const ayat = useMemo(() => surah.arabic.map((_, at) => at + 1), [surah]);
  return (
    <PassageList
      testID="ayah-list"
      rows={ayat}
      firstRow={openingAyah(surah, askedAyah, position)}
      isVisit={isVisit(surah, askedAyah, position)}
      look={translationId}
      onRead={({ first }) => saveQuranPosition(surah.number, first)}
      ListHeaderComponent={<Opening surah={surah} />}
      ListFooterComponent={<Closing surah={surah} translationId={translationId} />}
      renderItem={({ item }) => <AyahRow surah={surah} ayah={item} translationId={translationId} />}
    />
  );
}

const styles = StyleSheet.create({
  opening: { ...column, padding: space.md },
  closing: { ...column, padding: space.xl, gap: space.md },
});
