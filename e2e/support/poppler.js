import { execFileSync, spawnSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { sheetOf } from './pages.js';

export const hasPoppler = !spawnSync('pdftoppm', ['-v']).error;

/** Pages are compared in this many cells a side, each about as tall as a line of text. */
const CELLS = 32;
/** Renderers round a page's edge differently, and poppler draws a scan's white as this. */
const RIM = 3;
const WHITE = 254;
const ONLY_PAGES = '* { visibility: hidden } [data-page], [data-page] * { visibility: visible }';

function darknessOfCells({ data, width, height }) {
  const sums = new Float64Array(CELLS * CELLS);
  const counts = new Float64Array(CELLS * CELLS);
  for (let y = RIM; y < height - RIM; y++) {
    for (let x = RIM; x < width - RIM; x++) {
      const at = (y * width + x) * 4;
      const cell = Math.floor((y * CELLS) / height) * CELLS + Math.floor((x * CELLS) / width);
      sums[cell] += Math.max(0, 1 - (data[at] + data[at + 1] + data[at + 2]) / (3 * WHITE));
      counts[cell] += 1;
    }
  }
  return sums.map((sum, cell) => sum / counts[cell]);
}

/**
 * How a page that is wholly in view differs from poppler's: in `shape`, as a share of its height, and in
 * `ink`, from 0 for the same ink in every cell to 1 for none in common.
 */
export async function differenceFromPoppler(page, file, number) {
  const clip = await sheetOf(page, number).boundingBox();
  const ours = PNG.sync.read(await page.screenshot({ clip, style: ONLY_PAGES }));
  const options = `-png -cropbox -f ${number} -l ${number} -scale-to ${Math.max(ours.width, ours.height)}`;
  const png = execFileSync('pdftoppm', [...options.split(' '), file], {
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const theirs = PNG.sync.read(png);
  const [a, b] = [ours, theirs].map(darknessOfCells);
  const total = (term) => a.reduce((sum, _, cell) => sum + term(a[cell], b[cell]), 0);
  return {
    shape: Math.abs(ours.height / ours.width / (theirs.height / theirs.width) - 1),
    // The 1 keeps a speck on a blank page from counting as the whole of it.
    ink: total((x, y) => Math.abs(x - y)) / (1 + total((x, y) => x + y)),
  };
}
