import { pageText } from '../src/utils/volumeIndex/blocks.js';
import { openIndex } from '../src/utils/volumeIndex/open.js';

/** Opens the bytes of an index as the app opens its file. */
export const openIndexBytes = (bytes) =>
  openIndex({
    readRanges: async (ranges) =>
      ranges.map(({ start, end }) => new Uint8Array(bytes.subarray(start, end))),
    readText: async () => Buffer.from(bytes).toString(),
    paced: async (work) => work(),
  });

/** All of an index of either version. `pages` has each page's text, and `blocks` its blocks. */
export async function readIndex(bytes) {
  const index = await openIndexBytes(bytes);
  const blocks = [];
  for (let page = 1; page <= index.pageCount; page++) blocks.push(await index.blocksOf(page));
  return {
    version: index.version,
    labels: await index.readLabels(),
    contents: await index.contents(),
    anchors: await index.anchors(),
    pages: blocks.map(pageText),
    blocks,
  };
}
