import { memo, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noteLinkJump } from '../../../store/reader/jumps';
import { layoutOf, setZoom, useMode, usePaper } from '../../../store/reader/preferences';
import {
  askAboutLink,
  attachView,
  failOpening,
  setDocument,
  setPage,
  toggleBars,
} from '../../../store/reader/session';
import { readsRightToLeft } from '../../../utils/reader/direction';
import PageRibbon from '../../bookmarks/PageRibbon';
import PdfView from '../../pdf/PdfView';
import { HEAD_HEIGHT } from '../look';
import { useReader, useSession } from '../session';

function CurrentRibbon() {
  const volume = useReader((state) => state.stored.volume);
  const page = useReader((state) => state.page);
  return <PageRibbon volume={volume} page={page} />;
}

/** Joins the `PdfView` to the session. It selects no page, so a page turn never renders it. */
function Pages({ mode }) {
  const session = useSession();
  const paper = usePaper();
  const { book, localPath } = useReader((state) => state.stored);
  const [start] = useState(() => ({ page: session.getState().page, zoom: layoutOf(book.id).zoom }));
  const attach = useCallback((view) => attachView(session, view), [session]);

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
      onWebLink={(webLink) => askAboutLink(session, webLink)}
      onLinkJump={(fromPage) => noteLinkJump(session, fromPage)}
      onError={(failure) => failOpening(session, failure)}
    />
  );
}

/** The page's frame. Its size follows the screen alone, never the bars or the keyboard. */
function PageSurface() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const mode = useMode(useReader((state) => state.stored.book.id));
  return (
    <View style={[styles.surface, { top: top + HEAD_HEIGHT, bottom, left, right }]}>
      <Pages key={mode} mode={mode} />
      <CurrentRibbon />
    </View>
  );
}

export default memo(PageSurface);

const styles = StyleSheet.create({
  surface: { position: 'absolute' },
});
