// Only a worker can append in place: a page's own writes copy the file, and are lost on a kill.
import { createSHA256 } from 'hash-wasm/dist/sha256.umd.min.js';
import { fileHandle } from './handles';

const HASH_BLOCK_BYTES = 1024 * 1024;
const openFiles = new Map();

const access = async (name, options) => (await fileHandle(name, options)).createSyncAccessHandle();

const actions = {
  async open(name) {
    openFiles.set(name, await access(name, { create: true }));
  },

  append(name, bytes) {
    const file = openFiles.get(name);
    const isShort = file.write(bytes, { at: file.getSize() }) !== bytes.length;
    if (isShort) throw new DOMException('The write was cut short', 'QuotaExceededError');
    // Frees the chunk now; the garbage collector would let tens of megabytes pile up first.
    bytes.buffer.transfer(0);
  },

  close(name) {
    openFiles.get(name).close();
    openFiles.delete(name);
  },

  async sha256(name) {
    const hash = await createSHA256();
    const file = await (await fileHandle(name)).getFile();
    const reader = file.stream().getReader({ mode: 'byob' });
    let chunk = await reader.read(new Uint8Array(HASH_BLOCK_BYTES));
    while (!chunk.done) {
      hash.update(chunk.value);
      chunk = await reader.read(new Uint8Array(chunk.value.buffer));
    }
    return hash.digest();
  },
};

self.onmessage = async ({ data: { id, action, name, bytes } }) => {
  try {
    self.postMessage({ id, result: await actions[action](name, bytes) });
  } catch (error) {
    self.postMessage({ id, error: { name: error.name, message: error.message } });
  }
};
