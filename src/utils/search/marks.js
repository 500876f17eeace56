// Finds a query again in the text of one page, to show where it stands.
import { wordsOf } from '../text/normalize.js';
import { blockText, pageText } from '../volumeIndex/blocks.js';
import { forEachWord } from '../volumeIndex/words.js';
import { ENTRY, kindOf, KINDS, NEAR } from './hits.js';
import { createBoard, findNear, findPhrase, finish } from './match.js';

/** Characters of a vowelled word and its punctuation, at most. */
const LONG_WORD = 24;
/** Characters that a snippet shows round its marks, and the most that it shows of those. */
const SNIPPET = { before: 40, after: 65, marked: 220 };
const HEADINGS = ['chapter', 'heading'];

function sourceOf(text) {
  const spans = [];
  const positionsOf = new Map();
  forEachWord(text, (spellings, start, end) => {
    for (const word of spellings) {
      if (!positionsOf.has(word)) positionsOf.set(word, []);
      positionsOf.get(word).push(spans.length);
    }
    spans.push({ start, end });
  });
  const list = ` ${[...positionsOf.keys()].join(' ')} `;
  function groupsOf({ needles, fitOf }) {
    const words = new Set();
    for (const needle of needles) {
      for (let at = list.indexOf(needle); at >= 0; at = list.indexOf(needle, at + 1)) {
        words.add(list.slice(list.lastIndexOf(' ', at) + 1, list.indexOf(' ', at + 1)));
      }
    }
    return [...words]
      .map((word) => ({ fit: fitOf(word), size: 1, positions: () => positionsOf.get(word) }))
      .filter(({ fit }) => fit);
  }
  const board = createBoard();
  board.fit(spans.length);
  function* load(terms) {
    return terms.map(groupsOf);
  }
  return { spans, groupsOf, load, board };
}

/** The centre of a near match, and the nearest form of each other word. */
function nearSpans(centre, { near }, { spans, groupsOf }) {
  const distance = (position) => Math.abs(position - centre);
  const nearest = (term) =>
    groupsOf(term)
      .flatMap(({ positions }) => positions())
      .reduce((best, position) => (distance(position) < distance(best) ? position : best));
  return [centre, ...near.slice(1).map(nearest)].sort((a, b) => a - b).map((at) => spans[at]);
}

/** Every match in `text` as `{ kind, at, spans }`, where `at` is the character that places it. */
export function matchesIn(text, query) {
  const source = sourceOf(text);
  const { spans } = source;
  const matches = query.phrases.flatMap((phrase) =>
    finish(findPhrase(phrase, source)).map((match) => ({ ...match, kind: kindOf(phrase, match) })),
  );
  const phrases = matches.flatMap(({ kind, starts, length }) =>
    Array.from(starts, (first) => ({
      kind,
      at: spans[first].start,
      spans: [{ start: spans[first].start, end: spans[first + length - 1].end }],
    })),
  );
  const centres = finish(findNear(query, source, matches));
  const near = Array.from(centres, (centre) => ({
    kind: NEAR,
    at: spans[centre].start,
    get spans() {
      return nearSpans(centre, query, source);
    },
  }));
  return [...phrases, ...near].sort((a, b) => a.kind - b.kind || a.at - b.at);
}

/** A page's text, from `start` to `end`, between as much of its neighbours as a match can reach. */
export function inContext(page, { before, after }, { reach }) {
  const length = (reach + 8) * LONG_WORD;
  const head = before.length > length ? before.slice(-length).replace(/^\S*/, '') : before;
  const tail = after.length > length ? after.slice(0, length).replace(/\s\S*$/, '') : after;
  const start = head.length + 1;
  return { text: `${head}\n${page}\n${tail}`, start, end: start + page.length };
}

function matchPage(blocks, query, { before = [], after = [] } = {}) {
  const texts = blocks.map(blockText);
  const neighbours = { before: pageText(before), after: pageText(after) };
  const { text, start, end } = inContext(texts.join('\n'), neighbours, query);
  let next = start;
  const places = texts.map(({ length }) => {
    next += length + 1;
    return { start: next - length - 1, end: next - 1 };
  });
  const matches = matchesIn(text, query);
  const own = matches.filter(({ at }) => at >= start && at < end);
  return { text, end, places, matches, own };
}

