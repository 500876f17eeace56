import { QURAN_ID } from '../library/catalog.js';
import { ImportRefusal } from './file.js';
import { changeRecord, EMPTY_RECORD, newMark, ROOM_MEGABYTES, roomIn } from './record.js';

const placeOf = ({ surah, ayah, sha256, page, passage }) =>
  surah ? `${surah}:${ayah}` : `${sha256}:${page}:${passage?.words ?? ''}`;

const plainNote = (note) => note.normalize().replace(/\s+/g, ' ');

/** Whether a bookmark is one of `records` as it was in another file. Its time of making tells. */
function knownFromOtherFiles(records) {
  const byTime = new Map();
  for (const { book, marks } of Object.values(records)) {
    for (const mark of marks) {
      const key = `${book?.id} ${mark.createdAt}`;
      if (!byTime.has(key)) byTime.set(key, new Map());
      byTime
        .get(key)
        .set(mark.sha256, (byTime.get(key).get(mark.sha256) ?? new Set()).add(mark.note));
    }
  }
  return (book, { createdAt, sha256, note }) =>
    [...(byTime.get(`${book.id} ${createdAt}`) ?? [])].some(
      ([file, notes]) => file !== sha256 && (!note || notes.has(note)),
    );
}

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

  marks.forEach((mark) => placeFor(mark).set(plainNote(mark.note), mark));
  for (const bookmark of incoming) {
    const byNote = placeFor(bookmark);
    const note = plainNote(bookmark.note);
    if (note ? byNote.has(note) : byNote.size > 0) continue;
    const bare = byNote.get('');
    const mark = bare ? { ...bare, note: bookmark.note } : newMark(bookmark);
    byNote.delete('');
    byNote.set(note, mark);
    saved.set(mark.id, mark);
  }
  return [...saved.values()];
}

function assertRoom(records) {
  const { all, each } = roomIn(records);
  if (Math.min(all, ...each.values()) < 0) throw new ImportRefusal('noRoom', ROOM_MEGABYTES);
}

/**
 * Merges a file from `readBookmarksFile` into `records`, removing nothing. Gives the `changed`
 * records by id and the `count` of bookmarks that were added or gained a note.
 */
export function mergeBookmarks(records, { volumes, quran }, now) {
  const incoming = new Map([[QURAN_ID, { lists: [quran] }]]);
  const isKnown = knownFromOtherFiles(records);
  for (const { bookmarks, ...source } of volumes) {
    const id = source.volume.id;
    if (!incoming.has(id)) incoming.set(id, { source, lists: [] });
    incoming.get(id).lists.push(bookmarks.filter((mark) => !isKnown(source.book, mark)));
  }

  const existing = new Map(Object.entries(records));
  const changed = new Map();
  let count = 0;
  for (const [id, { source, lists }] of incoming) {
    const record = existing.get(id) ?? { ...source, ...EMPTY_RECORD };
    const saved = newsAmong(lists.flat(), record.marks);
    if (saved.length === 0) continue;
    const { labelledBy, ...unlabelled } = record;
    changed.set(id, changeRecord(unlabelled, { saved }, now));
    count += saved.length;
  }
  if (count > 0) assertRoom(Object.fromEntries([...existing, ...changed]));
  return { changed, count };
}
