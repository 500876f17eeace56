import zoneAt from '@photostructure/tz-lookup';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { ROOT } from '../../../scripts/paths.js';
import { toHijri } from '../../../src/utils/hijri/convert.js';
import { hijriCivilDateAt, nextPrayer, prayerDay } from '../../../src/utils/prayer/days.js';
import { ASR_SCHOOLS, METHOD_IDS, suggestMethod } from '../../../src/utils/prayer/methods.js';
import { byTimeName, TIME_NAMES } from '../../../src/utils/prayer/names.js';
import { prayerTimes } from '../../../src/utils/prayer/times.js';
import { addDays } from '../../../src/utils/time/civilDate.js';
import { formatClock } from '../../../src/utils/time/format.js';
import { MINUTE_MS } from '../../../src/utils/time/units.js';
import { civilDateIn } from '../../../src/utils/time/zone.js';
import { KARACHI, LONDON } from '../../support/prayer.js';
import {
  ephemerisDays,
  hasReference,
  timetableGaps,
  TIMETABLES,
} from '../../support/prayerReference.js';

const OSLO = { lat: 59.9139, lon: 10.7522, timezone: 'Europe/Oslo', method: 'mwl' };
const MAKKAH = { lat: 21.4225, lon: 39.8262, timezone: 'Asia/Riyadh', method: 'ummAlQura' };
const KARACHI_DAY = { ...KARACHI, date: '2027-01-06', method: 'mwl' };
const needsReference = { skip: !hasReference && 'the reference times are absent' };

function clockTimes(input) {
  const { times } = prayerTimes(input);
  return byTimeName((name) => formatClock(times[name], input.timezone, true));
}

function assertSoundDay(input) {
  const { times } = prayerTimes(input);
  const { fajr, sunrise, dhuhr, asr, sunset, maghrib, isha, midnight } = times;
  const tomorrow = prayerTimes({ ...input, date: addDays(input.date, 1) }).times;
  const where = JSON.stringify(input);
  assert.ok(
    TIME_NAMES.every((name) => times[name] % MINUTE_MS === 0),
    where,
  );
  assert.equal(civilDateIn(dhuhr, input.timezone), input.date, where);
  assert.ok(fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < sunset, where);
  assert.ok(sunset <= maghrib && maghrib <= isha && isha < tomorrow.fajr, where);
  assert.ok(sunset < midnight && midnight < tomorrow.sunrise, where);
}

test('480 days agree with the ephemeris to the rounded minute', needsReference, () => {
  const days = ephemerisDays();
  assert.equal(days.length, 480);
  for (const { place, date, method, estimated, computed, gaps } of days) {
    assert.ok(Math.max(...gaps) <= 45, `${place} ${date} ${method}: ${gaps}`);
    assert.deepEqual(computed.estimated, estimated);
  }
});

for (const name of Object.keys(TIMETABLES)) {
  test(`the ${name} timetable agrees within two minutes`, needsReference, () => {
    const gaps = timetableGaps(name);
    assert.equal(gaps.length, 72);
    assert.ok(Math.max(...gaps) <= 2, String(gaps));
  });
}

test('acceptance check 2: Hanafi moves Asr later than Shafi’i, and nothing else', () => {
  const shafii = clockTimes({ ...KARACHI_DAY, method: 'shafii' });
  assert.deepEqual([shafii.fajr, shafii.asr, shafii.isha], ['05:57', '15:38', '19:19']);
  assert.deepEqual(clockTimes({ ...KARACHI_DAY, method: 'hanafi' }), { ...shafii, asr: '16:22' });
});

test('acceptance check 3: Leva has Maghrib after sunset and Imsak ten minutes before Fajr', () => {
  const { times } = prayerTimes({ ...KARACHI_DAY, method: 'leva' });
  assert.ok(times.maghrib > times.sunset);
  assert.equal(times.fajr - times.imsak, 10 * MINUTE_MS);
});

test('an offset moves its own time, and Fajr’s moves Imsak too', () => {
  const plain = prayerTimes(KARACHI_DAY).times;
  const { times } = prayerTimes({ ...KARACHI_DAY, offsets: { fajr: -30, maghrib: 3 } });
  assert.deepEqual(
    byTimeName((name) => (times[name] - plain[name]) / MINUTE_MS),
    { ...byTimeName(() => 0), imsak: -30, fajr: -30, maghrib: 3 },
  );
});

test('Umm al-Qura’s Isha is two hours after Maghrib on the days of Ramadan only', () => {
  const { maghrib, isha } = clockTimes({ ...MAKKAH, date: '2027-02-20' });
  assert.deepEqual([maghrib, isha], ['18:21', '20:21']);
  const delays = ['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'].map((date) => {
    const { times } = prayerTimes({ ...MAKKAH, date });
    return (times.isha - times.maghrib) / MINUTE_MS;
  });
  assert.deepEqual(delays, [90, 120, 120, 90]);
});

test('a day with no sunset keeps its own Dhuhr and says that it borrows the rest', () => {
  const input = {
    lat: 66.72,
    lon: 17.72,
    timezone: 'Europe/Stockholm',
    date: '2027-06-21',
    method: 'mwl',
  };
  assert.equal(clockTimes(input).dhuhr, '12:51');
  assert.equal(prayerTimes(input).polar, true);
  assertSoundDay(input);
});

