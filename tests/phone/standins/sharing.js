import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { File, Paths } from './fileSystem';

const android = Platform.OS === 'android';

export const shareDevice = {
  /** Every file given to the share sheet, as `{ name, text, mimeType }`. */
  sharedFiles: [],
  /** The contents of the file that the user picks next, or null if they close the picker. */
  pick: null,
  /** The same for a choice of several, as `{ name, bytes, size? }`. `size` is what Android is told. */
  picks: null,
  isSheetOpen: false,
  clipboard: '',
  reset() {
    Object.assign(this, {
      sharedFiles: [],
      pick: null,
      picks: null,
      isSheetOpen: false,
      clipboard: '',
    });
  },
};

/** Shows a system sheet for a moment. A second call meanwhile is refused with `code`. */
async function showSheet(code) {
  if (shareDevice.isSheetOpen) throw Object.assign(new Error('Already in progress'), { code });
  shareDevice.isSheetOpen = true;
  await new Promise(setImmediate);
  shareDevice.isSheetOpen = false;
}

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    await (android ? showSheet('ERR_SHARING_IN_PROGRESS') : new Promise(setImmediate));
    const file = new File(uri);
    shareDevice.sharedFiles.push({ name: file.name, text: await file.text(), mimeType });
  },
};

function assetOf({ name, bytes, size = bytes.length }, at) {
  const file = new File(Paths.cache, `${android ? 'original' : 'inbox'}-${at}`);
  writeFileSync(file.path, bytes);
  return { uri: file.uri, name, size: android ? size : (size ?? bytes.length) };
}

export const clipboard = {
  /** Android hands the text to another process, in a buffer of 1 MB. */
  async setStringAsync(text) {
    if (android && text.length * 2 > 1e6) throw new Error('TransactionTooLargeException');
    shareDevice.clipboard = text;
    return true;
  },
};

export const documentPicker = {
  /** Android gives the user's own file, and iOS a temporary copy. Either may be copied again. */
  async getDocumentAsync({ copyToCacheDirectory = true, multiple = false } = {}) {
    await showSheet('ERR_PICKING_IN_PROGRESS');
    if (multiple && shareDevice.picks) {
      if (copyToCacheDirectory) throw new Error('The copies would be made on the main thread');
      return { canceled: false, assets: shareDevice.picks.map(assetOf) };
    }
    if (shareDevice.pick === null) return { canceled: true, assets: null };
    const names = [android ? 'own.json' : 'inbox.json', copyToCacheDirectory && 'copy.json'];
    const files = names.filter(Boolean).map((name) => new File(Paths.cache, name));
    files.forEach((file) => file.write(shareDevice.pick));
    const { uri, name, size } = files.at(-1);
    return { canceled: false, assets: [{ uri, name, size }] };
  },
};
