import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OTHER_NAMES, WORKS } from '../../../publisher/works.js';
import { matchBooks } from '../../../src/utils/library/matchBooks.js';
import { booksInSection, inTitleOrder } from '../../../src/utils/library/sections.js';

const BOOKS = [
  ['kafi', 'Usul al-Kafi', 'الأصول من الكافي', 'al-Kulayni', 'hadith', 'shia'],
  ['nahj', 'Nahj al-Balagha', 'نهج البلاغة', 'al-Sharif al-Radi', 'hadith', 'shia'],
  ['adab', 'al-Adab al-Mufrad', 'الأدب المفرد', 'al-Bukhari', 'hadith', 'sunni'],
  ['bukhari', 'Sahih al-Bukhari', 'صحيح البخاري', 'al-Bukhari', 'hadith', 'sunni'],
  ['qummi', 'Tafsir al-Qummi', 'تفسير القمي', 'Ali ibn Ibrahim al-Qummi', 'tafseer', 'shia'],
  ['nasai', "Sunan al-Nasa'i", 'سنن النسائي', "al-Nasa'i", 'hadith', 'sunni'],
  ['tirmidhi', 'Jami al-Tirmidhi', 'سنن الترمذي', 'al-Tirmidhi', 'hadith', 'sunni'],
  ['dawud', 'Sunan Abi Dawud', 'سنن أبي داود', 'al-Sijistani', 'hadith', 'sunni'],
  ['hisham', 'al-Sira al-Nabawiyya', 'السيرة النبوية', 'Ibn Hisham', 'seerah', 'sunni'],
  ['barqi', 'Rijal al-Barqi', undefined, 'Ahmad ibn Muhammad al-Barqi', 'rijal', 'shia'],
  ['siffin', "Waq'at Siffin", 'وقعة صفين', 'Nasr ibn Muzahim', 'history', 'shia'],
].map(([id, title, titleArabic, author, category, tradition]) => ({
  id,
  title,
  titleArabic,
  author,
  category,
  tradition,
}));

const searchBooks = (books, query) => matchBooks(books, query).map(({ book }) => book);
const idsOf = (books) => books.map((book) => book.id);
const SHIA = ['kafi', 'nahj', 'qummi', 'barqi', 'siffin'];

const CASES = [
  [
    ['الکافی', 'الكَافِي', 'كافي', 'اصول کافی', 'AL-KAFI', 'kafi usul', 'al kafi', 'alkafi'],
    ['kafi'],
  ],
  [['Usool e Kaafi', 'al-Kāfī', 'Kulaini', 'koleyni'], ['kafi']],
  [['نہج البلاغہ', 'nahjul balagha', 'Nahj ul Balaghah', 'نهـــج'], ['nahj']],
  [
    ['Bukhari', 'Bukhaari', 'bokhari', ' bukh '],
    ['bukhari', 'adab'],
  ],
  [['tafsir', 'tafseer', 'تفسیر', 'Qomi'], ['qummi']],
  [['nasai', 'Nasa’i', "an-Nasa'i", 'النسائی'], ['nasai']],
  [['at-Tirmidhi', 'Tirmizi', 'tirmid'], ['tirmidhi']],
  [['abu dawood', 'Abu Daud', 'ابی داود'], ['dawud']],
  [['seerah hisham', 'ibn e hisham', 'bin Hisham'], ['hisham']],
  [['Ahmed Barqi', 'Mohammed'], ['barqi']],
  [["Shi'a", 'shia', 'Shiite', 'شیعہ'], SHIA],
  [['sunni sunan'], ['nasai', 'dawud']],
  [['zzz', '(x+)+$ ['], []],
];

for (const [queries, expected] of CASES) {
  for (const query of queries) {
    test(`library search for “${query}”`, () => {
      assert.deepEqual(idsOf(searchBooks(BOOKS, query)), expected);
    });
  }
}

