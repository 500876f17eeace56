import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInterleaved, parsePassages } from '../../../publisher/duas/companion.js';
import { readDuaList, readPinnedList } from '../../../publisher/duas/list.js';
import { prepareDuas } from '../../../publisher/duas/prepare.js';
import { readPinned, SourceUnavailableError } from '../../../publisher/pinned.js';
import strings from '../../../src/i18n/locales/en/duas.js';
import {
  favoriteSections,
  sectionsOf,
  sectionsTitled,
} from '../../../src/utils/duas/categories.js';
import { bundledDua, bundledSurah, hasAllDuas, readGenerated } from '../../support/texts.js';

const needsAll = { skip: !hasAllDuas() && 'needs the pinned dua files' };
const list = await readDuaList();
const bundled = readGenerated('duas/index.json').duas.map(({ id }) => bundledDua(id));
const idsOf = (sections) => sections.flatMap(({ duas }) => duas.map(({ id }) => id));

test('the list chooses at least 100 texts, each with its own id, titles and a tradition', () => {
  assert.ok(list.length >= 100);
  assert.equal(new Set(list.map(({ id }) => id)).size, list.length);
  for (const { id, en, ur, tradition, group, works = [] } of list) {
    assert.match(id, /^[a-z0-9-]+$/);
    assert.ok(en && ur && strings[`duas.group.${group}`] && works.every(Boolean), id);
    assert.ok(['shia', 'sunni', 'general'].includes(tradition), id);
  }
});

test('each bundled dua has Arabic, English and a source', () => {
  for (const { id, lines, source } of bundled) {
    const recited = lines.filter(({ instruction }) => !instruction);
    assert.ok(
      recited.some(({ arabic }) => arabic),
      id,
    );
    assert.ok(recited.at(-1).english, `${id} ends without English`);
    assert.ok(source.en && source.ur, id);
    assert.doesNotMatch(recited.map(({ arabic }) => arabic).join(''), /[a-z]/i, id);
  }
});

test('a Quranic dua is its whole ayat, in three languages', () => {
  const { arabic, translations } = bundledSurah(20);
  const { lines, source } = bundledDua('quran-musa');
  assert.equal(source.en, 'Quran, Taha 20:25-28');
  assert.deepEqual(
    lines,
    [24, 25, 26, 27].map((at) => ({
      arabic: arabic[at],
      english: translations.saheeh[at],
      urdu: translations.maududi[at],
    })),
  );
});

test('without the pinned files, the Quranic duas remain and the rest are reported', async () => {
  const { duas, missing } = await prepareDuas(async ({ file }) => {
    throw new SourceUnavailableError(`${file} is absent`);
  });
  assert.equal(duas.length, 22);
  assert.ok(duas.every(({ collection, urdu }) => collection === 'quran' && urdu === 'full'));
  assert.equal(missing.length, list.length - duas.length);
  assert.match(missing[0].reason, /is absent/);
});

test('with the pinned files, all 112 are bundled: 56 with Urdu and 3 with some', needsAll, () => {
  const count = (coverage) => bundled.filter(({ urdu }) => urdu === coverage).length;
  assert.deepEqual([bundled.length, count('full'), count('partial')], [112, 56, 3]);
});

test('no row to recite is Persian, a direction, or begins within a word', () => {
  const broken = /[پچژگ]|^ا\u064b|^لل/;
  const direction =
    /^(and )?then (prostrate|say|you supplicate)|^now enter|you should (say|repeat|halt|walk)/i;
  for (const { id, lines } of bundled) {
    for (const { arabic, english = '' } of lines.filter((line) => line.arabic)) {
      assert.doesNotMatch(arabic, broken, id);
      assert.doesNotMatch(english, direction, id);
    }
  }
});

