import { bookSchema, byNumber } from '../src/utils/library/catalog.js';
import { readLedger, recordOf, writeLedger } from './ledger.js';
import { deleteUnusedFiles, readCatalog, writeCatalog } from './libraryFolder.js';
import { isQuranFallback, OTHER_NAMES, QURAN_FALLBACK, WORKS } from './works.js';

const WORK_ORDER = new Map(WORKS.map((work, at) => [work.id, at]));
const placeOf = (book) => WORK_ORDER.get(book.id) ?? WORKS.length;
const withOtherNames = (book) =>
  Object.hasOwn(OTHER_NAMES, book.id) ? { ...book, otherNames: OTHER_NAMES[book.id] } : book;

/** Those of a book's `facts` that the app reads, and its volumes. */
export const catalogEntry = (facts, volumes) => ({
  ...Object.fromEntries(Object.keys(bookSchema.entries).map((field) => [field, facts[field]])),
  volumes: volumes.toSorted(byNumber),
});

function without(books, ids) {
  const isKept = ({ id }) => !ids.includes(String(id));
  return books
    .filter(isKept)
    .map((book) => ({ ...book, volumes: book.volumes.filter(isKept) }))
    .filter((book) => book.volumes.length > 0);
}

/** The books whose files the publisher may have stored, in a run that ended or in one that did not. */
const storedIds = (books, ledger) =>
  new Set([...[...books, ...WORKS, ...QURAN_FALLBACK].map(({ id }) => id), ...ledger.own.keys()]);

/**
 * Ends a run: adds or replaces the book of each outcome that has one, and clears away what failed
 * runs left. The Quran fallback gives way to other books.
 */
export async function addToCatalog(libraryDir, outcomes) {
  const books = outcomes.flatMap((outcome) => outcome.book ?? []);
  const [before, ledger] = [await readCatalog(libraryDir), await readLedger(libraryDir)];
  const merged = new Map([...before, ...books].map((book) => [book.id, book]));
  const all = without([...merged.values()], ledger.withdrawn);
  const listed = all.every(isQuranFallback) ? all : all.filter((book) => !isQuranFallback(book));
  if (books.length > 0) {
    await writeCatalog(
      libraryDir,
      listed.map(withOtherNames).sort((a, b) => placeOf(a) - placeOf(b)),
    );
  }
  // The files of the previous catalog stay until the next run, for apps that still hold it.
  await deleteUnusedFiles(libraryDir, storedIds(before, ledger), [...before, ...listed]);
}

/** Takes books or volumes out of the catalog, deletes their files, and keeps later runs off them. */
export async function removeFromCatalog(libraryDir, ids) {
  const [before, ledger] = [await readCatalog(libraryDir), await readLedger(libraryDir)];
  const known = [...before, ...before.flatMap((book) => book.volumes), ...WORKS];
  const isKnown = (id) => ledger.withdrawn.includes(id) || known.some((it) => `${it.id}` === id);
  const unknown = ids.find((id) => !isKnown(id));
  if (unknown) throw new Error(`The catalog has no book "${unknown}", and no such volume.`);

  // A withdrawn volume's number stays its own, since readers may still have it.
  for (const book of before.filter(({ id }) => !WORK_ORDER.has(id))) {
    ledger.own.set(book.id, recordOf(book, ledger));
  }
  ledger.withdrawn = [...new Set([...ledger.withdrawn, ...ids])];
  await writeLedger(libraryDir, ledger);
  const listed = without(before, ids);
  if (before.length > 0) await writeCatalog(libraryDir, listed);
  await deleteUnusedFiles(libraryDir, storedIds(before, ledger), listed);
}

/** Lets the next run publish these withdrawn books or volumes again. */
export async function restore(libraryDir, ids) {
  const ledger = await readLedger(libraryDir);
  const unknown = ids.find((id) => !ledger.withdrawn.includes(id));
  if (unknown) {
    throw new Error(
      `"${unknown}" is not withdrawn. These are: ${ledger.withdrawn.join(', ') || 'none'}.`,
    );
  }
  ledger.withdrawn = ledger.withdrawn.filter((id) => !ids.includes(id));
  await writeLedger(libraryDir, ledger);
}
