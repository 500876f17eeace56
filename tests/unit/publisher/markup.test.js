import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkWords, wordsToPublish } from '../../../publisher/check/words.js';
import { readOpeniti } from '../../../publisher/text/openiti.js';
import { textOf } from '../../../publisher/text/runs.js';
import { markdown, prose, workNamed } from './support.js';

const read = (body, fields) => readOpeniti(markdown(body), workNamed('test', fields));
const sheetsOf = (volumes) => volumes.flatMap((volume) => volume.sheets);
const blocksOf = (volumes) => sheetsOf(volumes).flatMap((sheet) => sheet.blocks);
const described = (body, fields) =>
  blocksOf(read(body, fields)).map((block) => `${block.kind}: ${textOf(block)}`);
const pagesOf = (body, fields) =>
  read(body, fields).flatMap(({ number, sheets }) =>
    sheets.map(({ label, blocks }) => [number, label, blocks.map(textOf).join('|')]),
  );
const titlesOf = (body, fields) =>
  blocksOf(read(body, fields)).flatMap((block) =>
    block.listings.map(({ title, depth }) => [depth, title]),
  );

const BLOCKS = {
  'continued lines': ['# ذهب\n~~الولد ، ثم ( رجع )', ['paragraph: ذهب الولد، ثم (رجع)']],
  noise: [
    '# ذهب ms012 @HAD056 @QUR@03 الولد NoteV00P059N03 \\ 5 \\ | (¬1) <a href="عربي\n~~آخر">إلى</a> السوق',
    ['paragraph: ذهب الولد إلى السوق'],
  ],
  headings: [
    '### | AUTO [السوق]\n### ||\n# | 1 ( 9 باب الخبز )\n# باب الماء\n### || * (الطريق) *',
    ['heading: السوق', 'heading: ٩ باب الخبز', 'heading: باب الماء', 'heading: الطريق'],
  ],
  'an ayah title': [
    '# 78 < <\n# | يوسف : ( 78 ) ذهب . . . . .\n# > > الولد',
    ['ayahTitle: يوسف: (٧٨) ذهب…', 'paragraph: الولد'],
  ],
  entries: [
    '### $ 406 - خالد\n### $ 407 -\n# سعيد\n### $ - زيد\n### ||| 12\n# عمر',
    ['entry: ٤٠٦ خالد', 'entry: ٤٠٧ سعيد', 'entry: ٭ زيد', 'entry: ١٢ عمر'],
  ],
  'marked verse': [
    '# ذهب %~% رجع\n# وأنشد % قام % قعد % ثم سكت',
    [
      'verseOpening: ذهب',
      'verseClosing: رجع',
      'paragraph: وأنشد',
      'verseOpening: قام',
      'verseClosing: قعد',
      'paragraph: ثم سكت',
    ],
  ],
  'a star, which is verse only between even halves': [
    '# ذهب الولد صباحا * ورجع الولد مساء\n# حدثنا خالد عن سعيد * ذهب الولد صباحا',
    [
      'verseOpening: ذهب الولد صباحا',
      'verseClosing: ورجع الولد مساء',
      'paragraph: حدثنا خالد عن سعيد ٭ ذهب الولد صباحا',
    ],
  ],
  "the editor's section": ['### |EDITOR|\n# محذوف\n### | السوق', ['heading: السوق']],
};
for (const [name, [body, expected]] of Object.entries(BLOCKS)) {
  test(`the parser reads ${name}`, () => assert.deepEqual(described(body), expected));
}

test("an editor's section can be closed at a page", () => {
  const body = '### |EDITOR|\n# محذوف\n# PageV01P009\n# باق PageV01P010';
  assert.deepEqual(pagesOf(body, { markup: { editorEndsAt: 'PageV01P009' } }), [[1, '10', 'باق']]);
});

const quoted = (body, fields) =>
  blocksOf(read(body, fields))
    .flatMap((block) => block.runs)
    .filter((run) => run.style === 'quran')
    .map((run) => run.text)
    .join('');

test('every spelling of a quotation is set alike, also across a page', () => {
  for (const body of ['@QB@ ذهب @QE@', '{ ذهب }', '* (ذهب) *', '^ ( ذهب ) ^', '﴿ذهب﴾']) {
    assert.equal(quoted(`# قبل ${body} بعد`), '﴿ذهب﴾');
  }
  assert.equal(quoted('# قبل {ذهب PageV01P001\n# رجع} بعد PageV01P002'), '﴿ذهبرجع﴾');
});

test('an unclosed mark quotes nothing, nor do braces in a work that uses them plainly', () => {
  assert.equal(quoted('# @QB@ قبل @QB@ ذهب @QE@ بعد @QE@'), '﴿ذهب﴾');
  assert.equal(quoted('# {خالد}', { markup: { plainBraces: true } }), '');
});

test('a marker ends its page, and what follows the last one claims no number', () => {
  assert.deepEqual(pagesOf('# ذهب PageV00P000 الولد PageV01P007 إلى PageV02P0003 السوق'), [
    [1, '7', 'ذهب الولد'],
    [2, '3', 'إلى'],
    [2, null, 'السوق'],
  ]);
});

