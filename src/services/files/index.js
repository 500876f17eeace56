import { Directory, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fileAt, plainPath } from './native';

function withFolder(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const readText = async (name) => fileAt(name).text();

/** A search reads each index several times in a row, so the last file stays open for the frame. */
let reading = null;

function stopReading() {
  reading?.handle.close();
  reading = null;
}

/** The bytes of each `{ start, end }`, or as many of them as the file has. */
export async function readRanges(name, ranges) {
  if (reading?.name !== name) {
    if (!reading) setTimeout(stopReading, 0);
    stopReading();
    reading = { name, handle: fileAt(name).open(FileMode.ReadOnly) };
  }
  const { handle } = reading;
  return ranges.map(({ start, end }) => {
    handle.offset = start;
    return handle.readBytes(end - start);
  });
}

/** Replaces a file whole, so that a kill leaves no half of it. */
export async function writeText(name, text) {
  const draft = `${name}.draft`;
  withFolder(fileAt(draft)).write(text);
  await move(draft, name);
}

/** Undefined if there is no such file. */
export async function sizeOf(name) {
  const file = fileAt(name);
  return file.exists ? file.size : undefined;
}

export async function list(folder) {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
}

export async function remove(name) {
  const file = fileAt(name);
  if (file.exists) file.delete();
}

export async function move(from, to) {
  const target = withFolder(fileAt(to));
  await fileAt(from).move(target, { overwrite: true });
  // No book goes to iCloud, the user's own included. This call wants the path encoded.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(plainPath(target)));
}

export async function openForAppend(name) {
  const file = withFolder(fileAt(name));
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export const sha256Of = (name) => BlobUtil.fs.hash(plainPath(fileAt(name)), 'sha256');

// `Paths.availableDiskSpace` reports a wrong figure in SDK 57.
export const freeBytes = () => getFreeDiskStorageAsync();
