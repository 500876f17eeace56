export const APP_CREDITS = [
  {
    title: 'Amiri and Amiri Quran',
    credit: 'Khaled Hosny and the Amiri project',
    licence: 'SIL OFL 1.1',
  },
  { title: 'Noto Nastaliq Urdu', credit: 'The Noto project', licence: 'SIL OFL 1.1' },
  { title: 'Ionicons', credit: 'Ionic', licence: 'MIT' },
  {
    title: 'GeoNames',
    credit: 'Cities and their time zones, from geonames.org',
    licence: 'CC BY 4.0',
  },
  {
    title: 'World Magnetic Model 2025',
    credit: 'NOAA and the British Geological Survey, through magvar',
    licence: 'Public domain; MIT package',
  },
  {
    title: 'tz-lookup',
    credit: 'Time zone borders, by PhotoStructure, from OpenStreetMap data',
    licence: 'CC0 1.0 package; ODbL data',
  },
  {
    title: 'PDFium',
    credit: 'The PDFium authors, through react-native-pdf and EmbedPDF',
    licence: 'BSD 3-Clause and Apache 2.0',
  },
  { title: 'React Native and Expo', credit: 'Meta, Expo and their contributors', licence: 'MIT' },
  {
    title: 'mushaf-mauri',
    credit: 'The Quran reader by Zizwar whose style this app follows',
    licence: 'MIT',
  },
];
