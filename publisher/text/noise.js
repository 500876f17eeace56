const EDITOR_SECTION = /### \|EDITOR\|[^]*?(?=\n###|$)/g;
const SURAH_IN_MID_LINE = /= (?=\d{1,3} سورة)/g;
const PAGE_MARKERS = /PageV\d+P\d+/g;

/** What stands in the transcription and not in the book. None of it holds a word of the text. */
const NOISE = [
  /<\/?(?:a|span)\b[^<>\n]{0,300}>/g,
  /\[?!\[\]\([^()\s]{0,200}\)(?:\]\([^()\s]{0,200}\))?|<http[^<>\s]{0,200}>/g,
  /\bms\d+|@(?:HAD|QUR)(?:@\d*|\d+)|NoteV\d+P\d+N[\d٠-٩]*/g,
  /\b(?:AUTO|CHECK|DIC_NIS|BIO_MAN)\b|#{0,5}ENDNOTES#|-{0,9}NO PAGE NO-{0,9}|(?<=> )S\d+/g,
  /\\ ?\d{1,5} ?\\|\(¬\d{1,3}\)/g,
  // A call to a footnote that has lost its closing parenthesis.
  /(?<=﴾ {0,3})\([\d٠-٩]{1,2}(?=[ .،](?!\)))/g,
  // The number of an ayah, left behind by its title, which has it again.
  /\b(\d{1,3})(?: \d{1,3})?(?= {0,9}\n# < < {0,9}\n# \|[^\n(]{1,30}\( \1 \))/g,
  // The folios of a manuscript, as in [F 12 r].
  /\[[Ff][A-Za-z؟ ]{0,4}\d{1,3}[A-Za-z؟ []{0,6}\]/g,
  /(?<=الرحيم) \d{1,3} 1(?= *\n# < <)/g,
  // Controls, direction marks, private-use characters and the mark of a lost image.
  /[^\P{C}\n\u200c\u200d]|\ufffc/gu,
];

/** Leaves out the modern editor's sections. Their page markers stay, since they end pages. */
function withoutEditor(text, endsAt) {
  return text.replace(EDITOR_SECTION, (section) => {
    const end = endsAt && section.includes(endsAt) ? section.indexOf(endsAt) : section.length;
    const markers = section.slice(0, end).match(PAGE_MARKERS) ?? [];
    return `${markers.join(' ')} ${section.slice(end)}`;
  });
}

const after = (text, marker) => {
  const at = text.indexOf(marker);
  return at < 0 ? text : text.slice(at + marker.length);
};

/** The body of an OpenITI file, one paragraph a line, without its noise. */
export function bodyOf(source, { startsAfter = '', editorEndsAt }) {
  const body = after(after(source, '#META#Header#End#'), startsAfter);
  // Only `#` opens a paragraph. Lines are joined first, because tags span them.
  const joined = withoutEditor(body, editorEndsAt).replace(/\r?\n(?!#)(?:~~)?/g, ' ');
  return NOISE.reduce((text, noise) => text.replace(noise, ' '), joined)
    .replace(/[^\S\n]+/g, ' ')
    .replace(SURAH_IN_MID_LINE, '\n# ')
    .replace(/(?<![\n#])(?=#{1,3} )/g, '\n');
}
