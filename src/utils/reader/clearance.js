/** The tallest page that is typeset, over its width. */
const PAGE_ASPECT = 1.6;

const STILL = { shift: 0, scale: 1 };

/**
 * How far down to `shift` a page view of `width` by `height`, and how to `scale` it about its
 * middle, so that each of its lines can be brought between the bars. A scroll falls short only at
 * its two ends. Page by page there is no scroll, so the page has to fit.
 */
export function clearanceOf({ width, height, isPaged, page, pageCount, ...covered }) {
  const top = Math.max(0, covered.coveredTop);
  const bottom = Math.max(0, covered.coveredBottom);
  if (isPaged || pageCount === 1) {
    const pageHeight = Math.min(height, width * PAGE_ASPECT);
    const scale = Math.min(1, Math.max(1, height - top - bottom) / pageHeight);
    const spare = (height - pageHeight * scale) / 2;
    return { shift: Math.round(Math.max(0, top - spare) - Math.max(0, bottom - spare)), scale };
  }
  if (page === pageCount) return { ...STILL, shift: 0 - bottom };
  return page === 1 ? { ...STILL, shift: top } : STILL;
}
