import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { OUTCOMES } from './support/system.js';
import { inWorld, listing, publish } from './support/world.js';

const remoteFiles = new Map();
const file = (seed, size = 1000) => publish(remoteFiles, seed, size);
const set = [1, 2, 3].map((number) =>
  listing(number, { ...file(`pdf ${number}`), index: file(`index ${number}`, 200) }),
);
const partial = `partial/${set[0].volume.sha256}.part`;
const shelved = ({ app }) =>
  Object.values(app.shelf.getState()).flatMap((entry) => (entry.indexPath ? entry.volume.id : []));

async function change(world, conditions) {
  world.app.conditions.setState(conditions);
  await world.run();
}

/** Leaves the app with 400 bytes of the first two volumes stored. */
async function pocket(world) {
  world.fault = ({ honest }) => ({ ...honest, stopAfter: 400, hold: true });
  world.app.download(set);
  await world.run({ until: () => world.app.progress.get('set-2')?.bytesDone === 400 });
  world.fault = () => undefined;
  world.requests.length = 0;
  await change(world, { suspended: true });
}

for (const platform of ['ios', 'android']) {
  const scenario = (name, play) => test(name, () => inWorld(remoteFiles, play, platform));

  describe(platform, () => {
    scenario('the system fetches the whole queue, which is shelved even offline', async (world) => {
      await pocket(world);
      const begun = platform === 'ios' ? 400 : 0;
      assert.deepEqual(
        world.system.transfers.map(({ from }) => from),
        [begun, 0, begun, 0, 0, 0],
      );
      world.system.finish();
      assert.deepEqual(shelved(world), []);
      await change(world, { suspended: false, allowed: false });
      assert.deepEqual(shelved(world), ['set-1', 'set-2', 'set-3']);
      assert.deepEqual([world.requests, world.app.jobs.getState()], [[], {}]);
      assert.ok([...world.disk.keys()].every((path) => path.startsWith('books/')));
    });

    for (const outcome of Object.keys(OUTCOMES).filter((one) => !/honest|noRanges/.test(one))) {
      scenario(`${outcome} from the system costs no stored byte`, async (world) => {
        await pocket(world);
        world.system.finish([outcome]);
        await change(world, { suspended: false, allowed: false });
        assert.deepEqual([world.disk.get(partial).length, shelved(world)], [400, []]);
        assert.deepEqual(world.system.transfers, []);
        await change(world, { allowed: true });
        assert.equal(world.requests[0].range.start, 400);
        assert.equal(shelved(world).length, 3);
      });
    }

    scenario('a server that ignores the range still gives the system the file', async (world) => {
      await pocket(world);
      world.system.finish(['noRanges', 'honest']);
      await change(world, { suspended: false, allowed: false });
      assert.deepEqual(shelved(world), ['set-1']);
    });

    scenario('a system that refuses leaves the work to our own transfer', async (world) => {
      world.system.isDisabled = true;
      await pocket(world);
      assert.equal(shelved(world).length, 3);
    });

    scenario('a queue that waits for Wi-Fi waits for it in the system too', async (world) => {
      world.wifiOnly = true;
      await change(world, { wifiOnly: true, allowed: false });
      world.app.download(set);
      await world.run();
      world.app.pause(['set-2', 'set-3']);
      await change(world, { suspended: true });
      assert.deepEqual(
        world.system.transfers.map(({ url, wifiOnly }) => [url, wifiOnly]),
        [
          ['pdf 1', true],
          ['index 1', true],
        ],
      );
    });

    scenario('a launch after a kill keeps what arrived, and stops the rest', async (world) => {
      await pocket(world);
      world.saveRecords();
      world.system.finish(['honest', 'honest']);
      await world.launch();
      await world.run();
      assert.deepEqual([shelved(world).length, world.system.transfers], [3, []]);
      assert.ok(!world.requests.some(({ key }) => key.endsWith('1')));
    });
  });
}

test('Android does not start a large file again when most of it is stored', () =>
  inWorld(
    remoteFiles,
    async (world) => {
      const large = listing(1, file('large', 5_000_300));
      world.disk.set(
        `partial/${large.volume.sha256}.part`,
        remoteFiles.get('large').subarray(0, 5e6),
      );
      world.saved.jobs = { 'set-1': { ...large, state: 'queued', order: 1 } };
      await world.launch();
      await change(world, { suspended: true });
      assert.deepEqual(world.system.transfers, []);
      assert.ok(world.app.shelf.getState()['set-1']);
    },
    'android',
  ));
