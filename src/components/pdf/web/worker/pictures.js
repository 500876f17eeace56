const JPEG_EXIF = 0xe1;
const JPEG_COMMENT = 0xfe;
const JPEG_IMAGE_DATA = 0xda;

const DEFAULT_DECODE = /\/Decode\s*\[(\s*0(\.0*)?\s+1(\.0*)?)+\s*\]/;
/** Masks and optional content hide parts of a picture, and an escaped name could be either. */
const HIDING_KEYS = /\/(SMask|Mask|OC)\b|#/;

/**
 * What a picture's dictionary, as the file spells it, allows: 'stencil' and 'bitonal' for ink, 'jpeg'
 * for a JPEG that means what any decoder takes it to mean, and null for everything else.
 */
export function pictureKind(dictionary, { width, height }) {
  const has = (pattern) => pattern.test(dictionary);
  const isItsOwn =
    has(new RegExp(`/Width\\s+${width}\\b`)) && has(new RegExp(`/Height\\s+${height}\\b`));
  if (!isItsOwn || has(HIDING_KEYS)) return null;
  if (has(/\/ImageMask\s+true/)) return 'stencil';
  if (has(/\/Filter\s*(\/DCTDecode|\[\s*\/DCTDecode\s*\])/)) {
    return dictionary.replace(DEFAULT_DECODE, '').includes('/Decode') ? null : 'jpeg';
  }
  // Scanners' software often lays a picture of one white pixel under a stencil.
  return has(/\/BitsPerComponent\s+1\b/) || width * height === 1 ? 'bitonal' : null;
}

/** A PDF ignores a JPEG's Exif rotation and a browser does not, so that part becomes a comment. */
export function muteExif(jpeg) {
  for (let at = 2; jpeg[at] === 0xff && jpeg[at + 1] !== JPEG_IMAGE_DATA;) {
    if (jpeg[at + 1] === JPEG_EXIF) jpeg[at + 1] = JPEG_COMMENT;
    at += 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
  }
  return jpeg;
}
