import { create } from 'zustand';
import { listHits } from '../utils/search/hits';
import { parseQuery } from '../utils/search/query';
import { useShelf } from './shelf';
import { searchShelf } from './volumeIndex';

const NO_RESULTS = {
  status: 'idle',
  sought: null,
  results: [],
  skipped: [],
  fraction: 0,
  current: null,
};

/**
 * The one search inside a book, which outlives the drawer and a change of volume. `status` is
 * 'idle', 'searching', 'stopped' or 'done'; `sought` is the parsed `query`; a result is
 * `{ volumeId, volumeNumber, page, kind }`; `current` is the position of the one that is open.
 */
export const useSearch = create(() => ({ bookId: null, query: '', volumeIds: [], ...NO_RESULTS }));

let cancel = () => {};

/** Results name pages of a file, so they go when it is deleted or updated. */
function dropOutdated(shelf, previous) {
  const isReplaced = (id) => shelf[id]?.localPath !== previous[id]?.localPath;
  if (!useSearch.getState().volumeIds.some(isReplaced)) return;
  cancel();
  useSearch.setState(useSearch.getInitialState());
}

/** Keeps the search true to the shelf. Returns a function that stops. */
export const watchSearchedVolumes = () => useShelf.subscribe(dropOutdated);

function showProgress(volumes, { found, skipped, searched, done }) {
  const numbers = new Map(volumes.map(({ id, number }) => [id, number]));
  const numbered = (item) => ({ ...item, volumeNumber: numbers.get(item.volumeId) });
  const results = listHits(found).map(numbered);
  // A later volume's better results come before the one that is open.
  const open = useSearch.getState().results[useSearch.getState().current];
  const isOpen = ({ volumeId, page }) => volumeId === open.volumeId && page === open.page;
  useSearch.setState({
    results,
    current: open ? results.findIndex(isOpen) : null,
    skipped: skipped.map(numbered),
    fraction: searched / volumes.length,
    status: done ? 'done' : 'searching',
  });
}

/** Searches `volumes` of a book after `delayMs`, in place of any earlier search. */
export function startSearch({ bookId, query, volumes, delayMs = 0 }) {
  cancel();
  const sought = parseQuery(query);
  const volumeIds = volumes.map(({ id }) => id);
  const status = sought ? 'searching' : 'idle';
  useSearch.setState({ ...NO_RESULTS, bookId, query, sought, volumeIds, status });
  if (!sought) return;

  const controller = new AbortController();
  const { signal } = controller;
  const report = (progress) => showProgress(volumes, progress);
  const timer = setTimeout(
    () => searchShelf({ query: sought, volumeIds, inBook: true, signal, report }),
    delayMs,
  );
  cancel = () => {
    clearTimeout(timer);
    controller.abort();
  };
}

export function stopSearch() {
  cancel();
  useSearch.setState({ status: 'stopped' });
}

/** Makes a result the current one, and gives its `{ volumeId, page }`. */
export function openResult(current) {
  useSearch.setState({ current });
  const { volumeId, page } = useSearch.getState().results[current];
  return { volumeId, page };
}

export const closeResult = () => useSearch.setState({ current: null });
