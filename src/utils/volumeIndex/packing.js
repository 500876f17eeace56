// Text as one byte a letter, which halves Arabic and needs no UTF-8 decoder (a phone's is slow).
// ASCII stays, U+0600 to U+067F become 0x80 to 0xFF, and any other code unit is ESCAPE and its four
// hexadecimal digits as the bytes 0 to 15. The text itself holds no control characters.

const ESCAPE = 0x1f;
const ARABIC_SHIFT = 0x600 - 0x80;
/** Of the arguments of one call. */
const MOST_CODES = 8192;

/** `text` as a string with a character for each of its bytes. */
export function pack(text) {
  const codes = [];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code > ESCAPE && code < 0x80) codes.push(code);
    else if (code >= 0x600 && code < 0x680) codes.push(code - ARABIC_SHIFT);
    else codes.push(ESCAPE, code >> 12, (code >> 8) & 15, (code >> 4) & 15, code & 15);
  }
  return stringOf(codes);
}

export function stringOf(codes) {
  if (codes.length <= MOST_CODES) return String.fromCharCode.apply(null, codes);
  let text = '';
  for (let at = 0; at < codes.length; at += MOST_CODES) {
    text += stringOf(codes.slice(at, at + MOST_CODES));
  }
  return text;
}

export function bytesOf(packed) {
  const bytes = new Uint8Array(packed.length);
  for (let at = 0; at < packed.length; at++) bytes[at] = packed.charCodeAt(at);
  return bytes;
}

export function unpack(bytes) {
  const codes = [];
  let count = 0;
  for (let at = 0, { length } = bytes; at < length; at++) {
    const byte = bytes[at];
    if (byte !== ESCAPE) codes[count++] = byte < 0x80 ? byte : byte + ARABIC_SHIFT;
    else
      codes[count++] = (bytes[++at] << 12) | (bytes[++at] << 8) | (bytes[++at] << 4) | bytes[++at];
  }
  return stringOf(codes);
}
