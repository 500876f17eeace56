import { DUA_COLLECTIONS } from '../../src/data/textCredits.js';
import { readQuran } from '../bundle/quranSource.js';
import { queryDatabase } from '../bundle/sqlite.js';
import { readPinned, SourceUnavailableError } from '../pinned.js';
import { FORMATS } from './formats.js';
import { readDuaList, readPinnedList } from './list.js';

/** What the formats read from. Each pinned file is fetched and opened once. */
async function openSources(readBytes) {
  const pinned = await readPinnedList();
  const opened = new Map();
  const opener = (open) => (file) => {
    const source = pinned.find((it) => it.file === file);
    if (!opened.has(file)) opened.set(file, readBytes(source).then(open));
    return opened.get(file);
  };
  return { quran: await readQuran(), json: opener(JSON.parse), database: opener(queryDatabase) };
}

function sourceOf(works, collection) {
  if (works) {
    return { en: works.map(({ en }) => en).join('; '), ur: works.map(({ ur }) => ur).join('؛ ') };
  }
  const { title } = DUA_COLLECTIONS[collection];
  return {
    en: `${title}; the original work is not stated`,
    ur: `مجموعہ \u2066${title}\u2069؛ اصل کتاب کا نام درج نہیں`,
  };
}

function urduCoverage(lines) {
  const recited = lines.filter(({ arabic }) => arabic);
  if (recited.every(({ urdu }) => urdu)) return 'full';
  return recited.some(({ urdu }) => urdu) ? 'partial' : 'none';
}

async function prepareDua({ en, ur, text, works, occasions = [], ...entry }, sources) {
  const { collection, read } = FORMATS[text.format];
  const content = await read(text, sources);
  return {
    ...entry,
    title: { en, ur },
    occasionIds: occasions,
    collection,
    source: content.source ?? sourceOf(works, collection),
    urdu: urduCoverage(content.lines),
    ...content,
  };
}

/**
 * The listed `duas` whose sources can be had, and the `{ category, reason }` of each one that is
 * `missing`. `readBytes` gives a pinned file.
 */
export async function prepareDuas(readBytes = readPinned) {
  const sources = await openSources(readBytes);
  const results = await Promise.all(
    (await readDuaList()).map((entry) =>
      prepareDua(entry, sources).catch((error) => {
        if (!(error instanceof SourceUnavailableError)) throw error;
        return { category: entry.category, reason: error.message };
      }),
    ),
  );
  return { duas: results.filter((it) => it.lines), missing: results.filter((it) => it.reason) };
}
