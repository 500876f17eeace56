import { create } from 'zustand';
import { useBookmarks } from './bookmarks';

/** The bookmark whose note is being edited, as `{ volumeId, mark }`, and any `colors` for it. */
export const useNoteEditor = create(() => ({ editing: null, colors: null }));

/** The bookmark is looked up afresh, since a toast can offer a note after it has gained one. */
export function editNote(volumeId, markId) {
  const mark = useBookmarks.getState()[volumeId]?.marks.find(({ id }) => id === markId);
  if (mark) useNoteEditor.setState({ editing: { volumeId, mark } });
}

export const closeNoteEditor = () => useNoteEditor.setState({ editing: null });

/** Shows notes in `colors`, until the function that it returns is called. */
export function colorNotes(colors) {
  useNoteEditor.setState({ colors });
  return () => useNoteEditor.setState({ colors: null });
}
