import { PARTIAL_FOLDER, partialPathsOf } from '../../utils/downloads/paths.js';
import { byOrder } from '../../utils/downloads/records.js';
import { createRetries } from './retry.js';

const MAX_TRANSFERS = 2;

/**
 * Keeps the running transfers and the partial files in step with the `jobs` records, whichever tab
 * changes them. `conditions` is a store of `{ leading, allowed, suspended }`. `run` never rejects.
 */
export function createQueue({ files, jobs, conditions, run }) {
  const running = new Map();
  const retriesById = new Map();
  let pass = null;
  let changed = false;

  const allJobs = () => Object.values(jobs.getState());
  const isOpen = () => conditions.getState().leading && conditions.getState().allowed;
  const partialsOf = (holders) => new Set(holders.flatMap(({ volume }) => partialPathsOf(volume)));

  function isQueued({ id, sha256 }) {
    const job = jobs.getState()[id];
    return job?.state === 'queued' && job.volume.sha256 === sha256;
  }

  function start(job) {
    const { volume } = job;
    if (!retriesById.has(volume.id)) retriesById.set(volume.id, { volume, ...createRetries() });
    const controller = new AbortController();
    const done = run(job, controller.signal, retriesById.get(volume.id)).then(() => {
      running.delete(volume.id);
      update();
    });
    running.set(volume.id, { volume, controller, done });
  }

  function fillSlots() {
    for (const job of allJobs().sort(byOrder)) {
      if (!isOpen() || running.size === MAX_TRANSFERS) return;
      if (!isQueued(job.volume) || running.has(job.volume.id)) continue;
      // Volumes with one checksum share a partial file, so they take turns.
      const inUse = partialsOf([...running.values()]);
      if (!partialPathsOf(job.volume).some((path) => inUse.has(path))) start(job);
    }
  }

  async function removeOrphans() {
    const paths = await files.list(PARTIAL_FOLDER);
    const wanted = partialsOf([...allJobs(), ...running.values()]);
    for (const path of paths) if (!wanted.has(path)) await files.remove(path);
  }

  /** Nothing starts during the sweep, which could otherwise remove a file from under a transfer. */
  async function sweepAndFill() {
    while (changed) {
      changed = false;
      // What cannot be removed now is tried again on the next pass.
      await removeOrphans().catch(() => {});
    }
    pass = null;
    fillSlots();
  }

  function update() {
    for (const { volume, controller } of running.values()) {
      if (!isOpen() || !isQueued(volume)) controller.abort();
    }
    for (const [id, { volume }] of retriesById) if (!isQueued(volume)) retriesById.delete(id);
    if (!conditions.getState().leading) return;
    changed = true;
    pass ??= sweepAndFill();
  }

  jobs.subscribe(update);
  conditions.subscribe((now, before) => {
    // Connections do not survive a suspension, and waiting for them to stall would waste time.
    if (before.suspended && !now.suspended) running.forEach(({ controller }) => controller.abort());
    update();
  });

  return {
    /** Resolves when the running transfers have ended and their leftovers are gone. */
    async drained() {
      await Promise.all([...running.values()].map(({ done }) => done));
      await pass;
    },
  };
}
