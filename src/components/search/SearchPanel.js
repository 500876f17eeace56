import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { startSearch, useSearch } from '../../store/bookSearch';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import SearchResults from './SearchResults';

const TYPING_PAUSE_MS = 150;

/** The drawer's panel that searches the open volume, or every downloaded volume of its book. */
export default function SearchPanel({ book, volume, onJump }) {
  const t = useT();
  const downloaded = useShelf(
    (shelf) => Object.values(shelf).filter((stored) => stored.book.id === book.id).length,
  );
  const query = useSearch((state) => state.query);
  const isIdle = useSearch((state) => state.status === 'idle');
  const isWide = useSearch((state) => state.isWide);

  const search = (changes) =>
    startSearch({ bookId: book.id, volumeId: volume.id, query, isWide, ...changes });
  const setWide = (wide) => search({ isWide: wide });
  const scopes = [
    { value: false, label: t('search.thisVolume') },
    { value: true, label: t('search.allVolumes', { count: downloaded }) },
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
        {downloaded > 1 ? (
          <ChipGroup label={t('search.scope')} options={scopes} value={isWide} onChange={setWide} />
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
          onWiden={!isWide && downloaded > 1 ? () => setWide(true) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  form: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
});
