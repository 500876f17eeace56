import { findPrintedPages, nearestLabel } from '../utils/reader/place';
import { locate } from './references';
import { useShelf } from './shelf';
import { openVolumeIndex } from './volumeIndex';

const entryOf = (volume) => useShelf.getState()[volume.id];

async function absent(reading, nearest) {
  const other = { book: reading.book, ...nearest };
  return { status: 'absent', nearest: { reading: other, place: await placeOf(other) } };
}

async function letteredAnchor(volume, { hadith, letter }) {
  const anchors = await (await openVolumeIndex(volume.id)).anchors();
  return anchors.find(({ label }) => label?.split(', ').includes(hadith + letter));
}

async function placeOfReference(reading) {
  const { book, reference } = reading;
  const { letter, ...plain } = reference;
  const { volume, isExact, ...found } = await locate(book, plain);
  if (!isExact) return absent(reading, { reference: found.reference });
  if (!found.anchor) return { status: 'missing', volume };
  const anchor = letter ? await letteredAnchor(volume, reference) : found.anchor;
  if (!anchor) return absent(reading, { reference: plain });
  return { status: 'found', volume, anchor, link: { page: anchor.page, block: anchor.block } };
}

async function placeOfPage(reading) {
  const { volume, printed, page } = reading;
  const entry = entryOf(volume);
  if (!entry) return { status: 'missing', volume };
  if (printed === undefined) return { status: 'found', volume, link: page && { page } };
  if (entry.volume.index && !entry.indexPath) return { status: 'missing', volume };

  const labels = entry.indexPath ? (await openVolumeIndex(volume.id)).labels : [];
  const [first] = findPrintedPages(labels ?? [], String(printed), 1);
  if (first) return { status: 'found', volume, link: { page: first } };
  const label = nearestLabel(labels ?? [], String(printed))?.label;
  if (label) return absent(reading, { volume, printed: Number(label) });
  const inFile = { volume, page: Math.max(1, Math.min(printed, volume.pageCount || printed)) };
  return { ...(await absent(reading, inFile)), status: 'unpaged' };
}

/**
 * Where a reading (see utils/find/readings.js) is on this device, by its `status`:
 * - 'found': in `volume`, which the Reader opens with `link`;
 * - 'missing': in `volume` if anywhere, which has to be downloaded or updated;
 * - 'absent', or 'unpaged' for want of printed numbers: the `nearest` is `{ reading, place }`;
 * - 'failed': an index is damaged, and is being fetched again;
 * - 'none': the reading is of no place in a book.
 */
export async function placeOf(reading) {
  if (!reading.book || reading.problem) return { status: 'none' };
  const find = reading.reference ? placeOfReference : placeOfPage;
  return find(reading).catch(() => ({ status: 'failed' }));
}
