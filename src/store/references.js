import { nearestAnchors, nearestVolumes } from '../utils/reader/anchors';
import { useShelf } from './shelf';
import { openVolumeIndex } from './volumeIndex';

async function lookIn({ item: volume, ...byCatalog }, reference) {
  if (!useShelf.getState()[volume.id]?.indexPath) return { volume, ...byCatalog };
  const index = await openVolumeIndex(volume.id);
  const [{ item: anchor, ...byIndex }] = nearestAnchors(await index.anchors(), reference);
  return { volume, anchor, ...byIndex };
}

/**
 * Finds `{ hadith, series? }` or `{ ayah: [surah, ayah] }` in a book. Resolves to null if the book
 * has no such numbering, or else to `{ volume, anchor, isExact, reference }`. There is no `anchor`
 * while the volume's text is not downloaded. Unless it `isExact`, `reference` is the nearest one
 * that the book has. Rejects if an index cannot be read.
 */
export async function locate(book, reference) {
  const found = await Promise.all(
    nearestVolumes(book, reference).map((candidate) => lookIn(candidate, reference)),
  );
  if (found.length === 0) return null;
  const [{ distance, ...best }] = found.sort(
    (a, b) => a.distance - b.distance || !a.anchor - !b.anchor,
  );
  return { ...best, isExact: distance === 0 };
}
