import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { closeResult, openResult, useSearch } from '../../../store/search';
import { space } from '../../../theme';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import Floating from '../Floating';
import Snippet from '../../search/Snippet';

/**
 * Steps through the results once one is open. The PDF view cannot mark text, so the bar repeats
 * the words around the match.
 */
export default function SearchStepper({ book, onJump }) {
  const t = useT();
  const current = useSearch((state) => (state.bookId === book.id ? state.current : null));
  const results = useSearch((state) => (current === null ? null : state.results));
  if (!results) return null;
  const step = (by) => onJump(openResult(current + by));
  return (
    <Floating testID="search-stepper">
      <Snippet
        result={results[current]}
        language={book.language}
        variant="detail"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.snippet}
      />
      <View style={styles.controls}>
        <IconButton icon="close" label={t('search.close')} onPress={closeResult} />
        <AppText role="status" variant="label" align="center" style={styles.position}>
          {t('search.position', { number: current + 1, count: results.length })}
        </AppText>
        <IconButton
          icon="chevron-up"
          label={t('search.previous')}
          disabled={current === 0}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('search.next')}
          disabled={current === results.length - 1}
          onPress={() => step(1)}
        />
      </View>
    </Floating>
  );
}

const styles = StyleSheet.create({
  snippet: { paddingHorizontal: space.md, paddingTop: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
