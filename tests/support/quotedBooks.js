// Two made-up collections to quote from: one with printed pages, and one with only chapters and numbers.

const plain = (text) => ({ style: 'plain', text });
const block = (kind, text, more) => ({ kind, runs: [plain(text)], continues: false, ...more });
const rest = (text) => block('entry', text, { continues: true });

const entry = (number, digits, text) => ({
  ...block('entry', text),
  runs: [{ style: 'ornament', text: `${digits} - ` }, plain(text)],
  anchors: [{ type: 'number', from: number, to: number, label: String(number) }],
});

const PARTS = [
  'خَرَجَ الرَّجُلُ إِلَى السُّوقِ صَبَاحًا، فَاشْتَرَى',
  'خُبْزًا وَتَمْرًا وَلَبَنًا، ثُمَّ مَرَّ',
  'بِجَارِهِ فَأَعْطَاهُ نِصْفَهُ.',
];
export const REMARK = 'قال المؤلف: وهذه قصة مصنوعة.';
/** Entry 12 runs from page 2 to page 4, and then has its `REMARK`. */
export const LONG_ENTRY = PARTS.join(' ');
export const SHORT_ENTRY = 'جَلَسَ الطَّالِبُ يَقْرَأُ.';
export const LAST_ENTRY = 'نَامَ الوَلَدُ مُبَكِّرًا.';

const pages = [
  [block('bookTitle', 'كتاب الحكايات')],
  [
    block('chapter', 'كتاب الأسواق'),
    block('heading', '١ - باب القراءة'),
    entry(11, '١١', SHORT_ENTRY),
    block('heading', '٢ - باب الجيران'),
    entry(12, '١٢', PARTS[0]),
  ],
  [rest(PARTS[1])],
  [
    rest(PARTS[2]),
    block('paragraph', REMARK),
    block('heading', '٣ - باب'),
    entry(13, '١٣', LAST_ENTRY),
  ],
  [
    block('heading', '٤ - باب الشعر'),
    block('paragraph', 'ومما قيل في ذلك:'),
    block('verseOpening', 'صدر البيت'),
    block('verseClosing', 'عجز البيت'),
  ],
];

const contents = [
  { title: 'كتاب الأسواق', page: 2, level: 1 },
  { title: '١ - باب القراءة', page: 2, level: 2 },
  { title: '٢ - باب الجيران', page: 2, level: 2 },
  { title: '٣ - باب: نام الولد مبكرا', page: 4, level: 2 },
  { title: '٤ - باب الشعر', page: 5, level: 2 },
];

const volumeWith = (labels) => ({ pageCount: pages.length, index: { labels, contents, pages } });

export const PRINTED_BOOK = {
  id: 'printed',
  edition: 'Beirut, 1990',
  volumes: [volumeWith([null, '7', '7', '8', '9']), { pageCount: 3 }],
};

export const NUMBERED_BOOK = {
  id: 'numbered',
  titleArabic: 'الحكايات',
  authorArabic: 'الراوي',
  volumes: [volumeWith(pages.map(() => null)), { pageCount: 3 }],
};
