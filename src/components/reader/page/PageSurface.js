import { memo, useCallback, useEffect, useState } from 'react';
import { Animated, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../../i18n';
import { noteLinkJump, turnPage } from '../../../store/reader/jumps';
import {
  layoutOf,
  setSlide,
  setZoom,
  useIsZoomed,
  useMode,
  usePaper,
  useSlide,
  useTrim,
} from '../../../store/reader/preferences';
import { quoteBlock } from '../../../store/reader/quote';
import {
  askAboutLink,
  attachView,
  failOpening,
  failText,
  followText,
  followView,
  setDocument,
  toggleBars,
} from '../../../store/reader/session';
import { showToast } from '../../../store/toast';
import { space } from '../../../theme';
import { PAPERS } from '../../../theme/papers';
import { clearanceOf } from '../../../utils/reader/clearance';
import { readsRightToLeft } from '../../../utils/reader/direction';
import PageRibbon from '../../bookmarks/PageRibbon';
import { keptWidth } from '../../pdf/limits';
import { useMarkedSpans } from '../../bookmarks/useVolumeMarks';
import PdfView from '../../pdf/PdfView';
import { HEAD_HEIGHT } from '../look';
import { useReader, useSession, useShownView } from '../session';
import TextView from '../text/TextView';
import PageEdges, { edgeAt } from './PageEdges';

const SLIDE = { duration: 180, useNativeDriver: Platform.OS !== 'web' };

/** What both views need: to be the session's view, and to hide the keyboard or the bars on a tap. */
function useViewProps() {
  const session = useSession();
  return {
    ref: useCallback((view) => attachView(session, view), [session]),
    paper: usePaper(),
    onTap() {
      if (!Keyboard.isVisible()) toggleBars(session);
      Keyboard.dismiss();
    },
  };
}

/** Joins the `PdfView` to the session. Unless it is trimmed, a page turn never renders it. */
function Pages({ frame, mode }) {
  const session = useSession();
  const { book, localPath } = useReader((state) => state.stored);
  const [start] = useState(() => ({ page: session.getState().page, zoom: layoutOf(book.id).zoom }));
  const viewProps = useViewProps();
  const trim = useTrim(book.id) / 100;
  const facing = useReader((state) => (trim > 0 && state.page % 2 === 1 ? 'odd' : 'even'));
  const slide = useSlide(book.id, facing);
  const isZoomed = useIsZoomed(book.id);
  // Otherwise a sideways drag turns or pans the page.
  const canSlide = mode === 'scroll' && !isZoomed;
  const rtl = readsRightToLeft(book);
  const turn = (side) => turnPage(session, rtl ? -side : side);

  function tap(side) {
    const isCovered = session.getState().overlay || Keyboard.isVisible();
    if (side && mode === 'paged' && !isCovered) turn(side);
    else viewProps.onTap();
  }

  return (
    <>
      <ClearOfBars frame={{ ...frame, width: frame.width / keptWidth(trim) }} mode={mode}>
        <PdfView
          {...viewProps}
          localPath={localPath}
          initialPage={start.page}
          initialZoom={start.zoom}
          mode={mode}
          rtl={rtl}
          trim={trim}
          slide={slide}
          onSlide={canSlide ? (dragged) => setSlide(book.id, facing, dragged) : undefined}
          onTap={({ x }) => tap(edgeAt(x))}
          onLoad={(document) => setDocument(session, document)}
          onPageChange={(page) => followView(session, page)}
          onZoomChange={(zoom) => setZoom(book.id, zoom)}
          onWebLink={(webLink) => askAboutLink(session, webLink)}
          onLinkJump={(fromPage) => noteLinkJump(session, fromPage)}
          onError={(failure) => failOpening(session, failure)}
        />
      </ClearOfBars>
      {/* A zoomed page is dragged from anywhere, so there the view reports the edges' taps. */}
      {mode === 'paged' && !isZoomed ? <PageEdges onTap={tap} onSwipe={turn} /> : null}
    </>
  );
}

/** Joins the `TextView` to the session. */
function ReflowedText({ frame }) {
  const t = useT();
  const session = useSession();
  const book = useReader((state) => state.stored.book);
  const index = useReader((state) => state.index);
  const query = useReader((state) => state.query);
  const highlights = useMarkedSpans(useReader((state) => state.stored.volume));
  const [start] = useState(() => {
    const { page, line, visit } = session.getState();
    return { page, line, seeksHit: Boolean(visit?.isHit) };
  });

  function fail() {
    failText(session);
    showToast(t('reader.text.failed'));
  }

  return (
    <TextView
      {...useViewProps()}
      index={index}
      book={book}
      width={frame.width}
      height={frame.height}
      start={start}
      query={query}
      onPlace={(place) => followText(session, place)}
      highlights={highlights}
      onHold={({ parts: [{ page, block }] }) => quoteBlock(session, { page, block })}
      onError={fail}
    />
  );
}

/** Moves the PDF, without resizing it, where the bars would cover lines that it cannot scroll clear. */
function ClearOfBars({ frame, mode, children }) {
  const insets = useSafeAreaInsets();
  const backgroundColor = PAPERS[usePaper()].surround;
  const select = ({ barsShown, covers, page, pageCount }) =>
    clearanceOf({
      ...frame,
      coveredTop: barsShown ? covers.topBar - insets.top - HEAD_HEIGHT : 0,
      coveredBottom: barsShown
        ? (covers.cards && covers.cards + space.sm) + covers.bottomBar - insets.bottom
        : 0,
      isPaged: mode === 'paged',
      page,
      pageCount,
    });
  const shift = useReader((state) => select(state).shift);
  const size = useReader((state) => select(state).scale);
  const [[translateY, scale]] = useState(() => [new Animated.Value(0), new Animated.Value(1)]);

  useEffect(() => {
    const slide = Animated.parallel([
      Animated.timing(translateY, { ...SLIDE, toValue: shift }),
      Animated.timing(scale, { ...SLIDE, toValue: size }),
    ]);
    slide.start();
    return () => slide.stop();
  }, [translateY, scale, shift, size]);

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <Animated.View style={[styles.fill, { transform: [{ translateY }, { scale }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

function CurrentRibbon() {
  const volume = useReader((state) => state.stored.volume);
  const page = useReader((state) => state.page);
  return <PageRibbon volume={volume} page={page} />;
}

/** The page's frame. Its size follows the screen alone, never the bars or the keyboard. */
function PageSurface() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const frame = { width: width - left - right, height: height - top - HEAD_HEIGHT - bottom };
  const mode = useMode(useReader((state) => state.stored.book.id));
  const view = useShownView();
  return (
    <View style={[styles.surface, { top: top + HEAD_HEIGHT, bottom, left, right }]}>
      {view === 'text' ? <ReflowedText frame={frame} /> : null}
      {view === 'pdf' ? <Pages key={mode} frame={frame} mode={mode} /> : null}
      <CurrentRibbon />
    </View>
  );
}

export default memo(PageSurface);

const styles = StyleSheet.create({ surface: { position: 'absolute' }, fill: { flex: 1 } });
