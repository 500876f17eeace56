import { causeOf } from '../../utils/downloads/errors.js';
import { ADDING_FOLDER } from '../../utils/downloads/paths.js';
import { describeOwnPdf, MAX_OWN_BYTES } from '../../utils/library/ownPdfs.js';

/** Brings the user's own files onto the shelf. `shortageFor(bytes)` is the free-space check. */
export function createOwnPdfs({ files, keeper, shortageFor }) {
  let copyInHand;

  async function admit(file, path, { inspect, recallBook, signal }) {
    if (file.size > MAX_OWN_BYTES) return { cause: 'tooLarge' };
    const shortage = file.bytesToCopy > 0 && (await shortageFor(file.bytesToCopy));
    if (shortage) return { cause: 'noSpace', ...shortage };

    try {
      await file.storeAs(path);
    } catch (error) {
      return { cause: causeOf(error) === 'diskFull' ? 'diskFull' : 'unreadable' };
    }
    // A cloud drive may give no size, or fewer bytes than it promised.
    const sizeBytes = await files.sizeOf(path);
    if (sizeBytes < file.size) return { cause: 'unreadable' };
    if (sizeBytes > MAX_OWN_BYTES) return { cause: 'tooLarge' };
    if (sizeBytes === 0) return { cause: 'empty' };

    const sha256 = await files.sha256Of(path);
    const { pageCount, failure } = await inspect(path);
    if (signal.aborted) return {};
    if (failure) return { cause: failure === 'missing' ? 'storage' : failure };
    const { book, volume } = describeOwnPdf({ name: file.name, sha256, sizeBytes, pageCount });
    const isNew = await keeper.shelveOwn({ book: recallBook(volume.id) ?? book, volume }, path);
    return { volumeId: volume.id, isNew };
  }

  return {
    /**
     * Copies a picked `file` (see services/filePicker), and shelves it if `inspect(path)` resolves to
     * its `{ pageCount }` and not to a `{ failure }`. Resolves to `{ volumeId, isNew }`, to the
     * `{ cause }` of a refusal, or to neither once `signal` has aborted.
     */
    async addOwn(file, options) {
      const path = `${ADDING_FOLDER}/${Math.random().toString(36).slice(2)}.pdf`;
      copyInHand = path;
      const outcome = await admit(file, path, options).catch((error) => ({
        cause: causeOf(error),
      }));
      // Failing this, the next launch sweeps it.
      await files.remove(path).catch(() => {});
      return outcome;
    },

    /** Removes the copies that a kill left unchecked. */
    async sweepOwnCopies() {
      for (const path of await files.list(ADDING_FOLDER)) {
        if (path !== copyInHand) await files.remove(path);
      }
    },
  };
}
