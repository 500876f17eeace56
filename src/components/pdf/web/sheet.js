import { PAPERS } from '../../../theme/papers';

const percent = (part, whole) => `${(part / whole) * 100}%`;

function createCanvas(tile, bitmap) {
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer', { alpha: false }).transferFromImageBitmap(bitmap);
  // In shares of the page, so that a tile stretches with it until a sharper one comes.
  const { size = { width: 1, height: 1 }, area = { left: 0, top: 0, ...size } } = tile;
  Object.assign(canvas.style, {
    position: 'absolute',
    left: percent(area.left, size.width),
    top: percent(area.top, size.height),
    width: percent(area.width, size.width),
    height: percent(area.height, size.height),
  });
  return canvas;
}

/** Frees the pixels now. The garbage collector would let hundreds of megabytes gather first. */
function discard(canvas) {
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(null);
  canvas.remove();
}

/** The element of one page, with its bitmaps. It is `aria-busy` until it is sharp. */
export function createSheet(parent, page) {
  const element = document.createElement('div');
  element.dataset.page = page;
  Object.assign(element.style, { position: 'absolute', background: PAPERS.white.color });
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

    add(tile, bitmap) {
      const canvas = createCanvas(tile, bitmap);
      canvas.style.zIndex = tile.area ? 1 : 0;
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
          discard(canvas);
          drawn.delete(key);
        }
      }
      element.ariaBusy = String(!sharp);
    },

    remove() {
      drawn.forEach(({ canvas }) => discard(canvas));
      element.remove();
    },
  };
}
