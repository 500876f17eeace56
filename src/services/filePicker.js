import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

function ignoreSecondTap(error) {
  if (error.code === 'ERR_PICKING_IN_PROGRESS') return { assets: null };
  throw error;
}

/**
 * Lets the user choose a file, and resolves to what `read({ size, text() })` gives, or to null if
 * they choose none. Any type is offered, as messaging apps often change a file's type.
 */
export async function pickFile(read) {
  // The library's copy is made on the main thread, however large the file is.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false }).catch(ignoreSecondTap);
  if (!assets) return null;
  const file = new File(assets[0].uri);
  try {
    return await read(file);
  } finally {
    // iOS hands over a copy. Android hands over the user's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}
