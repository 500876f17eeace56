import createBidi from 'bidi-js';
import { textOf } from '../text/runs.js';
import { EM } from './fonts.js';
import { shaperFor } from './shape.js';
import { ORNAMENT_HEIGHT, PAGE, RUN_INKS, STYLES, VOWELLED } from './styles.js';

const bidi = createBidi();

/** A Quranic pause or prostration sign stays with the word before it, and a lone "and" with the next. */
const WORD = /(?:و\u064e? )?[^ ]+(?: [\u06d6-\u06dc\u06e9][^ ]*)*/g;
const VOWEL_MARKS = /[\u064b-\u0652]/g;
/** How far the spaces of a justified line may close up and open out, as shares of their width. */
const SPACE_LIMITS = { least: 0.8, most: 3.2 };

/**
 * Cuts a text into words `{ start, end, width, pieces, space }`. A piece `{ shaped, level, ink }`
 * has one ink and one bidi level, and `space` is the piece that parts a word from the one before.
 */
function wordsOf(text, runs, style) {
  const { levels } = bidi.getEmbeddingLevels(text, style.rtl ? 'rtl' : 'ltr');
  const shapers = [shaperFor(style, false), shaperFor(style, true)];
  let [run, runEnd] = [-1, 0];
  function pieceFrom(start, letters, offset) {
    while (runEnd <= start) runEnd += runs[++run].text.length;
    const level = levels[start];
    let end = start + 1;
    while (end < offset + letters.length && end < runEnd && levels[end] === level) end++;
    const ink = RUN_INKS[runs[run].style] ?? style.ink;
    return { shaped: shapers[level % 2](letters, start - offset, end - offset), level, ink, end };
  }
  return Array.from(text.matchAll(WORD), ({ 0: letters, index: start }) => {
    const space = start > 0 ? pieceFrom(start - 1, ' ', start - 1) : null;
    const word = { start, end: start + letters.length, width: 0, pieces: [], space };
    for (let at = start; at < word.end; at = word.pieces.at(-1).end) {
      word.pieces.push(pieceFrom(at, letters, start));
      word.width += word.pieces.at(-1).shaped.width;
    }
    return word;
  });
}

/** The words of each line, for the most even lines over the whole paragraph. */
function breakEvenly(words, space, room, align) {
  const leastSpace = align === 'justify' ? space * SPACE_LIMITS.least : space;
  const costs = [0];
  const starts = [];
  for (let last = 0; last < words.length; last++) {
    costs.push(Infinity);
    const mayBeShort = last === words.length - 1 && align !== 'center';
    for (let first = last, ink = 0; first >= 0; first--) {
      ink += words[first].width;
      if (first < last && ink + (last - first) * leastSpace > room) break;
      const slack = room - ink - (last - first) * space;
      const cost = costs[first] + (mayBeShort && slack > 0 ? 0 : slack ** 2);
      if (cost < costs[last + 1]) [costs[last + 1], starts[last]] = [cost, first];
    }
  }
  const lines = [];
  for (let last = words.length - 1; last >= 0; last = starts[last] - 1) {
    lines.push(words.slice(starts[last], last + 1));
  }
  return lines.reverse();
}

/** Rule L2 of the bidi algorithm: from the highest level down, each stretch at or above it turns. */
function leftToRight(pieces) {
  for (let level = Math.max(...pieces.map((piece) => piece.level)); level > 0; level--) {
    for (let first = 0, end; first < pieces.length; first = end + 1) {
      for (end = first; pieces[end]?.level >= level;) end++;
      pieces.splice(first, end - first, ...pieces.slice(first, end).reverse());
    }
  }
  return pieces;
}

/** Places a line's words within its measure, from left to right. */
function place(words, { space, room, unit }, style, isLast) {
  const pieces = [];
  let natural = -space;
  for (const word of words) {
    if (pieces.length > 0) pieces.push({ ...word.space, isSpace: true });
    pieces.push(...word.pieces);
    natural += space + word.width;
  }
  const gaps = words.length - 1;
  const fills = gaps > 0 && (natural > room || (style.align === 'justify' && !isLast));
  const stretch = fills ? Math.min((room - natural) / gaps, space * (SPACE_LIMITS.most - 1)) : 0;
  // A single word that is wider than the page is set smaller.
  const scale = gaps === 0 ? Math.min(1, room / natural) : 1;
  const width = (natural + gaps * stretch) * scale;
  const fromStart = { center: 0.5, end: 1 }[style.align] ?? 0;
  const indent = (room - width) * (style.rtl ? 1 - fromStart : fromStart);
  return {
    pieces: leftToRight(pieces),
    stretch,
    size: style.size * scale,
    left: PAGE.side + style.inset + indent * unit,
    width: width * unit,
  };
}

/**
 * Breaks a block into lines. `start` and `end` are offsets in its text; `left`, `width`, `size`,
 * `above`, `pitch` and `height` are in points; `stretch` is added to each space, in font units.
 */
export function linesOf(block, style = STYLES[block.kind]) {
  const text = textOf(block);
  const unit = style.size / EM;
  const room = (PAGE.width - 2 * (PAGE.side + style.inset)) / unit;
  const space = shaperFor(style, style.rtl)(' ').width;
  const vowelled = text.match(VOWEL_MARKS)?.length > text.length * VOWELLED.share;
  const pitch = Math.max(style.line, vowelled ? Math.round(style.size * VOWELLED.line) : 0);
  const lines = breakEvenly(wordsOf(text, block.runs, style), space, room, style.align);
  return lines.map((words, at) => {
    const closesBlock = at === lines.length - 1;
    const ruled = style.ruled && closesBlock;
    return {
      block,
      start: words[0].start,
      end: words.at(-1).end,
      opensBlock: at === 0,
      closesBlock,
      keepWithNext: style.keepWithNext,
      vowelled,
      ruled,
      above: at === 0 ? style.above : 0,
      pitch,
      height: pitch + (ruled ? ORNAMENT_HEIGHT : 0),
      ...place(words, { space, room, unit }, style, closesBlock),
    };
  });
}
