import { create } from 'zustand';
import { compileQuery } from '../utils/search/pattern';
import { pageText } from '../utils/volumeIndex/blocks';
import { searchVolumes } from '../services/search/searchVolumes';
import { useShelf } from './shelf';
import { openVolumeIndex } from './volumeIndex';

const NO_RESULTS = { status: 'idle', results: [], skipped: [], fraction: 0, current: null };

/**
 * The one search inside a book, which outlives the drawer and a change of volume. `status` is
 * 'idle', 'searching', 'stopped' or 'done'; `current` is the position of the result that is open.
 */
export const useSearch = create(() => ({ bookId: null, query: '', volumeIds: [], ...NO_RESULTS }));

async function loadVolumeIndex(volumeId) {
  const { labels, pageCount, blocksOf } = await openVolumeIndex(volumeId);
  const pages = [];
  for (let page = 1; page <= pageCount; page++) pages.push(pageText(await blocksOf(page)));
  return { labels, pages };
}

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

/** Searches `volumes` of a book after `delayMs`, in place of any earlier search. */
export function startSearch({ bookId, query, volumes, delayMs = 0 }) {
  cancel();
  const pattern = compileQuery(query);
  const volumeIds = volumes.map(({ id }) => id);
  const status = pattern ? 'searching' : 'idle';
  useSearch.setState({ ...NO_RESULTS, bookId, query, volumeIds, status });
  if (!pattern) return;

  const controller = new AbortController();
  const report = ({ done, ...found }) =>
    useSearch.setState({ ...found, status: done ? 'done' : 'searching' });
  const { signal } = controller;
  const timer = setTimeout(
    () => searchVolumes({ volumes, pattern, loadIndex: loadVolumeIndex, signal, report }),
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
