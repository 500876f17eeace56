import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileAt } from './files/native';

/** iOS hands over a copy, already on this disk. Android hands over the user's own file. */
const GIVES_COPY = Platform.OS === 'ios';

function ignoreSecondTap(error) {
  if (error.code === 'ERR_PICKING_IN_PROGRESS') return { assets: null };
  throw error;
}

async function pick(options, read) {
  // The library's copy is made on the main thread, however large the file is.
  const picking = getDocumentAsync({ ...options, copyToCacheDirectory: false });
  const { assets } = await picking.catch(ignoreSecondTap);
  if (!assets?.length) return null;
  try {
    return await read(assets);
  } finally {
    const copies = GIVES_COPY ? assets.map(({ uri }) => new File(uri)) : [];
    for (const copy of copies) if (copy.exists) copy.delete();
  }
}

/**
 * Lets the user choose a file, and resolves to what `read({ size, text() })` gives, or to null if
 * they choose none. Any type is offered, as messaging apps often change a file's type.
 */
export const pickFile = (read) => pick({}, ([{ uri }]) => read(new File(uri)));

const storable = ({ uri, name, size }) => ({
  name,
  size: size ?? 0,
  bytesToCopy: GIVES_COPY ? 0 : size,
  async storeAs(path) {
    const target = fileAt(path);
    target.parentDirectory.create({ idempotent: true });
    await (GIVES_COPY ? new File(uri).move(target) : new File(uri).copy(target));
  },
});

/**
 * As `pickFile`, for a list of `{ name, size, bytesToCopy, storeAs(path) }`. `size` is 0 where it is
 * not known. `storeAs` puts the file among the app's own, and none of it passes through JavaScript.
 */
export const pickPdfs = (read) =>
  pick({ type: 'application/pdf', multiple: true }, (assets) => read(assets.map(storable)));
