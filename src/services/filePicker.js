import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the user choose a file, and resolves to `{ size, text() }`, or to null if they choose none.
 * Any type is offered, since messaging apps often change a JSON file's.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync();
  return assets ? new File(assets[0].uri) : null;
}
