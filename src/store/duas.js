import * as v from 'valibot';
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

/** `en` and `ur` say whether a translation shows. They are null until the user toggles them. */
export const useDuaOptions = createPersistedStore({
  key: 'duaOptions',
  schema: v.object({
    fontSize: v.pipe(v.number(), v.minValue(FONT_SIZE.min), v.maxValue(FONT_SIZE.max)),
    en: v.nullable(v.boolean()),
    ur: v.nullable(v.boolean()),
  }),
  defaults: { fontSize: 26, en: null, ur: null },
});

/** Which translations of a dua show. Untoggled, English stands in for Urdu that a dua lacks. */
export function useShownTranslations(dua) {
  const prefersUrdu = useSettings((state) => state.translationLang === 'ur');
  const en = useDuaOptions((state) => state.en);
  const ur = useDuaOptions((state) => state.ur);
  return { en: en ?? !(prefersUrdu && dua.urdu === 'full'), ur: ur ?? prefersUrdu };
}
