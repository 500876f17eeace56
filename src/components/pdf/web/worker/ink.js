// PDFium scales a picture pixel by pixel, which is most of the time that a scanned page takes.
// A black-and-white scan is mostly paper, so this skips the paper and scales only runs of ink.
import { clamp } from '../../../../utils/numbers.js';

/** Shares of a pixel are whole numbers out of this, which add up faster than fractions. */
const WHOLE = 1 << 16;
const OPAQUE = 0xff000000;

const wordsOf = (bytes) => new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);

/** Writes where ink begins and ends in a row, by turns, into `changes`, and returns how many. */
function findChanges(words, start, width, paper, changes) {
  const wordCount = (width + 3) >> 2;
  let count = 0;
  // Four pixels of the colour of the current run.
  let run = paper ? -1 : 0;
  for (let word = 0; word < wordCount; word++) {
    const four = words[start + word];
    if (four === run) continue;
    for (let pixel = 0, x = word * 4; pixel < 4 && x < width; pixel++, x++) {
      if (((four ^ run) >> (pixel * 8)) & 1) {
        changes[count++] = x;
        run = ~run;
      }
    }
  }
  if (count & 1) changes[count++] = width;
  return count;
}

/** Adds a row's runs to `edges`, whose running sum is each pixel's share of ink. */
function addRuns(edges, changes, count, columns, weight) {
  for (let index = 0; index < count; index++, weight = -weight) {
    const column = columns[changes[index]];
    const rest = (((column & 255) * weight) / 256) | 0;
    edges[column >> 8] += weight - rest;
    edges[(column >> 8) + 1] += rest;
  }
}

/** Darkens a row by the ink that covers each pixel. They are grey, as only ink lies there. */
function darkenRow(pixels, offset, edges) {
  const width = edges.length - 2;
  for (let x = 0, cover = 0; x < width; x++) {
    cover += edges[x];
    if (cover === 0) continue;
    const grey = ((pixels[offset + x] & 255) * (WHOLE - cover) + WHOLE / 2) >> 16;
    pixels[offset + x] = OPAQUE | (grey * 0x010101);
  }
  edges.fill(0);
}

/** Where each column of the scan begins within `clip`, in 256ths of a pixel. */
function placeColumns(width, box, clip) {
  const columns = new Int32Array(width + 1);
  for (let x = 0; x <= width; x++) {
    const left = box.left + (x * (box.right - box.left)) / width;
    columns[x] = (clamp(left, clip.left, clip.right) - clip.left) * 256;
  }
  return columns;
}

/**
 * Draws a black-and-white `scan` in black, scaled by area to `box` and cut to `clip`. Both are
 * `{ left, top, right, bottom }` in whole pixels of `target`, an RGBA `{ data, width }`.
 * The scan has a byte a pixel, 0 or 255, one of which is its `paper`. Its `stride` divides by 4.
 */
export function drawInk({ bytes, width, height, stride, paper }, target, box, clip) {
  const words = wordsOf(bytes);
  const pixels = wordsOf(target.data);
  const columns = placeColumns(width, box, clip);
  const edges = new Int32Array(clip.right - clip.left + 2);
  const changes = new Int32Array(width + 1);
  const rowsPerPixel = height / (box.bottom - box.top);
  let scannedRow = -1;
  let count = 0;

  for (let y = clip.top; y < clip.bottom; y++) {
    const from = (y - box.top) * rowsPerPixel;
    const to = Math.min(height, from + rowsPerPixel);
    let inked = false;
    for (let row = Math.floor(from); row < to; row++) {
      if (row !== scannedRow)
        count = findChanges(words, (row * stride) >> 2, width, paper, changes);
      scannedRow = row;
      const share = (Math.min(to, row + 1) - Math.max(from, row)) / rowsPerPixel;
      addRuns(edges, changes, count, columns, (share * WHOLE) | 0);
      inked ||= count > 0;
    }
    if (inked) darkenRow(pixels, y * target.width + clip.left, edges);
  }
}
