const REPORT_EVERY_MS = 250;
const SPEED_WINDOW_MS = 5000;

/** Turns a transfer's events into a few reports a second: `{ phase, bytesDone, bytesPerSecond }`. */
export function createProgress(report) {
  let bytesDone = 0;
  let samples = [];

  function advance(bytes) {
    const now = Date.now();
    if (bytes < bytesDone) samples = [];
    bytesDone = bytes;
    if (now - samples.at(-1)?.at < REPORT_EVERY_MS) return;
    samples.push({ at: now, bytes });
    while (samples.length > 2 && now - samples[0].at > SPEED_WINDOW_MS) samples.shift();
    const seconds = (now - samples[0].at) / 1000;
    const bytesPerSecond = seconds > 0 ? (bytes - samples[0].bytes) / seconds : 0;
    report({ phase: 'downloading', bytesDone, bytesPerSecond });
  }

  /** `phase` is 'verifying', 'retrying' (with its `cause`) or 'idle'. */
  function halt(phase, cause) {
    samples = [];
    report({ phase, cause, bytesDone });
  }

  return { advance, halt };
}
