import { clamp } from '../../../utils/numbers';

// The two ways in which a drawing appears on a sheet. Both are placed in shares of the page, so
// they stretch with it until a sharper drawing comes.

/** In points. */
export const STRIP_HEIGHT = 128;

export const stripRows = (density) => Math.round(STRIP_HEIGHT * density);

function attach(parent, element, zIndex, shares) {
  Object.assign(element.style, { position: 'absolute', zIndex });
  for (const [side, share] of Object.entries(shares)) element.style[side] = `${share * 100}%`;
  parent.append(element);
  return element;
}

/** A browser keeps up to three copies of a canvas, so only a band's strips in view get one. */
export function createBandLayer(sheet, drawing, { canvases, release, density }) {
  const { top, height, pageRows } = drawing;
  const band = attach(sheet, document.createElement('div'), 0, {
    top: top / pageRows,
    width: 1,
    height: height / pageRows,
  });
  // The last strip hangs over the foot of the band.
  band.style.overflow = 'hidden';
  const rows = stripRows(density);
  const strips = new Map();

  /** Shows what lies between two shares of the page's height. */
  function show(from, to) {
    const [firstRow, endRow] = [from, to].map((share) => clamp(share * pageRows - top, 0, height));
    const first = Math.floor(firstRow / rows);
    const end = firstRow < endRow ? Math.ceil(endRow / rows) : 0;
    for (const [index, canvas] of strips) {
      if (index >= first && index < end) continue;
      canvases.giveBack(canvas);
      strips.delete(index);
    }
    for (let index = first; index < end; index++) {
      if (strips.has(index)) continue;
      const shares = { left: 0, top: (index * rows) / height, width: 1, height: rows / height };
      strips.set(index, attach(band, canvases.take(drawing, index * rows, rows), 0, shares));
    }
  }

  return {
    show,
    remove() {
      show(0, 0);
      band.remove();
      release(drawing);
    },
  };
}

/** A tile that sharpens an `area` of a page of this `size`. */
export function createDetailLayer(sheet, drawing, { canvases, release }, { size, area }) {
  const canvas = attach(sheet, canvases.take(drawing, 0, drawing.height), 1, {
    left: area.left / size.width,
    top: area.top / size.height,
    width: area.width / size.width,
    height: area.height / size.height,
  });
  release(drawing);
  return { remove: () => canvases.giveBack(canvas) };
}
