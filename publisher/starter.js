import { readCatalog } from './libraryFolder.js';
import { readPinned, SourceUnavailableError } from './pinned.js';
import { publishWorks } from './publishWorks.js';
import { isQuranFallback, QURAN_FALLBACK, STARTER_WORKS } from './works.js';

const leftOut = (id, error) =>
  `${id} is left out: ${error.message}. To try again: npm run library -- ${id}`;

/** Fetches every source at once, so that a dead network costs one wait. Resolves to the failures. */
async function fetchSources(works) {
  const failures = new Map();
  const fetchOne = (work) =>
    Promise.all(work.files.map(readPinned)).catch((error) => {
      if (!(error instanceof SourceUnavailableError)) throw error;
      failures.set(work, error);
    });
  await Promise.all(works.map(fetchOne));
  return failures;
}

/**
 * Gives an empty library its first books: the starter works, or the Quran while their sources
 * cannot be had. A library that has any other book is left alone.
 */
export async function publishStarterShelf({
  libraryDir,
  works = STARTER_WORKS,
  log = console.log,
}) {
  if (!(await readCatalog(libraryDir)).every(isQuranFallback)) return;

  const failures = await fetchSources(works);
  const available = works.filter((work) => !failures.has(work));
  if (available.length === 0) {
    const reason = failures.get(works[0]).message;
    log(`The books' sources cannot be had, so the shelf holds the Quran for now: ${reason}.`);
  } else {
    log(`Typesetting a starter shelf of ${available.length} works. This happens once.`);
    for (const [work, error] of failures) log(leftOut(work.id, error));
  }

  const shelf = available.length > 0 ? available : QURAN_FALLBACK;
  const outcomes = await publishWorks(shelf, { libraryDir });
  for (const { id, error } of outcomes) if (error) log(leftOut(id, error));
}
