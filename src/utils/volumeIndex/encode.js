import { deflateSync } from 'fflate';
import { wordsOf } from '../text/normalize.js';
import { anchorsOf, blockText, plainBlocks, shorten } from './blocks.js';
import { encodeDictionary } from './dictionary.js';
import { bytesOf, pack } from './packing.js';
import { joinParts } from './parts.js';
import { forEachWord, splitNames } from './words.js';

/** Characters of JSON in a part: a phone unpacks as many in a small share of a frame. */
const PART_LENGTH = 8000;

const packJson = (json) => bytesOf(pack(json));
const numbersPart = (numbers) => new Uint8Array(Int32Array.from(numbers).buffer);

/** A list as compressed parts, and the position in it of each part's first item. */
function encodeList(items) {
  const groups = [];
  const firsts = [];
  let length = Infinity;
  items.forEach((item, at) => {
    const json = JSON.stringify(item);
    if (length + json.length > PART_LENGTH) {
      groups.push([]);
      firsts.push(at);
      length = 0;
    }
    groups.at(-1).push(json);
    length += json.length;
  });
  const parts = groups.map((group) => deflateSync(packJson(`[${group}]`), { level: 9, mem: 4 }));
  return { parts, firsts };
}

/** Numbers the words of `pages`, and notes where each page and each narrator's own name starts. */
function locateWords(pages) {
  const positionsOf = new Map();
  const pageStarts = [];
  const nameStarts = [];
  const known = new Map();
  let position = 0;
  let awaited;
  function take(spellings) {
    for (const spelling of spellings) {
      if (!positionsOf.has(spelling)) positionsOf.set(spelling, []);
      positionsOf.get(spelling).push(position);
    }
    if (spellings[0] === awaited) {
      nameStarts.push(position);
      awaited = undefined;
    }
    position++;
  }
  for (const blocks of pages) {
    pageStarts.push(position);
    for (const block of blocks) {
      const name = block.anchors?.find(({ type }) => type === 'narrator')?.name;
      awaited = name && wordsOf(name).flatMap(splitNames)[0];
      forEachWord(blockText(block), take, known);
    }
  }
  return { positionsOf, nameStarts, pageStarts: [...pageStarts, position] };
}

export const withBlocks = (pages) =>
  pages.map((page) => (typeof page === 'string' ? plainBlocks(page) : page));

/**
 * The bytes of a version 2 index, the same for the same content. Each of `pages` is its blocks
 * `{ kind, runs, continues, anchors? }`, or else just its text. `isPartial` says that the
 * volume has text which they lack.
 */
export function encodeIndex({ labels, contents, pages: given, isPartial }) {
  const pages = withBlocks(given);
  const { positionsOf, pageStarts, nameStarts } = locateWords(pages);
  const text = encodeList(pages.map((blocks) => blocks.map(shorten)));
  const sections = {
    pageStarts: [numbersPart(pageStarts)],
    nameStarts: [numbersPart(nameStarts)],
    ...encodeDictionary(positionsOf),
    labels: encodeList(labels).parts,
    contents: encodeList(contents.map(({ title, page, level }) => [title, page, level])).parts,
    anchors: encodeList(anchorsOf(pages)).parts,
    textStarts: [numbersPart(text.firsts)],
    text: text.parts,
  };
  const head = { pageCount: pages.length, wordCount: pageStarts.at(-1), sections: {} };
  if (isPartial) head.isPartial = true;
  let first = 1;
  for (const [name, { length }] of Object.entries(sections)) {
    head.sections[name] = { first, count: length };
    first += length;
  }
  return joinParts([packJson(JSON.stringify(head)), ...Object.values(sections).flat()]);
}
