import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { mergeBooks, volumesById } from '../utils/library/mergeBooks';
import { useCatalog } from './catalog';
import { useShelf } from './shelf';

let merged = {};

function library() {
  const [listed, shelf] = [useCatalog.getState().books, useShelf.getState()];
  if (merged.listed !== listed || merged.shelf !== shelf) {
    const books = mergeBooks(listed, shelf);
    merged = { listed, shelf, books, volumes: volumesById(books) };
  }
  return merged;
}

function watchLibrary(onChange) {
  const stops = [useCatalog.subscribe(onChange), useShelf.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

const useLibrary = (select) => useSyncExternalStore(watchLibrary, () => select(library()));

/** The catalog's books and the shelf's. A downloaded volume is described as it is stored. */
export const useBooks = () => useLibrary((state) => state.books);

export const useBook = (bookId) =>
  useLibrary((state) => state.books.find(({ id }) => id === bookId));

/** `{ book, volume }`, or undefined. */
export const useVolume = (volumeId) => useLibrary((state) => state.volumes.get(volumeId));

export const findVolume = (volumeId) => library().volumes.get(volumeId);

/** False until the launch has compared the shelf's records with the files. */
export const useShelfChecked = create(() => false);

/** True while a book or volume that is not known may yet turn up, on the shelf or in the catalog. */
export function useBooksLoading() {
  const shelfChecked = useShelfChecked();
  const fetching = useCatalog((state) => state.status === 'loading' || state.refreshing);
  return !shelfChecked || fetching;
}
