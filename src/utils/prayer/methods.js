/**
 * Angles are degrees below the horizon. Without a `maghrib` angle, Maghrib is sunset. `asrSchool`
 * is the school that choosing the method sets.
 */
export const METHODS = {
  ithnaAshari: { tradition: 'shia', fajr: 17.7, maghrib: 4.5, isha: 14, asrSchool: 'standard' },
  leva: { tradition: 'shia', fajr: 16, maghrib: 4, isha: 14, asrSchool: 'standard' },
  hanafi: { tradition: 'sunni', fajr: 18, isha: 18, asrSchool: 'hanafi' },
  shafii: { tradition: 'sunni', fajr: 18, isha: 18, asrSchool: 'standard' },
  ummAlQura: { tradition: 'sunni', fajr: 18.5, ishaMinutes: 90, ramadanIshaMinutes: 120 },
  mwl: { tradition: 'sunni', fajr: 18, isha: 17 },
  karachi: { tradition: 'sunni', fajr: 18, isha: 18 },
};

export const METHOD_IDS = Object.keys(METHODS);

export const SHADOW_FACTORS = { standard: 1, hanafi: 2 };

export const ASR_SCHOOLS = Object.keys(SHADOW_FACTORS);

const REGIONAL_METHODS = [
  ['ithnaAshari', /^Asia\/Tehran$/],
  ['karachi', /^Asia\/(Karachi|Kolkata|Calcutta|Dhaka|Kabul|Kath?mandu)$/],
  ['ummAlQura', /^Asia\/(Riyadh|Aden|Bahrain|Dubai|Kuwait|Muscat|Qatar)$/],
  ['shafii', /^Asia\/(Brunei|Jakarta|Jayapura|Kuala_Lumpur|Kuching|Makassar|Pontianak|Singapore)$/],
  ['leva', /./],
  ['mwl', /./],
];

/** The method that a tradition commonly follows in the region of a time zone. */
export const suggestMethod = (tradition, zone) =>
  REGIONAL_METHODS.find(
    ([id, region]) => METHODS[id].tradition === tradition && region.test(zone),
  )[0];

/**
 * The settings that change when a method is chosen after `before`. An Asr school that the earlier
 * method set leaves with it, and one that the user set stays.
 */
export function chooseMethod(method, before) {
  const wasSetByMethod = METHODS[before.method]?.asrSchool === before.asrSchool;
  const kept = wasSetByMethod ? 'standard' : before.asrSchool;
  return { method, asrSchool: METHODS[method].asrSchool ?? kept };
}
