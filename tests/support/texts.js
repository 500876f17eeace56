import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A file of the content that `npm run content` prepared. Tests run from the project's root. */
export const readGenerated = (name) => JSON.parse(readFileSync(path.join('generated', name)));

export const bundledSurah = (number) => readGenerated(`quran/texts/${number}.json`);
export const bundledDua = (id) => readGenerated(`duas/texts/${id}.json`);

/** Whether the pinned files could be had. Without them, only the Quranic duas are bundled. */
export const hasAllDuas = () => readGenerated('duas/status.json').complete;
