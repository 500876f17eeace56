import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { isLoaded, loadAsync } from 'expo-font';
import { startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useT } from '../../../i18n';
import { changeOfPages, loadPage, marksOf, rowsOf } from '../../../utils/reader/textPages';
import { placeOf } from '../../../utils/reader/textRows';
import { useEmitter } from '../../useEmitter';
import { createRuler } from './ruler';
import Scroller from './Scroller';
import { BOLD_FAMILY, kindOf } from './setting';
import TextRow from './TextRow';

/** The line at this depth, just clear of the top bar, is the one being read. */
const READING_LINE = 36;
/** A line that has gone this far past it can still be read, and so is still the one. */
const SLACK = 24;
/** A move shorter than this leaves the place where it landed. */
const NUDGE = 12;
/** A hit is shown this share of the view further down, after the words that lead to it. */
const LEAD_IN = 0.15;

/** Only headings need the bold face, so it loads once there is text to read. They can do without it. */
function useBoldFace() {
  const [hasBold, setHasBold] = useState(() => isLoaded(BOLD_FAMILY));
  useEffect(() => {
    if (hasBold) return;
    loadAsync(BOLD_FAMILY, Amiri_700Bold).then(
      () => setHasBold(true),
      () => {},
    );
  }, [hasBold]);
  return hasBold;
}

/**
 * The scrolling text round one `landing`, which is what `loadLanding` gives with its `source` and
 * its `look`. It adds and drops pages as the reader moves.
 */
export default function TextColumn({ landing, height, paper, highlights, emit }) {
  const t = useT();
  const hasBold = useBoldFace();
  const { source, look, spot } = landing;
  /** Null while only the landing's first rows are drawn. */
  const [pages, setPages] = useState(null);
  const [start, setStart] = useState({ y: 0, isExact: false });
  const [lineReports, setLineReports] = useState(0);
  const [stretch, setStretch] = useState(null);
  const [ruler] = useState(() =>
    createRuler({
      showsVowels: look.showsVowels,
      onLines: (row) => row === spot.row && setLineReports((count) => count + 1),
    }),
  );
  const rows = useMemo(() => (pages ? rowsOf(pages) : landing.firstRows), [pages, landing]);
  // The last line can be brought up to the reading line, clear of whatever floats below.
  const paddingBottom = height - READING_LINE - NUDGE;
  /** The view's top, measured from a row in it, so that it holds when rows come and go. */
  const view = useRef(null);

  useLayoutEffect(() => {
    if (view.current) return;
    const { y: line, isExact } = ruler.measure(spot);
    const y = line - READING_LINE - (landing.isHit ? Math.round(height * LEAD_IN) : 0);
    const depth = Math.max(0, y) - ruler.topOf(spot.row);
    if (isExact) view.current = { row: spot.row, depth, isAtLanding: true };
    setStart({ y: Math.max(0, y), isExact });
  }, [landing, spot, ruler, height, lineReports]);

  useEffect(() => {
    if (!start.isExact) return undefined;
    let isCurrent = true;
    // One page a frame, so that neither the first screen nor a scroll waits for spare ones.
    const frame = requestAnimationFrame(async () => {
      if (!pages) startTransition(() => setPages(landing.pages));
      if (!pages || !ruler.isLaidOut(rows.at(-1))) return;
      const top = ruler.topOf(view.current.row) + view.current.depth;
      const { pageCount } = source.index;
      const { add, keep } = changeOfPages(pages, { ...ruler, top, height, pageCount });
      if (keep) setPages(keep);
      if (!add) return;
      const page = await loadPage(source, add).catch(() => void emit('onError'));
      if (isCurrent && page) setPages(add < pages[0].page ? [page, ...pages] : [...pages, page]);
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frame);
    };
  }, [landing, pages, rows, source, ruler, height, start, stretch, emit]);

  // A scroll can be reported after a later render, so it goes to the newest handler.
  const emitHere = useEmitter({
    onScroll({ contentOffset: { y }, contentSize }) {
      if (!view.current || !ruler.isLaidOut(rows.at(-1))) return;
      // A phone may report a scroll from before the rows changed.
      if (Math.abs(ruler.bottomOf(rows.at(-1)) + paddingBottom - contentSize.height) > 2) return;
      const { row, depth, isAtLanding } = view.current;
      if (isAtLanding && Math.abs(y - ruler.topOf(row) - depth) < NUDGE) return;
      const read = ruler.spotAt(rows, y + READING_LINE - SLACK);
      view.current = { row: read.row, depth: y - ruler.topOf(read.row) };
      emit('onScroll', placeOf(read));
      setStretch(`${read.row.key} ${Math.floor(view.current.depth / height)}`);
    },
  });

  return (
    <Scroller
      testID="text-view"
      role="region"
      aria-label={t('reader.text')}
      startY={start.y}
      style={{ width: look.width }}
      contentContainerStyle={{ paddingTop: READING_LINE, paddingBottom }}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => emitHere('onScroll', nativeEvent)}
    >
      {rows.map((row) => (
        <TextRow
          key={row.key}
          row={row}
          marks={marksOf(row, highlights)}
          look={look}
          paper={paper}
          hasBold={hasBold && kindOf(row).isHeading}
          ruler={ruler}
          emit={emit}
        />
      ))}
    </Scroller>
  );
}
