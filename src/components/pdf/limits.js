import { clamp } from '../../utils/numbers.js';

export const MAX_ZOOM = 4;
/** Halfway up the range, as react-native-pdf's first double tap is. */
export const DOUBLE_TAP_ZOOM = (1 + MAX_ZOOM) / 2;
export const PAGE_GAP = 8;

/** The share of a page's width that stays in view when `trim` of it is hidden at each side. */
export const keptWidth = (trim) => 1 - 2 * trim;

export const clampPage = (page, pageCount = Infinity) => clamp(Math.trunc(page) || 1, 1, pageCount);

export const clampZoom = (zoom) => clamp(zoom || 1, 1, MAX_ZOOM);

/** A PDF may name any scheme, such as `javascript:` or `file:`. Only web addresses are followed. */
export const isWebLink = (url) => /^https?:\/\/\S/i.test(url);
