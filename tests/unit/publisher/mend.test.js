import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readQuran } from '../../../publisher/bundle/quranSource.js';
import { checkWords, wordsToPublish } from '../../../publisher/check/words.js';
import { mend } from '../../../publisher/text/mend.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { blocksOf } from '../../../publisher/text/passages.js';
import { createQuranMatcher } from '../../../publisher/text/quranMatcher.js';
import { textOf } from '../../../publisher/text/runs.js';
import { markdown, prose, workNamed } from './support.js';

const surahs = await readQuran();
const match = createQuranMatcher(surahs);
/** The words `from` up to `to` of an ayah, as the Quran's package has them. */
const ayah = (surah, number, from, to) =>
  surahs[surah - 1].arabic[number - 1]
    .split(' ')
    .filter((word) => /\p{L}/u.test(word))
    .slice(from, to)
    .join(' ');

/** Reads and mends a body, and confirms by the word check that nothing else was lost. */
async function read(body, markup = {}, category = 'hadith') {
  const work = workNamed('test', { category, markup });
  const volumes = await mend(readOpeniti(markdown(body), work), work);
  const blocks = blocksOf(volumes);
  checkWords(wordsToPublish(work, [markdown(body)]), blocks.map(textOf).join('\n'));
  return blocks;
}
const textsOf = async (...input) => (await read(...input)).map(textOf);
const quranIn = async (...input) =>
  (await read(...input))
    .flatMap((block) => block.runs)
    .flatMap((run) => (run.style === 'quran' ? run.text : []))
    .join('');
const rowsOf = async (...input) =>
  (await read(...input)).flatMap((block) => block.listings).map((row) => row.title);
/** Each anchor, with the text of its block. */
const anchorsOf = async (body, markup) =>
  (await read(body, markup, 'tafseer')).flatMap((block) =>
    (block.anchors ?? []).map(({ surah, from, to }) => [`${surah}:${from}-${to}`, textOf(block)]),
  );
const ayatOf = async (...input) => (await anchorsOf(...input)).map(([ayat]) => ayat);

test('every ayah is found at its own place', () => {
  const lost = surahs.flatMap(({ number, arabic }) =>
    arabic.flatMap((text, at) =>
      match(text).some(({ first }) => first.surah === number && first.ayah === at + 1)
        ? []
        : `${number}:${at + 1}`,
    ),
  );
  assert.deepEqual(lost, []);
});

test('the ordinary spelling is found, and a word that differs by a letter is not', () => {
  const ordinary = ['ذلك الكتاب', 'وأقيموا الصلاة', 'يا أيها الناس', 'يسألونك', 'والليل', 'كل شئ'];
  for (const text of ordinary) assert.ok(match(text).length > 0, text);
  for (const text of ['ذلك الكاتب', 'ذلك الكتابي', 'وقيموا الصلاة', prose(3), '', '١٢']) {
    assert.deepEqual(match(text), [], text);
  }
});

test('an ayah with a word put into it is found nowhere', () => {
  const long = surahs[1].arabic.map((text) => text.split(' ')).filter((words) => words.length > 5);
  fc.assert(
    fc.property(fc.constantFrom(...long), fc.nat(5), (words, at) => {
      assert.deepEqual(match([...words.slice(0, at), 'السوق', ...words.slice(at)].join(' ')), []);
    }),
    { seed: 460 },
  );
});

test('a marked quotation is Quran only if all its words are, also across a page', async () => {
  const [opening, rest] = [ayah(2, 255, 0, 7), ayah(2, 255, 7, 12)];
  assert.equal(
    await quranIn(`# {${opening} PageV01P001\n# ${rest}} PageV01P002`),
    `﴿${opening}${rest}﴾`,
  );
  const variant = `# قرأ {${opening} PageV01P001\n# السوق ${rest}} ثم سكت PageV01P002`;
  assert.equal(await quranIn(variant), '');
  assert.deepEqual(await textsOf(variant), [`قرأ «${opening}`, `السوق ${rest}» ثم سكت`]);
  assert.deepEqual(await rowsOf('### | باب {ذهب الولد}'), ['باب «ذهب الولد»']);
});

test("the author's words for a part left out are not inked as Quran", async () => {
  const [opening, end] = [ayah(2, 255, 0, 7), ayah(2, 255, -3)];
  assert.equal(await quranIn(`# {${opening} إلى قوله ${end}}`), `﴿${opening}  ${end}﴾`);
});

