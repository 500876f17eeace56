import { create } from 'zustand';

/** The bookmark whose note is being edited, as `{ volumeId, mark }`. */
export const useNoteEditor = create(() => ({ editing: null }));

export const editNote = (volumeId, mark) => useNoteEditor.setState({ editing: { volumeId, mark } });

export const closeNoteEditor = () => useNoteEditor.setState({ editing: null });
