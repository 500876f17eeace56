import { openIndexBytes } from '../../publisher/readIndex.js';
import { searchVolumes } from '../../src/services/search/searchVolumes.js';
import { listHits } from '../../src/utils/search/hits.js';
import { parseQuery } from '../../src/utils/search/query.js';
import { encodeIndex } from '../../src/utils/volumeIndex/encode.js';

/** The bytes of an index of either `version`, for pages that are text or blocks. */
export function indexBytes(pages, version = 2) {
  const content = { labels: pages.map(() => null), contents: [], pages };
  return version === 2
    ? encodeIndex(content)
    : Buffer.from(JSON.stringify({ version, ...content }));
}

/** Searches `files`, which has by volume id the bytes of an index, or why there is none. */
export async function reportsOf(files, text, { onReport, ...options } = {}) {
  const reports = [];
  const controller = new AbortController();
  await searchVolumes({
    query: parseQuery(text),
    volumeIds: Object.keys(files),
    openIndex: (id) => (typeof files[id] === 'string' ? files[id] : openIndexBytes(files[id])),
    onDamaged(id) {
      throw new Error(`The search of ${id} failed`);
    },
    signal: controller.signal,
    report(report) {
      reports.push(report);
      onReport?.(controller);
    },
    ...options,
  });
  return reports;
}

/** The hits in one volume of `pages`, best first. */
export async function hitsIn(pages, text, { version, inBook = true } = {}) {
  const reports = await reportsOf({ volume: indexBytes(pages, version) }, text, { inBook });
  return listHits(reports.at(-1).found);
}
