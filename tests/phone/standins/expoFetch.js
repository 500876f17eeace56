// Follows expo/fetch over real HTTP, on loopback only: redirects are followed, the body has no
// back-pressure, and a broken or aborted body discards what has not been read.
import { get } from 'node:http';
import { ReadableStream } from 'node:stream/web';
import { network } from './netInfo';

const MAX_REDIRECTS = 20;

function streamOf(message) {
  return new ReadableStream(
    {
      start(controller) {
        message.on('data', (chunk) => controller.enqueue(new Uint8Array(chunk)));
        message.on('end', () => controller.close());
        message.on('error', (error) => controller.error(error));
      },
    },
    { highWaterMark: 0 },
  );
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
        body: streamOf(message),
      });
    });
    signal?.addEventListener('abort', () => request.destroy(new Error('aborted')));
    return request.on('error', (error) => fail(error.message));
  });
}
