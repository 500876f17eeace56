import { readText } from '../services/files';
import { parseVolumeIndex } from '../utils/reader/volumeIndex';
import { useShelf } from './shelf';

/** An index holds a volume's whole text, so only a few stay in memory. */
const CACHED_INDEXES = 4;

/** Promises of indexes by file name, the most recently wanted last. */
const cache = new Map();

/** Resolves to the index of a downloaded volume, or to null if it has none that can be read. */
export async function loadVolumeIndex(volumeId) {
  const name = useShelf.getState()[volumeId]?.indexPath;
  if (!name) return null;
  const loading = cache.get(name) ?? readText(name).then(parseVolumeIndex);
  cache.delete(name);
  cache.set(name, loading);
  if (cache.size > CACHED_INDEXES) cache.delete(cache.keys().next().value);
  try {
    return await loading;
  } catch {
    cache.delete(name);
    return null;
  }
}
