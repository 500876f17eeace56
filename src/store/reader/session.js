import { createStore } from 'zustand';
import { chapterAt, countedLabels, followPlace, labelAt } from '../../utils/reader/place';
import { parsePage } from '../../utils/reader/typedPage';
import { setPageCount } from '../downloads';
import { numberingOf, saveNumbering } from '../numbering';
import { savePosition, usePositions } from '../positions';
import { useShelf } from '../shelf';
import { openVolumeIndex } from '../volumeIndex';

/** The page to open at: the link's, or else the last one read, which may lie in an earlier file. */
function startOf(volume, linkedPage) {
  const saved = usePositions.getState()[volume.id];
  const linked = parsePage(linkedPage, volume.pageCount);
  const isSameFile = saved?.sha256 === volume.sha256;
  const page = linked ?? (isSameFile ? saved.page : 1);
  return {
    page,
    label: isSameFile && page === saved.page ? saved.label : null,
    earlierPlace: saved && !isSameFile && !linked ? saved : null,
  };
}

/** The file and the page that the Reader will open a downloaded volume at. */
export function openingOf(volumeId, linkedPage) {
  const { volume, localPath } = useShelf.getState()[volumeId];
  return { localPath, page: startOf(volume, linkedPage).page };
}

/**
 * The state of one open volume, whose shelf entry is `stored`. It lives outside React, so that a
 * page turn redraws only the parts that select the page.
 */
export const createSession = ({ stored, linkedPage, sitting }) =>
  createStore(() => ({
    ...startOf(stored.volume, linkedPage),
    stored,
    sitting,
    /** The `PdfView`, while it is mounted. */
    view: null,
    isLoaded: false,
    /** A `PdfView` error, or null. */
    failure: null,
    /** The catalog's count, until the file has given its own. */
    pageCount: Math.max(1, stored.volume.pageCount),
    outline: [],
    /** 'pending', 'ready', 'none' or 'failed'. */
    indexStatus: stored.indexPath ? 'pending' : 'none',
    index: null,
    labels: null,
    isNumberedByHand: false,
    contents: [],
    chapter: null,
    hasShownPage: false,
    /** The page field's complaint, as `{ key, values }`. */
    pageError: null,
    /** The page under the scrubber's thumb, while it is held. */
    scrubbedPage: null,
    barsShown: true,
    /** 'drawer', 'display', 'volumes', 'numbering' or null. */
    overlay: null,
    webLink: null,
  }));

export const mayHaveLabels = (state) => state.labels !== null || state.indexStatus === 'pending';

/** Notes and saves the page that is being read. */
export function setPage(session, page, chapter) {
  const state = session.getState();
  if (state.hasShownPage && page === state.page && !chapter) return;
  session.setState({
    page,
    // Until the index has loaded, the opening page keeps the label that was saved with it.
    label: labelAt(state.labels, page) ?? (page === state.page ? state.label : null),
    chapter: chapter ?? chapterAt(state.contents, page),
    hasShownPage: true,
  });
  savePlace(session);
}

function savePlace(session) {
  const { stored, page, label, hasShownPage } = session.getState();
  if (hasShownPage) savePosition(stored.volume, page, label);
}

/** Chooses the labels and contents: the index's, or else the reader's numbering and the outline. */
function chooseGuides(session) {
  const { stored, index, indexStatus, outline, pageCount, page, label } = session.getState();
  if (indexStatus === 'pending') return;
  const published = index?.labels.some(Boolean) ? index.labels.slice(0, pageCount) : null;
  const numbering = published ? undefined : numberingOf(stored.volume);
  const labels = numbering ? countedLabels(numbering, pageCount) : published;
  const contents = index?.contents.length ? index.contents : outline;
  session.setState({
    labels,
    contents,
    isNumberedByHand: Boolean(numbering),
    label: labelAt(labels, page),
    chapter: chapterAt(contents, page),
  });
  if (labelAt(labels, page) !== label) savePlace(session);
}

export function setDocument(session, { pageCount, outline }) {
  const { stored, page } = session.getState();
  if (pageCount !== stored.volume.pageCount) setPageCount(stored.volume.id, pageCount);
  session.setState({ isLoaded: true, pageCount, outline, page: Math.min(page, pageCount) });
  chooseGuides(session);
}

export const attachView = (session, view) => session.setState({ view });

export const failOpening = (session, failure) => session.setState({ failure });

export const retryOpening = (session) => session.setState({ failure: null });

export async function loadIndex(session) {
  const loaded = await openVolumeIndex(session.getState().stored.volume.id);
  const contents = await loaded?.contents().catch(() => null);
  session.setState({
    index: contents ? { labels: loaded.labels, contents } : null,
    indexStatus: contents ? 'ready' : 'failed',
  });
  chooseGuides(session);
}

/** Finds the saved place in a file that has been updated since. Resolves to what `followPlace` gives. */
export async function followEarlierPlace(session) {
  const { stored, earlierPlace } = session.getState();
  const index = await openVolumeIndex(stored.volume.id);
  const place = followPlace(earlierPlace, { sha256: stored.volume.sha256, labels: index?.labels });
  session.setState({ page: place.page, earlierPlace: null });
  return place;
}

/** Says that the current page is printed `printed`. Undefined removes the numbering. */
export function setPrintedNumber(session, printed) {
  const { stored, page } = session.getState();
  saveNumbering(stored.volume, printed && { page, printed });
  chooseGuides(session);
  countPrinted(session, Boolean(printed));
}

export const countPrinted = (session, countsPrinted) =>
  session.getState().sitting.setState({ countsPrinted });

export const clearPageError = (session) => session.setState({ pageError: null });

/** Null lets go of the scrubber. */
export const scrubTo = (session, scrubbedPage) => session.setState({ scrubbedPage });

/** Null withdraws the question. */
export const askAboutLink = (session, webLink) => session.setState({ webLink });

export const showDrawerTab = (session, drawerTab) =>
  session.getState().sitting.setState({ drawerTab });

export const openOverlay = (session, overlay) => session.setState({ overlay, pageError: null });

export function openSearch(session) {
  showDrawerTab(session, 'search');
  openOverlay(session, 'drawer');
}

/** Opens the contents, or the bookmarks if they were showing last. */
export function openContents(session) {
  const { sitting } = session.getState();
  if (sitting.getState().drawerTab === 'search') showDrawerTab(session, 'contents');
  openOverlay(session, 'drawer');
}

export const closeOverlay = (session) => session.setState({ overlay: null });

/** A tap on the page closes what floats over it: a panel if there is one, or else the bars. */
export function toggleBars(session) {
  const { overlay, barsShown } = session.getState();
  session.setState(overlay ? { overlay: null } : { barsShown: !barsShown, pageError: null });
}
