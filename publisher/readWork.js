import { readPinned } from './pinned.js';
import { readHadithJson } from './text/hadithJson.js';
import { readOpeniti } from './text/openiti.js';
import { readQuranVolumes } from './text/quran.js';

/** The text of each of a work's pinned files. */
export async function readSources(work) {
  const texts = [];
  for (const file of work.files) texts.push(new TextDecoder().decode(await readPinned(file)));
  return texts;
}

const READERS = {
  openiti: async (work) => readOpeniti((await readSources(work))[0], work),
  hadithJson: async (work) => readHadithJson(await readSources(work)),
  quran: readQuranVolumes,
};

/** The volumes `{ number, sheets }` of a work, ready to typeset. */
export const readWork = (work) => READERS[work.collection](work);
