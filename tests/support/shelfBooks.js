const volumes = (count) => Array(count).fill({ pageCount: 3 });

/** A few books for `writeLibrary` that differ in category and tradition. */
export const MIXED_BOOKS = [
  {
    id: 'kafi',
    title: 'al-Kafi',
    titleArabic: 'الكافي',
    author: 'al-Kulayni',
    died: 329,
    tradition: 'shia',
    volumes: volumes(2),
  },
  { id: 'muwatta', title: 'al-Muwatta', tradition: 'sunni', volumes: volumes(1) },
  {
    id: 'jalalayn',
    title: 'Tafsir al-Jalalayn',
    category: 'tafseer',
    tradition: 'sunni',
    volumes: volumes(1),
  },
  { id: 'irshad', title: 'al-Irshad', category: 'seerah', tradition: 'shia', volumes: volumes(1) },
];
