import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { chooseView, toggleNight, usePaper } from '../../../store/reader/preferences';
import { openContents, openOverlay, openSearch } from '../../../store/reader/session';
import { radius, space, TOUCH_TARGET, useColors } from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import { BAR_TEXT } from '../look';
import { useCoverLayout, useReader, useSession, useShownView } from '../session';
import PageError from './PageError';
import PageField from './PageField';
import Scrubber from './Scrubber';

/** Leads to the other way of showing the same pages, and is named after it. */
function ViewToggle() {
  const t = useT();
  const colors = useColors();
  const bookId = useReader((state) => state.stored.book.id);
  const other = useShownView() === 'text' ? 'pdf' : 'text';
  if (useReader((state) => state.hasText === false)) return null;
  return (
    <Touchable
      testID="text-toggle"
      aria-label={t(`reader.view.show.${other}`)}
      style={styles.toggle}
      onPress={() => chooseView(bookId, other)}
    >
      <View style={[styles.toggleFace, { backgroundColor: colors.selected }]}>
        <Icon
          name={other === 'text' ? 'text-outline' : 'document-outline'}
          size={16}
          tone="accent"
        />
        <AppText variant="caption" tone="accent" {...BAR_TEXT}>
          {t(`reader.view.${other}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

function PageIndicator() {
  const t = useT();
  const page = useReader((state) => state.page);
  const pageCount = useReader((state) => state.pageCount);
  const label = useReader((state) => state.label);
  return (
    <View testID="page-indicator" style={styles.indicator}>
      <AppText variant="label" style={styles.figures} {...BAR_TEXT}>
        {`${page} / ${pageCount}`}
      </AppText>
      {label ? (
        <AppText variant="caption" tone="muted" style={styles.figures} {...BAR_TEXT}>
          {` ${t('reader.printed', { label })}`}
        </AppText>
      ) : null}
    </View>
  );
}

export default function BottomBar() {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const isNight = usePaper() === 'night';
  const isLoaded = useReader((state) => state.isLoaded);
  const showsDisplay = useReader((state) => state.overlay === 'display');

  const onLayout = useCoverLayout('bottomBar');

  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, space.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID="bottom-bar" style={[styles.bar, look]} onLayout={onLayout}>
      <PageError />
      <View style={styles.rows}>
        <View style={[styles.row, styles.position]}>
          {isLoaded ? <PageIndicator /> : null}
          {isLoaded ? <Scrubber /> : null}
          {isLoaded ? <ViewToggle /> : null}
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
  toggle: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginStart: 'auto' },
  toggleFace: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  indicator: { minWidth: 76 },
  figures: { fontVariant: ['tabular-nums'] },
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
