import { useState } from 'react';
import { useT } from '../../i18n';
import { saveNote } from '../../store/bookmarks';
import { closeNoteEditor, useNoteEditor } from '../../store/noteEditor';
import { ThemeContext, useColors } from '../../theme';
import { MAX_NOTE_LENGTH, noteLength } from '../../utils/bookmarks/record';
import FormDialog from '../FormDialog';
import TextField from '../TextField';
import usePlaceName from '../books/usePlaceName';

function NoteDialog({ volumeId, mark, onClose }) {
  const t = useT();
  const nameOf = usePlaceName();
  const [note, setNote] = useState(mark.note);
  const length = noteLength(note.trim());
  const excess = length - MAX_NOTE_LENGTH;

  function save() {
    saveNote({ volumeId, mark }, note);
    onClose();
  }

  return (
    <FormDialog
      title={nameOf(mark)}
      edited={note.trim() !== mark.note}
      save={{ testID: 'note-save', disabled: excess > 0, onPress: save }}
      onClose={onClose}
    >
      <TextField
        testID="note-field"
        autoFocus
        multiline
        label={t('bookmarks.note')}
        hint={t('bookmarks.noteLength', { length, max: MAX_NOTE_LENGTH })}
        error={excess > 0 && t('bookmarks.noteTooLong', { max: MAX_NOTE_LENGTH, excess })}
        value={note}
        onChangeText={setNote}
      />
    </FormDialog>
  );
}

/** The app mounts it once, above every screen, since a toast can offer a note anywhere. */
export default function NoteEditor() {
  const appColors = useColors();
  const { editing, colors } = useNoteEditor();
  if (!editing) return null;
  return (
    <ThemeContext value={colors ?? appColors}>
      <NoteDialog {...editing} onClose={closeNoteEditor} />
    </ThemeContext>
  );
}
