const LONGEST_HEMISTICH = 70;
/** In the hadith collections a star parts the chain of narrators from the text. */
const NOT_VERSE = /[٠-٩:]|حدثن|أخبرن|قال$/;

const fitsVerse = (text) => /\p{L}/u.test(text) && text.length <= LONGEST_HEMISTICH;

const couplet = ([opening, closing]) => [
  { kind: 'verseOpening', text: opening },
  { kind: 'verseClosing', text: closing },
];

/** Some editions put each line of verse in parentheses. */
const unwrap = (text) => text.replace(/^\(([^()]*)\)$/, '$1');

/** The lines of a paragraph with `%` in it: `a % b`, or `prose % a % b % % c % d % prose`. */
export function markedVerse(text, prose) {
  const parts = unwrap(text)
    .split('%')
    .map((part) => part.trim());
  if (parts.length === 2) {
    return parts.every(fitsVerse) ? couplet(parts) : [prose(parts.join(' ٭ '))];
  }
  const isEnclosed = (at) => at > 0 && at < parts.length - 1;
  let opens = true;
  return parts.map((part, at) => {
    const isVerse = isEnclosed(at) && fitsVerse(part);
    const kind = opens ? 'verseOpening' : 'verseClosing';
    opens = !isVerse || !opens;
    return isVerse ? { kind, text: part } : prose(part);
  });
}

/** A star or an ellipsis has other uses, so it makes verse only between two even halves. */
export function unmarkedVerse(text) {
  const halves = unwrap(text)
    .split(/[٭…]/)
    .map((half) => half.trim());
  if (halves.length !== 2 || !halves.every(fitsVerse) || NOT_VERSE.test(halves[0])) return null;
  const [shorter, longer] = halves.map((half) => half.length).sort((a, b) => a - b);
  return shorter >= 10 && longer <= shorter * 1.7 ? couplet(halves) : null;
}

// Some transcriptions run a poem on as prose: a star parts the halves of each line, and nothing
// parts the lines. A line is known to end by its rhyme, and by halves of about one length.

