import { readFileSync } from 'node:fs';

const read = (file) => readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/${file}`)));

/** The bytes of each font, by family and weight. */
export const FONTS = {
  Amiri: {
    regular: read('amiri/400Regular/Amiri_400Regular.ttf'),
    bold: read('amiri/700Bold/Amiri_700Bold.ttf'),
  },
  'Amiri Quran': { regular: read('amiri-quran/400Regular/AmiriQuran_400Regular.ttf') },
  'Noto Nastaliq Urdu': {
    regular: read('noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf'),
  },
};
