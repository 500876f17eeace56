import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { usePaper } from '../../../store/reader/preferences';
import { toggleBars } from '../../../store/reader/session';
import { space, ThemeContext, TOUCH_TARGET } from '../../../theme';
import { readsRightToLeft } from '../../../utils/reader/direction';
import AppText from '../../AppText';
import Direction from '../../Direction';
import Touchable from '../../Touchable';
import ChapterTitle from '../ChapterTitle';
import { HEAD_HEIGHT, paletteOn } from '../look';
import { useReader, useSession } from '../session';
import { NextVolumeButton } from '../volumes/NextVolume';

/**
 * The chapter and the page, above the page while the bars are hidden. It is also the way back to
 * the bars for a screen reader or a keyboard, which cannot tap the page.
 */
export default function RunningHead() {
  const t = useT();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const paper = usePaper();
  const book = useReader((state) => state.stored.book);
  const title = useReader((state) => state.chapter?.title ?? book.titleArabic ?? book.title);
  const position = useReader((state) => `${state.page} / ${state.pageCount}`);
  const text = { variant: 'caption', tone: 'muted', numberOfLines: 1, allowFontScaling: false };
  return (
    <ThemeContext value={paletteOn(paper)}>
      <View style={[styles.head, { top: insets.top, left: insets.left, right: insets.right }]}>
        <Touchable
          testID="show-bars"
          aria-label={t('reader.showBars')}
          style={styles.button}
          onPress={() => toggleBars(session)}
        >
          <Direction rtl={readsRightToLeft(book)} style={styles.line}>
            <ChapterTitle title={title} style={styles.title} {...text} />
            <AppText {...text}>{position}</AppText>
          </Direction>
        </Touchable>
        <NextVolumeButton />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', flexDirection: 'row' },
  button: { flex: 1, height: TOUCH_TARGET },
  line: {
    height: HEAD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
});
