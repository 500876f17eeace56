const LONGEST_HEMISTICH = 70;
/** In the hadith collections a star parts the chain of narrators from the text. */
const NOT_VERSE = /[٠-٩:]|حدثن|أخبرن|قال$/;

const fitsVerse = (text) => /\p{L}/u.test(text) && text.length <= LONGEST_HEMISTICH;

const couplet = ([opening, closing]) => [
  { kind: 'verseOpening', text: opening },
  { kind: 'verseClosing', text: closing },
];

/** Some editions put each line of verse in parentheses. */
const unwrap = (text) => text.replace(/^\(([^()]*)\)$/, '$1');

/** The lines of a paragraph with `%` in it: `a % b`, or `prose % a % b % % c % d % prose`. */
export function markedVerse(text, prose) {
  const parts = unwrap(text)
    .split('%')
    .map((part) => part.trim());
  if (parts.length === 2) {
    return parts.every(fitsVerse) ? couplet(parts) : [prose(parts.join(' ٭ '))];
  }
  const isEnclosed = (at) => at > 0 && at < parts.length - 1;
  let opens = true;
  return parts.map((part, at) => {
    const isVerse = isEnclosed(at) && fitsVerse(part);
    const kind = opens ? 'verseOpening' : 'verseClosing';
    opens = !isVerse || !opens;
    return isVerse ? { kind, text: part } : prose(part);
  });
}

/** A star or an ellipsis has other uses, so it makes verse only between two even halves. */
export function unmarkedVerse(text) {
  const halves = unwrap(text)
    .split(/[٭…]/)
    .map((half) => half.trim());
  if (halves.length !== 2 || !halves.every(fitsVerse) || NOT_VERSE.test(halves[0])) return null;
  const [shorter, longer] = halves.map((half) => half.length).sort((a, b) => a - b);
  return shorter >= 10 && longer <= shorter * 1.7 ? couplet(halves) : null;
}
