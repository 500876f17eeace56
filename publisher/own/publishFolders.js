import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { byNumber } from '../../src/utils/library/catalog.js';
import { toLatinDigits } from '../../src/utils/text/digits.js';
import { normalize } from '../../src/utils/text/normalize.js';
import { addToCatalog, catalogEntry } from '../catalog.js';
import { causeOf, sha256Of } from '../files.js';
import { readLedger, recordOf, writeLedger } from '../ledger.js';
import { readCatalog, storeVolume } from '../libraryFolder.js';
import { countPages, readPdf, readWholeOutline } from '../readPdf.js';
import { QURAN_FALLBACK, WORKS } from '../works.js';
import { readMetadata } from './metadata.js';
import { readGlyphs } from './text/glyphs.js';
import { linesOf } from './text/lines.js';
import { textOf } from './text/pages.js';
import { numberVolumes } from './volumeNumbers.js';

const LARGEST = { metadata: 100_000, pdf: 1_000_000_000 };
const SEARCH_NOTES = {
  none: 'cannot be searched: it has no text that can be read in the book’s language',
  part: 'can be searched only in part: some of its text cannot be read',
};

const isMetadata = (name) => /^book\.ya?ml$/i.test(name);
const isPdf = (name) => /\.pdf$/i.test(name);

async function namesIn(folder) {
  const names = await readdir(folder).catch((error) => {
    throw new Error(causeOf(error));
  });
  // Hidden files include the "._1.pdf" that macOS leaves beside each file on a shared disk.
  return names.filter((name) => !name.startsWith('.')).sort();
}

/** `root` itself if it holds a book, or else each folder in it. */
async function bookFolders(root) {
  const names = await namesIn(root).catch((error) => {
    throw new Error(`${root} cannot be published: ${error.message}.`);
  });
  if (names.some(isMetadata)) return [root];
  const folders = [];
  for (const name of names.filter((each) => !isPdf(each))) {
    // A link that leads nowhere is reported as a book that failed.
    const entry = await stat(path.join(root, name)).catch(() => null);
    if (!entry || entry.isDirectory()) folders.push(path.join(root, name));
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
    throw new Error(`${name}: ${causeOf(error)}`);
  }
}

/** Each PDF's `{ name, sha256, pageCount }`. Throws with the fault of every file that has one. */
async function survey(folder, names) {
  const [files, faults] = [[], []];
  for (const name of names) {
    await withFile(folder, name, LARGEST.pdf, (pdf) => {
      files.push({ name, sha256: sha256Of(pdf), pageCount: countPages(pdf) });
    }).catch((error) => faults.push(error.message));
  }
  if (faults.length > 0) throw new Error(faults.join('. '));
  return files;
}

async function indexOf(pdf, language) {
  const { labels, pages } = readPdf(pdf, {
    readPage: (page) => linesOf(readGlyphs(page)),
  });
  return {
    labels: labels.map((label) => label && toLatinDigits(label)),
    contents: await readWholeOutline(pdf),
    ...textOf(pages, language),
  };
}

/** A book is known by one of its files, or else by its title, author and language. */
function assertSameBook(record, facts, files) {
  const hasFile = ({ sha256 }) => files.some((file) => file.sha256 === sha256);
  const isSame = (field) => normalize(`${record[field]}`) === normalize(facts[field]);
  if (record.volumes.length === 0 || record.volumes.some(hasFile)) return;
  if (['title', 'author', 'language'].every(isSame)) return;
  throw new Error(
    `the id "${facts.id}" belongs to "${record.title}" by ${record.author} (${record.language}). ` +
      'Set another "id" in book.yaml. If it is that book, add one of its published files',
  );
}

async function publishFolder(folder, { libraryDir, catalog, ledger, takenIds }) {
  const names = await namesIn(folder);
  if (!names.some(isMetadata)) throw new Error('it has no book.yaml');
  const facts = await withFile(folder, names.find(isMetadata), LARGEST.metadata, (bytes) =>
    readMetadata(bytes, path.basename(folder)),
  );
  const { id: bookId } = facts;
  if (takenIds.has(bookId)) {
    throw new Error(`another book has the id "${bookId}"; set "id" in book.yaml`);
  }
  takenIds.add(bookId);
  if (!names.some(isPdf)) throw new Error('it has no PDF files');

  const listed = catalog.find((book) => book.id === bookId);
  const record = listed ? recordOf(listed, ledger) : (ledger.own.get(bookId) ?? { volumes: [] });
  const surveyed = await survey(folder, names.filter(isPdf));
  assertSameBook(record, facts, surveyed);
  const published = new Map(listed?.volumes.map((volume) => [Number(volume.number), volume]));
  const idOf = (number) => `${published.get(number)?.id ?? `${bookId}-${number}`}`;
  const isWithdrawn = (number) =>
    [bookId, idOf(number)].some((id) => ledger.withdrawn.includes(id));
  const known = record.volumes.map((volume) => ({
    ...volume,
    id: idOf(volume.number),
    isUnlisted: !published.has(volume.number),
  }));
  const files = numberVolumes(surveyed, { stated: facts.volumes, known });
  const wanted = files.filter(({ number }) => !isWithdrawn(number));
  if (wanted.length === 0) return null;

  // Noted before any file is stored, so that the next run clears up after an interrupted one.
  ledger.own.set(bookId, record);
  await writeLedger(libraryDir, ledger);
  const lines = new Map([...published.keys()].map((number) => [number, 'as published before']));
  for (const { name, number, note } of wanted) {
    await withFile(folder, name, LARGEST.pdf, async (pdf) => {
      const { searchable, ...index } = await indexOf(pdf, facts.language);
      index.isPartial = searchable === 'part';
      const volume = await storeVolume(libraryDir, { bookId, number, pdf, index });
      published.set(number, { ...volume, id: idOf(number) });
      lines.set(number, [name, note, SEARCH_NOTES[searchable]].filter(Boolean).join('; '));
    });
  }
  return {
    book: catalogEntry(facts, [...published.values()]),
    files: [...lines].map(([number, name]) => ({ number, name })).sort(byNumber),
    record: recordOf({ ...facts, volumes: wanted }, ledger),
  };
}

/**
 * Publishes the operator's PDFs, a folder for each book. A published volume that its folder lacks
 * stays, and so does the whole of a book with a fault. Resolves to an outcome for each book that
 * is not withdrawn: `{ id, book, files }` or `{ id, error }`.
 */
export async function publishFolders(root, { libraryDir, onOutcome }) {
  const [catalog, ledger] = [await readCatalog(libraryDir), await readLedger(libraryDir)];
  const takenIds = new Set([...WORKS, ...QURAN_FALLBACK].map((work) => work.id));
  const run = { libraryDir, catalog, ledger, takenIds };
  const outcomes = [];
  const folders = await bookFolders(root);
  for (const folder of folders) {
    const result = await publishFolder(folder, run).catch((error) => ({ error }));
    if (!result) continue;
    outcomes.push({ id: result.book?.id ?? folder, ...result });
    onOutcome?.(outcomes.at(-1), folders.length);
  }
  await addToCatalog(libraryDir, outcomes);
  for (const { id, record } of outcomes) if (record) ledger.own.set(id, record);
  await writeLedger(libraryDir, ledger);
  return outcomes;
}