test('a page continues a paragraph that its marker cut, or whose sentence has not ended', () => {
  const continued = (body) =>
    sheetsOf(read(body)).map(({ blocks }) => blocks[0].continues ?? false);
  assert.deepEqual(continued('# ذهب PageV01P001 رجع PageV01P002\n# قام'), [false, true, false]);
  assert.deepEqual(continued('# ذهب PageV01P001\n# رجع. PageV01P002\n# قام.'), [
    false,
    true,
    false,
  ]);
});

test('repeated, slipped and backward markers lose no text', () => {
  const labelled = (...pages) =>
    pagesOf(pages.map((page, at) => `${'أبجده'[at]} PageV01P${page}`).join(' '))
      .map(([, label, text]) => label + text)
      .join();
  assert.equal(labelled(1, 2, 2, 3), '1أ,2ب ج,3د');
  assert.equal(labelled(346, 247, 348), '346أ,347ب,348ج');
  assert.equal(labelled(182, 7, 183), '182أ,183ب ج');
  assert.equal(labelled(313, 314, 277, 278), '313أ,314ب,277ج,278د');
});

test('footnote calls go, and numbers that run on from page to page stay', () => {
  const pages = (numberAt) =>
    [1, 2, 3, 4, 5, 6].map((page) => `# ذهب (${numberAt(page)}). PageV01P${page}`).join('\n');
  assert.equal(described(pages(() => 1)).at(-1), 'paragraph: ذهب.');
  assert.equal(described(pages((page) => page)).at(-1), 'paragraph: ذهب (٦).');
});

test('the contents list biographies, surahs, and titles that run into their paragraph', () => {
  assert.deepEqual(titlesOf('### $ 4 - خالد بن سعيد، رجل', { category: 'rijal' }), [
    [9, '٤ خالد بن سعيد'],
  ]);
  assert.deepEqual(
    titlesOf('# | يوسف : ( 1 ) ذهب\n# | يوسف : ( 2 ) رجع').map(([depth]) => depth),
    [1, 3, 3],
  );
  assert.deepEqual(titlesOf(`# المجلس الثامن عشر ${prose(40)}`), [[1, 'المجلس الثامن عشر']]);
});

test('a long work with no printed pages is split between its chapters', () => {
  const volumes = read(
    ['أ', 'ب', 'ج', 'د'].map((title) => `### | ${title}\n# ${prose(50_000)}`).join('\n'),
  );
  const openings = volumes.map(({ sheets }) =>
    sheets.map(({ blocks }) => textOf(blocks[0])).join(''),
  );
  assert.deepEqual(openings, ['أب', 'جد']);
  assert.ok(sheetsOf(volumes).every((sheet) => sheet.label === null));
});

const MARKUP = [
  ...[
    '\n# ',
    '\n~~',
    '\n',
    '\n### | ',
    '\n### ||| ',
    '\n# | ',
    '\n# | 1 ( ',
    '\n### $ ',
    '\n### $$$ ',
  ],
  ...[
    '\n### |EDITOR|\n',
    '\n### |PARATEXT|\n',
    '\n# > > ',
    '< <',
    ': ( 7 )',
    'باب',
    'سورة',
    'مكية',
    'أبواب',
    'تفسير سورة',
    '[',
    ':]',
    'فصل',
  ],
  ...'@QB@ @QE@ { } ( ) * ^ ﴿ ﴾ % %~% ms12 @HAD05 @QUR@ \\ | [1] (2) «1» 12 - . ... ، : " </span> \ue000'.split(
    ' ',
  ),
  ...['PageV01P001', 'PageV01P002', 'PageV01P009', 'PageV00P000', 'PageV01P003'],
];

test('no mixture of markup loses a word, leaves markup or unbalances a quotation', () => {
  const piece = fc.oneof(fc.constantFrom(...MARKUP), fc.integer({ min: 1, max: 5 }).map(prose));
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 60, size: 'max' }),
      fc.constantFrom('hadith', 'rijal'),
      fc.constantFrom(undefined, 'bracketed', 'starred', 'surahs', 'parts'),
      (pieces, category, titles) => {
        const body = pieces.join(' ').replaceAll('\n ', '\n');
        const blocks = blocksOf(read(body, { category, markup: { titles } }));
        checkWords(
          wordsToPublish(workNamed('test'), [markdown(body)]),
          blocks.map(textOf).join('\n'),
        );
        const marks = blocks.flatMap((block) => block.runs).filter((run) => run.style === 'quran');
        assert.match(marks.map((run) => run.text).join(''), /^(﴿[^﴿﴾]*﴾)*$/);
      },
    ),
    { seed: 460, numRuns: 3000 },
  );
});

test('any text at all leaves the words around it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) =>
      assert.match(described(`# ذهب ${text} رجع`).join(' '), /ذهب[^]*رجع/),
    ),
    { seed: 460 },
  );
});

test('a flood of any one mark ends, and keeps the words around it', () => {
  for (const mark of MARKUP.filter((piece) => !/EDITOR|\p{Script=Arabic}{2}/u.test(piece))) {
    const text = blocksOf(read(`# ذهب ${mark.repeat(10_000)} رجع`))
      .map(textOf)
      .join(' ');
    assert.match(text, /^[^ذ]*ذهب[^]*رجع$/, mark);
  }
});
