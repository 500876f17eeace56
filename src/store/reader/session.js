import { createStore } from 'zustand';
import { chapterOfBlock } from '../../utils/quote/citation';
import {
  chapterAt,
  countedLabels,
  followPlace,
  isSameLine,
  labelAt,
} from '../../utils/reader/place';
import { visitAfterTurn } from '../../utils/reader/target';
import { parsePage } from '../../utils/reader/typedPage';
import { findVolume } from '../books';
import { setPageCount } from '../downloads';
import { settlePlaces } from '../following';
import { numberingOf, saveNumbering } from '../numbering';
import { savedPlaceIn, savePosition, usePositions } from '../positions';
import { locate } from '../references';
import { startSearch, useSearch } from '../bookSearch';
import { useShelf } from '../shelf';
import { openVolumeIndex } from '../volumeIndex';
import { layoutOf } from './preferences';

/** Where a volume opens without its index: at the target's page, or else at the last one read. */
function startOf(volume, target) {
  const saved = savedPlaceIn(volume);
  const page = parsePage(target?.page, volume.pageCount);
  if (page) {
    const label = page === saved?.page ? saved.label : null;
    return { page, line: target.line ?? null, label, isAtTarget: true, isPlaceKnown: true };
  }
  const isInEarlierFile = !saved && volume.id in usePositions.getState();
  return {
    page: saved?.page ?? 1,
    line: saved?.line ?? null,
    label: saved?.label ?? null,
    isAtTarget: false,
    isPlaceKnown: !isInEarlierFile && !target?.reference,
  };
}

/** The file and the page that the Reader will draw first, unless it will not open on a known PDF page. */
export function openingOf(volumeId, target) {
  const stored = useShelf.getState()[volumeId];
  if (!stored || layoutOf(stored.book.id).view === 'text') return undefined;
  const { page, isPlaceKnown } = startOf(stored.volume, target);
  return isPlaceKnown ? { localPath: stored.localPath, page } : undefined;
}

/** The visit that going to `target` on `page` begins, or null if the reader means to be there. */
export function visitOf(volume, target, page) {
  if (!target?.isVisit) return null;
  const isUnread = !(volume.id in usePositions.getState());
  const isHit = Boolean(target.query);
  return { from: page, isHit, startsPlace: isUnread && !isHit && !target.reference };
}

/**
 * The state of one open volume, whose shelf entry is `stored`, opened for `target` (see
 * utils/reader/target.js) if there is one. It lives outside React, so that a page turn redraws only
 * the parts that select the page.
 */
export function createSession({ stored, target, sitting }) {
  const start = startOf(stored.volume, target);
  return createStore(() => ({
    /** `page`, its `label`, and the `line` on it, `{ block, offset }`, which is null for its top. */
    ...start,
    stored,
    target,
    sitting,
    /** While this is set, the reader is only looking something up, and the saved place stays. */
    visit: visitOf(stored.volume, target, start.page),
    /** The words that the text view marks. */
    query: target?.query ?? null,
    /** The `PdfView` or the `TextView`, while one is mounted. */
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
    indexContents: [],
    /** Whether the text view can be shown. Null until the index has been opened. */
    hasText: stored.indexPath ? null : false,
    labels: null,
    isNumberedByHand: false,
    contents: [],
    chapter: null,
    hasShownPage: false,
    /** The page field's complaint, `{ key, values }`, which may have a `nearest` or a `missing` target. */
    pageError: null,
    /** The page under the scrubber's thumb, while it is held. */
    scrubbedPage: null,
    barsShown: true,
    /** The heights of what floats over the page while the bars are shown. */
    covers: { topBar: 0, cards: 0, bottomBar: 0 },
    /** 'drawer', 'display', 'volumes', 'numbering', 'quote' or null. */
    overlay: null,
    /** What the quote's dialog shows: see quote.js. */
    quote: null,
    webLink: null,
  }));
}

export const mayHaveLabels = (state) => state.labels !== null || state.indexStatus === 'pending';

export function savePlace(session) {
  const { stored, page, line, label, visit, hasShownPage } = session.getState();
  if (!hasShownPage || (visit && !visit.startsPlace)) return;
  // A visit may give an unread volume its first place, but does not make it the one read last.
  savePosition(stored.volume, { page, line, label, updatedAt: visit ? 0 : Date.now() });
}

/** Names the chapter of the line, which may lie above a heading on its page. */
async function followChapter(session) {
  const { index, contents, hasText, page, line } = session.getState();
  if (!hasText) return;
  const place = { page, block: line?.block ?? 0 };
  const chapter = await chapterOfBlock({ index, contents }, place).catch(() =>
    chapterAt(contents, page),
  );
  const now = session.getState();
  if (now.page !== page || now.line !== line || now.contents !== contents) return;
  if (chapter !== now.chapter) session.setState({ chapter });
}

/** Notes and saves a place. `chapter` tells apart the entries of the contents that begin on one page. */
export function setPlace(session, { page, line = null, chapter }, visit) {
  const state = session.getState();
  const isSamePage = page === state.page;
  session.setState({
    page,
    line,
    visit,
    // Until the index has loaded, the opening page keeps the label that was saved with it.
    label: labelAt(state.labels, page) ?? (isSamePage ? state.label : null),
    chapter: chapter ?? chapterAt(state.contents, page),
    hasShownPage: true,
  });
  if (line && !chapter) followChapter(session);
  savePlace(session);
}

