import { useIsFocused } from '@react-navigation/native';
import { closeNoteEditor, useNoteEditor } from '../../store/noteEditor';
import NoteDialog from './NoteDialog';

/** Shows the note dialog in the screen's own colours. A screen with bookmarks mounts it once. */
export default function NoteEditor() {
  const isFocused = useIsFocused();
  const editing = useNoteEditor((state) => state.editing);
  return editing && isFocused ? <NoteDialog {...editing} onClose={closeNoteEditor} /> : null;
}
