import { ARRIVALS_FOLDER, arrivalPath, filesOf, partialPath } from '../../utils/downloads/paths.js';
import { byOrder, lackedFiles } from '../../utils/downloads/records.js';

/** So few bytes are worth fetching twice, for a file to go on in the background. */
const CHEAP_BYTES = 4 * 1024 * 1024;

/**
 * Lends the queue to `system`, a phone's own transfer, and takes it back. The system writes only
 * into the arrivals folder, and what it fetched replaces a partial file only once its checksum has
 * matched, so nothing that it does can cost a stored byte.
 */
export function createHandover({ files, system, urlOf, jobs, shelf, conditions }) {
  /** An earlier run of the app may have left transfers and arrivals behind. */
  let isLent = true;

  const inOrder = () => Object.values(jobs.getState()).sort(byOrder);
  const storedBytes = async (file) => (await files.sizeOf(partialPath(file))) ?? 0;

  /** Resolves to whether the rest of `file` needs nothing more from our own transfer. */
  async function lendFile(file, { book, volume }) {
    const stored = await storedBytes(file);
    if (stored >= file.sizeBytes) return true;
    const from = system.resumes ? stored : 0;
    if (stored - from > Math.max(CHEAP_BYTES, file.sizeBytes - stored)) return false;
    isLent = true;
    await system.start({
      url: urlOf(file),
      path: arrivalPath(file),
      from,
      title: `${book.title} ${volume.number}`,
      wifiOnly: conditions.getState().wifiOnly,
    });
    return true;
  }

  /** Resolves to the ids of the volumes that the system took. It gives up once `isOvertaken`. */
  async function lend(isOvertaken) {
    const unchecked = await files.list(ARRIVALS_FOLDER);
    const taken = new Map(unchecked.map((path) => [path, true]));
    const lent = new Set();
    for (const job of inOrder().filter(({ state }) => state === 'queued')) {
      if (isOvertaken()) break;
      const { volume } = job;
      const lacked = lackedFiles(shelf.getState()[volume.id], volume);
      for (const file of lacked.filter((one) => !taken.has(arrivalPath(one)))) {
        taken.set(arrivalPath(file), await lendFile(file, job).catch(() => false));
      }
      if (lacked.every((file) => taken.get(arrivalPath(file)))) lent.add(volume.id);
    }
    return lent;
  }

  /** An arrival is the whole file, the rest of the partial file, or rubbish such as a login page. */
  async function accept(file) {
    const path = arrivalPath(file);
    const lacking = file.sizeBytes - (await files.sizeOf(path));
    if (lacking !== 0) {
      if (!system.resumes || lacking !== (await storedBytes(file))) return;
      await system.prepend(partialPath(file), path);
    }
    if ((await files.sha256Of(path)) === file.sha256) await files.move(path, partialPath(file));
  }

  /** Stops the system, and awaits `onArrival` for each job that it has fetched a file for. */
  async function takeBack(onArrival, isOvertaken) {
    if (!isLent) return;
    // What has arrived is worth checking even if the system cannot be reached.
    const hasStopped = await system.stop(ARRIVALS_FOLDER).then(
      () => true,
      () => false,
    );
    const arrivals = new Set(await files.list(ARRIVALS_FOLDER));
    for (const job of inOrder()) {
      if (isOvertaken()) return;
      const arrived = filesOf(job.volume).filter((file) => arrivals.has(arrivalPath(file)));
      for (const file of arrived) await accept(file).catch(() => {});
      if (arrived.length > 0) await onArrival(job);
    }
    for (const path of await files.list(ARRIVALS_FOLDER)) await files.remove(path);
    isLent = !hasStopped;
  }

  return { lend, takeBack };
}
