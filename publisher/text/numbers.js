import { toLatinDigits } from '../../src/utils/text/digits.js';
import { blocksOf, mapBlocks, withAnchors } from './passages.js';
import { textOf } from './runs.js';

// A work opts in with `numbering`, since many count again in each chapter or volume:
// - `position`: which of a pair such as "305 / 6" runs through the work (0, or -1 for the second);
// - `kinds`: the kinds of block that carry the numbers, if not entries alone;
// - `undashed`: no dash follows a number inside a paragraph;
// - `fromVolume`: the volumes before this one are not numbered;
// - `countsHeadings`: the headings that open with these words spell out their numbers.

const LEADING_NUMBER = /^[([]?[٠-٩]+[)\]]?(?: ?\/ ?[٠-٩]+)?/;
const OPENS_DIVISION = /^\P{L}*(?:باب|كتاب|أبواب|المجلس)(?!\p{L})/u;
const BRACKETED = /^[٠-٩]+ \([^()]*\)$/;
/** "12 - ", "12 / 3 - ", or a number that follows the end of a sentence. */
const RUN_IN_NUMBER =
  /(?<=^| )(?<number>[٠-٩]+(?: ?\/ ?[٠-٩]+)?)(?<dash> ?[-،] | )(?=\P{L}{0,3}\p{L})/gu;
/** Transcriptions skip a few numbers, but one that is far from both neighbours is a slip. */
const LARGEST_STEP = 5;

export const numberAnchor = (number, series) => ({
  type: 'number',
  from: number,
  to: number,
  label: String(number),
  ...(series && { series }),
});

const valueOf = (written, { position = 0 }) =>
  Number(toLatinDigits(written).match(/\d+/g).at(position));

function openingNumber(block, numbering) {
  const text = textOf(block);
  const { kinds = ['entry'] } = numbering;
  const isTitle = OPENS_DIVISION.test(text) || (block.kind === 'entry' && BRACKETED.test(text));
  const written = kinds.includes(block.kind) && !isTitle && LEADING_NUMBER.exec(text)?.[0];
  return written ? valueOf(written, numbering) : null;
}

/** The longest run of candidates `{ number }` that rises, with the earlier of two equal ones. */
function risingChain(candidates) {
  const ends = [];
  for (const candidate of candidates) {
    const length = ends.findLastIndex((end) => end.number < candidate.number) + 1;
    if (ends[length]?.number === candidate.number) continue;
    ends[length] = { ...candidate, previous: ends[length - 1] };
  }
  const chain = [];
  for (let link = ends.at(-1); link; link = link.previous) chain.push(link);
  return chain.reverse();
}

/** The blocks that open with the work's running number, as `{ at, number }`. */
function numberedPlaces(blocks, numbering) {
  if (numbering.countsHeadings) {
    const counts = (block) =>
      block.kind === 'heading' && textOf(block).startsWith(numbering.countsHeadings);
    return blocks
      .flatMap((block, at) => (counts(block) ? at : []))
      .map((at, before) => ({ at, number: before + 1 }));
  }
  const numbers = blocks.map((block) => openingNumber(block, numbering));
  const chain = risingChain(numbers.flatMap((number, at) => (number ? { at, number } : [])));
  return chain.filter(({ at, number }, link) => {
    const before = chain[link - 1]?.number ?? 0;
    const after = chain[link + 1];
    // In 7, 9, 9, 10 the first 9 may be a misprinted 8.
    const isInDoubt = before < number - 1 && numbers.slice(at + 1, after?.at).includes(number);
    return (
      !isInDoubt && Math.min(number - before, (after?.number ?? Infinity) - number) <= LARGEST_STEP
    );
  });
}

/** Cuts a block before each number that `accepts`, in reading order, and opens an entry there. */
export function cutAtNumbers(block, accepts) {
  const parts = [{ ...block, runs: [] }];
  for (const run of block.runs) {
    let start = 0;
    const keep = (text) => text && parts.at(-1).runs.push({ ...run, text });
    for (const match of run.style === 'plain' ? run.text.matchAll(RUN_IN_NUMBER) : []) {
      const rest = run.text.slice(match.index + match[0].length);
      if (OPENS_DIVISION.test(rest) || !accepts(match.groups, run.text.slice(0, match.index)))
        continue;
      keep(run.text.slice(start, match.index).replace(/ ?(?:\[\] )?$/, ''));
      const number = { style: 'ornament', text: `${match.groups.number} ` };
      parts.push({ kind: 'entry', runs: [number], listings: [] });
      start = match.index + match[0].length;
    }
    keep(run.text.slice(start));
  }
  if (parts.length === 1) return [block];
  // What stood before the first number may be only a star or the call to a footnote.
  const [lead, first, ...others] = parts;
  if (/\p{L}/u.test(textOf(lead))) return parts;
  return [{ ...lead, ...first, listings: lead.listings }, ...others];
}

/** An entry that the transcriber ran on gets its own paragraph, if its number is the one awaited. */
function separateEntries(volumes, numbering) {
  const places = numberedPlaces(blocksOf(volumes), numbering);
  let [latest, next] = [0, 0];
  return mapBlocks(volumes, (block, at) => {
    if (places[next]?.at === at) latest = places[next++].number;
    if (!['paragraph', 'entry'].includes(block.kind)) return block;
    return cutAtNumbers(block, ({ number: written, dash }) => {
      const number = valueOf(written, numbering);
      const isMarked = dash.includes('-') || written.includes('/') || numbering.undashed;
      const isAwaited =
        number > latest && number <= latest + LARGEST_STEP && number < places[next]?.number;
      if (isMarked && isAwaited) latest = number;
      return isMarked && isAwaited;
    });
  });
}

/** Anchors the running numbers of a work that has `numbering`. It changes no word. */
export function withNumbers(volumes, { numbering }) {
  if (!numbering) return volumes;
  const isNumbered = (volume) => volume.number >= (numbering.fromVolume ?? 1);
  const separated = separateEntries(volumes.filter(isNumbered), numbering);
  const places = numberedPlaces(blocksOf(separated), numbering);
  const numbers = new Map(places.map(({ at, number }) => [at, [numberAnchor(number)]]));
  return [
    ...volumes.filter((volume) => !isNumbered(volume)),
    ...mapBlocks(separated, (block, at) => withAnchors(block, numbers.get(at) ?? [])),
  ];
}
