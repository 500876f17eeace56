import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { toggleNight, usePaper } from '../../../store/readerPreferences';
import { openContents, openOverlay, openSearch } from '../../../store/readerSession';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import IconButton from '../../IconButton';
import PageError from './PageError';
import PageField from './PageField';
import PageIndicator from './PageIndicator';
import Scrubber from './Scrubber';
import { useReader, useSession } from '../session';

export default function BottomBar() {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const isNight = usePaper() === 'night';
  const isLoaded = useReader((state) => state.isLoaded);
  const showsDisplay = useReader((state) => state.overlay === 'display');

  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, space.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, look]}>
      <PageError />
      <View style={styles.rows}>
        <View style={[styles.row, styles.position]}>
          {isLoaded ? <PageIndicator /> : null}
          {isLoaded ? <Scrubber /> : null}
        </View>
        <View style={styles.row}>
          <IconButton
            testID="open-contents"
            icon="list-outline"
            label={t('reader.contentsAndBookmarks')}
            onPress={() => openContents(session)}
          />
          <IconButton
            testID="open-search"
            icon="search-outline"
            label={t('reader.searchBook')}
            onPress={() => openSearch(session)}
          />
          <PageField />
          <IconButton
            testID="night-toggle"
            role="switch"
            aria-checked={isNight}
            icon={isNight ? 'moon' : 'moon-outline'}
            label={t('reader.nightMode')}
            onPress={toggleNight}
          />
          <IconButton
            testID="open-display"
            aria-expanded={showsDisplay}
            icon={showsDisplay ? 'options' : 'options-outline'}
            tone={showsDisplay ? 'accent' : 'text'}
            label={t('reader.display')}
            onPress={() => openOverlay(session, showsDisplay ? null : 'display')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  // The two rows become one where the screen is wide, and so perhaps short.
  rows: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 2 },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    minHeight: TOUCH_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  position: { gap: space.sm, paddingHorizontal: space.md },
});
