import { DownloadError } from '../../utils/downloads/errors.js';

/** Silence is counted in ticks, not read from the clock, so time asleep does not count. */
const TICK_MS = 2500;

/**
 * Makes one request, and hands `read` the response and a `nextChunk` function that gives undefined
 * at the body's end. It ends as stalled after `stallMs` without a byte.
 */
export async function withResponse({ fetch, chunksOf, url, headers, signal, stallMs }, read) {
  const request = new AbortController();
  const abort = () => request.abort();
  let silentTicks = 0;
  const isStalled = () => silentTicks * TICK_MS > stallMs;
  const watchdog = setInterval(() => {
    silentTicks++;
    if (isStalled()) abort();
  }, TICK_MS);

  async function receive(step) {
    try {
      const value = await step();
      silentTicks = 0;
      return value;
    } catch {
      throw new DownloadError(isStalled() ? 'stalled' : 'network');
    }
  }

  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    const options = { headers, signal: request.signal, cache: 'no-store' };
    const response = await receive(() => fetch(url, options));
    let readChunk;
    const nextChunk = () => receive(() => (readChunk ??= chunksOf(response.body))());
    return await read(response, nextChunk);
  } finally {
    clearInterval(watchdog);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
