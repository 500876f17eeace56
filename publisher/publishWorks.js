import { addToCatalog } from './catalog.js';
import { readCatalog } from './libraryFolder.js';
import { finishedBook, writeReceipt } from './receipts.js';
import { DEFAULT_WORKERS, withWorkers } from './workers.js';

const TYPESETTER = new URL('typesetWork.js', import.meta.url);
const bytesOf = (work) => work.files.reduce((sum, file) => sum + file.bytes, 0);

/**
 * Typesets the works that have changed, then writes the catalog. Resolves to an outcome for each,
 * `{ id, book, unchanged }` or `{ id, error }`, which `onOutcome` also gets as soon as it is known.
 */
export async function publishWorks(works, { libraryDir, workers = DEFAULT_WORKERS, onOutcome }) {
  // A damaged catalog should stop the run now, not at its end.
  await readCatalog(libraryDir);

  async function publish(work, typeset) {
    const finished = await finishedBook(libraryDir, work);
    if (finished) return { book: finished, unchanged: true };
    const book = await typeset({ work, libraryDir });
    await writeReceipt(libraryDir, work, book);
    return { book, unchanged: false };
  }

  // The longest go first, so that no worker is left with one at the end.
  const longestFirst = works.toSorted((a, b) => bytesOf(b) - bytesOf(a));
  const outcomes = await withWorkers(TYPESETTER, workers, (typeset) =>
    Promise.all(
      longestFirst.map(async (work) => {
        const result = await publish(work, typeset).catch((error) => ({ error }));
        const outcome = { id: work.id, ...result };
        onOutcome?.(outcome);
        return outcome;
      }),
    ),
  );
  await addToCatalog(
    libraryDir,
    outcomes.flatMap((outcome) => outcome.book ?? []),
  );
  return outcomes;
}
