// A page is a position in the file, from 1. A label is the number printed on it.

export const labelAt = (labels, page) => labels?.[page - 1] || null;

/** A line is `{ block, offset }` on its page. None is the page's top. */
export const isSameLine = (a, b) =>
  (a?.block ?? 0) === (b?.block ?? 0) && (a?.offset ?? 0) === (b?.offset ?? 0);

/** The file pages where the printed page `label` begins: several if the numbering restarts, nearest first. */
export function findPrintedPages(labels, label, nearPage) {
  const wanted = label.toLowerCase();
  const pages = [];
  labels.forEach((printed, at) => {
    if (printed !== labels[at - 1] && printed?.toLowerCase() === wanted) pages.push(at + 1);
  });
  return pages.sort((a, b) => Math.abs(a - nearPage) - Math.abs(b - nearPage));
}

/** The `{ page, label }` whose printed number is nearest to `label`, if that is a number. */
export function nearestLabel(labels, label) {
  let nearest;
  let least = Infinity;
  labels.forEach((printed, at) => {
    const distance = /^\d+$/.test(label) && printed ? Math.abs(printed - label) : NaN;
    if (distance < least) [nearest, least] = [{ page: at + 1, label: printed }, distance];
  });
  return nearest;
}

/**
 * Where a saved `{ page, sha256, label }` lies in the file `{ sha256, labels, pageCount }`, whose
 * labels may be missing. `fromEarlierFile` says that the file has changed and the printed page was
 * not found, so `page` is only the old position, or the last page if that is past the end.
 */
export function followPlace({ page, sha256, label }, file) {
  if (sha256 === file.sha256 || (label && labelAt(file.labels, page) === label)) {
    return { page, fromEarlierFile: false };
  }
  const [found] = label && file.labels ? findPrintedPages(file.labels, label, page) : [];
  return { page: found ?? Math.min(page, file.pageCount || page), fromEarlierFile: !found };
}

/** The labels of a file in which `page` is printed `printed` and no number is skipped. */
export const countedLabels = ({ page, printed }, pageCount) =>
  Array.from({ length: pageCount }, (_, at) => {
    const number = printed + at + 1 - page;
    return number >= 1 ? String(number) : null;
  });

/** The entry of `contents` that `page` falls under, or null. An outline need not be in order. */
export function chapterAt(contents, page) {
  let chapter = null;
  for (const entry of contents) {
    if (entry.page <= page && entry.page >= (chapter?.page ?? 1)) chapter = entry;
  }
  return chapter;
}
