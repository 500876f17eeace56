// From words to their positions, counted in words from the start of the volume.
//
// A word is filed in a bucket by its family, so that its forms lie together. A bucket is the length
// of its list of words, that list (packed and sorted, a space each side of a word), the length of
// each word's positions, and those positions as differences. Numbers are LEB128.
//
// To find part of a word, each run of three characters of a list, spaces included, is hashed to a
// row, in which a bit stands for the bucket.
import { bytesOf, pack, stringOf } from './packing.js';
import { wordsIn } from './parts.js';

const WORDS_A_BUCKET = 40;
const ROW_COUNT = 1021;
const ROWS_A_PART = 8;
/** Bytes of positions that make a word common, and that fill a pool of rarer words. */
const COMMON_BYTES = 128;
const POOL_BYTES = 1024;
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

/** The buckets, rising, that have their bit in all of `rows`. `partWith(row)` gives its part. */
export function bucketsWithBits(rows, partWith, bucketCount) {
  const buckets = [];
  let count = 0;
  const length = rowLength(bucketCount);
  const bitsOf = rows.map((row) => wordsIn(partWith(row)));
  const firsts = rows.map((row) => (row % ROWS_A_PART) * length);
  for (let at = 0; at < length; at++) {
    let bits = -1;
    for (let row = 0; row < rows.length; row++) bits &= bitsOf[row][firsts[row] + at];
    for (; bits !== 0; bits &= bits - 1) {
      const bucket = at * 32 + 31 - Math.clz32(bits & -bits);
      if (bucket < bucketCount) buckets[count++] = bucket;
    }
  }
  return buckets;
}

/** The number that starts at `bytes[start]`, and where it ends. */
function readNumber(bytes, start) {
  let number = 0;
  let scale = 1;
  let at = start;
  for (; bytes[at] >= 0x80; scale *= 0x80) number += (bytes[at++] - 0x80) * scale;
  return { number: number + bytes[at] * scale, end: at + 1 };
}

/** The positions in a chain of `{ bytes, start, end, next }`, which has `size` bytes in all. */
function decode(chain, size) {
  const positions = new Int32Array(size);
  let count = 0;
  for (let link = chain; link; link = link.next) {
    const { bytes, end } = link;
    let position = 0;
    for (let at = link.start; at < end;) {
      let byte = bytes[at++];
      if (byte < 0x80) {
        position += byte;
      } else {
        position += byte - 0x80;
        let scale = 0x80;
        for (; (byte = bytes[at++]) >= 0x80; scale *= 0x80) position += (byte - 0x80) * scale;
        position += byte * scale;
      }
      positions[count++] = position;
    }
  }
  return positions.subarray(0, count);
}

/** Reads only its `list`: most buckets are asked for nothing else. */
export function openBucket(bytes) {
  const { number: listLength, end: listStart } = readNumber(bytes, 0);
  const listEnd = listStart + listLength;
  const list = stringOf(bytes.subarray(listStart, listEnd));
  return { bytes, list, listEnd, lengths: null, decoded: null };
}

/** The positions of word `n` of `wordCount` lie from `first + offsets[n]` up to the next word's. */
function readLengths({ bytes, list, listEnd }) {
  const offsets = new Int32Array((list.length >> 1) + 1);
  let wordCount = 0;
  let at = listEnd;
  // The last length is the one with which the positions fill the rest of the bucket.
  for (let sum = 0, { length } = bytes; at + sum < length; offsets[++wordCount] = sum) {
    const byte = bytes[at];
    if (byte < 0x80) {
      sum += byte;
      at += 1;
    } else {
      const { number, end } = readNumber(bytes, at);
      sum += number;
      at = end;
    }
  }
  return { wordCount, first: at, offsets };
}

/** Of a list, from one of its spaces to another. */
function wordsBetween(list, from, to) {
  let count = 0;
  for (let at = from; at < to; at = list.indexOf(' ', at + 1)) count++;
  return count;
}

/**
 * Its `collect(bucket)` adds the words that hold one of the packed `needles` and have a fit to its
 * `groups`, each `{ fit, size, positions() }`. `size` is roughly the number of positions.
 *
 * A few letters may be inside thousands of rare words, so those of one fit are pooled. A common
 * word is a group by itself, and is decoded once for all terms.
 */
export function createCollector({ needles, fitOf }) {
  const groups = [];
  const pools = [];

  function openPool(fit) {
    const pool = { fit, size: 0, chain: null, positions: () => decode(pool.chain, pool.size) };
    groups.push(pool);
    return pool;
  }

  function addRare(fit, { bytes }, start, end) {
    const pool = (pools[fit] ??= openPool(fit));
    pool.chain = { bytes, start, end, next: pool.chain };
    pool.size += end - start;
    if (pool.size >= POOL_BYTES) pools[fit] = null;
  }

  function addCommon(fit, bucket, start, end) {
    const { bytes } = bucket;
    const size = end - start;
    function positions() {
      const decoded = (bucket.decoded ??= new Map());
      if (!decoded.has(start)) decoded.set(start, decode({ bytes, start, end }, size));
      return decoded.get(start);
    }
    groups.push({ fit, size, positions });
  }

  function collectWith(needle, bucket, seen) {
    const { list } = bucket;
    let counted = 0;
    let number = 0;
    for (let at = list.indexOf(needle); at >= 0;) {
      const before = list.lastIndexOf(' ', at);
      const after = list.indexOf(' ', at + 1);
      const fit = seen?.includes(before) ? 0 : fitOf(list.slice(before + 1, after));
      at = list.indexOf(needle, after);
      if (!fit) continue;
      seen?.push(before);
      const { wordCount, first, offsets } = (bucket.lengths ??= readLengths(bucket));
      // Splitting the list is slow, so a word's number is counted from the nearer known place.
      const last = list.length - 1;
      if (before - counted < last - before) number += wordsBetween(list, counted, before);
      else number = wordCount - wordsBetween(list, before, last);
      counted = before;
      const start = first + offsets[number];
      const end = first + offsets[number + 1];
      if (end - start < COMMON_BYTES) addRare(fit, bucket, start, end);
      else addCommon(fit, bucket, start, end);
    }
  }

  function collect(bucket) {
    const seen = needles.length > 1 ? [] : null;
    for (let at = 0; at < needles.length; at++) collectWith(needles[at], bucket, seen);
  }

  return { groups, collect };
}
