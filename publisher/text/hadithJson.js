import { toArabicDigits } from '../../src/utils/text/digits.js';
import { plainVolumes } from './plainVolumes.js';
import { markQuotations } from './quotations.js';
import { createRunCutter, plainBlock, STAR, tidy } from './runs.js';

// Direction marks and line breaks, and what is left of lost images and escapes.
const NOISE = /[\p{C}\ufffc\\v]/gu;

function hadithBlock({ idInBook, arabic }) {
  const text = markQuotations(arabic.replace(NOISE, ' ')).replace(/[{}]/g, ' ');
  const number = { style: 'ornament', text: `${toArabicDigits(idInBook)} ` };
  return {
    kind: 'vowelled',
    runs: [number, ...createRunCutter()(tidy(text.replaceAll('*', ` ${STAR} `)))],
  };
}

/** Reads the Arabic of a hadith collection, one JSON text for each kitab, as volumes. */
export function readHadithJson(sources) {
  const blocks = sources.flatMap((source) => {
    const { chapter, hadiths } = JSON.parse(source);
    const title = tidy(chapter.arabic.replace(NOISE, ' '));
    return [
      plainBlock('heading', title, { listings: [{ title, depth: 1 }] }),
      ...hadiths.filter((hadith) => hadith.arabic.trim()).map(hadithBlock),
    ];
  });
  return plainVolumes(blocks);
}
