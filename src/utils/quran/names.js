import { toLatinDigits } from '../text/digits.js';
import { consonantsOf, foldedWordsOf, MIN_CONSONANTS, readingsOf } from '../text/spelling.js';

/** Urdu readers know the surahs by their Arabic names. */
export const surahName = (surah, language) => (language === 'ur' ? surah.nameArabic : surah.name);

/** What other prints call a surah, in South Asia and Iran above all. */
const OTHER_NAMES = {
  1: ['Hamd', 'الحمد'],
  3: ['Imran'],
  9: ["Bara'ah", 'براءة', 'برأت'],
  17: ['Bani Israil', 'بنی اسرائیل'],
  20: ['طاہا'],
  32: ['Alif Lam Mim Sajdah', 'الم السجدة'],
  36: ['یاسین', 'یسین'],
  40: ["Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  55: ['الرحمان'],
  62: ['Jumah'],
  76: ['Dahr', 'الدهر'],
  94: ['Inshirah', 'Alam Nashrah', 'الانشراح', 'الم نشرح'],
  99: ['Zilzal', 'الزلزال'],
  111: ['Lahab', 'اللهب'],
  112: ['Tawhid', 'التوحيد'],
};

/** Words that people put round a name. */
const LABELS = new Set(
  foldedWordsOf(
    'quran surah surat suratul ayah ayat verse no sharif قرآن سورة سورت آية آیت نمبر شریف',
  ),
);

/** Spaces and hyphens fall anywhere in a name: Ya-Sin, Yaseen. */
const joined = (words) => words.join('').replace(/([a-z])\1/g, '$1');

const keysBySurah = new WeakMap();

export function surahKeysOf(surah) {
  if (!keysBySurah.has(surah)) {
    const names = [surah.name, surah.nameArabic, ...(OTHER_NAMES[surah.number] ?? [])];
    keysBySurah.set(surah, {
      names: names.map(foldedWordsOf).map(joined),
      meaning: ` ${Object.values(surah.meaning).flatMap(foldedWordsOf).join(' ')}`,
    });
  }
  return keysBySurah.get(surah);
}

function surahsNamed(surahs, words) {
  const readings = readingsOf(joined(words));
  const consonants = consonantsOf(readings[0]);
  const named = (matches) => surahs.filter((surah) => surahKeysOf(surah).names.some(matches));
  const spelt = named((name) => readings.includes(name));
  const begun = named((name) => name.startsWith(readings[0]));
  const meant = surahs.filter((surah) =>
    surahKeysOf(surah).meaning.includes(` ${words.join(' ')}`),
  );
  const canGuess = spelt.length === 0 && consonants.length >= MIN_CONSONANTS;
  const whole = canGuess ? named((name) => consonantsOf(name) === consonants) : spelt;
  const found = new Set([...spelt, ...begun, ...whole, ...meant]);
  return [...found].map((surah) => ({ surah, isWhole: whole.includes(surah) }));
}

/**
 * The `{ surah, ayah, isWhole }` that `typed` can mean, best first: "baqara", "Yaseen 12", "2:255".
 * `ayah` is as typed, and may be past the end. `isWhole` is for a number or a name in full.
 */
export function findSurahs(surahs, typed) {
  const text = toLatinDigits(typed);
  const numbers = text.match(/\d+/g)?.map(Number) ?? [];
  const words = foldedWordsOf(text.replace(/\d/g, ' ')).filter((word) => !LABELS.has(word));
  if (words.length > 0) {
    // "Baqarah 2:255" gives the surah twice, and "Baqarah 255-257" opens at its first ayah.
    const ayah = /\d\s*:\s*\d/.test(text) ? numbers[1] : numbers[0];
    return surahsNamed(surahs, words).map((match) => ({ ...match, ayah }));
  }
  if (numbers.length === 0) return surahs.map((surah) => ({ surah, isWhole: false }));
  const surah = surahs[numbers[0] - 1];
  return surah ? [{ surah, ayah: numbers[1], isWhole: true }] : [];
}
