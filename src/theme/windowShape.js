import { useWindowDimensions } from 'react-native';
import { column } from './index';

/** A phone on its side is wider than this, and lower. */
const PHONE_SIDE = 500;
/** Room for two small phones' layouts, at the usual text size. */
const TWO_COLUMNS = 640;

/**
 * `isLow` on a phone held sideways. `isWide` where two columns fit at the user's text size.
 * `isSplit` where both hold, so that a screen sets its halves side by side.
 */
export function useWindowShape() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLow = height < PHONE_SIDE && width > PHONE_SIDE;
  const isWide = Math.min(width, column.maxWidth) / fontScale >= TWO_COLUMNS;
  return { isLow, isWide, isSplit: isLow && isWide };
}

/** A width that grows with the user's text size. As a `flexBasis`, it decides when a row wraps. */
export const useTextWidth = (width) => width * useWindowDimensions().fontScale;
