import { TAP_SLOP } from './limits.js';

/** Android acts on a tap only once it knows that no second one follows. */
const TAP_EFFECT_MS = 700;

/** Remembers the last gesture on the native view, which never says why its page or zoom changed. */
export function createTouchTracker() {
  let last = null;
  return {
    start({ pageX, pageY, touches }) {
      last = { kind: touches.length > 1 ? 'pinch' : 'tap', pageX, pageY, at: Date.now() };
    },
    move({ pageX, pageY }) {
      if (last?.kind === 'tap' && Math.hypot(pageX - last.pageX, pageY - last.pageY) > TAP_SLOP) {
        last.kind = 'drag';
      }
    },
    /** The system took the touch over, in order to scroll. */
    cancel() {
      if (last?.kind === 'tap') last.kind = 'drag';
    },
    forget() {
      last = null;
    },
    justTapped: () => last?.kind === 'tap' && Date.now() - last.at < TAP_EFFECT_MS,
    mayBeZooming: () => last?.kind === 'pinch' || last?.kind === 'tap',
  };
}
