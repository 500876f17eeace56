import * as v from 'valibot';
import { clamp } from '../../utils/numbers';
import { wholeNumber } from '../../utils/wholeNumber';
import { createPersistedCollection, createPersistedStore } from '../persistence/stores';

export const MODES = ['scroll', 'paged'];
/** In percent. The dimmest page still shows the way back to a brighter one. */
export const MIN_BRIGHTNESS = 30;

/** Night is kept apart from the day's paper, so that turning it off brings that paper back. */
export const useReaderLook = createPersistedStore({
  key: 'readerLook',
  schema: v.object({
    night: v.boolean(),
    dayPaper: v.picklist(['white', 'sepia']),
    brightness: v.pipe(v.number(), v.minValue(MIN_BRIGHTNESS), v.maxValue(100)),
  }),
  defaults: { night: false, dayPaper: 'white', brightness: 100 },
});

export const usePaper = () => useReaderLook((look) => (look.night ? 'night' : look.dayPaper));

export const choosePaper = (paper) =>
  useReaderLook.setState(paper === 'night' ? { night: true } : { night: false, dayPaper: paper });

export const toggleNight = () => useReaderLook.setState((look) => ({ night: !look.night }));

export const setBrightness = (brightness) => useReaderLook.setState({ brightness });

export const TEXT_SIZE = { min: 16, max: 40 };
export const SPACINGS = ['close', 'normal', 'wide'];

/** How the text view is set, in every book. */
export const useTextLook = createPersistedStore({
  key: 'textLook',
  schema: v.object({
    size: wholeNumber(TEXT_SIZE.min, TEXT_SIZE.max),
    spacing: v.picklist(SPACINGS),
    showsVowels: v.boolean(),
  }),
  defaults: { size: 22, spacing: 'normal', showsVowels: true },
});

export const setTextSize = (size) =>
  useTextLook.setState({ size: clamp(size, TEXT_SIZE.min, TEXT_SIZE.max) });

export const setSpacing = (spacing) => useTextLook.setState({ spacing });

export const setShowsVowels = (showsVowels) => useTextLook.setState({ showsVowels });

/** In percent of a page's width, at each side. */
export const MAX_TRIM = 20;

const DEFAULT_LAYOUT = { view: 'pdf', mode: 'scroll', zoom: 1, trim: 0, slides: {} };

const useLayouts = createPersistedCollection({
  name: 'bookLayout',
  schema: v.object({
    view: v.picklist(['pdf', 'text']),
    mode: v.picklist(MODES),
    zoom: v.pipe(v.number(), v.gtValue(0)),
    trim: wholeNumber(0, MAX_TRIM),
    slides: v.object({ odd: v.optional(v.number()), even: v.optional(v.number()) }),
  }),
  defaults: { view: 'pdf', trim: 0, slides: {} },
});

export const layoutOf = (bookId) => useLayouts.getState()[bookId] ?? DEFAULT_LAYOUT;

export const useMode = (bookId) =>
  useLayouts((layouts) => (layouts[bookId] ?? DEFAULT_LAYOUT).mode);

export const useChosenView = (bookId) =>
  useLayouts((layouts) => (layouts[bookId] ?? DEFAULT_LAYOUT).view);

export const useTrim = (bookId) =>
  useLayouts((layouts) => (layouts[bookId] ?? DEFAULT_LAYOUT).trim);

/**
 * How far the trimmed pages of a `side`, 'odd' or 'even', were dragged, as a share of their width.
 * Facing pages mirror each other until both have been dragged.
 */
export const useSlide = (bookId, side) =>
  useLayouts((layouts) => {
    const { trim, slides } = layouts[bookId] ?? DEFAULT_LAYOUT;
    const facing = slides[side === 'odd' ? 'even' : 'odd'];
    return clamp(slides[side] ?? -(facing ?? 0), -trim / 100, trim / 100) || 0;
  });

export function setSlide(bookId, side, slide) {
  const layout = layoutOf(bookId);
  useLayouts.put(bookId, { ...layout, slides: { ...layout.slides, [side]: slide } });
}

/** A pinch back out seldom ends on exactly 1. */
export const useIsZoomed = (bookId) => useLayouts((layouts) => layouts[bookId]?.zoom > 1.02);

export const setTrim = (bookId, trim) => useLayouts.put(bookId, { ...layoutOf(bookId), trim });

export const chooseView = (bookId, view) => useLayouts.put(bookId, { ...layoutOf(bookId), view });

export const setMode = (bookId, mode) => useLayouts.put(bookId, { ...layoutOf(bookId), mode });

export function setZoom(bookId, zoom) {
  const layout = layoutOf(bookId);
  if (zoom !== layout.zoom) useLayouts.put(bookId, { ...layout, zoom });
}
