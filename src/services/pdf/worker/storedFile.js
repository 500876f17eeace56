/** An open file cannot be deleted, so it is let go soon after the last read. */
const RELEASE_MS = 200;

/** Opens a file of the origin-private file system for reading at random. */
export async function openStoredFile(path) {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  const entry = await folder.getFileHandle(names.at(-1));
  let access = null;
  let releaseTimer;

  function release() {
    clearTimeout(releaseTimer);
    access?.close();
    access = null;
  }

  return {
    /** Runs `job`, during which `size` and `read` work. */
    async lend(job) {
      clearTimeout(releaseTimer);
      access ??= await entry.createSyncAccessHandle({ mode: 'read-only' });
      try {
        return await job();
      } finally {
        releaseTimer = setTimeout(release, RELEASE_MS);
      }
    },
    size: () => access.getSize(),
    read: (target, at) => access.read(target, { at }),
    release,
  };
}
