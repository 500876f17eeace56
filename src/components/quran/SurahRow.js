import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { space, useColors } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { lacksAyah } from '../../utils/quran/ayah';
import { surahName } from '../../utils/quran/names';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Card from '../Card';

const BADGE = 36;
const NAMES_WIDTH = 100;

/** A match of `findSurahs`, with the ayah that it asks for. */
export default function SurahRow({ match, onPress }) {
  const { surah, ayah } = match;
  const t = useT();
  const language = useLanguage();
  const colors = useColors();
  const flexBasis = useTextWidth(NAMES_WIDTH);
  return (
    <Card testID={`surah-${surah.number}`} style={styles.card} onPress={onPress}>
      <View style={styles.badge}>
        <View style={[styles.diamond, { borderColor: colors.gold }]} />
        <AppText variant="caption" tone="goldText" align="center" maxFontSizeMultiplier={1.2}>
          {surah.number}
        </AppText>
      </View>
      <View style={[styles.names, { flexBasis }]}>
        <AppText variant="row" script={language === 'ur' ? 'arabic' : 'latin'}>
          {surahName(surah, language)}
        </AppText>
        <AppText variant="detail" tone="muted">
          {joinFacts([surah.meaning[language], t('quran.ayahCount', { count: surah.ayahCount })])}
        </AppText>
        {ayah === undefined ? null : (
          <AppText variant="label" tone={lacksAyah(match) ? 'danger' : 'accent'}>
            {t(lacksAyah(match) ? 'quran.ayahRange' : 'quran.openAt', {
              ayah,
              count: surah.ayahCount,
            })}
          </AppText>
        )}
      </View>
      {language === 'ur' ? null : (
        <AppText
          script="arabic"
          size={20}
          tone="accent"
          maxFontSizeMultiplier={1.2}
          style={styles.arabic}
        >
          {surah.nameArabic}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.md,
  },
  badge: { width: BADGE, height: BADGE, alignItems: 'center', justifyContent: 'center' },
  diamond: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderWidth: 1.5,
    borderRadius: 5,
    transform: [{ rotate: '45deg' }],
  },
  names: { flexGrow: 1 },
  arabic: { marginStart: 'auto' },
});
