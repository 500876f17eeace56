import { toLatinDigits } from '../../src/utils/text/digits.js';

// A number that opens a paragraph and is followed by words counts the paragraph instead.
const call = (brackets) =>
  new RegExp(`(?!(?<=\\n#[-*#|$ ]{1,9})[^\\n\\p{L}]{1,12}\\p{L})${brackets}`, 'gu');
const NUMBER = '([\\d٠-٩]{1,2})';
const STYLES = [
  `\\[ ?\\(${NUMBER}\\) ?\\]`,
  `\\(${NUMBER}\\)`,
  // The works that space their parentheses also number and count in their headings this way.
  `\\( ${NUMBER} \\)(?<!\\n#+ \\|[^\\n]{0,200})`,
  `\\[${NUMBER}\\]`,
  `«${NUMBER}»`,
  // A parenthesis that nothing closes.
  `\\(${NUMBER}(?=[ .،:\\n])(?![^(\\n]*\\))`,
].map(call);
/** Calls can be this far apart, because the transcribers missed some. */
const LARGEST_STEP = 4;

const valueOf = (digits) => Number(toLatinDigits(digits));

/** Footnote calls start again on each page. Numbers of ayat and hadith run on. */
function restartsEachPage(texts, style) {
  const firsts = texts.flatMap((text) => text.matchAll(style).next().value?.[1] ?? []).map(valueOf);
  return (
    firsts.length >= 5 &&
    firsts.filter((first) => first <= LARGEST_STEP).length > firsts.length * 0.7
  );
}

function withoutCalls(text, style) {
  let highest = 0;
  return text.replace(style, (match, digits) => {
    if (valueOf(digits) > highest + LARGEST_STEP) return match;
    highest = Math.max(highest, valueOf(digits));
    return ' ';
  });
}

/** Removes from the pages of a work the calls to footnotes, which the transcriptions leave out. */
export function withoutNoteCalls(pageTexts) {
  return STYLES.reduce(
    (texts, style) =>
      restartsEachPage(texts, style) ? texts.map((text) => withoutCalls(text, style)) : texts,
    pageTexts,
  );
}
