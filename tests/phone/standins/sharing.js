import { File, Paths } from './fileSystem';

export const shareDevice = {
  /** Every file given to the share sheet, as `{ name, text, mimeType }`. */
  sharedFiles: [],
  /** The contents of the file that the user picks next, or null if they close the picker. */
  pick: null,
  reset() {
    Object.assign(this, { sharedFiles: [], pick: null });
  },
};

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const file = new File(uri);
    shareDevice.sharedFiles.push({ name: file.name, text: await file.text(), mimeType });
  },
};

export const documentPicker = {
  /** The real picker copies the chosen file into the cache. */
  async getDocumentAsync() {
    if (shareDevice.pick === null) return { canceled: true, assets: null };
    const file = new File(Paths.cache, 'picked.json');
    file.write(shareDevice.pick);
    return { canceled: false, assets: [{ uri: file.uri, name: file.name, size: file.size }] };
  },
};
