import { readRanges, readText } from '../services/files';
import { paced } from '../services/pace';
import { openIndex, remembering } from '../utils/volumeIndex/open';
import { useShelf } from './shelf';

/** An index of version 1 holds a volume's whole text, so only a few stay open. */
const KEPT_INDEXES = 4;

const openFile = remembering(async (name) => {
  const index = await openIndex({
    readRanges: (ranges) => readRanges(name, ranges),
    readText: () => readText(name),
    paced,
  });
  return { ...index, labels: await index.readLabels() };
}, KEPT_INDEXES);

/**
 * Resolves to the index of a downloaded volume, or to null if it has none that can be opened:
 * `{ version, pageCount, hasText, labels, contents(), blocksOf(page), anchors() }`.
 */
export async function openVolumeIndex(volumeId) {
  const name = useShelf.getState()[volumeId]?.indexPath;
  return name ? openFile(name).catch(() => null) : null;
}
