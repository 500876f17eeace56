import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(read) {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.length ? read(assets[0].file) : null;
}
