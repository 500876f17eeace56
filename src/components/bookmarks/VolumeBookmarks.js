import { FlatList, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { chapterAt } from '../../utils/reader/place';
import BookWords from '../books/BookWords';
import EmptyState from '../EmptyState';
import BookmarkCard from './BookmarkCard';
import useVolumeMarks from './useVolumeMarks';

const keyOf = ({ mark }) => String(mark.id);

/** The drawer's panel of the open volume's bookmarks. */
export default function VolumeBookmarks({ book, volume, index, onJump }) {
  const t = useT();
  const placedMarks = useVolumeMarks(volume);

  function renderMark({ item: { mark, page, fromEarlierFile } }) {
    const filePage = mark.label && t('bookmarks.filePage', { page });
    const chapter = !fromEarlierFile && !mark.passage && chapterAt(index.contents, page)?.title;
    return (
      <BookmarkCard
        volumeId={volume.id}
        mark={mark}
        detail={fromEarlierFile ? t('bookmarks.earlierFile') : filePage}
        language={book.language}
        onOpen={() => onJump({ page, line: fromEarlierFile ? null : mark.line })}
      >
        {chapter ? (
          <BookWords variant="detail" tone="muted" language={book.language} numberOfLines={1}>
            {chapter}
          </BookWords>
        ) : null}
      </BookmarkCard>
    );
  }

  if (placedMarks.length === 0) {
    return <EmptyState icon="bookmark-outline" message={t('bookmarks.empty')} />;
  }
  return (
    <FlatList
      initialNumToRender={7}
      windowSize={5}
      data={placedMarks}
      keyExtractor={keyOf}
      renderItem={renderMark}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: space.md } });
