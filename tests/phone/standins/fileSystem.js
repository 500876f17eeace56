// Follows the native modules of expo-file-system 57, over real files in a temporary folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The space shows up any use of an address as a path.
const newFolder = () => fs.mkdtempSync(path.join(tmpdir(), 'app documents-'));
const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(path.join(folder, name)).isFile());

export const disk = {
  folder: undefined,
  capacity: Infinity,
  openHandles: 0,
  pathOf: (name) => path.join(disk.folder, name),
  names: () => filesUnder(disk.folder).sort(),
  freeBytes: () =>
    disk.names().reduce((free, name) => free - fs.statSync(disk.pathOf(name)).size, disk.capacity),
  /** Moves the document directory, as an update does on iOS. */
  relocate() {
    const folder = newFolder();
    fs.renameSync(this.folder, folder);
    this.folder = folder;
  },
  mount() {
    Object.assign(this, { folder: newFolder(), capacity: Infinity });
  },
  unmount() {
    fs.rmSync(this.folder, { recursive: true, force: true });
  },
};

function claimSpace(bytes) {
  if (disk.capacity < Infinity && bytes > disk.freeBytes()) {
    throw new Error('Unable to write: ENOSPC (No space left on device)');
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw', Append: 'wa', Truncate: 'wt' };

class Entry {
  constructor(first, ...rest) {
    this.path = path.join(fileURLToPath(first.uri ?? first), ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    if (!this.stats) throw new Error('Unable to delete: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return Boolean(this.stats?.isDirectory());
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(this.stats?.isFile());
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    claimSpace(Buffer.byteLength(content));
    fs.writeFileSync(this.path, content);
  }
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }
  async bytes() {
    return new Uint8Array(await fs.promises.readFile(this.path));
  }
  async copy(destination, { overwrite = false } = {}) {
    claimSpace(this.size);
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, { overwrite = false } = {}) {
    await new Promise(setImmediate);
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  /** As on iOS, the file must exist. Only Append starts at its end. */
  open(mode = FileMode.ReadWrite) {
    const descriptor = fs.openSync(this.path, 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    disk.openHandles++;
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length) {
        if (mode === FileMode.Append) throw new Error('File opened write-only');
        const left = Math.max(0, fs.fstatSync(descriptor).size - this.offset);
        const bytes = new Uint8Array(Math.min(length, left));
        this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
        return bytes;
      },
      writeBytes(bytes) {
        if (mode === FileMode.ReadOnly) throw new Error('File opened read-only');
        claimSpace(bytes.length);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close() {
        fs.closeSync(descriptor);
        disk.openHandles--;
      },
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(disk.folder).href);
  },
  get cache() {
    const cache = new Directory(this.document, 'cache');
    cache.create({ idempotent: true });
    return cache;
  },
};

export const legacy = { getFreeDiskStorageAsync: async () => Math.min(disk.freeBytes(), 64e9) };
