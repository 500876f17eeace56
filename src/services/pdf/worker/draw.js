import { fitPage } from '../../../utils/pdf/camera';
import { wholePageDensity } from '../../../utils/pdf/tiles';
import { pdfium, view, withMemory } from './pdfium';

const BITMAP_BGRX = 3;
const WITH_ANNOTATIONS = 0x01;
const RGB_ORDER = 0x10;
/** The shape of the blank that stands for a page that cannot be read. */
const BLANK_ASPECT = Math.SQRT2;

const toPixels = (lengths, density) =>
  Object.fromEntries(
    Object.entries(lengths).map(([name, points]) => [name, Math.ceil(points * density)]),
  );

function rasterize(page, size, { left, top, width, height }) {
  const bytes = width * height * 4;
  return withMemory(bytes, (pixels) => {
    view(Uint8Array, pixels, bytes).fill(255);
    const target = pdfium.FPDFBitmap_CreateEx(width, height, BITMAP_BGRX, pixels, width * 4);
    const flags = WITH_ANNOTATIONS | RGB_ORDER;
    pdfium.FPDF_RenderPageBitmap(target, page, -left, -top, size.width, size.height, 0, flags);
    pdfium.FPDFBitmap_Destroy(target);
    return createImageBitmap(new ImageData(view(Uint8ClampedArray, pixels, bytes), width, height));
  });
}

/** Draws a tile of `planTiles`. `aspect` is the page's height over its width, as it is shown. */
export async function drawTile(document, tile, screenDensity) {
  const page = document.page(tile.page);
  const aspect = pdfium.FPDF_GetPageHeightF(page) / pdfium.FPDF_GetPageWidthF(page) || BLANK_ASPECT;
  const size = tile.size ?? fitPage(aspect, tile.box);
  const area = tile.area ?? { left: 0, top: 0, ...size };
  const density = tile.area ? screenDensity : wholePageDensity(size, screenDensity);
  const bitmap = await rasterize(page, toPixels(size, density), toPixels(area, density));
  return { aspect, bitmap };
}
