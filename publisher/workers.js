import { availableParallelism, totalmem } from 'node:os';
import Tinypool from 'tinypool';

/** One for each core, unless memory is short: a worker needs up to 0.8 GB. */
export const DEFAULT_WORKERS = Math.min(availableParallelism(), Math.ceil(totalmem() / 2 ** 31));

/** Calls `job` with a function that runs the default export of `moduleUrl` in a pool of workers. */
export async function withWorkers(moduleUrl, workers, job) {
  // Processes rather than threads: Typst's cache is global, and a crash should cost one work only.
  const pool = new Tinypool({
    filename: moduleUrl.href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: workers,
  });
  try {
    return await job((task) => pool.run(task));
  } finally {
    await pool.destroy();
  }
}
