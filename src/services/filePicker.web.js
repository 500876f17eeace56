import { getDocumentAsync } from 'expo-document-picker';
import { fileHandle } from './files/web/handles';

async function pick(options, read) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return assets?.length ? read(assets.map(({ file }) => file)) : null;
}

export const pickFile = (read) => pick({}, ([file]) => read(file));

const storable = (file) => ({
  name: file.name,
  size: file.size,
  bytesToCopy: file.size,
  async storeAs(path) {
    const writable = await (await fileHandle(path, { create: true })).createWritable();
    // Given whole, a file is copied by the browser, outside the page's memory.
    await writable.write(file);
    await writable.close();
  },
});

export const pickPdfs = (read) =>
  pick({ type: 'application/pdf', multiple: true }, (picked) => read(picked.map(storable)));