const EVERYDAY_NAMES = {
  'sahih-al-bukhari': ['Imam Bukhari', 'امام بخاری', 'بخاری شریف', 'Sahih Bukhari', 'bukhari'],
  'sahih-muslim': ['Muslim', 'صحیح مسلم شریف'],
  'tafsir-al-jalalayn': ['Jalaluddin Suyuti'],
  'tafsir-abd-al-razzaq': ['عبدالرزاق', 'Abdul Razzaq', 'Abdurrazzaq'],
  'sirat-ibn-hisham': ['Sirat Ibn Hisham', 'سیرت ابن ہشام'],
  'usul-al-kafi': ['Kitab al-Kafi', 'al-Kafi', 'الکافی', 'اصول کافی'],
  'sunan-abi-dawud': ['Abu Dawood', 'ابو داؤد'],
  'arbaun-al-nawawi': ['40 hadith', 'اربعین نووی'],
  'sahifa-sajjadiyya': ['صحیفہ کاملہ', 'Sahifa Sajjadia'],
  'sunan-al-nasai': ['Sunan an Nasai'],
  'riyad-al-salihin': ['Riyadus Salihin'],
  'jami-al-tirmidhi': ['Sunan al-Tirmidhi', 'جامع الترمذي', 'Tirmidhi', 'Tirmizi'],
};
const LIBRARY = inTitleOrder(WORKS.map((work) => ({ ...work, otherNames: OTHER_NAMES[work.id] })));

test('every other name belongs to a work', () => {
  assert.equal(LIBRARY.filter((book) => book.otherNames).length, Object.keys(OTHER_NAMES).length);
});

test('the names that people use put their work first', () => {
  for (const [id, names] of Object.entries(EVERYDAY_NAMES)) {
    for (const name of names) assert.equal(searchBooks(LIBRARY, name)[0]?.id, id, name);
  }
});

test('a category is found by its Arabic or Urdu name', () => {
  const found = searchBooks(LIBRARY, 'حدیث');
  for (const book of booksInSection(LIBRARY, 'hadith')) assert.ok(found.includes(book), book.id);
});

test('a word that no book has leaves the closest books, and a passage leaves none', () => {
  const [closest] = matchBooks(BOOKS, 'Bukhari Darussalam');
  assert.deepEqual([closest.book.id, closest.isWhole], ['bukhari', false]);
  assert.deepEqual(searchBooks(LIBRARY, 'إنما الأعمال بالنيات'), []);
});

test('a query with no letters, or only the start of an article, hides nothing', () => {
  for (const query of ['', '  ', '-', '.*', 'al', 'al-', 'ال']) {
    assert.equal(searchBooks(BOOKS, query).length, BOOKS.length, query);
  }
});

test('a book stays in the results while its title is typed', () => {
  for (const book of BOOKS) {
    for (const title of [book.title, book.titleArabic ?? '']) {
      for (let length = 2; length <= title.length; length++) {
        const typed = title.slice(0, length);
        assert.ok(searchBooks(BOOKS, typed).includes(book), typed);
      }
    }
  }
});

test('the words of a title and author find the book in any order and case', () => {
  const typedWords = fc.constantFrom(...BOOKS).chain((book) =>
    fc.tuple(
      fc.constant(book),
      fc
        .shuffledSubarray(`${book.title} ${book.author}`.split(' '), { minLength: 1 })
        .chain((words) => fc.mixedCase(fc.constant(words.join(' ')))),
    ),
  );
  fc.assert(
    fc.property(typedWords, ([book, query]) => searchBooks(BOOKS, query).includes(book)),
    { seed: 1, numRuns: 300 },
  );
});

test('History & Seerah holds both categories', () => {
  assert.deepEqual(idsOf(booksInSection(BOOKS, 'history')), ['hisham', 'siffin']);
});

test('books are listed by title, without its article', () => {
  assert.deepEqual(idsOf(inTitleOrder(BOOKS)).slice(0, 6), [
    'adab',
    'tirmidhi',
    'nahj',
    'barqi',
    'bukhari',
    'hisham',
  ]);
});
