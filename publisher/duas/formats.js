import { hasArabicScript } from '../../src/utils/text/script.js';
import { parseInterleaved, parsePassages } from './companion.js';

const ADHKAR_TIMES = { morning: 1, evening: 2, both: 0 };
const CITED_BY_LINE = { en: 'cited under each passage', ur: 'ہر عبارت کے نیچے درج ہے' };

function fromQuran({ ayat }, { quran }) {
  const [number, first, last = first] = ayat.split(/[:-]/).map(Number);
  const { name, nameArabic, arabic, translations } = quran[number - 1];
  const lines = arabic.map((text, at) => ({
    arabic: text,
    english: translations.saheeh[at],
    urdu: translations.maududi[at],
  }));
  return {
    lines: lines.slice(first - 1, last),
    source: { en: `Quran, ${name} ${ayat}`, ur: `قرآن، ${nameArabic} \u2066${ayat}\u2069` },
  };
}

/** Some cells were stored with an apostrophe's SQL escape, or with a field separator. */
const textOfCell = (cell) => cell?.replaceAll("''", "'").replaceAll('\x1f', '').trim() || undefined;

/** `lacksDay` marks a table with a row for each day of the month but that one. */
async function fromMobi({ table, lacksDay }, { database }) {
  const query = await database('duas/duas-mobi/duas.sqlite');
  const hasUrdu = query(`SELECT 1 FROM pragma_table_info(?) WHERE name = 'urdu'`, [table]).length;
  const rows = query(`SELECT arabic, english, ${hasUrdu ? 'urdu' : 'NULL'} FROM ${table}`);
  const lines = rows
    .map((row) => row.map(textOfCell))
    .filter(([arabic]) => arabic)
    .map(([arabic, english, urdu], at) => ({
      ...(hasArabicScript(arabic) ? { arabic } : { instruction: true }),
      english,
      urdu,
      day: lacksDay && (at + 1 < lacksDay ? at + 1 : at + 2),
    }));
  return { lines, lacksDay };
}

async function fromCompanion({ file }, { json }) {
  const { data } = await json(`duas/shia-companion/zikr/${file}`);
  return { lines: parseInterleaved(data) };
}

async function fromPassages({ file, ...range }, { json }) {
  return { lines: parsePassages(await json(`duas/shia-companion/items-2021/${file}`), range) };
}

async function fromAdhkar({ time }, { json }) {
  const lines = (await json('duas/morning-evening/en.json'))
    .filter(({ type }) => type === ADHKAR_TIMES[time] || type === ADHKAR_TIMES.both)
    .map(({ content, translation, count, source }) => ({
      arabic: content,
      english: translation,
      times: count,
      reference: source,
    }));
  return { lines, source: CITED_BY_LINE };
}

/** One `item` of a file, or else all of it. */
async function fromDhikr({ file, item }, { json }) {
  const items = await json(`duas/dua-dhikr/${file}.en.json`);
  // "HR." is an Indonesian abbreviation for "narrated by".
  const referenceOf = ({ source }) => source?.replace(/^HR\. /, '');
  if (item !== undefined) {
    const { arabic, translation } = items[item];
    const reference = referenceOf(items[item]);
    return { lines: [{ arabic, english: translation }], source: { en: reference, ur: reference } };
  }
  const lines = items.flatMap((it) => {
    const line = { arabic: it.arabic, english: it.translation, reference: referenceOf(it) };
    const times = it.notes.match(/^Read (\d+)x$/)?.[1];
    return times
      ? { ...line, times: Number(times) }
      : [{ instruction: true, english: it.notes }, line];
  });
  return { lines, source: CITED_BY_LINE };
}

async function fromTirmidhi({ number }, { json }) {
  const { content } = await json('duas/hadith/tirmidhi-book-048.json');
  const { arabic, translations } = content.find((it) => it.hadithNumber === number).text;
  return {
    lines: [{ arabic, english: translations.en, urdu: translations.ur }],
    source: { en: `Jami' al-Tirmidhi ${number}`, ur: `جامع ترمذی ${number}` },
  };
}

/**
 * For each `format` of the list, the collection to credit and a reader. A reader gives the text's
 * `lines`, and its `source` where the data states one.
 */
export const FORMATS = {
  quran: { collection: 'quran', read: fromQuran },
  mobi: { collection: 'mobi', read: fromMobi },
  companion: { collection: 'companion', read: fromCompanion },
  passages: { collection: 'companion', read: fromPassages },
  adhkar: { collection: 'adhkar', read: fromAdhkar },
  dhikr: { collection: 'dhikr', read: fromDhikr },
  tirmidhi: { collection: 'hadith', read: fromTirmidhi },
};
