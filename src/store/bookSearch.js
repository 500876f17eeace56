import { create } from 'zustand';
import { byNumber } from '../utils/library/catalog';
import { isSamePlace } from '../utils/reader/history';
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
 * The search inside the open book, which outlives the drawer and a change of volume. `status` is
 * 'idle', 'searching', 'stopped' or 'done'; `sought` is the parsed `query`; a result is
 * `{ volumeId, volumeNumber, page, kind }`; `current` is the position of the one that is open.
 */
export const useSearch = create(() => ({
  bookId: null,
  query: '',
  /** Whether it covers every downloaded volume, or only the open one. */
  isWide: false,
  volumeIds: [],
  /** The names of the files that were searched. */
  files: '',
  ...NO_RESULTS,
}));

let cancel = () => {};

function coverageOf({ bookId, isWide, volumeId }) {
  const entries = Object.values(useShelf.getState()).filter(({ book, volume }) =>
    isWide ? book.id === bookId : volume.id === volumeId,
  );
  return {
    volumes: entries.map(({ volume }) => volume).sort(byNumber),
    files: String(entries.map(({ localPath, indexPath }) => [localPath, indexPath]).sort()),
  };
}

const openedResult = () => useSearch.getState().results[useSearch.getState().current];

function showProgress(volumes, wasOpen, { found, skipped, searched, done }) {
  const numbers = new Map(volumes.map(({ id, number }) => [id, number]));
  const numbered = (item) => ({ ...item, volumeNumber: numbers.get(item.volumeId) });
  const results = listHits(found).map(numbered);
  // A later volume's better results come before the one that is open.
  const open = openedResult() ?? wasOpen;
  const current = results.findIndex((result) => isSamePlace(open, result));
  useSearch.setState({
    results,
    current: current < 0 ? null : current,
    skipped: skipped.map(numbered),
    fraction: searched / volumes.length,
    status: done ? 'done' : 'searching',
  });
}

/**
 * Searches a book from its open volume after `delayMs`, in place of any earlier search. The result
 * that `wasOpen` stays so if it is found again.
 */
export function startSearch({ bookId, volumeId, query, isWide, delayMs = 0, wasOpen }) {
  cancel();
  const { volumes, files } = coverageOf({ bookId, isWide, volumeId });
  const sought = parseQuery(query);
  const volumeIds = volumes.map(({ id }) => id);
  const status = sought ? 'searching' : 'idle';
  useSearch.setState({ ...NO_RESULTS, bookId, query, isWide, sought, volumeIds, files, status });
  if (!sought) return;

  const controller = new AbortController();
  const { signal } = controller;
  const report = (progress) => showProgress(volumes, wasOpen, progress);
  const timer = setTimeout(
    () => searchShelf({ query: sought, volumeIds, inBook: true, signal, report }),
    delayMs,
  );
  cancel = () => {
    clearTimeout(timer);
    controller.abort();
  };
}

/** Searches again if the search would now cover other files: another volume is open, or one has come, gone or changed. */
export function refreshSearch(volumeId) {
  const { bookId, query, isWide, sought, files } = useSearch.getState();
  if (!sought || coverageOf({ bookId, isWide, volumeId }).files === files) return;
  startSearch({ bookId, volumeId, query, isWide, wasOpen: openedResult() });
}

export function endSearch() {
  cancel();
  useSearch.setState(useSearch.getInitialState());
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
