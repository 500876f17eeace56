import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android writes a row larger than its 2 MB cursor window, and then can never read it. */
const MAX_ROW_BYTES = 1_900_000;

/** Every stored text by key. A row that the device cannot read is null. */
export async function readRows() {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length === 0) return new Map();
  // One unreadable row fails a whole batch.
  const oneByOne = () =>
    Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)]));
  return new Map(await AsyncStorage.multiGet(keys).catch(oneByOne));
}

/** Stores `text`, or removes the row when it is undefined. */
export async function writeRow(key, text) {
  if (text === undefined) return AsyncStorage.removeItem(key);
  if (new TextEncoder().encode(text).length > MAX_ROW_BYTES) {
    throw new Error(`The record ${key} is too large to store`);
  }
  return AsyncStorage.setItem(key, text);
}

/** Removes every row in one step. */
export async function eraseRows() {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** A phone runs one copy of the app, so nothing else ever changes its rows. */
export const watchRowChanges = () => () => {};
