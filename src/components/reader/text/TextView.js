import { memo, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTextLook } from '../../../store/reader/preferences';
import { ThemeContext } from '../../../theme';
import { PAPERS } from '../../../theme/papers';
import { readsRightToLeft } from '../../../utils/reader/direction';
import { loadLanding } from '../../../utils/reader/textPages';
import { parseQuery } from '../../../utils/search/query';
import Direction from '../../Direction';
import { useEmitter } from '../../useEmitter';
import { paletteOn } from '../look';
import { screenfulOf } from './setting';
import TextColumn from './TextColumn';

const NO_HIGHLIGHTS = [];

/** Memoised, so that a column is not drawn again just before a jump or a new look replaces it. */
const Sheet = memo(function Sheet({ landing, paper, ...columnProps }) {
  const colors = paletteOn(paper);
  return (
    <ThemeContext value={colors}>
      <Direction
        rtl={readsRightToLeft(landing.look.book)}
        style={[styles.frame, { borderColor: colors.border }]}
      >
        <TextColumn key={landing.key} landing={landing} paper={PAPERS[paper]} {...columnProps} />
      </Direction>
    </ThemeContext>
  );
});

/**
 * Reflows the pages of an open `index` in a frame of `width` by `height`, from `start`:
 * `{ page, line?, seeksHit? }`. Its ref has `goToPage(page, { line?, query? })`, where a query with no
 * line goes to the first hit. The words of `query` are marked, and so are the `highlights`,
 * `{ start, end }` places. It calls `onPlace({ page, block, offset })` with the line being
 * read, `onTap(row)`, `onHold(row)` (see utils/reader/textRows.js) and `onError()`.
 */
export default function TextView({
  ref,
  index,
  book,
  width,
  height,
  paper,
  start,
  query,
  highlights = NO_HIGHLIGHTS,
  ...callbacks
}) {
  const { size, spacing, showsVowels } = useTextLook();
  const [landing, setLanding] = useState(null);
  const look = useMemo(
    () => ({ book, width, size, spacing, showsVowels }),
    [book, width, size, spacing, showsVowels],
  );
  /** The place to show. It changes only by a scroll or a jump, so no series of resizes moves it. */
  const wanted = useRef(start);
  const [jumps, setJumps] = useState(0);
  const isLanding = useRef(true);

  function report({ page, block, offset }, isHit) {
    wanted.current = { page, line: { block, offset }, isHit };
    callbacks.onPlace({ page, block, offset });
  }

  const emit = useEmitter({
    ...callbacks,
    onScroll: (place) => isLanding.current || report(place),
    onLanded(landed) {
      isLanding.current = false;
      report(landed.place, landed.isHit);
      setLanding((before) => ({ ...landed, key: (before?.key ?? 0) + 1 }));
    },
    screenful: () => screenfulOf(look, height),
  });

  useImperativeHandle(
    ref,
    () => ({
      goToPage(page, { line, query: found }) {
        wanted.current = { page, line, seeksHit: Boolean(found) };
        isLanding.current = true;
        setJumps((count) => count + 1);
      },
    }),
    [],
  );

  // A jump and a new look are one thing: a new column round the place. The old one shows until then.
  useEffect(() => {
    let isCurrent = true;
    isLanding.current = true;
    const source = { index, query: query && parseQuery(query) };
    loadLanding(source, wanted.current, emit('screenful')).then(
      (landed) => isCurrent && emit('onLanded', { ...landed, source, look }),
      () => isCurrent && emit('onError'),
    );
    return () => {
      isCurrent = false;
    };
  }, [index, query, look, jumps, emit]);

  if (!landing) return null;
  return (
    <Sheet landing={landing} height={height} paper={paper} highlights={highlights} emit={emit} />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderTopWidth: StyleSheet.hairlineWidth },
});
