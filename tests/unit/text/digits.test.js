import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseWholeNumber } from '../../../src/utils/text/digits.js';

test('a number reads the same in Latin, Arabic, Urdu and full-width digits', () => {
  const zeros = fc.constantFrom(0x30, 0x660, 0x6f0, 0xff10);
  const padding = fc.constantFrom('', ' ', '\u00a0', '\u200f', '\n');
  fc.assert(
    fc.property(fc.nat(1e9), zeros, padding, (number, zero, pad) => {
      const digits = [...String(number)].map((digit) => String.fromCharCode(zero + Number(digit)));
      return parseWholeNumber(pad + digits.join('') + pad) === number;
    }),
    { seed: 1 },
  );
});

test('thousands separators are read', () => {
  assert.equal(parseWholeNumber('100,000'), 100_000);
  assert.equal(parseWholeNumber('١٬٢٣٤'), 1234);
});

test('anything else is refused', () => {
  for (const typed of ['', '12abc', '1e2', '-1', '2.5', '2,5', '0x10', '1 2', '9'.repeat(40)]) {
    assert.equal(parseWholeNumber(typed), null, typed);
  }
});
