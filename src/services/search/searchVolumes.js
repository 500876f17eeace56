import { countHits } from '../../utils/search/hits.js';
import { createLookUp } from '../../utils/search/lookUp.js';
import { createScan } from '../../utils/search/scan.js';
import { pacedSteps } from '../pace.js';

/** Each report redraws the list, so after the first results they are spaced out. */
const REPORT_MS = 200;

/**
 * Searches `volumeIds` in order, in slices that leave the screen live. `openIndex(id)` resolves to
 * an open index or to why there is none ('noText' or 'notLoaded'), and rejects if it is damaged,
 * which `onDamaged(id)` is told. One or two letters are found inside longer words only `inBook`.
 * `atOnce` volumes are read at a time, for files whose reads are mostly waiting.
 *
 * `report` is given `{ found, skipped, searched, done }` as results come, and never after `signal`
 * aborts. `found` has `{ volumeId, count, counts, kinds }` for each volume with a hit, counted in
 * pages, and `skipped` has `{ volumeId, problem }`. A volume with 'partText' may be in both.
 */
export async function searchVolumes(options) {
  const { query, volumeIds, inBook, openIndex, onDamaged, signal, report, atOnce = 1 } = options;
  const lookUps = Array.from({ length: atOnce }, () => createLookUp(query, { inBook }));
  let scan;
  const found = [];
  const skipped = [];
  let reported = { at: Date.now(), count: 0 };

  function* search(volumeId, lookUp) {
    const index = yield openIndex(volumeId);
    if (typeof index === 'string') return { problem: index };
    if (!index.hasText) return { problem: 'noText' };
    const problem = index.isPartial ? 'partText' : undefined;
    if (index.version > 1) return { kinds: yield* lookUp(index), problem };
    scan ??= createScan(query);
    return { kinds: yield* scan(index.texts) };
  }

  const begun = [];
  function begin(at) {
    const steps = search(volumeIds[at], lookUps[at % atOnce]);
    begun.push(pacedSteps(steps, signal).catch(() => ({ problem: 'damaged' })));
  }

  function send(searched) {
    reported = { at: Date.now(), count: found.length };
    const done = searched === volumeIds.length;
    report({ found: [...found], skipped: [...skipped], searched, done });
  }

  for (let at = 0; at < volumeIds.length; at++) {
    const areFirst = reported.count === 0 && found.length > 0;
    if (areFirst || Date.now() - reported.at >= REPORT_MS) send(at);
    const volumeId = volumeIds[at];
    while (begun.length < atOnce && at + begun.length < volumeIds.length) begin(at + begun.length);
    const { kinds, problem } = await begun.shift();
    if (signal.aborted) return;
    if (problem === 'damaged') onDamaged(volumeId);
    const hits = kinds && countHits(kinds);
    if (problem) skipped.push({ volumeId, problem });
    if (hits?.count > 0) found.push({ volumeId, ...hits, kinds });
  }
  send(volumeIds.length);
}
