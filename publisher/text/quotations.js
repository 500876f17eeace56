// Private-use characters, which are cleared from every source before quotations are marked.
export const QUOTE_START = '\ue000';
export const QUOTE_END = '\ue001';

// A quotation may run over paragraphs and pages, but an opening mark with no end in reach is stray.
const upTo = (stops) => `((?:(?!\\n#(?:##| \\|))[^${stops}]){1,2500})`;
const IN_PARENTHESES = String.raw`\((?= ?\p{L})((?:(?!\n##)[^()]|\([^()]{0,40}\)){1,2500})\)`;
const MARKED = [
  `@QB@${upTo('@')}@QE@`,
  `﴿${upTo('﴿﴾')}﴾`,
  // Between stars, a heading or the title after "(Chapter)" is only decorated.
  String.raw`\*(?<!\n###[^\n]{0,200}|\(باب\) ?\*) ?${IN_PARENTHESES} ?\*`,
  String.raw`\^ ?${IN_PARENTHESES} ?\^`,
];
const BRACED = String.raw`\{${upTo('{}')}\}`;
/** A brace that is left over may have been typed for the other end of a bracket. */
const MISTYPED_BRACKET = /([([])([^()[\]{}\n]{1,200})\}|\{([^()[\]{}\n]{1,200})([)\]])/g;
const PARTNERS = { '(': ')', ')': '(', '[': ']', ']': '[' };

/** Rewrites each spelling of a Quran quotation as a balanced pair of QUOTE_START and QUOTE_END. */
export function markQuotations(text, { plainBraces = false } = {}) {
  const quotation = new RegExp([...MARKED, ...(plainBraces ? [] : [BRACED])].join('|'), 'gu');
  const marked = text.replace(quotation, (match, ...groups) => {
    const quoted = groups.find((group) => group !== undefined).replace(/[﴿﴾{}]/g, ' ');
    return /\p{L}/u.test(quoted) ? ` ${QUOTE_START}${quoted}${QUOTE_END} ` : quoted;
  });
  return marked.replace(MISTYPED_BRACKET, (_, opening, words, lone, closing) =>
    opening ? opening + words + PARTNERS[opening] : PARTNERS[closing] + lone + closing,
  );
}
