import { create } from 'zustand';
import { useBookmarks } from './bookmarks';

/** The bookmark whose note is being edited, as `{ volumeId, mark }`. */
export const useNoteEditor = create(() => ({ editing: null }));

/** The bookmark is looked up afresh, since a toast can offer a note after it has gained one. */
export function editNote(volumeId, markId) {
  const mark = useBookmarks.getState()[volumeId]?.marks.find(({ id }) => id === markId);
  if (mark) useNoteEditor.setState({ editing: { volumeId, mark } });
}

export const closeNoteEditor = () => useNoteEditor.setState({ editing: null });
