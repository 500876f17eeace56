import { readQuran } from './quranSource.js';
import { writeTexts } from './texts.js';

export async function bundleQuran() {
  const surahs = await readQuran();
  const summaryOf = ({ arabic, translations, basmala, ...names }) => ({
    ...names,
    ayahCount: arabic.length,
  });
  await writeTexts(
    'quran',
    surahs.map(summaryOf),
    surahs.map((surah) => [surah.number, surah]),
  );
}
