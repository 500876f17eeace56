import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { chapterAt } from '../../utils/reader/place';
import EmptyState from '../EmptyState';
import BookmarkCard from './BookmarkCard';
import useVolumeMarks from './useVolumeMarks';

const keyOf = ({ mark }) => String(mark.id);

/** The drawer's panel of the open volume's bookmarks. */
export default function VolumeBookmarks({ volume, index, onJump }) {
  const t = useT();
  const placedMarks = useVolumeMarks(volume);

  function renderMark({ item: { mark, page, fromEarlierFile } }) {
    const filePage = mark.label && t('bookmarks.filePage', { page });
    return (
      <BookmarkCard
        volumeId={volume.id}
        mark={mark}
        detail={fromEarlierFile ? t('bookmarks.earlierFile') : filePage}
        chapter={!fromEarlierFile && chapterAt(index?.contents ?? [], page)?.title}
        onOpen={() => onJump(page)}
      />
    );
  }

  if (placedMarks.length === 0) {
    return <EmptyState icon="bookmark-outline" message={t('bookmarks.empty')} />;
  }
  return (
    <FlashList
      data={placedMarks}
      keyExtractor={keyOf}
      renderItem={renderMark}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: space.md } });
