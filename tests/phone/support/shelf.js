import { mkdirSync, writeFileSync } from 'node:fs';
import { indexPath, pdfPath } from '../../../src/utils/downloads/paths';
import { shelfEntry, withoutVolumes } from '../../../src/utils/downloads/records';
import { createFaultServer } from '../../support/faultServer';
import { disk } from '../standins/fileSystem';
import { seedRecords } from './app';
import { serveBackend } from './backend';

/** Serves `books` (see `writeLibrary`) as the app's backend, and gives the fault server. */
export async function serveLibrary(books) {
  const server = await createFaultServer(books);
  await serveBackend(server.handler);
  return server;
}

/**
 * Serves `books`, and puts their volumes on the shelf for the next launch: all of them, or those
 * whose ids are in `only`.
 */
export async function shelveLibrary(books, { only } = {}) {
  const server = await serveLibrary(books);
  const store = (path, file) => writeFileSync(disk.pathOf(path), server.files.get(file.remoteKey));
  mkdirSync(disk.pathOf('books'), { recursive: true });
  for (const book of server.catalog) {
    for (const volume of book.volumes.filter(({ id }) => !only || only.includes(id))) {
      store(pdfPath(volume), volume);
      if (volume.index) store(indexPath(volume.index), volume.index);
      const entry = shelfEntry(
        { book: withoutVolumes(book), volume },
        { hasIndex: Boolean(volume.index), savedAt: 1 },
      );
      seedRecords({ [`shelf/${volume.id}`]: entry });
    }
  }
  return server;
}
