import { partialPath } from '../../utils/downloads/paths.js';
import { downloadBytes, lackedFiles } from '../../utils/downloads/records.js';

const REPORT_EVERY_MS = 250;
/** The speed is the mean over this many reports, so it falls to nothing when a line goes silent. */
const SPEED_SAMPLES = 20;

/** The progress of a volume that is not moving, as its files have it. */
export async function restingProgress({ files, shelf }, volume) {
  let bytesDone = downloadBytes(volume);
  for (const file of lackedFiles(shelf.getState()[volume.id], volume)) {
    const stored = await files.sizeOf(partialPath(file)).catch(() => 0);
    bytesDone -= Math.max(0, file.sizeBytes - (stored ?? 0));
  }
  return { phase: 'idle', bytesDone };
}

/** Turns a transfer's events into a few reports a second: `{ phase, bytesDone, bytesPerSecond }`. */
export function createProgress(report) {
  let bytesDone = 0;
  let samples = [];
  let ticker;

  function sample() {
    const now = Date.now();
    samples = [...samples.slice(1 - SPEED_SAMPLES), { at: now, bytesDone }];
    const seconds = (now - samples[0].at) / 1000;
    const bytesPerSecond = seconds > 0 ? (bytesDone - samples[0].bytesDone) / seconds : 0;
    report({ phase: 'downloading', bytesDone, bytesPerSecond });
  }

  function advance(bytes) {
    if (bytes < bytesDone) samples = [];
    bytesDone = bytes;
    if (ticker) return;
    ticker = setInterval(sample, REPORT_EVERY_MS);
    sample();
  }

  /** `phase` is 'verifying', 'retrying' (with its `cause`) or 'idle'. */
  function halt(phase, cause) {
    clearInterval(ticker);
    ticker = undefined;
    samples = [];
    report({ phase, cause, bytesDone });
  }

  return { advance, halt };
}
