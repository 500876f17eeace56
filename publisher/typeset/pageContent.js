import { textOf } from '../text/runs.js';

/** The part of each run that lies between two offsets of its block's text. */
function runsBetween(runs, start, end) {
  const parts = [];
  let offset = 0;
  for (const { style, text } of runs) {
    if (offset >= end) break;
    const part = text.slice(Math.max(0, start - offset), end - offset);
    if (part) parts.push({ style, text: part });
    offset += text.length;
  }
  return parts;
}

/** Groups a page's lines into the paragraphs, whole or in part, that stand on it. */
export function paragraphsOf(lines) {
  const paragraphs = [];
  for (const line of lines) {
    const { block } = line;
    if (line.opensBlock || paragraphs.length === 0) {
      const listings = (line.opensBlock && block.listings) || [];
      paragraphs.push({ kind: block.kind, listings, lines: [] });
    }
    paragraphs.at(-1).lines.push(runsBetween(block.runs, line.start, line.end));
    paragraphs.at(-1).runsOn = !line.closesBlock;
  }
  return paragraphs;
}

export const pageText = ({ paragraphs }) =>
  paragraphs.map(({ lines }) => lines.map((runs) => textOf({ runs })).join(' ')).join('\n');
