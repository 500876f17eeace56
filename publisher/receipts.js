import { readFileSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../scripts/paths.js';
import { sha256Of, writeAtomically } from './files.js';
import { filesOf, volumeFile } from './libraryFolder.js';

// A receipt records a finished work, so that a later or an interrupted run need not set it again.

const IMPORTED = /^(?:import|export) (?:[^;'=]* from )?'([^']+)';/gm;

const readText = (file) => readFileSync(path.join(ROOT, file), 'utf8');

/** The files that the typesetter imports, directly or not, and the packages that it may use. */
export function typesetterInputs() {
  const files = new Set(['publisher/typesetWork.js']);
  // Fonts and texts are read from their packages, not imported.
  const packages = new Set(
    Object.keys(JSON.parse(readText('publisher/package.json')).dependencies),
  );
  for (const file of files) {
    for (const [, name] of readText(file).matchAll(IMPORTED)) {
      if (name.startsWith('.')) files.add(path.posix.join(path.posix.dirname(file), name));
      else packages.add(name);
    }
  }
  return { files: [...files], packages: [...packages] };
}

/** Changes with the code, the fonts and the tools that decide the bytes of a volume. */
function digestTypesetter() {
  const { files, packages } = typesetterInputs();
  const versions = Object.entries(JSON.parse(readText('package-lock.json')).packages)
    .filter(([folder]) => packages.includes(folder.split('node_modules/').at(-1)))
    .map(([, { version }]) => version);
  return sha256Of(JSON.stringify([files.map(readText), versions]));
}

const typesetter = digestTypesetter();
const fingerprintOf = (work) => sha256Of(JSON.stringify([typesetter, work]));
const receiptFile = (libraryDir, work) => path.join(libraryDir, '.receipts', `${work.id}.json`);

export const writeReceipt = (libraryDir, work, result) =>
  writeAtomically(
    receiptFile(libraryDir, work),
    JSON.stringify({ fingerprint: fingerprintOf(work), result }),
  );

/** What typesetting gave, if the inputs are unchanged and the files are whole; or null. */
export async function finishedResult(libraryDir, work) {
  try {
    const { fingerprint, result } = JSON.parse(
      await readFile(receiptFile(libraryDir, work), 'utf8'),
    );
    for (const { remoteKey, sizeBytes } of filesOf(result)) {
      if ((await stat(volumeFile(libraryDir, remoteKey))).size !== sizeBytes) return null;
    }
    return fingerprint === fingerprintOf(work) ? result : null;
  } catch {
    // Whatever is wrong with the receipt or the files, setting the work again mends it.
    return null;
  }
}
