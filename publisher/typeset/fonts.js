import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES = {
  amiri: resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
  amiriBold: resolve('@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf'),
  quran: resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf'),
  urdu: resolve('@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf'),
};
