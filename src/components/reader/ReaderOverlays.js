import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { takeBackButton } from '../../services/backButton';
import { closeOverlay } from '../../store/readerSession';
import NoteEditor from '../bookmarks/NoteEditor';
import PrintedNumberDialog from './bars/PrintedNumberDialog';
import ReaderDrawer from './drawer/ReaderDrawer';
import { useReader, useSession } from './session';
import VolumeSwitcher from './volumes/VolumeSwitcher';
import WebLinkDialog from './page/WebLinkDialog';

/** The drawer and the dialogs. The back button closes whatever is open before it leaves the Reader. */
export default function ReaderOverlays() {
  const session = useSession();
  const overlay = useReader((state) => state.overlay);

  useFocusEffect(
    useCallback(
      () => (overlay ? takeBackButton(() => closeOverlay(session)) : undefined),
      [overlay, session],
    ),
  );

  return (
    <>
      {overlay === 'drawer' ? <ReaderDrawer /> : null}
      {overlay === 'volumes' ? <VolumeSwitcher /> : null}
      {overlay === 'numbering' ? <PrintedNumberDialog /> : null}
      <WebLinkDialog />
      <NoteEditor />
    </>
  );
}
