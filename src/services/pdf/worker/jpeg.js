import { muteExif } from '../../../utils/pdf/pictures.js';
import { pdfium, readBytes } from './pdfium.js';

/** A JPEG can be decoded straight to a half, a quarter or an eighth of its size. */
const SHRINKS = [8, 4, 2];

async function decode({ object, width, height, box }) {
  const jpeg = readBytes((buffer, length) =>
    pdfium.FPDFImageObj_GetImageDataRaw(object, buffer, length),
  );
  const shrink = SHRINKS.find(
    (by) => width / by >= box.right - box.left && height / by >= box.bottom - box.top,
  );
  const decoder = new ImageDecoder({
    data: muteExif(jpeg),
    type: 'image/jpeg',
    colorSpaceConversion: 'none',
    ...(shrink && {
      desiredWidth: Math.ceil(width / shrink),
      desiredHeight: Math.ceil(height / shrink),
    }),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

/**
 * A canvas of `size` with a `plainPicture` on white. The browser's decoder is three times as fast
 * as PDFium's; where there is none, or it refuses the picture, this gives null.
 */
export async function drawJpeg(picture, size) {
  const image = await decode(picture).catch(() => null);
  if (!image) return null;

  const { box, clip } = picture;
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.rect(clip.left, clip.top, clip.right - clip.left, clip.bottom - clip.top);
  context.clip();
  context.drawImage(image, box.left, box.top, box.right - box.left, box.bottom - box.top);
  image.close();
  return context;
}
