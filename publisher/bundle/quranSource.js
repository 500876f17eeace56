import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { quranFiles } from './quranFiles.js';
import { queryDatabase } from './sqlite.js';

/** Surah 1 counts the basmala as its first ayah, and surah 9 has none. */
const WITHOUT_OPENING_BASMALA = [1, 9];

const readJson = async (file) => JSON.parse(await readFile(file));

/** Sorts `[surah, ayah, text]` rows into a list of texts for each surah. */
function bySurah(rows) {
  const surahs = Array.from({ length: 114 }, () => []);
  for (const [surah, ayah, text] of rows) surahs[surah - 1][ayah - 1] = text;
  return surahs;
}

async function readArabic(file) {
  const verses = await readJson(file);
  return bySurah(verses.map(({ surah, ayah, text }) => [surah, ayah, text]));
}

async function readSaheeh(file) {
  const { default: verses } = await import(pathToFileURL(file));
  return bySurah(verses.map((verse) => [verse.surah_number, verse.verse_number, verse.content]));
}

/**
 * The 114 surahs in order, unchanged from their packages, as `{ number, name, nameArabic, meaning:
 * { en, ur }, place, arabic, translations: { saheeh, shakir, maududi, jawadi }, basmala }`. Each
 * text is a list of ayat. `basmala` is what stands before them, or null.
 */
export async function readQuran() {
  const files = await quranFiles();
  const [arabic, saheeh, english, urdu, query] = await Promise.all([
    readArabic(files.arabic),
    readSaheeh(files.saheeh),
    readJson(files.names),
    readJson(files.maududi),
    readFile(files.shakirAndJawadi).then(queryDatabase),
  ]);
  const shakir = bySurah(query('SELECT chapter, verse, en FROM en'));
  const jawadi = bySurah(query('SELECT chapter, verse, ur FROM ur'));
  return english.map((surah, at) => ({
    number: surah.id,
    name: surah.transliteration,
    nameArabic: surah.name,
    meaning: { en: surah.translation, ur: urdu[at].translation },
    place: surah.type,
    arabic: arabic[at],
    translations: {
      saheeh: saheeh[at],
      shakir: shakir[at],
      maududi: urdu[at].verses.map((verse) => verse.translation),
      jawadi: jawadi[at],
    },
    basmala: WITHOUT_OPENING_BASMALA.includes(surah.id) ? null : arabic[0][0],
  }));
}
