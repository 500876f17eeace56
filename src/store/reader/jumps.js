import { createStore } from 'zustand';
import { isSamePlace, rememberPlace } from '../../utils/reader/history';
import { findTypedPrintedPages, parsePage, parseLabel } from '../../utils/reader/typedPage';
import { usePositions } from '../positions';
import { loadIndex, setPage } from './session';

/** The place that a link draws the reader away from, so that they can go back to it. */
function placesBeforeLink({ id, sha256, pageCount }, linkedPage) {
  const saved = usePositions.getState()[id];
  const linked = parsePage(linkedPage, pageCount);
  const isLeft = linked && saved?.sha256 === sha256 && saved.page !== linked;
  return isLeft ? [{ volumeId: id, page: saved.page }] : [];
}

/**
 * What lasts while the reader moves among the volumes of one book. `history` holds the places that
 * jumps have left, and `openVolume({ volumeId, page })` replaces the open volume.
 */
export const createSitting = ({ volume, linkedPage, openVolume }) =>
  createStore(() => ({
    openVolume,
    history: placesBeforeLink(volume, linkedPage),
    /** The search result that was opened last, and whether the history has its starting point. */
    lastMatch: null,
    isWalking: false,
    countsPrinted: false,
    drawerTab: 'contents',
  }));

function currentPlace(session) {
  const { stored, page } = session.getState();
  return { volumeId: stored.volume.id, page };
}

function remember(session, place) {
  session
    .getState()
    .sitting.setState(({ history }) => ({ history: rememberPlace(history, place) }));
}

/** Goes to a place without a step in the history. Another volume with no `page` opens where it was left. */
function showPlace(session, { volumeId, page, chapter }) {
  const { stored, view, sitting, pageCount } = session.getState();
  if (volumeId && volumeId !== stored.volume.id) {
    sitting.getState().openVolume({ volumeId, page });
    return;
  }
  const shownPage = Math.min(page, pageCount);
  // The view is asked first, so that it draws while the bars are updated.
  view?.goToPage(shownPage);
  setPage(session, shownPage, chapter);
  session.setState({ overlay: null, pageError: null });
}

/** `chapter` tells apart the entries of the contents that begin on one page. */
export function jumpTo(session, target) {
  const here = currentPlace(session);
  if (!isSamePlace(here, { volumeId: here.volumeId, ...target })) remember(session, here);
  showPlace(session, target);
}

function rejectPage(session) {
  const { pageCount } = session.getState();
  session.setState({ pageError: { key: 'reader.noSuchPage', values: { pageCount } } });
}

function rejectLabel(session, label) {
  const { labels } = session.getState();
  const values = { label, first: labels.find(Boolean), last: labels.findLast(Boolean) };
  session.setState({ pageError: { key: 'reader.noSuchPrinted', values } });
}

/** Checks a link's page against the opened file, whose page count wins over the catalog's. */
export function followLink(session, linkedPage) {
  const { page, pageCount } = session.getState();
  const linked = parsePage(linkedPage, pageCount);
  if (!linked) rejectPage(session);
  else if (linked !== page) showPlace(session, { page: linked });
}

/**
 * Jumps to what was typed in the page field, or sets the field's error. Resolves to the file pages
 * that the text can mean, the one that is shown first.
 */
export async function jumpToTypedPage(session, typed) {
  const { sitting, indexStatus } = session.getState();
  const { countsPrinted } = sitting.getState();
  if (countsPrinted && indexStatus === 'pending') await loadIndex(session);
  const { labels, page, pageCount } = session.getState();
  const meansPrinted = countsPrinted && labels !== null;
  const pages = meansPrinted
    ? findTypedPrintedPages(typed, labels, page)
    : [parsePage(typed, pageCount)].filter(Boolean);
  if (pages.length > 0) jumpTo(session, { page: pages[0] });
  else if (meansPrinted) rejectLabel(session, parseLabel(typed));
  else rejectPage(session);
  return pages;
}

/** A walk from one search result to the next takes one step of the history, not one each. */
export function jumpToMatch(session, match) {
  const { sitting } = session.getState();
  const { lastMatch, isWalking } = sitting.getState();
  const go = isWalking && isSamePlace(lastMatch, currentPlace(session)) ? showPlace : jumpTo;
  sitting.setState({ lastMatch: match, isWalking: true });
  go(session, match);
}

export const noteLinkJump = (session, fromPage) =>
  remember(session, { ...currentPlace(session), page: fromPage });

export function jumpBack(session) {
  const { sitting } = session.getState();
  const { history } = sitting.getState();
  sitting.setState({ history: history.slice(0, -1), isWalking: false });
  showPlace(session, history.at(-1));
}

export const forgetJumps = (session) =>
  session.getState().sitting.setState({ history: [], isWalking: false });
