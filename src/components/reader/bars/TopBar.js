import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage, useT } from '../../../i18n';
import { quotePage } from '../../../store/reader/quote';
import { openOverlay } from '../../../store/reader/session';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import AppText from '../../AppText';
import BackButton from '../../BackButton';
import BookmarkToggle from '../../bookmarks/BookmarkToggle';
import { titleOf } from '../../books/naming';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import ChapterTitle from '../ChapterTitle';
import { BAR_TEXT } from '../look';
import { useCoverLayout, useReader, useSession, useWholeBook } from '../session';

/** The title over the current chapter. In a set, it opens the volume switcher. */
function ReaderTitle() {
  const t = useT();
  const language = useLanguage();
  const session = useSession();
  const { book, volume } = useReader((state) => state.stored);
  const chapter = useReader((state) => state.chapter);
  const isSet = useWholeBook().volumes.length > 1;
  const lines = (
    <>
      <View style={styles.title}>
        <AppText variant="row" style={styles.name} {...BAR_TEXT}>
          {titleOf(book, language)}
        </AppText>
        {isSet ? (
          <>
            <AppText variant="label" tone="accent" style={styles.number} {...BAR_TEXT}>
              {t('reader.volumeShort', volume)}
            </AppText>
            <Icon name="chevron-down" size={14} tone="accent" />
          </>
        ) : null}
      </View>
      {chapter ? (
        <ChapterTitle
          testID="chapter"
          title={chapter.title}
          variant="caption"
          tone="muted"
          align="center"
          style={styles.chapter}
          {...BAR_TEXT}
        />
      ) : null}
    </>
  );
  return (
    <View role="heading" aria-level={1} style={styles.heading}>
      {isSet ? (
        <Touchable
          testID="open-volumes"
          accessibilityHint={t('reader.volumes')}
          style={styles.lines}
          onPress={() => openOverlay(session, 'volumes')}
        >
          {lines}
        </Touchable>
      ) : (
        <View style={styles.lines}>{lines}</View>
      )}
    </View>
  );
}

function QuoteButton() {
  const t = useT();
  const session = useSession();
  return (
    <IconButton
      testID="share-citation"
      icon="share-outline"
      label={t('quote.open')}
      onPress={() => quotePage(session)}
    />
  );
}

function CurrentBookmark() {
  const { book, volume } = useReader((state) => state.stored);
  const page = useReader((state) => state.page);
  const label = useReader((state) => state.label);
  return <BookmarkToggle book={book} volume={volume} page={page} label={label} />;
}

export default function TopBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingTop: insets.top,
    paddingLeft: insets.left + space.xs,
    paddingRight: insets.right + space.xs,
  };
  return (
    <View testID="top-bar" style={[styles.bar, look]} onLayout={useCoverLayout('topBar')}>
      <BackButton />
      <ReaderTitle />
      <QuoteButton />
      <CurrentBookmark />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  lines: {
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  // Arabic lines carry spare height of their own, and each point of the bar hides a point of the page.
  chapter: { marginTop: -space.xs },
  number: { flexShrink: 0, marginStart: space.xs },
  name: { flexShrink: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
});