test("a tafsir's parentheses become Quran where they are, and a short word only in its turn", async () => {
  const [opening, next] = [ayah(2, 255, 0, 7), ayah(2, 255, 7, 9)];
  const body = `# (${next}) ذهب (${opening}) رجع (${prose(6)}) قام (${next})`;
  assert.equal(await quranIn(body, {}, 'tafseer'), `﴿${opening}﴾﴿${next}﴾`);
  assert.equal(await quranIn(body), '');
});

test('an abbreviation after a quotation is not Quran', async () => {
  const opening = ayah(2, 85, 0, -2);
  assert.equal(await quranIn(`# (${opening}) عن خالد (ع) (و 2)`, {}, 'tafseer'), `﴿${opening}﴾`);
});

test('the number that a title or a lost footnote leaves behind goes', async () => {
  assert.deepEqual(await textsOf('# ذهب 50 55\n# < <\n# | يونس : ( 50 ) رجع\n# ﴿الخبز﴾ (3.'), [
    'ذهب',
    'يونس: (٥٠) رجع',
    '«الخبز».',
  ]);
});

test('two ayat with a star between them are not set as verse', async () => {
  const blocks = await read(`# ${ayah(88, 4)} * ${ayah(88, 5)}`);
  assert.deepEqual(
    blocks.map((block) => block.kind),
    ['paragraph'],
  );
});

test('a row that says nothing gets the number and opening words of its text', async () => {
  const body = [
    '### | 18 باب\n# 1173 حدثنا خالد عن سعيد قال * ذهب الولد',
    `### | وقال عليه السلام:\n# ${prose(20)}`,
    '### | باب الخبز\n# رجع',
  ].join('\n');
  assert.deepEqual(await rowsOf(body), [
    '١٨ باب: ١١٧٣ ذهب الولد',
    `وقال عليه السلام: ${prose(8)}…`,
    'باب الخبز',
  ]);
});

test("a paragraph that opens with one of a work's title words is listed", async () => {
  const body = `# " احتجاج خالد " ${prose(30)}\n# ذكرتم السوق\n# ذكر السوق`;
  const rows = await rowsOf(body, { titleWords: ['احتجاج', 'ذكر'] });
  assert.deepEqual(
    rows.map((row) => row.split(' ', 2).join(' ')),
    ['احتجاج خالد', 'ذكر السوق…'],
  );
});

test('repeated pages are left out, and the check refuses pages that are no repeat', async () => {
  const markup = { repeats: [{ after: 'PageV01P001', through: 'PageV01P003' }] };
  const pages = (...texts) =>
    texts.map((text, at) => `# ${text} PageV01P00${[1, 2, 3, 2, 3][at]}`).join('\n');
  const repeated = pages('ذهب', 'رجع', 'قام', 'رجع', 'قام');
  assert.deepEqual(await textsOf(repeated, markup), ['ذهب', 'رجع', 'قام']);
  await assert.rejects(read(pages('ذهب', 'رجع', 'قعد', 'رجع', 'قام'), markup), /قعد.*no repeat/);
});

test("the transcriber's codes and folios go, in the works that have them", async () => {
  assert.deepEqual(await textsOf('# ذهب س 1 -\n~~520 ت 4 - 331 رجع', { codes: 'ست' }), ['ذهب رجع']);
  assert.deepEqual(await textsOf('# ذهب س 1 - 5 [F؟ 199 r؟] رجع'), ['ذهب س ١ - ٥ رجع']);
});

test('a stray brace becomes the bracket that it stands for, or goes', async () => {
  assert.deepEqual(await textsOf('# ذهب [السوق: 8} رجع} قام\n# {قعد) ثم {سكت'), [
    'ذهب [السوق: ٨] رجع قام',
    '(قعد) ثم سكت',
  ]);
  assert.deepEqual(await textsOf('# 54 {خالد} بن سعيد', { plainBraces: true }), [
    '٥٤ خالد بن سعيد',
  ]);
});

test('footnotes go from their mark or listed opening to the foot of the page', async () => {
  const body = [
    '# ذهب هامش 01) شرح\n# (2) شرح آخر PageV01P001',
    '# رجع\n# ________\n# (1) شرح PageV01P002',
    '# قام (1) في بعض النسخ PageV01P003',
    '# كتب في هامش الكتاب [*] PageV01P004',
  ].join('\n');
  const markup = { footnotes: { PageV01P003: '(1) في بعض' } };
  assert.deepEqual(await textsOf(body, markup), ['ذهب', 'رجع', 'قام', 'كتب في هامش الكتاب']);
  await assert.rejects(read(`# ذهب هامش (1) ${prose(400)} PageV01P001`, markup), /too long/);
});

