import { clamp } from '../../../../utils/numbers.js';
import { clampPan, frameOf, pageSize, pan } from './camera.js';
import { PAGE_GAP } from '../../limits.js';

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

/** The pages in view, and one more at each end. */
function framesOf(camera, scene) {
  let { page, y } = camera;
  if (page > 1) y -= stride(scene, --page, camera.zoom);
  const frames = [];
  while (page <= scene.pageCount && !(frames.at(-1)?.top >= scene.height)) {
    frames.push(frameOf({ ...camera, page, y }, scene));
    y += stride(scene, page++, camera.zoom);
  }
  return frames;
}

/** Continuous scroll: every page as wide as the view, one below another. */
export const scrollLayout = {
  box: ({ width }) => ({ width: Math.min(width, MAX_PAGE_WIDTH), height: Infinity }),
  constrain,
  open: (page, camera, scene) => constrain({ ...camera, page, y: 0 }, scene),
  drag: (camera, dx, dy, scene) => constrain(pan(camera, dx, dy), scene),
  release: () => null,
  frames: framesOf,

  currentPage(camera, scene) {
    if (camera.page === 1 && camera.y >= 0) return 1;
    if (spaceBelow(camera, scene) > -1) return scene.pageCount;
    return anchorAt(scene.height * READING_LINE, camera, scene).page;
  },

  /** The part of the current `page` nearest to the reading line stays as far down the view. */
  resize(camera, page, before, scene) {
    const read = framesOf(camera, before).find((frame) => frame.page === page);
    const share = clamp((before.height * READING_LINE - read.top) / read.height, 0, 1);
    const { height } = pageSize(scene, page, camera.zoom);
    const anchor = (read.top + share * read.height) * (scene.height / before.height);
    const y = anchor - share * height;
    return constrain({ ...camera, page, x: (camera.x * height) / read.height, y }, scene);
  },
};
