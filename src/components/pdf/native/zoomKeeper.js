import { clampZoom } from '../limits.js';

/**
 * Turns react-native-pdf's scale reports into the reader's zoom. Both platforms also report scales
 * that nobody chose. Android's are `relative`: the width of the page being drawn over that of the
 * first one drawn, so a rotation or a page of another size changes what a report means.
 */
export function createZoomKeeper({ initialZoom, relative, onZoom }) {
  let zoom = clampZoom(initialZoom);
  let unit = relative ? zoom : 1;
  return {
    reported(scale, { byReader }) {
      if (byReader) onZoom((zoom = clampZoom(scale * unit)));
      else if (relative) unit = zoom / scale;
    },
  };
}
