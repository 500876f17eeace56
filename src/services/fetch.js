import { fetch as nativeFetch } from 'expo/fetch';

/** expo/fetch ignores the `cache` option, and both platforms keep an HTTP cache. */
const UNCACHED = { 'Cache-Control': 'no-cache, no-store' };

/** A `fetch` with a streamed body, whose reads end when `signal` aborts. */
export async function fetch(url, { cache, headers, signal }) {
  const response = await nativeFetch(url, {
    headers: cache === 'no-store' ? { ...headers, ...UNCACHED } : headers,
    signal,
  });
  // If the line breaks before the first read, iOS never ends the body and stops hearing the signal.
  signal.addEventListener('abort', () => response.abort());
  return response;
}
