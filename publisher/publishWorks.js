import { addToCatalog, catalogEntry } from './catalog.js';
import { readCatalog } from './libraryFolder.js';
import { finishedResult, writeReceipt } from './receipts.js';
import { runInWorkers } from './workers.js';

const bytesOf = (work) => work.files.reduce((sum, file) => sum + file.bytes, 0);

/**
 * Typesets the works that have changed, then writes the catalog. Resolves to an outcome for each:
 * `{ id, book, halfEmpty, unchanged }` or `{ id, error }`.
 */
export async function publishWorks(works, { libraryDir, workers, onOutcome }) {
  // A damaged catalog should stop the run now, not at its end.
  await readCatalog(libraryDir);

  // The longest go first, so that no worker is left with one at the end.
  const longestFirst = works.toSorted((a, b) => bytesOf(b) - bytesOf(a));
  const options = { moduleUrl: new URL('typesetWork.js', import.meta.url), workers, onOutcome };
  const outcomes = await runInWorkers(longestFirst, options, async (work, typeset) => {
    const finished = await finishedResult(libraryDir, work);
    const result = finished ?? (await typeset({ work, libraryDir }));
    if (!finished) await writeReceipt(libraryDir, work, result);
    const { volumes, halfEmpty } = result;
    return { book: catalogEntry(work, volumes), halfEmpty, unchanged: Boolean(finished) };
  });
  await addToCatalog(libraryDir, outcomes);
  return outcomes;
}
