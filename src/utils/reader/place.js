// A page is a position in the file, from 1. A label is the number printed on it.

export const labelAt = (labels, page) => labels?.[page - 1] || null;

/**
 * The first file page of the printed page whose label `matches`, or null. Where the numbering
 * restarts, the one nearest to `nearPage` is meant.
 */
export function findPrintedPage(labels, matches, nearPage) {
  let nearest = null;
  let distance = Infinity;
  let firstPage = 1;
  labels.forEach((label, at) => {
    if (label !== labels[at - 1]) firstPage = at + 1;
    if (label && Math.abs(at + 1 - nearPage) < distance && matches(label)) {
      nearest = firstPage;
      distance = Math.abs(at + 1 - nearPage);
    }
  });
  return nearest;
}

/**
 * Where a saved `{ page, sha256, label }` lies in the file `{ sha256, labels }`, whose labels may
 * be missing. `fromEarlierFile` says that the file has changed and the printed page was not found,
 * so `page` is only the old position and may be past the end.
 */
export function followPlace(saved, { sha256, labels }) {
  const unmoved =
    saved.sha256 === sha256 || (saved.label && labelAt(labels, saved.page) === saved.label);
  const page = unmoved
    ? saved.page
    : findPrintedPage(labels ?? [], (label) => label === saved.label, saved.page);
  return { page: page ?? saved.page, fromEarlierFile: page === null };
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
