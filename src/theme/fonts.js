import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = {
  ...Ionicons.font,
  Amiri: Amiri_400Regular,
  AmiriQuran: AmiriQuran_400Regular,
  Nastaliq: NotoNastaliqUrdu_400Regular,
};
