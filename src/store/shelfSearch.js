import { createStore } from 'zustand';
import { parseQuery } from '../utils/search/query';
import { useShelf } from './shelf';
import { searchShelf } from './volumeIndex';

/**
 * A search of everything downloaded. `outcomes` maps a volume's id to `{ entry, found?, problem? }`,
 * where `entry` is the volume as the shelf held it when it was searched.
 */
export const createShelfSearch = (text) =>
  createStore(() => ({ query: parseQuery(text), outcomes: new Map(), isStopped: false }));

const yearOf = ({ book }) => book.died ?? Number.MAX_SAFE_INTEGER;

/** In the order of the results, so that later ones come in below. */
const unsearched = (search) =>
  Object.values(useShelf.getState())
    .filter((entry) => search.getState().outcomes.get(entry.volume.id)?.entry !== entry)
    .sort((a, b) => yearOf(a) - yearOf(b));

function record(search, entries, { found, skipped, searched }) {
  const outcomes = new Map(search.getState().outcomes);
  const hits = new Map(found.map((each) => [each.volumeId, each]));
  const problems = new Map(skipped.map(({ volumeId, problem }) => [volumeId, problem]));
  for (const entry of entries.slice(0, searched)) {
    const { id } = entry.volume;
    const isRefetched = problems.get(id) === 'notLoaded' && outcomes.get(id)?.problem === 'damaged';
    const problem = isRefetched ? 'damaged' : problems.get(id);
    outcomes.set(id, { entry, found: hits.get(id), problem });
  }
  search.setState({ outcomes });
}

/**
 * After `delayMs`, searches each volume that has not been, and then any that arrives or changes.
 * Returns a function that stops; a later call carries on from there.
 */
export function keepSearching(search, delayMs) {
  const controller = new AbortController();
  const { signal } = controller;
  const { query } = search.getState();
  let isBusy = true;

  async function catchUp() {
    isBusy = true;
    for (let due = unsearched(search); due.length > 0 && !signal.aborted;) {
      const entries = due;
      const volumeIds = entries.map(({ volume }) => volume.id);
      const report = (progress) => record(search, entries, progress);
      await searchShelf({ query, volumeIds, signal, report });
      due = unsearched(search);
    }
    isBusy = false;
  }

  const timer = setTimeout(catchUp, delayMs);
  const unsubscribe = useShelf.subscribe(() => isBusy || catchUp());
  return () => {
    clearTimeout(timer);
    unsubscribe();
    controller.abort();
  };
}
