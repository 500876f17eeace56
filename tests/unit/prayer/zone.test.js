import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatClock, formatCountdown, formatZoneOffset } from '../../../src/utils/time/format.js';
import { civilDateIn, isKnownZone } from '../../../src/utils/time/zone.js';

const NOON = Date.parse('2027-01-06T12:00Z');

test('a phone whose Intl rejects a zone’s new name gets its clock from the older one', (t) => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    if (/Kolkata|Kyiv/.test(options.timeZone)) throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locale, options);
  });
  assert.equal(formatZoneOffset(NOON, 'Asia/Kolkata'), 'UTC+05:30');
  assert.equal(formatClock(NOON, 'Europe/Kyiv', true), '14:00');
});

test('a name that is no zone is not known', () => {
  assert.deepEqual(['Mars/Olympus', '', undefined, null].filter(isKnownZone), []);
});

test('the hour after midnight belongs to the new day, on either clock', () => {
  const instant = Date.parse('2027-01-06T19:05Z');
  assert.equal(civilDateIn(instant, 'Asia/Karachi'), '2027-01-07');
  assert.equal(formatClock(instant, 'Asia/Karachi', true), '00:05');
  assert.equal(formatClock(instant, 'Asia/Karachi', false), '12:05 AM');
  assert.equal(formatClock(NOON, 'UTC', false), '12:00 PM');
  assert.equal(formatZoneOffset(NOON, 'America/St_Johns'), 'UTC−03:30');
});

test('a countdown reaches zero only when its time has come', () => {
  assert.deepEqual([45_296_000, 1, 0, -900].map(formatCountdown), [
    '12:34:56',
    '00:00:01',
    '00:00:00',
    '00:00:00',
  ]);
});
