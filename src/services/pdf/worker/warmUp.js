// A browser compiles each part of PDFium on first use, and optimises it only after much use. The
// first page of a book would pay for both, so a made-up page is drawn before any book is opened.
import { recycle } from './buffers.js';
import { loadDocument } from './document.js';
import { drawTile } from './draw.js';

const ROUNDS = 4;
const BOX = { width: 390, height: Infinity };
const DENSITY = 3;
const SCAN_SIDE = 1024;

/** Text of both sizes, since PDFium draws large glyphs as outlines and small ones from bitmaps. */
const TEXT = Array.from(
  { length: 24 },
  (_, line) =>
    `BT /F ${line % 4 ? 19 : 12} Tf 20 ${20 + line * 28} Td (Pages of a good book, 0123456789.) Tj ET`,
).join('\n');
const SCAN_BITS = `${'ff'.repeat(7)}c3`.repeat((SCAN_SIDE * SCAN_SIDE) / 64);

const stream = (entries, data) =>
  `<<${entries} /Length ${data.length}>> stream\n${data}\nendstream`;

const OBJECTS = [
  '<</Type /Catalog /Pages 2 0 R>>',
  '<</Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /MediaBox [0 0 390 890] /Resources 5 0 R>>',
  '<</Type /Page /Parent 2 0 R /Contents 6 0 R>>',
  '<</Type /Page /Parent 2 0 R /Contents 7 0 R>>',
  '<</Font <</F <</Type /Font /Subtype /Type1 /BaseFont /Times-Roman>> >> /XObject <</S 8 0 R>> >>',
  stream('', TEXT),
  stream('', '390 0 0 720 0 0 cm /S Do'),
  stream(
    `/Subtype /Image /Width ${SCAN_SIDE} /Height ${SCAN_SIDE} /BitsPerComponent 1
    /ColorSpace /DeviceGray /Filter /ASCIIHexDecode`,
    SCAN_BITS,
  ),
];

function samplePdf() {
  let text = '%PDF-1.4\n';
  let table = `xref\n0 ${OBJECTS.length + 1}\n0000000000 65535 f \n`;
  OBJECTS.forEach((object, index) => {
    table += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj ${object} endobj\n`;
  });
  const trailer = `trailer <</Root 1 0 R /Size ${OBJECTS.length + 1}>>\nstartxref\n${text.length}`;
  return new TextEncoder().encode(`${text}${table}${trailer}\n%%EOF`);
}

/** Stops early once `isWanted()`, so that a book never waits for more than one page of it. */
export async function warmUp(isWanted) {
  const pdf = samplePdf();
  const document = loadDocument({
    size: () => pdf.length,
    read(target, at) {
      target.set(pdf.subarray(at, at + target.length));
      return target.length;
    },
  });
  for (let turn = 0; turn < ROUNDS * document.pageCount; turn++) {
    await new Promise((resolve) => setTimeout(resolve));
    if (isWanted()) break;
    const tile = { page: (turn % document.pageCount) + 1, box: BOX, band: 0 };
    recycle((await drawTile(document, tile, DENSITY)).buffer);
  }
  document.close();
}
