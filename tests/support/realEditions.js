import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DIRS = [process.env.EARLIER_LIBRARY_DIR, process.env.LIBRARY_DIR ?? 'library'];

function libraryIn(dir) {
  const catalog = JSON.parse(readFileSync(path.join(dir, 'catalog.json')));
  return {
    book: (id) => catalog.find((book) => book.id === id),
    bytesOf: ({ remoteKey }) => readFileSync(path.join(dir, 'volumes', remoteKey)),
  };
}

/** Why tests of the real library's update cannot run, or false. */
export const LACKS_EDITIONS =
  !DIRS.every((dir) => dir && existsSync(path.join(dir, 'catalog.json'))) &&
  'needs the library of 0.2.1 in EARLIER_LIBRARY_DIR, and the present one in LIBRARY_DIR';

/** The library of release 0.2.1 and the present one, each `{ book(id), bytesOf(file) }`. */
export const realEditions = () => DIRS.map(libraryIn);
