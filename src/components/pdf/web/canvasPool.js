/** About as much as a jump frees and needs again. */
const MAX_SPARE_PIXELS = 10_000_000;
/** Heights are rounded up to this, so that the slightly different pages of a scan share canvases. */
const HEIGHT_STEP = 128;

const contextOf = (canvas) => canvas.getContext('2d', { alpha: false });
const pixelsOf = ({ width, height }) => width * height;

function createCanvas({ width, height }) {
  return Object.assign(document.createElement('canvas'), { width, height });
}

/** Frees the pixels now. The garbage collector would let hundreds of megabytes gather first. */
function destroy(canvas) {
  canvas.width = 0;
}

/** Reuses canvases, since a new one costs more time than all the rest of showing a page. */
export function createCanvasPool() {
  const spares = [];

  function find(size, exact) {
    const height = exact ? size.height : Math.ceil(size.height / HEIGHT_STEP) * HEIGHT_STEP;
    const tallest = exact ? height : height + 2 * HEIGHT_STEP;
    const index = spares.findIndex(
      (spare) =>
        spare.width === size.width && spare.height >= size.height && spare.height <= tallest,
    );
    return index < 0 ? createCanvas({ ...size, height }) : spares.splice(index, 1)[0];
  }

  return {
    /** A canvas with a drawing in its top left corner. Unless `exact`, it may be taller. */
    take({ buffer, bitmap, width, height }, { exact }) {
      const canvas = find({ width, height }, exact);
      if (bitmap) {
        contextOf(canvas).drawImage(bitmap, 0, 0);
      } else {
        const pixels = new Uint8ClampedArray(buffer, 0, width * height * 4);
        contextOf(canvas).putImageData(new ImageData(pixels, width, height), 0, 0);
      }
      return canvas;
    },

    giveBack(canvas) {
      canvas.remove();
      spares.push(canvas);
      while (spares.reduce((sum, spare) => sum + pixelsOf(spare), 0) > MAX_SPARE_PIXELS) {
        destroy(spares.shift());
      }
    },

    clear: () => spares.splice(0).forEach(destroy),
  };
}
