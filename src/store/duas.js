import { useState } from 'react';
import * as v from 'valibot';
import { wholeNumber } from '../utils/wholeNumber';
import { createPersistedCollection, createPersistedStore } from './persistence/stores';
import { useSettings } from './settings';

export const FONT_SIZE = { min: 20, max: 44, step: 2 };

/** By dua id. */
export const useFavorites = createPersistedCollection({
  name: 'favorites',
  schema: v.object({ createdAt: v.number() }),
});

export function toggleFavorite(duaId) {
  useFavorites.put(duaId, useFavorites.getState()[duaId] ? undefined : { createdAt: Date.now() });
}

/** By dua id: the line, from 0, at which it was left unfinished. */
export const useDuaPlaces = createPersistedCollection({
  name: 'duaPlaces',
  schema: v.object({ line: wholeNumber(1) }),
});

export function saveDuaLine(duaId, line) {
  if (line === (useDuaPlaces.getState()[duaId]?.line ?? 0)) return;
  useDuaPlaces.put(duaId, line > 0 ? { line } : undefined);
}

/** `en` and `ur` say whether a translation shows. Null follows the translation language. */
export const useDuaOptions = createPersistedStore({
  key: 'duaOptions',
  schema: v.object({
    fontSize: v.pipe(v.number(), v.minValue(FONT_SIZE.min), v.maxValue(FONT_SIZE.max)),
    en: v.nullable(v.boolean()),
    ur: v.nullable(v.boolean()),
  }),
  defaults: { fontSize: 26, en: null, ur: null },
});

/** Sets the translation language, and has the duas follow it again. */
export function chooseTranslationLanguage(translationLang) {
  useSettings.setState({ translationLang });
  useDuaOptions.setState({ en: null, ur: null });
}

/**
 * Which translations of a dua show, and a function that toggles one. English stands in for Urdu
 * that a dua lacks; hiding it there holds for this reading only.
 */
export function useDuaTranslations(dua) {
  const language = useSettings((state) => state.translationLang);
  const en = useDuaOptions((state) => state.en) ?? language === 'en';
  const ur = useDuaOptions((state) => state.ur) ?? language === 'ur';
  const [allowsStandIn, setAllowsStandIn] = useState(true);
  const needsStandIn = ur && dua.urdu !== 'full';
  const shown = { en: en || (needsStandIn && allowsStandIn), ur };

  function toggle(toggled) {
    if (toggled === 'ur') {
      useDuaOptions.setState({ en: shown.en, ur: !ur });
      return;
    }
    if (needsStandIn) setAllowsStandIn(!shown.en);
    useDuaOptions.setState({ en: !shown.en && !needsStandIn });
  }

  return [shown, toggle];
}
