import { ESLint } from 'eslint';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROOT } from '../../scripts/paths.js';

const eslint = new ESLint({ cwd: ROOT });

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test('code that phones run may not use what Hermes lacks', async () => {
  for (const use of [
    '[].toSorted()',
    'Object.groupBy([], String)',
    'new Map().keys().map(String)',
  ]) {
    const code = `export default ${use};`;
    assert.deepEqual(await brokenRules('src/store/new.js', code), ['no-restricted-syntax']);
    assert.deepEqual(await brokenRules('src/services/new.web.js', code), []);
  }
  const allowed = 'export default [Object.keys({}).map(String), new Map().keys().next()];';
  assert.deepEqual(await brokenRules('src/store/new.js', allowed), []);
});

test('two subject folders may not import each other', async () => {
  const code = "import '../reader/session';";
  assert.deepEqual(await brokenRules('src/components/bookmarks/New.js', code), [
    'local/one-way-subjects',
  ]);
  assert.deepEqual(await brokenRules('src/components/home/New.js', code), []);
});
