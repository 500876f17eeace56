import * as v from 'valibot';
import { anyListingFields, QURAN_ID, volumeSchema } from '../library/catalog.js';
import { wholeNumber } from '../wholeNumber.js';
import { lineSchema, passageSchema, wordingSchema } from './following.js';
import { MAX_NOTE_LENGTH, noteLength } from './record.js';

const FORMAT = 'islamic-prayer-library/bookmarks';
const VERSION = 1;
const REPLACEMENT_CHARACTER = '\ufffd';

export const MAX_FILE_MEGABYTES = 16;

/** A refusal to import. `reason` names a message, and `values` fill it in. */
export class ImportRefusal extends Error {
  constructor(reason, values) {
    super(`The bookmarks cannot be imported: ${reason}`);
    Object.assign(this, { reason, values });
  }
}

const name = v.pipe(v.string(), v.maxLength(200));
const fitsNote = v.check((note) => noteLength(note) <= MAX_NOTE_LENGTH);

const pageFields = {
  page: wholeNumber(1, 1e9),
  label: v.nullish(name, null),
  sha256: volumeSchema.entries.sha256,
  line: v.optional(lineSchema),
  passage: v.optional(passageSchema),
  wording: v.optional(wordingSchema),
};
const ayahFields = { surah: wholeNumber(1, 114), ayah: wholeNumber(1, 286), surahName: name };

const bookmarksOf = (placeFields) =>
  v.array(
    v.object({
      ...placeFields,
      note: v.pipe(v.nullish(v.string(), ''), v.trim(), fitsNote),
      createdAt: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.number()),
    }),
  );

const fileSchema = v.object({
  version: v.literal(VERSION),
  volumes: v.array(v.object({ ...anyListingFields, bookmarks: bookmarksOf(pageFields) })),
  quran: bookmarksOf(ayahFields),
});

const exported = (marks) =>
  marks.map(({ id, updatedAt, soughtIn, createdAt, ...fields }) => ({
    ...fields,
    createdAt: new Date(createdAt).toISOString(),
  }));

/** The text of the export file for the store's records. */
export function writeBookmarksFile({ [QURAN_ID]: quran, ...volumeRecords }) {
  const volumes = Object.values(volumeRecords)
    .filter(({ marks }) => marks.length > 0)
    .map(({ book, volume, marks }) => ({ book, volume, bookmarks: exported(marks) }));
  const file = { format: FORMAT, version: VERSION, volumes, quran: exported(quran?.marks ?? []) };
  // Written bare, this character would mean to the reader below that the encoding is wrong.
  return `${JSON.stringify(file, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

function parseJson(text) {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new ImportRefusal(text.includes(FORMAT) ? 'incomplete' : 'notBookmarks');
  }
}

/** Reads an export file as `{ volumes, quran }`, or throws an `ImportRefusal`. */
export function readBookmarksFile(text) {
  const file = parseJson(text);
  if (file?.format !== FORMAT || text.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportRefusal('notBookmarks');
  }
  if (file.version > VERSION) throw new ImportRefusal('newer');
  const { output, issues } = v.safeParse(fileSchema, file, { abortEarly: true });
  if (issues) throw new ImportRefusal('damaged', { where: v.getDotPath(issues[0]) });
  return output;
}
