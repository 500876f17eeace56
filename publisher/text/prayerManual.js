// The transcription of Misbah al-Mutahajjid marks nothing: its paragraphs are numbered "39 / 12",
// its titles are short phrases that end in a colon, and every other number calls a missing footnote.

const NUMBERS = /(?:\* )?\b(\d+ \/ \d+)\b(?: ?[،,:-])?|\b\d+\b/g;
const TITLE_WORDS =
  'فصل|ذكر|دعاء|الدعاء|أدعية|صلاة|صلوات|زيارة|وداع|خطبة|تسبيح|عوذة|الساعة|شهر|ذو|المحرم|صفر|جمادى|شوال|شعبان|ليلة|يوم';
const TITLE = new RegExp(
  String.raw`^# ((?:\d+ / \d+ - )?(?:${TITLE_WORDS})(?: (?:(?!PageV|قال|قل\b)[^:.،\n]){1,70})?) ?:`,
  'gm',
);

/** Rewrites those habits as the mARkdown that other works have. It changes no word. */
export const markPrayerManual = (source) =>
  source
    .replace(/\r?\n~~/g, ' ')
    .replace(NUMBERS, (_, pair) => (pair ? `${pair} - ` : ''))
    .replace(/ +/g, ' ')
    .replace(TITLE, (_, title) => `### ${/^(?:فصل|شهر|ذو) /.test(title) ? '|' : '||'} ${title}\n#`);
