/** Urdu readers know the surahs by their Arabic names. */
export const surahName = (surah, language) => (language === 'ur' ? surah.nameArabic : surah.name);

/** Such as "The Cow · Medinan · 286 ayat". */
export const surahDetail = (t, language, { meaning, place }, count) =>
  [meaning[language], t(`quran.${place}`), t('quran.ayahCount', { count })].join(' · ');
