import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { noteLinkJump } from '../../../store/readerJumps';
import { layoutOf, setZoom, usePaper } from '../../../store/readerPreferences';
import { setDocument, setPage, toggleBars } from '../../../store/readerSession';
import { readsRightToLeft } from '../../../utils/reader/direction';
import PdfView from '../../pdf/PdfView';
import { useReader, useSession } from '../session';

/** Joins the `PdfView` to the session. It selects no page, so a page turn never renders it. */
export default function Pages({ mode }) {
  const session = useSession();
  const paper = usePaper();
  const { book, localPath } = useReader((state) => state.stored);
  const [start] = useState(() => ({ page: session.getState().page, zoom: layoutOf(book.id).zoom }));
  const attach = useCallback((view) => session.setState({ view }), [session]);

  function tap() {
    if (!Keyboard.isVisible()) toggleBars(session);
    Keyboard.dismiss();
  }

  return (
    <PdfView
      ref={attach}
      localPath={localPath}
      initialPage={start.page}
      initialZoom={start.zoom}
      mode={mode}
      rtl={readsRightToLeft(book)}
      paper={paper}
      onLoad={(document) => setDocument(session, document)}
      onPageChange={(page) => setPage(session, page)}
      onZoomChange={(zoom) => setZoom(book.id, zoom)}
      onTap={tap}
      onWebLink={(webLink) => session.setState({ webLink })}
      onLinkJump={(fromPage) => noteLinkJump(session, fromPage)}
      onError={(failure) => session.setState({ failure })}
    />
  );
}
