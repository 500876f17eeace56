import { clamp } from '../../../../utils/numbers.js';
import { clampPan, frameOf, pageSize, pan, panLimit, startPan } from './camera.js';
import { PAGE_GAP } from '../../limits.js';

/** A drag turns the page past this share of the view's width, or at this speed in points a ms. */
const TURN_DISTANCE = 0.2;
const TURN_SPEED = 0.3;

const exists = (page, scene) => page >= 1 && page <= scene.pageCount;

/** The page that a drag towards `side` (1 for right, -1 for left) brings into view. */
const pageBrought = (camera, side, scene) => camera.page + (scene.rtl ? side : -side);

function constrain(camera, scene) {
  const spare = scene.height - pageSize(scene, camera.page, camera.zoom).height;
  const y = spare >= 0 ? spare / 2 : clamp(camera.y, spare, 0);
  return { ...camera, x: clampPan(camera, scene), y };
}

function open(page, { zoom }, scene) {
  return constrain({ page, x: startPan({ page, zoom }, scene), y: 0, zoom }, scene);
}

/** The camera of the neighbour that a drag towards `side` brings, for the same view. */
function neighbour(camera, side, scene) {
  const next = open(pageBrought(camera, side, scene), camera, scene);
  const distance = scene.width + PAGE_GAP + panLimit(camera, scene) + panLimit(next, scene);
  return { ...next, x: camera.x - side * distance };
}

/** Page by page: one whole page in view, and its neighbours beside it in the book's direction. */
export const pagedLayout = {
  box: ({ width, height }) => ({ width, height }),
  constrain,
  open,
  currentPage: (camera) => camera.page,
  // A page that is being dragged past its edge stays under the finger.
  resize(camera, page, before, scene) {
    const overshoot = camera.x - clampPan(camera, before);
    return pan(constrain(camera, scene), overshoot, 0);
  },

  frames(camera, scene) {
    const sides = [1, -1].filter((side) => exists(pageBrought(camera, side, scene), scene));
    return [camera, ...sides.map((side) => neighbour(camera, side, scene))].map((each) =>
      frameOf(each, scene),
    );
  },

  drag(camera, dx, dy, scene) {
    const moved = pan(camera, dx, dy);
    const held = constrain(moved, scene);
    const canTurn = exists(pageBrought(camera, Math.sign(moved.x - held.x), scene), scene);
    return canTurn ? { ...held, x: moved.x } : held;
  },

  /** The slide `{ from, to }` that ends a drag past the page's edge; null for a drag within it. */
  release(camera, speedX, scene) {
    const held = constrain(camera, scene);
    const overshoot = camera.x - held.x;
    if (overshoot === 0) return null;
    const side = Math.sign(overshoot);
    const far = Math.abs(overshoot) > scene.width * TURN_DISTANCE;
    // A flick across a zoomed page is meant to reach its edge, not to leave it.
    const flicked = speedX * side > TURN_SPEED && panLimit(camera, scene) === 0;
    const turning = (far || flicked) && speedX * side > -TURN_SPEED;
    if (!turning) return { from: camera, to: held };
    const from = neighbour(camera, side, scene);
    return { from, to: open(from.page, camera, scene) };
  },
};
