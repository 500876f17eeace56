import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import path from 'node:path';
import { FONTS } from './fonts.js';
import { INKS, ORNAMENT_HEIGHT, PAGE, STYLES } from './styles.js';

const workspace = import.meta.dirname;
const compiler = NodeCompiler.create({
  workspace,
  fontArgs: [{ fontBlobs: Object.values(FONTS).flatMap(Object.values) }],
});

/** Draws pages with book.typ, and returns the PDF. */
export function drawPages(pages, height) {
  const frame = { ...PAGE, height, ornament: ORNAMENT_HEIGHT };
  const data = JSON.stringify({ frame, inks: INKS, styles: STYLES, pages });
  compiler.mapShadow(path.join(workspace, 'volume.json'), Buffer.from(data));
  try {
    const compiled = compiler.compile({ mainFilePath: path.join(workspace, 'book.typ') });
    const document = compiled.result;
    if (!document) {
      throw new Error(`Typst failed: ${compiled.takeError().shortDiagnostics[0].message}`);
    }
    if (document.numOfPages !== pages.length) {
      throw new Error('a page overflowed, so the index would not match the PDF');
    }
    return compiler.pdf(document, { pdfTags: false });
  } finally {
    // Typst would keep the layout of every volume that it has drawn.
    compiler.evictCache(0);
  }
}
