import { PARTIAL_FOLDER, partialPath, partialPathsOf } from '../../utils/downloads/paths.js';
import { lackedFiles } from '../../utils/downloads/records.js';

/**
 * Sweeps the partial files that no job owns. One whose job was cancelled or finished is removed.
 * Any other lost its job to a kill: it waits for the catalog, and if that lists it, `adopt` is
 * given the `{ book, volume }`.
 */
export function createSweeper({ files, jobs, shelf, catalog, adopt }) {
  const onceOwned = new Set();
  let keepsStrays = true;

  const pathsOf = (someJobs) => someJobs.flatMap(({ volume }) => partialPathsOf(volume));
  const listingOf = (path) =>
    [...catalog.getState().listings.values()].find(
      ({ volume }) =>
        !jobs.getState()[volume.id] &&
        lackedFiles(shelf.getState()[volume.id], volume).some((file) => partialPath(file) === path),
    );

  async function sweep(runningPaths) {
    for (const path of await files.list(PARTIAL_FOLDER)) {
      if (runningPaths().includes(path)) continue;
      if (pathsOf(Object.values(jobs.getState())).includes(path)) continue;
      const isStray = keepsStrays && !onceOwned.has(path);
      if (isStray && catalog.getState().status !== 'ready') continue;
      const listing = isStray && listingOf(path);
      await (listing ? adopt(listing) : files.remove(path));
    }
  }

  return {
    sweep,
    onJobsChange(now, before) {
      const ended = Object.values(before).filter((job) => now[job.volume.id] !== job);
      for (const path of pathsOf(ended)) onceOwned.add(path);
    },
    abandonStrays: () => (keepsStrays = false),
  };
}
