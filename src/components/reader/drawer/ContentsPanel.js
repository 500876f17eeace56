import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { fetchMissingIndexes } from '../../../store/downloads';
import { loadIndex } from '../../../store/reader/session';
import { space } from '../../../theme';
import Banner from '../../Banner';
import EmptyState from '../../EmptyState';
import FilterField from '../../FilterField';
import Loading from '../../Loading';
import ContentsList from './ContentsList';
import { useReader, useSession } from '../session';

export default function ContentsPanel() {
  const t = useT();
  const session = useSession();
  const contents = useReader((state) => state.contents);
  const isLoading = useReader((state) => !state.isLoaded || state.indexStatus === 'pending');
  const hasFailed = useReader((state) => state.indexStatus === 'failed');
  const [query, setQuery] = useState('');

  function retry() {
    // A damaged index has been deleted, and loads when it has been fetched again.
    fetchMissingIndexes();
    loadIndex(session);
  }

  if (isLoading) return <Loading />;
  return (
    <View style={styles.panel}>
      {hasFailed ? (
        <Banner
          danger
          message={t('reader.contents.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
          style={styles.inset}
        />
      ) : null}
      {contents.length > 0 ? (
        <>
          <FilterField
            testID="contents-filter"
            label={t('reader.contents.filter')}
            query={query}
            onQuery={setQuery}
            style={styles.inset}
          />
          <ContentsList contents={contents} query={query} />
        </>
      ) : (
        <EmptyState icon="list-outline" message={t('reader.contents.none')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  inset: { marginHorizontal: space.md, marginVertical: space.sm },
});
