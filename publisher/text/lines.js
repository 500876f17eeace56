import { STAR, tidy } from './runs.js';

const LONGEST_HEADING = 400;
const LONGEST_HEMISTICH = 70;

const PREFIX = /^(?:#+ ?(?:#+ )?(?:\|PARATEXT\||(?<bars>\|+)|(?<entry>\$+))?)?/;
const STRAY_MARKUP = /@Q[BE]@|[#$%&<=>@\\^_|~¬¶]/g;
const NUMBERED_TITLE = /^ *\d \((.*)\) *$/;
const AYAH_TITLE = /^(?<surah>[\p{L} ]{1,20}): \([٠-٩]+[٠-٩ -]*\)|^\[[٠-٩]+\.[٠-٩-]+\]$/u;
const PART_TITLE = /^[^\p{L}]{0,15}(?:كتاب|أبواب|جماع أبواب|الجزء|مقدمة) /u;
const CHAPTER_TITLE = /^[^\p{L}\ue000]{0,15}(?:باب|الباب|فصل|الفصل|مجلس|المجلس|سورة)(?!\p{L})/u;
const ENTRY_NUMBER =
  /^(?:\[[٠-٩]+\] ?)?[٠-٩]+(?: ?\/ ?[٠-٩]+)?(?: ?-|(?= |$))|^\([٠-٩]+\)(?: -)?|^-/;

const hasLetters = (text) => /\p{L}/u.test(text);
const clean = (text) => tidy(text.replace(STRAY_MARKUP, ' ').replaceAll('*', ` ${STAR} `));

/** Takes off the stars, brackets and colon that editions put around a title. */
function bareTitle(text) {
  const title = tidy(text.replaceAll(STAR, ' ')).replace(/^[-: ]+|[: ]$/g, '');
  return title.replace(/^\(([^()]*)\)\.?$|^\[([^[\]]*)\]\.?$/, '$1$2');
}

function heading(text, depth) {
  const ayah = AYAH_TITLE.exec(text);
  if (ayah) return { kind: 'ayahTitle', text: bareTitle(text), surah: ayah.groups.surah };
  if (!hasLetters(text) || text.length > LONGEST_HEADING) return prose(text);
  return { kind: 'heading', text: bareTitle(text), depth };
}

/** `# |` opens a title in some works, and any paragraph in others. */
function barredLine(raw) {
  const numbered = NUMBERED_TITLE.exec(raw);
  const text = clean(numbered?.[1] ?? raw);
  if (PART_TITLE.test(text)) return heading(text, 1);
  const isTitle = numbered || CHAPTER_TITLE.test(text) || AYAH_TITLE.test(text);
  return isTitle ? heading(text, 2) : null;
}

/** Many works leave their chapter titles unmarked, as short paragraphs. */
const looksLikeTitle = (text) =>
  text.length <= 120 && CHAPTER_TITLE.test(text) && !/[،.]$|قال|\ue001/.test(text);

function prose(text, isEntry = false) {
  const number = ENTRY_NUMBER.exec(text)?.[0];
  if (!isEntry && (!number || number === '-')) return { kind: 'paragraph', text };
  return {
    kind: 'entry',
    number: number?.replace(/ ?-$/, '') ?? '',
    text: text.slice(number?.length).trim(),
    isEntry,
  };
}

const couplet = ([opening, closing]) => [
  { kind: 'verseOpening', text: opening },
  { kind: 'verseClosing', text: closing },
];
const fitsVerse = (text) => hasLetters(text) && text.length <= LONGEST_HEMISTICH;

/** `a %~% b`, `( a % b )`, or `prose % a % b % % c % d % prose`. */
function markedVerse(raw) {
  const parts = raw
    .replace(/^ *\(([^()]*)\) *$/, '$1')
    .split(/%~%|%/)
    .map(clean);
  if (parts.length === 2)
    return parts.every(fitsVerse) ? couplet(parts) : [prose(parts.join(` ${STAR} `))];
  let opens = true;
  return parts.flatMap((text, at) => {
    const isVerse = fitsVerse(text) && (raw.includes('%~%') || (at > 0 && at < parts.length - 1));
    const kind = opens ? 'verseOpening' : 'verseClosing';
    opens = !isVerse || !opens;
    return isVerse ? { kind, text } : prose(text);
  });
}

/** A star or an ellipsis has other uses, so it makes verse only between two even halves. */
function evenHalves(text) {
  const halves = text.split(/[٭…]/).map((half) => half.trim());
  if (halves.length !== 2 || !halves.every(fitsVerse) || /[٠-٩:]/.test(halves[0])) return null;
  const [shorter, longer] = halves.map((half) => half.length).sort((a, b) => a - b);
  return shorter >= 10 && longer <= shorter * 1.7 ? halves : null;
}

/** Reads one paragraph of mARkdown as a list of `{ kind, text, ... }`. */
export function readLine(line) {
  const { 0: prefix, groups } = PREFIX.exec(line);
  // `78 < <` announces the title of ayah 78, which has the number again.
  const raw = line.slice(prefix.length).replace(/(?:\b\d{1,3} (?:- )?)?< < *$/, '');
  const text = clean(raw);

  if (groups.entry) return [prose(text, true)];
  if (groups.bars && prefix.startsWith('##')) return [heading(text, groups.bars.length)];
  const title = groups.bars && barredLine(raw);
  if (title) return [title];
  if (raw.includes('%')) return markedVerse(raw);
  if (/^[٭ ]+$/.test(text)) return [{ kind: 'divider', text: `${STAR} ${STAR} ${STAR}` }];
  if (prefix && looksLikeTitle(text)) return [heading(text)];
  const halves = evenHalves(text);
  return halves ? couplet(halves) : [prose(text)];
}
