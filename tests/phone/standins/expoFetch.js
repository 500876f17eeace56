// Follows expo/fetch over real HTTP, on loopback only: redirects are followed, the body has no
// back-pressure, and a broken or aborted body discards what has not been read. On iOS a body
// that breaks before its first read never ends, unless the response itself is aborted.
import { get } from 'node:http';
import { ReadableStream } from 'node:stream/web';
import { Platform } from 'react-native';
import { network } from './netInfo';

const MAX_REDIRECTS = 20;

function bodyOf(message) {
  let stream;
  let isStreaming = false;
  const body = new ReadableStream(
    {
      start: (controller) => (stream = controller),
      pull: () => (isStreaming = true),
    },
    { highWaterMark: 0 },
  );
  const hasFailed = () => stream.desiredSize === null;
  const fail = (error) => stream.error(error);
  message.on('data', (chunk) => hasFailed() || stream.enqueue(new Uint8Array(chunk)));
  message.on('end', () => hasFailed() || stream.close());
  message.on('error', (error) => (isStreaming || Platform.OS !== 'ios') && fail(error));
  return { body, abort: () => fail(new Error('The operation was aborted.')) };
}

export function fetch(url, { headers, signal } = {}, redirects = 0) {
  return new Promise((resolve, reject) => {
    const fail = (reason) => reject(new Error(`fetch failed: ${reason}`));
    if (!url.startsWith('http://127.0.0.1:')) return fail(`${url} is not a test's server`);
    if (network.type === 'none') return fail('the device is offline');
    if (signal?.aborted) return fail('the operation was aborted');
    if (redirects > MAX_REDIRECTS) return fail('too many redirects');

    const request = get(url, { headers, agent: false }, (message) => {
      const { statusCode: status, headers: answered } = message;
      if (answered.location) {
        message.resume();
        resolve(fetch(new URL(answered.location, url).href, { headers, signal }, redirects + 1));
        return;
      }
      resolve({
        status,
        ok: status >= 200 && status < 300,
        headers: { get: (name) => answered[name.toLowerCase()] ?? null },
        ...bodyOf(message),
      });
    });
    signal?.addEventListener('abort', () => request.destroy(new Error('aborted')));
    return request.on('error', (error) => fail(error.message));
  });
}
