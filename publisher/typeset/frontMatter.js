import { toArabicDigits } from '../../src/utils/text/digits.js';
import { plainBlock } from '../text/runs.js';

const NOTICES = {
  transcription: {
    ar: 'هذه نسخة رقمية منضّدة، وليست صورة عن المطبوع. لم تُقابَل عليه، وقد تقع فيها أخطاء.',
    en: 'This is a digital transcription, not a scan. It was not proofread against print, and may have typing errors.',
  },
  quran: {
    ar: 'هذه نسخة رقمية منضّدة، ونصها كما ورد في مصدرها.',
    en: 'This is a digital edition, with its text unchanged from its source.',
  },
  printedPages: {
    ar: 'الرقم في أعلى الصفحة هو رقمها في المطبوع.',
    en: 'The number at the head of a page is that of the printed edition.',
  },
  noPrintedPages: {
    ar: 'الصفحات والمجلدات هنا لا توافق طبعة بعينها.',
    en: 'Its pages and volumes follow no printed edition.',
  },
};

const sheetOf = (lines) => ({
  label: null,
  blocks: lines.filter(([, text]) => text).map(([kind, text]) => plainBlock(kind, text)),
});

/** The title page and the source page. */
export function frontMatter(work, volume, volumeCount) {
  const ofSet = volumeCount > 1;
  const isPrinted = volume.sheets.some((sheet) => sheet.label);
  const notices = [
    work.collection === 'quran' ? NOTICES.quran : NOTICES.transcription,
    isPrinted ? NOTICES.printedPages : NOTICES.noPrintedPages,
  ];
  const noticeIn = (language) => notices.map((notice) => notice[language]).join(' ');
  return [
    sheetOf([
      ['bookTitle', work.titleArabic],
      ['byline', work.authorArabic],
      ['divider', work.died && `المتوفى سنة ${toArabicDigits(work.died)} هـ`],
      ['byline', ofSet && `المجلد ${toArabicDigits(volume.number)}`],
      ['latinTitle', work.title],
      ['latinByline', work.died ? `${work.author} (d. ${work.died} AH)` : work.author],
      ['latinByline', ofSet && `Volume ${volume.number} of ${volumeCount}`],
    ]),
    sheetOf([
      ['chapter', 'عن هذه النسخة'],
      ['note', work.edition && toArabicDigits(work.edition)],
      ['note', noticeIn('ar')],
      ['note', work.rightsNotice && `جاء في المصدر: «${work.rightsNotice}»`],
      ['latinNote', noticeIn('en')],
      ['latinNote', isPrinted && !work.edition && 'The source does not name that edition.'],
      ['latinNote', work.remark],
      ['latinNote', `Text: ${work.credit}.`],
      ['latinNote', [`Licence: ${work.licence}.`, work.terms].filter(Boolean).join(' ')],
    ]),
  ];
}
