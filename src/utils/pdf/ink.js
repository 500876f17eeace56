// PDFium scales a picture pixel by pixel, which is most of the time that a scanned page takes.
// A black-and-white scan is mostly paper, so this skips the paper and scales only runs of ink.

const BYTES_PER_PIXEL = 4;

/** Adds an edge at `x`, so that a running sum of `edges` gives each pixel's share of ink. */
function addEdge(edges, x, weight) {
  const within = Math.min(Math.max(x, 0), edges.length - 2);
  const pixel = within | 0;
  const rest = (within - pixel) * weight;
  edges[pixel] += weight - rest;
  edges[pixel + 1] += rest;
}

/** Adds the runs of ink in one row of the scan, and tells whether there were any. */
function addRow(edges, { bytes, words, width, stride, paper }, row, left, scale, weight) {
  const start = row * stride;
  const end = start + width;
  const blankWord = paper ? -1 : 0;
  let inked = false;
  let at = start;
  while (at < end) {
    let word = at >> 2;
    if ((at & 3) === 0) {
      while (words[word] === blankWord && word << 2 < end) word++;
      at = word << 2;
    }
    if (at >= end) break;
    if (bytes[at] === paper) {
      at++;
      continue;
    }
    addEdge(edges, left + (at - start) * scale, weight);
    while (at < end && bytes[at] !== paper) at++;
    addEdge(edges, left + (at - start) * scale, -weight);
    inked = true;
  }
  return inked;
}

/** Darkens a row of pixels by the ink that covers each. They are grey, as only ink lies there. */
function darkenRow(pixels, offset, edges) {
  let cover = 0;
  for (let x = 0; x < edges.length - 2; x++) {
    cover += edges[x];
    if (cover < 0.002) continue;
    const grey = ((pixels[offset + x] & 255) * (1 - cover) + 0.5) | 0;
    pixels[offset + x] = 0xff000000 | (grey * 0x010101);
  }
}

/**
 * Draws a black-and-white `scan` in black, scaled by area to `box` and cut to `clip`. Both are
 * `{ left, top, right, bottom }` in whole pixels of `target`, which is RGBA and `width` wide.
 * The scan has a byte a pixel, `paper` (0 or 255) or else ink, in rows aligned to four bytes.
 */
export function drawInk(scan, target, box, clip) {
  const { bytes, height } = scan;
  const source = {
    ...scan,
    words: new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2),
  };
  const { data } = target;
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / BYTES_PER_PIXEL);
  const edges = new Float32Array(clip.right - clip.left + 2);
  const scale = (box.right - box.left) / scan.width;
  const rowsPerPixel = height / (box.bottom - box.top);

  for (let y = clip.top; y < clip.bottom; y++) {
    const from = (y - box.top) * rowsPerPixel;
    const to = Math.min(height, from + rowsPerPixel);
    let inked = false;
    for (let row = Math.floor(from); row < to; row++) {
      const weight = (Math.min(to, row + 1) - Math.max(from, row)) / rowsPerPixel;
      inked = addRow(edges, source, row, box.left - clip.left, scale, weight) || inked;
    }
    if (!inked) continue;
    darkenRow(pixels, y * target.width + clip.left, edges);
    edges.fill(0);
  }
}
