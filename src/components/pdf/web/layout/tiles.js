import { clamp } from '../../../../utils/numbers.js';
import { fitPage, isVisible } from './camera.js';

// A page is drawn at zoom 1 in bands, about a phone's screen each, so most pages are one band.
// Where that is not sharp, as when zoomed, small tiles are drawn over the part in view.

/** A band's height over the width of the box that pages fit. */
const BAND_ASPECT = 2.3;
/** A band that would be larger is drawn as a preview, for tiles to sharpen. */
const MAX_BAND_PIXELS = 8_000_000;
const PREVIEW_PIXELS = 2_000_000;
/** In points, as are the areas of tiles. */
const TILE_SIZE = 256;
const TILE_MARGIN = 64;

const bandHeight = (box) => Math.max(1, Math.round(box.width * BAND_ASPECT));

function bandDensity({ width, height }, box, density) {
  const points = width * Math.min(height, bandHeight(box));
  return points * density ** 2 <= MAX_BAND_PIXELS ? density : Math.sqrt(PREVIEW_PIXELS / points);
}

const toPixels = (lengths, density) =>
  Object.fromEntries(
    Object.entries(lengths).map(([name, points]) => [name, Math.ceil(points * density)]),
  );

/** In pixels, the `size` of a tile's page and the `area` of it to draw, once its shape is known. */
export function measureTile(tile, aspect, density) {
  if (tile.area) return { size: toPixels(tile.size, density), area: toPixels(tile.area, density) };
  const fitted = fitPage(aspect, tile.box);
  const scale = bandDensity(fitted, tile.box, density);
  const size = toPixels(fitted, scale);
  const rows = Math.ceil(bandHeight(tile.box) * scale);
  // A band may have been asked for on a wrong guess at the page's shape.
  const top = Math.min(tile.band * rows, size.height - 1);
  const height = Math.min(rows, size.height - top);
  return { size, area: { left: 0, top, width: size.width, height } };
}

const range = (first, last) =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

/** A page's bands within a screen of the view, or else its nearest. */
function bandTiles(frame, scene) {
  const { box, density } = scene;
  const { page } = frame;
  const count = fitPage(scene.aspectOf(page), box).height / bandHeight(box);
  const bandAt = (y) =>
    clamp(Math.floor(((y - frame.top) / frame.height) * count), 0, Math.ceil(count) - 1);
  return range(bandAt(-scene.height), bandAt(2 * scene.height - 1)).map((band) => ({
    key: [page, box.width, box.height, density, band].join(),
    page,
    box,
    band,
    inView: isVisible(frame, scene) && band >= bandAt(0) && band <= bandAt(scene.height - 1),
  }));
}

/** The starts of the tiles that cover a view of `extent`, along a page that begins at `offset`. */
function tileStarts(offset, length, extent) {
  const from = Math.max(0, -offset - TILE_MARGIN);
  const to = Math.min(length, extent - offset + TILE_MARGIN);
  return range(Math.floor(from / TILE_SIZE), Math.ceil(to / TILE_SIZE) - 1).map(
    (index) => index * TILE_SIZE,
  );
}

function detailTiles(frame, scene) {
  const { page, width, height } = frame;
  const fitted = fitPage(scene.aspectOf(page), scene.box);
  const bandsAreSharp =
    width === fitted.width && bandDensity(fitted, scene.box, scene.density) === scene.density;
  if (bandsAreSharp || !isVisible(frame, scene)) return [];
  return tileStarts(frame.top, height, scene.height).flatMap((top) =>
    tileStarts(frame.left, width, scene.width).map((left) => ({
      key: [page, width, height, scene.density, left, top].join(),
      page,
      inView: true,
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
 * The drawings that a view needs, the most urgent first: what is in view, from the current page
 * outwards, and then what lies beside it. A band is asked for by the box that its page must fit,
 * since the page's shape is not known until it is drawn.
 */
export function planTiles(frames, currentPage, scene) {
  // The next page comes before the previous one.
  const distance = ({ page }) => Math.abs(page - currentPage - 0.25);
  const ordered = [...frames].sort((a, b) => distance(a) - distance(b));
  const bands = ordered.flatMap((frame) => bandTiles(frame, scene));
  return [
    ...bands.filter((band) => band.inView),
    ...ordered.flatMap((frame) => detailTiles(frame, scene)),
    ...bands.filter((band) => !band.inView),
  ];
}
