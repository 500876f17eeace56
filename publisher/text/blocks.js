import { createRunCutter, STAR, textOf } from './runs.js';
import {
  CHAPTER_TITLE,
  depthByWord,
  openingWords,
  opensWithChapter,
  runInTitle,
} from './titles.js';

const AYAH_DEPTH = 3;
/** The entries of a biographical dictionary lie below every heading. */
const ENTRY_DEPTH = 9;
/** With fewer marked headings than this, a work's titles are looked for in its paragraphs. */
const FEW_HEADINGS = 10;

const nameInEntry = (text) =>
  openingWords(text.replace(`${STAR} `, '').split(/(?<=\p{L})[،:.]/u)[0]);

const runInListing = ({ title, depth }) => ({
  title: textOf({ runs: createRunCutter()(title) }),
  depth,
  mayOverrun: true,
});

/**
 * Returns a function that turns each of a work's `lines`, in order, into a block `{ kind, runs,
 * listings }`. A listing `{ title, depth }` is an entry of the contents, and may also say:
 * - `isItem`: it is an ayah or a biography, and not a division of the book;
 * - `mayOverrun`: the title that ends it may be missing;
 * - `endsParent`: it opens a part that the source gives no title.
 */
export function createBlockMaker(lines, { category, markup = {} }) {
  const { ranksByWord, runInChapters, titlesHaveGaps, titleWords, untitledParts = [] } = markup;
  const cutRuns = createRunCutter();
  const hasFewHeadings = lines.filter((line) => line.depth || line.surah).length < FEW_HEADINGS;
  const namesSurahs = lines.some((line) => line.surah);
  let markedDepth = 0;
  let chapterDepth;
  let surah;

  function ayahListings(line, title) {
    const opensSurah = line.surah && line.surah !== surah;
    surah = line.surah;
    const ayah = { title, depth: AYAH_DEPTH, isItem: true };
    return opensSurah ? [{ title: surah, depth: 1 }, ayah] : [ayah];
  }

  function headingListing(line, title) {
    markedDepth = line.depth ?? markedDepth;
    const depth = ranksByWord ? depthByWord(title) : (line.depth ?? markedDepth + 1);
    if (CHAPTER_TITLE.test(title)) chapterDepth = depth;
    return {
      title,
      depth,
      mayOverrun: titlesHaveGaps || !line.depth,
      endsParent: untitledParts.some((opening) => title.startsWith(opening)),
    };
  }

  /** Where most titles are marked, one that is not stands beside the chapter before it. */
  function runInTitleOf(line) {
    if (!['paragraph', 'entry'].includes(line.kind)) return null;
    if (hasFewHeadings) return runInTitle(line.text, titleWords);
    if (!runInChapters || !opensWithChapter(line)) return null;
    return { ...runInTitle(line.text), depth: chapterDepth ?? markedDepth + 1 };
  }

  function listingsOf(line, text) {
    if (line.kind === 'ayahTitle') return ayahListings(line, text);
    if (line.kind === 'heading' && !namesSurahs) return [headingListing(line, text)];
    const isBiography = category === 'rijal' && line.isMarked && line.text;
    return isBiography ? [{ title: nameInEntry(text), depth: ENTRY_DEPTH, isItem: true }] : [];
  }

  return (line) => {
    const { kind, number, text } = line;
    const runIn = runInTitleOf(line);
    const runs = [
      ...(kind === 'entry' ? [{ style: 'ornament', text: `${number || STAR} ` }] : []),
      ...(runIn ? [{ style: 'title', text: runIn.lead }] : []),
      ...cutRuns(runIn ? text.slice(runIn.lead.length) : text),
    ];
    const listings = runIn ? [runInListing(runIn)] : listingsOf(line, textOf({ runs }));
    return { kind, runs, listings };
  };
}