test('directions are shown as such, in the languages that have them', needsAll, () => {
  const rows = { 'ziyarat-ashura': 55, 'ziyarat-abbas': 29, sabah: 86, 'eid-al-adha': 193 };
  for (const [id, row] of Object.entries(rows)) {
    const { instruction, arabic, english } = bundledDua(id).lines[row - 1];
    assert.deepEqual([instruction, arabic, Boolean(english)], [true, undefined, true], id);
  }
  const [direction, words] = bundledDua('ziyarat-jamia').lines.slice(3);
  assert.ok(direction.instruction && direction.english.endsWith('thirty times.'));
  assert.deepEqual(Object.keys(words), ['arabic']);
  for (const { id, lines } of bundled) {
    for (const { urdu } of lines) if (urdu) assert.match(urdu, /\p{L}/u, id);
  }
});

test('the texts that no source has whole are left out', () => {
  const broken = ['ramadan-iftar', 'night-21', 'taqibat-maghrib'];
  assert.deepEqual(
    list.filter(({ id }) => broken.includes(id)),
    [],
  );
});

test('breaking Dua Arafah into rows changes no word of it', needsAll, async () => {
  const source = (await readPinnedList()).find(({ file }) => file.endsWith('AC12'));
  const { content } = JSON.parse(await readPinned(source));
  const wordsOf = (text) => text.split(/\s+|--/).filter((word) => /[\u0600-\u06ff]/.test(word));
  const shown = wordsOf(
    bundledDua('arafah')
      .lines.map(({ arabic }) => arabic)
      .join(' '),
  );
  assert.ok(shown.length > 3000);
  assert.deepEqual(shown, wordsOf(content).slice(0, shown.length));
});

test('interleaved lines keep their own English, also beside a line that has none', () => {
  const text = 'A title\n\nكتاب\r\nKITAB\nA book\nقلم\nQALAM\nباب\nBAB\nA door\nThen say:\n';
  assert.deepEqual(parseInterleaved(text), [
    { arabic: 'كتاب', english: 'A book' },
    { arabic: 'قلم' },
    { arabic: 'باب', english: 'A door' },
    { instruction: true, english: 'Then say:' },
  ]);
});

test('passages take the English that lies between the same instructions', () => {
  const content = 'First:--كتاب--Second:\n--قلم--\nThird:';
  const english = 'First:\nA book\nSecond:\nA pen,\nblue\nThird:';
  assert.deepEqual(parsePassages({ content, english }, { first: 2, last: 3 }), [
    { instruction: true, english: 'Second:' },
    { arabic: 'قلم', english: 'A pen,\nblue' },
  ]);
  assert.throws(
    () => parsePassages({ content, english: 'First:\nA book' }, { first: 0, last: 3 }),
    /lacks the instruction "Second:"/,
  );
});

test("today's weekday dua comes first, under Daily and under Weekdays", () => {
  assert.equal(idsOf(sectionsOf(list, 'daily', 5))[0], 'friday');
  assert.deepEqual(idsOf(sectionsOf(list, 'weekday', 5)), [
    'friday',
    'saturday',
    'sunday',
    'monday',
    'tuesday',
    'wednesday',
    'thursday',
  ]);
});

test('favorites come newest first, without those that this build lacks', () => {
  const favorites = { kumayl: { createdAt: 1 }, gone: { createdAt: 2 }, ahd: { createdAt: 3 } };
  assert.deepEqual(idsOf(favoriteSections(list, favorites)), ['ahd', 'kumayl']);
});

test('a title is found as people type it, in either language', () => {
  const duas = list.map((dua) => ({ ...dua, title: dua }));
  const find = (typed) => idsOf(sectionsTitled(duas, typed));
  for (const typed of ['kumail', 'Dua-e-Komeil', 'KUM', 'دعاء كميل', 'دعائے کمیل']) {
    assert.deepEqual(find(typed), ['kumayl'], typed);
  }
  for (const typed of ['ziarat e ashura', 'Ashoora ziyarah', 'زیارت عاشورا']) {
    assert.deepEqual(find(typed), ['ziyarat-ashura'], typed);
  }
  assert.deepEqual(find('Tawasul'), ['tawassul']);
  assert.deepEqual(find('xyz'), []);
  for (const { id, en, ur } of list) assert.ok(find(en).includes(id) && find(ur).includes(id), id);
});
