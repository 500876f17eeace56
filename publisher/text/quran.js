import { toArabicDigits } from '../../src/utils/text/digits.js';
import { readQuran } from '../bundle/quranSource.js';
import { plainVolumes } from './plainVolumes.js';
import { plainBlock } from './runs.js';

const TRANSLATION_KINDS = { en: 'english', ur: 'urdu' };

const ayahRuns = (text, at) => [
  { style: 'plain', text },
  { style: 'ornament', text: `\u00a0\u06dd${toArabicDigits(at + 1)} ` },
];

function ayahBlocks(surah, { language, translation }) {
  if (!translation) return [{ kind: 'scripture', runs: surah.arabic.flatMap(ayahRuns) }];
  return surah.arabic.flatMap((text, at) => [
    { kind: 'ayah', runs: ayahRuns(text, at) },
    plainBlock(TRANSLATION_KINDS[language], surah.translations[translation][at]),
  ]);
}

/** The volumes of the Quran, alone or with the work's `translation` under each ayah. */
export async function readQuranVolumes(work) {
  const surahs = await readQuran();
  const blocks = surahs.flatMap((surah) => {
    const name = `سورة ${surah.nameArabic}`;
    const title = work.language === 'en' ? `${surah.name} (${surah.number})` : name;
    return [
      plainBlock('heading', name, { listings: [{ title, depth: 1 }] }),
      ...(surah.basmala ? [plainBlock('basmala', surah.basmala)] : []),
      ...ayahBlocks(surah, work),
    ];
  });
  return plainVolumes(blocks);
}
