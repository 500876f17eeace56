import { useMemo } from 'react';
import { useBookmarks } from '../../store/bookmarks';
import { byPlace } from '../../utils/bookmarks/listing';
import { EMPTY_RECORD } from '../../utils/bookmarks/record';
import { followPlace } from '../../utils/reader/place';

/** A downloaded volume's bookmarks in reading order, as `{ mark, page, fromEarlierFile }`. */
export default function useVolumeMarks({ id, sha256, pageCount }) {
  const marks = useBookmarks((records) => (records[id] ?? EMPTY_RECORD).marks);
  return useMemo(
    () =>
      [...marks]
        .sort(byPlace)
        .map((mark) => ({ mark, ...followPlace(mark, { sha256, pageCount }) })),
    [marks, sha256, pageCount],
  );
}
