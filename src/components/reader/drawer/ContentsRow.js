import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { jumpToChapter } from '../../../store/reader/jumps';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import { typeStyle } from '../../../theme/type';
import { labelAt } from '../../../utils/reader/place';
import AppText from '../../AppText';
import usePlaceName from '../../books/usePlaceName';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import ChapterTitle from '../ChapterTitle';
import { useSession } from '../session';

/** Deeper entries are indented no further, or no room would be left for their titles. */
const MAX_INDENTS = 4;
const TITLE_LINES = 2;

export function rowHeightOf({ script, showsParents, fontScale }) {
  const title = TITLE_LINES * typeStyle('body', script).lineHeight;
  const parent = showsParents ? typeStyle('caption', script).lineHeight : 0;
  return Math.max(TOUCH_TARGET + space.sm, Math.ceil((title + parent) * fontScale) + 2);
}

/**
 * `isExpanded` is undefined for an entry that cannot be opened. `parent` says where a match lies.
 * A plain entry has no wrappers, as the views of one screenful are what opening the list costs.
 */
function ContentsRow({ at, entry, parent, depth, height, isCurrent, isExpanded, onToggle }) {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const nameOf = usePlaceName('short');
  const { title, page } = entry;
  const label = labelAt(session.getState().labels, page);
  const opens = isExpanded !== undefined;
  const look = {
    height,
    paddingStart: space.lg * (1 + Math.min(depth, MAX_INDENTS)),
    borderColor: colors.border,
    backgroundColor: isCurrent ? colors.selected : undefined,
  };
  const heading = (
    <ChapterTitle
      title={title}
      tone={isCurrent ? 'accent' : 'text'}
      numberOfLines={TITLE_LINES}
      style={!parent && styles.fill}
    />
  );
  const row = (
    <Touchable
      testID={`chapter-${at}`}
      aria-current={isCurrent ? 'location' : undefined}
      accessibilityState={{ selected: isCurrent }}
      style={[styles.row, opens && styles.besideToggle, look]}
      onPress={() => jumpToChapter(session, entry)}
    >
      {parent ? (
        <View style={styles.fill}>
          {heading}
          <ChapterTitle title={parent.title} variant="caption" tone="muted" numberOfLines={1} />
        </View>
      ) : (
        heading
      )}
      <AppText variant="detail" tone={isCurrent ? 'accent' : 'muted'}>
        {nameOf({ page, label })}
      </AppText>
    </Touchable>
  );
  if (!opens) return row;
  return (
    <View style={styles.withToggle}>
      {row}
      <IconButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        tone="muted"
        label={t('reader.contents.sections', { title })}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => onToggle(at)}
      />
    </View>
  );
}

export default memo(ContentsRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingEnd: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  fill: { flex: 1 },
  besideToggle: { paddingEnd: TOUCH_TARGET },
  withToggle: { justifyContent: 'center' },
  toggle: { position: 'absolute', end: 0 },
});
