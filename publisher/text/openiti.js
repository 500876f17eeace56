import { readLine } from './lines.js';
import { bodyOf } from './noise.js';
import { withoutNoteCalls } from './noteCalls.js';
import { plainVolumes } from './plainVolumes.js';
import { printedPages } from './printedPages.js';
import { markQuotations } from './quotations.js';
import { createRunCutter, STAR, textOf } from './runs.js';

/** Entries of a biographical dictionary lie below every heading in the contents. */
const ENTRY_DEPTH = 9;
const NAME_WORDS = 8;

/** Joins to its paragraph a number that stands alone, and punctuation that was cut off from it. */
function joinFragments(lines) {
  const joined = [];
  for (const line of lines) {
    const previous = joined.at(-1);
    const isProse = line.kind === 'paragraph';
    if (isProse && previous?.kind === 'entry' && !previous.text) previous.text = line.text;
    else if (!isProse || /[\p{L}\p{N}]/u.test(line.text)) joined.push(line);
    else if (previous && !previous.text.endsWith(line.text)) previous.text += line.text;
    else if (/[\ue000\ue001]/.test(line.text)) joined.push(line);
  }
  return joined.filter((line) => line.text || line.number);
}

/** Returns a function that turns the lines of a work, in order, into blocks. */
function createBlockMaker({ listsEntries }) {
  const cutRuns = createRunCutter();
  let markedDepth = 0;
  let surah;

  function listingsOf(line, title) {
    if (line.kind === 'heading') {
      markedDepth = line.depth ?? markedDepth;
      return [{ title, depth: line.depth ?? markedDepth + 1 }];
    }
    if (line.kind === 'ayahTitle') {
      const opensSurah = line.surah !== surah;
      surah = line.surah;
      return [...(opensSurah && surah ? [{ title: surah, depth: 1 }] : []), { title, depth: 3 }];
    }
    if (!line.isEntry || !listsEntries) return [];
    const name = title.split(/[،:.]/)[0].split(' ').slice(0, NAME_WORDS).join(' ');
    return [{ title: name, depth: ENTRY_DEPTH }];
  }

  return (line) => {
    const lead =
      line.kind === 'entry' ? [{ style: 'ornament', text: `${line.number || STAR} ` }] : [];
    const block = { kind: line.kind, runs: [...lead, ...cutRuns(line.text)] };
    return { ...block, listings: listingsOf(line, textOf(block).replace(`${STAR} `, '')) };
  };
}

/**
 * Reads an OpenITI mARkdown file as volumes `{ number, sheets }`. A sheet `{ label, blocks }` is a
 * printed page, or a chapter where the source marks no pages.
 */
export function readOpeniti(source, { category, markup = {} }) {
  const pages = printedPages(markQuotations(bodyOf(source, markup), markup));
  const toBlock = createBlockMaker({ listsEntries: category === 'rijal' });
  const sheets = withoutNoteCalls(pages.map((page) => page.text))
    .map((text, at) => ({
      volume: pages[at].volume,
      label: pages[at].page && String(pages[at].page),
      blocks: joinFragments(text.split('\n').flatMap(readLine)).map(toBlock),
    }))
    .filter((sheet) => sheet.blocks.length > 0);
  if (pages.length === 1) return plainVolumes(sheets.flatMap((sheet) => sheet.blocks));

  const marked = [...new Set(sheets.map((sheet) => sheet.volume))];
  return marked.map((volume) => ({
    number: markup.volumeOrder ? markup.volumeOrder.indexOf(volume) + 1 : volume,
    sheets: sheets.filter((sheet) => sheet.volume === volume),
  }));
}
