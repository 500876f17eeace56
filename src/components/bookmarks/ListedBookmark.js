import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useT } from '../../i18n';
import { findBookmark } from '../../store/bookmarks';
import { settlePlaces } from '../../store/following';
import { useShelf } from '../../store/shelf';
import { showToast } from '../../store/toast';
import { isToSeekIn } from '../../utils/bookmarks/following';
import { isOwn } from '../../utils/library/ownPdfs';
import { followPlace } from '../../utils/reader/place';
import useOpenReader from '../books/useOpenReader';
import BookmarkCard from './BookmarkCard';

/** A bookmark in the list of all books. Its volume may since have been deleted or updated. */
function ListedBookmark({ volumeId, book, mark }) {
  const t = useT();
  const navigation = useNavigation();
  const openReader = useOpenReader();
  const volume = useShelf((shelf) => shelf[volumeId]?.volume);
  const sha256 = volume?.sha256;
  const isOwnPdf = isOwn({ id: volumeId });

  async function open() {
    if (mark.surah) return navigation.navigate('Surah', { surah: mark.surah, ayah: mark.ayah });
    if (!sha256) return showToast(t(isOwnPdf ? 'own.addFirst' : 'bookmarks.downloadFirst'));
    if (mark.sha256 !== sha256) await settlePlaces(volumeId);
    if (!navigation.isFocused()) return undefined;
    const found = findBookmark(mark.id) ?? { volumeId, mark };
    const file = useShelf.getState()[found.volumeId]?.volume ?? volume;
    const { page, fromEarlierFile } = followPlace(found.mark, file);
    if (fromEarlierFile) showToast(t('bookmarks.earlierFileOpened'));
    return openReader(found.volumeId, { page, ...(!fromEarlierFile && found.mark.line) });
  }

  function detail() {
    if (mark.surah) return mark.surahName;
    if (!sha256) return !isOwnPdf && t('download.notDownloaded');
    if (mark.sha256 !== sha256) {
      return t(isToSeekIn(volume, mark, volume) ? 'bookmarks.seeking' : 'bookmarks.earlierFile');
    }
    return mark.label && t('bookmarks.filePage', { page: mark.page });
  }

  return (
    <BookmarkCard
      volumeId={volumeId}
      mark={mark}
      detail={detail()}
      language={book?.language}
      onOpen={open}
    />
  );
}

export default memo(ListedBookmark);