test('a poem run into prose is cut into lines at its rhyme', async () => {
  const halves = [
    'ذهب الولد إلى السوق صباحا',
    'واشترى من جاره خبز الغريب',
    'ثم عاد من الطريق مسرعا',
    'ومعه أخوه يمشي كالحبيب',
    'ورأى في داره ضيفا أتى',
    'من بلاد الشام في وقت المغيب',
  ];
  const poem = halves.map((half, at) => half + (at % 2 ? ' ' : ' * ')).join('');
  const blocks = await read(`# فقال خالد: ${poem}${prose(30)}`, { runInPoems: true });
  assert.deepEqual(blocks.map(textOf), ['فقال خالد:', ...halves, prose(30)]);
  assert.deepEqual(blocks.map((block) => block.kind).slice(0, 3), [
    'paragraph',
    'verseOpening',
    'verseClosing',
  ]);
});

test('no run of words and stars loses a word to the search for poems', () => {
  const piece = fc.oneof(fc.constantFrom('*', '*', 'قال:', '(', ')'), fc.nat(6).map(prose));
  return fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 40, size: 'max' }), async (pieces) => {
      await read(`# ${pieces.join(' ')}`, { runInPoems: true }, 'tafseer');
    }),
    { seed: 460, numRuns: 500 },
  );
});

test('a running commentary opens a paragraph at each ayah, and none at a cross-reference', async () => {
  const [first, second, third] = [254, 255, 256].map((number) => `{${ayah(2, number, 0, 9)}}`);
  const [ahead, elsewhere] = [`{${ayah(2, 256, 5)}}`, `{${ayah(24, 35, 0, 9)}}`];
  const more = `{${ayah(2, 255, 9, 19)}}`;
  const body = `# ${first} كقوله ${ahead} ذهب ${second} رجع ${more} كقوله ${elsewhere} قام ${third}\n# {${ayah(2, 257)}}`;
  const anchors = await anchorsOf(body, { ayat: 'running' });
  assert.deepEqual(
    anchors.map(([ayat]) => ayat),
    ['2:254-254', '2:255-255', '2:256-256', '2:257-257'],
  );
  assert.ok(anchors[1][1].startsWith(`﴿${ayah(2, 255, 0, 9)}﴾ رجع`));
});

test('a title anchors only the ayat that are quoted under it, each where it is', async () => {
  const body = [
    `### || [2.254]\n# {${ayah(24, 35, 0, 9)}}`,
    `### || [2.255-257]\n# {${ayah(2, 255, 0, 9)}} ${prose(30)} {${ayah(2, 257, 0, 9)}}`,
    `# | النور : ( 35 ) ذهب\n# {${ayah(24, 35, 0, 4)}}`,
  ].join('\n');
  assert.deepEqual(await anchorsOf(body, { ayat: 'titled' }), [
    ['2:255-255', '[٢: ٢٥٥-٢٥٧]'],
    ['2:257-257', `﴿${ayah(2, 257, 0, 9)}﴾`],
    ['24:35-35', 'النور: (٣٥) ذهب'],
  ]);
});

test('a refrain under a title that is out of order is no anchor', async () => {
  const titled = (number, quoted = number) => `### || [55.${number}]\n# {${ayah(55, quoted)}}`;
  const misnumbered = [titled(14), titled(15), titled(17), titled(13, 18), titled(19)];
  assert.deepEqual(await ayatOf(misnumbered.join('\n'), { ayat: 'titled' }), [
    '55:14-14',
    '55:15-15',
    '55:17-17',
    '55:19-19',
  ]);
});

test('an announced ayah is anchored if it is in order, or the work goes by subject', async () => {
  const body = [
    [2, 183],
    [24, 35],
    [2, 185],
    [2, 187],
  ]
    .map((place) => `# قوله تعالى: (${ayah(...place)}) ونظيره (${ayah(2, 186)})`)
    .join('\n');
  const ayatAs = (ayat) => ayatOf(body, { ayat, announcedBy: '^قوله تعالى' });
  assert.deepEqual(await ayatAs('announced'), ['2:183-183', '2:185-185', '2:187-187']);
  assert.equal((await ayatAs('topical'))[1], '24:35-35');
});

const kindsOf = async (...input) =>
  (await read(...input)).map((block) => [block.kind, textOf(block)]);

test('a heading ends where the text that was run on after it opens', async () => {
  const markup = { textOpensWith: 'أخبرني' };
  assert.deepEqual(await kindsOf(`### || باب السوق أخبرني ${prose(200)}`, markup), [
    ['heading', 'باب السوق'],
    ['paragraph', `أخبرني ${prose(200)}`],
  ]);
  assert.deepEqual(await rowsOf('### || باب من قال أخبرني أبي', markup), ['باب من قال أخبرني أبي']);
});

