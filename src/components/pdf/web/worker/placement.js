import { pdfium, view, withMemory } from '../../../../services/pdfium/pdfium.js';

const SEGMENT_CURVE = 1;

/** Where a point of the page falls in a bitmap of the whole page that has this `size`. */
function toPixel(page, { width, height }, [x, y]) {
  return withMemory(8, (pixel) => {
    pdfium.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, pixel, pixel + 4);
    return [...view(Int32Array, pixel, 2)];
  });
}

const overlap = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

/** The box of an upright picture, or null if it is turned, mirrored or slanted. */
function pictureBox(page, size, picture) {
  const [a, b, c, d, e, f] = withMemory(24, (matrix) => {
    pdfium.FPDFPageObj_GetMatrix(picture, matrix);
    return [...view(Float32Array, matrix, 6)];
  });
  const [left, top] = toPixel(page, size, [c + e, d + f]);
  const [right, topOfRight] = toPixel(page, size, [a + c + e, b + d + f]);
  const [leftOfBottom, bottom] = toPixel(page, size, [e, f]);
  const upright = top === topOfRight && left === leftOfBottom && right > left && bottom > top;
  return upright ? { left, top, right, bottom } : null;
}

/** The box of one clipping path, or null if it is not an upright rectangle. */
function clipBox(page, size, clip, path) {
  const count = pdfium.FPDFClipPath_CountPathSegments(clip, path);
  if (count < 4 || count > 5) return null;
  const corners = [];
  for (let index = 0; index < count; index++) {
    const segment = pdfium.FPDFClipPath_GetPathSegment(clip, path, index);
    if (pdfium.FPDFPathSegment_GetType(segment) === SEGMENT_CURVE) return null;
    const point = withMemory(8, (xy) => {
      pdfium.FPDFPathSegment_GetPoint(segment, xy, xy + 4);
      return [...view(Float32Array, xy, 2)];
    });
    corners.push(toPixel(page, size, point));
  }
  const square = corners.every(
    ([x, y], at) => x === corners.at(at - 1)[0] || y === corners.at(at - 1)[1],
  );
  if (!square) return null;
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** The `box` that a picture fills and the `clip` of it that shows, or null unless both are plain. */
export function placePicture(page, size, picture) {
  const box = pictureBox(page, size, picture);
  const clipPath = pdfium.FPDFPageObj_GetClipPath(picture);
  const pathCount = pdfium.FPDFClipPath_CountPaths(clipPath);
  // A clip with no path is made of text.
  if (!box || pathCount === 0) return null;
  const clips = Array.from({ length: pathCount }, (_, path) => clipBox(page, size, clipPath, path));
  if (clips.includes(null)) return null;
  const wholePage = { left: 0, top: 0, right: size.width, bottom: size.height };
  const clip = [box, ...clips].reduce(overlap, wholePage);
  return clip.right > clip.left && clip.bottom > clip.top ? { box, clip } : null;
}
