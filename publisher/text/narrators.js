import { cutAtNumbers } from './numbers.js';
import { mapBlocks, withAnchors } from './passages.js';
import { textOf } from './runs.js';

const setOf = (words) => new Set(words.split(' '));
const SON_OF = setOf('بن ابن بنت ابنة');
const FATHER_OF = setOf('أبو ابو أبي أبى ابي ابى أبا أم ام');
/** The first halves of names such as Abd Allah. */
const COMPOUNDS = setOf('عبد عبيد هبة فضل سعد عطاء نعمة ذو ذي');
const HONORIFICS = setOf(
  'الشيخ الشيخة شيخي شيخى السيد السيدة الشريف القاضي القاضى الفقيه الامام الإمام الأمير الامير الاجل الأجل الأديب الاديب الصالح الثقة الجليل العالم الفاضل السعيد المفيد الواعظ الحافظ الزاهد الرئيس ابنه اخوه أخوه ولده',
);
/** Words with which an entry or a title goes on, or opens, when it names nobody. */
const NOT_NAMES = setOf(
  'باب الباب كتاب فصل ذكر أصحاب اصحاب بسم من ومن ما في فى عن وعن قال وقال روى وروى روي له هو وهو كان وكان حدثنا حدثني أخبرنا سمع ثم رجل رجال رجلان امرأة أبيه أبوه أخيه اخيه اخوة إخوة ابناه الشيخان السيدان التي الذي تسمية الجزء آخر',
);

/** Spelling aids such as "- with a damma -", which interrupt a name. */
const ASIDES = [
  / - [^-]{1,120} -/g,
  /،? ب(?:ضم|فتح|كسر|التصغير|التشديد|التخفيف|الضم|الفتح|الكسر|الواو|موحد|مهمل|معجم|المهمل|المعجم)(?:(?! عن | من | روى )[^:.]){0,90}?(?= ا?بن )/g,
];
/** Numbers, the letters that say which collections cite him, a caliph's title, and "and". */
const BEFORE_NAME = /^(?:\P{L}|\p{L}(?!\p{L})|أمير المؤمنين )*(?:و(?=ال\p{L}{3}|أب[وي] ))?/u;
const LONGEST_OPENING = 400;
const TITLE_LEAD = /^(?:ما (?:روي|روى) )?(?:في|فى) /;

const wordsOf = (text) =>
  ASIDES.reduce((left, aside) => left.replace(aside, ''), text.slice(0, LONGEST_OPENING))
    .replace(BEFORE_NAME, '')
    .replace(/[[\]{}"«»]/g, '')
    .match(/[\p{L}\p{M}]+|[^\s\p{L}\p{M}]/gu) ?? [];

const isName = (word = '') => /^\p{L}{2}/u.test(word) && !NOT_NAMES.has(word);

/** Where one person's name that starts at `at` ends: "Zurara", "Abd Allah", "Abu Abd Allah". */
function endOfName(words, at) {
  if (!isName(words[at])) return at;
  if (FATHER_OF.has(words[at]) && !SON_OF.has(words[at + 1])) {
    return Math.max(at + 1, endOfName(words, at + 1));
  }
  const isCompound = COMPOUNDS.has(words[at]) && /^ال/.test(words[at + 1] ?? '');
  return at + (isCompound || words[at + 1] === 'الدين' ? 2 : 1);
}

/** Where the fathers and the attributions (al-Kufi) that follow a name end. */
function endOfLineage(words, at) {
  if (SON_OF.has(words[at]) && isName(words[at + 1])) {
    return endOfLineage(words, endOfName(words, at + 1));
  }
  return isName(words[at]) && /^ال\p{L}+[يى]ة?$/u.test(words[at])
    ? endOfLineage(words, at + 1)
    : at;
}

/** The name that `words` open with, and the words after it. A title or a kunya before it is left. */
function readName(words) {
  if (HONORIFICS.has(words[0]) && isName(words[1]) && !SON_OF.has(words[1])) {
    return readName(words.slice(1));
  }
  const first = SON_OF.has(words[0]) ? 0 : endOfName(words, 0);
  const following = words.slice(first);
  const namesFather = SON_OF.has(following[endOfName(following, 0)]);
  const isByname = words[1] === 'الدين' || (FATHER_OF.has(words[0]) && namesFather);
  if (isByname && isName(following[0]) && !SON_OF.has(following[0])) return readName(following);
  const end = endOfLineage(words, first);
  return { name: words.slice(0, end).join(' '), rest: words.slice(end) };
}

/** A title such as "On A son of B and Abu C" may treat several people, or a sect. */
function namesInTitle(words) {
  const { name, rest } = readName(words);
  const others = /^و\p{L}/u.test(rest[0] ?? '')
    ? namesInTitle([rest[0].slice(1), ...rest.slice(1)])
    : [];
  if (!name || /^ال\p{L}+$/u.test(name)) return [];
  return [name, ...others.filter((other) => other.includes(' '))];
}

function namesIn(block, { markup = {} }) {
  const text = textOf(block);
  if (markup.narratorsInHeadings) {
    const title = text.replace(/^\P{L}+/u, '').replace(TITLE_LEAD, '');
    return block.kind === 'heading' ? namesInTitle(wordsOf(title)) : [];
  }
  // A number in parentheses opens a footnote.
  if (block.kind !== 'entry' || text.startsWith('(')) return [];
  return [readName(wordsOf(text)).name].filter(Boolean);
}

/** Anchors each entry of a work of rijal by the name that it opens with. */
export function withNarrators(volumes, work) {
  if (work.category !== 'rijal') return volumes;
  // Empty brackets are what is left of an entry's running number, also in mid-paragraph.
  const separated = mapBlocks(volumes, (block) =>
    cutAtNumbers(block, (_, before) => before.endsWith('[] ')),
  );
  return mapBlocks(separated, (block) =>
    withAnchors(
      block,
      namesIn(block, work).map((name) => ({ type: 'narrator', name })),
    ),
  );
}
