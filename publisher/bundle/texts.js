import { writeGenerated } from './output.js';

/**
 * Writes `<folder>/index.json`, a file for each of `texts` (a list of `[id, data]`), and
 * `<folder>/loaders.js`. The bundler splits the app at each loader, so a text is read only when it
 * is opened.
 */
export function writeTexts(folder, index, texts) {
  const loaders = texts.map(
    ([id]) => `  [${JSON.stringify(id)}, () => import('./texts/${id}.json')],\n`,
  );
  return Promise.all([
    writeGenerated(`${folder}/index.json`, JSON.stringify(index)),
    writeGenerated(`${folder}/loaders.js`, `export default new Map([\n${loaders.join('')}]);\n`),
    ...texts.map(([id, data]) =>
      writeGenerated(`${folder}/texts/${id}.json`, JSON.stringify(data)),
    ),
  ]);
}
