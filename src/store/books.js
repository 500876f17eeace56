import { create } from 'zustand';
import { mergeBooks, volumesById } from '../utils/library/mergeBooks';
import { useCatalog } from './catalog';
import { useShelf } from './shelf';

function merged() {
  const books = mergeBooks(useCatalog.getState().books, useShelf.getState());
  return { books, volumes: volumesById(books) };
}

const useLibrary = create(() => ({ ...merged(), shelfChecked: false }));

useShelf.subscribe(() => useLibrary.setState(merged()));
useCatalog.subscribe((now, before) => {
  if (now.books !== before.books) useLibrary.setState(merged());
});

export const setShelfChecked = (shelfChecked) => useLibrary.setState({ shelfChecked });

/** The catalog's books and the shelf's. A downloaded volume is described as it is stored. */
export const useBooks = () => useLibrary((state) => state.books);

export const useBook = (bookId) =>
  useLibrary((state) => state.books.find(({ id }) => id === bookId));

/** `{ book, volume }`, or undefined. */
export const useVolume = (volumeId) => useLibrary((state) => state.volumes.get(volumeId));

export const findVolume = (volumeId) => useLibrary.getState().volumes.get(volumeId);

/** False until the launch has compared the shelf's records with the files. */
export const useShelfChecked = () => useLibrary((state) => state.shelfChecked);

/** True while a book or volume that is not known may yet turn up, on the shelf or in the catalog. */
export function useBooksLoading() {
  const shelfChecked = useShelfChecked();
  const fetching = useCatalog((state) => state.status === 'loading' || state.refreshing);
  return !shelfChecked || fetching;
}
