import { locate, startPan } from './camera.js';
import { clampPage, clampZoom } from '../../limits.js';

const lookUpIn = (aspects) => (page) =>
  aspects.get(page) ?? aspects.values().next().value ?? Math.SQRT2;

/**
 * Where the reader is in a book: the camera, the scene and the current page. Page shapes are
 * learnt as pages are drawn, so opening takes no longer for a long book; until then a page is
 * taken to be shaped like the first one drawn. `onChange` follows every change.
 */
export function createStage({ layout, viewport, initialPage, initialZoom, rtl }, onChange) {
  let aspects = new Map();
  let page = clampPage(initialPage);
  let scene = {
    ...viewport,
    box: layout.box(viewport),
    pageCount: Infinity,
    rtl,
    aspectOf: lookUpIn(aspects),
  };
  const opening = { page, zoom: clampZoom(initialZoom) };
  let camera = layout.open(page, { ...opening, x: startPan(opening, scene) }, scene);
  /** After a jump, its page stays the current one, in place, until the reader moves. */
  let pinned = true;

  function goTo(target) {
    page = clampPage(target, scene.pageCount);
    pinned = true;
    camera = layout.open(page, camera, scene);
    onChange();
  }

  function changeScene(changes) {
    const before = scene;
    scene = { ...scene, ...changes };
    camera = pinned ? layout.open(page, camera, scene) : layout.resize(camera, page, before, scene);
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
    goTo,
    resize: (size) => changeScene({ ...size, box: layout.box(size) }),

    moveTo(next) {
      if (next.page !== camera.page || next.y !== camera.y || next.x !== camera.x) {
        pinned = false;
        page = layout.currentPage(next, scene);
      }
      camera = next;
      onChange();
    },

    setPageCount(pageCount) {
      scene = { ...scene, pageCount };
      goTo(page);
    },

    learnAspect(number, aspect) {
      if (aspects.get(number) === aspect) {
        onChange();
        return;
      }
      aspects = new Map(aspects).set(number, aspect);
      changeScene({ aspectOf: lookUpIn(aspects) });
    },
  };
}
