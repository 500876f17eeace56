import { blocksOf } from '../text/passages.js';

const stepsOf = ({ from, to }) => Array.from({ length: to - from + 1 }, (_, step) => from + step);

/**
 * What the anchors of a work's volumes reach: `numbers` as `{ series, reached, highest }`, the count
 * of different `ayat`, and the count of `narrators`' entries.
 */
export function coverageOf(volumes) {
  const anchors = blocksOf(volumes).flatMap((block) => block.anchors ?? []);
  const ofType = (type) => anchors.filter((anchor) => anchor.type === type);
  const numbers = [...new Set(ofType('number').map(({ series }) => series))].map((series) => {
    const inSeries = ofType('number').filter((anchor) => anchor.series === series);
    const reached = new Set(inSeries.flatMap(stepsOf));
    return { series, reached: reached.size, highest: Math.max(...reached) };
  });
  const ayat = ofType('ayah').flatMap((anchor) =>
    stepsOf(anchor).map((ayah) => `${anchor.surah}:${ayah}`),
  );
  return { numbers, ayat: new Set(ayat).size, narrators: ofType('narrator').length };
}
