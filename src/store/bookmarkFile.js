import { pickFile } from '../services/filePicker';
import { shareJsonFile } from '../services/sharing';
import {
  ImportRefusal,
  MAX_FILE_MEGABYTES,
  readBookmarksFile,
  writeBookmarksFile,
} from '../utils/bookmarks/file';
import { mergeBookmarks } from '../utils/bookmarks/merge';
import { useBookmarks } from './bookmarks';
import { bookmarksWithWordings } from './following';

/** Hands the user every bookmark in one file. Rejects if the file cannot be written. */
export async function exportBookmarks() {
  const name = `bookmarks-${new Date().toISOString().slice(0, 10)}.json`;
  return shareJsonFile(name, writeBookmarksFile(await bookmarksWithWordings()));
}

async function mergeFile(file) {
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new ImportRefusal('tooLarge', { megabytes: MAX_FILE_MEGABYTES });
  }
  const incoming = readBookmarksFile(await file.text());
  const { changed, count } = mergeBookmarks(useBookmarks.getState(), incoming, Date.now());
  changed.forEach((record, id) => useBookmarks.put(id, record));
  return count;
}

/**
 * Merges a file of the user's choice into the bookmarks. Resolves to how many are new, or to null
 * if no file is chosen. When it rejects, nothing has changed.
 */
export const importBookmarks = () => pickFile(mergeFile);
