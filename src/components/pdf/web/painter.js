import { planTiles } from '../../../utils/pdf/tiles';
import { createCanvasPool } from './canvasPool';
import { createSheet } from './sheet';

/**
 * Keeps sheets for the pages near the view, and fills them. The engine gets one tile at a time, so
 * a jump never waits behind a queue of pages that have left the view.
 */
export function createPainter(surface, pdf, { onDrawn, onError }) {
  const sheets = new Map();
  const canvases = createCanvasPool();
  let plan = [];
  let drawing = false;

  async function draw(tile, density) {
    drawing = true;
    const drawn = await pdf.draw(tile, density);
    drawing = false;
    if (plan.some(({ key }) => key === tile.key)) sheets.get(tile.page).add(tile, drawn);
    pdf.release(drawn);
    onDrawn(tile.page, drawn.aspect);
  }

  function keepSheets(frames) {
    for (const [page, sheet] of sheets) {
      if (frames.some((frame) => frame.page === page)) continue;
      sheet.remove();
      sheets.delete(page);
    }
  }

  return {
    /** While `zooming`, tiles would be out of date before they arrived, so none are drawn. */
    paint(frames, { currentPage, scene, zooming }) {
      plan = planTiles(frames, currentPage, scene);
      const next = plan.find(
        (tile) => !sheets.get(tile.page)?.has(tile) && !(zooming && tile.area),
      );
      if (next && !drawing) draw(next, scene.density).catch(onError);

      keepSheets(frames);
      for (const frame of frames) {
        if (!sheets.has(frame.page))
          sheets.set(frame.page, createSheet(surface, frame.page, canvases));
        const sheet = sheets.get(frame.page);
        sheet.place(frame, scene.density);
        sheet.keep(plan.filter((tile) => tile.page === frame.page));
      }
    },

    clear() {
      plan = [];
      keepSheets([]);
      canvases.clear();
    },
  };
}