const LENGTH_TOLERANCE = 0.35;
const SHORTEST_HEMISTICH = 10;
const BEFORE_POEM = /:$|^(?:[وف]?(?:يقول|قال|قالت|أنشد)|شعرا?|أيضا|وله)$/;
const AFTER_POEM = /^\(?(?:[وف]?قالت?|وله|ثم)(?!\p{L})/u;

const OPEN_QUOTATION = /(?:[(«\ue000]|: ")[^)»"\ue001]*$/;
const REACH = 60;

const lengthOf = (words) => words.join(' ').length;
const misfit = (words, length) => Math.abs(lengthOf(words) - length) / length;

/** The last consonant of a word, and its alif if it ends in one. A long u or i may be unwritten. */
const rhymeOf = (word) =>
  word
    .replace(/\P{L}/gu, '')
    .replace(/(?:وا|[وي])$/, '')
    .replace(/[أؤئ]/g, 'ء')
    .replace(/ة$/, 'ه')
    .replace(/ى$/, 'ا')
    .match(/.?ا?$/)[0];

/** Of the ways to cut `words` in two, the one that `accepts` whose `half` is nearest to `length`. */
function nearestCut(words, length, half, accepts) {
  let best;
  for (let cut = 0; cut <= words.length; cut++) {
    const taken = half === 'first' ? words.slice(0, cut) : words.slice(words.length - cut);
    const rest = half === 'first' ? words.slice(cut) : words.slice(0, words.length - cut);
    if (lengthOf(taken) > length * (1 + LENGTH_TOLERANCE)) break;
    const error = misfit(taken, length);
    if (error <= LENGTH_TOLERANCE && !(best?.error <= error) && accepts(taken, rest)) {
      best = { taken, rest, error };
    }
  }
  return best;
}

/** The halves that follow the star before `stretches[at]`, for as long as they keep one rhyme. */
function rhymingHalves(stretches, at, rhyme) {
  const rhymes = (words) => rhymeOf(words.at(-1)) === rhyme;
  const length = lengthOf(stretches[at]) / 2;
  const halves = [];
  for (let next = at; next < stretches.length; next++) {
    const words = stretches[next];
    const goesOn = next + 1 < stretches.length && misfit(words, length * 2) <= LENGTH_TOLERANCE;
    const middle =
      goesOn &&
      nearestCut(words, lengthOf(words) / 2, 'first', (half, rest) => {
        return rhymes(half) && !rest.some((word) => word.endsWith(':'));
      });
    const cut = middle || nearestCut(words, length, 'first', rhymes);
    if (!cut) break;
    halves.push(cut);
    if (!middle) break;
  }
  return halves;
}

/** A poem of one line has no rhyme to go by, so the words around it must show where it is. */
function loneLine(before, after) {
  const opening = before.slice(before.findLastIndex((word) => word.endsWith(':')) + 1);
  const length = lengthOf(opening);
  if (length < SHORTEST_HEMISTICH || length > LONGEST_HEMISTICH) return [];
  const ends = (half, rest) =>
    !/[:()"]/.test([...opening, ...half].join(' ')) && (!rest.length || AFTER_POEM.test(rest[0]));
  return [nearestCut(after, length, 'first', ends) ?? []].flat();
}

/** The cuts `{ taken, rest }` after each star of the poem whose first star precedes `stretches[at]`. */
function poemAt(stretches, at) {
  const length = lengthOf(stretches[at]) / 2;
  const mayRhyme = length >= SHORTEST_HEMISTICH && length <= LONGEST_HEMISTICH;
  const errorOf = (cuts) => cuts.reduce((sum, cut) => sum + cut.error, 0);
  const [longest] = [...new Set(mayRhyme ? stretches[at].map(rhymeOf) : [])]
    .map((rhyme) => rhymingHalves(stretches, at, rhyme))
    .sort((a, b) => b.length - a.length || errorOf(a) - errorOf(b));
  return longest?.length > 1 ? longest : loneLine(stretches[at - 1], stretches[at]);
}

/** The lines of a paragraph that may hold poems run on as prose. */
export function runInVerse(text, prose) {
  const stretches = text.split('٭').map((stretch) => stretch.split(' ').filter(Boolean));
  const lines = [];
  let pending = [];
  const endProse = (words) => {
    const joined = [...pending, ...words].join(' ');
    if (joined) lines.push(lines.length ? { kind: 'paragraph', text: joined } : prose(joined));
    pending = [];
  };
  for (let at = 1; at < stretches.length; at++) {
    const before = stretches[at - 1];
    // Stars also part the ayat of a quotation.
    const isQuoting = OPEN_QUOTATION.test([...pending, ...before].slice(-REACH).join(' '));
    const cuts = isQuoting ? [] : poemAt(stretches, at);
    if (cuts.length === 0) {
      pending.push(...before, '٭');
      continue;
    }
    const opens = (half, rest) =>
      !/[:٠-٩]/.test(half.join(' ')) && (rest.length === 0 || BEFORE_POEM.test(rest.at(-1)));
    const first = nearestCut(before, lengthOf(cuts[0].taken), 'last', opens);
    // Where nothing shows at which word the poem starts, its first line stays in the prose.
    endProse(first ? first.rest : [...before, '٭', ...cuts[0].taken]);
    cuts.forEach(({ taken }, line) => {
      const opening = line === 0 ? first?.taken : cuts[line - 1].rest;
      if (opening) lines.push(...couplet([opening.join(' '), taken.join(' ')]));
    });
    at += cuts.length - 1;
    stretches[at] = cuts.at(-1).rest;
  }
  if (lines.length === 0) return [prose(text)];
  endProse(stretches.at(-1));
  return lines;
}
