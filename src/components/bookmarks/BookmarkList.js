import { memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { space } from '../../theme';
import { listRows } from '../../utils/bookmarks/listing';
import { titleOf } from '../books/naming';
import EmptyState from '../EmptyState';
import BookHeading from './BookHeading';
import ListedBookmark from './ListedBookmark';
import VolumeHeading from './VolumeHeading';

const ROWS = { book: BookHeading, volume: VolumeHeading, mark: ListedBookmark };

function renderRow({ item: { type, key, ...props } }) {
  const Row = ROWS[type];
  return <Row {...props} />;
}

/** The bookmarks of `groups` (from `bookmarksByBook`) that match `query`. */
function BookmarkList({ groups, query }) {
  const t = useT();
  const language = useLanguage();
  const rows = useMemo(
    () =>
      listRows(groups, query, (book) => (book ? titleOf(book, language) : t('bookmarks.quran'))),
    [groups, query, t, language],
  );

  if (rows.length === 0)
    return <EmptyState icon="search-outline" message={t('bookmarks.noMatch')} />;
  return (
    <FlatList
      initialNumToRender={7}
      windowSize={5}
      key={query}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      contentContainerStyle={styles.list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

export default memo(BookmarkList);

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
