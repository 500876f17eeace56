import { concatTransformationMatrix, drawObject, PDFDocument } from 'pdf-lib';
import { drawPages } from '../typeset/draw.js';
import { writeGenerated } from './output.js';

const PAGE_SIZE = [390, 780];
const LETTERS = 'أبجد هوز حطي كلمن سعفص قرشت ثخذ ضظغ';
const BLANK_PAGES = 1000;
const PICTURES = [
  { side: 256, BitsPerComponent: 8, pattern: '20406080a0c0e0' },
  { side: 1024, BitsPerComponent: 1, pattern: 'ffffffffffffffc3' },
];

/** Text of two sizes, since PDFium draws large glyphs as outlines and small ones from bitmaps. */
function typesetPage() {
  const lines = Array(10).fill([{ style: 'plain', text: LETTERS }]);
  const paragraphs = ['paragraph', 'ayahTitle'].map((kind) => ({ kind, lines, runsOn: false }));
  return drawPages([{ paragraphs, spacing: 1 }], PAGE_SIZE[1]);
}

function addScan(pdf, { side, BitsPerComponent, pattern }) {
  const pixels = Buffer.alloc((side ** 2 * BitsPerComponent) / 8, pattern, 'hex');
  const picture = pdf.context.flateStream(pixels, {
    Subtype: 'Image',
    Width: side,
    Height: side,
    BitsPerComponent,
    ColorSpace: 'DeviceGray',
  });
  const page = pdf.addPage(PAGE_SIZE);
  page.pushOperators(
    concatTransformationMatrix(PAGE_SIZE[0], 0, 0, PAGE_SIZE[1], 0, 0),
    drawObject(page.node.newXObject('Scan', pdf.context.register(picture))),
  );
}

/**
 * Writes the book that a browser's PDF engine practises on: a typeset page, a long run of blank
 * ones, a grey scan and a black-and-white one.
 */
export async function bundleSamplePdf() {
  const pdf = await PDFDocument.load(typesetPage(), { updateMetadata: false });
  for (let count = 0; count < BLANK_PAGES; count++) pdf.addPage(PAGE_SIZE);
  for (const picture of PICTURES) addScan(pdf, picture);
  await writeGenerated('sample.pdf', await pdf.save({ objectsPerTick: Infinity }));
}
