import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
  OFFSETS,
  shiftedCalendar,
  sightedCalendar,
  sightingsSchema,
} from '../../../src/utils/hijri/adjust.js';
import {
  hijriDateIn,
  LAST_MONTH_INDEX,
  monthIndex,
  nearestMonthIndex,
  toHijri,
  UMM_AL_QURA,
} from '../../../src/utils/hijri/convert.js';
import { dayIn, daysOfMonth, weeksOf } from '../../../src/utils/hijri/month.js';
import { addDays, partsOf, weekdayOf } from '../../../src/utils/time/civilDate.js';

const RAMADAN_1448 = monthIndex({ year: 1448, month: 9 });
const firstDayOf = (calendar, index) => daysOfMonth(calendar, index)[0].civilDate;

function* daysBetween(first, last) {
  for (let date = first; date <= last; date = addDays(date, 1)) yield date;
}

/** Walks the days, and fails if a date repeats or is skipped, or a month has an impossible length. */
function assertConsecutive(calendar, first, last) {
  let before = hijriDateIn(calendar, addDays(first, -1));
  for (const date of daysBetween(first, last)) {
    const now = hijriDateIn(calendar, date);
    const monthsOn = monthIndex(now) - monthIndex(before);
    const follows =
      monthsOn === 0
        ? now.day === before.day + 1 && now.day <= 30
        : monthsOn === 1 && now.day === 1 && before.day >= 29;
    if (!follows) assert.fail(`${date} is ${JSON.stringify(now)} after ${JSON.stringify(before)}`);
    before = now;
  }
}

test('every day from 1343 to 1500 AH agrees with the table', () => {
  for (const date of daysBetween('1924-08-01', '2077-11-16')) {
    assert.deepEqual(toHijri(date), gregorianToHijri(partsOf(date)), date);
  }
});

test("from 1420 to 1450 AH the dates agree with ICU's Umm al-Qura calendar", () => {
  const icu = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  for (const date of daysBetween('1999-04-17', '2029-04-14')) {
    const [month, day, year] = icu.format(new Date(date)).match(/\d+/g).map(Number);
    assert.deepEqual(toHijri(date), { year, month, day }, date);
  }
});

test('an offset of +1 makes the date one later, across the end of a month', () => {
  assert.deepEqual(toHijri('2027-02-07'), { year: 1448, month: 8, day: 30 });
  assert.deepEqual(toHijri('2027-02-07', 1), { year: 1448, month: 9, day: 1 });
  assert.deepEqual(toHijri('2027-02-08', -2), { year: 1448, month: 8, day: 29 });
});

test('under each offset, no date from 1400 to 1500 AH repeats or is skipped', () => {
  for (const offset of OFFSETS) {
    const calendar = shiftedCalendar(offset);
    assertConsecutive(calendar, '1979-11-21', '2077-11-14');
    assert.deepEqual(hijriDateIn(calendar, '2027-02-07'), toHijri('2027-02-07', offset));
  }
});

test('outside the table there is no date, and the nearest month is one of its ends', () => {
  assert.equal(toHijri('1924-07-31'), null);
  assert.equal(toHijri('2077-11-17'), null);
  assert.equal(toHijri('2077-11-16', 1), null);
  assert.equal(dayIn(UMM_AL_QURA, '9999-12-31'), null);
  assert.equal(nearestMonthIndex(UMM_AL_QURA, '1800-01-01'), 0);
  assert.equal(nearestMonthIndex(UMM_AL_QURA, '2200-01-01'), LAST_MONTH_INDEX);
});

test('what is not a date or an offset is refused', () => {
  for (const text of ['2027-02-30', '7 February', '', undefined]) {
    assert.throws(() => toHijri(text), /Not a YYYY-MM-DD date/);
  }
  assert.throws(() => toHijri('2027-02-07', 0.5), /Not a number of days/);
  assert.throws(() => toHijri('2027-02-07', '1'), /Not a number of days/);
});

test('with no sightings the calendar is the table', () => {
  assert.deepEqual(sightedCalendar([], 'UTC'), UMM_AL_QURA);
});

test('a sighting moves the start of its month, and only the months that must follow', () => {
  const calendar = sightedCalendar([{ monthKey: '1448-09', offsetDays: -1 }], 'UTC');
  assert.equal(firstDayOf(calendar, RAMADAN_1448), '2027-02-09');
  // Rajab and Sha'ban have 30 days in the table and Ramadan has 29, so these move with it.
  const moved = calendar.flatMap((day, at) => (day === UMM_AL_QURA[at] ? [] : at - RAMADAN_1448));
  assert.deepEqual(moved, [-2, -1, 0, 1]);
});

test("a zone's own sighting wins over a general one, and other zones ignore it", () => {
  const sightings = [
    { monthKey: '1448-09', offsetDays: -1, timezones: ['Asia/Karachi'] },
    { monthKey: '1448-09', offsetDays: 1 },
  ];
  const startIn = (zone) => firstDayOf(sightedCalendar(sightings, zone), RAMADAN_1448);
  assert.equal(startIn('Asia/Karachi'), '2027-02-09');
  assert.equal(startIn('Europe/London'), '2027-02-07');
});

test('under any sightings no date repeats or is skipped, and the earliest holds', () => {
  const sighting = fc.record({
    monthKey: fc
      .tuple(fc.constantFrom(1448, 1449), fc.integer({ min: 1, max: 12 }))
      .map(([year, month]) => `${year}-${String(month).padStart(2, '0')}`),
    offsetDays: fc.constantFrom(...OFFSETS),
  });
  const lists = fc.uniqueArray(sighting, { minLength: 1, selector: (it) => it.monthKey });
  fc.assert(
    fc.property(lists, (sightings) => {
      const calendar = sightedCalendar(sightings, 'UTC');
      assertConsecutive(calendar, '2025-06-01', '2029-06-01');
      const [earliest] = sightings.toSorted((a, b) => a.monthKey.localeCompare(b.monthKey));
      const [year, month] = earliest.monthKey.split('-').map(Number);
      const index = monthIndex({ year, month });
      assert.equal(calendar[index], UMM_AL_QURA[index] - earliest.offsetDays);
    }),
    { seed: 1448, numRuns: 150 },
  );
});

test('a published list with a bad entry is refused', () => {
  for (const change of [
    { monthKey: '1448-13' },
    { monthKey: '1448-9' },
    { monthKey: '1501-01' },
    { offsetDays: 3 },
    { offsetDays: '1' },
    { timezones: 'Asia/Karachi' },
  ]) {
    const entry = { monthKey: '1448-09', offsetDays: 1, ...change };
    assert.equal(v.is(sightingsSchema, [entry]), false, JSON.stringify(change));
  }
});

test('an occasion on 30 Safar is marked on the 29th in 1449, and on the 30th in a long Safar', () => {
  const markedDay = (year) =>
    daysOfMonth(UMM_AL_QURA, monthIndex({ year, month: 2 })).findLast(({ occasions }) =>
      occasions.some(({ id }) => id === 'rida-death'),
    ).hijriDate.day;
  assert.equal(markedDay(1449), 29);
  assert.equal(markedDay(1448), 30);
});

test('the grid puts every day of a month once under its weekday', () => {
  for (let index = RAMADAN_1448; index < RAMADAN_1448 + 24; index++) {
    const days = daysOfMonth(UMM_AL_QURA, index);
    const cells = weeksOf(days).flat();
    assert.deepEqual(cells.filter(Boolean), days);
    assert.ok(cells.every((day, at) => !day || weekdayOf(day.civilDate) === at % 7));
  }
});
