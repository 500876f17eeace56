// Finds a quotation in the Quran, whether it is spelt in the Uthmani or in the ordinary way. The
// Quran is rewritten as one sign a letter, and each sign says which letters may stand for it.

/** A sign that is not listed is a consonant, and stands for itself. */
const SIGNS = {
  ' ': { letters: '', optional: true },
  ا: { letters: 'ا' },
  A: { letters: 'اي' }, // A final alif, which one spelling or the other writes as a ya.
  a: { letters: 'اي', optional: true }, // A small or silent alif.
  e: { letters: 'اء', optional: true }, // A joining alif, or a hamza that a madda can stand for.
  ء: { letters: 'ءاوي' }, // A hamza, on any seat.
  h: { letters: 'ءاوي', optional: true },
  W: { letters: 'وا' }, // The waw of الصلوة.
  w: { letters: 'و', optional: true },
  n: { letters: 'ن', optional: true }, // أن لا is also written ألا, and من ما as مما.
  y: { letters: 'ي', optional: true },
  ت: { letters: 'تة' },
  ة: { letters: 'ةه' },
  ه: { letters: 'هة' },
  S: { letters: 'صس' },
};

const UTHMANI = [
  [/و\u0670/g, 'W'],
  [/(?<=(?:^| )(?:[وف]\u064e)?[أإعم][\u064e\u0650])(?=[لم][\u064e\u0650]?\u0651)/g, 'n'],
  [/[\u064b-\u0653\u06d6-\u06db\u06dd\u06de\u06e1\u06e2\u06e9-\u06ed\u0640]/g, ''],
  [/ص[\u06dc\u06e3]|(?<=بم)ص(?=يطر)/g, 'S'],
  [/ا[\u06df\u06e0]/g, 'a'],
  [/و\u06df|\u06e5/g, 'w'],
  [/[يى]\u06df|[\u06e6\u06e7]/g, 'y'],
  [/\u06e8/g, 'n'],
  [/(?:ى\u0670|ا)(?= )/g, 'A'],
  [/ى?\u0670/g, 'a'],
  [/ى/g, 'ي'],
  [/(?<=(?:^| )[وف]?)[أإ]/g, 'ا'],
  [/[أإؤئ]/g, 'ء'],
  [/[\u0654\u0655]/g, 'h'],
  [/ٱ|ء(?=[اAa])|(?<=[وف])(?=سhل)|(?<= ل)(?=تخذت)|(?<= )(?=لhيكة)/g, 'e'],
  [/(?<=(?:^| )[وف]?[اعم])ن(?= [لم])/g, 'n'],
  // شيء is also written شئ, and رءوس as رؤس. Many prints leave out a last hamza.
  [/(?<=[ايو])ء(?= )/g, 'h'],
  [/ي(?=[ءhe])/g, 'y'],
  [/(?<=\S[ءh])و/g, 'w'],
  [/(?<=\S[ءh])ي/g, 'y'],
  [/(?<=[aا])ء(?=[وwي])/g, 'h'],
  // One spelling has an alif after a last waw or hamza, or a second ya, where the other has not.
  [/(?<=[وwh])(?= )/g, 'a'],
  [/(?<=حي)(?![يy])/g, 'y'],
  [/يي/g, 'يy'],
  [/[^ \u0621-\u064aA-Za-z]/g, ''],
];

/** Where the two spellings differ in a consonant, both are brought to the shorter. */
const SHORTER = [
  [/(?<=[اeل])لل?(?=يل|[اa]ت[يy]|[اa]?[ءh][يy]|ذ[اaي]ن)/g, 'ل'],
  [/(?<=(?:^| )[اء])م (?=م[نAا](?: |$))/g, ''],
];

const ORDINARY = [
  [/[\p{M}\u0640\u06e5\u06e6]/gu, ''],
  [/[أإآٱ]/g, 'ا'],
  [/[ؤئ]/g, 'ء'],
  [/[ىی]/g, 'ي'],
  [/ک/g, 'ك'],
  [/\P{L}+/gu, ' '],
];

