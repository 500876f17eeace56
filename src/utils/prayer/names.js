/** The rows of a day, in order. */
export const TIME_NAMES = [
  'imsak',
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'sunset',
  'maghrib',
  'isha',
  'midnight',
];

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

export const byTimeName = (valueOf) =>
  Object.fromEntries(TIME_NAMES.map((name) => [name, valueOf(name)]));
