import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { partialPathsOf } from '../../../src/utils/downloads/paths.js';
import { honestAnswer } from '../../support/faultServer.js';
import { sha256Of } from '../../support/library.js';
import { OUTCOMES } from './support/system.js';
import { catalogOf, inWorld, listing, publish } from './support/world.js';

const remoteFiles = new Map();
const file = (seed, size) => publish(remoteFiles, seed, size);
const index = file('index', 150);

/** Volumes 1 and 2 share a PDF, and 2 and 3 an index. Each has a second edition. */
const EDITIONS = [
  [
    listing(1, file('shared', 300)),
    listing(2, { ...file('shared', 300), index }),
    listing(3, { ...file('third', 450), index }),
    listing(4, file('fourth', 200)),
  ],
  [
    listing(1, file('first, revised', 250)),
    listing(2, { ...file('second, revised', 200), index: file('index, revised', 120) }),
    listing(3, { ...file('third, revised', 300), index }),
    listing(4, file('shared', 300)),
  ],
];

const FAULTS = {
  cut: ({ honest }) => ({ ...honest, stopAfter: 130 }),
  dead: ({ honest }) => ({ ...honest, stopAfter: 0 }),
  stall: ({ honest }) => ({ ...honest, stopAfter: 100, hold: true }),
  noRanges: ({ bytes }) => ({ ...honestAnswer(bytes), stopAfter: 170 }),
  lateRange: ({ bytes }) => honestAnswer(bytes, { start: 110, end: 9999 }),
  corrupt: ({ honest }) => ({ ...honest, body: Buffer.from(honest.body).fill(7, 0, 1) }),
  tooLong: ({ honest }) => ({ ...honest, body: Buffer.concat([honest.body, Buffer.alloc(250)]) }),
  missing: () => ({ status: 404 }),
  busy: () => ({ status: 503, headers: { 'Retry-After': '30' } }),
  login: () => ({ status: 200, headers: { 'Content-Type': 'text/html' }, body: Buffer.from('<') }),
};

const idsOf = (listings) => listings.map(({ volume }) => volume.id);

/** Each takes the world, some chosen volumes, and what the test remembers. */
const ACTIONS = {
  download: ({ app }, chosen) => app.download(chosen),
  pause: ({ app }, chosen) => app.pause(idsOf(chosen)),
  cancel: ({ app }, chosen) => app.cancel(idsOf(chosen)),
  remove({ app }, chosen, { doomed }) {
    idsOf(chosen).forEach((id) => doomed.add(id));
    app.remove(idsOf(chosen)).catch(() => {});
  },
  fetchIndexes: ({ app }) => app.fetchMissingIndexes(),
  check: ({ app }, chosen) => app.check(chosen[0].volume.id),
  republish({ app }, chosen) {
    app.catalog.setState(catalogOf(chosen));
    app.followCatalog();
  },
  toggleSystem: ({ system }) => system && (system.isDisabled = !system.isDisabled),
  toggleNetwork(world) {
    world.connected = !world.connected;
    world.app.conditions.setState({ allowed: world.connected });
  },
  toggleSleep: ({ app }) => app.conditions.setState((now) => ({ suspended: !now.suspended })),
  toggleDiskFull: (world) => (world.diskFull = !world.diskFull),
  saveJobs: (world) => world.saveRecords(['jobs']),
  saveShelf: (world) => world.saveRecords(['shelf']),
  kill: (world, chosen) => world.launch(catalogOf(chosen)),
  loseRecords(world) {
    world.saved.shelf = {};
    return world.launch();
  },
};
const KILLS = ['kill', 'loseRecords'];

const step = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'download',
    'download',
    'download',
    'kill',
    'toggleSleep',
    'toggleSleep',
    'toggleSleep',
    'saveJobs',
  ),
  chosen: fc.oneof(...EDITIONS.map((edition) => fc.subarray(edition, { minLength: 1 }))),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 2 }),
  outcomes: fc.array(fc.constantFrom(...Object.keys(OUTCOMES), 'honest', 'honest'), {
    maxLength: 3,
  }),
  steps: fc.nat(70),
});

