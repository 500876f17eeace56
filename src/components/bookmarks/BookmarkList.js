import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { listRows } from '../../utils/bookmarks/listing';
import { isOwn } from '../../utils/library/ownPdfs';
import AppText from '../AppText';
import { titleOf } from '../books/naming';
import EmptyState from '../EmptyState';
import VolumeRow from '../downloads/VolumeRow';
import ListedBookmark from './ListedBookmark';

function BookHeading({ title, count }) {
  const t = useT();
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" tone="muted">
        {t('bookmarks.count', { count })}
      </AppText>
    </View>
  );
}

/**
 * Names a volume above its bookmarks, and offers it again once it has been deleted. If the catalog
 * has dropped it, the offer is of the file that the bookmarks remember.
 */
function VolumeHeading({ book, volume }) {
  const t = useT();
  const isDownloaded = useShelf((shelf) => volume.id in shelf);
  if (!isDownloaded) {
    return (
      <View style={styles.offer}>
        <VolumeRow book={book} volume={volume} />
      </View>
    );
  }
  if (isOwn(volume)) return null;
  return (
    <AppText role="heading" aria-level={3} variant="label" tone="muted" style={styles.name}>
      {t('book.volume', { number: volume.number })}
    </AppText>
  );
}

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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1 },
  name: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  offer: { paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
