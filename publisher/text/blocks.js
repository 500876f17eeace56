import { createRunCutter, STAR, textOf } from './runs.js';
import { openingWords, runInTitle } from './titles.js';

const AYAH_DEPTH = 3;
/** The entries of a biographical dictionary lie below every heading. */
const ENTRY_DEPTH = 9;
/** With fewer marked headings than this, a work's titles are looked for in its paragraphs. */
const FEW_HEADINGS = 10;

/**
 * Returns a function that turns each of a work's `lines`, in order, into a block `{ kind, runs,
 * listings }`. A listing `{ title, depth }` is an entry of the contents; `isGuess` says that
 * the source does not mark it.
 */
export function createBlockMaker(lines, { listsEntries }) {
  const cutRuns = createRunCutter();
  const hasFewHeadings = lines.filter((line) => line.depth || line.surah).length < FEW_HEADINGS;
  const namesSurahs = lines.some((line) => line.surah);
  let markedDepth = 0;
  let surah;

  function listingsOf(line, title) {
    if (line.kind === 'ayahTitle') {
      const opensSurah = line.surah && line.surah !== surah;
      surah = line.surah;
      return [...(opensSurah ? [{ title: surah, depth: 1 }] : []), { title, depth: AYAH_DEPTH }];
    }
    if (line.kind === 'heading' && !namesSurahs) {
      markedDepth = line.depth ?? markedDepth;
      return [{ title, depth: line.depth ?? markedDepth + 1, isGuess: !line.depth }];
    }
    if (!line.isMarked || !listsEntries || !line.text) return [];
    const name = openingWords(title.replace(`${STAR} `, '').split(/(?<=\p{L})[،:.]/u)[0]);
    return [{ title: name, depth: ENTRY_DEPTH }];
  }

  return (line) => {
    const { kind, number, text } = line;
    const runIn = hasFewHeadings && ['paragraph', 'entry'].includes(kind) && runInTitle(text);
    const runs = [
      ...(kind === 'entry' ? [{ style: 'ornament', text: `${number || STAR} ` }] : []),
      ...(runIn ? [{ style: 'title', text: runIn.lead }] : []),
      ...cutRuns(runIn ? text.slice(runIn.lead.length) : text),
    ];
    const listings = runIn
      ? [
          {
            title: textOf({ runs: createRunCutter()(runIn.title) }),
            depth: runIn.depth,
            isGuess: true,
          },
        ]
      : listingsOf(line, textOf({ runs }));
    return { kind, runs, listings };
  };
}
