import { startWorker } from './workerClient';

/** PDFium cannot be interrupted, so a book whose pages take longer than this gets a second worker. */
const SLOW_DRAWING_MS = 300;

const ignore = () => {};

function openLane(worker, localPath, page) {
  const ask = worker.newDocument();
  const pageCount = ask('open', localPath, page);
  // Each later call reports the same failure.
  pageCount.catch(ignore);
  return { worker, ask, pageCount, isDrawing: false };
}

/**
 * Opens a stored PDF in `worker`, ready to draw `page`. Calls may follow at once, without waiting
 * for `pageCount`. They reject with the message 'password', 'damaged', 'missing' or 'engine'.
 */
export function openIn(worker, localPath, page) {
  const main = openLane(worker, localPath, page);
  let second = null;
  let isOpen = true;

  function addSecondLane() {
    if (isOpen) second ??= openLane(startWorker(), localPath, page);
  }

  async function drawIn(lane, tile, density) {
    lane.isDrawing = true;
    const drawing = await lane.ask('draw', tile, density).finally(() => (lane.isDrawing = false));
    if (drawing.milliseconds > SLOW_DRAWING_MS) addSecondLane();
    return { ...drawing, worker: lane.worker };
  }

  function draw(tile, density) {
    const inMain = () => drawIn(main, tile, density);
    // A second worker that cannot start, or runs out of memory, must not cost the book.
    return main.isDrawing && second ? drawIn(second, tile, density).catch(inMain) : inMain();
  }

  return {
    localPath,
    pageCount: main.pageCount,
    draw,
    /** How many tiles it can draw at once. */
    lanes: () => (second && !second.worker.isStopped() ? 2 : 1),
    /** Gives a drawing's memory back, once it has been shown or is not wanted. */
    release(drawing) {
      drawing.bitmap?.close();
      if (drawing.buffer) drawing.worker.recycle(drawing.buffer);
    },
    outline: () => main.ask('outline'),
    linkAt: (spot) => main.ask('linkAt', spot),
    close() {
      isOpen = false;
      second?.worker.stop();
      main.ask('close').catch(ignore);
    },
  };
}
