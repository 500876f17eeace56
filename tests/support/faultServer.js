import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { sha256Of, writeLibrary } from './library.js';

/** The right answer to a request for `bytes`, as a plan that a fault can change. */
export function honestAnswer(bytes, range) {
  if (!bytes) return { status: 404 };
  const headers = { 'Content-Type': 'application/pdf', ETag: `"${sha256Of(bytes.subarray(-64))}"` };
  if (!range) return { status: 200, headers, body: bytes };
  if (range.start >= bytes.length) return { status: 416 };
  const body = bytes.subarray(range.start, range.end + 1);
  const contentRange = `bytes ${range.start}-${range.start + body.length - 1}/${bytes.length}`;
  return { status: 206, headers: { ...headers, 'Content-Range': contentRange }, body };
}

export function parseRange(header) {
  const [, start, end] = /^bytes=(\d+)-(\d*)$/.exec(header) ?? [];
  return start && { start: Number(start), end: Number(end || Infinity) };
}

/**
 * Carries out a plan. Past `status`, `headers` and `body` it may have `length` (the announced one,
 * or null for none), and `stopAfter` (a number of bytes) with `hold` (a promise) before the line
 * is cut.
 */
async function send(response, plan, onSent) {
  const { status, headers, body = Buffer.alloc(0), length = body.length, stopAfter, hold } = plan;
  response.writeHead(status, {
    ...headers,
    ...(length !== null && { 'Content-Length': length }),
    ...(length !== body.length && { Connection: 'close' }),
  });
  const part = body.subarray(0, stopAfter);
  onSent(part.length);
  if (stopAfter === undefined) return response.end(part);
  response.flushHeaders();
  await new Promise((resolve) => response.write(part, resolve));
  await hold;
  return response.socket?.end();
}

/**
 * A backend for `books` (see `writeLibrary`) that misbehaves on demand. `faults` maps a remote key,
 * or 'catalog.json', to a function from `{ honest, bytes, range, count }` to the plan to carry out.
 * `requests` logs `{ key, range, sent }`. Other paths go to `fallback`.
 */
export async function createFaultServer(books, fallback) {
  const { dir, catalog } = await writeLibrary(books);
  const files = new Map();
  for (const key of await readdir(path.join(dir, 'volumes'))) {
    files.set(key, await readFile(path.join(dir, 'volumes', key)));
  }
  await rm(dir, { recursive: true });

  const server = {
    catalog,
    files,
    faults: new Map(),
    requests: [],
    /** The first byte that each request for `key` asked for. */
    startsOf: (key) => server.requestsFor(key).map(({ range }) => range?.start ?? 0),
    requestsFor: (key) => server.requests.filter((request) => request.key === key),
    async handler(request, response) {
      const [, encodedKey] = /^\/(?:volumes\/|(?=catalog\.json$))([^?]+)/.exec(request.url) ?? [];
      if (!encodedKey)
        return fallback ? fallback(request, response) : response.writeHead(404).end();
      const key = decodeURIComponent(encodedKey);
      const bytes =
        key === 'catalog.json' ? Buffer.from(JSON.stringify(server.catalog)) : files.get(key);
      const range = parseRange(request.headers.range);
      const logged = { key, range, sent: 0 };
      server.requests.push(logged);
      const honest = honestAnswer(bytes, range);
      const count = server.requestsFor(key).length;
      const plan = await server.faults.get(key)?.({ honest, bytes, range, count });
      return send(response, plan ?? honest, (sent) => (logged.sent = sent));
    },
  };
  return server;
}
