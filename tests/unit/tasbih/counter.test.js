import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
  counterSchema,
  readCounterForm,
  STARTING_COUNTERS,
} from '../../../src/utils/tasbih/counter.js';

const read = (typed, others = []) => readCounterForm({ name: 'A', target: '1', ...typed }, others);

test('a name has 1 to 40 characters once its spaces are tidied', () => {
  assert.equal(read({ name: '  After \n Fajr ' }).values.name, 'After Fajr');
  for (const name of ['', '   ', '\u200f']) {
    assert.equal(read({ name }).errors.name, 'tasbih.error.nameEmpty');
  }
  assert.equal(read({ name: '🌙'.repeat(40) }).errors.name, undefined);
  assert.equal(read({ name: 'x'.repeat(41) }).errors.name, 'tasbih.error.nameLong');
});

test('a name is taken whatever its case, spacing, vowel marks or keyboard', () => {
  for (const name of ['after fajr', ' AFTER  FAJR', 'كِتَاب', 'کتاب']) {
    assert.equal(read({ name }, ['After Fajr', 'كتاب']).errors.name, 'tasbih.error.nameTaken');
  }
  assert.equal(read({ name: 'After Isha' }, ['After Fajr']).errors.name, undefined);
});

test('a target is a whole number from 1 to 100,000 in any digits', () => {
  const targets = { 1: 1, ' 33 ': 33, '۳۳': 33, '١٠٠': 100, '100,000': 100_000 };
  for (const [target, expected] of Object.entries(targets)) {
    const { values, errors } = read({ target });
    assert.deepEqual([values.target, errors.target], [expected, undefined]);
  }
  for (const target of ['', '0', '-1', '100001', '2.5', '1e2', '33 times']) {
    assert.equal(read({ target }).errors.target, 'tasbih.error.target', target);
  }
});

test('whatever the form accepts can be stored', () => {
  const typed = fc.record({
    name: fc.string({ unit: 'binary', maxLength: 45, size: 'max' }),
    target: fc.integer({ min: -5, max: 110_000 }).map(String),
  });
  fc.assert(
    fc.property(typed, (fields) => {
      const { values, errors } = read(fields);
      const storable = v.is(counterSchema, { ...STARTING_COUNTERS[0], ...values });
      assert.equal(storable, !errors.name && !errors.target);
    }),
    { seed: 33 },
  );
});
