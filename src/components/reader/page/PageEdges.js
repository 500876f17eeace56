import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Direction from '../../Direction';
import { isSecondTap } from '../../taps/guard';

/** The share of the width, at each side, on which a tap turns the page. */
const EDGE = 0.15;
/** In points: a tap moves less than the first, and a swipe more than the second. */
const TAP_SLOP = 12;
const SWIPE_DISTANCE = 40;

/** The side of a tap at `x`, a fraction of the width: -1 for the left edge, 1 for the right, or 0. */
export const edgeAt = (x) => Number(x > 1 - EDGE) - Number(x < EDGE);

/** Otherwise Chromium starts a fling of its own, unseen, and spends the next tap on stopping it. */
const claimDrags = Platform.select({
  web: (edge) =>
    edge?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false }),
});

function Edge({ side, onTap, onSwipe }) {
  const start = useRef(null);

  function release({ nativeEvent: { pageX, pageY } }) {
    const [dx, dy] = [pageX - start.current.pageX, pageY - start.current.pageY];
    if (Math.abs(dx) > Math.max(SWIPE_DISTANCE, Math.abs(dy))) onSwipe(-Math.sign(dx));
    else if (Math.hypot(dx, dy) < TAP_SLOP && !isSecondTap()) onTap(side);
  }

  return (
    <View
      ref={claimDrags}
      testID={side < 0 ? 'edge-left' : 'edge-right'}
      style={styles.edge}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
      }}
      onResponderRelease={release}
    />
  );
}

/**
 * Takes the touches on a page's two edges. Left to the page view, a tap would wait to see whether
 * it is doubled, and two quick ones would zoom. Both callbacks are given the side of the wanted page.
 */
export default function PageEdges(handlers) {
  return (
    <Direction rtl={false} aria-hidden style={styles.edges}>
      <Edge side={-1} {...handlers} />
      <Edge side={1} {...handlers} />
    </Direction>
  );
}

const styles = StyleSheet.create({
  edges: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  edge: { width: `${EDGE * 100}%`, touchAction: 'none' },
});
