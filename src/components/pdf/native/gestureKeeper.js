import { TAP_SLOP } from '../limits.js';

/** A tap has had its effect, and a page turn has come to rest, within this time. */
const SETTLE_MS = 700;
/** Android reports a link's page 10 ms after the tap on it. */
export const LINK_WAIT_MS = 80;

const isRecent = (time) => Date.now() - time < SETTLE_MS;

/**
 * Tells why react-native-pdf's page or zoom changed, which the library never says. It reports a tap
 * on a link as a tap on the page too, so `onTap` comes only once no link has followed.
 */
export function createGestureKeeper({ android, onTap }) {
  /** A 'touch' goes on to be a 'drag', a 'tap' or a 'link', unless it is part of a 'zoom'. */
  let last = null;
  let draggedAt = -Infinity;
  let tapTimer;

  const justDid = (kind) => last?.kind === kind && isRecent(last.at);

  function kindOf(touches) {
    if (touches.length > 1) return 'zoom';
    // A double tap zooms, and on Android so does a drag that begins with one.
    return justDid('touch') ? 'zoom' : 'touch';
  }

  function dragged() {
    if (last?.kind === 'touch') last.kind = 'drag';
    draggedAt = Date.now();
  }

  return {
    start({ pageX, pageY, touches }) {
      last = { kind: kindOf(touches), pageX, pageY, at: Date.now() };
    },
    move({ pageX, pageY }) {
      if (last && Math.hypot(pageX - last.pageX, pageY - last.pageY) > TAP_SLOP) dragged();
    },
    /** The system took the touch over, in order to scroll. */
    cancel: dragged,
    forget() {
      last = null;
    },
    /** The library's word that the touch was a single tap. */
    tapped() {
      if (justDid('link')) return;
      last = { kind: 'tap', at: Date.now() };
      tapTimer = setTimeout(onTap, LINK_WAIT_MS);
    },
    followedLink() {
      clearTimeout(tapTimer);
      last = { kind: 'link', at: Date.now() };
    },
    /** Whether a link explains a move by this many pages. */
    isLinkJump(distance) {
      // Android always reports the tap first. PDFKit may follow the link before that.
      if (android) return justDid('tap');
      const mayBeTurning = distance <= 1 && isRecent(draggedAt);
      return (justDid('tap') || justDid('touch')) && !mayBeTurning;
    },
    isZooming: () => last?.kind === 'zoom',
  };
}
