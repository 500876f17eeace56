import { palettes } from '../../theme';

/** The colours for what is drawn straight on a paper, whatever the app's theme. */
export const paletteOn = (paper) => (paper === 'night' ? palettes.dark : palettes.light);
