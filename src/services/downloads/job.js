import { causeOf } from '../../utils/downloads/errors.js';
import { indexPath, pdfPath } from '../../utils/downloads/paths.js';
import { createProgress, restingProgress } from './progress.js';
import { holdsAll, holdsPdf, namesSameFiles } from '../../utils/downloads/records.js';
import { transfer } from './transfer.js';

/** How long a verified PDF waits for a silent index before it is shelved without. */
const INDEX_PATIENCE_MS = 5000;

/** Gives the queue's `run`: it takes one job as far as it can go, and records how that ended. */
export function createJobRunner({ files, fetch, urlOf, jobs, shelf, keeper, conditions, report }) {
  /** Another volume may have brought the file, and may take it away while it is being read. */
  const isInPlace = async (file, path) =>
    (await files.sizeOf(path)) === file.sizeBytes &&
    (await files.sha256Of(path).catch(() => null)) === file.sha256;

  return async function run(job, signal, retries) {
    const { volume } = job;
    const progress = createProgress((state) => report(volume.id, state));
    const shelved = () => shelf.getState()[volume.id];
    const isWanted = () => jobs.getState()[volume.id]?.volume.sha256 === volume.sha256;

    /** Resolves to where the verified file is: 'stored' or 'partial'. */
    async function obtain(file, path, { bytesBefore = 0, stallMs }) {
      const onVerify = () => progress.halt('verifying');
      const onBytes = (bytes) => {
        retries.reach(bytesBefore + bytes);
        progress.advance(bytesBefore + bytes);
      };
      if (await isInPlace(file, path)) return 'stored';
      await transfer(file, { files, fetch, url: urlOf(file), signal, stallMs, onBytes, onVerify });
      return 'partial';
    }

    async function attempt() {
      const readable = holdsPdf(shelved(), volume);
      const pdf = readable ? 'stored' : await obtain(volume, pdfPath(volume), {});
      // An update lands whole, or the volume would lose the index that it has.
      const landsWhole = Boolean(shelved()?.indexPath && volume.index);
      let index;
      try {
        if (!volume.index) return;
        index = await obtain(volume.index, indexPath(volume.index), {
          bytesBefore: volume.sizeBytes,
          stallMs: readable || landsWhole ? undefined : INDEX_PATIENCE_MS,
        });
      } finally {
        if (index || !landsWhole) await keeper.shelve(job, { pdf, index, isWanted });
      }
    }

    let cause;
    try {
      await retries.run(attempt, {
        signal,
        isSuspended: () => conditions.getState().suspended,
        onWait: (reason) => progress.halt('retrying', reason),
      });
    } catch (error) {
      if (!signal.aborted) cause = causeOf(error);
    }

    progress.halt('idle');
    const resting = await restingProgress({ files, shelf }, volume);
    if (!isWanted()) return;
    report(volume.id, resting);
    const current = jobs.getState()[volume.id];
    if (holdsAll(shelved(), current.volume)) jobs.put(volume.id, undefined);
    else if (cause && namesSameFiles(current.volume, volume)) {
      jobs.put(volume.id, { ...current, state: 'failed', error: cause });
    }
  };
}
