import { createContext, use, useCallback } from 'react';
import { translate } from './translate';

export { isRtlLanguage, translate } from './translate';

export const LanguageContext = createContext('en');

export const useLanguage = () => use(LanguageContext);

export function useT() {
  const language = useLanguage();
  return useCallback((key, values) => translate(language, key, values), [language]);
}
