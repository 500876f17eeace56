import { byNumber } from '../../src/utils/library/catalog.js';
import { normalize } from '../../src/utils/text/normalize.js';

/** A larger number in a file's name is a year or a resolution. */
const HIGHEST_VOLUME = 200;

const collator = new Intl.Collator('en', { numeric: true });
const stemOf = (name) => normalize(name).replace(/\.pdf$/, '');
const numbersIn = (name) => (stemOf(name).match(/\d+/g) ?? []).map(Number);
/** "Vol_2", "vol 3" and "vol10" differ only in their numbers. */
const sortKey = (name) => (stemOf(name).match(/\p{L}+|\d+/gu) ?? []).join(' ');

/**
 * Orders file names as `{ name, number }`. Where a number tells all the names apart, it is the
 * volume's, so a set with gaps keeps its numbers. Otherwise they count from 1 in natural order.
 */
export function numberVolumes(names) {
  const sorted = names.toSorted().sort((a, b) => collator.compare(sortKey(a), sortKey(b)));
  const lists = sorted.map(numbersIn);
  const tellsApart = (numbers) =>
    new Set(numbers).size === names.length && numbers.every((number) => number <= HIGHEST_VOLUME);
  const numbers = lists[0].map((_, place) => lists.map((list) => list[place])).find(tellsApart);
  return sorted.map((name, at) => ({ name, number: numbers?.[at] ?? at + 1 })).sort(byNumber);
}
