import { availableParallelism, totalmem } from 'node:os';
import Tinypool from 'tinypool';

/** One for each core, unless memory is short: a worker takes a little over 1 GB. */
const DEFAULT_WORKERS = Math.min(availableParallelism(), Math.ceil(totalmem() / 2 ** 31));

/**
 * Calls `job(item, run)` for each item, where `run(task)` gives a task to the default export of
 * `moduleUrl` in a worker. A failure stops no other item. Resolves to an outcome for each,
 * `{ id, ...result }` or `{ id, error }`, which `onOutcome` also gets as soon as it is known.
 */
export async function runInWorkers(
  items,
  { moduleUrl, workers = DEFAULT_WORKERS, onOutcome },
  job,
) {
  const size = Math.min(workers, items.length);
  // Processes rather than threads: a crash should cost one item only.
  const pool = new Tinypool({
    filename: moduleUrl.href,
    runtime: 'child_process',
    env: process.env,
    minThreads: size,
    maxThreads: size,
  });
  // The pool replaces a worker that dies while idle, and no item is the worse for it.
  pool.on('error', () => {});
  async function settle(item) {
    const result = await job(item, (task) => pool.run(task)).catch((error) => ({ error }));
    const outcome = { id: item.id, ...result };
    onOutcome?.(outcome, items.length);
    return outcome;
  }
  try {
    return await Promise.all(items.map(settle));
  } finally {
    await pool.destroy();
  }
}
