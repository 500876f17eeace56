import { PDFDocument } from '@cantoo/pdf-lib';
import { readsRightToLeft } from '../../src/utils/reader/direction.js';
import { toArabicDigits } from '../../src/utils/text/digits.js';
import { opensChapter } from '../text/plainVolumes.js';
import { textOf } from '../text/runs.js';
import { drawPages } from './draw.js';
import { frontMatter } from './frontMatter.js';
import { contentsOf, withRunningHeads } from './headings.js';
import { linesOf } from './lines.js';
import { addNavigation } from './navigation.js';
import { heightOf, pageHeightFor, paginate } from './paginate.js';
import { PAGE } from './styles.js';

const LONGEST_CHAPTER_TITLE = 70;
/** The share of the title page's empty paper that lies above its text. */
const ABOVE_TITLE = 0.35;

/** A short title of the top rank opens a chapter, in larger type over an ornament. */
function promote(block) {
  const isShortTitle = block.kind === 'heading' && textOf(block).length <= LONGEST_CHAPTER_TITLE;
  return isShortTitle && opensChapter(block) ? { ...block, kind: 'chapter' } : block;
}

const withLines = ({ label, blocks }) => ({
  label,
  lines: blocks.flatMap((block) => linesOf(promote(block))),
});

/** The part of each run that lies between two offsets of its block's text. */
function runsBetween(runs, start, end) {
  const parts = [];
  let offset = 0;
  for (const { style, text } of runs) {
    if (offset >= end) break;
    const part = text.slice(Math.max(0, start - offset), end - offset);
    if (part) parts.push({ style, text: part });
    offset += text.length;
  }
  return parts;
}

/** The blocks, whole or in part, that a page's lines show. Only a first part is listed or anchored. */
function paragraphsOf(lines) {
  const parts = [];
  for (const line of lines) {
    if (line.opensBlock || parts.length === 0) parts.push({ first: line });
    parts.at(-1).end = line.end;
  }
  return parts.map(({ first: { block, start, opensBlock }, end }) => ({
    kind: block.kind,
    runs: runsBetween(block.runs, start, end),
    continues: !opensBlock || Boolean(block.continues),
    listings: (opensBlock && block.listings) || [],
    ...(opensBlock && block.anchors && { anchors: block.anchors }),
  }));
}

const pagesOf = (sheets, height) =>
  sheets
    .flatMap((sheet) => paginate(sheet, height))
    .map((page) => ({ ...page, paragraphs: paragraphsOf(page.lines) }));

function frontPages(sheets, height) {
  const [title, ...others] = pagesOf(sheets.map(withLines), height);
  const empty = height - PAGE.top - PAGE.bottom - heightOf(title.lines);
  return [{ ...title, drop: empty * ABOVE_TITLE }, ...others];
}

/**
 * Typesets one volume `{ number, sheets }` of a work. Resolves to its `pdf`, the `content` of its
 * index, and `halfEmpty`: how many pages are less than half full, as `{ all, tails }`.
 */
export async function typesetVolume(work, volume, volumeCount) {
  const sheets = volume.sheets.map(withLines);
  const height = pageHeightFor(sheets);
  const body = withRunningHeads(pagesOf(sheets, height), work.titleArabic);
  const pages = [...frontPages(frontMatter(work, volume, volumeCount), height), ...body];
  const content = {
    labels: pages.map((page) => page.label),
    contents: contentsOf(pages),
    pages: pages.map(({ paragraphs }) => paragraphs.map(({ listings, ...block }) => block)),
  };

  const document = await PDFDocument.create({ updateMetadata: false });
  drawPages(document, pages, height);
  const part = volumeCount > 1 ? ` - المجلد ${toArabicDigits(volume.number)}` : '';
  addNavigation(document, {
    ...content,
    title: work.titleArabic + part,
    author: work.authorArabic ?? work.author,
    rtl: readsRightToLeft(work),
  });

  const sparse = body.filter((page) => page.fill < 0.5);
  return {
    pdf: await document.save({ objectsPerTick: Infinity }),
    content,
    halfEmpty: { all: sparse.length, tails: sparse.filter((page) => page.isTail).length },
  };
}
