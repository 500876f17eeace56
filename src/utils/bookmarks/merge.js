import { QURAN_ID } from '../library/catalog.js';
import { ImportRefusal } from './file.js';
import { changeRecord, EMPTY_RECORD, newMark } from './record.js';

/** Android gives the app 6 MB of records in all, and 2 MB for one. */
const ROOM_MEGABYTES = { all: 4, oneVolume: 1.5 };

const placeOf = ({ surah, ayah, sha256, page }) =>
  surah ? `${surah}:${ayah}` : `${sha256}:${page}`;

const wordingOf = (note) => note.normalize().replace(/\s+/g, ' ');

/**
 * The marks to save so that `marks` holds everything in `incoming`. A place keeps one bookmark for
 * each different note, and a bookmark with no note only while it has no other.
 */
function newsAmong(incoming, marks) {
  const places = new Map();
  const saved = new Map();

  function placeFor(mark) {
    if (!places.has(placeOf(mark))) places.set(placeOf(mark), new Map());
    return places.get(placeOf(mark));
  }

  marks.forEach((mark) => placeFor(mark).set(wordingOf(mark.note), mark));
  for (const bookmark of incoming) {
    const byNote = placeFor(bookmark);
    const wording = wordingOf(bookmark.note);
    if (wording ? byNote.has(wording) : byNote.size > 0) continue;
    const bare = byNote.get('');
    const mark = bare ? { ...bare, note: bookmark.note } : newMark(bookmark);
    byNote.delete('');
    byNote.set(wording, mark);
    saved.set(mark.id, mark);
  }
  return [...saved.values()];
}

const megabytesOf = (record) => new TextEncoder().encode(JSON.stringify(record)).length / 1e6;

function assertRoom(records) {
  const sizes = records.map(megabytesOf);
  const total = sizes.reduce((sum, size) => sum + size, 0);
  if (total > ROOM_MEGABYTES.all || sizes.some((size) => size > ROOM_MEGABYTES.oneVolume)) {
    throw new ImportRefusal('noRoom', ROOM_MEGABYTES);
  }
}

/**
 * Merges a file from `readBookmarksFile` into `records`, removing nothing. Gives the `changed`
 * records by id and the `count` of bookmarks that were added or gained a note.
 */
export function mergeBookmarks(records, { volumes, quran }, now) {
  const incoming = new Map([[QURAN_ID, { lists: [quran] }]]);
  for (const { bookmarks, ...source } of volumes) {
    const id = source.volume.id;
    if (!incoming.has(id)) incoming.set(id, { source, lists: [] });
    incoming.get(id).lists.push(bookmarks);
  }

  const existing = new Map(Object.entries(records));
  const changed = new Map();
  let count = 0;
  for (const [id, { source, lists }] of incoming) {
    const record = existing.get(id) ?? { ...source, ...EMPTY_RECORD };
    const saved = newsAmong(lists.flat(), record.marks);
    if (saved.length === 0) continue;
    changed.set(id, changeRecord(record, { saved }, now));
    count += saved.length;
  }
  if (count > 0) assertRoom([...new Map([...existing, ...changed]).values()]);
  return { changed, count };
}
