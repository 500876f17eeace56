// Follows async-storage on Android: 6 MB in all, and a row past the 2 MB cursor window can be
// written but fails every read that includes it.
const DATABASE_BYTES = 6 * 1024 * 1024;
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const storageDevice = {
  rows: new Map(),
  /** Every write, as `[key, text]`. */
  writes: [],
  /** Makes every call reject, as when the database cannot be opened. */
  broken: false,
  full: false,
  reset() {
    Object.assign(this, { rows: new Map(), writes: [], broken: false, full: false });
  },
};

async function rows() {
  await Promise.resolve();
  if (storageDevice.broken) throw new Error('Database Error');
  return storageDevice.rows;
}

async function getItem(key) {
  const text = (await rows()).get(key) ?? null;
  if (text && Buffer.byteLength(text) > CURSOR_WINDOW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return text;
}

export default {
  getItem,
  getAllKeys: async () => [...(await rows()).keys()],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  async setItem(key, text) {
    const stored = await rows();
    const bytes = [...new Map(stored).set(key, text)].reduce(
      (sum, row) => sum + Buffer.byteLength(row.join('')),
      0,
    );
    if (storageDevice.full || bytes > DATABASE_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    stored.set(key, text);
    storageDevice.writes.push([key, text]);
  },
  async multiRemove(keys) {
    const stored = await rows();
    keys.forEach((key) => stored.delete(key));
  },
  async removeItem(key) {
    (await rows()).delete(key);
  },
};
