import { catalogEntry } from './catalog.js';
import { storeVolume } from './libraryFolder.js';
import { readWork } from './readWork.js';
import { typesetVolume } from './typeset/volume.js';

/** A worker's job: stores every volume of a work, and resolves to its catalog entry. */
export default async function typesetWork({ work, libraryDir }) {
  const volumes = await readWork(work);
  if (volumes.length === 0) throw new Error('its source holds no text');
  const stored = [];
  for (const volume of volumes) {
    const files = await typesetVolume(work, volume, volumes.length);
    stored.push(
      await storeVolume(libraryDir, { bookId: work.id, number: volume.number, ...files }),
    );
  }
  return catalogEntry(work, stored);
}
