import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the user choose a file, and resolves to what `read({ size, text() })` gives, or to null if
 * they choose none. Any type is offered, as messaging apps often change a file's type.
 */
export async function pickFile(read) {
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read(copy);
  } finally {
    copy.delete();
  }
}
