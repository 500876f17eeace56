import { useState } from 'react';
import { useT } from '../../i18n';
import { saveNote } from '../../store/bookmarks';
import { MAX_NOTE_LENGTH, noteLength } from '../../utils/bookmarks/record';
import { startsRightToLeft } from '../../utils/text/script';
import Dialog from '../Dialog';
import { useIsRtl } from '../Direction';
import TextField from '../TextField';
import usePlaceName from './usePlaceName';

export default function NoteDialog({ volumeId, mark, onClose }) {
  const t = useT();
  const nameOf = usePlaceName();
  const layoutIsRtl = useIsRtl();
  const [note, setNote] = useState(mark.note);
  const [isLeaving, setLeaving] = useState(false);
  const length = noteLength(note.trim());
  const excess = length - MAX_NOTE_LENGTH;
  const textIsRtl = note ? startsRightToLeft(note) : layoutIsRtl;

  function save() {
    saveNote(volumeId, mark, note);
    onClose();
  }
  const leave = () => (note.trim() === mark.note ? onClose() : setLeaving(true));
  const stay = () => setLeaving(false);

  // The question takes this dialog's place, as iOS shows only one at a time.
  if (isLeaving) {
    const answers = [
      { label: t('common.keepEditing'), kind: 'plain', onPress: stay },
      { label: t('common.discard'), kind: 'danger', onPress: onClose },
    ];
    return <Dialog title={t('common.discardTitle')} actions={answers} onClose={stay} />;
  }

  const actions = [
    { label: t('common.cancel'), kind: 'plain', onPress: leave },
    { testID: 'note-save', label: t('common.save'), disabled: excess > 0, onPress: save },
  ];
  return (
    <Dialog title={nameOf(mark)} actions={actions} onClose={leave}>
      <TextField
        testID="note-field"
        autoFocus
        multiline
        label={t('bookmarks.note')}
        hint={t('bookmarks.noteLength', { length, max: MAX_NOTE_LENGTH })}
        error={excess > 0 && t('bookmarks.noteTooLong', { max: MAX_NOTE_LENGTH, excess })}
        textAlign={textIsRtl ? 'right' : 'left'}
        value={note}
        onChangeText={setNote}
      />
    </Dialog>
  );
}
