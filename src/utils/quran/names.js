/** Urdu readers know the surahs by their Arabic names. */
export const surahName = (surah, language) => (language === 'ur' ? surah.nameArabic : surah.name);