test('a true Maghrib that would follow an estimated Isha is estimated too', () => {
  const input = { ...OSLO, lat: 63.43, lon: 10.4, date: '2027-06-01', method: 'leva' };
  assert.deepEqual(prayerTimes(input).estimated, ['fajr', 'maghrib', 'isha']);
  assertSoundDay(input);
});

test('anywhere on any day, no time is missing, out of order or on the wrong day', () => {
  const degrees = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
  const day = fc.record({
    lat: fc.oneof(degrees(-90, 90), degrees(47, 70), degrees(-70, -47)),
    lon: degrees(-180, 180),
    date: fc.nat(4 * 365).map((days) => addDays('2026-01-01', days)),
    method: fc.constantFrom(...METHOD_IDS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  });
  fc.assert(
    fc.property(fc.noBias(day), (input) =>
      assertSoundDay({ ...input, timezone: zoneAt(input.lat, input.lon) }),
    ),
    { seed: 7, numRuns: 5000 },
  );
});

test('every day of a year is sound at the poles, the polar circle and the date line', () => {
  const places = [
    { lat: 90, lon: 0, timezone: 'UTC', method: 'leva' },
    { lat: -90, lon: 139, timezone: 'Antarctica/McMurdo', method: 'ummAlQura' },
    { lat: 66.5, lon: 25.7, timezone: 'Europe/Helsinki', method: 'ithnaAshari' },
    { lat: 1.87, lon: -157.4, timezone: 'Pacific/Kiritimati', method: 'hanafi' },
    { lat: 52.8, lon: 173.2, timezone: 'America/Adak', method: 'mwl' },
  ];
  for (const place of places) {
    for (let days = 0; days < 365; days++) {
      assertSoundDay({ ...place, date: addDays('2027-01-01', days) });
    }
  }
});

test('plain Node gives the same times whatever the device’s own zone', () => {
  const input = { ...LONDON, date: '2027-03-28', method: 'mwl' };
  const script = `import { prayerTimes } from './src/utils/prayer/times.js';
    console.log(JSON.stringify(prayerTimes(${JSON.stringify(input)})));`;
  for (const TZ of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu']) {
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      cwd: ROOT,
      env: { TZ },
    });
    assert.deepEqual(JSON.parse(output), prayerTimes(input));
  }
});

test('bad input is refused with its cause', () => {
  const refusals = [
    [{ date: '2027-02-30' }, /YYYY-MM-DD/],
    [{ lat: 91 }, /latitude/],
    [{ lon: NaN }, /longitude/],
    [{ timezone: 'Mars/Olympus' }, /time zone/],
    [{ timezone: undefined }, /time zone/],
    [{ method: 'constructor' }, /Unknown method/],
    [{ asrSchool: 'maliki' }, /Asr school/],
    [{ offsets: { fajr: 31 } }, /offset/],
    [{ offsets: { zuhr: 1 } }, /Unknown time/],
  ];
  for (const [change, message] of refusals) {
    assert.throws(() => prayerTimes({ ...KARACHI_DAY, ...change }), message);
  }
});

test('an Isha after 00:00 is next until it passes, and then Fajr is', () => {
  const isha = nextPrayer(OSLO, Date.parse('2027-06-22T00:05+02:00'));
  assert.deepEqual([isha.name, formatClock(isha.at, OSLO.timezone, true)], ['isha', '00:12']);
  const { name, date } = nextPrayer(OSLO, isha.at);
  assert.deepEqual([name, date], ['fajr', '2027-06-22']);
});

test('the Hijri day changes at Maghrib, also where that falls after 00:00', () => {
  const hijriAt = (time) =>
    toHijri(hijriCivilDateAt({ ...KARACHI, method: 'mwl' }, Date.parse(time)));
  assert.deepEqual(hijriAt('2027-02-07T18:19+05:00'), { year: 1448, month: 8, day: 30 });
  assert.deepEqual(hijriAt('2027-02-07T18:23+05:00'), { year: 1448, month: 9, day: 1 });
  const reykjavik = { lat: 64.1466, lon: -21.9426, timezone: 'Atlantic/Reykjavik', method: 'mwl' };
  assert.equal(hijriCivilDateAt(reykjavik, Date.parse('2027-06-22T00:01Z')), '2027-06-21');
  assert.equal(hijriCivilDateAt(reykjavik, Date.parse('2027-06-22T00:06Z')), '2027-06-22');
});

test('a cached day is never served for other inputs', () => {
  const changes = [
    {},
    { lat: 30 },
    { lon: 70 },
    { timezone: 'Pacific/Honolulu' },
    { method: 'leva' },
    { asrSchool: 'hanafi' },
    { offsets: { isha: 5 } },
  ];
  for (const change of changes) {
    const input = { ...KARACHI_DAY, ...change };
    assert.deepEqual(prayerDay(input, input.date), prayerTimes(input));
  }
});

test('each tradition has its own suggestion for a region', () => {
  const suggested = (zone) => ['shia', 'sunni'].map((tradition) => suggestMethod(tradition, zone));
  assert.deepEqual(suggested('Asia/Tehran'), ['ithnaAshari', 'mwl']);
  assert.deepEqual(suggested('Asia/Calcutta'), ['leva', 'karachi']);
  assert.deepEqual(suggested('Asia/Riyadh'), ['leva', 'ummAlQura']);
});
