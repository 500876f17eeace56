import { STAR, tidy } from './runs.js';

export const AYAH_TITLE = /^(?<surah>[\p{L} ]{1,20}): \([٠-٩][٠-٩ -]*\)|^\[[٠-٩]+\.[٠-٩-]+\]$/u;
export const PART_TITLE = /^\P{L}{0,15}(?:كتاب|أبواب|جماع أبواب|الجزء|مقدمة) /u;
export const CHAPTER_TITLE = /^[^\p{L}\ue000]{0,15}(?:(?:ال)?(?:باب|فصل|مجلس)|سورة)(?!\p{L})/u;

const SURAH = String.raw`سورة (?:(?!مكية|مدنية|سورة)\p{L}+\)* ){1,2}(?=.{0,40}(?:مكية|مدنية))`;
const NUMBERED_CHAPTER = String.raw`(?:المجلس|الباب) ال\p{L}+(?: عشر| وال\p{L}+ون)?`;
const RUN_IN_TITLE = new RegExp(
  String.raw`^[(\[]*(?:[٠-٩]+[)\]] )?(?:(?<whole>${SURAH}|${NUMBERED_CHAPTER})|(?<chapter>باب\)? |مجلس يوم )|(?:فصل|احتجاج)(?=[: ]))`,
  'u',
);

/** Some editions put each printed line of a title in parentheses of its own. */
const PRINTED_LINE = String.raw`\((?=\P{L}{0,6}\p{L})((?:[^()]|\([^()]*\))+)\)`;
const IN_PRINTED_LINES = new RegExp(`^(?:[٠-٩]+[ .-]*)?(?:باب )?(?:${PRINTED_LINE} ?)+\\.?$`, 'u');

const LONE_BRACKET = /^\[(?!.*\])|(?<!\[.*)\]$/;

/** Takes off the stars, brackets and colon that editions put around a title. */
export function bareTitle(text) {
  const title = tidy(text.replaceAll(STAR, ' '))
    .replace(/^[-:. ]+|[: ،]$/g, '')
    .replace(LONE_BRACKET, '');
  if (IN_PRINTED_LINES.test(title)) {
    return title
      .replace(/\.$/, '')
      .replace(new RegExp(PRINTED_LINE, 'gu'), ' $1 ')
      .replace(/ +/g, ' ')
      .trim();
  }
  return title.replace(/^\(([^()]*)\)\.?$|^\[([^[\]]*)\]\.?$/, '$1$2');
}

const LONGEST_UNMARKED_TITLE = 120;
const ENCLOSED_CHAPTER = /^\(باب (?:[^()]|\([صع]\)){1,250}\)$/;

/** Many works leave their chapter titles unmarked, as short paragraphs. */
export const looksLikeTitle = (text) =>
  (text.length <= LONGEST_UNMARKED_TITLE || ENCLOSED_CHAPTER.test(text)) &&
  CHAPTER_TITLE.test(text) &&
  !/[،.؟]$|قال|\ue001/.test(text);

/** A numbered or bracketed chapter title that the transcriber ran on into its text. */
export const opensWithChapter = ({ kind, text }) =>
  text.length > LONGEST_UNMARKED_TITLE &&
  (kind === 'entry' ? /^\(?باب\)? / : /^\(باب\)? /).test(text);

/** A kitab holds groups of chapters (abwab), which hold the chapters. */
export function depthByWord(title) {
  if (/^\P{L}*كتاب /u.test(title)) return 1;
  return /^\P{L}*أبواب /u.test(title) ? 2 : 3;
}

const NAMELESS = [
  '(?:باب|فصل)(?: منه| ومن ذلك)?(?: آخر)?',
  'الحديث ال\\p{L}+(?: عشر| وال\\p{L}+)?',
  '(?:نوع|دعاء) آخر|دلالة أخرى|نادر من الباب|(?:ذكر )?غير ذلك(?: من الحوادث)?',
  '(?:و?قال|و?من (?:خطبة|كلام|كتاب|دعاء|وصية) له|وفي حديثه) \\(?عليه السلام',
];
const NAMELESS_TITLE = new RegExp(String.raw`^\P{L}*(?:${NAMELESS.join('|')})\P{L}*$`, 'u');

/** Such a title as "3 - Chapter" or "And he said" does not say what it is about. */
export const isNameless = (title) => NAMELESS_TITLE.test(title);

export const openingWords = (text, count = 8) => text.split(' ', count).join(' ');

/**
 * A title that runs on into its paragraph, as `{ lead, title, depth }`. Where the title ends is
 * known only for surahs and numbered chapters, so the others are listed by their opening words.
 */
export function runInTitle(text, titleWords = []) {
  const [lead, word] = /^(?:" ?)?(\p{L}+) /u.exec(text) ?? [];
  if (titleWords.includes(word)) {
    return { lead, title: `${openingWords(text.replaceAll('"', '').trim(), 12)}…`, depth: 2 };
  }
  const match = RUN_IN_TITLE.exec(text);
  if (!match) return null;
  const { whole, chapter } = match.groups;
  const title = whole?.replaceAll(')', '').trim() ?? `${openingWords(text)}…`;
  return { lead: match[0], title, depth: whole || chapter ? 1 : 2 };
}
