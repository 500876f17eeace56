// Small PDFs that exercise the page view.
import {
  grayscale,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { numberedPdf } from './library.js';

/** A PDF whose security handler accepts no empty password. */
export const lockedPdf = () =>
  numberedPdf(2, ({ context }) => {
    const key = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: 'Standard', V: 1, R: 2, O: key, U: key, P: -4 }),
    );
  });

/** Page 1 has a link in each quarter of its height: to page 30, the web, a script and another file. */
export const linkedPdf = () =>
  numberedPdf(40, (document) => {
    const actions = [
      { S: 'GoTo', D: [document.getPage(29).ref, 'Fit'] },
      { S: 'URI', URI: PDFString.of('https://example.org/source') },
      { S: 'URI', URI: PDFString.of('javascript:alert(1)') },
      { S: 'GoToR', F: PDFString.of('other.pdf'), D: [4, 'Fit'] },
    ];
    const links = actions.map((action, row) => ({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [0, 390 - row * 130, 300, 520 - row * 130],
      A: action,
    }));
    document.getPage(0).node.set(PDFName.of('Annots'), document.context.obj(links));
  });

/** The side of the pictures below, and of the JPEG that `awkwardPdf` takes. */
export const PICTURE_SIDE = 800;

/** One bit a pixel: bands of ink that grow down the picture, so that no turn or flip matches it. */
const STAIRS = Buffer.from(
  Array.from({ length: (PICTURE_SIDE * PICTURE_SIDE) / 8 }, (_, at) => {
    const [row, byte] = [Math.floor(at / (PICTURE_SIDE / 8)), at % (PICTURE_SIDE / 8)];
    return row % 160 < 90 && byte < row / 10 ? 0x03 : 0xff;
  }),
);

/** An Exif segment that tells a browser, but not a PDF reader, to turn the picture. */
const EXIF_TURNED = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001011200030000000100060000' + '00000000',
  'hex',
);

const FULL = '300 0 0 400 0 0 cm /Picture Do';
const LABEL = 'BT /Font 70 Tf 110 320 Td (Over) Tj ET';

/** A page for each way in which a picture or a page can differ from a plain upright scan. */
export async function awkwardPdf(jpeg) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const image = (bytes, entries) =>
    context.register(
      context.stream(bytes, {
        ...{ Type: 'XObject', Subtype: 'Image', Width: PICTURE_SIDE, Height: PICTURE_SIDE },
        ...entries,
      }),
    );
  const bitonal = (entries) =>
    image(STAIRS, { BitsPerComponent: 1, ColorSpace: 'DeviceGray', ...entries });
  const stencil = (entries) => image(STAIRS, { ImageMask: true, ...entries });
  const photo = (entries, bytes = jpeg) =>
    image(bytes, { BitsPerComponent: 8, ColorSpace: 'DeviceRGB', Filter: 'DCTDecode', ...entries });
  const turned = Buffer.concat([jpeg.subarray(0, 2), EXIF_TURNED, jpeg.subarray(2)]);

  const pages = {
    bitonal: [bitonal(), FULL],
    'bitonal, inverted': [bitonal({ Decode: [1, 0] }), FULL],
    'bitonal, under text': [bitonal(), `q ${FULL} Q ${LABEL}`],
    'bitonal, over text': [bitonal(), `${LABEL} ${FULL}`],
    'bitonal, clipped': [bitonal(), `40 60 120 200 re W n ${FULL}`],
    'bitonal, clipped to a triangle': [bitonal(), `0 0 m 300 0 l 300 400 l h W n ${FULL}`],
    'bitonal, flipped': [bitonal(), '300 0 0 -400 0 400 cm /Picture Do'],
    'bitonal, cropped': [bitonal(), FULL, { CropBox: [50, 20, 250, 220] }],
    'bitonal, rotated 90': [bitonal(), FULL, { Rotate: 90 }],
    'bitonal, rotated 180': [bitonal(), FULL, { Rotate: 180 }],
    'bitonal, on a wide page': [bitonal(), FULL, { MediaBox: [-200, 0, 700, 400] }],
    stencil: [stencil(), FULL],
    'stencil, inverted': [stencil({ Decode: [1, 0] }), FULL],
    'stencil, pale': [stencil(), `0.7 g ${FULL}`],
    jpeg: [photo(), FULL],
    'jpeg, under text': [photo(), `q ${FULL} Q ${LABEL}`],
    'jpeg, inverted': [photo({ Decode: [1, 0, 1, 0, 1, 0] }), FULL],
    'jpeg, masked': [photo({ SMask: bitonal() }), FULL],
    'jpeg, turned by Exif': [photo({}, turned), FULL],
    'jpeg, cropped': [photo(), FULL, { CropBox: [50, 20, 250, 320] }],
  };
  for (const [picture, contents, entries] of Object.values(pages)) {
    const { node } = document.addPage([300, 400]);
    const all = {
      Resources: { XObject: { Picture: picture }, Font: { Font: font.ref } },
      Contents: context.register(context.stream(contents)),
      ...entries,
    };
    for (const [key, value] of context.obj(all).entries()) node.set(key, value);
  }
  return { names: Object.keys(pages), pdf: Buffer.from(await document.save()) };
}

/** Each page lies under so many clear veils that drawing it takes about a second. */
export const slowPdf = () =>
  numberedPdf(12, (document) => {
    for (const page of document.getPages()) {
      for (let veil = 0; veil < 400; veil++) {
        page.drawRectangle({ ...page.getSize(), color: grayscale(1), opacity: 0.005 });
      }
    }
  });
