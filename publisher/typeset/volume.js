import { readsRightToLeft } from '../../src/utils/reader/direction.js';
import { opensChapter } from '../text/plainVolumes.js';
import { textOf, toArabicDigits } from '../text/runs.js';
import { drawPages } from './draw.js';
import { frontMatter } from './frontMatter.js';
import { addNavigation } from './navigation.js';
import { pageText, paragraphsOf } from './pageContent.js';
import { linesOf, pageHeightFor, paginate } from './paginate.js';

const LONGEST = { runningHead: 44, contentsTitle: 110, chapterTitle: 70 };
const CONTINUED = 'تتمة';

function shorten(title, length) {
  if (title.length <= length) return title;
  return `${title.slice(0, length).replace(/ \S*$/, '')}…`;
}

/** A short title of the top rank opens a chapter, in larger type over an ornament. */
function promote(block) {
  const isShortTitle = block.kind === 'heading' && textOf(block).length <= LONGEST.chapterTitle;
  return isShortTitle && opensChapter(block) ? { ...block, kind: 'chapter' } : block;
}

const withLines = ({ label, blocks }) => ({ label, lines: linesOf(blocks.map(promote)) });

const pagesOf = (sheets, height) =>
  sheets
    .flatMap((sheet) => paginate(sheet, height))
    .map(({ lines, ...page }) => ({ ...page, paragraphs: paragraphsOf(lines) }));

// Guessed titles have gaps, so the last one may name a chapter that is long over.
const markedListings = (page) =>
  page.paragraphs.flatMap((paragraph) => paragraph.listings).filter((listing) => !listing.isGuess);

/** Heads each page with the latest title of the volume's top rank. */
function withRunningHeads(pages, bookTitle) {
  const topDepth = Math.min(...new Set(pages.flatMap(markedListings).map(({ depth }) => depth)));
  let chapter = bookTitle;
  return pages.map((page) => {
    chapter = markedListings(page).findLast(({ depth }) => depth === topDepth)?.title ?? chapter;
    const head = {
      title: shorten(chapter, LONGEST.runningHead),
      note: page.label && page.continued ? CONTINUED : '',
      number: toArabicDigits(page.label ?? ''),
    };
    return { ...page, head };
  });
}

/** Sources skip depths, so an entry's level counts only the shallower entries that it lies under. */
function contentsOf(pages) {
  const depths = [];
  return pages.flatMap(({ paragraphs }, at) =>
    paragraphs
      .flatMap((paragraph) => paragraph.listings)
      .map(({ title, depth }) => {
        while (depths.at(-1) >= depth) depths.pop();
        depths.push(depth);
        return { title: shorten(title, LONGEST.contentsTitle), page: at + 1, level: depths.length };
      }),
  );
}

/** Typesets one volume `{ number, sheets }` of a work, and resolves to `{ pdf, index }`. */
export async function typesetVolume(work, volume, volumeCount) {
  const sheets = volume.sheets.map(withLines);
  const height = pageHeightFor(sheets);
  const pages = [
    ...pagesOf(frontMatter(work, volume, volumeCount).map(withLines), height),
    ...withRunningHeads(pagesOf(sheets, height), work.titleArabic),
  ];
  const index = {
    version: 1,
    labels: pages.map((page) => page.label),
    contents: contentsOf(pages),
    pages: pages.map(pageText),
  };
  const part = volumeCount > 1 ? ` - المجلد ${toArabicDigits(volume.number)}` : '';
  const facts = {
    title: work.titleArabic + part,
    author: work.authorArabic ?? work.author,
    rtl: readsRightToLeft(work),
  };
  return { index, pdf: await addNavigation(drawPages(pages, height), { ...facts, index }) };
}
