import { byNumber } from '../library/catalog.js';
import { byOrder, holdsPdf } from './records.js';

/** Whether a job shows as part of the queue. A failed index is only a note on a readable volume. */
export const isInQueue = (job, entry) =>
  Boolean(job) && (job.state !== 'failed' || !holdsPdf(entry, job.volume));

/**
 * The queued and the downloaded volumes as `[{ book, volumes, entries }]`, where `entries` are the
 * book's shelf entries. Books in the queue come first, and then the latest downloads.
 */
export function groupByBook(jobs, shelf) {
  const queued = Object.values(jobs)
    .filter((job) => isInQueue(job, shelf[job.volume.id]))
    .sort(byOrder);
  const stored = Object.values(shelf).sort((a, b) => b.savedAt - a.savedAt);
  const groups = new Map();
  const seen = new Set();
  for (const { book, volume } of [...queued, ...stored]) {
    if (seen.has(volume.id)) continue;
    seen.add(volume.id);
    if (!groups.has(book.id)) groups.set(book.id, { book, volumes: [], entries: [] });
    const group = groups.get(book.id);
    group.volumes.push(volume);
    if (shelf[volume.id]) group.entries.push(shelf[volume.id]);
  }
  for (const { volumes } of groups.values()) volumes.sort(byNumber);
  return [...groups.values()];
}
