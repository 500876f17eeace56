import {
  BOOKS_FOLDER,
  descriptionPath,
  indexPath,
  partialPath,
  pdfPath,
} from '../../utils/downloads/paths.js';
import { createTurns } from '../waiting.js';
import { surveyShelf, writeDescription } from './reconcile.js';
import { holdsPdf, shelfEntry } from '../../utils/downloads/records.js';
import { isOwn } from '../../utils/library/ownPdfs.js';

/**
 * Changes the `shelf` records and their files together, one change at a time, and in an order that
 * `reconcile` can complete after a kill at any step.
 */
export function createShelfKeeper({ files, shelf }) {
  const releaseHooks = new Set();
  const inTurn = createTurns();

  const entries = () => Object.values(shelf.getState());
  const othersThan = ({ volume }) => entries().filter((other) => other.volume.id !== volume.id);
  const sharing = (entry, among) => among.filter((other) => other.localPath === entry.localPath);
  const isMissing = async (path) => (await files.sizeOf(path)) === undefined;
  const describe = (entry) =>
    writeDescription(files, [...sharing(entry, othersThan(entry)), entry]);

  async function announceRelease(entry, next) {
    for (const hook of releaseHooks) await hook(entry, next);
  }

  /** Removes the files of `entry` that none of `keepers` uses. */
  async function release(entry, keepers) {
    const sharers = sharing(entry, keepers);
    // A full disk fails this write, so it comes before anything is removed.
    if (sharers.length > 0) await writeDescription(files, sharers);
    if (entry.indexPath && !keepers.some((other) => other.indexPath === entry.indexPath)) {
      await files.remove(entry.indexPath);
    }
    if (sharers.length > 0) return;
    await files.remove(entry.localPath);
    await files.remove(descriptionPath(entry.volume));
  }

  /** Moves verified partial files into place. `pdf` and `index` are each 'partial' or 'stored'. */
  async function shelve(job, { pdf, index, isWanted }) {
    if (!isWanted()) return;
    const previous = shelf.getState()[job.volume.id];
    const samePdf = holdsPdf(previous, job.volume);
    if (samePdf && !index) return;
    const volume = samePdf ? { ...previous.volume, index: job.volume.index } : job.volume;
    // Later than the entry that it replaces, even if the clock has been set back.
    const savedAt = Math.max(Date.now(), (previous?.savedAt ?? 0) + 1);
    const entry = shelfEntry({ book: job.book, volume }, { hasIndex: Boolean(index), savedAt });
    // A file that was in place may have gone since. The job then stays queued, and fetches it.
    if (pdf === 'stored' && (await isMissing(entry.localPath))) {
      if (samePdf) shelf.put(volume.id, undefined);
      return;
    }
    if (index === 'stored' && (await isMissing(entry.indexPath))) return;

    // From the description on, a launch would finish the update, so nothing may come after it.
    if (previous && !samePdf) await announceRelease(previous, entry);
    await describe(entry);
    if (pdf === 'partial') await files.move(partialPath(volume), pdfPath(volume));
    if (index === 'partial') await files.move(partialPath(volume.index), indexPath(volume.index));
    shelf.put(volume.id, entry);
    if (previous) await release(previous, entries());
  }

  async function unshelve(entry) {
    await release(entry, othersThan(entry));
    shelf.put(entry.volume.id, undefined);
  }

  async function remove(volumeId) {
    const entry = shelf.getState()[volumeId];
    if (!entry) return;
    // A full disk fails a hook, and deleting is the way out of a full disk.
    await announceRelease(entry).catch(() => {});
    await unshelve(entry);
  }

  const isDamaged = async (path, { sha256 }) =>
    (await isMissing(path)) || (await files.sha256Of(path)) !== sha256;

  /**
   * Moves the user's own file into place from `path`, and resolves to whether it is new. One that is
   * there already keeps its title, and is replaced only if it has been damaged.
   */
  async function shelveOwn(listing, path) {
    const previous = shelf.getState()[listing.volume.id];
    if (previous && !(await isDamaged(previous.localPath, previous.volume))) return false;
    const entry = shelfEntry(
      { ...listing, book: previous?.book ?? listing.book },
      { savedAt: Date.now() },
    );
    try {
      await describe(entry);
      await files.move(path, entry.localPath);
    } catch (error) {
      if (!previous) await release(entry, []);
      throw error;
    }
    shelf.put(entry.volume.id, entry);
    return !previous;
  }

  async function editOwn(volumeId, changes) {
    const entry = shelf.getState()[volumeId];
    if (!entry) return;
    const edited = { ...entry, book: { ...entry.book, ...changes } };
    await describe(edited);
    shelf.put(volumeId, edited);
  }

  /** Resolves to `{ part, users }` if the PDF or the index was damaged: it is gone from `users`. */
  async function removeDamaged(volumeId) {
    const entry = shelf.getState()[volumeId];
    // The sound pages of the user's own file are worth more than no file.
    if (!entry || isOwn(entry.volume)) return undefined;
    if (await isDamaged(entry.localPath, entry.volume)) {
      const users = sharing(entry, entries());
      for (const { volume } of users) await remove(volume.id);
      return { part: 'pdf', users };
    }
    if (!entry.indexPath || !(await isDamaged(entry.indexPath, entry.volume.index)))
      return undefined;
    const users = entries().filter((other) => other.indexPath === entry.indexPath);
    await files.remove(entry.indexPath);
    for (const user of users)
      shelf.put(user.volume.id, shelfEntry(user, { savedAt: user.savedAt }));
    return { part: 'index', users };
  }

  async function removeAll() {
    for (const entry of entries()) await unshelve(entry);
    for (const path of await files.list(BOOKS_FOLDER)) await files.remove(path);
  }

  async function setPageCount(volumeId, pageCount) {
    const entry = shelf.getState()[volumeId];
    if (!entry || entry.volume.pageCount === pageCount) return;
    shelf.put(volumeId, { ...entry, volume: { ...entry.volume, pageCount } });
  }

  async function reconcile(catalogBooks) {
    const records = shelf.getState();
    const { found, undescribed, replaced } = await surveyShelf(files, records, catalogBooks);
    for (const id of new Set([...Object.keys(records), ...found.keys()])) {
      // Another tab may have changed a record while the files were being read.
      const isCurrent = shelf.getState()[id] === records[id];
      if (isCurrent && found.get(id) !== records[id]) shelf.put(id, found.get(id));
    }
    for (const entry of replaced) await release(entry, entries());
    for (const entry of undescribed) await describe(entry);
  }

  return {
    shelve: inTurn(shelve),
    shelveOwn: inTurn(shelveOwn),
    editOwn: inTurn(editOwn),
    remove: inTurn(remove),
    removeDamaged: inTurn(removeDamaged),
    removeAll: inTurn(removeAll),
    setPageCount: inTurn(setPageCount),
    reconcile: inTurn(reconcile),
    /**
     * Has `hook(entry, next)` awaited while all the files of `entry` are still in place: before an
     * update to the verified `next`, which its rejection stops, or before a deletion. After a kill
     * it is called again. It holds the shelf's turn, so it must not await a change to the shelf.
     */
    beforeRelease(hook) {
      releaseHooks.add(hook);
      return () => releaseHooks.delete(hook);
    },
  };
}
