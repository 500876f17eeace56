import { readQuran } from '../bundle/quranSource.js';
import { withAyahAnchors } from './ayahAnchors.js';
import { withTellingRows } from './contentsRows.js';
import { createQuranMatcher } from './quranMatcher.js';
import { withTrueQuran } from './quranQuotations.js';

let loading;
const loadQuran = () =>
  (loading ??= readQuran().then((surahs) => ({ surahs, match: createQuranMatcher(surahs) })));

/** Applies to a work's volumes the rules that hold for every source. They change no word. */
export async function mend(volumes, work) {
  const quran = await loadQuran();
  const quoted = withTrueQuran(volumes, work, quran.match);
  return withAyahAnchors(withTellingRows(quoted), work, quran);
}
