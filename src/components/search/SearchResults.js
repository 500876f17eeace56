import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { openResult, stopSearch, useSearch } from '../../store/bookSearch';
import { space, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import EmptyState from '../EmptyState';
import LongList from '../LongList';
import ProgressBar from '../ProgressBar';
import HitCard from './HitCard';

const ResultCard = memo(function ResultCard({ result, sought, position, language, onJump }) {
  const isCurrent = useSearch((state) => state.current === position);
  return (
    <HitCard
      testID="search-result"
      hit={result}
      query={sought}
      language={language}
      selected={isCurrent}
      style={styles.spaced}
      onOpen={() => onJump(openResult(position))}
    />
  );
});

function SearchStatus({ onRestart }) {
  const t = useT();
  const status = useSearch((state) => state.status);
  const fraction = useSearch((state) => state.fraction);
  const count = useSearch((state) => state.results.length);
  const action = {
    searching: { label: t('search.stop'), onPress: stopSearch },
    stopped: { label: t('search.restart'), onPress: onRestart },
  }[status];
  return (
    <View testID={`search-${status}`} style={styles.status}>
      <View style={styles.progress}>
        <AppText role="status" variant="detail" tone="muted">
          {t(`search.${status}`, { count })}
        </AppText>
        {status === 'searching' ? (
          <ProgressBar fraction={fraction} label={t('search.searching')} />
        ) : null}
      </View>
      {action ? <Button kind="plain" {...action} /> : null}
    </View>
  );
}

/** Names the volumes that a search could not look in, so that "not found" is never misread. */
function SkippedVolumes() {
  const t = useT();
  const skipped = useSearch((state) => state.skipped);
  return [...new Set(skipped.map(({ problem }) => problem))].map((problem) => {
    const numbers = skipped.filter((s) => s.problem === problem).map((s) => s.volumeNumber);
    const values = { count: numbers.length, numbers: numbers.join(t('search.listSeparator')) };
    return (
      <Banner
        key={problem}
        message={t(`search.skipped.${problem}`, values)}
        style={styles.spaced}
      />
    );
  });
}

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
  const sought = useSearch((state) => state.sought);
  return (
    <LongList
      data={results}
      firstIndex={openedAt}
      // Better results arrive above the first, and must come into view.
      maintainVisibleContentPosition={{ disabled: openedAt === 0 }}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <ResultCard
          result={item}
          sought={sought}
          position={index}
          language={language}
          onJump={onJump}
        />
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
  status: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
  },
  progress: { flex: 1, gap: space.xs },
  spaced: { marginBottom: space.sm },
  list: { paddingHorizontal: space.md },
  nothing: { flexGrow: 1, padding: space.md },
});
