import { openSync } from 'fontkit';
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { withAyahMark } from '../../../src/utils/quran/ayah.js';
import { scriptForUrdu } from '../../../src/utils/text/nastaliq.js';
import { bundledDua, bundledSurah, readGenerated } from '../../support/texts.js';

const { resolve } = createRequire(import.meta.url);
const font = (folder, name) =>
  openSync(resolve(`@expo-google-fonts/${folder}/400Regular/${name}_400Regular.ttf`));
const FONTS = {
  quran: font('amiri-quran', 'AmiriQuran'),
  arabic: font('amiri', 'Amiri'),
  urdu: font('noto-nastaliq-urdu', 'NotoNastaliqUrdu'),
};

function assertDrawn(script, text, where) {
  const lacking = [...new Set(text.replace(/[\s\p{Cf}]/gu, ''))]
    .map((character) => character.codePointAt(0))
    .filter((code) => !FONTS[script].hasGlyphForCodePoint(code));
  if (lacking.length > 0) assert.fail(`${where}: ${script} lacks U+${lacking[0].toString(16)}`);
}

test('the fonts have every character of the Quran and its Urdu translations', () => {
  for (const { number } of readGenerated('quran/index.json')) {
    const { arabic, translations } = bundledSurah(number);
    arabic.forEach((text, at) => {
      const where = `${number}:${at + 1}`;
      assertDrawn('quran', withAyahMark(text, at + 1), where);
      for (const urdu of [translations.maududi[at], translations.jawadi[at]]) {
        assertDrawn(scriptForUrdu(urdu), urdu, where);
      }
    });
  }
});

test('the fonts have every Arabic and Urdu character of the duas', () => {
  for (const { id } of readGenerated('duas/index.json').duas) {
    const { lines, collection } = bundledDua(id);
    for (const { arabic = '', urdu = '' } of lines) {
      assertDrawn(collection === 'quran' ? 'quran' : 'arabic', arabic, id);
      assertDrawn(scriptForUrdu(urdu), urdu, id);
    }
  }
});
