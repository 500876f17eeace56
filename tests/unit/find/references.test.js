import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OTHER_NAMES, WORKS } from '../../../publisher/works.js';
import { parseCitations } from '../../../src/utils/find/citation.js';
import { inTafsirs, readReferences } from '../../../src/utils/find/readings.js';

const SEEDED = { seed: 18, numRuns: 300 };
const surahs = JSON.parse(
  readFileSync(new URL('../../../generated/quran/index.json', import.meta.url)),
);

const upTo = (to, series) => ({ series, from: 1, to });
const NUMBERS = {
  'sahih-al-bukhari': [upTo(7563)],
  'sahih-muslim': [upTo(3033), upTo(92, 'introduction')],
  'jami-al-tirmidhi': [upTo(3956)],
  'riyad-al-salihin': [upTo(1896)],
  'arbaun-al-nawawi': [upTo(42)],
  'nahj-al-balagha-numbered': [upTo(241, 'sermon'), upTo(79, 'letter'), upTo(480, 'saying')],
};
const VOLUME_COUNTS = {
  'sahih-al-bukhari': 5,
  'sahih-muslim': 4,
  'jami-al-tirmidhi': 5,
  'usul-al-kafi': 2,
  'al-istibsar': 4,
  'nahj-al-balagha': 4,
  'tafsir-al-qummi': 2,
};

/** The library's own names, over made-up volumes. */
const books = WORKS.map((work) => ({
  ...work,
  otherNames: OTHER_NAMES[work.id],
  volumes: Array.from({ length: VOLUME_COUNTS[work.id] ?? 1 }, (_, at) => ({
    id: `${work.id}-${at + 1}`,
    number: at + 1,
    pageCount: 900,
    numbers: NUMBERS[work.id],
    ayat: work.category === 'tafseer' ? { from: [1, 1], to: [114, 6] } : undefined,
  })),
}));

function described({ isClosest, book, volume, printed, reference, surah, ayah, problem }) {
  const number =
    reference?.ayah?.join(':') ?? (reference && reference.hadith + (reference.letter ?? ''));
  return [
    isClosest && 'closest',
    book?.id,
    volume && `v${volume.number}`,
    printed && `p${printed}`,
    reference?.series,
    number,
    surah && `${surah.number}:${ayah}`,
    problem,
  ]
    .filter(Boolean)
    .join(' ');
}

const read = (typed, known = books) =>
  readReferences(typed, { books: known, surahs }).map(described);

const CASES = [
  [
    ['sahih-al-bukhari 6018'],
    'Bukhari 6018',
    'Sahih al-Bukhari, no. 6018',
    'Bukhari 6,018',
    'Bukhari:6018',
    'bukhari6018',
    'Bukhari 6018-6019',
    'hadith 6018 in Bukhari',
    'بخاری شریف حدیث نمبر ۶۰۱۸',
  ],
  [['sahih-muslim 2564'], 'مسلم ٢٥٦٤', 'رواه مسلم (٢٥٦٤)', 'صحيح مسلم، رقم ٢٥٦٤'],
  [['sahih-muslim 2564b'], 'Muslim 2564b', 'Sahih Muslim 2564 b'],
  [['sahih-muslim introduction 10'], 'Muslim introduction 10', 'Muslim intro, hadith 10'],
  [['jami-al-tirmidhi 3786'], 'Tirmidhi #3786', 'Tirmizi vol. 5, hadith 3786', 'ترمذی ۳۷۸۶'],
  [
    ['usul-al-kafi v2 p84'],
    'al-Kafi 2/84',
    'الكافي ج٢ ص٨٤',
    'Al Kafi v2p84',
    'Kafi 2:84',
    'الكافي ٢/٨٤ ح٣',
    'Kafi 2/84/3',
    'اصول کافی جلد دوم صفحہ ۸۴',
    'الكافي، الجزء الثاني، الصفحة ٨٤',
  ],
  [
    ['al-istibsar v3 p49'],
    'Istibsar vol. 3 p. 49',
    'Istibsar vol. III, pp. 49–50',
    'Istibsar 3, p. 49',
  ],
  [
    ['nahj-al-balagha-numbered letter 53'],
    'Nahj letter 53',
    'نهج البلاغة، الكتاب ٥٣',
    'نہج البلاغہ مکتوب ۵۳',
    'letter 53 of Nahjul Balagha',
  ],
  [['nahj-al-balagha-numbered sermon 3'], 'الخطبة ٣ من نهج البلاغة'],
  [['nahj-al-balagha v3 p84'], 'Nahj 3/84'],
  [['rawdat-al-kafi v1 p84'], 'al-Kafi 8/84', 'الكافي ج٨ ص٨٤'],
  [['arbaun-al-nawawi 13'], '40 Hadith Nawawi #13'],
  [
    ['2:255'],
    '2:255',
    'البقرة ٢٥٥',
    'Baqarah 255',
    'سورہ بقرہ آیت ۲۵۵',
    'Quran 2:255',
    'Q2:255',
    'surah 2 ayah 255',
    '[البقرة: ٢٥٥]',
    'Baqarah 2:255',
    '2:255-257',
    'تفسير البقرة ٢٥٥',
    'al-Baqara v. 255',
  ],
  [['38:26'], 'ص 26', 'سورة ص ٢٦', 'Sad 26'],
  [['114:3'], 'Nas 3'],
  [
    ['tafsir-al-jalalayn 2:255'],
    'Jalalayn 2:255',
    'Jalalayn Baqarah 255',
    'تفسير الجلالين سورة البقرة آية ٢٥٥',
  ],
  [['sahih-al-bukhari 3', 'sahih-al-bukhari v3'], 'Bukhari 3'],
  [['riyad-al-salihin 120', 'riyad-al-salihin v1 p120'], 'Riyad 120'],
  [['tafsir-al-qummi 2:83', 'tafsir-al-qummi v2 p83'], 'Qummi 2:83'],
  [['tafsir-al-qummi v2 p83', 'tafsir-al-qummi 2:83'], 'Qummi 2/83'],
  [['nahj-al-balagha-numbered sermon 100', 'nahj-al-balagha-numbered saying 100'], 'Nahj #100'],
  [['usul-al-kafi unnumbered', 'usul-al-kafi v1 p84', 'usul-al-kafi v2 p84'], 'al-Kafi 84'],
  [['usul-al-kafi noVolume'], 'al-Kafi 5/84'],
  [['sahih-al-bukhari chapter'], 'Bukhari book 2 hadith 13', 'البخاري كتاب ٢ حديث ١٣'],
  [['2:300 noAyah'], '2:300', 'Baqarah 300'],
  [['noSurah'], '115:1'],
  [['closest ilam-al-wara v1 p200'], 'Tabari 1/200'],
  [
    [],
    'Bukhari',
    '255',
    'قال في سنة 256',
    '"Bukhari 6018"',
    '40 Hadith Nawawi',
    'Baqarah 3:7',
    'Bukhari 1 2 3 4',
    `Bukhari ${'9'.repeat(30)}`,
  ],
];

