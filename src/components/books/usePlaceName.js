import { useT } from '../../i18n';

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
