// Every name comes from a checksum, so nothing in a catalog can choose a path.
import { isOwn } from '../library/ownPdfs.js';

/** Holds only verified files, and their descriptions. */
export const BOOKS_FOLDER = 'books';
export const PARTIAL_FOLDER = 'partial';
/** What the system's transfer has fetched, before it is checked. */
export const ARRIVALS_FOLDER = 'arrivals';
/** Copies of the user's own files, before they are checked. */
export const ADDING_FOLDER = 'adding';

/** The user's own file is never shared with a download, which an update or damage would remove. */
const stemOf = (volume) => `${BOOKS_FOLDER}/${isOwn(volume) ? volume.id : volume.sha256}`;

export const pdfPath = (volume) => `${stemOf(volume)}.pdf`;
export const descriptionPath = (volume) => `${stemOf(volume)}.about.json`;

/** The `{ id, sha256 }` that give a PDF's path, or undefined for any other file. */
export function namesIn(path) {
  const [, id, sha256] = /\/((?:own-)?([0-9a-f]{64}))\.pdf$/.exec(path) ?? [];
  return id && { id, sha256 };
}

export const indexPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.index.json`;
export const partialPath = ({ sha256 }) => `${PARTIAL_FOLDER}/${sha256}.part`;
export const arrivalPath = ({ sha256 }) => `${ARRIVALS_FOLDER}/${sha256}`;

/** A volume's PDF and its index, if it has one, each as `{ remoteKey, sizeBytes, sha256 }`. */
export const filesOf = (volume) => [volume, volume.index].filter(Boolean);
export const partialPathsOf = (volume) => filesOf(volume).map(partialPath);
