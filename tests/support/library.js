import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { reachOf } from '../../publisher/libraryFolder.js';
import { anchorsOf } from '../../src/utils/volumeIndex/blocks.js';
import { encodeIndex, withBlocks } from '../../src/utils/volumeIndex/encode.js';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A PDF whose pages each show their number. `customize` may change the document before saving. */
export async function numberedPdf(pageCount, customize) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let page = 1; page <= pageCount; page++) {
    document.addPage([300, 520]).drawText(`Page ${page}`, { x: 60, y: 260, size: 40, font });
  }
  await customize?.(document);
  return Buffer.from(await document.save());
}

/** An index is given as its bytes, as the JSON of version 1, or as the content of version 2. */
function indexBytes(index) {
  if (ArrayBuffer.isView(index)) return index;
  return Buffer.from(index.version ? JSON.stringify(index) : encodeIndex(index));
}

/**
 * Writes a library into a new temporary folder and resolves to `{ dir, catalog }`. A book needs an
 * `id` and `volumes`. A volume is `{ pageCount, pdf?, index? }`, and gets the id `<book>-<number>`.
 * Any other field of either goes into the catalog as given.
 */
export async function writeLibrary(books) {
  const dir = await mkdtemp(path.join(tmpdir(), 'library-'));
  await mkdir(path.join(dir, 'volumes'));

  async function publish(remoteKey, bytes) {
    await writeFile(path.join(dir, 'volumes', remoteKey), bytes);
    return { remoteKey, sizeBytes: bytes.length, sha256: sha256Of(bytes) };
  }

  async function volumeOf(bookId, { pdf, index, ...fields }, number) {
    const id = `${bookId}-${number}`;
    const bytes = pdf ?? (await numberedPdf(fields.pageCount, (document) => document.setTitle(id)));
    return {
      id,
      bookId,
      number,
      ...(await publish(`${id}.pdf`, bytes)),
      ...(index && { index: await publish(`${id}.json`, indexBytes(index)) }),
      ...(index?.pages && reachOf(anchorsOf(withBlocks(index.pages)))),
      ...fields,
    };
  }

  const catalog = await Promise.all(
    books.map(async ({ volumes, ...book }) => ({
      title: `Title of ${book.id}`,
      author: `Author of ${book.id}`,
      category: 'hadith',
      tradition: 'general',
      language: 'ar',
      ...book,
      volumes: await Promise.all(volumes.map((volume, at) => volumeOf(book.id, volume, at + 1))),
    })),
  );
  await writeFile(path.join(dir, 'catalog.json'), JSON.stringify(catalog));
  return { dir, catalog };
}
