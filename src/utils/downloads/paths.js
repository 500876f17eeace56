// Every name comes from a checksum, so nothing in a catalog can choose a path.

/** Holds only verified files, and their descriptions. */
export const BOOKS_FOLDER = 'books';
export const PARTIAL_FOLDER = 'partial';
/** What the system's transfer has fetched, before it is checked. */
export const ARRIVALS_FOLDER = 'arrivals';

export const pdfPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.pdf`;
export const descriptionPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.about.json`;
export const indexPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.index.json`;
export const partialPath = ({ sha256 }) => `${PARTIAL_FOLDER}/${sha256}.part`;
export const arrivalPath = ({ sha256 }) => `${ARRIVALS_FOLDER}/${sha256}`;

/** A volume's PDF and its index, if it has one, each as `{ remoteKey, sizeBytes, sha256 }`. */
export const filesOf = (volume) => [volume, volume.index].filter(Boolean);
export const partialPathsOf = (volume) => filesOf(volume).map(partialPath);
