// A saved place, whether a bookmark or a reading position, is `{ sha256, page, label, line? }`. A
// marked passage adds `passage`: `{ end, words, index }`, whose lines count in the index so named.
// While its file is gone, a place has a `wording` for its start and for any end. Until that is found,
// `soughtIn` names the indexes that lack it.
// A `file` is a downloaded volume: `{ volume, index }`, where the open index may be null.
import * as v from 'valibot';
import { findPrintedPages, followPlace, labelAt } from '../reader/place.js';
import { wholeNumber } from '../wholeNumber.js';
import { findWordings, placesOfWord, readWords, takeWording, WORDING } from './wording.js';

// An edition may change all that comes before a place. Far from home that is no excuse, since a
// work may tell one hadith again under another heading.
const convincesAtHome = ({ share, shareOnward }) => share >= 0.6 || shareOnward >= 0.85;
const convincesElsewhere = ({ share }) => share >= 0.75;

export const lineSchema = v.object({ block: wholeNumber(0, 1e9), offset: wholeNumber(0, 1e9) });

/** The most characters that a marked passage keeps of its words. */
export const MAX_PASSAGE_LENGTH = 2000;

export const passageSchema = v.object({
  end: v.object({ page: wholeNumber(1, 1e9), ...lineSchema.entries }),
  words: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PASSAGE_LENGTH)),
  index: v.pipe(v.string(), v.maxLength(64)),
});

export const wordingSchema = v.pipe(
  v.array(v.pipe(v.string(), v.regex(WORDING))),
  v.minLength(1),
  v.maxLength(2),
);

/** The fields that following keeps on a stored place. */
export const followingFields = {
  line: v.optional(lineSchema),
  wording: v.optional(wordingSchema),
  soughtIn: v.optional(v.array(v.string())),
};

export const indexNameOf = (volume) => volume.index?.sha256.slice(0, 12) ?? '';

/** Whether the place is known to be right in `volume`, down to the lines of its passage. */
export const isSettledIn = (volume, { sha256, soughtIn, passage }) =>
  sha256 === volume.sha256 && !soughtIn && (!passage || passage.index === indexNameOf(volume));

/** A place is looked for once in each index, and first in that of its `home`. */
export function isToSeekIn(volume, { wording, soughtIn = [] }, home) {
  const isTried = (each) => !each.index || soughtIn.includes(indexNameOf(each));
  return Boolean(wording) && !isTried(volume) && (volume === home || isTried(home));
}

const isAtFront = ({ page, line, passage }) =>
  page === 1 && !line?.block && !line?.offset && !passage;

/** The place with the wording that it has in `index`, unless there are no words round it. */
export async function withWording(place, index, paced) {
  // Title pages are alike in every volume, and the first page is the first in any edition.
  if (isAtFront(place)) return place;
  const start = await takeWording(index, paced, { page: place.page, ...place.line });
  const end = place.passage && (await takeWording(index, paced, place.passage.end, true));
  return start ? { ...place, wording: end ? [start, end] : [start] } : place;
}

/** A passage whose end was not found runs to the end of the block that it starts in. */
function endOf(words, start, end) {
  const { page, block } = placesOfWord(words, start.at).start;
  if (end?.at >= start.at) return placesOfWord(words, end.at).end;
  const { length } = words.blocks.find((each) => each.page === page && each.block === block);
  return { page, block, offset: length };
}

function settle({ wording, soughtIn, ...place }, { volume, index }, words, [start, end]) {
  const { page, ...line } = placesOfWord(words, start.at).start;
  const settled = {
    ...place,
    sha256: volume.sha256,
    page,
    line,
    label: labelAt(index.labels, page),
  };
  if (!place.passage) return settled;
  const passage = { ...place.passage, end: endOf(words, start, end), index: indexNameOf(volume) };
  return { ...settled, passage, wording };
}

/** Gives each of `places` as it lies in the file, or as undefined. */
async function seekIn(file, places, convinces, paced) {
  const words = await readWords(file.index, paced);
  const wanted = places.flatMap(({ wording, label }) => {
    const printed = label ? findPrintedPages(file.index.labels, label, 1) : [];
    const isPreferred = (page) => printed.some((start) => Math.abs(start - page) <= 3);
    return wording.map((each) => ({ wording: each, isPreferred }));
  });
  const matches = await findWordings(wanted, words, paced);
  const found = matches.map((match) => (match && convinces(match) ? match : undefined));
  return places.map((place) => {
    const ends = found.splice(0, place.wording.length);
    return ends[0] && settle(place, file, words, ends);
  });
}

function byPrintedPage(place, { volume, index }) {
  // Its wording comes first, also if the index has yet to arrive.
  if (place.sha256 === volume.sha256 || isToSeekIn(volume, place, volume)) return place;
  const { page, fromEarlierFile } = followPlace(place, { ...volume, labels: index?.labels });
  if (fromEarlierFile && !isAtFront(place)) return place;
  const { line, ...rest } = place;
  return { ...rest, page, sha256: volume.sha256 };
}

/**
 * Follows `places` of the volume `home` into its new file, or else into the nearest of its book's
 * `others` that has their words, or else to their printed pages. `openIndex(volumeId)` gives an
 * index or null. Resolves to where each now is, as `{ volumeId, place }`, and rejects if an index
 * is damaged.
 */
export async function followPlaces(places, { home, others, openIndex, paced }) {
  const results = places.map((place) => ({ volumeId: home.id, place }));
  const distanceOf = ({ number }) => Math.abs(number - home.number);
  for (const volume of [home, ...[...others].sort((a, b) => distanceOf(a) - distanceOf(b))]) {
    const seekers = results.filter(
      ({ place, isFound }) => !isFound && isToSeekIn(volume, place, home),
    );
    const index = seekers.length > 0 && (await openIndex(volume.id));
    if (!index) continue;
    const convinces = volume === home ? convincesAtHome : convincesElsewhere;
    const sought = seekers.map(({ place }) => place);
    (await seekIn({ volume, index }, sought, convinces, paced)).forEach((place, at) => {
      const soughtIn = [...(sought[at].soughtIn ?? []), indexNameOf(volume)];
      const missed = { place: { ...sought[at], soughtIn } };
      Object.assign(seekers[at], place ? { volumeId: volume.id, place, isFound: true } : missed);
    });
  }
  const isPrinted = results.some(({ place }) => place.label);
  const file = { volume: home, index: isPrinted ? await openIndex(home.id) : null };
  return results.map(({ volumeId, place, isFound }) => ({
    volumeId,
    place: isFound ? place : byPrintedPage(place, file),
  }));
}
