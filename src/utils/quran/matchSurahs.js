import { consonantsOf, foldedWordsOf, readingsOf } from '../text/spelling.js';

/** Names that a surah also goes by, and spellings that no rule reaches. */
const OTHER_NAMES = {
  1: ['Hamd', 'الحمد'],
  3: ['Al Imran', 'Aal-e-Imran', 'عمران'],
  9: ["Bara'ah", 'براءة'],
  17: ['Bani Israil', 'بني إسرائيل'],
  34: ['سباء'],
  36: ['Yaseen', 'ياسين', 'یٰسین'],
  40: ["Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  55: ['الرحمان'],
  76: ['Dahr', 'الدهر'],
  93: ['Zuha'],
  94: ['Inshirah', 'Alam Nashrah', 'الانشراح', 'ألم نشرح'],
  99: ['Zilzal', 'الزلزال'],
  111: ['Lahab', 'اللهب'],
  112: ['Tawhid', 'التوحيد'],
};
const SURAH_WORDS = new Set(foldedWordsOf('surah surat soorah suratul سورة سورت'));
const MIN_CONSONANTS = 3;

/** Spaces are dropped, since Ya Sin and Yasin are one name. */
const keyOf = (name) =>
  foldedWordsOf(name)
    .filter((word) => !SURAH_WORDS.has(word))
    .join('');

const keysBySurah = new WeakMap();

function keysOf(surah) {
  if (!keysBySurah.has(surah)) {
    const names = [surah.name, surah.nameArabic, ...(OTHER_NAMES[surah.number] ?? [])];
    keysBySurah.set(surah, names.map(keyOf));
  }
  return keysBySurah.get(surah);
}

/**
 * The `{ surah, isWhole }` that `query` names, in English, Arabic or Urdu: first those whose name it
 * is, which are `isWhole`, and then those whose name it begins.
 */
export function matchSurahs(surahs, query) {
  const typed = keyOf(query);
  if (!typed) return [];
  const readings = readingsOf(typed);
  const consonants = consonantsOf(typed);
  const having = (fits) => surahs.filter((surah) => keysOf(surah).some(fits));
  const whole =
    [
      (key) => key === typed,
      (key) => readings.includes(key),
      (key) => consonants.length >= MIN_CONSONANTS && consonantsOf(key) === consonants,
    ]
      .map(having)
      .find((found) => found.length > 0) ?? [];
  const begun = having((key) => key.startsWith(typed));
  return [...new Set([...whole, ...begun])].map((surah) => ({
    surah,
    isWhole: whole.includes(surah),
  }));
}
