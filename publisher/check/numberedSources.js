import { readCorpus, readTables } from '../text/archives.js';

// The numbered sources as plain text. Only the unpacking is shared with their readers.

const plain = (texts) => texts.join(' ').replace(/<[^<>]*>/g, ' ');

/** Muslim's preface, and his narrations as rows of the table that lacks them. */
function introductionRows(archive, babs, repeatsItself) {
  const { kitabs, hadiths, texts, references } = readCorpus(archive);
  const isArabic = ({ id, language }) => language === 'ar' && id.includes('_bintroduction');
  const repeating = references
    .filter(({ value }) => repeatsItself.some((number) => value.endsWith(`Introduction ${number}`)))
    .map(({ id }) => id);
  const babIds = babs.filter((bab) => bab[2] === -1).map(([id]) => id);
  const rows = hadiths
    .filter(({ kitab }) => kitab.endsWith('introduction'))
    .map(({ id, bab }, order) => {
      const { parts } = texts.find((text) => text.id === id && text.language === 'ar');
      const kept = JSON.parse(parts).slice(0, repeating.includes(id) ? 1 : Infinity);
      const text = kept.map((part) => part.text).join(' ');
      return [id, null, null, -1, babIds[bab.at(-1) - 1], null, order, text];
    });
  return { preface: kitabs.find(isArabic), rows };
}

/** Follows the hadith in their order, and gives each bab before the first that lies in or past it. */
export function sahihText([tables, corpus], { misfiled = {}, repeatsItself }) {
  const { kitabs, babs, hadiths } = readTables(tables);
  babs.sort((a, b) => a[0] - b[0]);
  const { preface, rows = [] } = corpus ? introductionRows(corpus, babs, repeatsItself) : {};
  const texts = [];
  for (const kitab of kitabs) {
    texts.push(...(kitab[0] === -1 ? [preface.title, preface.opening] : kitab.slice(7, 9)));
    const waiting = babs.filter((bab) => bab[2] === kitab[0]);
    let ending;
    const openUpTo = (id) => {
      while (id !== null && waiting[0]?.[0] <= id) {
        const bab = waiting.shift();
        texts.push(ending, bab[4], bab[5]);
        ending = bab[7];
      }
    };
    const inside = [...rows, ...hadiths].filter((row) => row[3] === kitab[0]);
    for (const row of inside.sort((a, b) => a[6] - b[6])) {
      openUpTo(misfiled[`${row[3]}:${row[6]}`]?.bab ?? row[4]);
      texts.push(...row.slice(7, 10));
    }
    openUpTo(Infinity);
    texts.push(ending);
  }
  return plain(texts);
}

export function thaqalaynText([bytes]) {
  const source = JSON.parse(bytes);
  const byAddress = new Intl.Collator('en', { numeric: true }).compare;
  const records = (source.hadiths ?? source).sort((a, b) => byAddress(a.URL, b.URL));
  return plain(records.map((record) => record.arabicText));
}
