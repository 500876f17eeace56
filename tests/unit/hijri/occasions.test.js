import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { readDuaList } from '../../../publisher/duas/list.js';
import { SHARED_DIR } from '../../../scripts/paths.js';
import { OCCASIONS } from '../../../src/data/occasions.js';
import en from '../../../src/i18n/locales/en/calendar.js';
import ur from '../../../src/i18n/locales/ur/calendar.js';
import { UMM_AL_QURA } from '../../../src/utils/hijri/convert.js';
import { nextOccasionDays, otherDatesOf } from '../../../src/utils/hijri/month.js';

const EVENTS = path.join(SHARED_DIR, 'sources/occasions/persian-calendar-events.json.gz');

/** The Masoomeen, each with a word that the Persian calendar uses in their events. */
const MASOOMEEN = {
  prophet: 'رسول',
  fatima: 'فاطمه',
  ali: 'امام علی (',
  hasan: 'مجتبی',
  husayn: 'حسین',
  sajjad: 'العابدین',
  baqir: 'باقر',
  sadiq: 'صادق',
  kazim: 'کاظم',
  rida: 'رضا',
  jawad: 'تقی',
  hadi: 'الهادی',
  askari: 'عسکری',
  mahdi: 'قائم',
};
const ids = new Set(OCCASIONS.map(({ id }) => id));

test('every occasion has a title in both languages', () => {
  for (const id of ids) assert.ok(en[`occasion.${id}`] && ur[`occasion.${id}`], id);
});

test('each of the fourteen Masoomeen has a birth, and all but Imam al-Mahdi a death', () => {
  for (const name of Object.keys(MASOOMEEN)) {
    assert.ok(ids.has(`${name}-birth`), name);
    assert.equal(ids.has(name === 'husayn' ? 'ashura' : `${name}-death`), name !== 'mahdi', name);
  }
});

test('where an occasion has several dates, each says whose it is', () => {
  for (const occasion of OCCASIONS.filter((it) => otherDatesOf(it).length > 0)) {
    assert.ok(en[`calendar.account.${occasion.account}`], occasion.id);
  }
});

test('duas link only to occasions that exist', async () => {
  for (const { id, occasions = [] } of await readDuaList()) {
    for (const occasion of occasions) assert.ok(ids.has(occasion), `${id}: ${occasion}`);
  }
});

test(
  "the usual Shia dates of the Masoomeen are those of the University of Tehran's calendar",
  { skip: !existsSync(EVENTS) && 'needs ../shared/sources/occasions' },
  () => {
    const events = JSON.parse(gunzipSync(readFileSync(EVENTS))).data;
    for (const { id, hijriMonth, hijriDay, account = 'shia' } of OCCASIONS) {
      const [, name, event] = id.match(/^(\w+)-(birth|death)$/) ?? [];
      if (account !== 'shia' || !MASOOMEEN[name]) continue;
      const listed = events.some(
        ({ calendar, month, day = 30, title }) =>
          calendar === 'Hijri' &&
          month === hijriMonth &&
          day === hijriDay &&
          title.includes(MASOOMEEN[name]) &&
          title.includes('ولادت') === (event === 'birth'),
      );
      assert.ok(listed, id);
    }
  },
);

test('the next occasions begin today, run on into later months, and end with the table', () => {
  const next = (civilDate) => nextOccasionDays(UMM_AL_QURA, civilDate).map((day) => day.civilDate);
  assert.equal(next('2027-02-08')[0], '2027-02-08');
  const afterRamadan = next('2027-03-08');
  assert.deepEqual([afterRamadan[0], afterRamadan.length], ['2027-03-09', 5]);
  assert.deepEqual(afterRamadan, [...new Set(afterRamadan)].sort());
  assert.deepEqual(next('2100-01-01'), []);
});
