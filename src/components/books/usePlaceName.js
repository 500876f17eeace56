import { useT } from '../../i18n';
import { NAMED_SERIES } from '../../utils/reader/anchors';
import { joinFacts } from '../../utils/text/facts';

/**
 * Gives a function that names a place: by its ayah, or as it is printed, and only failing that by
 * its page in the file. The `form` is 'name', 'inline' for use within a sentence, or 'short'.
 */
export default function usePlaceName(form = 'name') {
  const t = useT();
  return ({ surah, ayah, page, label }) => {
    if (surah) return t('bookmarks.ayah', { surah, ayah });
    return t(`reader.place.${form}.${label ? 'printed' : 'page'}`, { page, label });
  };
}

/** The same, for a place in the entry that has `number`. With no printed page, that alone names it. */
export function useEntryName() {
  const t = useT();
  const nameOf = usePlaceName();
  return (place, number) => {
    if (!number?.label) return nameOf(place);
    const counted = NAMED_SERIES.includes(number.series) ? number.series : 'number';
    const entry = t(`find.point.${counted}`, { number: number.label });
    return joinFacts([place.label && nameOf(place), entry]);
  };
}
