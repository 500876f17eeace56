import { DownloadError } from './errors.js';

/**
 * Makes one request, and hands `read` the response and a `nextChunk` function that gives undefined
 * at the body's end. A whole period of `stallMs` without a byte ends it as stalled.
 */
export async function withResponse({ fetch, url, headers, signal, stallMs }, read) {
  const request = new AbortController();
  const abort = () => request.abort();
  let heard = false;
  let stalled = false;
  const watchdog = setInterval(() => {
    stalled = !heard;
    heard = false;
    if (stalled) abort();
  }, stallMs);

  async function receive(step) {
    try {
      const value = await step();
      heard = true;
      return value;
    } catch {
      throw new DownloadError(stalled ? 'stalled' : 'network');
    }
  }

  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    const options = { headers, signal: request.signal, cache: 'no-store' };
    const response = await receive(() => fetch(url, options));
    let reader;
    const nextChunk = () =>
      receive(async () => (await (reader ??= response.body.getReader()).read()).value);
    return await read(response, nextChunk);
  } finally {
    clearInterval(watchdog);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
