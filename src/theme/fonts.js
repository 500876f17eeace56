import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';

export const fontFiles = {
  Amiri: Amiri_400Regular,
  AmiriQuran: AmiriQuran_400Regular,
  Nastaliq: NotoNastaliqUrdu_400Regular,
};
