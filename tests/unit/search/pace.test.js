import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paced, pacedSteps } from '../../../src/services/pace.js';

test('a long job lets the event loop turn, and a short one that comes later does not wait for its end', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const events = [];
  function* longJob() {
    for (let step = 1; step <= 5; step++) {
      t.mock.timers.tick(20);
      events.push(step);
      yield;
    }
  }
  setImmediate(() => events.push('touch'));
  await Promise.all([pacedSteps(longJob()), paced(() => events.push('short'))]);
  assert.deepEqual(events, [1, 'touch', 'short', 2, 3, 4, 5]);
});
