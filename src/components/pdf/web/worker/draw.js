import { measureTile } from '../layout/tiles.js';
import { copyOut } from './buffers.js';
import { drawJpeg } from './jpeg.js';
import { pdfium, view, withMemory } from '../../../../services/pdfium/pdfium.js';
import { drawBitonal, plainPicture } from './scan.js';

const BITMAP_BGRX = 3;
const WITH_ANNOTATIONS = 0x01;
const RGB_ORDER = 0x10;
/** The shape of the blank that stands for a page that cannot be read. */
const BLANK_ASPECT = Math.SQRT2;

/**
 * Draws an `area` of a page of `size`. `drawBackdrop` may first draw some of the page's objects
 * into `target()`, and return them, for PDFium to leave out.
 */
function rasterize(page, size, { left, top, width, height }, drawBackdrop = () => []) {
  const bytes = width * height * 4;
  return withMemory(bytes, (pixels) => {
    const target = () => new ImageData(view(Uint8ClampedArray, pixels, bytes), width, height);
    view(Uint8Array, pixels, bytes).fill(255);
    const drawn = drawBackdrop(target);

    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, BITMAP_BGRX, pixels, width * 4);
    const flags = WITH_ANNOTATIONS | RGB_ORDER;
    drawn.forEach((object) => pdfium.FPDFPageObj_SetIsActive(object, false));
    pdfium.FPDF_RenderPageBitmap(bitmap, page, -left, -top, size.width, size.height, 0, flags);
    drawn.forEach((object) => pdfium.FPDFPageObj_SetIsActive(object, true));
    pdfium.FPDFBitmap_Destroy(bitmap);
    return copyOut(target());
  });
}

async function drawWholePage(document, page, size) {
  const area = { left: 0, top: 0, ...size };
  const first = plainPicture(document, page, size, 0);

  const jpeg = first?.kind === 'jpeg' && (await drawJpeg(first, size));
  if (jpeg) {
    const alone = pdfium.FPDFPage_CountObjects(page) + pdfium.FPDFPage_GetAnnotCount(page) === 1;
    if (alone) return { bitmap: jpeg.canvas.transferToImageBitmap(), ...size };
    return rasterize(page, size, area, (target) => {
      target().data.set(jpeg.getImageData(0, 0, size.width, size.height).data);
      return [first.object];
    });
  }

  return rasterize(page, size, area, (target) => {
    const drawn = [];
    let picture = first?.kind === 'jpeg' ? null : first;
    while (picture && drawBitonal(picture, target)) {
      drawn.push(picture.object);
      // Any other picture's white would have to cover the ink below it.
      const next = plainPicture(document, page, size, drawn.length);
      picture = next?.kind === 'stencil' ? next : null;
    }
    return drawn;
  });
}

/** A page's height over its width, as it is shown: cropped and rotated. */
function aspectOf(page) {
  return pdfium.FPDF_GetPageHeightF(page) / pdfium.FPDF_GetPageWidthF(page) || BLANK_ASPECT;
}

/**
 * Draws a tile of `planTiles`, into an RGBA `buffer` or a `bitmap` of `width` and `height`. It
 * begins at row `top` of the page's `pageRows`.
 */
export async function drawTile(document, tile, density) {
  const page = document.page(tile.page);
  const aspect = aspectOf(page);
  const { size, area } = measureTile(tile, aspect, density);
  const isWhole = area.width === size.width && area.height === size.height;
  const pixels = isWhole ? await drawWholePage(document, page, size) : rasterize(page, size, area);
  return { aspect, top: area.top, pageRows: size.height, ...pixels };
}
