import {
  changeRecord,
  EMPTY_RECORD,
  newMark,
  reconcile,
  recordSchema,
} from '../utils/bookmarks/record';
import { withoutVolumes } from '../utils/downloads/records';
import { QURAN_ID } from '../utils/library/catalog';
import { createPersistedCollection } from './persistence/stores';
import { say } from './settings';
import { offerUndo, showToast, undoableItems } from './toast';

/** One record for each volume, and one for the Quran's ayat. */
export const useBookmarks = createPersistedCollection({
  name: 'bookmarks',
  schema: recordSchema,
  merge: reconcile,
});

const recordOf = (volumeId) => useBookmarks.getState()[volumeId] ?? EMPTY_RECORD;

export const marksIn = (volumeId) => recordOf(volumeId).marks;

/** Saves and removes marks, as `changeRecord` does. `source` replaces other fields of the record. */
export function changeBookmarks(volumeId, changes, source) {
  const record = { ...recordOf(volumeId), ...source };
  // An Undo or a note can come after all data has been cleared.
  if (!record.volume && volumeId !== QURAN_ID) return;
  useBookmarks.put(volumeId, changeRecord(record, changes, Date.now()));
}

function add(volumeId, place, source) {
  const mark = newMark({ ...place, note: '', createdAt: Date.now() });
  changeBookmarks(volumeId, { saved: [mark] }, source);
  return mark;
}

/** Has a volume's printed numbers taken afresh, for a bookmark that may have missed them. */
const UNLABELLED = { labelledBy: undefined };

/** Bookmarks a `page`, or with `line`, `passage` and `wording` marks a passage that starts on it. */
export function addBookmark({ book, volume, label, ...place }) {
  const source = { book: withoutVolumes(book), volume, ...(!label && UNLABELLED) };
  return add(volume.id, { ...place, label: label ?? null, sha256: volume.sha256 }, source);
}

/** A bookmark as it is now, `{ volumeId, mark }`: an update may have moved it to another volume. */
export function findBookmark(markId) {
  for (const [volumeId, { marks }] of Object.entries(useBookmarks.getState())) {
    const mark = marks.find(({ id }) => id === markId);
    if (mark) return { volumeId, mark };
  }
  return undefined;
}

export function saveNote(editing, note) {
  const { volumeId, mark } = findBookmark(editing.mark.id) ?? editing;
  changeBookmarks(volumeId, { saved: [{ ...mark, note: note.trim() }] });
}

const restore = ({ volumeId, mark }) =>
  changeBookmarks(volumeId, { saved: [mark] }, mark.page && UNLABELLED);

const offerToRestore = (removals) =>
  offerUndo('bookmarks', removals, say('bookmarks.removed', { count: removals.length }), restore);

/** Undo restores every bookmark removed in a row, so a second removal costs no earlier note. */
export function removeBookmarks(volumeId, marks) {
  changeBookmarks(volumeId, { removed: marks });
  offerToRestore([...undoableItems('bookmarks'), ...marks.map((mark) => ({ volumeId, mark }))]);
}

/** Brings back a just-removed bookmark that `isHere`, so that marking it again costs no note. */
export function restoreJustRemoved(volumeId, isHere) {
  const removals = undoableItems('bookmarks');
  const here = removals.filter((removal) => removal.volumeId === volumeId && isHere(removal.mark));
  if (here.length === 0) return false;
  here.forEach(restore);
  offerToRestore(removals.filter((removal) => !here.includes(removal)));
  showToast(say('bookmarks.restored'));
  return true;
}

export const hasBookmarks = (records = useBookmarks.getState()) =>
  Object.values(records).some(({ marks }) => marks.length > 0);

export const useHasBookmarks = () => useBookmarks(hasBookmarks);

const isAyah = (surah, ayah) => (mark) => mark.surah === surah && mark.ayah === ayah;

export const useAyahBookmarked = (surah, ayah) =>
  useBookmarks((records) => records[QURAN_ID]?.marks.some(isAyah(surah, ayah)) ?? false);

export function toggleAyahBookmark({ surah, ayah, surahName }) {
  const marks = recordOf(QURAN_ID).marks.filter(isAyah(surah, ayah));
  if (marks.length > 0) removeBookmarks(QURAN_ID, marks);
  else if (!restoreJustRemoved(QURAN_ID, isAyah(surah, ayah))) {
    add(QURAN_ID, { surah, ayah, surahName });
    showToast(say('bookmarks.ayahAdded', { surah, ayah }));
  }
}
