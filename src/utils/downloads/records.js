import * as v from 'valibot';
import { bookSchema, volumeSchema } from '../library/catalog.js';
import { sumOf } from '../numbers.js';
import { CAUSES } from './errors.js';
import { indexPath, pdfPath } from './paths.js';

/** A verified volume. `indexPath` is set once its index is stored too. */
export const shelfEntrySchema = v.pipe(
  v.object({
    book: bookSchema,
    volume: volumeSchema,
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
