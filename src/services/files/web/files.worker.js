// Only a worker can append in place: a page's own writes copy the file, and are lost on a kill.
import { expose, transfer } from 'comlink';
import { createSHA256 } from 'hash-wasm/dist/sha256.umd.min.js';
import { fileHandle, openFile } from './handles';

const HASH_BLOCK_BYTES = 1024 * 1024;
const openFiles = new Map();

expose({
  async open(name) {
    const handle = await fileHandle(name, { create: true });
    openFiles.set(name, await handle.createSyncAccessHandle());
  },

  append(name, bytes) {
    const file = openFiles.get(name);
    try {
      const isShort = file.write(bytes, { at: file.getSize() }) !== bytes.length;
      if (isShort) throw new DOMException('The write was cut short', 'QuotaExceededError');
    } catch (error) {
      // Chunks already on their way must not land after the gap.
      file.close();
      throw error;
    }
    return transfer(bytes.buffer, [bytes.buffer]);
  },

  close(name) {
    openFiles.get(name).close();
    openFiles.delete(name);
  },

  readText: async (name) => (await openFile(name)).text(),

  async sha256(name) {
    const hash = await createSHA256();
    const file = await openFile(name);
    const reader = file.stream().getReader({ mode: 'byob' });
    let chunk = await reader.read(new Uint8Array(HASH_BLOCK_BYTES));
    while (!chunk.done) {
      hash.update(chunk.value);
      chunk = await reader.read(new Uint8Array(chunk.value.buffer));
    }
    return hash.digest();
  },
});
