import { memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useT } from '../../../i18n';
import { space, useColors } from '../../../theme';
import { piecesOf } from '../../../utils/reader/textRows';
import AppText from '../../AppText';
import usePlaceName from '../../books/usePlaceName';
import Ornament from '../../Ornament';
import Pressable from '../../Pressable';
import { watchLines } from './lines';
import { marginOf, settingOf } from './setting';

const RUN_INKS = { quran: 'lapis', title: 'lapis', ornament: 'ochre' };
const LANGUAGES = { arabic: 'ar', quran: 'ar', urdu: 'ur' };

/** Where a printed page begins: a hairline that ends in its number. */
function PageMark({ label, color }) {
  const nameOf = usePlaceName();
  const shortNameOf = usePlaceName('short');
  const { gold } = useColors();
  return (
    <View testID="printed-mark" style={styles.mark}>
      <View style={[styles.rule, { backgroundColor: gold }]} />
      <AppText
        variant="detail"
        accessibilityLabel={nameOf({ label })}
        maxFontSizeMultiplier={1.4}
        style={{ color }}
      >
        {shortNameOf({ label })}
      </AppText>
    </View>
  );
}

function renderPiece({ style, mark, text }, at, paper) {
  if (!mark && !RUN_INKS[style]) return text;
  const look = mark
    ? { color: paper[style === 'quran' ? 'lapis' : 'ink'], backgroundColor: paper[mark] }
    : { color: paper[RUN_INKS[style]] };
  return (
    <Text key={at} testID={mark && `text-${mark}`} style={look}>
      {text}
    </Text>
  );
}

/** One paragraph, heading or line of verse. `ruler` is given its views, to measure. */
function TextRow({ row, marks, look, paper, hasBold, ruler, emit }) {
  const t = useT();
  const frame = useRef(null);
  const text = useRef(null);
  useImperativeHandle(
    (views) => ruler.attach(row, views),
    () => ({ frame: frame.current, text: text.current }),
    [],
  );
  const { script, size, align, style, above, ink, isHeading, isRuled } = settingOf(row, {
    ...look,
    hasBold,
  });
  const language = LANGUAGES[script];
  return (
    <Pressable
      ref={frame}
      testID={`row-${row.key}`}
      role={isHeading ? 'heading' : undefined}
      aria-level={isHeading ? 2 : undefined}
      accessibilityLanguage={language}
      tabIndex={-1}
      repeats
      style={[styles.row, { paddingTop: above, paddingHorizontal: marginOf(look) }]}
      onPress={() => emit('onTap', row)}
      onLongPress={() => emit('onHold', row)}
      accessibilityActions={[{ name: 'longpress', label: t('quote.passage') }]}
      onAccessibilityAction={() => emit('onHold', row)}
    >
      {row.label ? <PageMark label={row.label} color={paper.ochre} /> : null}
      {row.kind === 'blank' ? (
        <AppText variant="detail" tone="muted" align="center" style={styles.blank}>
          {t('reader.text.blank', row.parts[0])}
        </AppText>
      ) : (
        <AppText
          ref={text}
          lang={language}
          script={script}
          size={size}
          align={align}
          allowFontScaling={false}
          style={[style, { color: paper[ink] }]}
          {...watchLines((lines) => ruler.noteLines(row, lines))}
        >
          {piecesOf(row, { showsVowels: look.showsVowels, marks }).map((piece, at) =>
            renderPiece(piece, at, paper),
          )}
        </AppText>
      )}
      {isRuled ? <Ornament /> : null}
    </Pressable>
  );
}

const isSame = (before, after) =>
  before.paper === after.paper &&
  before.hasBold === after.hasBold &&
  JSON.stringify(before.marks) === JSON.stringify(after.marks);

// The other props last as long as the column that holds the row.
export default memo(TextRow, isSame);

const styles = StyleSheet.create({
  row: { cursor: 'auto', userSelect: 'none' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: space.xs },
  rule: { flex: 1, height: 1, opacity: 0.45 },
  blank: { paddingVertical: space.xl },
});
