import { useEffect, useMemo, useState } from 'react';
import { useBookmarks } from '../../store/bookmarks';
import { useShelf } from '../../store/shelf';
import { openVolumeIndex } from '../../store/volumeIndex';
import { EMPTY_RECORD } from '../../utils/bookmarks/record';
import { followPlace } from '../../utils/reader/place';

/**
 * A downloaded volume's bookmarks in page order, as `{ mark, page, fromEarlierFile }`. Those made
 * before an update follow their printed page, and only they need the index.
 */
export default function useVolumeMarks({ id, sha256 }) {
  const { marks } = useBookmarks((records) => records[id] ?? EMPTY_RECORD);
  const indexPath = useShelf((shelf) => shelf[id]?.indexPath);
  const [loaded, setLoaded] = useState(null);
  const needsIndex = marks.some((mark) => mark.sha256 !== sha256);
  const labels = loaded?.indexPath === indexPath ? loaded?.labels : undefined;

  useEffect(() => {
    if (!needsIndex) return;
    openVolumeIndex(id).then((index) => setLoaded({ indexPath, labels: index?.labels }));
  }, [id, indexPath, needsIndex]);

  return useMemo(
    () =>
      marks
        .map((mark) => ({ mark, ...followPlace(mark, { sha256, labels }) }))
        .sort((a, b) => a.page - b.page || a.mark.createdAt - b.mark.createdAt),
    [marks, sha256, labels],
  );
}
