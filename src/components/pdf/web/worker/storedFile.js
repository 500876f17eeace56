import { fileHandle } from '../../../../services/files/web/handles.js';

/** PDFium parses in reads of 512 bytes, thousands for a long book, and each is a system call. */
const BLOCK_BYTES = 32 * 1024;

/** Opens a file of the origin-private file system for reading at random. */
export async function openStoredFile(path) {
  const entry = await fileHandle(path);
  let access = null;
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
    access?.close();
    access = null;
  }

  return {
    /** `size` and `read` work from then until `release`. */
    async acquire() {
      access ??= await entry.createSyncAccessHandle({ mode: 'read-only' });
    },
    size: () => access.getSize(),
    read,
    release,
  };
}
