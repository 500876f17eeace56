import { create } from 'zustand';
import { pickPdfs } from '../services/filePicker';
import { useBookmarks } from './bookmarks';
import { downloader } from './downloads';

/**
 * While files are being added, `progress` is `{ name, number, count, stop }`, and `trial` is the copy
 * that waits to be opened: `{ path, finish({ pageCount } | { failure }) }`. Afterwards `refusals`
 * are the `{ name, cause }` of those that were not added.
 */
export const useAdding = create(() => ({ progress: null, trial: null, refusals: [] }));

export const dismissRefusals = () => useAdding.setState({ refusals: [] });

/** A phone's PDF engine is part of its view, so only a view can tell whether a file opens. */
const tryOpening = (path, signal) =>
  new Promise((finish) => {
    if (signal.aborted) finish({});
    else useAdding.setState({ trial: { path, finish } });
  }).finally(() => useAdding.setState({ trial: null }));

/** A file that comes back takes the title and direction that its bookmarks remember. */
const recallBook = (volumeId) => useBookmarks.getState()[volumeId]?.book;

async function addEach(picked) {
  const adding = new AbortController();
  const { signal } = adding;
  function stop() {
    adding.abort();
    useAdding.getState().trial?.finish({});
  }
  const inspect = (path) => tryOpening(path, signal);

  const outcomes = [];
  for (const [at, file] of picked.entries()) {
    if (signal.aborted) break;
    const { name } = file;
    useAdding.setState({ progress: { name, number: at + 1, count: picked.length, stop } });
    outcomes.push({ name, ...(await downloader.addOwn(file, { inspect, recallBook, signal })) });
  }
  useAdding.setState({ progress: null, refusals: outcomes.filter(({ cause }) => cause) });
  return signal.aborted ? null : outcomes.find(({ volumeId }) => volumeId);
}

/** Adds the files that the user picks. Resolves to the first one's `{ volumeId, isNew }`, if any. */
export const addOwnPdfs = () =>
  pickPdfs(addEach).catch(() => useAdding.setState({ refusals: [{ cause: 'unreadable' }] }));

/** `(volumeId, { title, language })`: rejects if the change cannot be saved. */
export const editOwnPdf = downloader.editOwn;
