// The system's transfer, as `services/downloads/system.js` presents it. It outlives the app, and
// works only when a test says so.
import assert from 'node:assert/strict';

/** What the system saves, given the right answer and the whole file. Undefined is a failure. */
export const OUTCOMES = {
  honest: (rest) => rest,
  noRanges: (rest, whole) => whole,
  errorPage: () => Buffer.from('<html>Sign in to this Wi-Fi</html>'),
  errorPageOfTheRightSize: (rest) => Buffer.alloc(rest.length, '<'),
  cutShort: (rest) => rest.subarray(0, rest.length >> 1),
  failure: () => undefined,
};

export function createSystem(world, platform, slow) {
  const inbox = new Map();
  const system = {
    resumes: platform === 'ios',
    transfers: [],
    isDisabled: false,

    start: slow((transfer) => {
      if (system.isDisabled) throw new Error('Unknown URL content://downloads');
      if (transfer.wifiOnly !== world.wifiOnly) world.violations.push('"Wi-Fi only" was dropped');
      if (system.transfers.some(({ path }) => path === transfer.path)) {
        world.violations.push('a file was handed over twice');
      }
      system.transfers.push({ ...transfer, app: world.app });
    }),

    async stop() {
      await slow(() => (system.transfers = []))();
      for (const [path, bytes] of inbox) {
        await slow(() => world.disk.set(path, bytes))();
        inbox.delete(path);
      }
    },

    prepend: slow((head, tail) => {
      assert.ok(!world.diskFull, 'No space left on device');
      world.disk.set(tail, Buffer.concat([world.disk.get(head), world.disk.get(tail)]));
    }),

    /** Ends the oldest transfers, one for each of `outcomes`. */
    finish(outcomes = system.transfers.map(() => 'honest')) {
      system.transfers.splice(0, outcomes.length).forEach(({ url, path, from, app }, at) => {
        const whole = world.remoteFiles.get(url);
        const saved = OUTCOMES[outcomes[at]](whole.subarray(from), whole);
        if (!saved) return;
        if (platform === 'android') inbox.set(path, saved);
        // iOS delivers only to the run of the app that asked.
        else if (app === world.app) world.disk.set(path, saved);
      });
    },
  };
  return system;
}
