import { sumOf } from '../../utils/numbers.js';
import { CONNECTION_CAUSES } from '../../utils/downloads/errors.js';
import { createJobRunner } from './job.js';
import { partialPath } from '../../utils/downloads/paths.js';
import { createQueue } from './queue.js';
import {
  downloadBytes,
  holdsAll,
  holdsPdf,
  withoutVolumes,
} from '../../utils/downloads/records.js';
import { createShelfKeeper } from './shelfKeeper.js';

const SPARE_BYTES = 50_000_000;

/**
 * Everything that a user can do to downloads, for every platform. `device` holds the `files`
 * adapter, `fetch` and `urlOf`; the `jobs`, `shelf` and `conditions` stores; and `report`, which
 * is told a volume's progress.
 */
export function createDownloader(device) {
  const { files, jobs, shelf, report } = device;
  const keeper = createShelfKeeper(device);
  const queue = createQueue({ ...device, run: createJobRunner({ ...device, keeper }) });

  const allJobs = () => Object.values(jobs.getState());
  const isReadable = (volume) => holdsPdf(shelf.getState()[volume.id], volume);
  const storedPart = async (volume) => (await files.sizeOf(partialPath(volume))) ?? 0;

  /** A job that is already listed keeps its place. */
  function enqueue(wanted) {
    let last = allJobs().reduce((highest, { order }) => Math.max(highest, order), 0);
    for (const { book, volume } of wanted) {
      const order = jobs.getState()[volume.id]?.order ?? ++last;
      jobs.put(volume.id, { book: withoutVolumes(book), volume, state: 'queued', order });
    }
  }

  /** The free space that `wanted` needs beside the rest of the queue, given each partial's size. */
  function bytesNeeded(wanted, partials) {
    const coming = [...allJobs().filter(({ state }) => state !== 'failed'), ...wanted];
    const byFile = new Map(coming.map(({ volume }) => [volume.sha256, volume]));
    const stored = (volume) =>
      isReadable(volume) ? volume.sizeBytes : (partials.get(volume.sha256) ?? 0);
    return SPARE_BYTES + sumOf([...byFile.values()], (one) => downloadBytes(one) - stored(one));
  }

  /**
   * Queues, resumes or retries each `{ book, volume }`. If they do not all fit it queues none, and
   * resolves to `{ neededBytes, freeBytes }`.
   */
  async function download(wanted) {
    const sizes = allJobs().map(async ({ volume }) => [volume.sha256, await storedPart(volume)]);
    const partials = new Map(await Promise.all(sizes));
    const freeBytes = await files.freeBytes();
    const neededBytes = bytesNeeded(wanted, partials);
    if (freeBytes < neededBytes) return { neededBytes, freeBytes };
    enqueue(wanted);
    return undefined;
  }

  function pause(volumeIds) {
    for (const id of volumeIds) {
      const job = jobs.getState()[id];
      if (job?.state === 'queued') jobs.put(id, { ...job, state: 'paused' });
    }
  }

  function cancel(volumeIds) {
    for (const id of volumeIds) if (jobs.getState()[id]) jobs.put(id, undefined);
  }

  async function remove(volumeIds) {
    cancel(volumeIds);
    for (const id of volumeIds) await keeper.remove(id);
  }

  async function erase() {
    cancel(Object.keys(jobs.getState()));
    await queue.drained();
    await keeper.removeAll();
  }

  /** Queues each index that the shelf lacks. `listed` gives the catalog's volume for an id. */
  function fetchMissingIndexes(listed) {
    const wanted = Object.values(shelf.getState()).flatMap((entry) => {
      const latest = listed(entry.volume.id);
      const volume = latest && holdsPdf(entry, latest) ? latest : entry.volume;
      const job = jobs.getState()[volume.id];
      const isBusy = job && (job.state === 'queued' || !isReadable(job.volume));
      return isBusy || (!job && holdsAll(entry, volume)) ? [] : [{ book: entry.book, volume }];
    });
    enqueue(wanted);
  }

  const retryConnectionFailures = () =>
    enqueue(allJobs().filter(({ error }) => CONNECTION_CAUSES.includes(error)));

  /** Brings the records and the progress in line with the files, as a launch must. */
  async function reconcile(catalogBooks) {
    await keeper.reconcile(catalogBooks);
    for (const { volume } of allJobs()) {
      report(volume.id, { phase: 'idle', bytesDone: await storedPart(volume) });
    }
  }

  return {
    download,
    pause,
    cancel,
    remove,
    erase,
    fetchMissingIndexes,
    retryConnectionFailures,
    reconcile,
    setPageCount: keeper.setPageCount,
  };
}
