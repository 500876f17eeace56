import { muteExif } from './pictures.js';
import { pdfium, readBytes } from '../../../../services/pdfium/pdfium.js';

/** One canvas serves every page, as each new one would stay until the next garbage collection. */
let context;

/** ImageDecoder is no faster, and Chromium caches each frame drawn from it, up to 512 MB. */
function decode({ object, width, box }) {
  const jpeg = readBytes((buffer, length) =>
    pdfium.FPDFImageObj_GetImageDataRaw(object, buffer, length),
  );
  const resizeWidth = box.right - box.left;
  return createImageBitmap(new Blob([muteExif(jpeg)]), {
    colorSpaceConversion: 'none',
    resizeWidth,
    resizeHeight: box.bottom - box.top,
    // Below half size, the plain filter would skip pixels.
    resizeQuality: resizeWidth < width / 2 ? 'medium' : 'low',
  }).catch(() => null);
}

/**
 * A canvas of `size` with a `plainPicture` on white. The browser's decoder is much faster than
 * PDFium's; where it refuses the picture, this gives null.
 */
export async function drawJpeg(picture, size) {
  const image = await decode(picture);
  if (!image) return null;

  const { box, clip } = picture;
  context ??= new OffscreenCanvas(1, 1).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  // Setting the size also clears the last page's clip.
  Object.assign(context.canvas, size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.rect(clip.left, clip.top, clip.right - clip.left, clip.bottom - clip.top);
  context.clip();
  context.drawImage(image, box.left, box.top);
  image.close();
  return context;
}
