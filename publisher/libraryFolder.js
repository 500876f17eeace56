import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { anchorsOf } from '../src/utils/volumeIndex/blocks.js';
import { encodeIndex, withBlocks } from '../src/utils/volumeIndex/encode.js';
import { isHalfWritten, sha256Of, writeAtomically } from './files.js';

export { readCatalog } from '../server/libraryFiles.js';

const PUBLISHED_NAME = /-\d+\.[0-9a-f]{12}\.(pdf|index|json)$/;

export const volumeFile = (libraryDir, remoteKey) => path.join(libraryDir, 'volumes', remoteKey);

/** A file is named after its content, so no catalog or cache ever points at changed bytes. */
async function storeFile(libraryDir, volumeId, extension, bytes) {
  const sha256 = sha256Of(bytes);
  const remoteKey = `${volumeId}.${sha256.slice(0, 12)}.${extension}`;
  await writeAtomically(volumeFile(libraryDir, remoteKey), bytes);
  return { remoteKey, sizeBytes: bytes.length, sha256 };
}

/** A volume of Muslim repeats a few numbers of the volumes before it, and not those between. */
const LARGEST_GAP = 50;

function spansOf(numbers) {
  const bySeries = new Map(numbers.map(({ series }) => [series, []]));
  for (const { series, from, to } of numbers.toSorted((a, b) => a.from - b.from)) {
    const spans = bySeries.get(series);
    const last = spans.at(-1);
    if (last && from - last.to <= LARGEST_GAP) last.to = Math.max(last.to, to);
    else spans.push({ ...(series && { series }), from, to });
  }
  return [...bySeries.values()].flat();
}

/** The spans of each series of numbers, and that of the ayat, that a volume's anchors reach. */
export function reachOf(anchors) {
  const ofType = (type) => anchors.filter((anchor) => anchor.type === type);
  const numbers = spansOf(ofType('number'));
  const ayat = ofType('ayah')
    .flatMap(({ surah, from, to }) => [from, to].map((ayah) => [surah, ayah]))
    .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return {
    ...(numbers.length > 0 && { numbers }),
    ...(ayat.length > 0 && { ayat: { from: ayat[0], to: ayat.at(-1) } }),
  };
}

/** Stores a volume's PDF and `index` (see `encodeIndex`), and resolves to its catalog entry. */
export async function storeVolume(libraryDir, { bookId, number, pdf, index }) {
  const id = `${bookId}-${number}`;
  return {
    id,
    bookId,
    number,
    ...(await storeFile(libraryDir, id, 'pdf', pdf)),
    pageCount: index.pages.length,
    index: await storeFile(libraryDir, id, 'index', encodeIndex(index)),
    ...reachOf(anchorsOf(withBlocks(index.pages))),
  };
}

/** The `{ remoteKey, sizeBytes, sha256 }` of every file of a book. */
export const filesOf = (book) =>
  book.volumes.flatMap((volume) => (volume.index ? [volume, volume.index] : [volume]));

export const writeCatalog = (libraryDir, books) =>
  writeAtomically(path.join(libraryDir, 'catalog.json'), JSON.stringify(books));

/**
 * Deletes half-written files, and the published files of `bookIds` that none of the books in `kept`
 * names. Any other file is the operator's.
 */
export async function deleteUnusedFiles(libraryDir, bookIds, kept) {
  const used = new Set(kept.flatMap(filesOf).map((file) => file.remoteKey));
  const isUnused = (name) =>
    PUBLISHED_NAME.test(name) && bookIds.has(name.replace(PUBLISHED_NAME, '')) && !used.has(name);
  for (const part of ['', 'volumes', '.receipts', '.starter']) {
    const folder = path.join(libraryDir, part);
    for (const name of existsSync(folder) ? await readdir(folder) : []) {
      if (isHalfWritten(name) || (part === 'volumes' && isUnused(name))) {
        await rm(path.join(folder, name));
      }
    }
  }
}
