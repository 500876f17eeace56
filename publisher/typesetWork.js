import { storeVolume } from './libraryFolder.js';
import { readWork } from './readWork.js';
import { typesetVolume } from './typeset/volume.js';

/**
 * A worker's job: stores every volume of a work. Resolves to their catalog entries, `volumes`, and
 * to `halfEmpty`, summed over them.
 */
export default async function typesetWork({ work, libraryDir }) {
  const texts = await readWork(work);
  if (texts.length === 0) throw new Error('its source holds no text');
  const volumes = [];
  const halfEmpty = { all: 0, tails: 0 };
  for (const text of texts) {
    const { pdf, content, halfEmpty: own } = await typesetVolume(work, text, texts.length);
    const volume = { bookId: work.id, number: text.number, pdf, index: content };
    volumes.push(await storeVolume(libraryDir, volume));
    halfEmpty.all += own.all;
    halfEmpty.tails += own.tails;
  }
  return { volumes, halfEmpty };
}
