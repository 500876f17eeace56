import { toLatinDigits } from '../../src/utils/text/digits.js';
import { blocksOf, joinedText, mapBlocks, mapSheets, sliceRuns } from './passages.js';
import { lettersOf } from './quranMatcher.js';
import { STAR, textOf } from './runs.js';

const MARKED = '﴿[^﴿﴾]*﴾';
/** Many tafsirs mark the Quran only as they mark any other quotation. */
const ENCLOSED = String.raw`\([^()﴿﴾]{1,2500}\)|«[^«»﴿﴾]{1,2500}»|"[^"﴿﴾]{1,2500}"`;
/** Words of the author, or an ellipsis, that stand for a part left out. */
const ELISION =
  /…|(?<!\p{L})(?:إلى قوله(?: تعالى)?|(?:إلى آخر )?(?:الآي(?:ة|ات)|السورة))(?!\p{L})/gu;
const NUMBERED_AYAH = /(?<=[()])([^()﴿﴾«»"]{8,})\(([٠-٩]+)(?=\))/g;
const BASMALA = /^\s*بسم الله الرحمن الرحيم/;

/** A shorter phrase could be anyone's, unless it carries on from a quotation just before it. */
const TELLING_LETTERS = 12;
const RECENT_QUOTATIONS = 6;
/** For each of its letters, a phrase may lie this many letters further on. */
const SKIP_PER_LETTER = 15;
const IN_DOUBT = /^"|^.[^و].$|^\P{L}*\p{L}\P{L}*[٠-٩]/u;
const MOST_AYAT_ELIDED = 20;

/** Where a quotation begins in the Quran. It has no place unless every part of it has one. */
export function placesOfQuotation(text, match) {
  const whole = match(text);
  if (whole.length > 0) return whole;
  const parts = text.replace(BASMALA, '').split(ELISION).filter(lettersOf).map(match);
  if (parts.length === 0 || parts.some((places) => places.length === 0)) return [];
  return parts[0].map((place) => {
    const { last } = parts.at(-1).find(({ start }) => start >= place.end) ?? place;
    return last.index - place.last.index <= MOST_AYAT_ELIDED ? { ...place, last } : place;
  });
}

/** A tafsir may give a run of ayat in no quotation marks, each followed by its number. */
function numberedAyat(text, match, changes) {
  return [...text.matchAll(NUMBERED_AYAH)].flatMap(({ 1: words, 2: number, index: start }) => {
    const end = start + words.length;
    const isAyah = match(words).some(({ last }) => last.ayah === Number(toLatinDigits(number)));
    const isFree = isAyah && !changes.some((other) => other.start < end && other.end > start);
    return isFree ? { start, end, style: 'quran' } : [];
  });
}

/** The stretches `{ start, end, style, mark }` of a text whose ink, or quotation mark, must change. */
function changesIn(text, match, isTafsir) {
  const changes = [];
  let recent = [];
  const carriesOn = ({ start, end }) =>
    recent.some((before) => start >= before && start - before <= (end - start) * SKIP_PER_LETTER);

  function placeOf(quoted) {
    const places = placesOfQuotation(quoted.slice(1, -1), match);
    const isTelling = quoted.startsWith('﴿') || lettersOf(quoted).length >= TELLING_LETTERS;
    if (isTelling) return places.find(carriesOn) ?? places[0];
    // Two straight marks may as well be the end of one quotation and the start of the next.
    // A lone letter or a number is more likely an abbreviation or a call to a footnote.
    return IN_DOUBT.test(quoted) ? undefined : places.find(carriesOn);
  }

  function reset(start, end, style, [opening, closing]) {
    changes.push(
      { start, end: start + 1, style, mark: opening },
      { start: start + 1, end: end - 1, style },
      { start: end - 1, end, style, mark: closing },
    );
  }

  const quotation = new RegExp(isTafsir ? `${MARKED}|${ENCLOSED}` : MARKED, 'g');
  for (let found; (found = quotation.exec(text));) {
    const { 0: quoted, index } = found;
    const isMarked = quoted.startsWith('﴿');
    const place = placeOf(quoted);
    if (place) {
      recent = [place.end, ...recent].slice(0, RECENT_QUOTATIONS);
      if (!isMarked) reset(index, index + quoted.length, 'quran', '﴿﴾');
      for (const gap of match(quoted).length > 0 ? [] : quoted.matchAll(ELISION)) {
        const start = index + gap.index;
        changes.push({ start, end: start + gap[0].length, style: 'plain' });
      }
    } else if (isMarked) reset(index, index + quoted.length, 'plain', '«»');
    else quotation.lastIndex = index + 1;
  }
  if (isTafsir) changes.push(...numberedAyat(text, match, changes));
  return changes.sort((a, b) => a.start - b.start);
}

/** Makes the part of a change that lies in the `runs` that start at `offset`. */
function changed(runs, { start, end, style, mark }, offset) {
  const inked = (run) =>
    run.style === 'ornament' ? run : { ...run, style, text: mark ?? run.text };
  return [
    ...sliceRuns(runs, 0, start - offset),
    ...sliceRuns(runs, start - offset, end - offset).map(inked),
    ...sliceRuns(runs, end - offset),
  ];
}

/** Straight marks that did not pair up were left with spaces inside them. */
const closedUp = (runs) =>
  runs.map((run, at) => {
    const text = runs[at - 1]?.text === '﴿' ? run.text.trimStart() : run.text;
    return { ...run, text: runs[at + 1]?.text === '﴾' ? text.trimEnd() : text };
  });

/** A contents row holds a copy of its title, which may be cut short inside a quotation. */
const resetTitle = (title, match) =>
  title.replace(/﴿([^﴿﴾]*)(﴾?)/g, (quoted, words, closing) =>
    placesOfQuotation(words, match).length > 0 ? quoted : `«${words}${closing && '»'}`,
  );

/** A star between two ayat can pass for the one between the halves of a line of verse. */
function withAyatAsProse(blocks, match) {
  const joined = [];
  for (const block of blocks) {
    const opening = joined.at(-1);
    const isCouplet = block.kind === 'verseClosing' && opening?.kind === 'verseOpening';
    const seam = isCouplet && [
      ...textOf(opening).split(' ').slice(-2),
      ...textOf(block).split(' ', 2),
    ];
    const partsAyat = seam && match(seam.join(' ')).some(({ first, last }) => first !== last);
    if (partsAyat || (isCouplet && /﴿[^﴾]*$/.test(textOf(opening)))) {
      const runs = [...opening.runs, { style: 'ornament', text: ` ${STAR} ` }, ...block.runs];
      joined.splice(-1, 1, { ...opening, kind: 'paragraph', runs });
    } else joined.push(block);
  }
  return joined;
}

/**
 * Sets as Quran only what `match` finds in it. Whatever else the source marks so becomes an
 * ordinary quotation, and a tafsir's ordinary quotations become Quran where they are.
 */
export function withTrueQuran(volumes, { category }, match) {
  const asProse = mapSheets(volumes, (blocks) => withAyatAsProse(blocks, match));
  const changes = changesIn(joinedText(blocksOf(asProse)), match, category === 'tafseer');
  let next = 0;
  return mapBlocks(asProse, (block, _, { start, end }) => {
    while (changes[next]?.end <= start) next++;
    let { runs } = block;
    for (let at = next; changes[at]?.start < end; at++) runs = changed(runs, changes[at], start);
    const listings = block.listings?.map((row) => ({
      ...row,
      title: resetTitle(row.title, match),
    }));
    return { ...block, runs: closedUp(runs), ...(listings && { listings }) };
  });
}
