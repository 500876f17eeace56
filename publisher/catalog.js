import { bookSchema, byNumber } from '../src/utils/library/catalog.js';
import { deleteUnusedFiles, readCatalog, writeCatalog } from './libraryFolder.js';
import { isQuranFallback, OTHER_NAMES, WORKS } from './works.js';

const WORK_ORDER = new Map(WORKS.map((work, at) => [work.id, at]));
const placeOf = (book) => WORK_ORDER.get(book.id) ?? WORKS.length;
const withOtherNames = (book) =>
  Object.hasOwn(OTHER_NAMES, book.id) ? { ...book, otherNames: OTHER_NAMES[book.id] } : book;

/** Those of a book's `facts` that the app reads, and its volumes. */
export const catalogEntry = (facts, volumes) => ({
  ...Object.fromEntries(Object.keys(bookSchema.entries).map((field) => [field, facts[field]])),
  volumes: volumes.toSorted(byNumber),
});

/** Adds or replaces the book of each outcome that has one. The Quran fallback gives way to others. */
export async function addToCatalog(libraryDir, outcomes) {
  const books = outcomes.flatMap((outcome) => outcome.book ?? []);
  if (books.length === 0) return;
  const before = await readCatalog(libraryDir);
  const all = [...new Map([...before, ...books].map((book) => [book.id, book])).values()];
  const listed = all.every(isQuranFallback) ? all : all.filter((book) => !isQuranFallback(book));
  await writeCatalog(
    libraryDir,
    listed.map(withOtherNames).sort((a, b) => placeOf(a) - placeOf(b)),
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
