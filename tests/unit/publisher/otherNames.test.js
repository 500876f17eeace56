import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OTHER_NAMES, WORKS } from '../../../publisher/works.js';
import { searchBooks } from '../../../src/utils/library/search.js';

const books = WORKS.map((work) => ({ ...work, otherNames: OTHER_NAMES[work.id] }));

const FIRST_FOUND = {
  'sahih-al-bukhari': ['Bukhari', 'Imam Bukhari', 'امام بخاری', 'بخاری شریف'],
  'sahih-muslim': ['Muslim', 'مسلم', 'Sahih Muslim'],
  'jami-al-tirmidhi': ['Tirmidhi', 'Sunan al-Tirmidhi', 'جامع الترمذي', 'Tirmizi'],
  'sunan-al-nasai': ['Sunan an Nasai'],
  'sunan-abi-dawud': ['Abu Dawood', 'ابو داؤد'],
  'riyad-al-salihin': ['Riyadus Salihin'],
  'arbaun-al-nawawi': ['40 hadith', 'اربعین نووی'],
  'usul-al-kafi': ['Kitab al-Kafi', 'al-Kafi', 'الکافی', 'اصول کافی'],
  'sahifa-sajjadiyya': ['صحیفہ کاملہ', 'Sahifa Sajjadia'],
  'sirat-ibn-hisham': ['Sirat Ibn Hisham', 'سیرت ابن ہشام'],
  'tafsir-al-jalalayn': ['Jalaluddin Suyuti'],
  'tafsir-abd-al-razzaq': ['عبدالرزاق'],
};

test('every other name belongs to a work', () => {
  assert.deepEqual(
    Object.keys(OTHER_NAMES).filter((id) => !WORKS.some((work) => work.id === id)),
    [],
  );
});

test('an everyday name finds its work first', () => {
  for (const [id, names] of Object.entries(FIRST_FOUND)) {
    for (const name of names) assert.equal(searchBooks(books, name)[0]?.id, id, name);
  }
});
