import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { toLatinDigits } from '../../src/utils/text/digits.js';
import { addToCatalog, catalogEntry } from '../catalog.js';
import { readCatalog, storeVolume } from '../libraryFolder.js';
import { readPdf } from '../readPdf.js';
import { QURAN_FALLBACK, WORKS } from '../works.js';
import { readMetadata } from './metadata.js';
import { numberVolumes } from './volumeNumbers.js';

const LARGEST = { metadata: 100_000, pdf: 1_000_000_000 };

const isMetadata = (name) => /^book\.ya?ml$/i.test(name);
const isPdf = (name) => /\.pdf$/i.test(name);
// Hidden files include the "._1.pdf" that macOS leaves beside each file on a shared disk.
const namesIn = async (folder) =>
  (await readdir(folder)).filter((name) => !name.startsWith('.')).sort();

/** `root` itself if it holds a book, or else each folder in it. */
async function bookFolders(root) {
  const names = await namesIn(root);
  if (names.some(isMetadata)) return [root];
  const folders = [];
  for (const name of names) {
    if ((await stat(path.join(root, name))).isDirectory()) folders.push(path.join(root, name));
  }
  // Loose PDFs are reported as a book that lacks its metadata.
  return names.some(isPdf) || folders.length === 0 ? [root, ...folders] : folders;
}

/** Calls `job` with a file's bytes, and puts the file's name before whatever goes wrong. */
async function withFile(folder, name, largest, job) {
  const file = path.join(folder, name);
  try {
    if ((await stat(file)).size > largest) {
      throw new Error(`it is larger than ${largest.toLocaleString('en')} bytes`);
    }
    return await job(await readFile(file));
  } catch (error) {
    throw new Error(`${name}: ${error.message}`);
  }
}

const tidyText = (text) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]|\ufffe/gu, '')
    .trim();

function indexOf(pdf) {
  const { labels, contents, pages } = readPdf(pdf);
  return {
    labels: labels.map((label) => label && toLatinDigits(label)),
    contents,
    pages: pages.map(tidyText),
  };
}

async function publishFolder(folder, libraryDir, takenIds) {
  const names = await namesIn(folder);
  if (!names.some(isMetadata)) throw new Error('it has no book.yaml');
  if (!names.some(isPdf)) throw new Error('it has no PDF files');
  const facts = await withFile(folder, names.find(isMetadata), LARGEST.metadata, (bytes) =>
    readMetadata(bytes, path.basename(folder)),
  );
  if (takenIds.has(facts.id)) {
    throw new Error(`another book has the id "${facts.id}"; set "id" in book.yaml`);
  }
  takenIds.add(facts.id);

  const files = numberVolumes(names.filter(isPdf));
  const volumes = [];
  const faults = [];
  for (const { name, number } of files) {
    const store = (pdf) =>
      storeVolume(libraryDir, { bookId: facts.id, number, pdf, index: indexOf(pdf) });
    await withFile(folder, name, LARGEST.pdf, store).then(
      (volume) => volumes.push(volume),
      (error) => faults.push(error.message),
    );
  }
  if (faults.length > 0) throw new Error(faults.join('. '));
  return { book: catalogEntry(facts, volumes), files };
}

/**
 * Publishes the operator's PDFs, a folder for each book. A book with a fault stays as it was in the
 * catalog. Resolves to an outcome for each: `{ id, book, files }` or `{ id, error }`.
 */
export async function publishFolders(root, { libraryDir, onOutcome }) {
  // A damaged catalog should stop the run now, not at its end.
  await readCatalog(libraryDir);
  const takenIds = new Set([...WORKS, ...QURAN_FALLBACK].map((work) => work.id));
  const outcomes = [];
  const folders = await bookFolders(root);
  for (const folder of folders) {
    const result = await publishFolder(folder, libraryDir, takenIds).catch((error) => ({ error }));
    outcomes.push({ id: result.book?.id ?? folder, ...result });
    onOutcome?.(outcomes.at(-1), folders.length);
  }
  await addToCatalog(libraryDir, outcomes);
  return outcomes;
}
