import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FONT_FILES } from './fonts.js';
import { INKS, PAGE, STYLES } from './styles.js';

const workspace = import.meta.dirname;
const compiler = NodeCompiler.create({
  workspace,
  fontArgs: [{ fontBlobs: Object.values(FONT_FILES).map((file) => readFileSync(file)) }],
});

/** Sets sheets with book.typ. `landed` has the first page of each sheet and the page of each mark. */
export function compile(sheets, height) {
  const data = { page: { ...PAGE, height }, inks: INKS, styles: STYLES, sheets };
  compiler.mapShadow(path.join(workspace, 'volume.json'), Buffer.from(JSON.stringify(data)));
  try {
    const compiled = compiler.compile({ mainFilePath: path.join(workspace, 'book.typ') });
    const document = compiled.result;
    if (!document) {
      throw new Error(`Typst failed: ${compiled.takeError().shortDiagnostics[0].message}`);
    }
    return {
      pageCount: document.numOfPages,
      landed: compiler.query(document, { selector: '<pages>', field: 'value' })[0],
      pdf: compiler.pdf(document, { pdfTags: false }),
    };
  } finally {
    // Typst would keep the layout of every volume that it has set.
    compiler.evictCache(0);
  }
}
