const DAY_INKS = { lapis: '#17457a', ochre: '#80591a', hit: '#f7d774', highlight: '#d3ebd6' };

/**
 * The Reader's papers. Pages are drawn black on white, then `inverted`, then veiled with `tint`.
 * `color`, `surround` and the inks are the colours that result, for swatches and the text view,
 * where `hit` and `highlight` lie behind marked words.
 */
export const PAPERS = {
  white: {
    inverted: false,
    tint: 'transparent',
    color: '#ffffff',
    surround: '#e6e6e6',
    ink: '#16161a',
    ...DAY_INKS,
  },
  sepia: {
    inverted: false,
    tint: 'rgba(196, 150, 60, 0.2)',
    color: '#f3ead8',
    surround: '#dfd6c4',
    ink: '#271e0c',
    ...DAY_INKS,
  },
  night: {
    inverted: true,
    tint: 'rgba(110, 110, 150, 0.12)',
    color: '#0d0d12',
    surround: '#232328',
    ink: '#dcdce2',
    lapis: '#e0b888',
    ochre: '#8aaae6',
    hit: '#5c4716',
    highlight: '#1a3a2e',
  },
};

/** What lies between and around the pages, before a paper is applied. */
export const PAGE_SURROUND = '#e6e6e6';
