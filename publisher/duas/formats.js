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

/** Some cells hold an apostrophe's SQL escape, a field separator, or only dots for no text. */
const textOfCell = (cell) =>
  /\p{L}/u.test(cell ?? '') ? cell.replaceAll("''", "'").replaceAll('\x1f', '').trim() : undefined;

/**
 * The list names the rows, from 1, that their table does not tell apart: `directions` say what to
 * do, also in their Arabic cell; `directed` have words to recite, and a direction for their English;
 * `midWord` begin within the last word of the row before.
 */
function linesOfRows(rows, { directions = [], directed = [], midWord = [] }) {
  const lines = [];
  rows.forEach(({ arabic, ...rest }, at) => {
    const direction = { instruction: true, ...rest };
    if (directions.includes(at + 1) || !hasArabicScript(arabic)) lines.push(direction);
    else if (directed.includes(at + 1)) lines.push(direction, { arabic });
    else if (midWord.includes(at + 1)) {
      const before = lines.at(-1);
      before.arabic += arabic;
      before.english += ` ${rest.english}`;
      before.urdu &&= `${before.urdu} ${rest.urdu}`;
    } else lines.push({ arabic, ...rest });
  });
  return lines;
}

/** `lacksDay` marks a table with a row for each day of the month but that one. */
async function fromMobi({ table, lacksDay, ...namedRows }, { database }) {
  const query = await database('duas/duas-mobi/duas.sqlite');
  const hasUrdu = query(`SELECT 1 FROM pragma_table_info(?) WHERE name = 'urdu'`, [table]).length;
  const rows = query(`SELECT arabic, english, ${hasUrdu ? 'urdu' : 'NULL'} FROM ${table}`)
    .filter(([arabic]) => arabic?.trim())
    .map(([arabic, english, urdu], at) => ({
      arabic: textOfCell(arabic) ?? '',
      english: textOfCell(english),
      urdu: textOfCell(urdu),
      day: lacksDay && (at + 1 < lacksDay ? at + 1 : at + 2),
    }));
  return { lines: linesOfRows(rows, namedRows), lacksDay };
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
