// Every name comes from a checksum, so nothing in a catalog can choose a path.

/** Holds only verified files, and their descriptions. */
export const BOOKS_FOLDER = 'books';
export const PARTIAL_FOLDER = 'partial';

export const pdfPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.pdf`;
export const descriptionPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.about.json`;
export const indexPath = ({ sha256 }) => `${BOOKS_FOLDER}/${sha256}.index.json`;
export const partialPath = ({ sha256 }) => `${PARTIAL_FOLDER}/${sha256}.part`;

export const partialPathsOf = (volume) => [volume, volume.index].filter(Boolean).map(partialPath);
