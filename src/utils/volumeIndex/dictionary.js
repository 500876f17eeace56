// From words to their positions, counted in words from the start of the volume.
//
// A word is filed in a bucket by its family, so that its forms lie together. A bucket is the length
// of its list of words, that list (packed and sorted, a space each side of a word), the length of
// each word's positions, and those positions as differences. Numbers are LEB128.
//
// To find part of a word, each run of three characters of a list, spaces included, is hashed to a
// row, in which a bit stands for the bucket.
import { lastUpTo } from '../sorted.js';
import { bytesOf, pack, stringOf } from './packing.js';
import { wordsIn } from './parts.js';

const WORDS_A_BUCKET = 40;
const ROW_COUNT = 1021;
const ROWS_A_PART = 8;
const FAMILY = /^[وفبكلا]*(.+?)[هاتينومك]*$/;

function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 521 + text.charCodeAt(at)) % 16_777_213;
  return hash;
}

/** A word's bucket is this, modulo the number of buckets. */
export const familyOf = (word) => hashOf(FAMILY.exec(word)?.[1] ?? word);

/** The rows in which every bucket has its bit whose list holds `text`. None if that is too short. */
export const rowsOf = (text) =>
  Array.from({ length: text.length - 2 }, (_, at) => hashOf(text.slice(at, at + 3)) % ROW_COUNT);

/** In 32-bit words. */
const rowLength = (bucketCount) => Math.ceil(bucketCount / 32);

function writeNumber(bytes, number) {
  let rest = number;
  for (; rest >= 0x80; rest >>>= 7) bytes.push((rest & 0x7f) | 0x80);
  bytes.push(rest);
}

function encodeBucket(unsorted, positionsOf) {
  const byPacked = new Map(unsorted.map((word) => [pack(word), word]));
  const words = [...byPacked.keys()].sort().map((packed) => byPacked.get(packed));
  const list = bytesOf(pack(` ${words.join(' ')} `));
  const bytes = [];
  const differences = [];
  writeNumber(bytes, list.length);
  list.forEach((byte) => bytes.push(byte));
  for (const word of words) {
    const start = differences.length;
    positionsOf.get(word).forEach((position, at, all) => {
      writeNumber(differences, position - (all[at - 1] ?? 0));
    });
    writeNumber(bytes, differences.length - start);
  }
  return Uint8Array.from(bytes.concat(differences));
}

/** The parts `{ rows, buckets }` for a map from each word to its rising positions. */
export function encodeDictionary(positionsOf) {
  const buckets = Array.from({ length: Math.ceil(positionsOf.size / WORDS_A_BUCKET) }, () => []);
  const length = rowLength(buckets.length);
  const partLength = length * ROWS_A_PART;
  const rows = Array.from({ length: Math.ceil(ROW_COUNT / ROWS_A_PART) });
  const bits = new Int32Array(rows.length * partLength);
  for (const word of positionsOf.keys()) {
    const bucket = familyOf(word) % buckets.length;
    buckets[bucket].push(word);
    for (const row of rowsOf(` ${word} `)) bits[row * length + (bucket >> 5)] |= 1 << (bucket & 31);
  }
  return {
    rows: rows.map((_, at) => new Uint8Array(bits.buffer, at * partLength * 4, partLength * 4)),
    buckets: buckets.map((words) => encodeBucket(words, positionsOf)),
  };
}

export const rowPartOf = (row) => Math.floor(row / ROWS_A_PART);

/** Adds to `buckets` those that have their bit in all of `rows`. `partWith(row)` gives its part. */
export function bucketsWithBits(rows, partWith, bucketCount, buckets) {
  const length = rowLength(bucketCount);
  const bitsOf = rows.map((row) => wordsIn(partWith(row)));
  const firsts = rows.map((row) => (row % ROWS_A_PART) * length);
  for (let at = 0; at < length; at++) {
    let bits = -1;
    for (let row = 0; row < rows.length; row++) bits &= bitsOf[row][firsts[row] + at];
    for (; bits !== 0; bits &= bits - 1) {
      const bucket = at * 32 + 31 - Math.clz32(bits & -bits);
      if (bucket < bucketCount) buckets.push(bucket);
    }
  }
}

/** Fills `sums` from `bytes[start]` up to `end`, each number added to the one before. */
function readSums(bytes, start, end, sums) {
  const most = sums.length;
  let count = 0;
  let sum = 0;
  let at = start;
  while (at < end && count < most) {
    let byte = bytes[at++];
    if (byte < 0x80) {
      sum += byte;
    } else {
      sum += byte - 0x80;
      let scale = 0x80;
      for (; (byte = bytes[at++]) >= 0x80; scale *= 0x80) sum += (byte - 0x80) * scale;
      sum += byte * scale;
    }
    sums[count++] = sum;
  }
  return { count, end: at };
}

/**
 * Its `collect` adds `{ fit, size, positions() }` to `found` for each word that holds one of the
 * packed `needles` and has a fit. `size` is roughly the number of its positions.
 */
export function openBucket(bytes) {
  const listLength = [0];
  const listStart = readSums(bytes, 0, Infinity, listLength).end;
  const listEnd = listStart + listLength[0];
  const list = stringOf(bytes.subarray(listStart, listEnd));
  let words;
  let ends;
  let first;
  let decoded;

  function decode(start, end) {
    const sums = new Int32Array(end - start);
    const { count } = readSums(bytes, start, end, sums);
    return sums.subarray(0, count);
  }

  function groupOf(word, fit) {
    if (!words) {
      words = list.slice(1, -1).split(' ');
      ends = new Int32Array(words.length);
      first = readSums(bytes, listEnd, Infinity, ends).end;
      decoded = new Map();
    }
    const at = lastUpTo(words, word);
    const start = first + (at > 0 ? ends[at - 1] : 0);
    const end = first + ends[at];
    function positions() {
      if (!decoded.has(at)) decoded.set(at, decode(start, end));
      return decoded.get(at);
    }
    return { fit, size: end - start, positions };
  }

  return {
    collect({ needles, fitOf }, found) {
      const seen = [];
      for (let next = 0; next < needles.length; next++) {
        const needle = needles[next];
        for (let at = list.indexOf(needle); at >= 0;) {
          const end = list.indexOf(' ', at + 1);
          const word = list.slice(list.lastIndexOf(' ', at) + 1, end);
          const fit = next > 0 && seen.includes(word) ? 0 : fitOf(word);
          seen.push(word);
          if (fit) found.push(groupOf(word, fit));
          at = list.indexOf(needle, end);
        }
      }
    },
  };
}
