import { textOf } from './runs.js';

// What the passes over a whole work share.

export const blocksOf = (volumes) =>
  volumes.flatMap((volume) => volume.sheets).flatMap((sheet) => sheet.blocks);

/** A quotation runs over paragraphs and pages, so it is looked for in the text of all of them. */
export const joinedText = (blocks) => blocks.map((block) => `${textOf(block)}\n`).join('');

export const mapSheets = (volumes, change) =>
  volumes.map((volume) => ({
    ...volume,
    sheets: volume.sheets.map((sheet) => ({ ...sheet, blocks: change(sheet.blocks) })),
  }));

/**
 * Replaces each block by the block or blocks that `change` gives for it, its place among the blocks
 * and its `{ start, end }` in their joined text.
 */
export function mapBlocks(volumes, change) {
  let [at, end] = [0, -1];
  return mapSheets(volumes, (blocks) =>
    blocks.flatMap((block) => {
      const start = end + 1;
      end = start + textOf(block).length;
      return change(block, at++, { start, end });
    }),
  );
}

export const withAnchors = (block, anchors) =>
  anchors.length > 0 ? { ...block, anchors: [...(block.anchors ?? []), ...anchors] } : block;

/** The runs that hold the characters from `from` up to `to`. */
export function sliceRuns(runs, from, to = Infinity) {
  let start = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - start), Math.max(0, to - start));
    start += run.text.length;
    return text ? [{ ...run, text }] : [];
  });
}
