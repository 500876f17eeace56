import { frameOf, pan, zoomAbout } from './layout/camera';
import { DOUBLE_TAP_ZOOM } from '../limits';

const SLIDE_MS = 220;
/** A fling loses two thirds of its speed in this time. */
const FLING_DECAY_MS = 325;
const MIN_FLING_SPEED = 0.05;
/** A zoom has ended when it has not changed for this long. */
const ZOOM_REST_MS = 120;
const SCREENFUL = 0.85;

const between = (from, to, progress) => from + (to - from) * progress;

/** The ways in which the reader moves a stage: drags, flings, page turns and zooms. */
export function createMotion(stage, onZoomEnd) {
  const { layout } = stage;
  let frame;
  let zoomTimer = null;

  const stop = () => cancelAnimationFrame(frame);
  const settle = (camera) => stage.moveTo(layout.constrain(camera, stage.scene));

  /** Calls `step` on each frame with a progress that eases from 0 to 1. */
  function animate(duration, step, ease = (time) => 1 - (1 - time) ** 3) {
    stop();
    const start = performance.now();
    const tick = () => {
      const time = Math.min(1, (performance.now() - start) / duration);
      if (time < 1) frame = requestAnimationFrame(tick);
      step(ease(time));
    };
    frame = requestAnimationFrame(tick);
  }

  function slide({ from, to }) {
    stage.moveTo(from);
    animate(SLIDE_MS, (progress) => {
      const resting = layout.constrain({ ...stage.camera, x: to.x }, stage.scene);
      stage.moveTo({ ...resting, x: between(from.x, resting.x, progress) });
    });
  }

  function fling(velocity) {
    const decays = Math.log(Math.hypot(velocity.x, velocity.y) / MIN_FLING_SPEED);
    if (decays <= 0) return;
    let covered = 0;
    const step = (progress) => {
      const time = (progress - covered) * FLING_DECAY_MS;
      covered = progress;
      settle(pan(stage.camera, velocity.x * time, velocity.y * time));
    };
    animate(decays * FLING_DECAY_MS, step, (time) => 1 - Math.exp(-decays * time));
  }

  function zoomTo(zoom, point, dx = 0, dy = 0) {
    clearTimeout(zoomTimer);
    zoomTimer = setTimeout(() => {
      zoomTimer = null;
      onZoomEnd();
    }, ZOOM_REST_MS);
    settle(zoomAbout(pan(stage.camera, dx, dy), zoom, point, stage.scene));
  }

  /** Scrolls, and tells whether there was room to. */
  function scrollBy(dx, dy) {
    stop();
    const before = layout.constrain(stage.camera, stage.scene);
    settle(pan(before, -dx, -dy));
    return ['page', 'x', 'y'].some((key) => stage.camera[key] !== before[key]);
  }

  function goTo(page) {
    stop();
    stage.goTo(page);
  }

  return {
    stop,
    goTo,
    scrollBy,
    turn: (pages) => goTo(stage.page + pages),
    isZooming: () => zoomTimer !== null,
    drag: (dx, dy) => stage.moveTo(layout.drag(stage.camera, dx, dy, stage.scene)),
    zoomBy: (ratio, point, dx, dy) => zoomTo(stage.camera.zoom * ratio, point, dx, dy),

    release(velocity) {
      const turn = layout.release(stage.camera, velocity.x, stage.scene);
      if (turn) slide(turn);
      else fling(velocity);
    },

    toggleZoom(point) {
      const from = stage.camera.zoom;
      const to = from > 1 ? 1 : DOUBLE_TAP_ZOOM;
      animate(SLIDE_MS, (progress) => zoomTo(between(from, to, progress), point));
    },

    /** Moves on (1) or back (-1) by a page, or by a screenful where a page is taller than that. */
    advance(direction) {
      const { camera, scene } = stage;
      const tall = frameOf(camera, scene).height > scene.height;
      if (!tall || !scrollBy(0, direction * scene.height * SCREENFUL)) goTo(stage.page + direction);
    },

    dispose() {
      stop();
      clearTimeout(zoomTimer);
    },
  };
}
