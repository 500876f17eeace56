import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { readCatalog, readSightings } from '../../server/libraryFiles.js';
import { bookSchema, MAX_CATALOG_BYTES, volumeSchema } from '../../src/utils/library/catalog.js';
import { filesOf, volumeFile } from '../libraryFolder.js';
import { runInWorkers } from '../workers.js';
import { WORKS } from '../works.js';

function describe(issue) {
  const field = `"${v.getDotPath(issue)}"`;
  if (issue.input === undefined) return `${field} is missing`;
  const choices = issue.type === 'picklist' ? `, not one of ${issue.expected}` : '';
  return `${field} is ${JSON.stringify(issue.input)}${choices}`;
}

/** An entry as the app reads it. Throws if the app would skip it, or drop a field of it. */
function readAsApp(schema, entry, name) {
  const { success, output, issues } = v.safeParse(schema, entry, { abortPipeEarly: true });
  if (!success) throw new Error(`the app skips ${name}: ${issues.map(describe).join('; ')}`);
  for (const field of Object.keys(schema.entries)) {
    const given = JSON.stringify(entry[field] ?? '');
    if (given !== '""' && output[field] === undefined) {
      throw new Error(`the app ignores "${field}" of ${name}, which is ${given}`);
    }
    if (given.includes('\ufffd')) {
      throw new Error(`"${field}" of ${name} was garbled by another encoding; type it again`);
    }
  }
  return output;
}

function readBook(entry, catalog) {
  const book = readAsApp(bookSchema, entry, 'the book');
  const volumes = entry.volumes.map((volume, at) =>
    readAsApp(volumeSchema, volume, `volume ${volume.number ?? `entry ${at + 1}`}`),
  );
  if (volumes.length === 0) throw new Error('the app skips a book that has no volumes');
  const isRepeated = ({ id }, all) => all.filter((other) => `${other.id}` === id).length > 1;
  const allVolumes = catalog.flatMap((other) => other.volumes);
  const repeated = isRepeated(book, catalog)
    ? book
    : volumes.find((volume) => isRepeated(volume, allVolumes));
  if (repeated) throw new Error(`the app skips all but the first with the id "${repeated.id}"`);
  return { ...book, volumes };
}

/**
 * Checks the books with these ids, or all, and resolves to `{ id, book, words }` or `{ id, error }`
 * for each. Throws for a mistake in the catalog as a whole or in hijri.json.
 */
export async function checkLibrary(ids, { libraryDir, workers, onOutcome }) {
  await readSightings(libraryDir);
  const catalog = await readCatalog(libraryDir);
  if (catalog.length === 0) throw new Error(`${libraryDir} has no books to check.`);
  if (statSync(path.join(libraryDir, 'catalog.json')).size > MAX_CATALOG_BYTES) {
    throw new Error(`The app refuses a catalog of more than ${MAX_CATALOG_BYTES / 1e6} MB.`);
  }
  const entries = catalog.map((entry, at) => ({ id: `${entry.id ?? `entry ${at + 1}`}`, entry }));
  const named = ids.map((id) => entries.find((listed) => listed.id === id) ?? { id });
  const options = { moduleUrl: new URL('checkBook.js', import.meta.url), workers, onOutcome };
  return runInWorkers(ids.length > 0 ? named : entries, options, async ({ id, entry }, check) => {
    if (!entry) throw new Error('it is not in the catalog');
    const book = readBook(entry, catalog);
    const lost = filesOf(book).find((file) => !existsSync(volumeFile(libraryDir, file.remoteKey)));
    if (lost) throw new Error(`volumes/${lost.remoteKey} is missing`);
    const work = WORKS.find((known) => known.id === id);
    return { book, words: await check({ book, work, libraryDir }) };
  });
}
