import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRANSLATIONS } from '../../data/textCredits';
import { useT } from '../../i18n';
import { toggleAyahBookmark, useAyahBookmarked } from '../../store/bookmarks';
import { column, radius, space, useColors } from '../../theme';
import { withAyahMark } from '../../utils/quran/ayah';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Passage from '../Passage';
import Pressable from '../Pressable';

const ARABIC_SIZE = 25;
const PASSAGE_PROP = { en: 'english', ur: 'urdu' };

function AyahRow({ surah, ayah, translationId }) {
  const t = useT();
  const colors = useColors();
  const navigation = useNavigation();
  const bookmarked = useAyahBookmarked(surah.number, ayah);
  const reference = `${surah.number}:${ayah}`;
  const toggle = () => toggleAyahBookmark({ surah: surah.number, ayah, surahName: surah.name });
  const translation = translationId && {
    [PASSAGE_PROP[TRANSLATIONS[translationId].language]]:
      surah.translations[translationId][ayah - 1],
  };
  const look = { borderColor: colors.border, backgroundColor: colors.card };
  return (
    <View testID={`ayah-${reference}`} style={[styles.row, look]}>
      <View style={styles.strip}>
        <View style={[styles.reference, { backgroundColor: colors.selected }]}>
          <AppText variant="caption" tone="accent">
            {reference}
          </AppText>
        </View>
        <IconButton
          testID={`ayah-tafsir-${reference}`}
          icon="library-outline"
          size={18}
          tone="muted"
          label={t('find.tafsirOf', { reference })}
          style={styles.tafsir}
          onPress={() => navigation.navigate('Search', { q: reference })}
        />
        <IconButton
          testID={`ayah-bookmark-${reference}`}
          icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
          size={18}
          tone={bookmarked ? 'accent' : 'muted'}
          label={t(bookmarked ? 'quran.removeBookmark' : 'quran.addBookmark', { reference })}
          style={styles.bookmark}
          onPress={toggle}
        />
      </View>
      {/* The button above does the same for keyboards and screen readers. */}
      <Pressable
        testID={`ayah-text-${reference}`}
        accessible={false}
        tabIndex={-1}
        style={styles.text}
        onLongPress={bookmarked ? undefined : toggle}
      >
        <Passage
          script="quran"
          size={ARABIC_SIZE}
          arabic={withAyahMark(surah.arabic[ayah - 1], ayah)}
          {...translation}
        />
      </Pressable>
    </View>
  );
}

export default memo(AyahRow);

const styles = StyleSheet.create({
  row: {
    ...column,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  strip: { flexDirection: 'row', alignItems: 'center' },
  reference: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
  tafsir: { marginStart: 'auto' },
  bookmark: { marginEnd: -space.md },
  // In a browser, a long press would otherwise select a word.
  text: { userSelect: 'none' },
});
