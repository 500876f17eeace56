import { startsRightToLeft } from '../../src/utils/text/script.js';

const PARAGRAPH_LENGTH = 600;
/** Prose is repeated in both languages' texts, with small differences after its opening. */
const PROSE_OPENING = 30;

const blocksOf = (text, separator) =>
  text
    .split(separator)
    .map((block) => block.trim())
    .filter(Boolean);

/**
 * Shia Companion's current format: a line of Arabic, its transliteration in capitals, then its
 * English. Prose before the first Arabic is an introduction; later prose is an instruction.
 */
export function parseInterleaved(text) {
  const lines = [];
  for (const block of blocksOf(text, '\n')) {
    const last = lines.at(-1);
    if (startsRightToLeft(block)) lines.push({ arabic: block });
    else if (!last || block === block.toUpperCase()) continue;
    else if (last.english) lines.push({ instruction: true, english: block });
    else last.english = block;
  }
  return lines;
}

/** Breaks a passage between words, so that no row of the reader is many screens tall. */
function paragraphsOf(passage) {
  const length = passage.length / Math.ceil(passage.length / PARAGRAPH_LENGTH);
  const paragraphs = [''];
  for (const word of passage.split(/\s+/)) {
    // A clause most often opens with "and".
    if (paragraphs.at(-1).length >= length && word.startsWith('و')) paragraphs.push('');
    paragraphs[paragraphs.length - 1] += ` ${word}`;
  }
  return paragraphs.map((paragraph) => paragraph.trim());
}

/**
 * Its older format, from block `first` to `last` of `content`. The Arabic and the English are
 * separate texts that share only the prose between passages, so each passage's English follows it.
 */
export function parsePassages({ content, english }, { first, last }) {
  const blocks = blocksOf(content, /\n|--/);
  const translation = blocksOf(english, '\n');

  function takeUpTo(prose) {
    const opening = prose?.slice(0, PROSE_OPENING);
    const end = prose ? translation.findIndex((it) => it.startsWith(opening)) : translation.length;
    if (end < 0) throw new Error(`The English lacks the instruction "${opening}"`);
    return translation.splice(0, end);
  }

  const passages = blocks.slice(0, last + 1).map((block, at) => {
    if (!startsRightToLeft(block)) {
      takeUpTo(block);
      return [{ instruction: true, english: translation.shift() }];
    }
    const arabic = paragraphsOf(block);
    const paragraphs = takeUpTo(blocks[at + 1]);
    if (arabic.length === 1) return [{ arabic: arabic[0], english: paragraphs.join('\n') }];
    return [...arabic.map((it) => ({ arabic: it })), ...paragraphs.map((it) => ({ english: it }))];
  });
  return passages.slice(first).flat();
}
