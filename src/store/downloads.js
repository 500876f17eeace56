import * as v from 'valibot';
import { create } from 'zustand';
import { backendUrl } from '../services/backend';
import { fetch } from '../services/fetch';
import * as files from '../services/files';
import { openChannel } from '../services/tabs';
import { createDownloader } from '../services/downloads/downloader';
import { system } from '../services/downloads/system';
import { awaitAtMost } from '../services/waiting';
import { jobSchema, updateOf } from '../utils/downloads/records';
import { remotePath } from '../utils/library/catalog';
import { refreshCatalog, useCatalog } from './catalog';
import { createPersistedCollection, createPersistedStore } from './persistence/stores';
import { useShelf } from './shelf';

/** How long Retry waits to hear whether the catalog has changed. */
const CATALOG_PATIENCE_MS = 3000;

/** Unfinished downloads by volume id: `{ book, volume, state, order, error? }`. */
export const useJobs = createPersistedCollection({ name: 'download', schema: jobSchema });

export const useDownloadSettings = createPersistedStore({
  key: 'downloadSettings',
  schema: v.object({ wifiOnly: v.boolean() }),
  defaults: { wifiOnly: false },
});

/** Maps a job's volume id to `{ phase, bytesDone, bytesPerSecond?, cause? }`. It is never saved. */
export const useProgress = create(() => new Map());

/** Only the leading tab transfers, and only while the network is `allowed`. */
export const useQueueConditions = create(() => ({
  leading: false,
  allowed: false,
  wifiOnly: false,
  suspended: false,
}));

export const isLeading = () => useQueueConditions.getState().leading;

function showProgress([volumeId, progress]) {
  if (!useJobs.getState()[volumeId]) return;
  useProgress.setState(new Map(useProgress.getState()).set(volumeId, progress), true);
}

function forgetEndedProgress(jobs) {
  const live = [...useProgress.getState()].filter(([volumeId]) => jobs[volumeId]);
  if (live.length < useProgress.getState().size) useProgress.setState(new Map(live), true);
}

let otherTabs;

/** Keeps `useProgress` to the jobs, and the same in every tab. Returns a function that stops it. */
export function shareProgress() {
  otherTabs = openChannel('download-progress', showProgress);
  const stops = [otherTabs.close, useJobs.subscribe(forgetEndedProgress)];
  return () => {
    stops.forEach((stop) => stop());
    otherTabs = undefined;
    useProgress.setState(new Map(), true);
  };
}

export const downloader = createDownloader({
  files,
  fetch,
  system,
  urlOf: (file) => backendUrl(remotePath(file)),
  jobs: useJobs,
  shelf: useShelf,
  catalog: useCatalog,
  conditions: useQueueConditions,
  report(volumeId, progress) {
    showProgress([volumeId, progress]);
    if (isLeading()) otherTabs?.tell([volumeId, progress]);
  },
});

/**
 * Downloads, updates, resumes or retries each `{ book, volume }`: as the catalog lists it now, or
 * else as given. Resolves to `{ neededBytes, freeBytes }` if they do not fit.
 */
export async function downloadVolumes(wanted) {
  const isRetry = wanted.some(({ volume }) => useJobs.getState()[volume.id]?.state === 'failed');
  if (isRetry) await awaitAtMost(refreshCatalog(), CATALOG_PATIENCE_MS);
  const { listings } = useCatalog.getState();
  return downloader.download(wanted.map((given) => listings.get(given.volume.id) ?? given));
}

/** The catalog's `{ book, volume }` for each stored volume whose update has not been asked for. */
export function useUpdates() {
  const jobs = useJobs();
  const listings = useCatalog((catalog) => catalog.listings);
  return Object.values(useShelf())
    .flatMap((entry) => updateOf(entry, listings) ?? [])
    .filter(({ volume }) => jobs[volume.id]?.volume.sha256 !== volume.sha256);
}

export const {
  pause: pauseDownloads,
  cancel: cancelDownloads,
  remove: deleteVolumes,
  /** `(volumeId)`: for whoever has failed to read a volume's PDF or index. Never rejects. */
  check: checkVolume,
  fetchMissingIndexes,
  /** `(volumeId, pageCount)`: the count of the opened file wins over the catalog's. */
  setPageCount,
  /** Stops every transfer and removes every book. The cached catalog is public, and stays. */
  erase: eraseDownloads,
} = downloader;
