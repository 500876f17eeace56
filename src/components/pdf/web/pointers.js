/** A finger that moves less than this, in points, has tapped. */
const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_SLOP = 40;
/** A drag's speed is taken over its last moments. */
const VELOCITY_WINDOW_MS = 100;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const middle = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export function pointOf(event) {
  const { currentTarget, clientX, clientY, timeStamp: time } = event;
  const { left, top, width } = currentTarget.getBoundingClientRect();
  // The Reader shrinks the view to fit between its bars.
  const scale = width / currentTarget.offsetWidth;
  return { x: (clientX - left) / scale, y: (clientY - top) / scale, time };
}

function velocityOf(trail, end) {
  const start = trail.find(({ time }) => end.time - time < VELOCITY_WINDOW_MS) ?? end;
  const elapsed = Math.max(1, end.time - start.time);
  return { x: (end.x - start.x) / elapsed, y: (end.y - start.y) / elapsed };
}

/** Reads fingers and the mouse as drags, pinches, taps and double taps, until `signal` aborts. */
export function watchPointers(surface, motion, onTap, signal) {
  const pointers = new Map();
  let trail = [];
  let moved = false;
  let waitingTap = null;

  function tap(point) {
    const first = waitingTap;
    waitingTap = null;
    if (first && distance(first.point, point) < DOUBLE_TAP_SLOP) {
      motion.toggleZoom(point);
      return;
    }
    const timer = setTimeout(() => {
      waitingTap = null;
      if (!signal.aborted) onTap(point);
    }, DOUBLE_TAP_MS);
    waitingTap = { point, timer };
  }

  function down(event) {
    if (event.button !== 0) return;
    surface.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, pointOf(event));
    clearTimeout(waitingTap?.timer);
    motion.stop();
    trail = [];
    moved = pointers.size > 1;
  }

  function move(event) {
    const from = pointers.get(event.pointerId);
    if (!from) return;
    const to = pointOf(event);
    if (!moved && distance(from, to) < TAP_SLOP) return;
    moved = true;
    pointers.set(event.pointerId, to);
    const other = [...pointers.values()].find((point) => point !== to);
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    if (other) {
      const ratio = distance(to, other) / distance(from, other);
      motion.zoomBy(ratio || 1, middle(to, other), dx / 2, dy / 2);
    } else {
      trail = [...trail.filter(({ time }) => to.time - time < VELOCITY_WINDOW_MS), to];
      motion.drag(dx, dy);
    }
  }

  function up(event) {
    if (!pointers.delete(event.pointerId) || pointers.size > 0) return;
    const point = pointOf(event);
    const lifted = event.type === 'pointerup';
    motion.release(velocityOf(lifted ? trail : [], point));
    if (lifted && !moved) tap(point);
    else waitingTap = null;
  }

  // Otherwise Chromium starts a fling of its own, unseen, and spends the next tap on stopping it.
  const claim = (event) => event.preventDefault();
  surface.addEventListener('touchmove', claim, { passive: false, signal });
  surface.addEventListener('pointerdown', down, { signal });
  surface.addEventListener('pointermove', move, { signal });
  surface.addEventListener('pointerup', up, { signal });
  surface.addEventListener('pointercancel', up, { signal });
}
