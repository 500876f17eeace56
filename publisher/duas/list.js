import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { CATEGORIES } from '../../src/utils/duas/categories.js';

// JSON is YAML too.
const readData = async (name) => parse(await readFile(new URL(name, import.meta.url), 'utf8'));

export const readPinnedList = () => readData('pinned.json');

/** Every chosen text, in the order shown, with its `works` looked up. */
export async function readDuaList() {
  const works = await readData('works.yaml');
  const entries = [];
  for (const category of CATEGORIES) {
    for (const [group, duas] of Object.entries(await readData(`list/${category}.yaml`))) {
      for (const dua of duas) {
        entries.push({ ...dua, category, group, works: dua.works?.map((id) => works[id]) });
      }
    }
  }
  return entries;
}
