import { readFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import * as harfbuzz from 'harfbuzzjs';

/** Font units to the em, in all of these fonts. A PDF gives widths in the same units. */
export const EM = 1000;

function faceOf(file) {
  const bytes = readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/${file}.ttf`)));
  let tables;
  return {
    name: file.split('/').at(-1),
    shaper: new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(bytes))),
    get tables() {
      return (tables ??= createFont(bytes, { type: 'ttf', compound2simple: true }).get());
    },
  };
}

/** Each face, by family and weight. */
export const FONTS = {
  Amiri: {
    regular: faceOf('amiri/400Regular/Amiri_400Regular'),
    bold: faceOf('amiri/700Bold/Amiri_700Bold'),
  },
  'Amiri Quran': { regular: faceOf('amiri-quran/400Regular/AmiriQuran_400Regular') },
  'Noto Nastaliq Urdu': {
    regular: faceOf('noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular'),
  },
};
