import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { column, space } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

const LAST_SURAH = 114;

export default function SurahClosing({ surah, translationId }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View style={styles.closing}>
      {surah.number < LAST_SURAH ? (
        <Button
          kind="secondary"
          label={t('quran.nextSurah')}
          onPress={() => navigation.replace('Surah', { surah: surah.number + 1 })}
        />
      ) : null}
      <AppText variant="detail" tone="muted" align="center">
        {translationId
          ? t('quran.creditWithTranslation', { name: t(`quran.translator.${translationId}`) })
          : t('quran.credit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ closing: { ...column, padding: space.xl, gap: space.md } });
