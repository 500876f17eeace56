import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { build } from 'esbuild';
import { ROOT } from '../../scripts/paths.js';

const { outputFiles } = await build({
  entryPoints: [path.join(ROOT, 'node_modules/expo-file-system/src/pathUtilities/index.ts')],
  bundle: true,
  write: false,
  format: 'esm',
});
const { PathUtilities } = await import(
  `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
);

const FOLDER = 'file:///data/user/0/org.example/files';

test('naming a plain file parses no URL, which a search would do for every volume', (t) => {
  const parsing = t.mock.method(globalThis, 'URL');
  for (const folder of [FOLDER, `${FOLDER}/`]) {
    assert.equal(PathUtilities.join(folder), folder);
    assert.equal(PathUtilities.join(folder, 'books/a1.pdf'), `${FOLDER}/books/a1.pdf`);
  }
  assert.equal(parsing.mock.callCount(), 0);
});

test('any other name is still escaped and resolved', () => {
  assert.equal(PathUtilities.join(FOLDER, 'a b#1%.pdf'), `${FOLDER}/a%20b%231%25.pdf`);
  assert.equal(PathUtilities.join(`${FOLDER}/books`, '../a.pdf'), `${FOLDER}/a.pdf`);
  assert.equal(PathUtilities.join(`${FOLDER}/`, '/a.pdf'), `${FOLDER}/a.pdf`);
  assert.equal(PathUtilities.join('file:///my files', 'a.pdf'), 'file:///my%20files/a.pdf');
});
