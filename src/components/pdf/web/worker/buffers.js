// Drawings leave the worker in buffers that come back for reuse, because writing to fresh memory
// takes longer than drawing most pages.
const MAX_SPARES = 4;
/** The pages of a scan differ a little in size. Room that is never written to costs nothing. */
const HEADROOM = 1.25;

const spares = [];

export function recycle(buffer) {
  if (spares.push(buffer) > MAX_SPARES) spares.shift();
}

/** Forgets all spares but the one that the next book's first page needs. */
export function dropSpares() {
  spares.splice(0, spares.length - 1);
}

export function copyOut({ data, width, height }) {
  const fits = ({ byteLength }) => byteLength >= data.length && byteLength <= data.length * 2;
  const index = spares.findLastIndex(fits);
  const buffer = index < 0 ? new ArrayBuffer(data.length * HEADROOM) : spares.splice(index, 1)[0];
  new Uint8Array(buffer).set(data);
  return { buffer, width, height };
}
