import { toArabicDigits } from '../../src/utils/text/digits.js';
import { isNameless } from '../text/titles.js';
import { STYLES } from './styles.js';

const LONGEST = { runningHead: 44, contentsTitle: 110 };
const CONTINUED = 'تتمة';

function shorten(title, length) {
  if (title.length <= length) return title;
  return `${title.slice(0, length).replace(/ \S*$/, '')}…`;
}

const listingsOn = (page) => page.paragraphs.flatMap((paragraph) => paragraph.listings);

const lastTitle = (paragraphs) => listingsOn({ paragraphs }).findLast(({ isItem }) => !isItem);

/** The titles at the top of a page, and the paragraph that they lead into. */
function openingOf({ paragraphs }) {
  const text = paragraphs.findIndex(({ kind }) => !STYLES[kind].keepWithNext);
  return text < 0 ? paragraphs : paragraphs.slice(0, text + 1);
}

/**
 * Heads each page with the title, of any rank, under which it opens, or else the book's. A title of a
 * higher rank would often be stale, since transcriptions leave out many of those that end it.
 */
export function withRunningHeads(pages, bookTitle) {
  let latest;
  return pages.map((page) => {
    const opening = lastTitle(openingOf(page)) ?? latest;
    latest = lastTitle(page.paragraphs) ?? latest;
    const namesPage = opening && !opening.mayOverrun && !isNameless(opening.title);
    const head = {
      title: shorten(namesPage ? opening.title : bookTitle, LONGEST.runningHead),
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
