import { Platform } from 'react-native';
import { space } from '../../../theme';
import { typeStyle } from '../../../theme/type';
import { clamp } from '../../../utils/numbers';
import { readsRightToLeft } from '../../../utils/reader/direction';
import { hasArabicScript, startsRightToLeft } from '../../../utils/text/script';

// How each kind of block is set, after the typeset page. `size` is a share of the reader's size,
// and `above` and `inset` are in ems of it.
const BODY = { size: 1, above: 0.4, inset: 0, align: 'justify', ink: 'ink' };
const CENTRED = { ...BODY, align: 'center' };
const TITLE = { ...CENTRED, above: 0.9, ink: 'lapis', isHeading: true };
const VERSE = { ...BODY, size: 0.95, inset: 1 };
const LATIN = { ...BODY, script: 'latin', align: 'natural' };
const QURAN = { ...BODY, script: 'quran', size: 1.1 };

const KINDS = {
  entry: { ...BODY, above: 0.6 },
  vowelled: { ...BODY, above: 0.7 },
  chapter: { ...TITLE, size: 1.15, above: 1.2, isRuled: true },
  heading: TITLE,
  ayahTitle: { ...TITLE, size: 0.8, above: 0.6, align: 'natural', ink: 'ochre' },
  verseOpening: { ...VERSE, align: 'start' },
  verseClosing: { ...VERSE, above: 0, align: 'end' },
  divider: CENTRED,
  scripture: QURAN,
  basmala: { ...QURAN, align: 'center' },
  ayah: { ...QURAN, above: 0.6, align: 'natural' },
  english: LATIN,
  urdu: { ...BODY, script: 'urdu', align: 'natural' },
  bookTitle: { ...TITLE, size: 1.5, above: 2, isRuled: true },
  byline: { ...CENTRED, size: 1.1, above: 0.8 },
  latinTitle: { ...LATIN, size: 1.2, above: 2, align: 'center', ink: 'lapis' },
  latinByline: { ...LATIN, align: 'center' },
  note: { ...BODY, size: 0.9, align: 'natural' },
  latinNote: { ...LATIN, size: 0.9, above: 0.6 },
};

/** Amiri is small for its size, and Latin lines need more room in a book than in a label. */
const SCRIPTS = {
  arabic: { size: 1, leading: 0.95 },
  quran: { size: 1, leading: 1 },
  urdu: { size: 0.85, leading: 1.05 },
  latin: { size: 0.82, leading: 1.15 },
};

const SPACINGS = { close: 0.87, normal: 1, wide: 1.2 };

/** In ems: the longest line, and the shortest that can be justified without wide gaps. */
const MEASURE = { longest: 28, justified: 15 };
/** Less than a letter takes on average, in any of the fonts. */
const LETTER_EMS = 0.36;
const MARGIN = space.lg + space.xs;
/** Android's justification is made for left-to-right lines. */
const CAN_JUSTIFY = Platform.OS !== 'android';

export const BOLD_FAMILY = 'AmiriBold';

/** The side margin that leaves a readable column in a view of `width`. */
export const marginOf = ({ width, size }) =>
  Math.max(MARGIN, Math.round((width - clamp(size * MEASURE.longest, 480, 900)) / 2));

const rtlScriptOf = (book) => (/^ur/i.test(book.language) ? 'urdu' : 'arabic');

function scriptIn(text, book) {
  const isRtlBook = readsRightToLeft(book);
  const isRtl = isRtlBook ? hasArabicScript(text) || !/[a-z]/i.test(text) : startsRightToLeft(text);
  if (!isRtl) return 'latin';
  return rtlScriptOf(book);
}

const lineHeightOf = (script, size, { spacing }) =>
  Math.round(
    typeStyle('body', script, size).lineHeight * (SCRIPTS[script].leading * SPACINGS[spacing]),
  );

/** How many `lines` of the book's body fill a view of `height`, and generously their `letters`. */
export function screenfulOf(look, height) {
  const script = readsRightToLeft(look.book) ? rtlScriptOf(look.book) : 'latin';
  return {
    lines: height / lineHeightOf(script, Math.round(look.size * SCRIPTS[script].size), look),
    letters: (look.width - 2 * marginOf(look)) / (look.size * LETTER_EMS),
  };
}

export const kindOf = (row) => (Object.hasOwn(KINDS, row.kind) ? KINDS[row.kind] : BODY);

/** How a row is set. `look` is `{ book, width, size, spacing, hasBold }`. */
export function settingOf(row, look) {
  const kind = kindOf(row);
  const script = kind.script ?? scriptIn(row.text, look.book);
  const size = Math.round(look.size * kind.size * SCRIPTS[script].size);
  const isJustified =
    CAN_JUSTIFY &&
    kind.align === 'justify' &&
    ['arabic', 'quran'].includes(script) &&
    (look.width - 2 * marginOf(look)) / size >= MEASURE.justified;
  const bold = {
    arabic: look.hasBold && { fontFamily: BOLD_FAMILY },
    latin: { fontWeight: '700' },
  };
  return {
    ...kind,
    script,
    size,
    align: kind.align === 'justify' ? 'natural' : kind.align,
    above: row.continues ? 0 : Math.round(kind.above * look.size),
    style: {
      lineHeight: lineHeightOf(script, size, look),
      marginHorizontal: kind.inset * look.size,
      ...(isJustified && { textAlign: 'justify' }),
      ...(kind.isHeading && bold[script]),
    },
  };
}
