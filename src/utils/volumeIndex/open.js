import { inflateSync } from 'fflate';
import * as v from 'valibot';
import { lastUpTo } from '../sorted.js';
import { wholeNumber } from '../wholeNumber.js';
import { plainBlocks, restore } from './blocks.js';
import { unpack } from './packing.js';
import { openParts, wordsIn } from './parts.js';

/** Parts of text that stay unpacked, each of about a dozen pages. */
const KEPT_TEXT_PARTS = 6;

const firstVersion = v.object({
  version: v.literal(1),
  labels: v.array(v.nullable(v.string())),
  contents: v.array(v.object({ title: v.string(), page: wholeNumber(1), level: wholeNumber(1) })),
  pages: v.array(v.string()),
});

/** Version 1 is one JSON document, which can only be read whole. */
function openFirstVersion(json) {
  const index = JSON.parse(json);
  v.assert(firstVersion, index);
  const { labels, contents, pages } = index;
  return {
    version: 1,
    pageCount: pages.length,
    hasText: pages.some((text) => text.trim()),
    texts: pages,
    readLabels: async () => labels,
    contents: async () => contents,
    anchors: async () => [],
    blocksOf: async (page) => plainBlocks(pages[page - 1] ?? ''),
  };
}

/** Remembers the last `most` results of `load`, but none that failed. */
export function remembering(load, most = 1) {
  const kept = new Map();
  return (key) => {
    let loading = kept.get(key);
    if (!loading) {
      loading = load(key);
      loading.catch(() => kept.delete(key));
    }
    kept.delete(key);
    kept.set(key, loading);
    if (kept.size > most) kept.delete(kept.keys().next().value);
    return loading;
  };
}

async function openSecondVersion(readParts, paced) {
  const [head] = await readParts([0]);
  const { pageCount, wordCount, isPartial, sections } = JSON.parse(unpack(head));

  async function readItems(section, at) {
    const [part] = await readParts([sections[section].first + at]);
    return paced(() => JSON.parse(unpack(inflateSync(part))));
  }

  async function readList(section, restoreItem = (item) => item) {
    const list = [];
    for (let at = 0; at < sections[section].count; at++) {
      list.push(...(await readItems(section, at)).map(restoreItem));
    }
    return list;
  }

  const textStarts = remembering(async () => {
    const [part] = await readParts([sections.textStarts.first]);
    return wordsIn(part);
  });
  const textPart = remembering((at) => readItems('text', at), KEPT_TEXT_PARTS);
  const labels = remembering(() => readList('labels'));
  const contents = remembering(() =>
    readList('contents', ([title, page, level]) => ({ title, page, level })),
  );
  const anchors = remembering(() => readList('anchors'));

  return {
    version: 2,
    pageCount,
    hasText: wordCount > 0,
    isPartial,
    wordCount,
    sections,
    readParts,
    readLabels: () => labels(),
    contents: () => contents(),
    anchors: () => anchors(),
    async blocksOf(page) {
      if (!(page >= 1 && page <= pageCount)) return [];
      const starts = await textStarts();
      const at = lastUpTo(starts, page - 1);
      return (await textPart(at))[page - 1 - starts[at]].map(restore);
    },
  };
}

/**
 * Opens an index of either version, through the file's `readRanges` and `readText`. Work that takes
 * a share of a frame is handed to `paced`. Opening and every later read reject if it is damaged.
 */
export async function openIndex({ readRanges, readText, paced }) {
  const readParts = await openParts(readRanges);
  if (readParts) return openSecondVersion(readParts, paced);
  const json = await readText();
  return paced(() => openFirstVersion(json));
}
