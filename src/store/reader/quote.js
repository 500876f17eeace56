// The session's `quote` is a page's `{ page, passages, locator }`, or else `{ passage, range,
// locator }` (see utils/quote), where the locator is of that range.
import { paced } from '../../services/pace';
import { indexNameOf, MAX_PASSAGE_LENGTH, withWording } from '../../utils/bookmarks/following';
import { spansOf } from '../../utils/bookmarks/listing';
import { locatorOf, locatorOfPage } from '../../utils/quote/citation';
import { endsOf, openingOf, passageAt, passagesOn, rangeOf } from '../../utils/quote/passage';
import { labelAt } from '../../utils/reader/place';
import { addBookmark, marksIn, removeBookmarks } from '../bookmarks';
import { editNote } from '../noteEditor';
import { say } from '../settings';
import { showToast } from '../toast';
import { closeOverlay, loadIndex } from './session';

/** Shows the quote that `read` makes of the session's state, once that has its index. */
async function show(session, read) {
  try {
    if (session.getState().indexStatus === 'pending') await loadIndex(session);
    const quote = await read(session.getState());
    if (quote) session.setState({ overlay: 'quote', quote, pageError: null });
  } catch {
    closeOverlay(session);
    showToast(say('quote.unreadable'));
  }
}

/** Offers the passages of the page being read, and its own citation. */
export const quotePage = (session) =>
  show(session, async (source) => {
    const { index, hasText, page } = source;
    const passages = hasText ? passagesOn(await index.blocksOf(page)) : [];
    return { page, passages, locator: await locatorOfPage(source, page, passages) };
  });

async function quoteOf(source, passage, range) {
  const locator = await locatorOf(source, { ...endsOf(passage, range), number: passage.number });
  return { passage, range, locator };
}

/** The marks that lie within a passage, as `{ mark, range }`. */
const marksOn = ({ stored: { volume } }, passage) =>
  spansOf(marksIn(volume.id), volume).flatMap(({ mark, ...span }) => {
    const range = rangeOf(passage, span);
    return range ? { mark, range } : [];
  });

/** Quotes the passage round a `{ page, block }`, or the words that are marked in that paragraph. */
export const quoteBlock = (session, block) =>
  show(session, async (source) => {
    const passage = await passageAt(source.index, block);
    if (!passage) return null;
    const { from, to } = passage.paragraph;
    const marked = marksOn(source, passage).find(({ range }) => range.from < to && range.to > from);
    return quoteOf(source, passage, marked?.range ?? passage.range);
  });

export const quoteRange = (session, range) =>
  show(session, (source) => quoteOf(source, source.quote.passage, range));

/** The marks of exactly the words that are being quoted. */
export function quotedMarks(state) {
  const { passage, range } = state.quote;
  return marksOn(state, passage)
    .filter((each) => each.range.from === range.from && each.range.to === range.to)
    .map(({ mark }) => mark);
}

/** Saves the quoted words as a bookmark that holds them, or removes the one that does. */
export async function toggleQuoteMark(session) {
  const state = session.getState();
  const { stored, index, labels, quote } = state;
  const { book, volume } = stored;
  const marks = quotedMarks(state);
  closeOverlay(session);
  if (marks.length > 0) return removeBookmarks(volume.id, marks);

  const { passage, range } = quote;
  const { start, end } = endsOf(passage, range);
  const { page, ...line } = start;
  const words = openingOf(passage.text.slice(range.from, range.to), MAX_PASSAGE_LENGTH);
  const place = { page, line, passage: { end, words, index: indexNameOf(volume) } };
  // Its lines count in this index, which can be replaced with no notice while the PDF stays.
  const worded = await withWording(place, index, paced).catch(() => place);
  const { id } = addBookmark({ book, volume, label: labelAt(labels, page), ...worded });
  const onPress = () => editNote(volume.id, id);
  return showToast(say('quote.marked'), { label: say('bookmarks.addNote'), onPress });
}
