import { useReader, useWholeBook } from '../session';

/** At the last page, the `{ book, volume }` that follows the open one. Otherwise undefined. */
export default function useNextVolume() {
  const stored = useReader((state) => state.stored);
  const isAtEnd = useReader((state) => state.hasShownPage && state.page === state.pageCount);
  const book = useWholeBook();
  const volume = book.volumes.find(({ number }) => number > stored.volume.number);
  return isAtEnd && volume ? { book, volume } : undefined;
}
