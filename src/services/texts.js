// The Quran and the duas, which `npm run content` prepares. Each is read when it is first opened.
import duaLoaders from '../../generated/duas/loaders';
import surahLoaders from '../../generated/quran/loaders';

const dataOf = async (pendingModule) => (await pendingModule)?.default ?? null;

export const loadSurahList = () => dataOf(import('../../generated/quran/index.json'));

/** Resolves to null if there is no such surah. */
export const loadSurah = (number) => dataOf(surahLoaders.get(number)?.());

export const loadDuaIndex = () => dataOf(import('../../generated/duas/index.json'));

/** Resolves to null if there is no such dua. */
export const loadDua = (id) => dataOf(duaLoaders.get(id)?.());
