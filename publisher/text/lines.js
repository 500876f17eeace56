import { STAR, tidy } from './runs.js';
import { AYAH_TITLE, bareTitle, CHAPTER_TITLE, looksLikeTitle, PART_TITLE } from './titles.js';
import { markedVerse, runInVerse, unmarkedVerse } from './verse.js';

const LONGEST_HEADING = 400;

const PREFIX = /^(?:#+ ?(?:#+ )?(?:\|PARATEXT\||(?<bars>\|+)|(?<entry>\$+))?)?/;
const STRAY_MARKUP = /@Q[BE]@|[#$%&<=>@\\^_{|}~¬¶﴿﴾]/g;
const NUMBERED_TITLE = /^ *\d \((.*)\) *$/;
const ENTRY_NUMBER = /^(?:\[[٠-٩]+\] ?)?[٠-٩]+(?: ?\/ ?[٠-٩]+)?(?: ?-|(?= |$))|^\([٠-٩]+\)(?: -)?/;

const clean = (text) => tidy(text.replace(STRAY_MARKUP, ' ').replaceAll('*', ` ${STAR} `));

function entry(text, isMarked) {
  const number = ENTRY_NUMBER.exec(text)?.[0] ?? '';
  return {
    kind: 'entry',
    number: number.replace(/ ?-$/, ''),
    text: text.slice(number.length).replace(/^[-٭. ]+/, ''),
    isMarked,
  };
}

const prose = (text) =>
  ENTRY_NUMBER.test(text) ? entry(text, false) : { kind: 'paragraph', text };

/** `depth` is undefined for a title that the source does not mark as one. */
function heading(text, depth) {
  const ayah = AYAH_TITLE.exec(text);
  if (ayah) {
    // In "[4.140]" the full stop would be read as an Arabic zero.
    const title = ayah.groups.surah ? bareTitle(text) : text.replace('.', ': ');
    return { kind: 'ayahTitle', text: title, surah: ayah.groups.surah };
  }
  if (!/\p{L}/u.test(text) || text.length > LONGEST_HEADING) return prose(text);
  return { kind: 'heading', text: bareTitle(text), depth };
}

/** `# |` opens a title in some works, and any paragraph in others. */
function barredTitle(raw) {
  const numbered = NUMBERED_TITLE.exec(raw);
  const text = clean(numbered?.[1] ?? raw);
  if (PART_TITLE.test(text)) return heading(text, 1);
  const isTitle = numbered || CHAPTER_TITLE.test(text) || AYAH_TITLE.test(text);
  return isTitle ? heading(text, 2) : null;
}

/** Reads one paragraph of mARkdown as a list of `{ kind, text, ... }`. */
export function readLine(line, { entryDepth = Infinity, runInPoems }) {
  const { 0: prefix, groups } = PREFIX.exec(line);
  // `78 < <` announces the title of ayah 78, which has the number again.
  const raw = line.slice(prefix.length).replace(/(?:\b\d{1,3} (?:- )?)?< < *$/, '');
  const text = clean(raw);

  if (groups.entry || groups.bars?.length >= entryDepth) return [entry(text, true)];
  if (groups.bars && prefix.startsWith('##')) return [heading(text, groups.bars.length)];
  const title = groups.bars && barredTitle(raw);
  if (title) return [title];
  if (raw.includes('%')) return markedVerse(raw.split(/%~%|%/).map(clean).join('%'), prose);
  if (/^[٭ ]+$/.test(text)) return [{ kind: 'divider', text: `${STAR} ${STAR} ${STAR}` }];
  if (prefix && looksLikeTitle(text)) return [heading(text)];
  return unmarkedVerse(text) ?? (runInPoems ? runInVerse(text, prose) : [prose(text)]);
}
