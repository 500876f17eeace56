import { readsRightToLeft } from '../../src/utils/reader/direction.js';
import { toArabicDigits } from '../../src/utils/text/digits.js';
import { opensChapter } from '../text/plainVolumes.js';
import { textOf } from '../text/runs.js';
import { drawPages } from './draw.js';
import { frontMatter } from './frontMatter.js';
import { contentsOf, withRunningHeads } from './headings.js';
import { addNavigation } from './navigation.js';
import { pageText, paragraphsOf } from './pageContent.js';
import { linesOf, pageHeightFor, paginate } from './paginate.js';

const LONGEST_CHAPTER_TITLE = 70;

/** A short title of the top rank opens a chapter, in larger type over an ornament. */
function promote(block) {
  const isShortTitle = block.kind === 'heading' && textOf(block).length <= LONGEST_CHAPTER_TITLE;
  return isShortTitle && opensChapter(block) ? { ...block, kind: 'chapter' } : block;
}

const withLines = ({ label, blocks }) => ({ label, lines: linesOf(blocks.map(promote)) });

const pagesOf = (sheets, height) =>
  sheets
    .flatMap((sheet) => paginate(sheet, height))
    .map(({ lines, ...page }) => ({ ...page, paragraphs: paragraphsOf(lines) }));

/** Typesets one volume `{ number, sheets }` of a work, and resolves to `{ pdf, index }`. */
export async function typesetVolume(work, volume, volumeCount) {
  const sheets = volume.sheets.map(withLines);
  const height = work.pageHeights?.[volume.number] ?? pageHeightFor(sheets);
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
