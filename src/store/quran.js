import * as v from 'valibot';
import { TRANSLATIONS } from '../data/textCredits';
import { wholeNumber } from '../utils/wholeNumber';
import { chooseTranslationLanguage } from './duas';
import { createPersistedStore } from './persistence/stores';
import { useSettings } from './settings';

const translationIn = (language) =>
  v.picklist(Object.keys(TRANSLATIONS).filter((id) => TRANSLATIONS[id].language === language));

/** `translations` holds the choice for each language; Settings holds the language. */
const useQuranOptions = createPersistedStore({
  key: 'quranOptions',
  schema: v.object({
    showTranslation: v.boolean(),
    translations: v.object({ en: translationIn('en'), ur: translationIn('ur') }),
  }),
  defaults: { showTranslation: true, translations: { en: 'saheeh', ur: 'maududi' } },
});

export const useQuranPosition = createPersistedStore({
  key: 'quranPosition',
  schema: v.object({
    position: v.nullable(v.object({ surah: wholeNumber(1), ayah: wholeNumber(1) })),
  }),
  defaults: { position: null },
});

/** The id of the translation to show, or null for Arabic alone. */
export function useTranslationId() {
  const language = useSettings((state) => state.translationLang);
  return useQuranOptions((state) => (state.showTranslation ? state.translations[language] : null));
}

export function chooseTranslation(id) {
  useQuranOptions.setState({ showTranslation: id !== null });
  if (id === null) return;
  const { language } = TRANSLATIONS[id];
  useQuranOptions.setState((state) => ({
    translations: { ...state.translations, [language]: id },
  }));
  if (language !== useSettings.getState().translationLang) chooseTranslationLanguage(language);
}

export function saveQuranPosition(surah, ayah) {
  const { position } = useQuranPosition.getState();
  if (position?.surah === surah && position.ayah === ayah) return;
  useQuranPosition.setState({ position: { surah, ayah } });
}
