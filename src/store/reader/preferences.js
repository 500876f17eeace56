import * as v from 'valibot';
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

const DEFAULT_LAYOUT = { mode: 'scroll', zoom: 1 };

const useLayouts = createPersistedCollection({
  name: 'bookLayout',
  schema: v.object({ mode: v.picklist(MODES), zoom: v.pipe(v.number(), v.gtValue(0)) }),
});

export const layoutOf = (bookId) => useLayouts.getState()[bookId] ?? DEFAULT_LAYOUT;

export const useMode = (bookId) =>
  useLayouts((layouts) => (layouts[bookId] ?? DEFAULT_LAYOUT).mode);

export const setMode = (bookId, mode) => useLayouts.put(bookId, { ...layoutOf(bookId), mode });

export function setZoom(bookId, zoom) {
  const layout = layoutOf(bookId);
  if (zoom !== layout.zoom) useLayouts.put(bookId, { ...layout, zoom });
}
