import { transfer } from 'comlink';
import { DownloadError } from '../../utils/downloads/errors';
import { connectWorker } from '../web/worker';
import { fileHandle, locate, openFile } from './web/handles';
import { afterReaders } from './web/sharedReading';

/** Buffers go to the worker and come back to be used again: it would be slow to collect them. */
const spareBuffers = [];

let worker;

function askWorker(...request) {
  // The worker's script comes over the network too. After a failure, it is fetched again.
  if (!worker || worker.isStopped()) {
    const thread = new Worker(new URL('./web/files.worker', window.location.href));
    worker = connectWorker(thread, () => new DownloadError('network'));
  }
  return worker.call(...request);
}

function ignoreAbsence(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** Decoding a volume's text would hold up the page for longer than a frame. */
export const readText = (name) => askWorker('readText', name);

// Each read is a round trip to another process, and a search makes several near the start of each
// index. So that start is read at once and kept a moment, which is as long as a snapshot is safe.
const OPENING = { bytes: 384_000, keptMs: 1000, most: 16 };
const filesBeingRead = new Map();

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

async function beginReading(name) {
  const file = await openFile(name);
  return { file, opening: await bytesOf(file.slice(0, OPENING.bytes)) };
}

export async function readRanges(name, ranges) {
  if (!filesBeingRead.has(name)) {
    if (filesBeingRead.size >= OPENING.most)
      filesBeingRead.delete(filesBeingRead.keys().next().value);
    filesBeingRead.set(name, beginReading(name));
    setTimeout(() => filesBeingRead.delete(name), OPENING.keptMs);
  }
  const { file, opening } = await filesBeingRead.get(name);
  return Promise.all(
    ranges.map(({ start, end }) =>
      end <= OPENING.bytes ? opening.slice(start, end) : bytesOf(file.slice(start, end)),
    ),
  );
}

export async function writeText(name, text) {
  const writable = await (await fileHandle(name, { create: true })).createWritable();
  await new Blob([text]).stream().pipeTo(writable);
}

export const sizeOf = (name) => openFile(name).then(({ size }) => size, ignoreAbsence);

export async function list(folderName) {
  const { folder } = await locate(`${folderName}/`, { create: true });
  const names = [];
  for await (const name of folder.keys()) names.push(`${folderName}/${name}`);
  return names;
}

export const remove = (name) =>
  locate(name)
    .then(({ folder, leaf }) => afterReaders(() => folder.removeEntry(leaf)))
    .catch(ignoreAbsence);

export async function move(from, to) {
  const { folder, leaf } = await locate(to, { create: true });
  const file = await fileHandle(from);
  await afterReaders(() => file.move(folder, leaf));
  filesBeingRead.delete(to);
  // Asks the browser not to evict the books when its disk runs low.
  navigator.storage.persist();
}

export async function openForAppend(name) {
  await askWorker('open', name);
  return {
    async write(bytes) {
      const used = spareBuffers.pop();
      const buffer = used?.byteLength >= bytes.length ? used : new ArrayBuffer(bytes.length);
      const copy = new Uint8Array(buffer, 0, bytes.length);
      copy.set(bytes);
      spareBuffers.push(await askWorker('append', name, transfer(copy, [buffer])));
    },
    close: () => askWorker('close', name),
  };
}

export const sha256Of = (name) => askWorker('sha256', name);

export async function freeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}
