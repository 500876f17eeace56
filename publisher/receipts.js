import { readdirSync, readFileSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../scripts/paths.js';
import { sha256Of, writeAtomically } from './files.js';
import { filesOf, volumeFile } from './libraryFolder.js';

// A receipt records a finished work, so that a later or an interrupted run need not set it again.

const TOOLS =
  /typst-ts-node-compiler$|harfbuzzjs$|pdf-lib$|fflate$|@expo-google-fonts\/|\/quran[^/]*$/;

const CODE_FOLDERS = ['publisher/text', 'publisher/typeset', 'src/utils/volumeIndex'];
const CODE_FILES = [
  'publisher/bundle/quranSource.js',
  'publisher/libraryFolder.js',
  'src/utils/reader/direction.js',
  'src/utils/text/digits.js',
  'src/utils/text/normalize.js',
];

const readText = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .sort()
    .map((name) => path.join(folder, name));

/** Changes with the code, the fonts and the tools that decide the bytes of a volume. */
function digestTypesetter() {
  const code = [...CODE_FOLDERS.flatMap(filesIn), ...CODE_FILES].map(readText);
  const { packages } = JSON.parse(readText('package-lock.json'));
  const tools = Object.keys(packages).filter((name) => TOOLS.test(name));
  return sha256Of(JSON.stringify([code, tools.map((name) => packages[name].version)]));
}

const typesetter = digestTypesetter();
const fingerprintOf = (work) => sha256Of(JSON.stringify([typesetter, work]));
const receiptFile = (libraryDir, work) => path.join(libraryDir, '.receipts', `${work.id}.json`);

export const writeReceipt = (libraryDir, work, book) =>
  writeAtomically(
    receiptFile(libraryDir, work),
    JSON.stringify({ fingerprint: fingerprintOf(work), book }),
  );

/** The catalog entry of a work whose inputs are unchanged and whose files are whole, or null. */
export async function finishedBook(libraryDir, work) {
  try {
    const { fingerprint, book } = JSON.parse(await readFile(receiptFile(libraryDir, work), 'utf8'));
    for (const { remoteKey, sizeBytes } of filesOf(book)) {
      if ((await stat(volumeFile(libraryDir, remoteKey))).size !== sizeBytes) return null;
    }
    return fingerprint === fingerprintOf(work) ? book : null;
  } catch {
    // Whatever is wrong with the receipt or the files, setting the work again mends it.
    return null;
  }
}
