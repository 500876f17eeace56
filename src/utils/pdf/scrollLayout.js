import { clampPan, frameOf, pageSize, pan } from './camera.js';
import { PAGE_GAP } from './limits.js';

/** Keeps lines readable in a wide window. */
const MAX_PAGE_WIDTH = 900;
/** The page that crosses this share of the view's height is the one being read. */
const READING_LINE = 0.35;

const stride = (scene, page, zoom) =>
  pageSize(scene, page, zoom).height + Math.round(PAGE_GAP * zoom);

/** The same view, described from the page that crosses the height `line`. */
function anchorAt(line, camera, scene) {
  let { page, y } = camera;
  while (page > 1 && y > line) y -= stride(scene, --page, camera.zoom);
  while (page < scene.pageCount && y + stride(scene, page, camera.zoom) <= line) {
    y += stride(scene, page++, camera.zoom);
  }
  return { ...camera, page, y };
}

/** How much of the view lies empty below the last page; negative while the book goes on. */
function spaceBelow(camera, scene) {
  const last = frameOf(anchorAt(scene.height, camera, scene), scene);
  return last.page === scene.pageCount ? scene.height - last.top - last.height : -Infinity;
}

function constrain(camera, scene) {
  const filled = anchorAt(0, pan(camera, 0, Math.max(0, spaceBelow(camera, scene))), scene);
  // Only a book shorter than the view has space at both ends.
  const y = filled.y > 0 ? Math.max(0, spaceBelow({ ...filled, y: 0 }, scene)) / 2 : filled.y;
  return { ...filled, x: clampPan(filled, scene), y };
}

/** Continuous scroll: every page as wide as the view, one below another. */
export const scrollLayout = {
  box: ({ width }) => ({ width: Math.min(width, MAX_PAGE_WIDTH), height: Infinity }),
  constrain,
  open: (page, camera, scene) => constrain({ ...camera, page, y: 0 }, scene),
  drag: (camera, dx, dy, scene) => constrain(pan(camera, dx, dy), scene),
  release: () => null,

  /** The pages in view, and one more at each end. */
  frames(camera, scene) {
    let { page, y } = camera;
    if (page > 1) y -= stride(scene, --page, camera.zoom);
    const frames = [];
    while (page <= scene.pageCount && !(frames.at(-1)?.top >= scene.height)) {
      frames.push(frameOf({ ...camera, page, y }, scene));
      y += stride(scene, page++, camera.zoom);
    }
    return frames;
  },

  currentPage(camera, scene) {
    if (camera.page === 1 && camera.y >= 0) return 1;
    if (spaceBelow(camera, scene) > -1) return scene.pageCount;
    return anchorAt(scene.height * READING_LINE, camera, scene).page;
  },

  /** Keeps the line being read on the reading line. */
  resize(camera, before, scene) {
    if (before.width === scene.width) return constrain(camera, scene);
    const line = before.height * READING_LINE;
    const read = anchorAt(line, camera, before);
    const ratio = frameOf(read, scene).height / frameOf(read, before).height;
    const y = scene.height * READING_LINE + (read.y - line) * ratio;
    return constrain({ ...read, x: read.x * ratio, y }, scene);
  },
};
