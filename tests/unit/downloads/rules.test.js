import assert from 'node:assert/strict';
import { test } from 'node:test';
import { honestAnswer } from '../../support/faultServer.js';
import { inWorld, listing, publish } from './support/world.js';

const remoteFiles = new Map();
const file = (seed, size = 1000) => publish(remoteFiles, seed, size);
const [first, second, third] = [1, 2, 3].map((number) => listing(number, file(`pdf ${number}`)));
const indexed = listing(1, { ...file('pdf 1'), index: file('index', 200) });

const scenario = (name, play) => test(name, () => inWorld(remoteFiles, play));
const jobOf = (world, id = 'set-1') => world.app.jobs.getState()[id];
const entryOf = (world, id = 'set-1') => world.app.shelf.getState()[id];
const storedBytes = (world) => world.disk.get(`partial/${first.volume.sha256}.part`)?.length;

/** The whole seconds between one request and the next. */
const pauses = ({ requests }) =>
  requests.slice(1).map(({ at }, before) => Math.floor((at - requests[before].at) / 1000));

async function download(world, listings, options) {
  const answer = world.app.download(listings);
  await world.run(options);
  return answer;
}

function inTurn(...faults) {
  return (request) => faults.shift()?.(request);
}
const cutAfter =
  (stopAfter) =>
  ({ honest }) => ({ ...honest, stopAfter });
const corrupt = ({ honest }) => ({ ...honest, body: Buffer.alloc(honest.body.length) });

scenario('retries come after 2, 4 and 8 s, and then the download fails', async (world) => {
  world.fault = () => ({ status: 500 });
  await download(world, [first]);
  assert.deepEqual(pauses(world), [2, 4, 8]);
  assert.equal(jobOf(world).error, 'server');
});

scenario('each new highest byte starts the retries again', async (world) => {
  world.fault = inTurn(...[0, 0, 100, 0, 0, 100, 0].map(cutAfter));
  await download(world, [first]);
  assert.deepEqual(pauses(world), [2, 4, 2, 4, 8, 2, 4]);
  assert.ok(entryOf(world));
});

for (const [form, value, seconds] of [
  ['in seconds', '45', 45],
  ['as a date', new Date(1e12 + 61_000).toUTCString(), 60],
  ['shorter than the backoff', '0', 2],
  ['of a year', '31536000', 900],
  ['that is nonsense', 'soon', 2],
]) {
  scenario(`a Retry-After ${form} waits ${seconds} s`, async (world) => {
    world.fault = inTurn(() => ({ status: 429, headers: { 'Retry-After': value } }));
    await download(world, [first]);
    assert.deepEqual(pauses(world), [seconds]);
  });
}

scenario('a mismatch after a resume starts again from zero, once', async (world) => {
  world.fault = inTurn(cutAfter(300), corrupt, cutAfter(300), corrupt);
  await download(world, [first]);
  assert.deepEqual(
    world.requests.map(({ range }) => range?.start ?? 0),
    [0, 300, 0, 300],
  );
  assert.equal(jobOf(world).error, 'checksum');
  assert.equal(world.disk.size, 0);
});

scenario('losing the network uses no retries, however often', async (world) => {
  world.fault = cutAfter(0);
  world.app.download([first]);
  for (let outage = 1; outage <= 6; outage++) {
    await world.run({ until: () => world.app.progress.get('set-1')?.phase === 'retrying' });
    world.app.conditions.setState({ allowed: false });
    await world.run();
    assert.equal(world.requests.length, outage);
    world.app.conditions.setState({ allowed: true });
  }
  await world.run();
  assert.equal(world.requests.length, 6 + 4);
});

scenario('a failure while suspended uses no retries, and waking resumes', async (world) => {
  world.fault = cutAfter(0);
  world.app.download([first]);
  for (let sleep = 1; sleep <= 6; sleep++) {
    world.app.conditions.setState({ suspended: true });
    await world.run();
    assert.equal(world.requests.length, sleep);
    world.app.conditions.setState({ suspended: false });
  }
  world.fault = () => undefined;
  await world.run();
  assert.ok(entryOf(world));
});

scenario('a killed app carries on from the stored bytes', async (world) => {
  await download(world, [first], { until: () => storedBytes(world) === 400 });
  world.saveRecords();
  await world.launch();
  await world.run();
  assert.equal(world.requests.at(-1).range.start, 400);
  assert.ok(entryOf(world));
});

scenario('a partial file that is already complete is verified without a request', async (world) => {
  world.saved.jobs = { 'set-1': { ...first, state: 'queued', order: 1 } };
  world.disk.set(`partial/${first.volume.sha256}.part`, remoteFiles.get('pdf 1'));
  await world.launch();
  await world.run();
  assert.ok(entryOf(world));
  assert.deepEqual(world.requests, []);
});

