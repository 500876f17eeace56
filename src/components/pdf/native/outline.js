/**
 * Flattens react-native-pdf's outline tree into `{ title, page, level }` entries. The tree arrives
 * as a string when the library could not parse it, and an entry with no page is out of range.
 */
export function flattenOutline(tree, pageCount, level = 1) {
  if (!Array.isArray(tree)) return [];
  return tree.flatMap(({ title, pageIdx, children }) => {
    const entry = { title: title?.trim(), page: Number(pageIdx) + 1, level };
    const usable = entry.title && entry.page >= 1 && entry.page <= pageCount;
    return usable
      ? [entry, ...flattenOutline(children, pageCount, level + 1)]
      : flattenOutline(children, pageCount, level);
  });
}
