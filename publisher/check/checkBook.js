import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { sha256Of } from '../files.js';
import { volumeFile } from '../libraryFolder.js';
import { readIndex } from '../readIndex.js';
import { readPdf } from '../readPdf.js';
import { readSources } from '../readWork.js';
import { PAGE } from '../typeset/styles.js';
import { checkWords, wordsToPublish } from './words.js';

async function readVerified(libraryDir, { remoteKey, sizeBytes, sha256 }) {
  const bytes = await readFile(volumeFile(libraryDir, remoteKey));
  if (bytes.length === sizeBytes && sha256Of(bytes) === sha256) return bytes;
  throw new Error(`${remoteKey} differs from its size or checksum in the catalog`);
}

/** PDFium keeps Arabic words in order, but moves marks, digits and punctuation about within a line. */
function isSamePage(drawn, text) {
  const lettersOf = (page) => page.replace(/\P{L}|\P{Script_Extensions=Arabic}/gu, '');
  const charactersOf = (page) => [...page.replace(/[^\p{L}\p{M}\p{N}]/gu, '')].sort().join('');
  const [a, b] = [drawn, text].map((page) => page.normalize('NFKD'));
  return lettersOf(a) === lettersOf(b) && charactersOf(a) === charactersOf(b);
}

function checkTypesetPdf(drawn, index, name) {
  for (const part of ['labels', 'contents']) {
    if (!isDeepStrictEqual(drawn[part], index[part])) {
      throw new Error(`${name} and its index differ in their ${part}`);
    }
  }
  const at = index.pages.findIndex((text, page) => !isSamePage(drawn.pages[page], text));
  if (at >= 0) throw new Error(`page ${at + 1} of ${name} does not have the text of its index`);
}

/** The source page, which ends with the licence, is the last before the book's own text. */
const bookPagesOf = ({ pages }) =>
  pages.slice(pages.findIndex((text) => text.includes('Licence:')) + 1);

/**
 * A worker's job: throws unless a book's files match the catalog and, where it was typeset from
 * `work`, its PDFs match their indexes and those the source. Resolves to the words compared.
 */
export default async function checkBook({ book, work, libraryDir }) {
  const indexes = new Map();
  for (const volume of book.volumes) {
    const drawn = readPdf(await readVerified(libraryDir, volume), { topMargin: PAGE.top });
    const index = volume.index
      ? await readIndex(await readVerified(libraryDir, volume.index))
      : drawn;
    if ([drawn, index].some(({ pages }) => pages.length !== volume.pageCount)) {
      throw new Error(`${volume.id} does not have ${volume.pageCount} pages`);
    }
    if (work) checkTypesetPdf(drawn, index, volume.id);
    indexes.set(volume.number, index);
  }
  if (!work) return 0;

  const expected = wordsToPublish(work, await readSources(work));
  const inSourceOrder = work.markup?.volumeOrder ?? [...indexes.keys()];
  checkWords(
    expected,
    inSourceOrder.flatMap((number) => bookPagesOf(indexes.get(number))).join('\n'),
  );
  return expected.length;
}
