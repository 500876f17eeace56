/** About as much as a jump frees and needs again. */
const MAX_SPARE_PIXELS = 5_000_000;

const contextOf = (canvas) => canvas.getContext('2d', { alpha: false });
const pixelsOf = ({ width, height }) => width * height;

/** Frees the pixels now. The garbage collector would let hundreds of megabytes gather first. */
function destroy(canvas) {
  canvas.width = 0;
}

/** Reuses canvases, since new ones cost more time than all the rest of showing a page. */
export function createCanvasPool() {
  const spares = [];

  function find({ width, height }) {
    const index = spares.findIndex((spare) => spare.width === width && spare.height === height);
    if (index >= 0) return spares.splice(index, 1)[0];
    return Object.assign(document.createElement('canvas'), { width, height });
  }

  function giveBack(canvas) {
    canvas.remove();
    spares.push(canvas);
    while (spares.reduce((sum, spare) => sum + pixelsOf(spare), 0) > MAX_SPARE_PIXELS) {
      destroy(spares.shift());
    }
  }

  return {
    giveBack,

    /** A canvas that shows `rows` rows of a drawing, from `firstRow`. */
    take({ buffer, bitmap, width, height }, firstRow, rows) {
      const canvas = find({ width, height: rows });
      if (bitmap) {
        contextOf(canvas).drawImage(bitmap, 0, -firstRow);
      } else {
        const pixels = new Uint8ClampedArray(buffer, 0, width * height * 4);
        contextOf(canvas).putImageData(new ImageData(pixels, width, height), 0, -firstRow);
      }
      return canvas;
    },

    /** Sets canvases up ahead of their use, while the engine is still at work. */
    prepare(size, count) {
      for (const canvas of Array.from({ length: count }, () => find(size))) {
        contextOf(canvas).fillRect(0, 0, size.width, size.height);
        // Reading makes the browser carry out the fill.
        contextOf(canvas).getImageData(0, 0, 1, 1);
        giveBack(canvas);
      }
    },

    clear: () => spares.splice(0).forEach(destroy),
  };
}
