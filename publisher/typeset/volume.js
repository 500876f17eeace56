import { textOf, toArabicDigits } from '../text/runs.js';
import { frontMatter } from './frontMatter.js';
import { addNavigation } from './navigation.js';
import { pageHeightFor } from './pageSize.js';
import { paginate } from './paginate.js';

const LONGEST = { runningHead: 44, contentsTitle: 110, chapterTitle: 70 };

function shorten(title, length) {
  if (title.length <= length) return title;
  return `${title.slice(0, length).replace(/ \S*$/, '')}…`;
}

const chapterOf = (block) => block.listings?.find((listing) => listing.depth === 1);
const isChapterTitle = (block) =>
  block.kind === 'heading' && chapterOf(block) && textOf(block).length <= LONGEST.chapterTitle;

/** Gives each sheet its running head, and sets short titles of the top rank as chapter openings. */
function dress(sheets, bookTitle) {
  let head = bookTitle;
  return sheets.map(({ label, blocks }) => {
    head = blocks.map(chapterOf).findLast(Boolean)?.title ?? head;
    return {
      label,
      head: shorten(head, LONGEST.runningHead),
      folio: label ? toArabicDigits(label) : '',
      blocks: blocks.map((block) =>
        isChapterTitle(block) ? { ...block, kind: 'chapter' } : block,
      ),
    };
  });
}

/** Sources skip depths, so an entry's level counts only the shallower entries that it lies under. */
function contentsOf(pages) {
  const depths = [];
  return pages.flatMap(({ blocks }, at) =>
    blocks
      .flatMap((block) => block.listings ?? [])
      .map(({ title, depth }) => {
        while (depths.at(-1) >= depth) depths.pop();
        depths.push(depth);
        return { title: shorten(title, LONGEST.contentsTitle), page: at + 1, level: depths.length };
      }),
  );
}

/** Typesets one volume `{ number, sheets }` of a work, and resolves to `{ pdf, index }`. */
export async function typesetVolume(work, volume, volumeCount) {
  const sheets = dress(volume.sheets, work.titleArabic);
  const { pdf, pages } = paginate(
    [...frontMatter(work, volume, volumeCount), ...sheets],
    pageHeightFor(sheets),
  );
  const index = {
    version: 1,
    labels: pages.map((page) => page.sheet.label),
    contents: contentsOf(pages),
    pages: pages.map((page) => page.text),
  };
  const part = volumeCount > 1 ? ` - الجزء ${toArabicDigits(volume.number)}` : '';
  const facts = { title: work.titleArabic + part, author: work.authorArabic ?? work.author };
  return { index, pdf: await addNavigation(pdf, { ...facts, index }) };
}
