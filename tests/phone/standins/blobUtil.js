// The calls of react-native-blob-util that the app makes.
import { createHash } from 'node:crypto';
import { appendFileSync, createReadStream, readFileSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { askDownloadManager, downloadDir } from './systemTransfer';

/** The paths that are kept out of iCloud. */
export const excludedFromBackup = [];

export default {
  config: (options) => ({ fetch: (method, url) => askDownloadManager(url, options) }),
  fs: {
    get dirs() {
      return { DownloadDir: downloadDir() };
    },
    /** With 'uri', the data is the path of the file to append. */
    appendFile: async (path, data, encoding) =>
      appendFileSync(path, encoding === 'uri' ? readFileSync(data) : data),
    /** Takes a decoded path without `file://`, and streams the file. */
    async hash(path, algorithm) {
      const hash = createHash(algorithm);
      for await (const chunk of createReadStream(path)) hash.update(chunk);
      return hash.digest('hex');
    },
  },
  ios: {
    /** The library puts `file://` before its argument and parses the result as a URL. */
    async excludeFromBackupKey(encodedPath) {
      const path = fileURLToPath(`file://${encodedPath}`);
      statSync(path);
      excludedFromBackup.push(path);
    },
  },
};
