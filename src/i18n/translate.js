import { hasArabicScript } from '../utils/text/script.js';
import en from './locales/en/index.js';
import ur from './locales/ur/index.js';

const LOCALES = { en, ur };

export const isRtlLanguage = (language) => language === 'ur';

/** Keeps a value written in the other direction from reordering the sentence around it. */
function isolate(value, language) {
  const text = String(value);
  const opposes = isRtlLanguage(language) ? /[a-z]/i.test(text) : hasArabicScript(text);
  return opposes ? `\u2068${text}\u2069` : text;
}

/** Looks up `key`, or `key.one` when `values.count` is 1, and fills in its `{placeholders}`. */
export function translate(language, key, values = {}) {
  const strings = LOCALES[language];
  const template = (values.count === 1 && strings[`${key}.one`]) || strings[key] || key;
  return template.replace(/\{(\w+)\}/g, (_, name) => isolate(values[name], language));
}
