import * as v from 'valibot';
import {
  BOOKS_FOLDER,
  descriptionPath,
  indexPath,
  namesIn,
  pdfPath,
} from '../../utils/downloads/paths.js';
import { shelfEntry, shelfEntrySchema, withoutVolumes } from '../../utils/downloads/records.js';
import { describeOwnPdf, isOwn } from '../../utils/library/ownPdfs.js';
import { decodeRecord, encodeRecord } from '../../utils/storage/record.js';

/** Beside each PDF lies a copy of the shelf entries that use it, from which they can be rebuilt. */
const schema = v.array(shelfEntrySchema);

export const writeDescription = (files, entries) =>
  files.writeText(descriptionPath(entries[0].volume), encodeRecord(schema, entries));

/** The entries in the description of a PDF: none if it is missing or damaged. */
const readDescription = (files, volume) =>
  files.readText(descriptionPath(volume)).then(
    (text) => decodeRecord(schema, text) ?? [],
    () => [],
  );

async function sizesOfBooks(files) {
  const paths = await files.list(BOOKS_FOLDER);
  return new Map(await Promise.all(paths.map(async (path) => [path, await files.sizeOf(path)])));
}

async function describedEntries(files, paths) {
  const volumes = paths.flatMap((path) => namesIn(path) ?? []);
  return (await Promise.all(volumes.map((volume) => readDescription(files, volume)))).flat();
}

/** Entries for the PDFs that have lost both record and description, but that the catalog knows. */
const catalogEntries = (books, isUnclaimed) =>
  books.flatMap((book) =>
    book.volumes
      .filter((volume) => isUnclaimed(pdfPath(volume)))
      .map((volume) =>
        shelfEntry(
          { book: withoutVolumes(book), volume },
          { hasIndex: Boolean(volume.index), savedAt: 0 },
        ),
      ),
  );

/** The same for the user's own PDFs, which then lose only their title and direction. */
const ownEntries = (sizes, isUnclaimed) =>
  [...sizes]
    .filter(([path]) => isOwn(namesIn(path)) && isUnclaimed(path))
    .map(([path, sizeBytes]) =>
      shelfEntry(describeOwnPdf({ ...namesIn(path), sizeBytes }), { savedAt: 0 }),
    );

/**
 * Works out the shelf from the files, and changes nothing. `found` maps each volume's id to its
 * entry, `undescribed` lists those without a description, and `replaced` the old entries of updates
 * that a kill interrupted. Only verified files enter the folder, so their size is check enough.
 */
export async function surveyShelf(files, records, catalogBooks) {
  const sizes = await sizesOfBooks(files);
  const described = await describedEntries(files, [...sizes.keys()]);
  const known = [...Object.values(records), ...described];
  const claimed = new Set(known.map(({ localPath }) => localPath));
  const isUnclaimed = (path) => sizes.has(path) && !claimed.has(path);
  const adopted = [...catalogEntries(catalogBooks, isUnclaimed), ...ownEntries(sizes, isUnclaimed)];
  // What is left of the user's own file stays in their sight, since nothing could replace it.
  const intact = [...known, ...adopted].filter(({ localPath, volume }) =>
    isOwn(volume) ? sizes.has(localPath) : sizes.get(localPath) === volume.sizeBytes,
  );

  const found = new Map();
  for (const entry of intact) {
    const { id, index } = entry.volume;
    if (found.get(id)?.savedAt >= entry.savedAt) continue;
    const lostIndex = entry.indexPath && sizes.get(indexPath(index)) !== index.sizeBytes;
    found.set(id, lostIndex ? shelfEntry(entry, { savedAt: entry.savedAt }) : entry);
  }

  const isFound = ({ volume, localPath }) => found.get(volume.id)?.localPath === localPath;
  const describedIds = new Set(described.filter(isFound).map(({ volume }) => volume.id));
  return {
    found,
    undescribed: [...found.values()].filter(({ volume }) => !describedIds.has(volume.id)),
    replaced: intact.filter((entry) => !isFound(entry) && !adopted.includes(entry)),
  };
}
