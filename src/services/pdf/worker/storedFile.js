/** An open file cannot be deleted, so it is let go soon after the last read. */
const RELEASE_MS = 200;
/** PDFium parses in reads of 512 bytes, thousands for a long book, and each is a system call. */
const BLOCK_BYTES = 32 * 1024;

/** Opens a file of the origin-private file system for reading at random. */
export async function openStoredFile(path) {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
  const entry = await folder.getFileHandle(names.at(-1));
  let access = null;
  let releaseTimer;
  const block = { bytes: new Uint8Array(BLOCK_BYTES), start: 0, length: 0 };

  function read(target, at) {
    if (target.length > BLOCK_BYTES / 2) return access.read(target, { at });
    if (at < block.start || at + target.length > block.start + block.length) {
      // PDFium also searches backwards, so the block reaches both ways.
      block.start = Math.max(0, at - BLOCK_BYTES / 8);
      block.length = access.read(block.bytes, { at: block.start });
    }
    const from = at - block.start;
    const found = block.bytes.subarray(from, Math.min(from + target.length, block.length));
    target.set(found);
    return found.length;
  }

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
    read,
    release,
  };
}
