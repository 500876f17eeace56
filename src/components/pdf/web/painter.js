import { isVisible } from './layout/camera';
import { planTiles } from './layout/tiles';
import { createCanvasPool } from './canvasPool';
import { STRIP_HEIGHT, stripRows } from './layers';
import { createSheet } from './sheet';

/**
 * Keeps sheets for the pages near the view, and fills them. Tiles are never queued, and one that is
 * out of view takes one lane at most, so a jump does not wait behind pages that it has left.
 */
export function createPainter(surface, pdf, { onDrawn, onError }) {
  const sheets = new Map();
  const canvases = createCanvasPool();
  const beingDrawn = new Set();
  let plan = [];

  async function draw(tile, density) {
    beingDrawn.add(tile.key);
    const drawing = await pdf.draw(tile, density);
    beingDrawn.delete(tile.key);
    if (plan.some(({ key }) => key === tile.key)) {
      sheets.get(tile.page).add(tile, drawing, { canvases, release: pdf.release, density });
    } else {
      pdf.release(drawing);
    }
    onDrawn(tile.page, drawing.aspect);
  }

  function keepSheets(frames) {
    for (const [page, sheet] of sheets) {
      if (frames.some((frame) => frame.page === page)) continue;
      sheet.remove();
      sheets.delete(page);
    }
    for (const { page } of frames) {
      if (!sheets.has(page)) sheets.set(page, createSheet(surface, page));
    }
  }

  return {
    /** While `zooming`, tiles would be out of date before they arrived, so none are drawn. */
    paint(frames, { currentPage, scene, zooming }) {
      plan = planTiles(frames, currentPage, scene);
      keepSheets(frames);
      for (const tile of plan) {
        const isHad = sheets.get(tile.page).has(tile) || beingDrawn.has(tile.key);
        if (isHad || (zooming && tile.area)) continue;
        if (beingDrawn.size >= (tile.inView ? pdf.lanes() : 1)) break;
        draw(tile, scene.density).catch(onError);
      }

      // A page that leaves the view gives up its canvases before one that enters takes any.
      const inView = (frame) => isVisible(frame, scene);
      for (const frame of frames.toSorted((a, b) => inView(a) - inView(b))) {
        const sheet = sheets.get(frame.page);
        sheet.keep(plan.filter((tile) => tile.page === frame.page));
        sheet.place(frame, scene);
      }
    },

    /** Has a view's worth of strips ready by the time that the first page is drawn. */
    prepare({ box, height, density }) {
      const size = { width: Math.ceil(box.width * density), height: stripRows(density) };
      canvases.prepare(size, Math.ceil(height / STRIP_HEIGHT));
    },

    clear() {
      plan = [];
      keepSheets([]);
      canvases.clear();
    },
  };
}
