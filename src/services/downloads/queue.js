import { partialPathsOf } from '../../utils/downloads/paths.js';
import { byOrder } from '../../utils/downloads/records.js';
import { createRetries } from './retry.js';

const MAX_TRANSFERS = 2;

/**
 * Keeps the transfers in step with the `jobs` records, whichever tab changes them, each time that
 * `update` is called. `conditions` is a store of `{ leading, allowed, suspended }`. `run` never
 * rejects. `handover` is there only where the system has a transfer of its own.
 */
export function createQueue({ jobs, conditions, run, sweep, handover }) {
  const running = new Map();
  const retriesById = new Map();
  let lent = new Set();
  let wasSuspended = false;
  let mustChangeHands = true;
  let pass = null;
  let changed = false;

  const isOpen = () => conditions.getState().leading && conditions.getState().allowed;
  const runningPaths = () => [...running.values()].flatMap(({ volume }) => partialPathsOf(volume));
  const runningEnded = () => Promise.all([...running.values()].map(({ done }) => done));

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
    for (const job of Object.values(jobs.getState()).sort(byOrder)) {
      if (!isOpen() || running.size === MAX_TRANSFERS) return;
      if (!isQueued(job.volume) || running.has(job.volume.id) || lent.has(job.volume.id)) continue;
      // Volumes with one checksum share a partial file, so they take turns.
      const inUse = runningPaths();
      if (!partialPathsOf(job.volume).some((path) => inUse.includes(path))) start(job);
    }
  }

  /** A run that is stopped before it starts shelves what is complete, and needs no network. */
  async function shelveArrived(job) {
    const controller = new AbortController();
    controller.abort();
    if (isQueued(job.volume)) await run(job, controller.signal, createRetries());
  }

  async function changeHands() {
    mustChangeHands = false;
    lent = new Set();
    if (!handover) return;
    const isOvertaken = () => mustChangeHands || !conditions.getState().leading;
    await runningEnded();
    await handover.takeBack(shelveArrived, isOvertaken);
    if (conditions.getState().suspended && !isOvertaken()) lent = await handover.lend(isOvertaken);
  }

  /** Nothing starts during the pass, which could otherwise take a file from under a transfer. */
  async function tidyAndFill() {
    while (changed) {
      changed = false;
      // A handover that fails leaves the work to our own transfer.
      if (mustChangeHands) await changeHands().catch(() => {});
      // What cannot be removed now is tried again on the next pass.
      await sweep(runningPaths).catch(() => {});
    }
    pass = null;
    fillSlots();
  }

  function update() {
    const { leading, suspended } = conditions.getState();
    // Connections do not survive a suspension, and waiting for them to stall would waste time.
    mustChangeHands ||= suspended !== wasSuspended && (wasSuspended || Boolean(handover));
    wasSuspended = suspended;
    for (const { volume, controller } of running.values()) {
      if (mustChangeHands || !isOpen() || !isQueued(volume)) controller.abort();
    }
    for (const [id, { volume }] of retriesById) if (!isQueued(volume)) retriesById.delete(id);
    if (!leading) return;
    changed = true;
    // The pass starts after the changes that are being made now, such as the rest of a set.
    pass ??= Promise.resolve().then(tidyAndFill);
  }

  return {
    update,
    /** Resolves when the running transfers have ended and their leftovers are gone. */
    async drained() {
      await runningEnded();
      await pass;
    },
  };
}
