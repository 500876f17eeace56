const CREATED_AT = Date.UTC(2027, 0, 1);

let lastId = 0;

const markWith = (fields) => ({
  id: ++lastId,
  note: '',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

/** The stored bookmarks of a catalog's `book` and `volume`. A mark needs only its `page`. */
export const bookmarksRecord = ({ book: { volumes, ...book }, volume }, marks) => ({
  book,
  volume,
  marks: marks.map((mark) => markWith({ sha256: volume.sha256, label: null, ...mark })),
  removed: [],
});

/** The stored bookmarks of the Quran. A mark needs its `surah`, `ayah` and `surahName`. */
export const ayahsRecord = (marks) => ({ marks: marks.map(markWith), removed: [] });

/** A catalog's `{ book, volume }` that no backend serves. */
export const unlistedVolume = (bookId, number = 1) => ({
  book: {
    id: bookId,
    title: `Title of ${bookId}`,
    author: 'An author',
    category: 'hadith',
    tradition: 'general',
    language: 'ar',
  },
  volume: {
    id: `${bookId}-${number}`,
    number,
    pageCount: 400,
    remoteKey: `${bookId}-${number}.pdf`,
    sizeBytes: 2_000_000,
    sha256: 'a'.repeat(64),
  },
});
