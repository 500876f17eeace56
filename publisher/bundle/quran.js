import { readQuran } from './quranSource.js';
import { writeTexts } from './texts.js';

/** Surah 1 counts the basmala as its first ayah, and surah 9 has none. */
const WITHOUT_OPENING = [1, 9];

export async function bundleQuran() {
  const surahs = await readQuran();
  const [basmala] = surahs[0].arabic;
  await writeTexts(
    'quran',
    surahs.map(({ arabic, translations, ...names }) => ({ ...names, ayahCount: arabic.length })),
    surahs.map((surah) => [
      surah.number,
      { ...surah, basmala: WITHOUT_OPENING.includes(surah.number) ? null : basmala },
    ]),
  );
}
