import { NAMED_SERIES, numberAnchorOf } from '../reader/anchors.js';
import { ancestorsOf, blockOfTitle } from '../reader/contentsTree.js';
import { chapterAt, labelAt } from '../reader/place.js';
import { wordsOf } from '../text/normalize.js';
import { blockText } from '../volumeIndex/blocks.js';
import { isTitle, passageAt } from './passage.js';

/** Maps the entries of the contents that begin on `page` to their blocks, which are in their order. */
async function headingsOn({ index, contents }, page) {
  const blocks = await index.blocksOf(page);
  const titles = blocks.flatMap((each, block) =>
    isTitle(each) && !each.continues ? { ...each, block } : [],
  );
  const entries = contents.filter((entry) => entry.page === page);
  if (titles.length === entries.length) return new Map(entries.map((e, at) => [e, titles[at]]));
  const headings = new Map();
  let next = 0;
  for (const entry of entries) {
    const found = blockOfTitle(blocks.slice(next), entry.title);
    const block = next + (found ?? 0);
    headings.set(entry, { ...(found !== undefined && blocks[block]), block });
    if (found !== undefined) next = block + 1;
  }
  return headings;
}

/**
 * The contents lend a nameless chapter the words that follow it, which are no part of its title, and
 * may list a numbered entry, which has none.
 */
async function titleOf(source, entry) {
  const heading = (await headingsOn(source, entry.page)).get(entry);
  if (!isTitle(heading) && numberAnchorOf(heading)) return null;
  const own = isTitle(heading) && blockText(heading);
  return own && wordsOf(own).length < wordsOf(entry.title).length ? own : entry.title;
}

/** The entry of the contents that a block falls under, or null. */
export async function chapterOfBlock(source, { page, block }) {
  const last = chapterAt(source.contents, page);
  if (last?.page !== page) return last;
  const begun = [...(await headingsOn(source, page))].filter(([, at]) => at.block <= block);
  return begun.at(-1)?.[0] ?? chapterAt(source.contents, page - 1);
}

/** The titles that a block falls under, outermost first. */
async function chaptersAt(source, place) {
  const { contents } = source;
  const at = contents.indexOf(await chapterOfBlock(source, place));
  const entries = at < 0 ? [] : [...ancestorsOf(contents, at).reverse(), at];
  const titles = await Promise.all(entries.map((each) => titleOf(source, contents[each])));
  return titles.filter(Boolean);
}

/**
 * Where the stretch from the place `start` to `end` is cited from: `{ number, pages, chapters,
 * filePages }`. Printed pages come first. Without them a text is cited by its chapters and `number`,
 * and only a scan, or a text with neither, by its pages in the file. `source` is the volume's
 * `{ index, labels, contents }`, whose index may be null.
 */
export async function locatorOf(source, { start, end = start, number }) {
  const ends = (nameOf) => [...new Set([start.page, end.page].map(nameOf))].filter(Boolean);
  const pages = ends((page) => labelAt(source.labels, page));
  if (pages.length > 0) return { number, pages };
  const isNamed = source.index?.hasText && (number || source.contents.length > 0);
  if (!isNamed) return { filePages: ends(Number) };
  return { number, chapters: number?.series ? [] : await chaptersAt(source, start) };
}

/** Cites a page that has these `passages`. With no printed number, that is by all that it holds. */
export async function locatorOfPage(source, page, passages) {
  if (passages.length === 0 || labelAt(source.labels, page)) {
    return locatorOf(source, { start: { page, block: 0 } });
  }
  const locators = [];
  for (const { block } of passages) {
    const { number } = await passageAt(source.index, { page, block });
    locators.push(await locatorOf(source, { start: { page, block }, number }));
  }
  const [first] = locators;
  const isShared = (title, depth) => locators.every(({ chapters }) => chapters?.[depth] === title);
  const numbers = locators.flatMap(({ number }) => number ?? []);
  const labels = numbers
    .filter(({ series }) => series === numbers[0].series)
    .map(({ label }) => label);
  const label = [...new Set([labels[0], labels.at(-1)])].join('–');
  const shared = first.chapters?.filter(isShared);
  // A page on which one kitab ends and another begins, with no number, is cited by the first.
  const chapters = shared?.length > 0 || numbers[0] ? shared : first.chapters;
  return { ...first, chapters, number: numbers[0] && { ...numbers[0], label } };
}

/** `names` are the book's `{ author, title }` as they are to be shown, and `t` looks up a string. */
export function citationOf(t, { book, volume, names }, locator) {
  const { number, pages, filePages, chapters } = locator;
  const span = (key, [page, last] = []) => page && t(last ? `${key}s` : key, { page, last });
  // A text with no printed pages and no edition is divided into volumes only by its publisher here.
  const hasVolumes = (!chapters || book.edition) && (book.volumes.length > 1 || volume.number > 1);
  return [
    names.author,
    names.title,
    book.edition,
    hasVolumes && t('quote.cite.volume', volume),
    span('quote.cite.page', pages),
    span('quote.cite.filePage', filePages),
    ...(chapters ?? []),
    number && numberName(t, number),
  ]
    .filter(Boolean)
    .join(t('quote.cite.separator'));
}

function numberName(t, { series, label }) {
  if (NAMED_SERIES.includes(series)) return t(`quote.cite.${series}`, { label });
  return series ? `${series} ${label}` : t('quote.cite.number', { label });
}
