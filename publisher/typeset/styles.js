/** One point is one point of a phone's screen, so a page is read without zoom. */
export const PAGE = { width: 390, side: 20, top: 46, bottom: 16 };

// Lapis and ochre. The Reader's night paper inverts them into gold and blue, where green turns pink.
export const INKS = { text: '#16161a', lapis: '#17457a', ochre: '#86601a', rule: '#c9a96e' };

/** Runs of these styles have an ink of their own; a plain run has its block's. */
export const RUN_INKS = { quran: 'lapis', title: 'lapis', ornament: 'ochre' };

export const ORNAMENT_HEIGHT = 18;

/** A block in which vowel marks are this `share` of the text has at least this `line`, in ems. */
export const VOWELLED = { share: 0.15, line: 1.9 };

const BODY = {
  font: ['Amiri'],
  lang: 'ar',
  rtl: true,
  size: 19,
  line: 32,
  above: 7,
  align: 'justify',
  weight: 'regular',
  inset: 0,
  ink: 'text',
  keepWithNext: false,
  ruled: false,
};
const CENTRED = { ...BODY, align: 'center' };
const TITLE = { ...CENTRED, weight: 'bold', ink: 'lapis', keepWithNext: true };
const VERSE = { ...BODY, size: 18, line: 30, inset: 22 };
const LATIN = { ...BODY, lang: 'en', rtl: false, size: 16, line: 22, align: 'start' };
const QURAN = { ...BODY, font: ['Amiri Quran'], size: 22, line: 50 };

/** How each kind of block is set. `line` is the distance between baselines. */
export const STYLES = {
  paragraph: BODY,
  entry: { ...BODY, above: 10 },
  vowelled: { ...BODY, line: 36, above: 14 },
  chapter: { ...TITLE, size: 22, line: 36, above: 20, ruled: true },
  heading: { ...TITLE, above: 16 },
  ayahTitle: { ...TITLE, size: 15, line: 24, above: 10, align: 'start', ink: 'ochre' },
  verseOpening: { ...VERSE, align: 'start', keepWithNext: true },
  verseClosing: { ...VERSE, above: 0, align: 'end' },
  divider: CENTRED,

  scripture: QURAN,
  basmala: { ...QURAN, align: 'center', keepWithNext: true },
  ayah: { ...QURAN, above: 12, align: 'start' },
  english: { ...LATIN, size: 17, line: 23 },
  urdu: {
    ...BODY,
    font: ['Noto Nastaliq Urdu', 'Amiri'],
    lang: 'ur',
    size: 16,
    line: 40,
    align: 'start',
  },

  bookTitle: { ...TITLE, size: 34, line: 56, ruled: true },
  byline: { ...CENTRED, size: 22, line: 38, above: 18 },
  latinTitle: { ...LATIN, size: 20, line: 26, above: 48, align: 'center', ink: 'lapis' },
  latinByline: { ...LATIN, align: 'center' },
  note: { ...BODY, size: 17, line: 28, align: 'start' },
  latinNote: { ...LATIN, above: 9 },
};

/** The running head. `baseline` and `rule` are distances from the top of the page. */
export const HEAD = {
  text: { ...BODY, size: 13, align: 'start', ink: 'ochre' },
  number: { ...BODY, size: 16, align: 'end', ink: 'ochre', weight: 'bold' },
  gap: 6,
  baseline: 28,
  rule: 37,
};
