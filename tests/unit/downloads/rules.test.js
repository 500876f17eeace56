import assert from 'node:assert/strict';
import { test } from 'node:test';
import { honestAnswer } from '../../support/faultServer.js';
import { catalogOf, inWorld, listing, publish } from './support/world.js';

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
  world.app.fetchMissingIndexes();
  await world.run();
  assert.ok(world.disk.has(entryOf(world).indexPath));
  assert.equal(jobOf(world), undefined);
});

scenario('an index that the catalog adds later is fetched without the PDF', async (world) => {
  await download(world, [first]);
  world.app.catalog.setState(catalogOf([indexed]));
  world.app.followCatalog();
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
    await world.launch(catalogOf([first, second]));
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

const revised = listing(1, { ...file('pdf 1, revised'), index: file('index, revised', 300) });

function republish(world, listings) {
  world.app.catalog.setState(catalogOf(listings));
  world.app.followCatalog();
  return world.run();
}

scenario('a partial file whose job was lost waits for the catalog, and is kept', async (world) => {
  await download(world, [first], { until: () => storedBytes(world) === 400 });
  await world.launch({ status: 'unavailable', books: [], listings: new Map() });
  await world.run();
  assert.equal(storedBytes(world), 400);
  await republish(world, [first]);
  assert.equal(jobOf(world).state, 'paused');
  assert.equal(world.app.progress.get('set-1').bytesDone, 400);
  world.app.cancel(['set-1']);
  await world.run();
  assert.deepEqual([world.disk.size, jobOf(world)], [0, undefined]);
});

scenario('a corrupt download reports none of the bytes that it discarded', async (world) => {
  world.fault = corrupt;
  await download(world, [first]);
  assert.deepEqual(world.app.progress.get('set-1'), { phase: 'idle', bytesDone: 0 });
});

scenario('a pause between the PDF and its index holds, and counts the PDF', async (world) => {
  await download(world, [indexed], { until: () => world.requests.length === 2 });
  world.app.pause(['set-1']);
  await world.run();
  world.saveRecords();
  await world.launch();
  await world.run();
  await republish(world, [indexed]);
  assert.deepEqual([jobOf(world).state, entryOf(world).indexPath], ['paused', undefined]);
  assert.equal(world.app.progress.get('set-1').bytesDone, 1000);
});

scenario(
  'a job follows a republished volume, but a missing index starts no update',
  async (world) => {
    const stale = listing(2, file('pdf 2'));
    const fresh = listing(2, file('pdf 2, revised'));
    world.fault = ({ key }) => (['index', 'pdf 2'].includes(key) ? { status: 404 } : undefined);
    await download(world, [indexed, stale]);
    await republish(world, [revised, fresh]);
    assert.equal(entryOf(world, 'set-2').volume.sha256, fresh.volume.sha256);
    assert.equal(entryOf(world).volume.sha256, indexed.volume.sha256);
  },
);

async function checkAfterDamage(world, pathField) {
  await download(world, [indexed, listing(2, { ...file('pdf 1'), index: file('index', 200) })]);
  const path = entryOf(world)[pathField];
  if (path) world.disk.set(path, Buffer.alloc(world.disk.get(path).length));
  world.requests.length = 0;
  const checks = Promise.all([world.app.check('set-1'), world.app.check('set-1')]);
  await world.run();
  return checks;
}

scenario('a check leaves sound files alone', async (world) => {
  assert.deepEqual(await checkAfterDamage(world), [undefined, undefined]);
  assert.ok(world.disk.has(entryOf(world).indexPath));
});

scenario('a PDF damaged at its full size is offered again to all that share it', async (world) => {
  assert.deepEqual(await checkAfterDamage(world, 'localPath'), ['pdf', 'pdf']);
  assert.deepEqual([jobOf(world).error, jobOf(world, 'set-2').error], ['damaged', 'damaged']);
  assert.deepEqual([world.app.shelf.getState(), world.disk.size, world.requests], [{}, 0, []]);
});

scenario('an index damaged at its full size is fetched again, once', async (world) => {
  assert.deepEqual(await checkAfterDamage(world, 'indexPath'), ['index', 'index']);
  assert.deepEqual(world.disk.get(entryOf(world, 'set-2').indexPath), remoteFiles.get('index'));
  assert.equal(world.requests.length, 1);
});

scenario('an update whose index or hook fails leaves the old volume whole', async (world) => {
  await download(world, [indexed]);
  const old = entryOf(world);
  world.fault = ({ key }) => (key === 'index, revised' ? { status: 404 } : undefined);
  await download(world, [revised]);
  assert.deepEqual([jobOf(world).error, entryOf(world)], ['missing', old]);

  world.fault = () => undefined;
  world.beforeRelease = () => Promise.reject(new Error('No space left on device'));
  await download(world, [revised]);
  assert.deepEqual([jobOf(world).error, entryOf(world)], ['diskFull', old]);
  assert.ok(world.disk.has(old.indexPath));
  world.app.remove(['set-1']);
  await world.run();
  assert.equal(world.disk.size, 0);
});

test('wherever a kill falls in an update, the hook has ended before the old index goes', async () => {
  for (let steps = 0, isDone = false; !isDone; steps++) {
    await inWorld(remoteFiles, async (world) => {
      await download(world, [indexed]);
      const old = entryOf(world);
      let taken;
      world.beforeRelease = async (entry, next) => {
        await new Promise((resolve) => setTimeout(resolve, 3));
        taken = [world.disk.get(entry.indexPath), next.volume.sha256];
      };
      await download(world, [revised], { until: () => jobOf(world) });
      world.saveRecords();
      await world.run({ steps });
      isDone = !jobOf(world);
      await world.launch();
      await world.run();
      assert.deepEqual(taken, [remoteFiles.get('index'), revised.volume.sha256]);
      assert.deepEqual(world.disk.get(entryOf(world).indexPath), remoteFiles.get('index, revised'));
      assert.ok(!world.disk.has(old.indexPath));
    });
  }
});
