// Some transcriptions show their titles by a habit of their own, and not as headings. A work names
// its habit in `markup.titles`, because the same signs mean other things in other works.

const pattern = (...parts) => new RegExp(parts.join(''), 'gu');
/** One character of a title, which runs over no paragraph or page and holds none of `stops`. */
const within = (stops) => String.raw`(?:(?!PageV)[^\n${stops}])`;
/** A call to a footnote stays with the title. At the head of a paragraph it would pass for its number. */
const NOTE_CALL = String.raw`( \(\d{1,2}\)|)`;

const BRACKETED = pattern(
  // Brackets also hold the readings of other manuscripts, such as "[he said:]".
  String.raw`\[(?![^\]]{0,140}(?:قال|يقول))`,
  `(${within('[\\]')}{8,140}?)`,
  String.raw`(?:: ?\]|\](?= \d+ ?-))`,
  NOTE_CALL,
);
const STARRED = pattern(
  String.raw`((?: ?\* ?\((?:${within('()')}|\([^()\n]{1,20}\)){3,200}\) ?\*)+)`,
  NOTE_CALL,
);
const STARRED_ENDS = /\* ?\(|\) ?\*/g;
const SURAH = pattern(
  '\\n# (تفسير سورة ',
  // The head of a printed page names its ayat as well.
  String.raw`(?![^\n]{0,30}(?:من ا?ل?[آأ]ية|\d))`,
  `${within('')}{1,60})(?=\\n)`,
);
const NAME_INSIDE_AYAH = /\n### \| ([^\n]{0,20}\p{Script=Arabic}[^\n]{0,20})\n# /gu;
const PART = pattern(
  String.raw`(?<=\n# (?:بسم الله الرحمن الرحيم )?)[[(]?`,
  `((?:كتاب|أبواب) ${within('\\d\\])')}{1,70}?)`,
  String.raw`[\]).]? ?(?=\n|\[?\d+ - باب)`,
);

const FALSE_HEADING = /\n### \|+ (?!\[)/g;
const BRACKETED_LINE = /\n# \[([^[\]\n]{4,140})\] ?(?=\n|PageV)/g;

const heading = (depth, title) => `\n### ${'|'.repeat(depth)} ${title}\n# `;

const HABITS = {
  /** `[title:]`, or `[title]` before the number of a hadith. */
  bracketed: (body) => body.replace(BRACKETED, heading(2, '$1$2')),
  /** `[title]` as a line of its own. Any other heading is a line that a program took for one. */
  bracketedLines: (body) =>
    body.replace(FALSE_HEADING, '\n# ').replace(BRACKETED_LINE, heading(2, '$1')),
  /** `* (title) *`, once for each printed line. Other works quote the Quran in this way. */
  starred: (body) =>
    body.replace(STARRED, (_, lines, call) => heading(2, lines.replace(STARRED_ENDS, ' ') + call)),
  /** A paragraph names the surah. What the source marks as a heading is a word of an ayah. */
  surahs: (body) => body.replace(NAME_INSIDE_AYAH, ' $1 ').replace(SURAH, heading(1, '$1')),
  /** A kitab, or a group of chapters, as a plain line. */
  parts: (body) => body.replace(PART, heading(1, '$1')),
};

/** Rewrites a work's unmarked titles as headings. It adds, drops and moves no word. */
export const markTitles = (body, { titles }) => (titles ? HABITS[titles](body) : body);
