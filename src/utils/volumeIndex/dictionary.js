// From words to their positions, counted in words from the start of the volume.
//
// A word is filed in a bucket by its family, so that its forms lie together. A bucket is the length
// of its list of words, that list (packed, with a space on both sides of each word), the length of
// each word's positions, and those positions as differences. Numbers are LEB128.
//
// To find part of a word, each run of three characters of a list, spaces included, is hashed to a
// row, in which a bit stands for the bucket.
import { bytesOf, pack } from './packing.js';

const WORDS_A_BUCKET = 40;
const ROW_COUNT = 1021;
export const ROWS_A_PART = 8;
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
export const rowLength = (bucketCount) => Math.ceil(bucketCount / 32);

function writeNumber(bytes, number) {
  let rest = number;
  for (; rest >= 0x80; rest >>>= 7) bytes.push((rest & 0x7f) | 0x80);
  bytes.push(rest);
}

function encodeBucket(words, positionsOf) {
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
  for (const word of [...positionsOf.keys()].sort()) {
    const bucket = familyOf(word) % buckets.length;
    buckets[bucket].push(word);
    for (const row of rowsOf(` ${word} `)) bits[row * length + (bucket >> 5)] |= 1 << (bucket & 31);
  }
  return {
    rows: rows.map((_, at) => new Uint8Array(bits.buffer, at * partLength * 4, partLength * 4)),
    buckets: buckets.map((words) => encodeBucket(words, positionsOf)),
  };
}
