// The transfers that the system runs for the app, as the patched libraries start them. They outlive
// the app, and move only when a test calls `work`.
import fs from 'node:fs';
import path from 'node:path';
import { fetch } from './expoFetch';
import { disk } from './fileSystem';
import { network } from './netInfo';

const UNFINISHED = '.part';

export const systemTransfers = {
  /** Each is `{ url, headers, wifiOnly, end }`; `end` is given `{ status, bytes }`. */
  waiting: [],
  /** Android's rows of finished downloads. */
  finished: [],
  isDisabled: false,
  reset: () => Object.assign(systemTransfers, { waiting: [], finished: [], isDisabled: false }),

  async work() {
    for (const transfer of [...systemTransfers.waiting]) {
      if (transfer.wifiOnly && network.type !== 'wifi') continue;
      const { status, body } = await fetch(transfer.url, { headers: transfer.headers });
      const chunks = [];
      for await (const chunk of body) chunks.push(chunk);
      forget(transfer);
      transfer.end({ status, bytes: Buffer.concat(chunks) });
    }
  },
};

function forget(transfer) {
  systemTransfers.waiting = systemTransfers.waiting.filter((other) => other !== transfer);
}

function save(file, bytes) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
}

/** expo-file-system on iOS: any 2xx body is moved into place whole, whatever it holds. */
export function createDownloadTask(url, destination, options) {
  if (options.sessionType !== 'background') throw new Error('This task would stop with the app');
  const transfer = {
    url,
    headers: options.headers,
    wifiOnly: options.allowsCellularAccess === false,
  };
  let fail;
  return {
    downloadAsync: () =>
      new Promise((resolve, reject) => {
        fail = reject;
        transfer.end = ({ status, bytes }) => {
          if (status < 200 || status > 299)
            return reject(new Error(`server returned HTTP ${status}`));
          save(destination.path, bytes);
          return resolve(destination);
        };
        systemTransfers.waiting.push(transfer);
      }),
    cancel() {
      forget(transfer);
      fail(new Error('Download was cancelled'));
    },
  };
}

/** The app's external folder for downloads, which Android makes when it is asked for. */
export function downloadDir() {
  const folder = disk.pathOf('external downloads');
  fs.mkdirSync(folder, { recursive: true });
  return folder;
}

/** blob-util's `DetachedDownloads`, over DownloadManager, which saves only a 200. */
export async function askDownloadManager(url, { wifiOnly, addAndroidDownloads: download }) {
  if (systemTransfers.isDisabled) throw new Error('Unknown URL content://downloads/my_downloads');
  if (download.detached === 'stop') {
    for (const file of systemTransfers.finished) fs.renameSync(file + UNFINISHED, file);
    systemTransfers.reset();
    return;
  }
  if (!download.path.startsWith(downloadDir()))
    throw new Error('SecurityException: Unsupported path');
  function end({ status, bytes }) {
    if (status !== 200) return;
    save(download.path + UNFINISHED, bytes);
    systemTransfers.finished.push(download.path);
  }
  systemTransfers.waiting.push({ url, wifiOnly, end });
}
