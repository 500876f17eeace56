import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { openResult, useSearch } from '../../store/search';
import { space } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Snippet from './Snippet';
import useResultName from './useResultName';

function ResultCard({ result, position, language, onJump }) {
  const nameOf = useResultName();
  const isCurrent = useSearch((state) => state.current === position);
  function open() {
    Keyboard.dismiss();
    onJump(openResult(position));
  }
  return (
    <Card testID="search-result" selected={isCurrent} style={styles.card} onPress={open}>
      <AppText variant="label" tone="accent">
        {nameOf(result)}
      </AppText>
      <Snippet result={result} language={language} />
    </Card>
  );
}

export default memo(ResultCard);

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.sm, padding: space.md },
});
