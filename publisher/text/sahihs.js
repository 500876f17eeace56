import { readCorpus, readTables } from './archives.js';
import { numberAnchor } from './numbers.js';
import { volumesOpeningAt } from './plainVolumes.js';
import { headingBlocks, numberedBlocks, passageBlocks } from './vowelled.js';

/** The id of Muslim's introduction in the tables, and in the corpus. */
const INTRODUCTION = { kitab: -1, corpusId: 'muslim_bintroduction' };
/** A running number of another edition, left inside one hadith. */
const STRAY_NUMBER = /\d+ - /g;

/** The anchors of a number as the source writes it: `8a`, `272,273`, `5709-5712` or `884b,c`. */
export function anchorsOfNumber(written) {
  const label = String(written)
    .replace(/(\d+)([a-z]+),(?=[a-z])/, '$1$2,$1')
    .replaceAll(',', ', ');
  const anchors = [];
  for (const [, first, last = first] of label.matchAll(/(\d+)(?:-(\d+))?/g)) {
    const [from, to, previous] = [Number(first), Number(last), anchors.at(-1)];
    if (previous && [previous.to, previous.to + 1].includes(from)) previous.to = to;
    else anchors.push({ type: 'number', from, to, label });
  }
  return anchors;
}

/** In the book's order, which is not that of the numbers: a repeated hadith has its first number. */
function hadithsOf(rows, { misfiled = {}, joinsMissingNumbers }) {
  const hadiths = rows
    .map(([, , , kitab, bab, number, order, ...parts]) => {
      const filed = { bab, number, ...misfiled[`${kitab}:${order}`] };
      const text = parts.slice(0, 3).join(' ').replace(STRAY_NUMBER, ' ');
      return { kitab, order, text, bab: filed.bab, anchors: anchorsOfNumber(filed.number) };
    })
    .sort((a, b) => a.kitab - b.kitab || a.order - b.order);
  if (joinsMissingNumbers) {
    hadiths.slice(1).forEach((next, at) => {
      const last = hadiths[at].anchors.at(-1);
      last.to = Math.max(last.to, next.anchors[0].from - 1);
    });
  }
  return hadiths;
}

/** Muslim's preface and narrations. Only the first seven numbers are among Abd al-Baqi's. */
function introductionOf(corpus, babs, { repeatsItself = [] }) {
  const arabic = (list, id) => list.find((item) => item.id === id && item.language === 'ar');
  const hadiths = corpus.hadiths
    .filter(({ kitab }) => kitab === INTRODUCTION.corpusId)
    .map(({ id, bab }) => {
      const { value } = corpus.references.find(
        (reference) => reference.id === id && reference.type === 'sunnahcom_reference',
      );
      const number = /\d.*/.exec(value)[0].replace(' ', '');
      const parts = JSON.parse(arabic(corpus.texts, id).parts).map((part) => part.text);
      return {
        kitab: INTRODUCTION.kitab,
        bab: babs[/\d+$/.exec(bab)[0] - 1].id,
        text: repeatsItself.includes(number) ? parts[0] : parts.join(' '),
        anchors: value.includes('Introduction')
          ? [numberAnchor(Number(number), 'introduction')]
          : anchorsOfNumber(number),
      };
    });
  const { title, opening } = arabic(corpus.kitabs, INTRODUCTION.corpusId);
  return { title, opening, hadiths };
}

function kitabBlocks({ title, opening, babs, hadiths }) {
  // The kitab of tafsir has a whole id for each surah, and fractions for the babs under it.
  const hasParts = babs.filter(({ id }) => id % 1).length > Math.max(babs.length / 2, 10);
  const hadithsIn = (id) =>
    hadiths
      .filter(({ bab }) => bab === id)
      .flatMap(({ text, anchors }) => numberedBlocks(text, anchors));
  return [
    ...headingBlocks(title, { depth: 1 }),
    ...passageBlocks(opening),
    ...hadithsIn(null),
    ...babs.flatMap((bab) => [
      ...headingBlocks(bab.title, { depth: hasParts && bab.id % 1 ? 3 : 2, number: bab.number }),
      ...passageBlocks(bab.opening),
      ...hadithsIn(bab.id),
      ...passageBlocks(bab.ending),
    ]),
  ];
}

/** Reads a Sahih from SunnahApp's tables and, for Muslim's introduction, its corpus. */
export function readSahih([tablesArchive, corpusArchive], { markup }) {
  const tables = readTables(tablesArchive);
  const hadiths = hadithsOf(tables.hadiths, markup);
  const babs = tables.babs
    .map(([id, , kitab, printed, title, opening, , ending]) => {
      const number = Number.isInteger(printed) ? printed : null;
      return { id, kitab, number, title, opening, ending };
    })
    .sort((a, b) => a.id - b.id);

  const kitabs = tables.kitabs.map(([id, , , , , , , title, opening]) => {
    const isInside = ({ kitab }) => kitab === id;
    const kitab = {
      title,
      opening,
      babs: babs.filter(isInside),
      hadiths: hadiths.filter(isInside),
    };
    const introduction =
      id === INTRODUCTION.kitab && introductionOf(readCorpus(corpusArchive), kitab.babs, markup);
    return { id, blocks: kitabBlocks({ ...kitab, ...introduction }) };
  });
  return volumesOpeningAt(markup.volumesOpenAt, kitabs);
}
