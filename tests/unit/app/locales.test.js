import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../../scripts/paths.js';
import en from '../../../src/i18n/locales/en/index.js';
import ur from '../../../src/i18n/locales/ur/index.js';
import { translate } from '../../../src/i18n/translate.js';
import { hasArabicScript, startsRightToLeft } from '../../../src/utils/text/script.js';

const withoutSingulars = (strings) => Object.keys(strings).filter((key) => !key.endsWith('.one'));
const placeholdersOf = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

test('English and Urdu have the same keys and placeholders', () => {
  assert.deepEqual(withoutSingulars(ur).sort(), withoutSingulars(en).sort());
  for (const key of withoutSingulars(en)) {
    assert.deepEqual(placeholdersOf(ur[key]), placeholdersOf(en[key]), key);
  }
});

test('every key that the code names exists', () => {
  const source = path.join(ROOT, 'src');
  const keys = readdirSync(source, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => [
      ...readFileSync(path.join(source, name), 'utf8').matchAll(/\bt\('([^']+)'/g),
    ])
    .map((match) => match[1]);
  assert.ok(keys.length > 0);
  assert.deepEqual(
    keys.filter((key) => !(key in en)),
    [],
  );
});

test('a value stays text, and is isolated when it runs the other way', () => {
  assert.equal(translate('en', 'common.increase', { name: '$& {name}' }), 'Increase $& {name}');
  assert.equal(translate('en', 'common.increase', { name: 'فجر' }), 'Increase \u2068فجر\u2069');
});

test('an Urdu sentence runs right to left, also when it opens with a Latin name', () => {
  const latinValues = new Proxy({}, { get: () => 'Karachi' });
  const leftToRight = Object.keys(ur).filter(
    (key) => hasArabicScript(ur[key]) && !startsRightToLeft(translate('ur', key, latinValues)),
  );
  assert.deepEqual(leftToRight, []);
});
