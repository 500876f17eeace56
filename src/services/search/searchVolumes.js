import { labelAt } from '../../utils/reader/place.js';
import { scanPages } from '../../utils/search/scan.js';

const SLICE_MS = 6;
/** Each report redraws the list, so after the first results they are spaced out. */
const REPORT_MS = 200;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

/** The volume's index, or why it cannot be searched. */
async function readVolume(volume, loadIndex) {
  const index = await loadIndex(volume.id).catch(() => null);
  if (!index) return { problem: volume.index ? 'notLoaded' : 'noText' };
  return index.pages.some((text) => text.trim()) ? { index } : { problem: 'noText' };
}

/**
 * Searches `volumes` in order, in slices that leave the screen live. `report` is given
 * `{ results, skipped, fraction, done }` as results are found, and never after `signal` aborts.
 */
export async function searchVolumes({ volumes, pattern, loadIndex, signal, report }) {
  const results = [];
  const skipped = [];
  let reported = { at: Date.now(), count: 0 };

  function send(fraction, done) {
    reported = { at: Date.now(), count: results.length };
    report({ results: [...results], skipped: [...skipped], fraction, done });
  }

  for (const [position, volume] of volumes.entries()) {
    const { index, problem } = await readVolume(volume, loadIndex);
    await nextTurn();
    if (signal.aborted) return;
    if (problem) {
      skipped.push({ volumeNumber: volume.number, problem });
      continue;
    }
    let sliceEnd = Date.now() + SLICE_MS;
    for (const { hits, pagesDone } of scanPages(index.pages, pattern)) {
      for (const hit of hits) {
        const label = labelAt(index.labels, hit.page);
        results.push({ volumeId: volume.id, volumeNumber: volume.number, label, ...hit });
      }
      const areFirst = reported.count === 0 && results.length > 0;
      if (areFirst || Date.now() - reported.at >= REPORT_MS) {
        send((position + pagesDone / index.pages.length) / volumes.length, false);
      } else if (Date.now() < sliceEnd) continue;
      await nextTurn();
      if (signal.aborted) return;
      sliceEnd = Date.now() + SLICE_MS;
    }
  }
  send(1, true);
}
