/**
 * The Reader's papers. Pages are drawn black on white, then `inverted`, then veiled with `tint`.
 * `color` and `ink` are the colours that result, for swatches and for whatever stands in for a page.
 */
export const PAPERS = {
  white: { inverted: false, tint: 'transparent', color: '#ffffff', ink: '#000000' },
  sepia: { inverted: false, tint: 'rgba(196, 150, 60, 0.2)', color: '#f3ead8', ink: '#271e0c' },
  night: { inverted: true, tint: 'rgba(110, 110, 150, 0.12)', color: '#0d0d12', ink: '#eeeef2' },
};

/** What lies between and around the pages, before a paper is applied. */
export const PAGE_SURROUND = '#e6e6e6';
