import fc from 'fast-check';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import wavefile from 'wavefile';
import { cutAtPause } from '../../../publisher/bundle/azanClip.js';
import { GENERATED_DIR } from '../../../scripts/paths.js';
import { soundFiles, VOICES } from '../../../src/data/voices.js';
import { planAlerts } from '../../../src/utils/prayer/alertPlan.js';
import { METHOD_IDS } from '../../../src/utils/prayer/methods.js';
import { byTimeName, PRAYER_NAMES } from '../../../src/utils/prayer/names.js';
import { soundingVoices, TONE } from '../../../src/utils/prayer/voices.js';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time/units.js';
import { KARACHI, LONDON } from '../../support/prayer.js';

const NOW = Date.parse('2027-01-06T12:36+05:00');

const plan = (changes) =>
  planAlerts({
    inputs: { ...KARACHI, method: 'mwl' },
    alertsOn: byTimeName((name) => PRAYER_NAMES.includes(name)),
    reminderMin: 0,
    alarmFor: 'fajr',
    gapMinutes: 1,
    voices: { fajr: 'malmo', other: 'aaqib' },
    now: NOW,
    ...changes,
  });

test('the five prayers are planned for seven days, Fajr with its own voice', () => {
  const alerts = plan();
  assert.equal(alerts.length, 35);
  assert.deepEqual(alerts[0], {
    id: '2027-01-06-dhuhr',
    name: 'dhuhr',
    at: NOW + 2 * MINUTE_MS,
    minutesBefore: 0,
    voiceId: 'aaqib',
    isAlarm: false,
  });
  assert.deepEqual([alerts[4].id, alerts[4].voiceId], ['2027-01-07-fajr', 'malmo']);
});

test('reminders and the other rows use the tone, and never cut off an azan', () => {
  const alerts = plan({ alertsOn: byTimeName(() => true), reminderMin: 5 });
  assert.equal(alerts.length, 64);
  assert.deepEqual(
    alerts.slice(0, 9).map(({ id, voiceId }) => `${id.slice(11)} ${voiceId}`),
    [
      'dhuhr aaqib',
      'asr-reminder null',
      'asr aaqib',
      'sunset-reminder null',
      'maghrib-reminder null',
      'sunset null',
      'maghrib aaqib',
      'isha-reminder null',
      'isha aaqib',
    ],
  );
});

test('any plan is the soonest alerts of the coming week, at most 64, each with its own id', () => {
  const settings = fc.record({
    inputs: fc.constantFrom(...METHOD_IDS).map((method) => ({ ...LONDON, method })),
    alertsOn: fc.record(byTimeName(() => fc.boolean())),
    reminderMin: fc.nat(60),
    now: fc.noBias(fc.nat(365 * 24 * 60)).map((minutes) => NOW + minutes * MINUTE_MS),
  });
  const property = fc.property(settings, (given) => {
    const alerts = plan(given);
    const times = alerts.map(({ at }) => at);
    assert.ok(alerts.length <= 64);
    assert.equal(new Set(alerts.map(({ id }) => id)).size, alerts.length);
    assert.deepEqual(
      times,
      times.toSorted((a, b) => a - b),
    );
    assert.ok(times.every((at) => at > given.now && at <= given.now + 7 * DAY_MS));
    assert.ok(alerts.every(({ name }) => given.alertsOn[name]));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('no two alerts sound at once, and no tone cuts off an azan or makes Doze put it off', () => {
  const settings = fc.record({
    method: fc.constantFrom(...METHOD_IDS),
    offsets: fc.record(byTimeName(() => fc.integer({ min: -9, max: 9 }))),
    alertsOn: fc.record(byTimeName(() => fc.boolean())),
    reminderMin: fc.nat(60),
    gapMinutes: fc.constantFrom(1, 10),
  });
  const property = fc.property(settings, ({ method, offsets, ...given }) => {
    const inputs = { ...KARACHI, method, offsets };
    const alerts = plan({ ...given, inputs });
    for (const [index, alert] of alerts.slice(1).entries()) {
      const least = Math.max(given.gapMinutes, alerts[index].voiceId ? 5 : 1);
      assert.ok(alert.at - alerts[index].at >= least * MINUTE_MS, alert.id);
    }
    // None is left out, and each tells its row's true time.
    const tomorrow = alerts.filter(({ id }) => id.startsWith('2027-01-07'));
    const rows = Object.values(given.alertsOn).filter(Boolean).length;
    assert.equal(tomorrow.length, rows * (given.reminderMin ? 2 : 1));
    for (const { name, at, minutesBefore } of tomorrow) {
      const alone = plan({ inputs, alertsOn: { [name]: true } });
      assert.ok(alone.some((row) => row.at === at + minutesBefore * MINUTE_MS));
    }
    const azans = alerts.filter(({ voiceId }) => voiceId);
    assert.deepEqual(
      azans,
      plan({
        inputs,
        alertsOn: {
          ...given.alertsOn,
          imsak: false,
          sunrise: false,
          sunset: false,
          midnight: false,
        },
      }).slice(0, azans.length),
    );
    // A rebuild just after an alert has sounded leaves the next ones as they were.
    const later = plan({ ...given, inputs, now: alerts[3]?.at ?? NOW });
    assert.deepEqual(later.slice(0, 2), alerts.slice(4, 6));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('a voice follows the method’s tradition until one is chosen', () => {
  const sounding = (settings, voices = VOICES) =>
    Object.values(soundingVoices({ voiceId: null, fajrVoiceId: null, ...settings }, voices));
  assert.deepEqual(sounding({ method: 'hanafi' }), ['malmo', 'aaqib']);
  assert.deepEqual(sounding({ method: 'leva' }), ['sharif', 'sharif']);
  assert.deepEqual(sounding({ method: 'leva', voiceId: 'aaqib', fajrVoiceId: TONE }), [
    null,
    'aaqib',
  ]);
  assert.deepEqual(sounding({ method: 'mwl', voiceId: 'malmo' }), ['malmo', 'aaqib']);
  assert.deepEqual(sounding({ method: 'leva' }, VOICES.slice(0, 2)), [null, null]);
  assert.deepEqual(sounding({ method: 'mwl', voiceId: 'aaqib' }, []), [null, null]);
});

test('a clip ends in the last pause before 30 seconds, and a recording without one is refused', () => {
  const rate = 1000;
  const recording = (pauses) =>
    Float32Array.from({ length: 60 * rate }, (_, at) =>
      pauses.includes(Math.floor(at / rate)) ? 0.001 : Math.sin(at),
    );
  assert.equal(cutAtPause(recording([8, 21, 22, 31]), rate).length, 21.5 * rate);
  assert.throws(() => cutAtPause(recording([0, 31]), rate), /no pause/);
});

for (const { id } of VOICES) {
  const file = path.join(GENERATED_DIR, 'sounds', soundFiles(id).clip);
  const skip = !existsSync(file) && 'this build has no such recording';
  test(`the ${id} clip is 16-bit sound that iOS plays whole`, { skip }, async () => {
    const wave = new wavefile.WaveFile(await readFile(file));
    const samples = wave.getSamples();
    const seconds = samples.length / wave.fmt.sampleRate;
    const peak = (part) => part.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
    assert.equal(wave.bitDepth, '16');
    assert.ok(seconds > 10 && seconds < 30, `${seconds} s`);
    assert.ok(peak(samples.slice(-wave.fmt.sampleRate / 4)) < peak(samples) / 10);
  });
}
