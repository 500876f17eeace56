import * as v from 'valibot';
import { translate } from '../i18n';
import { createPersistedStore } from './persistence/stores';

export const THEMES = ['system', 'light', 'dark'];
export const LANGUAGES = ['en', 'ur'];

export const useSettings = createPersistedStore({
  key: 'settings',
  schema: v.object({
    theme: v.picklist(THEMES),
    uiLang: v.picklist(LANGUAGES),
    translationLang: v.picklist(LANGUAGES),
    onboardingDone: v.boolean(),
    onlineCitySearchAccepted: v.boolean(),
  }),
  defaults: {
    theme: 'system',
    uiLang: 'en',
    translationLang: 'en',
    onboardingDone: false,
    onlineCitySearchAccepted: false,
  },
});

/** A string in the interface's language, for code outside React. */
export const say = (key, values) => translate(useSettings.getState().uiLang, key, values);
