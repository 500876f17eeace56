// The two ways in which a drawing appears on a sheet. Both are placed in shares of the page, so
// they stretch with it until a sharper drawing comes.

/** In points. */
export const STRIP_HEIGHT = 128;

export const stripRows = (density) => Math.round(STRIP_HEIGHT * density);

function attach(sheet, canvas, zIndex, shares) {
  Object.assign(canvas.style, { position: 'absolute', zIndex });
  for (const [side, share] of Object.entries(shares)) canvas.style[side] = `${share * 100}%`;
  sheet.append(canvas);
  return canvas;
}

/** A browser keeps up to three copies of a canvas, so only a page's strips in view get one. */
export function createPageLayer(sheet, drawing, { canvases, release, density }) {
  const rows = stripRows(density);
  const share = rows / drawing.height;
  const strips = new Map();

  /** Shows what lies between two shares of the page's height. */
  function show(from, to) {
    const [first, end] = [Math.floor(from / share), from < to ? Math.ceil(to / share) : 0];
    for (const [index, canvas] of strips) {
      if (index >= first && index < end) continue;
      canvases.giveBack(canvas);
      strips.delete(index);
    }
    for (let index = first; index < end; index++) {
      if (strips.has(index)) continue;
      // The last strip hangs over the foot of the sheet, which cuts it off.
      const shares = { left: 0, top: index * share, width: 1, height: share };
      strips.set(index, attach(sheet, canvases.take(drawing, index * rows, rows), 0, shares));
    }
  }

  return {
    show,
    remove() {
      show(0, 0);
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