const rewrite = (text, rules) => rules.reduce((done, rule) => done.replace(...rule), text);

/** What is left is the same in both spellings, so places are looked up by it. */
const NOT_CONSONANT = /[ اويءنAaehnWwy]/g;
const consonantsOf = (text) =>
  text.replace(NOT_CONSONANT, '').replace(/[ةه]/g, 'ت').replace(/[Sص]/g, 'س');

/** A commentary may quote a word apart from its "and", "so" or preposition. */
const WORD = /(?<prefix>[وف]?[بلك]?)\S*/g;
const KEY_LENGTH = 4;

/** The letters of a text that the matcher compares. */
export const lettersOf = (text) => rewrite(rewrite(text, ORDINARY), SHORTER).replaceAll(' ', '');

/**
 * Returns a function that lists, in the Quran's order, each place `{ start, end, first, last }`
 * where a text stands word for word. `start` and `end` count letters, and `first` and `last` are
 * ayat `{ surah, ayah, index, start }`.
 */
export function createQuranMatcher(surahs) {
  const ayat = [];
  const spelt = surahs.flatMap(({ number, arabic }) =>
    arabic.map((text, at) => {
      ayat.push({ surah: number, ayah: at + 1, index: ayat.length });
      return rewrite(rewrite(`${text} `, UTHMANI), SHORTER);
    }),
  );
  const signs = spelt.join('');
  const consonants = consonantsOf(signs);
  const ayahAt = new Uint16Array(signs.length);
  spelt.reduce((start, { length }, at) => {
    ayahAt.fill(at, start, start + length);
    ayat[at].start = start;
    return start + length;
  }, 0);

  const beginnings = new Map();
  const partEnds = new Set();
  let before = 0;
  for (const { 0: word, index, groups } of signs.matchAll(WORD)) {
    for (let skipped = 0; word && skipped <= groups.prefix.length; skipped++) {
      if (skipped > 0) partEnds.add(index + skipped);
      const consonant = before + consonantsOf(word.slice(0, skipped)).length;
      for (let length = 0; length <= KEY_LENGTH; length++) {
        const key = consonants.slice(consonant, consonant + length);
        if (!beginnings.has(key)) beginnings.set(key, []);
        beginnings.get(key).push(index + skipped, consonant);
      }
    }
    before += consonantsOf(word).length;
  }

  /** Where `letters`, read from `from` against the signs from `at`, end with a word; or -1. */
  function endOf(letters, from, at) {
    for (; at < signs.length; from++, at++) {
      const isRead = from === letters.length;
      if (isRead && (signs[at] === ' ' || partEnds.has(at))) return at;
      if (isRead && signs[at] === 'n') break;
      const sign = SIGNS[signs[at]];
      const fits = !isRead && (sign?.letters ?? signs[at]).includes(letters[from]);
      if (sign?.optional) {
        const end = fits ? endOf(letters, from + 1, at + 1) : -1;
        if (end >= 0) return end;
        from--;
      } else if (!fits) break;
    }
    return -1;
  }

  function search(letters) {
    const wanted = consonantsOf(letters);
    const candidates = beginnings.get(wanted.slice(0, KEY_LENGTH)) ?? [];
    const places = [];
    for (let at = 0; at < candidates.length; at += 2) {
      const start = candidates[at];
      if (!consonants.startsWith(wanted, candidates[at + 1]) || signs[start] === ' ') continue;
      const end = endOf(letters, 0, start);
      if (end < 0 || end === places.at(-1)?.end) continue;
      places.push({ start, end, first: ayat[ayahAt[start]], last: ayat[ayahAt[end]] });
    }
    return places;
  }

  const known = new Map([['', []]]);
  return (text) => {
    const letters = lettersOf(text);
    if (!known.has(letters)) known.set(letters, search(letters));
    return known.get(letters);
  };
}
