import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { startSearch, useSearch } from '../../store/search';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { byNumber } from '../../utils/library/catalog';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import SearchResults from './SearchResults';

const TYPING_PAUSE_MS = 150;

function useDownloadedVolumes(bookId) {
  const shelf = useShelf();
  return useMemo(
    () =>
      Object.values(shelf)
        .filter(({ book }) => book.id === bookId)
        .map(({ volume }) => volume)
        .sort(byNumber),
    [shelf, bookId],
  );
}

/** The drawer's panel that searches the open volume, or every downloaded volume of its book. */
export default function SearchPanel({ book, volume, onJump }) {
  const t = useT();
  const downloaded = useDownloadedVolumes(book.id);
  const isThisBook = useSearch((state) => state.bookId === book.id);
  const query = useSearch((state) => (isThisBook ? state.query : ''));
  const isIdle = useSearch((state) => !isThisBook || state.status === 'idle');
  const searchedIds = useSearch((state) => state.volumeIds);
  const isWide = isThisBook && searchedIds.length > 1;
  const showsOtherVolume = !isIdle && !isWide && searchedIds[0] !== volume.id;

  const search = (changes) =>
    startSearch({ bookId: book.id, query, volumes: isWide ? downloaded : [volume], ...changes });
  const setWide = (wide) => search({ volumes: wide ? downloaded : [volume] });
  const scopes = [
    { value: false, label: t('search.thisVolume') },
    { value: true, label: t('search.allVolumes', { count: downloaded.length }) },
  ];

  return (
    <View style={styles.panel}>
      <View style={styles.form}>
        <SearchField
          testID="book-search"
          autoFocus={!query}
          label={t('search.field')}
          value={query}
          onChangeText={(typed) => search({ query: typed, delayMs: TYPING_PAUSE_MS })}
          onSubmitEditing={() => search()}
        />
        {downloaded.length > 1 ? (
          <ChipGroup
            label={t('search.scope')}
            options={scopes}
            value={showsOtherVolume ? null : isWide}
            onChange={setWide}
          />
        ) : null}
      </View>
      {isIdle ? (
        <EmptyState
          icon="search-outline"
          message={t(volume.index || isWide ? 'search.hint' : 'search.noText')}
        />
      ) : (
        <SearchResults
          language={book.language}
          onJump={onJump}
          onRestart={() => search()}
          onWiden={!isWide && downloaded.length > 1 ? () => setWide(true) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  form: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
});
