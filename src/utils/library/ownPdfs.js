// A PDF that the user added is a book of one volume. Both are named by its checksum, so the same
// file is always the same book, on any device. It has no `remoteKey`, so no download can name it.
import * as v from 'valibot';
import { wholeNumber } from '../wholeNumber.js';

/** PDFium takes a file's length as a 32-bit number. */
export const MAX_OWN_BYTES = 2_000_000_000;
export const MAX_TITLE_LENGTH = 200;
/** The Reader takes a book's direction from its language. */
export const DIRECTION_LANGUAGES = { rtl: 'ar', ltr: 'en' };

/** Its tradition and its category. */
export const OWN = 'own';
const OWN_ID = /^own-[0-9a-f]{64}$/;

/** Whether a book or a volume is the user's own. */
export const isOwn = (item) => OWN_ID.test(item?.id);

const id = v.pipe(v.string(), v.regex(OWN_ID));

export const ownBookSchema = v.object({
  id,
  title: v.pipe(v.string(), v.maxLength(MAX_TITLE_LENGTH)),
  author: v.literal(''),
  category: v.literal(OWN),
  tradition: v.literal(OWN),
  language: v.picklist(Object.values(DIRECTION_LANGUAGES)),
});

export const ownVolumeSchema = v.pipe(
  v.object({
    id,
    number: v.literal(1),
    pageCount: wholeNumber(0),
    sizeBytes: wholeNumber(0),
    sha256: v.string(),
  }),
  v.check((volume) => volume.id === `${OWN}-${volume.sha256}`),
);

/** One line, cut between characters. It is empty if `typed` has nothing to show. */
export const cleanTitle = (typed) =>
  typed
    .replace(/[\s\0-\x1f\x7f]+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[ \ud800-\udbff]$/, '');

/** The `{ book, volume }` of a file. Its `name`, or else the start of its checksum, is the title. */
export function describeOwnPdf({ name = '', sha256, sizeBytes, pageCount = 0 }) {
  const ownId = `${OWN}-${sha256}`;
  const title = cleanTitle(name.replace(/\.pdf$/i, '').replaceAll('_', ' '));
  return {
    book: {
      id: ownId,
      title: title || `PDF ${sha256.slice(0, 6)}`,
      author: '',
      category: OWN,
      tradition: OWN,
      language: DIRECTION_LANGUAGES.rtl,
    },
    volume: { id: ownId, number: 1, pageCount, sizeBytes, sha256 },
  };
}
