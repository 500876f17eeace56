/** The position of the last of the rising `items` that is at most `value`, or -1. */
export function lastUpTo(items, value) {
  let low = -1;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (items[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