/** Follows a view to the place that it shows. One that gives no `line` keeps it while the page stays. */
export function followView(session, page, line) {
  const state = session.getState();
  const isSamePage = page === state.page;
  const shownLine = line ?? (isSamePage ? state.line : null);
  if (state.hasShownPage && isSamePage && isSameLine(shownLine, state.line)) return;
  // A line's chapter is looked up afterwards, and the old one shows until then.
  const chapter = isSamePage || line ? state.chapter : null;
  setPlace(session, { page, line: shownLine, chapter }, visitAfterTurn(state.visit, page));
}

/** Chooses the labels and contents: the index's, or else the reader's numbering and the outline. */
function chooseGuides(session) {
  const { stored, index, indexContents, indexStatus, outline, pageCount, page, label } =
    session.getState();
  if (indexStatus === 'pending') return;
  const published = index?.labels.some(Boolean) ? index.labels.slice(0, pageCount) : null;
  const numbering = published ? undefined : numberingOf(stored.volume);
  const labels = numbering ? countedLabels(numbering, pageCount) : published;
  const contents = indexContents.length > 0 ? indexContents : outline;
  session.setState({
    labels,
    contents,
    isNumberedByHand: Boolean(numbering),
    label: labelAt(labels, page),
    chapter: chapterAt(contents, page),
  });
  if (session.getState().line) followChapter(session);
  if (labelAt(labels, page) !== label) savePlace(session);
}

export function setDocument(session, { pageCount, outline }) {
  const { stored, page } = session.getState();
  if (pageCount !== stored.volume.pageCount) setPageCount(stored.volume.id, pageCount);
  session.setState({ isLoaded: true, pageCount, outline, page: Math.min(page, pageCount) });
  chooseGuides(session);
}

/** The text view has shown a place, perhaps before the PDF was ever opened. */
export function followText(session, { page, block, offset }) {
  if (!session.getState().isLoaded) session.setState({ isLoaded: true });
  followView(session, page, { block, offset });
  followChapter(session);
}

export const attachView = (session, view) => session.setState({ view });

export const failOpening = (session, failure) => session.setState({ failure });

/** The PDF takes the place of text that cannot be read. */
export const failText = (session) => session.setState({ hasText: false });

export const retryOpening = (session) => session.setState({ failure: null });

export async function openIndex(session) {
  const { stored, index: held, hasText, indexStatus } = session.getState();
  // A new handle would make the text view start again under the reader's finger.
  if (hasText && indexStatus !== 'failed') return held;
  const index = await openVolumeIndex(stored.volume.id);
  session.setState({ index, hasText: Boolean(index?.hasText) });
  return index;
}

export async function loadIndex(session) {
  const index = await openIndex(session);
  const contents = await index?.contents().catch(() => null);
  session.setState({ indexContents: contents ?? [], indexStatus: contents ? 'ready' : 'failed' });
  chooseGuides(session);
}

/** The open volume's book as the library lists it now, with all its volumes. */
export const wholeBookOf = (session) => findVolume(session.getState().stored.volume.id).book;

async function referencedPlace(session) {
  const { stored, target } = session.getState();
  if (!target?.reference) return undefined;
  const found = await locate(wholeBookOf(session), target.reference).catch(() => null);
  if (!found?.isExact || !found.anchor || found.volume.id !== stored.volume.id) return undefined;
  const { page, block } = found.anchor;
  return { page, line: { block, offset: 0 }, label: null, isAtTarget: true };
}

async function followedPlace({ id, sha256, pageCount }) {
  await settlePlaces(id);
  const saved = usePositions.getState()[id];
  if (!saved) return { page: 1 };
  const { page, line = null, label } = saved;
  if (saved.sha256 !== sha256) return followPlace(saved, { sha256, pageCount });
  return { page, line, label };
}

/**
 * Finds a first page that takes the index: a reference's, or one saved in an earlier file. Resolves
 * to whether that place could not be followed into this file.
 */
export async function findOpeningPlace(session) {
  const { stored, target } = session.getState();
  const { fromEarlierFile, ...place } =
    (await referencedPlace(session)) ?? (await followedPlace(stored.volume));
  const visit = visitOf(stored.volume, target, place.page);
  session.setState({ ...place, visit, isPlaceKnown: true });
  return Boolean(fromEarlierFile);
}

/** Says that the current page is printed `printed`. Undefined removes the numbering. */
export function setPrintedNumber(session, printed) {
  const { stored, page } = session.getState();
  saveNumbering(stored.volume, printed && { page, printed });
  chooseGuides(session);
  countBy(session, printed ? 'printed' : 'page');
}

/** Sets what the page field counts: one of `countingsOf`. */
export const countBy = (session, counting) => session.getState().sitting.setState({ counting });

export const clearPageError = (session) => session.setState({ pageError: null });

export const clearQuery = (session) => session.setState({ query: null });

/** Null lets go of the scrubber. */
export const scrubTo = (session, scrubbedPage) => session.setState({ scrubbedPage });

export const setCover = (session, part, height) =>
  session.setState(({ covers }) => ({ covers: { ...covers, [part]: Math.round(height) } }));

/** Null withdraws the question. */
export const askAboutLink = (session, webLink) => session.setState({ webLink });

export const showDrawerTab = (session, drawerTab) =>
  session.getState().sitting.setState({ drawerTab });

export const openOverlay = (session, overlay) => session.setState({ overlay, pageError: null });

/** A reader who came by a hit on the shelf finds its words already sought in the volume. */
export function openSearch(session) {
  const { stored, query } = session.getState();
  if (query && useSearch.getState().bookId === null) {
    startSearch({ bookId: stored.book.id, volumeId: stored.volume.id, query, isWide: false });
  }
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
