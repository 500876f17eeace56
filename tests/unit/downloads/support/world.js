// A simulated phone, network and backend on a fake clock. Every file operation and every chunk
// takes a moment, so a tap, a fault or a kill can fall between any two of them.
import assert from 'node:assert/strict';
import FakeTimers from '@sinonjs/fake-timers';
import { createStore } from 'zustand/vanilla';
import { createDownloader } from '../../../../src/services/downloads/downloader.js';
import { volumesById } from '../../../../src/utils/library/mergeBooks.js';
import { honestAnswer, parseRange } from '../../../support/faultServer.js';
import { sha256Of } from '../../../support/library.js';
import { createSystem } from './system.js';

const CHUNK_BYTES = 100;
const settle = () => new Promise(setImmediate);

const moment = () => new Promise((resolve) => setTimeout(resolve, 1));
const slow =
  (operation) =>
  async (...values) => {
    await moment();
    const result = operation(...values);
    await moment();
    return result;
  };

function collection(entries) {
  const store = createStore(() => entries);
  store.put = (id, data) => {
    const { [id]: old, ...rest } = store.getState();
    store.setState(data === undefined ? rest : { ...rest, [id]: data }, true);
  };
  return store;
}

function filesOf(world, app) {
  const { disk } = world;
  const read = (path) => disk.get(path) ?? assert.fail(`${path} does not exist`);
  function store(path, bytes) {
    if (world.diskFull) throw new Error('No space left on device');
    disk.set(path, bytes);
  }
  function expectClosed(path) {
    if (app.openPaths.has(path)) world.violations.push(`${path} was touched while open`);
  }
  return {
    readText: slow((path) => read(path).toString()),
    writeText: slow((path, text) => store(path, Buffer.from(text))),
    sizeOf: slow((path) => disk.get(path)?.length),
    list: slow((folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`))),
    sha256Of: slow((path) => sha256Of(read(path))),
    freeBytes: slow(() => world.freeBytes),
    remove: slow((path) => {
      expectClosed(path);
      disk.delete(path);
    }),
    move: slow((from, to) => {
      expectClosed(from);
      disk.set(to, read(from)).delete(from);
    }),
    openForAppend: slow((path) => {
      expectClosed(path);
      if (!disk.has(path)) disk.set(path, Buffer.alloc(0));
      app.openPaths.add(path);
      return {
        write: slow((bytes) => store(path, Buffer.concat([read(path), bytes]))),
        close: slow(() => app.openPaths.delete(path)),
      };
    }),
  };
}

function fetchOf(world, app) {
  return async (key, { headers, signal }) => {
    const latency = (ms) =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new Error('The connection broke'));
        if (signal.aborted) fail();
        signal.onabort = fail;
        const arrive = () => (world.connected ? resolve() : fail());
        if (ms < Infinity) setTimeout(arrive, ms);
      });
    const range = parseRange(headers.Range);
    const bytes = world.remoteFiles.get(key);
    const honest = honestAnswer(bytes, range);
    const plan = world.fault({ key, honest, bytes, range }) ?? honest;
    const { status, body = Buffer.alloc(0), stopAfter = Infinity, hold } = plan;
    world.requests.push({ key, range, at: Date.now() });
    if (!signal.aborted) app.connections++;
    signal.addEventListener('abort', () => app.connections--);
    world.peakConnections = Math.max(world.peakConnections, app.connections);
    await latency(5);

    let sent = 0;
    async function read() {
      await latency(sent >= stopAfter && hold ? Infinity : 5);
      if (sent >= stopAfter) throw new Error('The connection was cut');
      const chunk = body.subarray(sent, Math.min(sent + CHUNK_BYTES, stopAfter));
      sent += chunk.length;
      return { value: chunk.length > 0 ? chunk : undefined };
    }
    const getReader = (byob) => (byob ? assert.fail('Not a byte stream') : { read });
    return { status, headers: new Headers(plan.headers), body: { getReader } };
  };
}

/** A catalog store's state, for some `{ book, volume }` of one book. */
export function catalogOf(listings) {
  const books = [{ ...book, volumes: listings.map(({ volume }) => volume) }];
  return { status: 'ready', books, listings: volumesById(books) };
}

/**
 * Runs `play` in a new world, whose `app` is the running copy of the downloader and its stores.
 * With a `platform`, 'ios' or 'android', it has a `system` transfer.
 */
export async function inWorld(remoteFiles, play, platform) {
  const toFake = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'];
  const clock = FakeTimers.install({ toFake, now: 1e12 });
  const world = {
    remoteFiles,
    disk: new Map(),
    saved: { jobs: {}, shelf: {} },
    requests: [],
    violations: [],
    peakConnections: 0,
    connected: true,
    diskFull: false,
    wifiOnly: false,
    /** Awaited before a volume's files go. */
    beforeRelease: () => {},
    freeBytes: 1e12,
    fault: () => undefined,

    /** Records reach storage a little after they change, and a kill loses those that have not. */
    saveRecords(names = ['jobs', 'shelf']) {
      for (const name of names) world.saved[name] = world.app[name].getState();
    },

    /** Kills the running app, if there is one, and starts another. */
    async launch(catalog = catalogOf([])) {
      await settle();
      for (const timer of Object.values(clock.timers ?? {})) clock.clearTimeout(timer.id);
      const app = {
        jobs: collection(world.saved.jobs),
        shelf: collection(world.saved.shelf),
        catalog: createStore(() => catalog),
        conditions: createStore(() => ({
          leading: false,
          allowed: true,
          suspended: false,
          wifiOnly: world.wifiOnly,
        })),
        progress: new Map(),
        openPaths: new Set(),
        connections: 0,
      };
      const downloader = createDownloader({
        ...app,
        files: filesOf(world, app),
        fetch: fetchOf(world, app),
        system: world.system,
        urlOf: ({ remoteKey }) => remoteKey,
        report: (id, progress) => app.progress.set(id, progress),
      });
      world.app = Object.assign(app, downloader);
      downloader.start();
      downloader.beforeRelease((...entries) => world.beforeRelease(...entries));
      const lead = () => app.conditions.setState({ leading: true });
      downloader.reconcile().then(lead, lead);
    },

    /** Lets up to `steps` timers fire, or fewer if `until` holds or nothing is left to happen. */
    async run({ steps = 20_000, until = () => false } = {}) {
      await settle();
      for (let step = 0; step < steps && clock.countTimers() > 0 && !until(); step++) {
        clock.next();
        await settle();
      }
    },
  };
  world.system = platform && createSystem(world, platform, slow);
  try {
    await world.launch();
    await play(world);
    assert.deepEqual(world.violations, []);
  } finally {
    clock.uninstall();
  }
}

/** Publishes `size` bytes that `seed` determines, and gives their catalog fields. */
export function publish(remoteFiles, seed, size) {
  const bytes = Buffer.alloc(size, sha256Of(seed));
  remoteFiles.set(seed, bytes);
  return { remoteKey: seed, sizeBytes: size, sha256: sha256Of(bytes) };
}

const book = {
  id: 'set',
  title: 'A set',
  author: 'An author',
  category: 'hadith',
  tradition: 'general',
  language: 'ar',
};

export const listing = (number, fields) => ({
  book,
  volume: { id: `set-${number}`, number, pageCount: 1, ...fields },
});
