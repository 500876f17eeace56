import { clamp } from '../../../utils/numbers';
import { pointOf } from './pointers';

/** A trackpad's pinch sends small steps and a mouse's notch a large one, which is capped. */
const MAX_ZOOM_STEP = 25;
const ZOOM_PER_STEP = 0.01;
/** Wheel events this close together are one gesture, which turns one page at most. */
const GESTURE_GAP_MS = 120;

/** The wheel scrolls, zooms with Ctrl, and turns a page that has no room left to scroll. */
export function watchWheel(surface, motion, { paged, rtl }, signal) {
  let lastTime = -Infinity;

  function wheel(event) {
    event.preventDefault();
    const { deltaX, deltaY, timeStamp } = event;
    if (event.ctrlKey || event.metaKey) {
      const step = clamp(-deltaY, -MAX_ZOOM_STEP, MAX_ZOOM_STEP);
      motion.zoomBy(Math.exp(step * ZOOM_PER_STEP), pointOf(event));
      return;
    }
    const newGesture = timeStamp - lastTime > GESTURE_GAP_MS;
    lastTime = timeStamp;
    if (motion.scrollBy(deltaX, deltaY) || !paged || !newGesture) return;
    const sideways = Math.abs(deltaX) > Math.abs(deltaY);
    motion.turn(Math.sign(sideways ? deltaX * (rtl ? -1 : 1) : deltaY));
  }

  surface.addEventListener('wheel', wheel, { passive: false, signal });
}
