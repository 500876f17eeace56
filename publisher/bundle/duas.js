import { prepareDuas } from '../duas/prepare.js';
import { writeGenerated } from './output.js';
import { writeTexts } from './texts.js';

export async function bundleDuas() {
  const { duas, missing } = await prepareDuas();
  const index = {
    duas: duas.map(({ lines, source, collection, ...summary }) => summary),
    incompleteCategories: [...new Set(missing.map(({ category }) => category))],
  };
  await writeTexts(
    'duas',
    index,
    duas.map((dua) => [dua.id, dua]),
  );
  await writeGenerated('duas/status.json', JSON.stringify({ complete: missing.length === 0 }));
  if (missing.length > 0) {
    const total = duas.length + missing.length;
    console.warn(`Duas: bundled ${duas.length} of ${total}, since ${missing[0].reason}.`);
  }
}
