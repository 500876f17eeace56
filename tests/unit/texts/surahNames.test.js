import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSurahs } from '../../../src/utils/quran/names.js';
import { readGenerated } from '../../support/texts.js';

const surahs = readGenerated('quran/index.json');
const find = (typed) =>
  findSurahs(surahs, typed).map(({ surah, ayah }) => [surah.number, ayah].join(':'));

test('every surah is found first by its number and by each of its two names', () => {
  for (const { number, name, nameArabic } of surahs) {
    for (const typed of [String(number), name, nameArabic, `سورة ${nameArabic}`]) {
      const [{ surah, isWhole }] = findSurahs(surahs, typed);
      assert.deepEqual([surah.number, isWhole], [number, true], typed);
    }
  }
});

test('names and numbers are found as people type them', () => {
  const cases = {
    '2:255': [
      '2:255',
      '2 255',
      '۲:۲۵۵',
      '2.255',
      'baqara 255',
      'albaqarah255',
      'Baqarah 2:255-257',
    ],
    '2:': ['Surah Baqra', 'سورہ بقرہ', 'the cow', 'گائے', 'baq'],
    '3:7': ['Aal-e-Imran 7', 'Al Imran, ayah 7', 'آل عمران آیت ۷'],
    '17:': ['Bani Israel', 'بنی اسرائیل', 'isra'],
    '21:': ['Anbiya', 'انبیاء'],
    '36:': ['Yaseen', 'ya sin', 'یٰسین', 'یٰسٓ', 'Yasin Sharif'],
    '55:': ['Rehman', 'al-Rahman', 'رحمٰن'],
    '56:': ['waqia', 'واقعہ'],
    '62:': ['Jumma', 'جمعہ'],
    '108:': ['Kausar', 'کوثر'],
    '114:': ['nas', 'Naas'],
  };
  for (const [place, typings] of Object.entries(cases)) {
    for (const typed of typings) assert.equal(find(typed)[0], place, typed);
  }
});

test('a beginning is not a whole name, and what names no surah finds none', () => {
  assert.equal(findSurahs(surahs, 'Kafi 12')[0].isWhole, false);
  for (const typed of ['115', '0:1', 'Bukhari 12', 'xyz']) assert.deepEqual(find(typed), [], typed);
  for (const typed of ['', 'surah', 'al-']) assert.equal(find(typed).length, 114, typed);
});
