import { useT } from '../../i18n';
import { addBookmark, removeBookmarks, restoreJustRemoved } from '../../store/bookmarks';
import { editNote } from '../../store/noteEditor';
import { showToast } from '../../store/toast';
import IconButton from '../IconButton';
import useVolumeMarks from './useVolumeMarks';

/** One tap bookmarks the page and offers a note; another removes the bookmark and offers Undo. */
export default function BookmarkToggle({ book, volume, page, label }) {
  const t = useT();
  const volumeId = volume.id;
  const marks = useVolumeMarks(volume)
    .filter((placed) => placed.page === page && !placed.mark.passage)
    .map(({ mark }) => mark);
  const isMarked = marks.length > 0;

  function add() {
    const isHere = (mark) => mark.page === page && !mark.passage;
    if (restoreJustRemoved(volumeId, isHere)) return;
    const mark = addBookmark({ book, volume, page, label });
    showToast(t('bookmarks.added'), {
      label: t('bookmarks.addNote'),
      onPress: () => editNote(volumeId, mark.id),
    });
  }

  return (
    <IconButton
      testID="bookmark-toggle"
      icon={isMarked ? 'bookmark' : 'bookmark-outline'}
      tone={isMarked ? 'accent' : 'text'}
      label={t(isMarked ? 'bookmarks.removeHere' : 'bookmarks.add')}
      onPress={isMarked ? () => removeBookmarks(volumeId, marks) : add}
    />
  );
}