for (const [expected, ...ways] of CASES) {
  test(`${ways[0]} and its relatives are read as ${expected.join(' or ') || 'no reference'}`, () => {
    for (const typed of ways) assert.deepEqual(read(typed), expected, typed);
  });
}

const inDigits = (number, zero) =>
  String(number).replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
const zeros = fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10);
const gaps = fc.constantFrom(' ', '  ', ', ', '، ', '\u00a0', ' \u200f');

test('a hadith number is read in any digits, after any marker and separator', () => {
  const names = fc.constantFrom('Bukhari', 'SAHIH BUKHARI', 'البخاري', 'صَحِيحُ البُخَارِيِّ', 'بخاری');
  const markers = fc.constantFrom('', '#', 'no. ', 'Hadith ', 'h.', 'ح', 'رقم ', 'حدیث نمبر ');
  const numbers = fc.integer({ min: 6, max: 7563 });
  fc.assert(
    fc.property(names, gaps, markers, numbers, zeros, (name, gap, marker, number, zero) => {
      const typed = name + gap + marker + inDigits(number, zero);
      assert.deepEqual(read(typed), [`sahih-al-bukhari ${number}`], typed);
    }),
    SEEDED,
  );
});

test('a volume and a page are read in any digits and notation', () => {
  const notations = fc.constantFrom(
    'V/P',
    'V / P',
    'V:P',
    'vol. V p. P',
    'page P, volume V',
    'جV صP',
    'ج V/P',
    'جلد V صفحہ P',
    '(V/P)',
  );
  const places = fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 900 }));
  fc.assert(
    fc.property(gaps, notations, places, zeros, (gap, notation, [volume, page], zero) => {
      const place = notation
        .replace('V', inDigits(volume, zero))
        .replace('P', inDigits(page, zero));
      assert.deepEqual(read(`الاستبصار${gap}${place}`), [`al-istibsar v${volume} p${page}`], place);
    }),
    SEEDED,
  );
});

test('every surah is read by its number and by both its names, and as no other', () => {
  for (const { number, name, nameArabic, ayahCount } of surahs) {
    for (const start of [`${number}:`, `${name} `, `${nameArabic} `, `سورة ${nameArabic} آية `]) {
      const ayat = read(start + ayahCount).filter((reading) => /^\d/.test(reading));
      assert.deepEqual(ayat, [`${number}:${ayahCount}`], start);
    }
  }
});

test('any text is read without a throw, and never as a number that it does not hold', () => {
  const pieces = fc.constantFrom(
    ...'Kafi Muslim Nahj البقرة vol p ج ص # / : - , letter كتاب 0 2 84 ٣ 2564 b'.split(' '),
    ' ',
  );
  const texts = fc.oneof(
    fc.array(pieces).map((all) => all.join(' ')),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(texts, (typed) => {
      for (const { reference, printed, ayah } of readReferences(typed, { books, surahs })) {
        const number = reference?.hadith ?? reference?.ayah[1] ?? printed ?? ayah;
        if (number !== undefined) assert.ok([0, 2, 3, 84, 2564].includes(number), typed);
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
  assert.deepEqual(parseCitations('Bukhari 1 '.repeat(1000)), []);
});

test('a catalog without the optional fields still gives volumes and pages, and says what it lacks', () => {
  const bare = books.map(({ id, title, author, category, tradition, volumes }) => ({
    ...{ id, title, author, category, tradition },
    volumes: volumes.map(({ numbers, ayat, ...volume }) => volume),
  }));
  assert.deepEqual(read('Istibsar 3/49', bare), ['al-istibsar v3 p49']);
  assert.deepEqual(read('Sahih Bukhari 6018', bare), ['sahih-al-bukhari unnumbered']);
  assert.deepEqual(read('Jalalayn Baqarah 255', bare), ['tafsir-al-jalalayn unarranged']);
  assert.deepEqual(inTafsirs({ surah: surahs[1], ayah: 255 }, bare), []);
});
