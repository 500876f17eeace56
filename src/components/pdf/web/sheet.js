import { PAPERS } from '../../../theme/papers';

const percent = (part, whole) => `${(part / whole) * 100}%`;

/** In shares of the page, so that a tile stretches with it until a sharper one comes. */
function placeCanvas(canvas, tile, drawing) {
  const { size = { width: 1, height: 1 }, area = { left: 0, top: 0, ...size } } = tile;
  Object.assign(canvas.style, {
    position: 'absolute',
    zIndex: tile.area ? 1 : 0,
    left: percent(area.left, size.width),
    top: percent(area.top, size.height),
    // What a canvas has to spare hangs over the edge of the page, which cuts it off.
    width: percent(area.width * canvas.width, size.width * drawing.width),
    height: percent(area.height * canvas.height, size.height * drawing.height),
  });
}

/** The element of one page, with its bitmaps. It is `aria-busy` until it is sharp. */
export function createSheet(parent, page, canvases) {
  const element = document.createElement('div');
  element.dataset.page = page;
  Object.assign(element.style, {
    position: 'absolute',
    overflow: 'hidden',
    background: PAPERS.white.color,
  });
  parent.append(element);
  const drawn = new Map();

  return {
    has: (tile) => drawn.has(tile.key),

    place({ left, top, width, height }, density) {
      const snap = (points) => Math.round(points * density) / density;
      element.style.width = `${width}px`;
      element.style.height = `${height}px`;
      element.style.transform = `translate(${snap(left)}px, ${snap(top)}px)`;
    },

    add(tile, drawing) {
      const canvas = canvases.take(drawing, { exact: Boolean(tile.area) });
      placeCanvas(canvas, tile, drawing);
      element.append(canvas);
      drawn.set(tile.key, { tile, canvas });
    },

    /** Drops what is not `wanted`. A bitmap of another scale stays until the page is sharp. */
    keep(wanted) {
      const sharp = wanted.every(({ key }) => drawn.has(key));
      const scale = wanted.at(-1).size?.width;
      for (const [key, { tile, canvas }] of drawn) {
        const outOfView = tile.area && tile.size.width === scale;
        if ((sharp || outOfView) && !wanted.some((each) => each.key === key)) {
          canvases.giveBack(canvas);
          drawn.delete(key);
        }
      }
      element.ariaBusy = String(!sharp);
    },

    remove() {
      drawn.forEach(({ canvas }) => canvases.giveBack(canvas));
      element.remove();
    },
  };
}
