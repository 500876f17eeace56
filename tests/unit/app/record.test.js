import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { decodeRecord } from '../../../src/utils/storage/record.js';

const schema = v.object({
  name: v.nullable(v.string()),
  sizes: v.array(v.number()),
  alerts: v.object({ fajr: v.boolean(), isha: v.boolean() }),
});
const defaults = { name: 'none', sizes: [1, 2], alerts: { fajr: true, isha: true } };
const decode = (data) => decodeRecord(schema, JSON.stringify({ version: 1, data }), defaults);

test('a field that was added later takes its default, at any depth, and the rest is kept', () => {
  assert.deepEqual(decode({ name: 'mine', alerts: { fajr: false } }), {
    name: 'mine',
    sizes: [1, 2],
    alerts: { fajr: false, isha: true },
  });
});

test('a stored null or empty list is a choice, which no default replaces', () => {
  assert.deepEqual(decode({ name: null, sizes: [] }), { ...defaults, name: null, sizes: [] });
});

test('defaults hide no damage', () => {
  for (const data of [undefined, null, 7, 'text', [], { name: 7 }, { alerts: null }]) {
    assert.equal(decode(data), undefined, JSON.stringify(data));
  }
});
