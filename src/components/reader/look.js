import { palettes } from '../../theme';

/** The bars cover the page, so their text follows the system's size only this far. */
export const BAR_TEXT = { maxFontSizeMultiplier: 1.4, numberOfLines: 1 };

/** The band above the page. With a page's own margin, it keeps the first line clear of the top bar. */
export const HEAD_HEIGHT = 28;

/** The colours for what is drawn straight on a paper, whatever the app's theme. */
export const paletteOn = (paper) => (paper === 'night' ? palettes.dark : palettes.light);
