import { readPinned } from './pinned.js';
import { mend } from './text/mend.js';
import { withNarrators } from './text/narrators.js';
import { withNumbers } from './text/numbers.js';
import { readOpeniti } from './text/openiti.js';
import { markPrayerManual } from './text/prayerManual.js';
import { readQuranVolumes } from './text/quran.js';
import { readSahih } from './text/sahihs.js';
import { readNahj, readNumberedHadiths } from './text/thaqalayn.js';

/** The bytes of each of a work's pinned files. */
export async function readSources(work) {
  const sources = [];
  for (const file of work.files) sources.push(await readPinned(file));
  return sources;
}

const decode = (bytes) => new TextDecoder().decode(bytes);

function readMarkdown([bytes], work) {
  const { endsBefore, isPrayerManual } = work.markup ?? {};
  const source = endsBefore ? decode(bytes).split(endsBefore)[0] : decode(bytes);
  return readOpeniti(isPrayerManual ? markPrayerManual(source) : source, work);
}

const READERS = {
  openiti: readMarkdown,
  sunnahApp: readSahih,
  thaqalaynHadith: ([bytes]) => readNumberedHadiths(decode(bytes)),
  thaqalaynNahj: ([bytes]) => readNahj(decode(bytes)),
  quran: (_, work) => readQuranVolumes(work),
};

/** The volumes `{ number, sheets }` of a work with their anchors, ready to typeset. */
export async function readWork(work) {
  const volumes = await READERS[work.collection](await readSources(work), work);
  return mend(withNarrators(withNumbers(volumes, work), work), work);
}
