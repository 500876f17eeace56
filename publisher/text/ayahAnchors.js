import { toLatinDigits } from '../../src/utils/text/digits.js';
import { normalize } from '../../src/utils/text/normalize.js';
import { blocksOf, joinedText, mapBlocks, sliceRuns, withAnchors } from './passages.js';
import { placesOfQuotation } from './quranQuotations.js';
import { textOf } from './runs.js';

const QURAN = /﴿([^﴿﴾]*)﴾/g;
const sizeOf = ({ start, end }) => end - start;

/** Takes at most one `{ from, to, weight }` of each group: the heaviest choice that never goes back. */
function heaviestInOrder(groups) {
  const size = groups.flat().reduce((last, { to }) => Math.max(last, to), 0) + 2;
  // A Fenwick tree of the best selection that ends at or before each position.
  const tree = new Array(size);
  const heavier = (a, b) => (!a || b?.total > a.total ? b : a);
  function bestUpTo(position) {
    let best;
    for (let at = position + 1; at > 0; at -= at & -at) best = heavier(best, tree[at]);
    return best;
  }
  for (const group of groups) {
    const links = group.map((item) => {
      const before = bestUpTo(item.from);
      return { item, before, total: item.weight + (before?.total ?? 0) };
    });
    for (const link of links) {
      for (let at = link.item.to + 1; at < size; at += at & -at) tree[at] = heavier(tree[at], link);
    }
  }
  const chosen = [];
  for (let link = bestUpTo(size - 2); link; link = link.before) chosen.push(link.item);
  return chosen.reverse();
}

const anchorOf = ({ first, last }) => ({
  type: 'ayah',
  surah: first.surah,
  from: first.ayah,
  to: last.surah === first.surah ? last.ayah : first.ayah,
});

/** Every quotation as `{ at, places, lead }`, where `lead` is what precedes it in its block. */
function quotationsIn(blocks, match) {
  const text = joinedText(blocks);
  return [...text.matchAll(QURAN)].map(({ 1: words, index }) => ({
    at: index,
    places: placesOfQuotation(words, match),
    lead: text.slice(text.lastIndexOf('\n', index) + 1, index),
  }));
}

/** So few words before a quotation are on the screen with it, and announce it. */
const LONGEST_LEAD = 50;
/** A formula may hold a chain of narrators. */
const LONGEST_FORMULA = 250;
/** What stands before such a formula belongs to the ayah before. */
const OWN_SENTENCE = /(?<=[.؟!)\]] )قوله (?:تعالى|عز وجل):? $/;
const MOST_PLACES = 40;
/** A long quotation from elsewhere must not outweigh the short ones that it would displace. */
const HEAVIEST = 30;
const LEAST_EVIDENCE = 10;
const FARTHEST_NEIGHBOUR = 3;

/** A running commentary goes through the Quran word by word, and what is out of step is cited. */
function runningAnchors(quotations) {
  const chain = heaviestInOrder(
    quotations.map(({ places }, order) =>
      (places.length > MOST_PLACES ? [] : places).map((place) => ({
        order,
        place,
        from: place.start,
        to: place.end,
        weight: Math.min(sizeOf(place), HEAVIEST),
      })),
    ),
  );

  /** The ayah may open with words that are too common to have been placed by themselves. */
  function openingOf({ order, place }, previous) {
    const { first, start } = place;
    const before = quotations[order - 1]?.places.findLast(
      (other) => other.first === first && other.end <= start,
    );
    const isFree = order - 1 > (previous?.order ?? -1);
    return before && isFree ? openingOf({ order: order - 1, place: before }, previous) : order;
  }

  const found = [];
  chain.forEach((link, at) => {
    const { first, last } = link.place;
    const previous = chain[at - 1];
    if (previous?.place.last === last) return;
    let evidence = 0;
    let after = at;
    for (; after === at || chain[after]?.place.last === last; after++) {
      evidence += sizeOf(chain[after].place);
    }
    const gaps = [
      first.index - previous?.place.last.index,
      chain[after]?.place.first.index - last.index,
    ];
    const isHemmedIn = gaps.every((gap) => gap <= 1);
    const isNear = (gap) => gap <= FARTHEST_NEIGHBOUR;
    const opening = quotations[openingOf(link, previous)];
    // At the edge of a stretch that is passed over, a quotation in mid-sentence may be in passing.
    const isInStep = opening.lead.length <= LONGEST_LEAD ? gaps.some(isNear) : gaps.every(isNear);
    if (!isHemmedIn && !(isInStep && evidence >= LEAST_EVIDENCE)) return;
    const anchor = anchorOf(link.place);
    if (previous?.place.last === first && last.surah === first.surah) anchor.from++;
    found.push({ at: breakBefore(opening), anchor });
  });
  return found;
}

