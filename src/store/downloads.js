import * as v from 'valibot';
import { create } from 'zustand';
import { backendUrl } from '../services/backend';
import { fetch } from '../services/fetch';
import * as files from '../services/files';
import { openChannel } from '../services/tabs';
import { createDownloader } from '../services/downloads/downloader';
import { jobSchema } from '../utils/downloads/records';
import { remotePath } from '../utils/library/catalog';
import { useCatalog } from './catalog';
import { createPersistedCollection, createPersistedStore } from './persistence/stores';
import { useShelf } from './shelf';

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
  suspended: false,
}));

function showProgress([volumeId, progress]) {
  if (!useJobs.getState()[volumeId]) return;
  useProgress.setState(new Map(useProgress.getState()).set(volumeId, progress), true);
}

useJobs.subscribe((jobs) => {
  const live = [...useProgress.getState()].filter(([volumeId]) => jobs[volumeId]);
  if (live.length < useProgress.getState().size) useProgress.setState(new Map(live), true);
});

const tellOtherTabs = openChannel('download-progress', showProgress);

export const downloader = createDownloader({
  files,
  fetch,
  urlOf: (file) => backendUrl(remotePath(file)),
  jobs: useJobs,
  shelf: useShelf,
  conditions: useQueueConditions,
  report(volumeId, progress) {
    showProgress([volumeId, progress]);
    if (useQueueConditions.getState().leading) tellOtherTabs([volumeId, progress]);
  },
});

const listingOf = (volumeId) => useCatalog.getState().listings.get(volumeId);

/**
 * Downloads, updates, resumes or retries each `{ book, volume }`: as the catalog lists it now, or
 * else as given. Resolves to `{ neededBytes, freeBytes }` if they do not fit.
 */
export const downloadVolumes = (wanted) =>
  downloader.download(wanted.map((given) => listingOf(given.volume.id) ?? given));

export const fetchMissingIndexes = () =>
  downloader.fetchMissingIndexes((volumeId) => listingOf(volumeId)?.volume);

export const {
  pause: pauseDownloads,
  cancel: cancelDownloads,
  remove: deleteVolumes,
  /** `(volumeId, pageCount)`: the count of the opened file wins over the catalog's. */
  setPageCount,
} = downloader;

/** Stops every transfer and removes every book. The cached catalog is public, and stays. */
export const eraseDownloads = downloader.erase;
