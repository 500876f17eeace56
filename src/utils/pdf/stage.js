import { locate, startPan } from './camera.js';
import { clampPage, clampZoom } from './limits.js';

/**
 * Where the reader is in a book: the camera, the scene and the current page. Page shapes are
 * learnt as pages are drawn, so opening takes no longer for a long book; until then a page is
 * taken to be shaped like the first one drawn. `onChange` follows every change.
 */
export function createStage({ layout, viewport, initialPage, initialZoom, rtl }, onChange) {
  const aspects = new Map();
  const aspectOf = (page) => aspects.get(page) ?? aspects.values().next().value ?? Math.SQRT2;
  let page = clampPage(initialPage);
  let scene = { ...viewport, box: layout.box(viewport), pageCount: Infinity, rtl, aspectOf };
  const opening = { page, zoom: clampZoom(initialZoom) };
  let camera = layout.open(page, { ...opening, x: startPan(opening, scene) }, scene);
  /** After a jump, its page stays the current one, in place, until the reader moves. */
  let pinned = true;

  function refit(unpinnedCamera) {
    camera = pinned ? layout.open(page, camera, scene) : unpinnedCamera;
    onChange();
  }

  return {
    layout,
    get camera() {
      return camera;
    },
    get scene() {
      return scene;
    },
    get page() {
      return page;
    },
    frames: () => layout.frames(camera, scene),
    spotAt: (point) => locate(layout.frames(camera, scene), point),

    goTo(target) {
      page = clampPage(target, scene.pageCount);
      pinned = true;
      refit();
    },

    moveTo(next) {
      if (next.page !== camera.page || next.y !== camera.y || next.x !== camera.x) {
        pinned = false;
        page = layout.currentPage(next, scene);
      }
      camera = next;
      onChange();
    },

    resize(size) {
      const before = scene;
      scene = { ...scene, ...size, box: layout.box(size) };
      refit(layout.resize(camera, page, before, scene));
    },

    setPageCount(pageCount) {
      scene = { ...scene, pageCount };
      page = clampPage(page, pageCount);
      pinned = true;
      refit();
    },

    learnAspect(number, aspect) {
      const guess = aspectOf(number);
      const before = { ...scene, aspectOf: (each) => (each === number ? guess : aspectOf(each)) };
      aspects.set(number, aspect);
      refit(aspect === guess ? camera : layout.resize(camera, page, before, scene));
    },
  };
}
