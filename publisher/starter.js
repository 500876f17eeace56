import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { writeAtomically } from './files.js';
import { LibraryBusyError, readLedger, withLock } from './ledger.js';
import { readCatalog } from './libraryFolder.js';
import { readPinned, SourceUnavailableError } from './pinned.js';
import { publishWorks } from './publishWorks.js';
import { isQuranFallback, QURAN_FALLBACK, STARTER_WORKS } from './works.js';

/** An empty file marks each work that a start could not publish. A withdrawn book has none. */
const owedMark = (libraryDir, { id }) => path.join(libraryDir, '.starter', id);

/** Fetches every source at once, so that a dead network costs one wait. Resolves to the failures. */
async function fetchSources(works) {
  const failures = [];
  const fetchOne = ({ id, files }) =>
    Promise.all(files.map(readPinned)).catch((error) => {
      if (!(error instanceof SourceUnavailableError)) throw error;
      failures.push({ id, error });
    });
  await Promise.all(works.map(fetchOne));
  return failures;
}

/** The works that the shelf lacks: all of them at first, and later those that are still owed. */
async function worksToAdd(libraryDir, works, books) {
  if (books.length === 0) return works;
  const isListed = (work) => books.some((book) => book.id === work.id);
  for (const work of works.filter(isListed)) await rm(owedMark(libraryDir, work), { force: true });
  return works.filter((work) => existsSync(owedMark(libraryDir, work)));
}

/**
 * Gives an empty library its first books: the starter works, or the Quran while none of their
 * sources can be had. A work that fails is tried again at each start. Nothing else is ever added.
 */
export async function publishStarterShelf({
  libraryDir,
  works = STARTER_WORKS,
  log = console.log,
}) {
  const books = (await readCatalog(libraryDir)).filter((book) => !isQuranFallback(book));
  const { withdrawn } = await readLedger(libraryDir);
  const isAllowed = ({ id }) => !withdrawn.includes(id);
  const wanted = (await worksToAdd(libraryDir, works, books)).filter(isAllowed);
  if (wanted.length === 0) return;
  await withLock(libraryDir, () => addWorks(wanted, { libraryDir, books, log })).catch((error) => {
    if (!(error instanceof LibraryBusyError)) throw error;
    log(error.message);
  });
}

async function addWorks(wanted, { libraryDir, books, log }) {
  const unfetched = await fetchSources(wanted);
  const available = wanted.filter((work) => !unfetched.some(({ id }) => id === work.id));
  if (available.length === 0 && books.length === 0) {
    const reason = unfetched[0].error.message;
    log(`The books' sources cannot be had, so the shelf holds the Quran for now: ${reason}.`);
    const outcomes = await publishWorks(QURAN_FALLBACK, { libraryDir });
    for (const { id, error } of outcomes) if (error) log(`${id} is left out: ${error.message}.`);
    return;
  }

  // Marked before the catalog is written, so that an interruption loses no work.
  for (const work of wanted) await writeAtomically(owedMark(libraryDir, work), '');
  if (available.length > 0) log(`Typesetting ${available.length} of the starter works.`);
  const outcomes = available.length > 0 ? await publishWorks(available, { libraryDir }) : [];
  for (const { id, error } of [...unfetched, ...outcomes]) {
    if (error) log(`${id} is left out until the next start: ${error.message}.`);
    else await rm(owedMark(libraryDir, { id }));
  }
}
