import { toArabicDigits } from '../../src/utils/text/digits.js';
import { isNameless } from '../text/titles.js';

const LONGEST = { runningHead: 44, contentsTitle: 110 };
const CONTINUED = 'تتمة';

function shorten(title, length) {
  if (title.length <= length) return title;
  return `${title.slice(0, length).replace(/ \S*$/, '')}…`;
}

const listingsOn = (page) => page.paragraphs.flatMap((paragraph) => paragraph.listings);

/**
 * Heads each page with the latest title of any rank, or else the book's. A title of a higher rank
 * would often be stale, since transcriptions leave out many of those that end it.
 */
export function withRunningHeads(pages, bookTitle) {
  let latest;
  return pages.map((page) => {
    latest = listingsOn(page).findLast((listing) => !listing.isItem) ?? latest;
    const namesPage = latest && !latest.mayOverrun && !isNameless(latest.title);
    const head = {
      title: shorten(namesPage ? latest.title : bookTitle, LONGEST.runningHead),
      note: page.label && page.continued ? CONTINUED : '',
      number: toArabicDigits(page.label ?? ''),
    };
    return { ...page, head };
  });
}

/** Sources skip depths, so an entry's level counts only the shallower entries that it lies under. */
export function contentsOf(pages) {
  const depths = [];
  return pages.flatMap((page, at) =>
    listingsOn(page).map(({ title, depth, endsParent }) => {
      while (depths.at(-1) >= depth) depths.pop();
      if (endsParent) depths.pop();
      depths.push(depth);
      return { title: shorten(title, LONGEST.contentsTitle), page: at + 1, level: depths.length };
    }),
  );
}
