import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../../i18n';
import { openOverlay } from '../../../store/readerSession';
import { space, TOUCH_TARGET } from '../../../theme';
import AppText from '../../AppText';
import { titleOf } from '../../books/naming';
import Icon from '../../Icon';
import Touchable from '../../Touchable';
import ChapterTitle from '../ChapterTitle';
import { BAR_TEXT } from '../metrics';
import { useReader, useSession, useWholeBook } from '../session';

/** The title over the current chapter. In a set, it opens the volume switcher. */
export default function ReaderTitle() {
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
});
