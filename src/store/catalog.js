import { create } from 'zustand';
import { fetchJson } from '../services/backend';
import * as files from '../services/files';
import { volumesById } from '../utils/library/mergeBooks';
import { MAX_CATALOG_BYTES, parseCatalog } from '../utils/library/catalog';

const CACHE_FILE = 'catalog.json';
const FRESH_MS = 60_000;

/**
 * `status` is 'loading', 'ready' (perhaps from the cache) or 'unavailable'. `listings` holds each
 * volume's `{ book, volume }` by id. `failure` says why the latest request failed, if it did:
 * 'connection', or a reason of `fetchJson`.
 */
export const useCatalog = create(() => ({
  status: 'loading',
  books: [],
  listings: new Map(),
  refreshing: false,
  failure: undefined,
}));

let shownText;
let cachedText;
let request;
let askedAt;

function show(books, text) {
  shownText = text;
  useCatalog.setState({ status: 'ready', books, listings: volumesById(books) });
}

function booksIn(document) {
  try {
    return parseCatalog(document);
  } catch (error) {
    throw Object.assign(error, { reason: 'unreadable' });
  }
}

async function fetchCatalog(signal) {
  const books = booksIn(await fetchJson('/catalog.json', { maxBytes: MAX_CATALOG_BYTES, signal }));
  const text = JSON.stringify(books);
  if (signal.aborted) return;
  if (text !== shownText) show(books, text);
  if (text === cachedText) return;
  await files.writeText(CACHE_FILE, text).then(
    () => (cachedText = text),
    // The catalog still serves until the app closes, and the next refresh tries to save it again.
    () => {},
  );
}

/** Asks the backend for the catalog, and keeps the last good copy if that fails. Never rejects. */
export function refreshCatalog() {
  if (request) return request.done;
  const controller = new AbortController();
  const hasBooks = () => useCatalog.getState().status === 'ready';
  const finish = (failure) => {
    if (controller.signal.aborted) return;
    request = undefined;
    useCatalog.setState({
      status: hasBooks() ? 'ready' : 'unavailable',
      refreshing: false,
      failure,
    });
  };
  const done = fetchCatalog(controller.signal).then(
    () => finish(undefined),
    ({ reason = 'connection' }) => finish(reason),
  );
  request = { controller, done };
  askedAt = Date.now();
  useCatalog.setState({ status: hasBooks() ? 'ready' : 'loading', refreshing: true });
  return done;
}

/** Refreshes the catalog, unless it was asked for a moment ago or the launch has yet to ask. */
export function refreshAgedCatalog() {
  if (Math.abs(Date.now() - askedAt) > FRESH_MS) refreshCatalog();
}

/** Shows the cached copy, if there is a sound one, and starts a refresh without waiting for it. */
export async function openCatalog(signal) {
  try {
    const text = await files.readText(CACHE_FILE);
    if (signal.aborted || useCatalog.getState().status === 'ready') return;
    show(parseCatalog(JSON.parse(text)), text);
    cachedText = text;
  } catch {
    // A missing or damaged cache is the same as a first run.
  } finally {
    if (!signal.aborted) refreshCatalog();
  }
}

export function closeCatalog() {
  request?.controller.abort();
  request = undefined;
  askedAt = undefined;
  shownText = undefined;
  cachedText = undefined;
  useCatalog.setState(useCatalog.getInitialState());
}
