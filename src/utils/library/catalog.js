import * as v from 'valibot';
import { wholeNumber } from '../wholeNumber.js';
import { isOwn, ownBookSchema, ownVolumeSchema } from './ownPdfs.js';

export const CATEGORIES = ['tafseer', 'hadith', 'history', 'seerah', 'rijal'];
export const TRADITIONS = ['shia', 'sunni', 'general'];
export const MAX_CATALOG_BYTES = 8_000_000;

/** Bookmarks of ayat are kept under this volume id, so no catalog may use it. */
export const QURAN_ID = 'quran';
/** Control characters, and halves of surrogate pairs, which no URL can hold. */
const UNPRINTABLE = /[\0-\x1f\x7f\ud800-\udfff]/u;

const text = (max) => v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(max));
const keyword = (schema) => v.pipe(v.string(), v.trim(), v.toLowerCase(), schema);
const count = (min) =>
  v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]),
    wholeNumber(min),
  );
const printable = (max) =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(max),
    v.check((value) => !UNPRINTABLE.test(value)),
  );
/** A bad value in an optional field costs that field, not its book. */
const extra = (schema) => v.optional(v.fallback(v.optional(schema), undefined));

const id = v.pipe(
  v.union([printable(200), v.pipe(count(0), v.transform(String))]),
  v.check((value) => !isOwn({ id: value }), 'This id is kept for the PDFs that users add'),
);

const staysInFolder = (remoteKey) =>
  !remoteKey.includes('\\') && remoteKey.split('/').every((part) => !/^\.{0,2}$/.test(part));

const remoteFile = {
  remoteKey: v.pipe(printable(1000), v.check(staysInFolder)),
  sizeBytes: count(1),
  sha256: keyword(v.regex(/^[0-9a-f]{64}$/)),
};

const ayah = v.tuple([count(1), count(1)]);

export const volumeSchema = v.object({
  id: v.pipe(id, v.notValue(QURAN_ID)),
  number: count(0),
  pageCount: count(0),
  ...remoteFile,
  index: extra(v.object(remoteFile)),
  numbers: extra(
    v.array(v.object({ series: v.optional(text(100)), from: count(0), to: count(0) })),
  ),
  ayat: extra(v.object({ from: ayah, to: ayah })),
});

/** A book without its volumes. */
export const bookSchema = v.object({
  id,
  title: text(1000),
  author: v.pipe(v.string(), v.trim(), v.maxLength(1000)),
  category: keyword(v.picklist(CATEGORIES)),
  tradition: keyword(v.picklist(TRADITIONS)),
  language: text(100),
  titleArabic: extra(text(1000)),
  authorArabic: extra(text(1000)),
  otherNames: extra(v.array(text(1000))),
  died: extra(count(1)),
  edition: extra(text(2000)),
  credit: extra(text(2000)),
  licence: extra(text(2000)),
});

/** The fields of a record that names a volume, whether a catalog's or the user's own. */
export const anyListingFields = {
  book: v.lazy((book) => (isOwn(book) ? ownBookSchema : bookSchema)),
  volume: v.lazy((volume) => (isOwn(volume) ? ownVolumeSchema : volumeSchema)),
};

export const byNumber = (a, b) => a.number - b.number;

function parseVolumes(entries, bookId, takenIds) {
  const volumes = [];
  for (const entry of entries) {
    const { success, output } = v.safeParse(volumeSchema, entry, { abortEarly: true });
    if (!success || takenIds.has(output.id)) continue;
    takenIds.add(output.id);
    volumes.push({ ...output, bookId });
  }
  return volumes.sort(byNumber);
}

/**
 * The usable books of a catalog. A bad or repeated book or volume is skipped. Throws if the
 * document is no catalog at all, so that it never replaces a good copy.
 */
export function parseCatalog(document) {
  if (!Array.isArray(document)) throw new TypeError('A catalog is an array of books');
  const books = new Map();
  const volumeIds = new Set();
  for (const entry of document) {
    if (!Array.isArray(entry?.volumes)) continue;
    const { success, output: book } = v.safeParse(bookSchema, entry, { abortEarly: true });
    if (!success || books.has(book.id)) continue;
    const volumes = parseVolumes(entry.volumes, book.id, volumeIds);
    if (volumes.length > 0) books.set(book.id, { ...book, volumes });
  }
  if (document.length > 0 && books.size === 0) throw new TypeError('No book is usable');
  return [...books.values()];
}

/** The backend's path for a volume or an index. Every character of the key stays a file name's. */
export const remotePath = ({ remoteKey }) =>
  `/volumes/${remoteKey.split('/').map(encodeURIComponent).join('/')}`;