test('a pair of numbers opens an entry, in a heading or in a paragraph', async () => {
  const body = '### || 29 - باب السوق 139 - 1 ذهب الولد. 140 - 2 - رجع أخوه\n### $ - 3 اشترى خبزا';
  assert.deepEqual(await kindsOf(body, { runInEntries: true }), [
    ['heading', '٢٩ - باب السوق'],
    ['entry', '١٣٩ / ١ ذهب الولد.'],
    ['entry', '١٤٠ / ٢ رجع أخوه'],
    ['entry', '٣ اشترى خبزا'],
  ]);
});

test('a chapter that is marked as an entry, or only enclosed, is listed', async () => {
  const body = '### $ - باب السوق 1 - ذهب الولد';
  assert.deepEqual(await rowsOf(body, { runInEntries: true }), ['باب السوق']);
  assert.deepEqual(await rowsOf(`# (باب ${prose(30)})`), [`باب ${prose(30)}`]);
});

test('a line that a program took for a heading is text', async () => {
  const body = '### || AUTO ثم رجع مع أخيه\n# [حديث السوق]\n# ذهب الولد';
  assert.deepEqual(await rowsOf(body, { titles: 'bracketedLines' }), ['حديث السوق']);
  assert.deepEqual(await rowsOf('### || السوق\n### ||| ثم رجع', { proseDepth: 3 }), ['السوق']);
});

test("a title loses the parentheses round its printed lines, and keeps the author's", async () => {
  const body = '### | (باب) * (ذكر الولد (ع) في) * * (السوق) *\n# ذهب\n### | باب الولد (ع)\n# رجع';
  assert.deepEqual(await rowsOf(body), ['باب ذكر الولد (ع) في السوق', 'باب الولد (ع)']);
});

test('a title loses a last comma, and a bracket that has no partner', async () => {
  const body = '### | [السوق\n### | الطريق]\n### | المساء،\n### | ذكر [الولد]\n# ذهب';
  assert.deepEqual(await rowsOf(body), ['السوق', 'الطريق', 'المساء', 'ذكر [الولد]']);
});

test('quotations, blessings and citations stand apart from the words beside them', async () => {
  assert.deepEqual(await textsOf('# قال:"نعم"متفق عليه و"السوق" للولد(ع)هنا'), [
    'قال: "نعم" متفق عليه و"السوق" للولد (ع) هنا',
  ]);
  assert.deepEqual(await textsOf('# إلى السوق" ثم قال: "نعم'), ['إلى السوق" ثم قال: "نعم']);
  assert.deepEqual(await textsOf('# ذهب 9: 48 ثم رجع', { bareCitations: true }), [
    'ذهب [٩: ٤٨] ثم رجع',
  ]);
});

test('a call to a footnote goes although nothing closes it', async () => {
  const pages = [1, 2, 3, 4, 5].map((page) => `# ذهب (1 ثم رجع (2 رطل). PageV01P00${page}`);
  assert.deepEqual(await textsOf(pages.join('\n')), Array(5).fill('ذهب ثم رجع (٢ رطل).'));
});

test('an ayah in no quotation marks is Quran if its own number follows it', async () => {
  const body = `# (${ayah(2, 153)} (153) ${ayah(2, 154)} (155) ${prose(9)} (156)`;
  assert.equal((await quranIn(body, {}, 'tafseer')).trim(), ayah(2, 153));
});

test("an announced ayah opens its paragraph, without the last one's closing words", async () => {
  const announced = `قوله تعالى: ﴿${ayah(2, 153)}﴾`;
  const markup = { ayat: 'announced', announcedBy: 'قوله تعالى' };
  assert.deepEqual(await anchorsOf(`# ${prose(12)}. ${announced}`, markup), [
    ['2:153-153', announced],
  ]);
});

test("a surah's unmarked title heads its pages only if no other surah follows under it", async () => {
  const treated = (surah) => [2, 3, 4].map((number) => `# ﴿${ayah(surah, number)}﴾ ${prose(5)}`);
  const body = ['# سورة يوسف', ...treated(12), '# سورة الرعد', ...treated(13), ...treated(14)];
  const blocks = await read(body.join('\n'), { ayat: 'running' }, 'tafseer');
  const rows = blocks.flatMap((block) => block.listings);
  assert.deepEqual(
    rows.map((row) => row.mayOverrun),
    [false, true],
  );
});
