import { seriesOf } from '../../utils/reader/anchors';
import { nearestLabel } from '../../utils/reader/place';
import { findTypedPrintedPages, parseLabel } from '../../utils/reader/typedPage';
import { parseWholeNumber } from '../../utils/text/digits';
import { numberedBook } from '../references';
import { jumpTo, jumpToPage, jumpToReference, refuse } from './jumps';
import { loadIndex, mayHaveLabels, wholeBookOf } from './session';

/** A counting is 'page', 'printed', or this before the name of a series of numbers. */
const NUMBER = 'number:';

/** The series that a counting names, '' for the main one, or undefined if it counts pages. */
export const seriesCounted = (counting) =>
  counting.startsWith(NUMBER) ? counting.slice(NUMBER.length) : undefined;

/** What the page field can count in the open volume of `book`, in the order of its switch. */
export const countingsOf = (book, hasLabels) => [
  'page',
  ...(hasLabels ? ['printed'] : []),
  ...seriesOf(numberedBook(book)).map((series) => NUMBER + series),
];

/** The reader's choice lapses in a volume that cannot be counted so. */
export const countingAmong = (countings, chosen) => (countings.includes(chosen) ? chosen : 'page');

function jumpToPrinted(session, typed) {
  const { labels, page } = session.getState();
  const [first, twin] = findTypedPrintedPages(typed, labels, page);
  if (first) {
    jumpTo(session, { page: first });
    return { twin };
  }
  const label = parseLabel(typed);
  const values = { label, first: labels.find(Boolean), last: labels.findLast(Boolean) };
  return refuse(session, {
    key: 'reader.noSuchPrinted',
    values,
    nearest: nearestLabel(labels, label),
  });
}

/**
 * Jumps to what was typed in the page field, or sets the field's error and resolves to false.
 * Where a second page is printed with the same number, it resolves to that as `{ twin }`.
 */
export async function jumpToTyped(session, typed) {
  const { sitting, indexStatus } = session.getState();
  const chosen = sitting.getState().counting;
  if (chosen === 'printed' && indexStatus === 'pending') await loadIndex(session);
  const countings = countingsOf(wholeBookOf(session), mayHaveLabels(session.getState()));
  const counting = countingAmong(countings, chosen);
  if (counting === 'page') return jumpToPage(session, { page: typed });
  if (counting === 'printed') return jumpToPrinted(session, typed);
  const series = seriesCounted(counting) || undefined;
  return jumpToReference(session, { hadith: parseWholeNumber(typed), series });
}
