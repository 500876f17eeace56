import { deleteUnusedFiles, readCatalog, writeCatalog } from './libraryFolder.js';
import { isQuranFallback, WORKS } from './works.js';

const WORK_ORDER = new Map(WORKS.map((work, at) => [work.id, at]));
const placeOf = (book) => WORK_ORDER.get(book.id) ?? WORKS.length;

/** Adds books to the catalog or replaces them. The Quran fallback gives way to any other book. */
export async function addToCatalog(libraryDir, books) {
  if (books.length === 0) return;
  const before = await readCatalog(libraryDir);
  const all = [...new Map([...before, ...books].map((book) => [book.id, book])).values()];
  const listed = all.every(isQuranFallback) ? all : all.filter((book) => !isQuranFallback(book));
  await writeCatalog(
    libraryDir,
    listed.toSorted((a, b) => placeOf(a) - placeOf(b)),
  );
  // The files of the previous catalog stay until the next run, for apps that still hold it.
  const ids = books.map((book) => book.id);
  await deleteUnusedFiles(libraryDir, ids, [...before, ...listed]);
}

/** Takes books out of the catalog and deletes their files. */
export async function removeFromCatalog(libraryDir, ids) {
  const before = await readCatalog(libraryDir);
  const unknown = ids.find((id) => !before.some((book) => book.id === id));
  if (unknown) throw new Error(`The catalog has no book "${unknown}".`);
  const listed = before.filter((book) => !ids.includes(book.id));
  await writeCatalog(libraryDir, listed);
  await deleteUnusedFiles(libraryDir, ids, listed);
}
