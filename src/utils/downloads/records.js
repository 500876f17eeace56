import * as v from 'valibot';
import { anyListingFields, bookSchema, volumeSchema } from '../library/catalog.js';
import { sumOf } from '../numbers.js';
import { CAUSES } from './errors.js';
import { filesOf, indexPath, pdfPath } from './paths.js';

/** A verified volume. `indexPath` is set once its index is stored too. */
export const shelfEntrySchema = v.pipe(
  v.object({
    ...anyListingFields,
    localPath: v.string(),
    indexPath: v.optional(v.string()),
    savedAt: v.number(),
  }),
  v.check(({ volume, localPath }) => localPath === pdfPath(volume)),
  v.check((entry) => !entry.indexPath || entry.indexPath === indexPath(entry.volume.index ?? {})),
);

/** A volume that the user has asked for. Its progress is the size of its partial file. */
export const jobSchema = v.object({
  book: bookSchema,
  volume: volumeSchema,
  state: v.picklist(['queued', 'paused', 'failed']),
  order: v.number(),
  error: v.optional(v.picklist(CAUSES)),
});

export const byOrder = (a, b) => a.order - b.order;

export const withoutVolumes = ({ volumes, ...book }) => book;

export const shelfEntry = ({ book, volume }, { hasIndex, savedAt }) => ({
  book,
  volume,
  localPath: pdfPath(volume),
  ...(hasIndex && { indexPath: indexPath(volume.index) }),
  savedAt,
});

export const holdsPdf = (entry, volume) => entry?.volume.sha256 === volume.sha256;

export const holdsAll = (entry, volume) =>
  holdsPdf(entry, volume) && (!volume.index || entry.indexPath === indexPath(volume.index));

/** The files of `volume` that the shelf's `entry` for it does not hold. */
export function lackedFiles(entry, volume) {
  if (!holdsPdf(entry, volume)) return filesOf(volume);
  return holdsAll(entry, volume) ? [] : [volume.index];
}

/** Whether two listings of a volume name the same files at the same addresses. */
export const namesSameFiles = (one, other) =>
  ['sha256', 'remoteKey', 'sizeBytes'].every(
    (field) => one[field] === other[field] && one.index?.[field] === other.index?.[field],
  );

/** The catalog's `{ book, volume }` for a shelf entry, if it has replaced that entry's PDF. */
export function updateOf(entry, listings) {
  const listing = listings.get(entry?.volume.id);
  return listing && !holdsPdf(entry, listing.volume) ? listing : undefined;
}

export const downloadBytes = (volume) => volume.sizeBytes + (volume.index?.sizeBytes ?? 0);

/** The space that shelf entries take. A file that two volumes share counts once. */
export function storedBytes(entries) {
  const sizes = new Map();
  for (const entry of entries) {
    sizes.set(entry.localPath, entry.volume.sizeBytes);
    if (entry.indexPath) sizes.set(entry.indexPath, entry.volume.index.sizeBytes);
  }
  return sumOf([...sizes.values()], Number);
}

/** The space that the partial files of `jobs` take, given each volume's `{ bytesDone }` by id. */
export function unfinishedBytes(jobs, shelf, progress) {
  const sizes = new Map();
  for (const { volume } of Object.values(jobs)) {
    const shelved = holdsPdf(shelf[volume.id], volume) ? volume.sizeBytes : 0;
    const bytes = (progress.get(volume.id)?.bytesDone ?? 0) - shelved;
    sizes.set(volume.sha256, Math.max(bytes, sizes.get(volume.sha256) ?? 0));
  }
  return sumOf([...sizes.values()], Number);
}
