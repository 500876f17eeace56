import { STAR, tidy } from './runs.js';
import { AYAH_TITLE, bareTitle, CHAPTER_TITLE, looksLikeTitle, PART_TITLE } from './titles.js';
import { markedVerse, runInVerse, unmarkedVerse } from './verse.js';

const LONGEST_HEADING = 400;
/** Fewer characters may be the title's own last words. */
const SHORTEST_RUN_ON = 30;

const PREFIX = /^(?:#+ ?(?:#+ )?(?:\|PARATEXT\||(?<bars>\|+)|(?<entry>\$+))?)?/;
const STRAY_MARKUP = /@Q[BE]@|[#$%&<=>@\\^_{|}~¬¶﴿﴾]/g;
const NUMBERED_TITLE = /^ *\d \((.*)\) *$/;
const ENTRY_NUMBER = /^(?:\[[٠-٩]+\] ?)?[٠-٩]+(?: ?\/ ?[٠-٩]+)?(?: ?-|(?= |$))|^\([٠-٩]+\)(?: -)?/;

const clean = (text) => tidy(text.replace(STRAY_MARKUP, ' ').replaceAll('*', ` ${STAR} `));

function entry(written, isMarked) {
  const text = written.replace(/^[-\] ]+(?=[٠-٩])/, '');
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

/** A heading, and apart from it any text that the transcriber ran on after it. */
function headingAndText(text, depth, textOpensWith) {
  const opening = `(?<=\\p{L}.*) (?=.{${SHORTEST_RUN_ON}})(?=${textOpensWith})`;
  const end = textOpensWith ? text.search(new RegExp(opening, 'u')) : -1;
  if (end < 0 || end > LONGEST_HEADING) return [heading(text, depth)];
  return [heading(text.slice(0, end), depth), prose(text.slice(end + 1))];
}

/** `# |` opens a title in some works, and any paragraph in others. */
function barredTitle(raw, textOpensWith) {
  const numbered = NUMBERED_TITLE.exec(raw);
  const text = clean(numbered?.[1] ?? raw);
  if (PART_TITLE.test(text)) return headingAndText(text, 1, textOpensWith);
  const isTitle = numbered || CHAPTER_TITLE.test(text) || AYAH_TITLE.test(text);
  return isTitle ? headingAndText(text, 2, textOpensWith) : null;
}

/** Reads one paragraph of mARkdown as a list of `{ kind, text, ... }`. */
export function readLine(line, markup) {
  const { entryDepth = Infinity, proseDepth = Infinity, runInPoems, textOpensWith } = markup;
  const { 0: prefix, groups } = PREFIX.exec(line);
  // `78 < <` announces the title of ayah 78, which has the number again.
  const raw = line.slice(prefix.length).replace(/(?:\b\d{1,3} (?:- )?)?< < *$/, '');
  const text = clean(raw);

  if (groups.entry || groups.bars?.length >= entryDepth) return [entry(text, true)];
  if (groups.bars?.length >= proseDepth) return [prose(text)];
  if (groups.bars && prefix.startsWith('##'))
    return headingAndText(text, groups.bars.length, textOpensWith);
  const titled = groups.bars && barredTitle(raw, textOpensWith);
  if (titled) return titled;
  if (raw.includes('%')) return markedVerse(raw.split(/%~%|%/).map(clean).join('%'), prose);
  if (/^[٭ ]+$/.test(text)) return [{ kind: 'divider', text: `${STAR} ${STAR} ${STAR}` }];
  if (prefix && looksLikeTitle(text)) return [heading(text)];
  return unmarkedVerse(text) ?? (runInPoems ? runInVerse(text, prose) : [prose(text)]);
}
