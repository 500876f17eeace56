import { useMemo } from 'react';
import { useBookmarks } from '../../store/bookmarks';
import { byPlace, spansOf } from '../../utils/bookmarks/listing';
import { EMPTY_RECORD } from '../../utils/bookmarks/record';
import { followPlace } from '../../utils/reader/place';

const useMarks = ({ id }) => useBookmarks((records) => (records[id] ?? EMPTY_RECORD).marks);

/** A downloaded volume's bookmarks in reading order, as `{ mark, page, fromEarlierFile }`. */
export default function useVolumeMarks(volume) {
  const marks = useMarks(volume);
  return useMemo(
    () => [...marks].sort(byPlace).map((mark) => ({ mark, ...followPlace(mark, volume) })),
    [marks, volume],
  );
}

/** Where a downloaded volume's marked passages start and end, as `spansOf` gives it. */
export function useMarkedSpans(volume) {
  const marks = useMarks(volume);
  return useMemo(() => spansOf(marks, volume), [marks, volume]);
}
