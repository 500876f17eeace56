import { volumeWithText } from './searchableBook.js';
import { textVolume } from './textBook.js';

const paragraph = (text, anchors) => ({
  kind: 'paragraph',
  runs: [{ style: 'plain', text }],
  continues: false,
  anchors,
});

/** A volume with one anchor on each page, after a title page. */
const anchored = (anchors) => ({
  pageCount: anchors.length + 1,
  index: {
    labels: Array(anchors.length + 1).fill(null),
    contents: [],
    pages: [[paragraph('عنوان')], ...anchors.map((anchor) => [paragraph('نص', [anchor])])],
  },
});

const ayat = (surah, from, to = from) => ({ type: 'ayah', surah, from, to });
const numbered = (series, from, label = String(from)) => ({
  type: 'number',
  series,
  from,
  to: from,
  label,
});
const tafsir = (id, tradition, died, anchors) => ({
  id,
  title: `Tafsir ${id}`,
  category: 'tafseer',
  tradition,
  died,
  volumes: [anchored(anchors)],
});

/**
 * Books of made-up prose under real names. ماء البئر is on 15 pages of Bukhari, on one of al-Kafi,
 * whose indexes are of the first version, and is only a near match in the earliest work.
 */
export const FIND_BOOKS = [
  {
    id: 'bukhari',
    title: 'Sahih al-Bukhari',
    titleArabic: 'صحيح البخاري',
    otherNames: ['Bukhari', 'البخاري'],
    tradition: 'sunni',
    died: 256,
    volumes: [textVolume({ pageCount: 120 }), textVolume({ pageCount: 30, firstNumber: 6001 })],
  },
  {
    id: 'kafi',
    title: 'al-Kafi',
    titleArabic: 'الكافي',
    tradition: 'shia',
    died: 329,
    volumes: [volumeWithText({}), volumeWithText({ 7: 'هذا ماء البئر' }, { pageCount: 90 })],
  },
  {
    id: 'nahj',
    title: 'Nahj al-Balagha',
    tradition: 'shia',
    died: 406,
    volumes: [
      anchored([
        numbered('sermon', 53),
        numbered('letter', 53),
        numbered('saying', 7, '7a'),
        numbered('saying', 7, '7b'),
        { ...numbered('saying', 8), to: 9 },
      ]),
    ],
  },
  {
    id: 'early',
    category: 'history',
    tradition: 'sunni',
    died: 150,
    volumes: [volumeWithText({ 4: 'في البئر القديمة ماء' })],
  },
  tafsir('Qummi', 'shia', 329, [ayat(2, 250), ayat(2, 256)]),
  tafsir('Wajiz', 'sunni', 468, [ayat(2, 1), ayat(2, 255)]),
  tafsir('Asfa', 'shia', 1091, [ayat(2, 1), ayat(2, 2), ayat(2, 254, 256)]),
];
