// The phone's own transfer. Both halves rely on `patches/`: unpatched, neither library keeps a
// background transfer to Wi-Fi, or can stop one that an earlier run of the app started.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fileAt, plainPath } from '../files/native';
import { awaitAtMost } from '../waiting';

/** A task that is cancelled before its native half has started never says so. */
const CANCEL_PATIENCE_MS = 3000;

/** iOS cancels a task whose object is collected, so each is held until it is stopped. */
const tasks = [];

/** A background URLSession. A file appears only when its answer is complete, with status 2xx. */
const urlSession = {
  resumes: true,

  async start({ url, path, from, wifiOnly }) {
    const task = File.createDownloadTask(url, fileAt(path), {
      sessionType: 'background',
      allowsCellularAccess: !wifiOnly,
      headers: from > 0 ? { Range: `bytes=${from}-`, 'Accept-Encoding': 'identity' } : {},
    });
    tasks.push({ task, ended: task.downloadAsync().catch(() => {}) });
  },

  /** A file that finished during the suspension is delivered before its task ends. */
  stop() {
    const stopping = tasks.splice(0);
    for (const { task } of stopping) task.cancel();
    return awaitAtMost(Promise.all(stopping.map(({ ended }) => ended)), CANCEL_PATIENCE_MS);
  },

  /** Puts a copy of the file `head` in front of the file `tail`. */
  async prepend(head, tail) {
    const joined = fileAt(`${tail}.joined`);
    await fileAt(head).copy(joined, { overwrite: true });
    await BlobUtil.fs.appendFile(plainPath(joined), plainPath(fileAt(tail)), 'uri');
    await joined.move(fileAt(tail), { overwrite: true });
  },
};

/** DownloadManager cannot write into the app's private folders, only into its external one. */
function inbox() {
  const { DownloadDir } = BlobUtil.fs.dirs;
  if (!DownloadDir) throw new Error('External storage is not mounted');
  return new Directory(`file://${encodeURI(DownloadDir)}`);
}

const askManager = (url, { wifiOnly = false, ...addAndroidDownloads }) =>
  BlobUtil.config({ wifiOnly, addAndroidDownloads }).fetch('GET', url);

/** Android's DownloadManager. It takes an answer to a range that it did not ask for as a failure. */
const downloadManager = {
  resumes: false,

  async start({ url, path, title, wifiOnly }) {
    const target = new File(inbox(), fileAt(path).name);
    await askManager(url, { detached: 'start', path: plainPath(target), title, wifiOnly });
  },

  /** Stopping leaves the finished files in the inbox, and deletes the others. */
  async stop(folder) {
    await askManager('', { detached: 'stop' });
    const arrivals = new Directory(Paths.document, folder);
    for (const file of inbox().list()) {
      arrivals.create({ idempotent: true });
      // A file that does not fit twice on the disk is left to our own transfer.
      await file
        .move(new File(arrivals, file.name), { overwrite: true })
        .catch(() => file.delete());
    }
  },
};

export const system = Platform.OS === 'ios' ? urlSession : downloadManager;
