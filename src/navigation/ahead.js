// Work that is done while the app is idle, so that a tap does not wait for it.
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const { Reader, BookDetail, Surah, DuaReader } = STACK_ROUTES;
const ROUTES = [Reader, TAB_ROUTES.Library, BookDetail, TAB_ROUTES.Bookmarks, Surah, DuaReader];
const PAUSE_MS = 200;

/**
 * Runs the reading screens' code after launch, one at a time. Their content still loads only when it
 * is opened. Returns a function that stops it.
 */
export function loadScreensAhead() {
  const timers = ROUTES.map(({ load }, at) => setTimeout(load, PAUSE_MS * (at + 2)));
  return () => timers.forEach(clearTimeout);
}

/** Builds the Bookmarks tab out of sight, if it has a list. Returns a function that stops it. */
export function buildBookmarksAhead(tabNavigation) {
  const timer = setTimeout(
    () => require('../store/bookmarks').hasBookmarks() && tabNavigation.preload('Bookmarks'),
    PAUSE_MS * (ROUTES.length + 2),
  );
  return () => clearTimeout(timer);
}
