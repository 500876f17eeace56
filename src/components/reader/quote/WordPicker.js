import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TOUCH_TARGET, useColors } from '../../../theme';
import { pickWord, wordRanges } from '../../../utils/quote/passage';
import { scriptOf } from '../../AppText';
import BookWords from '../../books/BookWords';
import { isSecondTap } from '../../taps/guard';
import { useEmitter } from '../../useEmitter';

/** A phone lays a text out anew for each change, so a long passage is set as several. */
const MOST_WORDS = 150;

/** Words in groups, which end with their paragraphs. */
function groupsOf(text, within) {
  const groups = [];
  let previous;
  for (const word of wordRanges(text, within)) {
    const isNew = !previous || text.slice(previous.to, word.from).includes('\n');
    if (isNew || groups.at(-1).length === MOST_WORDS) groups.push([]);
    groups.at(-1).push(word);
    previous = word;
  }
  return groups;
}

/** `from` and `to` bound those of its words that are picked. */
const Words = memo(function Words({ text, script, words, from, to, emit }) {
  const colors = useColors();
  const chosen = { color: colors.onAccent, backgroundColor: colors.accent };
  return (
    <BookWords script={script} size={20} style={styles.words}>
      {words.map((word) => {
        const isPicked = word.from >= from && word.to <= to;
        return (
          <Text
            key={word.from}
            testID="quote-word"
            role="button"
            aria-pressed={isPicked}
            suppressHighlighting
            style={isPicked && chosen}
            onPress={() => isSecondTap() || emit('onWord', word)}
          >
            {`${text.slice(word.from, word.to)} `}
          </Text>
        );
      })}
    </BookWords>
  );
});

/**
 * The words of `text` that lie `within` a range, of which taps pick the first and the last. A
 * system's own selection cannot be read from a phone's text, nor drawn across its paragraphs.
 */
export default function WordPicker({ text, language, within, picked, onPick }) {
  const groups = useMemo(() => groupsOf(text, within), [text, within]);
  const script = scriptOf(text, language);
  const emit = useEmitter({ onWord: (word) => onPick(pickWord(picked, word)) });
  return (
    <View>
      {groups.map((words) => {
        const from = Math.max(picked?.from, words[0].from);
        const to = Math.min(picked?.to, words.at(-1).to);
        const range = from < to && { from, to };
        return <Words key={words[0].from} {...{ text, script, words, emit }} {...range} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({ words: { lineHeight: TOUCH_TARGET + 4 } });
