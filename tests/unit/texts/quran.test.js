import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { quranFiles } from '../../../publisher/bundle/quranFiles.js';
import { queryDatabase } from '../../../publisher/bundle/sqlite.js';
import { isVisit, numberParam, openingAyah } from '../../../src/utils/quran/ayah.js';
import { normalize } from '../../../src/utils/text/normalize.js';
import { bundledSurah, readGenerated } from '../../support/texts.js';

const files = await quranFiles();
const list = readGenerated('quran/index.json');
const surahs = list.map(({ number }) => bundledSurah(number));

/** `[surah, ayah, text]` for all of one bundled text. */
const rowsOf = (textOf) =>
  surahs.flatMap((surah) => textOf(surah).map((text, at) => [surah.number, at + 1, text]));

test('the bundled Quran equals its source, ayah for ayah', () => {
  const verses = JSON.parse(readFileSync(files.arabic));
  assert.equal(verses.length, 6236);
  assert.deepEqual(
    rowsOf(({ arabic }) => arabic),
    verses.map(({ surah, ayah, text }) => [surah, ayah, text]),
  );
  assert.deepEqual(
    list.map(({ ayahCount }) => ayahCount),
    surahs.map(({ arabic }) => arabic.length),
  );
});

test('each bundled translation equals its source, ayah for ayah', async () => {
  const query = await queryDatabase(readFileSync(files.shakirAndJawadi));
  const { default: saheeh } = await import(pathToFileURL(files.saheeh));
  const byTranslator = (table, name) =>
    query(`SELECT chapter, verse, ${table} FROM ${table} WHERE translator = ? ORDER BY 1, 2`, [
      name,
    ]);
  const sources = {
    saheeh: saheeh.map((it) => [it.surah_number, it.verse_number, it.content]),
    shakir: byTranslator('en', 'shakir'),
    jawadi: byTranslator('ur', 'jawadi'),
    maududi: JSON.parse(readFileSync(files.maududi)).flatMap(({ id, verses }) =>
      verses.map((verse) => [id, verse.id, verse.translation]),
    ),
  };
  for (const [id, rows] of Object.entries(sources)) {
    assert.equal(rows.length, 6236, id);
    assert.deepEqual(
      rowsOf(({ translations }) => translations[id]),
      rows,
    );
  }
});

test('each surah opens with one basmala: none in surah 9, and as ayah 1 in surah 1', () => {
  const basmala = normalize(surahs[0].arabic[0]);
  for (const surah of surahs) {
    const opening = normalize(`${surah.basmala ?? ''} ${surah.arabic[0]}`);
    assert.equal(opening.split(basmala).length - 1, surah.number === 9 ? 0 : 1, surah.name);
  }
});

test('a surah opens at the ayah asked for, or where it was left, and never outside itself', () => {
  const open = (param, position) => openingAyah(surahs[1], numberParam(param), position);
  assert.equal(open('255', { surah: 2, ayah: 9 }), 255);
  assert.equal(open('۲۵۵', null), 255);
  assert.equal(open(undefined, { surah: 2, ayah: 9 }), 9);
  assert.equal(open(undefined, { surah: 3, ayah: 9 }), 1);
  assert.deepEqual([open('0'), open('999'), open('-4'), open('x')], [1, 286, 1, 1]);
});

test('only the saved place, or a first surah opened from its start, is not a visit', () => {
  const visits = (position) => [null, 9, 255].map((asked) => isVisit(surahs[1], asked, position));
  assert.deepEqual(visits({ surah: 2, ayah: 9 }), [false, false, true]);
  assert.deepEqual(visits({ surah: 3, ayah: 9 }), [true, true, true]);
  assert.deepEqual(visits(null), [false, true, true]);
});
