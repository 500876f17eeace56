import { fitPage, isVisible } from './camera.js';

/** No bitmap of a whole page is larger. Past it, as when zoomed, tiles sharpen the part in view. */
const MAX_PAGE_PIXELS = 4_500_000;
/** In points, as are the areas of tiles. */
const TILE_SIZE = 256;
const TILE_MARGIN = 64;

/** Pixels to the point for the bitmap of a whole page of this size. */
const wholePageDensity = ({ width, height }, density) =>
  Math.min(density, Math.sqrt(MAX_PAGE_PIXELS / (width * height)));

export const toPixels = (lengths, density) =>
  Object.fromEntries(
    Object.entries(lengths).map(([name, points]) => [name, Math.ceil(points * density)]),
  );

export function wholePagePixels(aspect, box, density) {
  const size = fitPage(aspect, box);
  return toPixels(size, wholePageDensity(size, density));
}

/** The starts of the tiles that cover a view of `extent`, along a page that begins at `offset`. */
function tileStarts(offset, length, extent) {
  const first = Math.floor(Math.max(0, -offset - TILE_MARGIN) / TILE_SIZE) * TILE_SIZE;
  const end = Math.min(length, extent - offset + TILE_MARGIN);
  const count = Math.max(0, Math.ceil((end - first) / TILE_SIZE));
  return Array.from({ length: count }, (_, index) => first + index * TILE_SIZE);
}

function detailTiles(frame, scene) {
  const { page, width, height } = frame;
  const fitted = fitPage(scene.aspectOf(page), scene.box);
  const wholeIsSharp =
    width === fitted.width && wholePageDensity(fitted, scene.density) === scene.density;
  if (wholeIsSharp) return [];
  return tileStarts(frame.top, height, scene.height).flatMap((top) =>
    tileStarts(frame.left, width, scene.width).map((left) => ({
      key: [page, width, height, scene.density, left, top].join(),
      page,
      size: { width, height },
      area: {
        left,
        top,
        width: Math.min(TILE_SIZE, width - left),
        height: Math.min(TILE_SIZE, height - top),
      },
    })),
  );
}

/**
 * The bitmaps that a view needs, the most urgent first: what is in view, from the current page
 * outwards, and then the pages beside it. A whole page is asked for by the box that it must fit,
 * since its shape is not known until it is drawn.
 */
export function planTiles(frames, currentPage, scene) {
  const { box, density } = scene;
  const distance = ({ page }) => Math.abs(page - currentPage - 0.25);
  const ordered = [...frames].sort((a, b) => distance(a) - distance(b));
  const whole = ({ page }) => ({ key: [page, box.width, box.height, density].join(), page, box });
  const visible = ordered.filter((frame) => isVisible(frame, scene));
  return [
    ...visible.map(whole),
    ...visible.flatMap((frame) => detailTiles(frame, scene)),
    ...ordered.filter((frame) => !visible.includes(frame)).map(whole),
  ];
}
