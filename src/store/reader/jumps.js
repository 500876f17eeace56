import { createStore } from 'zustand';
import { blockOfTitle } from '../../utils/reader/contentsTree';
import { isSamePlace, rememberPlace } from '../../utils/reader/history';
import { labelAt } from '../../utils/reader/place';
import { parsePage } from '../../utils/reader/typedPage';
import { savedPlaceIn } from '../positions';
import { locate } from '../references';
import { savePlace, setPlace, visitOf, wholeBookOf } from './session';

/**
 * What lasts while the reader moves among the volumes of one book. `history` holds the places that
 * jumps have left. `openVolume({ volumeId })` replaces the open volume, which then opens for `arrival`.
 */
export const createSitting = (openVolume) =>
  createStore(() => ({
    openVolume,
    arrival: undefined,
    history: [],
    counting: 'page',
    drawerTab: 'contents',
  }));

function currentPlace(session) {
  const { stored, page, line, label, visit } = session.getState();
  return { volumeId: stored.volume.id, page, line, label, isVisit: Boolean(visit) };
}

function remember(session, place) {
  const { sitting } = session.getState();
  sitting.setState(({ history }) => ({ history: rememberPlace(history, place) }));
}

/** Goes to a target without a step in the history. Another volume with no `page` opens where it was left. */
function show(session, target) {
  const { stored, view, sitting, pageCount } = session.getState();
  const { volumeId = stored.volume.id, line, query } = target;
  if (volumeId !== stored.volume.id) {
    sitting.setState({ arrival: target });
    sitting.getState().openVolume({ volumeId });
    return;
  }
  const page = Math.min(target.page, pageCount);
  session.setState({ overlay: null, pageError: null, ...(query && { query }) });
  setPlace(session, { ...target, page }, visitOf(stored.volume, target, page));
  view?.goToPage(page, { line, query });
}

/** Leaves a step in the history, except from one hit to the next: a walk through them is one step. */
export function jumpTo(session, target) {
  const here = currentPlace(session);
  const isWalking = target.query && session.getState().visit?.isHit;
  if (!isWalking && !isSamePlace(here, { volumeId: here.volumeId, ...target })) {
    remember(session, here);
  }
  show(session, target);
}

/** Goes to an entry of the contents: in the text view, to its very heading. */
export async function jumpToChapter(session, chapter) {
  const { index, hasText } = session.getState();
  const { page, title } = chapter;
  const blocks = hasText ? await index.blocksOf(page).catch(() => []) : [];
  const block = blockOfTitle(blocks, title);
  jumpTo(session, { page, chapter, line: block ? { block, offset: 0 } : null });
}

/** Looks up a search result, `{ volumeId, page }`, and marks `query` there. */
export const jumpToHit = (session, { volumeId, page }, query) =>
  jumpTo(session, { volumeId, page, query, isVisit: true });

/** Shows `pageError` beside the page field, and gives false. */
export function refuse(session, pageError) {
  session.setState({ pageError, barsShown: true });
  return false;
}

/** Jumps to a typed or linked page of the file, or refuses it. Says whether it went. */
export function jumpToPage(session, target) {
  const { pageCount } = session.getState();
  const page = parsePage(target.page, pageCount);
  if (!page) return refuse(session, { key: 'reader.noSuchPage', values: { pageCount } });
  jumpTo(session, { ...target, page });
  return true;
}

/** Looks up a hadith or an ayah in any volume of the book, or says why not. Resolves to whether it went. */
export async function jumpToReference(session, reference) {
  const kind = reference.ayah ? 'ayah' : 'number';
  if (!(reference.ayah ?? [reference.hadith]).every(Number.isInteger)) {
    return refuse(session, { key: `reader.${kind}.invalid` });
  }
  let found;
  try {
    found = await locate(wholeBookOf(session), reference);
  } catch {
    return refuse(session, { key: 'reader.reference.failed' });
  }
  if (!found) return refuse(session, { key: `reader.${kind}.none` });
  const { volume, anchor, isExact } = found;
  const target = { volumeId: volume.id, reference: found.reference, isVisit: true };
  if (!isExact)
    return refuse(session, { key: `reader.${kind}.absent`, reference, nearest: target });
  if (!anchor)
    return refuse(session, { key: 'reader.reference.missing', reference, missing: target });
  jumpTo(session, { ...target, page: anchor.page, line: { block: anchor.block, offset: 0 } });
  return true;
}

/** Makes `target` the place where the open volume starts again if its file is replaced. Gives an undo. */
export function awaitUpdate(session, target) {
  const { stored, sitting } = session.getState();
  if (target?.volumeId !== stored.volume.id) return undefined;
  sitting.setState({ arrival: target });
  return () =>
    sitting.setState(({ arrival }) => (arrival === target ? { arrival: undefined } : {}));
}

/** Goes to a target that has yet to be checked against the file or the index. */
export const jumpToTarget = (session, target) =>
  target.reference ? jumpToReference(session, target.reference) : jumpToPage(session, target);

/**
 * Once the first page shows: tries again a target that the volume could not open at, as the file's
 * page count wins over the catalog's, or else keeps the way back from a link to the saved place.
 */
export function settleOpening(session) {
  const { stored, sitting, target, isAtTarget, page } = session.getState();
  sitting.setState({ arrival: undefined });
  if (target?.page === undefined && !target?.reference) return;
  const saved = savedPlaceIn(stored.volume);
  if (!isAtTarget) jumpToTarget(session, target);
  else if (target.isLink && saved && saved.page !== page) {
    const { line, label } = saved;
    remember(session, { volumeId: stored.volume.id, page: saved.page, line, label });
  }
}

/** Turns on by `step` pages, as a swipe would: it is no jump, and leaves no step in the history. */
export function turnPage(session, step) {
  const { view, page, pageCount, isLoaded } = session.getState();
  if (isLoaded && page + step >= 1 && page + step <= pageCount) view?.goToPage(page + step);
}

export function noteLinkJump(session, page) {
  const label = labelAt(session.getState().labels, page);
  remember(session, { ...currentPlace(session), page, line: null, label });
}

export function jumpBack(session) {
  const { sitting } = session.getState();
  const { history } = sitting.getState();
  sitting.setState({ history: history.slice(0, -1) });
  show(session, history.at(-1));
}

/** Forgets the way back, which makes this the reader's place. */
export function stayHere(session) {
  session.getState().sitting.setState({ history: [] });
  session.setState({ visit: null });
  savePlace(session);
}
