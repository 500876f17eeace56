import { clamp } from '../../../../utils/numbers.js';
import { clampZoom } from '../../limits.js';

// A camera is `{ page, x, y, zoom }`: `y` is the top of that page in the view, and `x` is how far
// its middle lies from the view's. Nothing in it depends on the length of the book.
// A scene is `{ width, height, box, pageCount, rtl, aspectOf(page) }`; pages fit `box` at zoom 1.
// Sizes are whole points, so that bitmaps meet the screen's pixels one to one.

export function fitPage(aspect, box) {
  const width = Math.max(1, Math.floor(Math.min(box.width, box.height / aspect)));
  return { width, height: Math.max(1, Math.round(width * aspect)) };
}

export function pageSize(scene, page, zoom) {
  const { width, height } = fitPage(scene.aspectOf(page), scene.box);
  return { width: Math.round(width * zoom), height: Math.round(height * zoom) };
}

/** Where the camera's own page lies in the view. */
export function frameOf({ page, x, y, zoom }, scene) {
  const size = pageSize(scene, page, zoom);
  return { page, left: (scene.width - size.width) / 2 + x, top: y, ...size };
}

export const panLimit = ({ page, zoom }, scene) =>
  Math.max(0, (pageSize(scene, page, zoom).width - scene.width) / 2);

export function clampPan(camera, scene) {
  const limit = panLimit(camera, scene);
  return clamp(camera.x, -limit, limit);
}

/** The pan that shows the edge where lines begin. */
export const startPan = (camera, scene) => panLimit(camera, scene) * (scene.rtl ? -1 : 1);

export const pan = (camera, dx, dy) => ({ ...camera, x: camera.x + dx, y: camera.y + dy });

/** Zooms so that whatever lies under `point` stays there. */
export function zoomAbout(camera, wanted, point, scene) {
  const zoom = clampZoom(wanted);
  const ratio = zoom / camera.zoom;
  const pointX = point.x - scene.width / 2;
  return {
    page: camera.page,
    x: pointX + (camera.x - pointX) * ratio,
    y: point.y + (camera.y - point.y) * ratio,
    zoom,
  };
}

export const isVisible = ({ left, top, width, height }, scene) =>
  left < scene.width && left + width > 0 && top < scene.height && top + height > 0;

/** The page under a point of the view, and the point as fractions of that page. */
export function locate(frames, point) {
  return frames
    .map(({ page, left, top, width, height }) => ({
      page,
      x: (point.x - left) / width,
      y: (point.y - top) / height,
    }))
    .find(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1);
}
