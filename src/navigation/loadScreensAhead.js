import { STACK_ROUTES, TAB_ROUTES } from './routes';

const { Reader, BookDetail, Surah, DuaReader } = STACK_ROUTES;
const ROUTES = [Reader, TAB_ROUTES.Library, BookDetail, TAB_ROUTES.Bookmarks, Surah, DuaReader];
const PAUSE_MS = 200;

/**
 * Runs the reading screens' code after launch, one at a time, so that a first tap does not wait for
 * it. Their content still loads only when it is opened. Returns a function that stops it.
 */
export default function loadScreensAhead() {
  const timers = ROUTES.map(({ load }, at) => setTimeout(load, PAUSE_MS * (at + 2)));
  return () => timers.forEach(clearTimeout);
}
