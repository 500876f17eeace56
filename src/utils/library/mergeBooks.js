import { byNumber } from './catalog.js';

/**
 * The catalog's books, with each downloaded volume as it is stored, and with the downloaded volumes
 * that the catalog has dropped. `shelf` holds the entries by volume id.
 */
export function mergeBooks(catalogBooks, shelf) {
  const unlisted = new Map(Object.entries(shelf));
  const books = new Map();
  for (const book of catalogBooks) {
    const volumes = book.volumes.map((volume) => {
      const stored = unlisted.get(volume.id)?.volume;
      unlisted.delete(volume.id);
      return stored ? { ...stored, bookId: book.id, number: volume.number } : volume;
    });
    const isUnchanged = volumes.every((volume, at) => volume === book.volumes[at]);
    books.set(book.id, isUnchanged ? book : { ...book, volumes });
  }
  for (const entry of unlisted.values()) {
    const book = books.get(entry.book.id) ?? { ...entry.book, volumes: [] };
    books.set(book.id, { ...book, volumes: [...book.volumes, entry.volume].sort(byNumber) });
  }
  return [...books.values()];
}

/** `{ book, volume }` by volume id. */
export const volumesById = (books) =>
  new Map(books.flatMap((book) => book.volumes.map((volume) => [volume.id, { book, volume }])));
