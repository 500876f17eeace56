import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { useSearch } from '../../store/search';
import { space } from '../../theme';
import EmptyState from '../EmptyState';
import UnevenList from '../UnevenList';
import ResultCard from './ResultCard';
import SearchStatus from './SearchStatus';
import SkippedVolumes from './SkippedVolumes';

const keyOf = ({ volumeId, page }) => `${volumeId}/${page}`;

function NothingFound({ onWiden }) {
  const t = useT();
  const skipped = useSearch((state) => state.skipped);
  const isOneVolume = useSearch((state) => state.volumeIds.length === 1);
  const problem = isOneVolume && skipped[0]?.problem;
  return (
    <ScrollView contentContainerStyle={styles.nothing} keyboardShouldPersistTaps="handled">
      {isOneVolume ? null : <SkippedVolumes />}
      <EmptyState
        testID="search-empty"
        icon={problem ? 'document-outline' : 'search-outline'}
        message={t(`search.${problem || 'noResults'}`)}
        action={onWiden && { label: t('search.widen'), onPress: onWiden }}
      />
    </ScrollView>
  );
}

function ResultList({ results, language, onJump }) {
  // The drawer reopens at the result that is being read.
  const [openedAt] = useState(() => useSearch.getState().current ?? 0);
  return (
    <UnevenList
      screenful={4}
      data={results}
      firstIndex={openedAt}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <ResultCard result={item} position={index} language={language} onJump={onJump} />
      )}
      ListHeaderComponent={SkippedVolumes}
      contentContainerStyle={styles.list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

export default function SearchResults({ language, onJump, onRestart, onWiden }) {
  const results = useSearch((state) => state.results);
  const isDone = useSearch((state) => state.status === 'done');
  if (isDone && results.length === 0) return <NothingFound onWiden={onWiden} />;
  return (
    <>
      <SearchStatus onRestart={onRestart} />
      {results.length > 0 ? (
        <ResultList results={results} language={language} onJump={onJump} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md },
  nothing: { flexGrow: 1, padding: space.md },
});
