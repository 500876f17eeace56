// The container of a version 2 index: numbered parts, each read and checked by itself.
//
//   SIGNATURE, version, number of parts, where each part ends, the parts
//
// All of these are 32-bit little-endian numbers. A part starts at a multiple of four, with its
// checksum.

const SIGNATURE = 0x58495049; // "IPIX"
const VERSION = 2;
const HEADER_WORDS = 3;
/** Holds the directory and the first part of nearly every index. */
const FIRST_READ = 8192;
/** Reading over a gap this long costs less than another read. */
const LONGEST_GAP = 8192;
const MOST_PARTS = 1_000_000;

const aligned = (offset) => (offset + 3) & ~3;
const damaged = () => new Error('The index is damaged');

export const wordsIn = (bytes) => new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);

/** Of `words[from]` up to `words[to]`. The `seed` catches a wrong entry in the directory too. */
function checksum(words, from, to, seed) {
  let sum = seed;
  let at = from;
  // Four steps are exact in a double, and cutting it to 32 bits is the slow part on Hermes.
  for (; at + 3 < to; at += 4) {
    sum =
      ((((sum * 31 + words[at]) * 31 + words[at + 1]) * 31 + words[at + 2]) * 31 + words[at + 3]) |
      0;
  }
  for (; at < to; at++) sum = (sum * 31 + words[at]) | 0;
  return sum;
}

const seedOf = (number, length) => (((number + 1) << 12) + length) | 0;

export function joinParts(parts) {
  let end = (HEADER_WORDS + parts.length) * 4;
  const ends = parts.map((part) => (end = aligned(end) + 4 + part.length));
  const bytes = new Uint8Array(aligned(end));
  const words = wordsIn(bytes);
  words.set([SIGNATURE, VERSION, parts.length]);
  words.set(ends, HEADER_WORDS);
  parts.forEach((part, number) => {
    const start = ends[number] - part.length;
    bytes.set(part, start);
    const seed = seedOf(number, part.length);
    words[start / 4 - 1] = checksum(words, start / 4, aligned(ends[number]) / 4, seed);
  });
  return bytes;
}

/**
 * Opens the file that `readRanges([{ start, end }])` reads. Resolves to `readParts(numbers)`, which
 * takes rising numbers and resolves to the bytes of each, or to null if the file is no container.
 */
export async function openParts(readRanges) {
  let [opening] = await readRanges([{ start: 0, end: FIRST_READ }]);
  const [signature, version, count] = wordsIn(opening);
  if (signature !== SIGNATURE) return null;
  if (version !== VERSION) throw new Error(`An index of version ${version} cannot be read`);
  if (!(count > 0 && count <= MOST_PARTS)) throw damaged();
  const directoryEnd = (HEADER_WORDS + count) * 4;
  if (opening.length < directoryEnd)
    [opening] = await readRanges([{ start: 0, end: directoryEnd }]);
  const ends = wordsIn(opening).subarray(HEADER_WORDS, HEADER_WORDS + count);
  const startOf = (number) => (number === 0 ? directoryEnd : aligned(ends[number - 1]));

  function rangesOf(numbers) {
    const ranges = [];
    let range;
    for (let at = 0; at < numbers.length; at++) {
      const start = startOf(numbers[at]);
      const end = aligned(ends[numbers[at]]);
      if (!(start >= (range?.end ?? 0) && end > start)) throw damaged();
      if (range && start - range.end <= LONGEST_GAP) range.end = end;
      else ranges.push((range = { start, end }));
      range.until = at + 1;
    }
    return ranges;
  }

  return async function readParts(numbers) {
    const ranges = rangesOf(numbers);
    const isAtHand = ranges.every(({ end }) => end <= opening.length);
    const pieces = isAtHand
      ? ranges.map(({ start, end }) => opening.subarray(start, end))
      : await readRanges(ranges);
    const parts = [];
    ranges.forEach((range, position) => {
      const piece = pieces[position];
      if (piece.length !== range.end - range.start) throw damaged();
      const words = wordsIn(piece);
      while (parts.length < range.until) {
        const number = numbers[parts.length];
        const start = startOf(number) + 4 - range.start;
        const end = ends[number] - range.start;
        const sum = checksum(words, start >> 2, aligned(end) >> 2, seedOf(number, end - start));
        if (sum !== words[(start >> 2) - 1]) throw damaged();
        parts.push(piece.subarray(start, end));
      }
    });
    return parts;
  };
}
