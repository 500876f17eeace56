import { OUTDATED_CAUSES, PASSING_CAUSES } from '../../utils/downloads/errors.js';
import { PARTIAL_FOLDER, partialPath } from '../../utils/downloads/paths.js';
import {
  holdsAll,
  holdsPdf,
  lackedFiles,
  namesSameFiles,
  withoutVolumes,
} from '../../utils/downloads/records.js';
import { sumOf } from '../../utils/numbers.js';
import { createHandover } from './handover.js';
import { createJobRunner } from './job.js';
import { createOwnPdfs } from './ownPdfs.js';
import { createSweeper } from './partials.js';
import { restingProgress } from './progress.js';
import { createQueue } from './queue.js';
import { createShelfKeeper } from './shelfKeeper.js';

const SPARE_BYTES = 50_000_000;

/**
 * Everything that a user can do to downloads, for every platform. `device` holds the `files`
 * adapter, `fetch`, `urlOf` and, on phones, the `system` transfer; the `jobs`, `shelf`, `catalog`
 * and `conditions` stores; and `report`, which is told a volume's progress.
 */
export function createDownloader(device) {
  const { files, jobs, shelf, catalog, conditions, report } = device;
  const keeper = createShelfKeeper(device);
  const sweeper = createSweeper({ ...device, adopt });
  const queue = createQueue({
    ...device,
    run: createJobRunner({ ...device, keeper }),
    sweep: sweeper.sweep,
    handover: device.system && createHandover(device),
  });
  const { addOwn, sweepOwnCopies } = createOwnPdfs({
    files,
    keeper,
    shortageFor: (bytes) => shortageOf([], bytes),
  });
  const checks = new Map();

  const allJobs = () => Object.values(jobs.getState());
  const isReadable = (volume) => holdsPdf(shelf.getState()[volume.id], volume);
  const listingOf = (volumeId) => catalog.getState().listings.get(volumeId);
  const reportStored = async (volume) => report(volume.id, await restingProgress(device, volume));

  /** A job that is already listed keeps its place. */
  function enqueue(wanted, status = { state: 'queued' }) {
    let last = allJobs().reduce((highest, { order }) => Math.max(highest, order), 0);
    for (const { book, volume } of wanted) {
      const before = jobs.getState()[volume.id];
      const order = before?.order ?? ++last;
      jobs.put(volume.id, { book: withoutVolumes(book), volume, ...status, order });
      if (before?.volume.sha256 === volume.sha256) continue;
      const bytesDone = isReadable(volume) ? volume.sizeBytes : 0;
      if (before || bytesDone > 0) report(volume.id, { phase: 'idle', bytesDone });
    }
  }

  function adopt(listing) {
    enqueue([listing], { state: 'paused' });
    return reportStored(listing.volume);
  }

  /** The free space that `wanted` needs beside the rest of the queue. */
  async function bytesNeeded(wanted) {
    const coming = [...allJobs().filter(({ state }) => state !== 'failed'), ...wanted];
    const lacked = coming.flatMap(({ volume }) => lackedFiles(shelf.getState()[volume.id], volume));
    const sizes = new Map(lacked.map((file) => [partialPath(file), file.sizeBytes]));
    const begun = (await files.list(PARTIAL_FOLDER)).filter((path) => sizes.has(path));
    const stored = await Promise.all(begun.map((path) => files.sizeOf(path)));
    return SPARE_BYTES + sumOf([...sizes.values()], Number) - sumOf(stored, (size) => size ?? 0);
  }

  async function shortageOf(wanted, otherBytes = 0) {
    const neededBytes = (await bytesNeeded(wanted)) + otherBytes;
    const freeBytes = await files.freeBytes();
    return freeBytes < neededBytes ? { neededBytes, freeBytes } : undefined;
  }

  /**
   * Queues, resumes or retries each `{ book, volume }`. If they do not all fit it queues none, and
   * resolves to `{ neededBytes, freeBytes }`.
   */
  async function download(wanted) {
    const shortage = await shortageOf(wanted);
    if (!shortage) enqueue(wanted);
    return shortage;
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
    sweeper.abandonStrays();
    cancel(Object.keys(jobs.getState()));
    queue.update();
    await queue.drained();
    await keeper.removeAll();
    await sweepOwnCopies();
  }

  /** Queues each index that the shelf lacks, unless the user has paused it. */
  function fetchMissingIndexes() {
    const wanted = Object.values(shelf.getState()).flatMap((entry) => {
      const latest = listingOf(entry.volume.id)?.volume;
      const volume = latest && holdsPdf(entry, latest) ? latest : entry.volume;
      const job = jobs.getState()[volume.id];
      const isBusy = job && (job.state !== 'failed' || !isReadable(job.volume));
      return isBusy || (!job && holdsAll(entry, volume)) ? [] : [{ book: entry.book, volume }];
    });
    enqueue(wanted);
  }

  /** Points each job at the files that the catalog lists now. It starts no update unasked. */
  function followCatalog() {
    for (const { volume, state, error } of allJobs()) {
      const listing = listingOf(volume.id);
      if (!listing || namesSameFiles(listing.volume, volume)) continue;
      if (isReadable(volume) && !isReadable(listing.volume)) continue;
      enqueue([listing], OUTDATED_CAUSES.includes(error) ? undefined : { state, error });
    }
    fetchMissingIndexes();
  }

  const retryPassingFailures = () =>
    enqueue(allJobs().filter(({ error }) => PASSING_CAUSES.includes(error)));

  async function replaceDamaged(volumeId) {
    const damage = await keeper.removeDamaged(volumeId);
    if (damage?.part === 'index') fetchMissingIndexes();
    if (damage?.part === 'pdf') {
      const idle = damage.users.filter(({ volume }) => {
        const job = jobs.getState()[volume.id];
        return !job || (job.state !== 'queued' && holdsPdf(job, volume));
      });
      enqueue(idle, { state: 'failed', error: 'damaged' });
      for (const { volume } of idle) await reportStored(volume);
    }
    return damage?.part;
  }

  /**
   * Checks a stored volume's checksums, after a read has failed. Resolves to the part that was
   * damaged, if any: a 'pdf' leaves the shelf and is offered again, and an 'index' is fetched again.
   */
  function check(volumeId) {
    if (!checks.has(volumeId)) {
      // A file that cannot be read just now is not known to be damaged, and stays.
      const checked = replaceDamaged(volumeId).catch(() => undefined);
      checks.set(volumeId, checked);
      checked.then(() => checks.delete(volumeId));
    }
    return checks.get(volumeId);
  }

  /** Brings the records and the progress in line with the files, as a launch must. */
  async function reconcile() {
    await keeper.reconcile(catalog.getState().books);
    for (const { volume } of allJobs()) await reportStored(volume);
  }

  /** Runs the queue whenever the conditions let it. Returns a function that stops watching. */
  function start() {
    const stops = [
      jobs.subscribe(sweeper.onJobsChange),
      // A tab that does not lead might sweep away a file that the leading one is adding.
      conditions.subscribe((now, before) => {
        if (now.leading && !before.leading) sweepOwnCopies().catch(() => {});
      }),
      ...[jobs, conditions, catalog].map((store) => store.subscribe(queue.update)),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    start,
    download,
    pause,
    cancel,
    remove,
    erase,
    check,
    fetchMissingIndexes,
    followCatalog,
    retryPassingFailures,
    reconcile,
    addOwn,
    editOwn: keeper.editOwn,
    beforeRelease: keeper.beforeRelease,
    setPageCount: keeper.setPageCount,
  };
}