scenario('the speed follows the line, and falls to nothing when it goes silent', async (world) => {
  const progress = () => world.app.progress.get('set-1');
  world.fault = ({ honest }) => ({ ...honest, stopAfter: 500, hold: true });
  await download(world, [first], { until: () => progress()?.bytesDone > 0 });
  assert.deepEqual(progress(), { phase: 'downloading', bytesDone: 500, bytesPerSecond: 2000 });
  await world.run({ until: () => progress().bytesPerSecond === 0 });
  await world.run({ until: () => progress().phase === 'retrying' });
  assert.equal(progress().cause, 'stalled');
  assert.equal(Math.floor((Date.now() - world.requests[0].at) / 1000), 22);
});

scenario('a queue runs in order, and a paused volume keeps its place', async (world) => {
  const fourth = listing(4, file('pdf 4'));
  await download(world, [first, second, third, fourth], { until: () => jobOf(world) });
  world.app.pause(['set-1', 'set-2', 'set-3', 'set-4']);
  await download(world, [fourth, third, second, first]);
  assert.deepEqual(
    world.requests.map(({ key }) => key),
    ['pdf 1', 'pdf 2', 'pdf 3', 'pdf 4'],
  );
});

scenario('free space must cover the volume, the queue and 50 MB', async (world) => {
  world.app.conditions.setState({ allowed: false });
  world.freeBytes = 50_002_000;
  assert.equal(await download(world, [first]), undefined);
  assert.deepEqual(await download(world, [second, third]), {
    neededBytes: 50_003_000,
    freeBytes: 50_002_000,
  });
  assert.equal(jobOf(world, 'set-2'), undefined);
  assert.equal(await download(world, [second]), undefined);
});

scenario('a failed index leaves the volume readable, and is fetched later', async (world) => {
  world.fault = ({ key }) => (key === 'index' ? { status: 500 } : undefined);
  await download(world, [indexed], { until: () => entryOf(world) });
  assert.equal(world.requests.length, 2);
  await world.run();
  assert.equal(world.requests.length, 5);
  assert.equal(entryOf(world).indexPath, undefined);

  world.fault = () => undefined;
  world.app.fetchMissingIndexes(() => undefined);
  await world.run();
  assert.ok(world.disk.has(entryOf(world).indexPath));
  assert.equal(jobOf(world), undefined);
});

scenario('an index that the catalog adds later is fetched without the PDF', async (world) => {
  await download(world, [first]);
  world.app.fetchMissingIndexes(() => indexed.volume);
  await world.run();
  assert.deepEqual(
    world.requests.map(({ key }) => key),
    ['pdf 1', 'index'],
  );
  assert.ok(world.disk.has(entryOf(world).indexPath));
});

scenario('two volumes with one checksum share a file until both are deleted', async (world) => {
  await download(world, [first, listing(2, file('pdf 1'))]);
  assert.equal(world.requests.length, 1);
  world.app.remove(['set-1']);
  await world.run();
  await world.launch();
  await world.run();
  assert.deepEqual(Object.keys(world.app.shelf.getState()), ['set-2']);
  world.app.remove(['set-2']);
  await world.run();
  assert.equal(world.disk.size, 0);
});

scenario('a launch removes orphaned partial files, and nothing else', async (world) => {
  await download(world, [first, second]);
  world.saveRecords();
  const stray = `books/${'0'.repeat(64)}.pdf`;
  world.disk.set(stray, Buffer.from('unknown')).set('partial/orphan.part', Buffer.from('half'));
  world.disk.set(entryOf(world).localPath, Buffer.from('truncated'));
  const kept = [...world.disk.keys()].filter((path) => path.startsWith('books/'));
  await world.launch();
  await world.run();
  assert.deepEqual([...world.disk.keys()], kept);
  assert.deepEqual(Object.keys(world.app.shelf.getState()), ['set-2']);
});

scenario(
  'a PDF with neither record nor description is found through the catalog',
  async (world) => {
    world.disk.set(`books/${first.volume.sha256}.pdf`, remoteFiles.get('pdf 1'));
    world.disk.set(`books/${first.volume.sha256}.about.json`, Buffer.from('{"vers'));
    await world.launch([{ ...first.book, volumes: [first.volume, second.volume] }]);
    await world.run();
    await world.launch();
    await world.run();
    assert.deepEqual(Object.keys(world.app.shelf.getState()), ['set-1']);
  },
);

scenario('erasing stops transfers and leaves no file', async (world) => {
  await download(world, [indexed]);
  world.fault = ({ bytes }) => ({ ...honestAnswer(bytes), stopAfter: 200, hold: true });
  await download(world, [second, third], { until: () => world.app.connections === 2 });
  assert.equal(world.app.connections, 2);
  let left;
  world.app.erase().then(() => (left = [...world.disk.keys()]));
  await world.run();
  assert.deepEqual(left, []);
  assert.deepEqual([world.app.jobs.getState(), world.app.shelf.getState()], [{}, {}]);
});