/** In order, with those that overlap or have only a space between them made one. */
function merged(spans) {
  const result = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && start <= last.end + 1) last.end = Math.max(last.end, end);
    else result.push({ start, end });
  }
  return result;
}

/**
 * The ranges `{ block, start, end }` to mark in a page's `blocks`, in order: whole words, because
 * Arabic letters can fail to join across a change of style. `neighbours` has the blocks of the
 * pages `before` and `after`, for phrases that cross. Near matches show only where no better does.
 */
export function marksIn(blocks, query, neighbours) {
  const { places, matches, own } = matchPage(blocks, query, neighbours);
  const shown = own[0]?.kind < NEAR ? matches.filter(({ kind }) => kind < NEAR) : matches;
  const spans = merged(shown.flatMap((match) => match.spans));
  return places.flatMap((place, block) =>
    spans
      .filter(({ start, end }) => start < place.end && end > place.start)
      .map(({ start, end }) => ({
        block,
        start: Math.max(start, place.start) - place.start,
        end: Math.min(end, place.end) - place.start,
      })),
  );
}

const oneLine = (text) => text.replace(/\s+/g, ' ');

/** The words round `spans`. It goes outside `bounds` only to follow them. */
function snippetOf(whole, bounds, marks) {
  const opening = Math.min(bounds.start, marks[0].start);
  const text = whole.slice(opening, Math.max(bounds.end, marks.at(-1).end));
  const spans = marks.map(({ start, end }) => ({ start: start - opening, end: end - opening }));
  const first = spans[0].start;
  const last = Math.min(spans.at(-1).end, first + SNIPPET.marked);
  const wordEnd = (at) => at + text.slice(at).search(/\s|$/);
  const from = first > SNIPPET.before ? Math.min(first, wordEnd(first - SNIPPET.before)) : 0;
  const to = wordEnd(Math.min(text.length, last + SNIPPET.after));
  const parts = [];
  let at = from;
  for (const { start, end } of spans.filter((span) => span.start < to)) {
    parts.push({ text: oneLine(text.slice(at, start)), isMatch: false });
    at = Math.min(end, to);
    parts.push({ text: oneLine(text.slice(start, at)), isMatch: true });
  }
  const more = text.slice(to).trim() ? '…' : '';
  parts.push({ text: oneLine(text.slice(at, to)).trimEnd() + more, isMatch: false });
  parts[0].text = (text.slice(0, from).trim() ? '…' : '') + parts[0].text.trimStart();
  return parts.filter((part) => part.text);
}

const firstWordOf = (text) => wordsOf(text)[0];

/**
 * A hit's place on its page and its wording: `{ block, offset, parts: [{ text, isMatch }] }`.
 * `kind` is the hit's.
 */
export function passageOf(blocks, query, { kind, ...neighbours }) {
  const { text, end, places, own } = matchPage(blocks, query, neighbours);
  const blockAt = (at) =>
    Math.max(
      0,
      places.findIndex((place) => at < place.end),
    );
  function opensName({ at, spans }) {
    const name = blocks[blockAt(at)].anchors?.find(({ type }) => type === 'narrator')?.name;
    return name && firstWordOf(name) === firstWordOf(text.slice(at, spans[0].end));
  }
  // A heading often quotes the hadith under it, which is the one to cite.
  const isInText = (match) => !HEADINGS.includes(blocks[blockAt(match.at)].kind);
  const best = own.filter((match) => match.kind === own[0].kind);
  const match = best.find(kind === KINDS[ENTRY - 1] ? opensName : isInText) ?? best[0];
  // A phrase that runs over more than the next page shows the end of its own.
  const at = match?.at ?? end;
  const block = blockAt(match ? at : at - 1);
  const start = places[block]?.start ?? at;
  const spans = merged(match?.spans ?? [{ start: at, end: at }]);
  return { block, offset: at - start, parts: snippetOf(text, { start, end }, spans) };
}
