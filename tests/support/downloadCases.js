// What a server can do to one volume, and how that must end. Every case runs through the phone's
// file adapter and the browser's.
import { createHash } from 'node:crypto';
import { honestAnswer } from './faultServer.js';

const SMALL = 200_000;
/** Takes three ranges. */
const LARGE = 9_000_000;

export const LOGIN_PAGE = {
  status: 200,
  headers: { 'Content-Type': 'text/html' },
  body: Buffer.from('<!doctype html><title>Sign in to use this Wi-Fi</title>'),
};

/** Bytes that differ at every offset, so that any misplaced range spoils the checksum. */
export const noise = (size, seed = 'noise') =>
  createHash('shake256', { outputLength: size }).update(seed).digest();

/** Cuts the line once the app has stored `stopAfter` bytes. */
const cut = (plan, stopAfter, stored) => ({ ...plan, stopAfter, hold: stored(stopAfter) });

/** Sends `stopAfter` bytes and then nothing, with the line left open. */
export const hang = (plan, stopAfter) => ({ ...plan, stopAfter, hold: new Promise(() => {}) });

/** Cuts the first answer halfway, and leaves the others to `then`. */
const afterCut = (then) => (request, stored) =>
  request.count === 1 ? cut(request.honest, SMALL / 2, stored) : then(request);

function busyFor(status) {
  let freeAt;
  return ({ count }) => {
    if (count === 1) freeAt = Date.now() + 900;
    return Date.now() < freeAt ? { status, headers: { 'Retry-After': '1' } } : undefined;
  };
}

const shifted = (by) =>
  afterCut(({ bytes, range }) =>
    honestAnswer(bytes, range && { ...range, start: range.start + by }),
  );

/**
 * `fault(request, stored)` is a fault of the fault server; `stored(n)` resolves when the partial
 * file holds n bytes. `starts` lists the first byte that each request asks for, and `fails` is the
 * message of a case that cannot succeed.
 */
export const DOWNLOAD_CASES = [
  {
    name: 'a large file comes in bounded ranges',
    size: LARGE,
    fault: () => undefined,
    starts: [0, 4_194_304, 8_388_608],
  },
  {
    name: 'the connection drops at 90%, and only the rest is fetched',
    fault: ({ honest, count }, stored) => (count === 1 ? cut(honest, 180_000, stored) : honest),
    starts: [0, 180_000],
  },
  {
    name: 'a range request is answered with 200',
    fault: afterCut(({ bytes }) => honestAnswer(bytes)),
    starts: [0, 100_000],
  },
  {
    name: 'a large file from a server that ignores ranges',
    size: LARGE,
    fault: ({ bytes }) => honestAnswer(bytes),
    starts: [0],
  },
  { name: 'a range starts too early', fault: shifted(-999), starts: [0, 100_000] },
  { name: 'a range starts too late', fault: shifted(999), starts: [0, 100_000, 0] },
  {
    name: 'a range claims the right offset and holds other bytes',
    fault: afterCut(({ honest, bytes }) => ({
      ...honest,
      body: bytes.subarray(0, honest.body.length),
    })),
    starts: [0, 100_000, 0],
  },
  {
    name: 'a range is refused with 416',
    fault: afterCut(({ range }) => range && { status: 416 }),
    starts: [0, 100_000, 0],
  },
  {
    name: 'the file is replaced between two ranges',
    size: LARGE,
    fault: ({ range, count }) =>
      count === 1 ? honestAnswer(noise(LARGE, 'old'), range) : undefined,
    starts: [0, 4_194_304, 8_388_608, 0, 4_194_304, 8_388_608],
  },
  {
    name: 'the file is replaced midway by one that the catalog does not describe',
    fault: afterCut(({ range }) => honestAnswer(noise(SMALL, 'new'), range)),
    starts: [0, 100_000, 0],
    fails: /arrived damaged/,
    leavesNothing: true,
  },
  { name: 'no length is given', fault: ({ honest }) => ({ ...honest, length: null }), starts: [0] },
  {
    name: 'the length is too small',
    fault: ({ honest }) => ({ ...honest, body: honest.body.subarray(0, 80_000) }),
    starts: [0, 80_000, 160_000],
  },
  {
    name: 'the length is too large',
    fault: ({ honest }) => ({ ...hang(honest, SMALL), length: SMALL + 500 }),
    starts: [0],
  },
  {
    name: 'the body is longer than the catalog says, and never ends',
    fault: ({ bytes }) => ({
      ...hang(honestAnswer(Buffer.concat([bytes, bytes])), 2 * SMALL),
      length: null,
    }),
    starts: [0],
  },
  {
    name: 'the server’s file is shorter than the catalog says',
    fault: ({ bytes, range }) => honestAnswer(bytes.subarray(0, 1000), range),
    fails: /only part of the file/,
  },
  {
    name: 'redirects are followed, and keep the range',
    fault: afterCut(({ count }) =>
      count < 4 ? { status: 302, headers: { Location: `?hop=${count}` } } : undefined,
    ),
    starts: [0, 100_000, 100_000, 100_000],
  },
  {
    name: '404',
    fault: () => ({ status: 404 }),
    starts: [0],
    fails: /server does not have this volume/,
  },
  { name: '403', fault: () => ({ status: 403 }), starts: [0], fails: /server refused/ },
  {
    name: '500 every time',
    fault: () => ({ status: 500 }),
    starts: [0, 0, 0, 0],
    fails: /server has a fault/,
  },
  { name: '429 with Retry-After', fault: busyFor(429), starts: [0, 0] },
  { name: '503 with Retry-After', fault: busyFor(503), starts: [0, 0] },
  {
    name: 'a login page with status 200',
    fault: () => LOGIN_PAGE,
    starts: [0],
    fails: /login page/,
  },
  {
    name: 'a PDF that is labelled as a web page',
    fault: ({ honest }) => ({ ...honest, headers: LOGIN_PAGE.headers }),
    starts: [0],
  },
  {
    name: 'ranges are ignored and the link drops at the same place each time',
    fault: ({ bytes }, stored) => cut(honestAnswer(bytes), SMALL / 2, stored),
    starts: [0, 100_000, 100_000, 100_000],
    fails: /connection was lost/,
  },
  {
    name: 'a transfer stalls',
    fault: ({ honest, count }) => (count === 1 ? hang(honest, 50_000) : honest),
    stalls: true,
    starts: [0, 50_000],
  },
  {
    name: 'acceptance check 9: a wrong checksum fails the download, and no file remains',
    fault: () => honestAnswer(noise(SMALL, 'corrupt')),
    starts: [0],
    fails: /failed.*checksum/,
    leavesNothing: true,
  },
].map(({ size = SMALL, ...rest }) => ({ size, ...rest }));

/**
 * Shortens the retry delays, and with `stalls` the wait for a silent server. It uses
 * nothing from outside, so that a browser can run it.
 */
export function hurryTimers({ stalls } = {}) {
  const { setTimeout, setInterval } = globalThis;
  globalThis.setTimeout = (run, ms, ...rest) =>
    setTimeout(run, [2000, 4000, 8000].includes(ms) ? ms / 50 : ms, ...rest);
  globalThis.setInterval = (run, ms, ...rest) =>
    setInterval(run, stalls && ms === 2500 ? 400 : ms, ...rest);
  return () => Object.assign(globalThis, { setTimeout, setInterval });
}
