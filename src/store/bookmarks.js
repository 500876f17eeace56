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

function change(volumeId, changes, source) {
  const record = { ...recordOf(volumeId), ...source };
  // An Undo or a note can come after all data has been cleared.
  if (!record.volume && volumeId !== QURAN_ID) return;
  useBookmarks.put(volumeId, changeRecord(record, changes, Date.now()));
}

function add(volumeId, place, source) {
  const mark = newMark({ ...place, note: '', createdAt: Date.now() });
  change(volumeId, { saved: [mark] }, source);
  return mark;
}

export function addPageBookmark({ book, volume, page, label }) {
  const place = { page, label: label ?? null, sha256: volume.sha256 };
  return add(volume.id, place, { book: withoutVolumes(book), volume });
}

export function saveNote(volumeId, mark, note) {
  change(volumeId, { saved: [{ ...mark, note: note.trim() }] });
}

const restore = ({ volumeId, mark }) => change(volumeId, { saved: [mark] });

const offerToRestore = (removals) =>
  offerUndo('bookmarks', removals, say('bookmarks.removed', { count: removals.length }), restore);

/** Undo restores every bookmark removed in a row, so a second removal costs no earlier note. */
export function removeBookmarks(volumeId, marks) {
  change(volumeId, { removed: marks });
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
