import { useT } from '../../i18n';

/** Gives a function that names a bookmark or a search result: by its ayah, or as it is printed. */
export default function usePlaceName() {
  const t = useT();
  return ({ surah, ayah, page, label }) => {
    if (surah) return t('bookmarks.ayah', { surah, ayah });
    return label ? t('bookmarks.printedPage', { label }) : t('bookmarks.page', { page });
  };
}
