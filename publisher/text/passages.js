import { textOf } from './runs.js';

// A quotation runs over paragraphs and pages, so the passes that look for one read a volume's
// blocks as a single text, with a line end after each block.

export const blocksOf = (volume) => volume.sheets.flatMap((sheet) => sheet.blocks);

export const joinedText = (blocks) => blocks.map((block) => `${textOf(block)}\n`).join('');

/** Gives `change` each block of a volume, with its offset in the joined text, for a list of blocks. */
export function mapBlocks(volume, change) {
  let end = 0;
  const changed = (block) => {
    const start = end;
    end += textOf(block).length + 1;
    return change(block, start, end - 1);
  };
  const sheets = volume.sheets.map((sheet) => ({
    ...sheet,
    blocks: sheet.blocks.flatMap(changed),
  }));
  return { ...volume, sheets };
}

/** The runs that hold the characters from `from` up to `to`. */
export function sliceRuns(runs, from, to = Infinity) {
  let start = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - start), Math.max(0, to - start));
    start += run.text.length;
    return text ? [{ ...run, text }] : [];
  });
}
