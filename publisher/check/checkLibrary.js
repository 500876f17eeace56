import { readSightings } from '../../server/sightings.js';
import { readCatalog } from '../libraryFolder.js';
import { runInWorkers } from '../workers.js';
import { WORKS } from '../works.js';

/**
 * Checks the books with these ids, or all, and resolves to `{ id, book, words }` or `{ id, error }`
 * for each. Throws for a mistake in the catalog or in hijri.json.
 */
export async function checkLibrary(ids, { libraryDir, workers, onOutcome }) {
  await readSightings(libraryDir);
  const catalog = await readCatalog(libraryDir);
  if (catalog.length === 0) throw new Error(`${libraryDir} has no books to check.`);
  const books = ids.length > 0 ? ids.map((id) => ({ id })) : catalog;
  const options = { moduleUrl: new URL('checkBook.js', import.meta.url), workers, onOutcome };
  return runInWorkers(books, options, async ({ id }, check) => {
    const book = catalog.find((listed) => listed.id === id);
    if (!book) throw new Error('it is not in the catalog');
    const work = WORKS.find((known) => known.id === id);
    return { book, words: await check({ book, work, libraryDir }) };
  });
}
