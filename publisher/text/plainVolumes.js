import { textOf } from './runs.js';

/** About 600 pages. */
const LETTERS_A_VOLUME = 450_000;

export const opensChapter = (block) => block.listings?.some((listing) => listing.depth === 1);
const lettersIn = (blocks) =>
  blocks.reduce((sum, block) => sum + textOf(block).replace(/\P{L}/gu, '').length, 0);

/** Divides a work with no printed pages into even volumes of whole chapters, one sheet each. */
export function plainVolumes(blocks) {
  const sheets = [];
  for (const block of blocks) {
    if (sheets.length === 0 || opensChapter(block)) sheets.push({ label: null, blocks: [] });
    sheets.at(-1).blocks.push(block);
  }

  const total = lettersIn(blocks) || 1;
  const share = total / Math.max(1, Math.round(total / LETTERS_A_VOLUME));
  const volumes = [];
  let before = 0;
  for (const sheet of sheets) {
    const letters = lettersIn(sheet.blocks);
    if (volumes.length === 0 || before + letters / 2 > volumes.length * share) {
      volumes.push({ number: volumes.length + 1, sheets: [] });
    }
    volumes.at(-1).sheets.push(sheet);
    before += letters;
  }
  return volumes;
}

/**
 * Divides chapters `{ id, blocks }` into volumes, of which the second and later open at `ids`. So
 * the volumes of a published set keep their chapters when its text grows.
 */
export function volumesOpeningAt(ids, chapters) {
  const volumes = [{ number: 1, sheets: [] }];
  for (const { id, blocks } of chapters) {
    if (ids.includes(id)) volumes.push({ number: volumes.length + 1, sheets: [] });
    volumes.at(-1).sheets.push({ label: null, blocks });
  }
  return volumes;
}
