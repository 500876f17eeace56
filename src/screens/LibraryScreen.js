import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import Shelves from '../components/library/Shelves';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import { useT } from '../i18n';
import { useBooks } from '../store/books';
import { refreshCatalog, useCatalog } from '../store/catalog';
import { column, space } from '../theme';

export default function LibraryScreen() {
  const t = useT();
  const books = useBooks();
  const status = useCatalog((state) => state.status);
  const [query, setQuery] = useState('');
  // The field answers each key at once, and the list follows.
  const listedQuery = useDeferredValue(query.trim());

  return (
    <Screen title={t('tab.library')} scroll={false}>
      {books.length > 0 ? (
        <>
          <View style={styles.search}>
            <SearchField
              testID="library-search"
              label={t('library.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <Shelves books={books} query={listedQuery} />
        </>
      ) : status === 'loading' ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          message={t(status === 'ready' ? 'library.empty' : 'catalog.unavailable')}
          action={{ label: t('common.retry'), onPress: refreshCatalog }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
});
