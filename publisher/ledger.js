// What the publisher remembers about a library beside its catalog. No app reads it.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeAtomically } from './files.js';

const ledgerFile = (libraryDir) => path.join(libraryDir, '.ledger.json');

/**
 * `withdrawn` lists the ids of books and volumes. `own` maps each book of the operator's to its
 * `{ title, author, language, volumes: [{ number, sha256, pageCount, name? }] }`.
 */
export async function readLedger(libraryDir) {
  const file = ledgerFile(libraryDir);
  if (!existsSync(file)) return { withdrawn: [], own: new Map() };
  try {
    const { withdrawn, own } = JSON.parse(await readFile(file, 'utf8'));
    return { withdrawn: [...withdrawn], own: new Map(own) };
  } catch (error) {
    throw new Error(`${file} cannot be read (${error.message}). Restore it from a backup.`);
  }
}

export const writeLedger = (libraryDir, { withdrawn, own }) =>
  writeAtomically(ledgerFile(libraryDir), JSON.stringify({ withdrawn, own: [...own] }));

/** The ledger's record of a book, brought up to date with its catalog entry. */
export function recordOf({ id, title, author, language, volumes }, ledger) {
  const known = new Map(ledger.own.get(id)?.volumes.map((volume) => [volume.number, volume]));
  for (const volume of volumes) {
    const [number, pageCount] = [volume.number, volume.pageCount].map(Number);
    const name = volume.name ?? known.get(number)?.name;
    known.set(number, { number, sha256: `${volume.sha256}`.toLowerCase(), pageCount, name });
  }
  // A file that was given a new number no longer holds its old one.
  const hasMoved = ({ number, sha256 }) =>
    !volumes.some((volume) => Number(volume.number) === number) &&
    volumes.some((volume) => volume.sha256 === sha256);
  const kept = [...known.values()].filter((volume) => !hasMoved(volume));
  return { title, author, language, volumes: kept };
}

export class LibraryBusyError extends Error {}

function isRunning(pid) {
  try {
    // In a container, a later run may be given the id of the one that was killed.
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Runs `job` as the library's only writer, since each run clears away files that are not listed. */
export async function withLock(libraryDir, job) {
  const file = path.join(libraryDir, '.lock');
  await mkdir(libraryDir, { recursive: true });
  if (existsSync(file) && !isRunning(Number(await readFile(file, 'utf8')))) await rm(file);
  await writeFile(file, String(process.pid), { flag: 'wx' }).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
    throw new LibraryBusyError(`Another run is publishing there. If none is, delete ${file}.`);
  });
  try {
    return await job();
  } finally {
    await rm(file, { force: true });
  }
}