const pathsIn = (world, folder) => [...world.disk.keys()].filter((path) => path.startsWith(folder));

function assertOnlyVerifiedFiles(world) {
  for (const path of pathsIn(world, 'books/').filter((name) => !name.endsWith('.about.json'))) {
    assert.ok(path.includes(sha256Of(world.disk.get(path))), `${path} is not verified`);
  }
}

function assertAtRest(world) {
  const { app } = world;
  const jobs = Object.values(app.jobs.getState());
  const entries = Object.values(app.shelf.getState());
  assert.ok(!jobs.some(({ state }) => state === 'queued'), 'a queued job was never run');
  assert.equal(app.connections + app.openPaths.size, 0, 'a connection or a file is still open');
  assert.deepEqual(world.system?.transfers ?? [], [], 'the system was not stopped');
  assert.deepEqual(pathsIn(world, 'arrivals/'), []);
  const owned = jobs.flatMap(({ volume }) => partialPathsOf(volume));
  for (const path of pathsIn(world, 'partial/')) assert.ok(owned.includes(path), 'an orphan');
  for (const { localPath, indexPath = localPath } of entries) {
    assert.ok(world.disk.has(localPath) && world.disk.has(indexPath), 'a record has no file');
  }
}

async function play(world, schedule) {
  const memory = { doomed: new Set(), shelved: new Set() };
  let faults = [];
  world.fault = (request) => request.honest.body && FAULTS[faults.shift()]?.(request);
  for (const { action, chosen, steps, outcomes, ...rest } of schedule) {
    faults = [...rest.faults];
    const done = ACTIONS[action](world, chosen, memory);
    if (KILLS.includes(action)) await done;
    await world.run({ steps });
    world.system?.finish(outcomes);
    assertOnlyVerifiedFiles(world);
    for (const id of Object.keys(world.app.shelf.getState())) memory.shelved.add(id);
  }
  faults = [];
  Object.assign(world, { connected: true, diskFull: false });
  world.app.conditions.setState({ allowed: true, suspended: false });
  await world.run();
  assertAtRest(world);
  for (const id of memory.shelved) {
    assert.ok(memory.doomed.has(id) || world.app.shelf.getState()[id], `${id} was lost`);
  }
}

/** Whatever came before, both slots still work and everything can be fetched and deleted. */
async function assertRecovers(world) {
  const fresh = [5, 6].map((number) => listing(number, file(`fresh ${number}`, 900)));
  world.app.download(fresh);
  await world.run({ until: () => world.app.connections === 2 });
  assert.equal(world.app.connections, 2, 'a slot has leaked');

  world.app.download(EDITIONS[1]);
  await world.run();
  assert.deepEqual(world.app.jobs.getState(), {});
  assertAtRest(world);
  assertOnlyVerifiedFiles(world);

  world.saveRecords();
  await world.launch();
  await world.run();
  for (const { volume } of EDITIONS[1]) {
    assert.equal(world.app.shelf.getState()[volume.id].volume.sha256, volume.sha256);
  }
  world.app.remove(Object.keys(world.app.shelf.getState()));
  await world.run();
  const leftovers = [...world.disk.keys()].filter((path) => /\.(pdf|part)$/.test(path));
  assert.deepEqual(leftovers, []);
}

for (const platform of [undefined, 'ios', 'android']) {
  test(`any schedule of taps, faults, handovers and kills keeps the shelf sound (${platform ?? 'browser'})`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }), (schedule) =>
        inWorld(
          remoteFiles,
          async (world) => {
            await play(world, schedule);
            await assertRecovers(world);
            assert.equal(world.peakConnections, 2);
          },
          platform,
        ),
      ),
      { seed: 20270106, numRuns: 300 },
    ));
}
