import { isNumbered, withLatestNumbers } from '../utils/find/readings';
import { nearestAnchors, nearestVolumes } from '../utils/reader/anchors';
import { useCatalog } from './catalog';
import { useShelf } from './shelf';
import { openVolumeIndex } from './volumeIndex';

/** Whether a reference can be looked up in a shelf entry. An old file has to be updated first. */
export const holdsNumbers = (entry) => Boolean(entry?.indexPath) && isNumbered(entry.volume);

export const numberedBook = (book) => withLatestNumbers(book, useCatalog.getState().listings);

async function lookIn({ item: volume, ...byCatalog }, reference) {
  if (!holdsNumbers(useShelf.getState()[volume.id])) return { volume, ...byCatalog };
  const index = await openVolumeIndex(volume.id);
  const [{ item: anchor, ...byIndex }] = nearestAnchors(await index.anchors(), reference);
  return { volume, anchor, ...byIndex };
}

/**
 * Finds `{ hadith, series? }` or `{ ayah: [surah, ayah] }` in a book. Resolves to null if the book
 * has no such numbering, or else to `{ volume, anchor, isExact, reference }`. There is no `anchor`
 * while the volume's text is not downloaded, or is too old. Unless it `isExact`, `reference` is the
 * nearest one that the book has. Rejects if an index cannot be read.
 */
export async function locate(book, reference) {
  const found = await Promise.all(
    nearestVolumes(numberedBook(book), reference).map((candidate) => lookIn(candidate, reference)),
  );
  if (found.length === 0) return null;
  const [{ distance, ...best }] = found.sort(
    (a, b) => a.distance - b.distance || !a.anchor - !b.anchor,
  );
  return { ...best, isExact: distance === 0 };
}
