import { DownloadError } from '../../utils/downloads/errors.js';

/** Silence is counted in ticks, not read from the clock, so time asleep does not count. */
const TICK_MS = 2500;
const BUFFER_BYTES = 512 * 1024;

/**
 * Gives a function from a body to its `nextChunk`. A browser's body is read into one buffer, since
 * fresh chunks pile up by 70 MB before they are collected, so a chunk lasts until the next is read.
 */
export function createChunkSource() {
  let buffer;
  return (body) => {
    let reader;
    try {
      reader = body.getReader({ mode: 'byob' });
    } catch {
      // A phone's body is not a byte stream.
      reader = body.getReader();
      return async () => (await reader.read()).value;
    }
    return async () => {
      const { value, done } = await reader.read(new Uint8Array(buffer ?? BUFFER_BYTES));
      buffer = value.buffer;
      return done ? undefined : value;
    };
  };
}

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
