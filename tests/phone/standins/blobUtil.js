// The two calls of react-native-blob-util that the app makes.
import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The paths that are kept out of iCloud. */
export const excludedFromBackup = [];

export default {
  fs: {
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