/** A word or two that a quotation takes from the next ayah do not treat it. */
function announcedAnchor(quotation, place) {
  const anchor = anchorOf(place);
  const isGlancing = place.end > place.last.start && place.end - place.last.start < LEAST_EVIDENCE;
  if (anchor.to > anchor.from && isGlancing) anchor.to--;
  const ownSentence = OWN_SENTENCE.exec(quotation.lead)?.[0];
  const at = ownSentence
    ? quotation.at - ownSentence.length
    : breakBefore(quotation, LONGEST_FORMULA);
  return { at, anchor };
}

/** A tafsir of chosen ayat announces each with a formula, and goes through them in order. */
function announcedAnchors(announced) {
  const chain = heaviestInOrder(
    announced.map((quotation) => {
      const { index } = quotation.places[0].first;
      return [{ quotation, from: index, to: index, weight: 1 }];
    }),
  );
  return chain
    .filter(({ from }, at) => from !== chain[at - 1]?.from)
    .map(({ quotation }) => announcedAnchor(quotation, quotation.places[0]));
}

/** The ayat that `البقرة: (١٩ - ٢٠)` or `[٢: ١٩-٢٠]` names, if the Quran has the surah. */
function titledAyat(title, surahNumbers) {
  const [, name = '', from, to = from] = /^\[?([^:]+): \(?(\d+)(?:[- ]+(\d+))?/.exec(title) ?? [];
  const surah = surahNumbers.get(normalize(name));
  return surah && { surah, from: Number(from), to: Number(to) };
}

/** Each title `{ at, named, quoted }`. Titles with no text between them share what follows. */
function titlesIn(blocks, quotations, surahNumbers) {
  const titles = [];
  let [at, next, quoted, hasText] = [0, 0, [], false];
  for (const block of blocks) {
    const text = textOf(block);
    const isTitle = block.kind === 'ayahTitle';
    if (isTitle && hasText) quoted = [];
    const named = isTitle && titledAyat(toLatinDigits(text), surahNumbers);
    if (named) titles.push({ at, named, quoted, isStacked: !hasText });
    hasText = !isTitle;
    at += text.length + 1;
    while (quotations[next]?.at < at) quoted.push(quotations[next++]);
  }
  return titles;
}

/**
 * Titles were added by programs, so only the ayat that are also quoted under them are anchored. A
 * title that is out of order may be on a refrain, and needs a quotation that has no other place.
 */
function titledAnchors(blocks, quotations, surahs) {
  const surahNumbers = new Map(
    surahs.flatMap(({ nameArabic, number }) => [
      [normalize(nameArabic), number],
      [String(number), number],
    ]),
  );
  const titles = titlesIn(blocks, quotations, surahNumbers);
  const keyOf = (surah, ayah) => surah * 300 + ayah;
  const inOrder = new Set(
    heaviestInOrder(
      titles.map((title) => {
        const from = keyOf(title.named.surah, Math.min(title.named.from, 299));
        return [{ title, from, to: from + 1, weight: 1 }];
      }),
    ).map(({ title }) => title),
  );

  const anchored = new Set();
  return titles.flatMap((title) => {
    const { surah, from, to } = title.named;
    const isNamed = ({ first, last }) =>
      first.surah === surah && first.ayah <= to && last.ayah >= from;
    return title.quoted.flatMap((quotation, order) => {
      const place = quotation.places.find(isNamed);
      const isSure = quotation.places.length === 1;
      if (!place || !(isSure || inOrder.has(title))) return [];
      const anchor = anchorOf(place);
      Object.assign(anchor, { from: Math.max(anchor.from, from), to: Math.min(anchor.to, to) });
      while (anchored.has(keyOf(surah, anchor.from))) anchor.from++;
      const opensTitle = anchor.from === from && (order === 0 || !title.isStacked);
      const isTelling = opensTitle || isSure || sizeOf(place) >= LEAST_EVIDENCE;
      if (anchor.from > anchor.to || !isTelling) return [];
      for (let ayah = anchor.from; ayah <= anchor.to; ayah++) anchored.add(keyOf(surah, ayah));
      return { at: opensTitle ? title.at : breakBefore(quotation), anchor };
    });
  });
}

/** Where a paragraph must open for a quotation to be at its head, with the words that announce it. */
function breakBefore({ at, lead }, longestLead = LONGEST_LEAD) {
  const sinceQuotation = lead.slice(lead.lastIndexOf('﴾') + 1);
  if (sinceQuotation === lead && lead.length <= longestLead) return at - lead.length;
  const sentence = /[.؟] ([^.؟]*)$/.exec(sinceQuotation)?.[1];
  if (sentence?.length <= longestLead) return at - sentence.length;
  return at - /(?<!\S)(?:(?:إلى |و)?قوله(?: تعالى)?:? |\S*)$/.exec(sinceQuotation)[0].length;
}

/** Opens a paragraph at each anchor, so that a jump to an ayah shows no other in its place. */
function placeAnchors(volumes, found) {
  let next = 0;
  return mapBlocks(volumes, (block, _, { start, end }) => {
    const parts = [{ ...block, from: 0 }];
    for (; found[next]?.at < end; next++) {
      const from = found[next].at - start;
      if (from > parts.at(-1).from) parts.push({ kind: 'paragraph', listings: [], from });
      parts.push(withAnchors(parts.pop(), [found[next].anchor]));
    }
    return parts.map(({ from, ...part }, at) => {
      const to =
        parts[at + 1] &&
        textOf(block)
          .slice(0, parts[at + 1].from)
          .trimEnd().length;
      return { ...part, runs: sliceRuns(block.runs, from, to) };
    });
  });
}

/** A surah's title heads its pages if all the ayat up to the next title are of one surah. */
function withSureSurahs(volumes) {
  const surahsUnder = new Map();
  let surahs = new Set();
  for (const { listings = [], anchors = [] } of blocksOf(volumes)) {
    for (const row of listings) surahsUnder.set(row, (surahs = new Set()));
    for (const { surah } of anchors) surahs.add(surah);
  }
  const assured = (row) =>
    /^(?:تفسير )?سورة /.test(row.title) && surahsUnder.get(row).size === 1
      ? { ...row, mayOverrun: false }
      : row;
  return mapBlocks(volumes, (block) => ({ ...block, listings: block.listings?.map(assured) }));
}

/** Adds to a tafsir an `ayah` anchor wherever it begins to treat one. See `markup.ayat`. */
export function withAyahAnchors(
  volumes,
  { markup: { ayat, announcedBy } = {} },
  { surahs, match },
) {
  if (!ayat) return volumes;
  const blocks = blocksOf(volumes);
  const quotations = quotationsIn(blocks, match);
  const formula = new RegExp(`(?:${announcedBy})[-:،\\s]*$`, 'u');
  const announced = () =>
    quotations.filter(({ lead, places }) => places.length === 1 && formula.test(lead));
  const found = {
    titled: () => titledAnchors(blocks, quotations, surahs),
    running: () => runningAnchors(quotations),
    announced: () => announcedAnchors(announced()),
    topical: () => announced().map((opening) => announcedAnchor(opening, opening.places[0])),
  }
    [ayat]()
    .sort((a, b) => a.at - b.at);
  const anchored = placeAnchors(volumes, found);
  return ayat === 'running' ? withSureSurahs(anchored) : anchored;
}
