import { PAPERS } from '../../../theme/papers';
import { isVisible } from './layout/camera';
import { createBandLayer, createDetailLayer } from './layers';

/** The element of one page, with its drawings. It is `aria-busy` until it is sharp. */
export function createSheet(parent, page) {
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

    add(tile, drawing, supplies) {
      const createLayer = tile.area ? createDetailLayer : createBandLayer;
      drawn.set(tile.key, { tile, layer: createLayer(element, drawing, supplies, tile) });
    },

    /** Drops what is not `wanted`. A drawing of another scale stays until the page is sharp. */
    keep(wanted) {
      const inView = wanted.filter((tile) => tile.inView);
      const sharp = (inView.length > 0 ? inView : wanted).every(({ key }) => drawn.has(key));
      const scale = inView.at(-1)?.size?.width;
      for (const [key, { tile, layer }] of drawn) {
        const outOfView = tile.area && tile.size.width === scale;
        if ((sharp || outOfView) && !wanted.some((each) => each.key === key)) {
          layer.remove();
          drawn.delete(key);
        }
      }
      element.ariaBusy = String(!sharp);
    },

    place(frame, scene) {
      const { left, top, width, height } = frame;
      const snap = (points) => Math.round(points * scene.density) / scene.density;
      element.style.width = `${width}px`;
      element.style.height = `${height}px`;
      element.style.transform = `translate(${snap(left)}px, ${snap(top)}px)`;
      const from = Math.max(0, -top / height);
      const to = isVisible(frame, scene) ? Math.min(1, (scene.height - top) / height) : 0;
      drawn.forEach(({ layer }) => layer.show?.(from, to));
    },

    remove() {
      drawn.forEach(({ layer }) => layer.remove());
      element.remove();
    },
  };
}
