import { NAMED_SERIES } from '../../utils/reader/anchors';
import { joinFacts } from '../../utils/text/facts';
import { authorOf } from '../books/naming';

export const aboutWork = (t, book, language) =>
  joinFacts([
    authorOf(book, language),
    book.died && t('book.died', { year: book.died }),
    t(`tradition.${book.tradition}`),
  ]);

/** The number as it is cited: 6018, 2564b or 2:255. */
export const numberOf = ({ reference, printed, page }) =>
  reference?.ayah?.join(':') ??
  (reference ? reference.hadith + (reference.letter ?? '') : (printed ?? page));

function countedAs({ book, reference, printed }) {
  if (!reference) return printed === undefined ? 'page' : 'printed';
  if (reference.ayah) return 'ayah';
  if (NAMED_SERIES.includes(reference.series)) return reference.series;
  return { hadith: 'hadith', rijal: 'entry' }[book.category] ?? 'number';
}

/** What a reading points at, such as "Letter 53". An `anchor` has the book's own numbering. */
export function pointOf(t, reading, anchor) {
  const { surah, from, to, label } = anchor ?? {};
  const ayat = surah && from < to && `${surah}:${from}-${to}`;
  const number = ayat || label || numberOf(reading);
  return number === undefined ? null : t(`find.point.${countedAs(reading)}`, { number });
}

const isLater = ([surah, ayah], [otherSurah, otherAyah]) =>
  (surah - otherSurah || ayah - otherAyah) > 0;

/** Bukhari's 1687 is printed under 1686. */
const isJoined = ({ reference }, anchor) =>
  anchor?.label && !anchor.label.match(/\d+/g)?.includes(String(reference.hadith));

/** Why a reading opens nothing, or opens another number. Otherwise null. */
export function noteOf(t, reading, place) {
  const { book, problem, reference } = reading;
  if (problem) {
    const held = book.volumes.map(({ number }) => number).join(t('search.listSeparator'));
    return t(`find.${problem}`, { number: reading.number, held, count: book.volumes.length });
  }
  if (isJoined(reading, place?.anchor)) return t('find.joined', { number: reference.hadith });
  if (place?.status === 'failed') return t('search.damaged');
  if (place?.status === 'unpaged') return t('find.unpaged');
  if (place?.status !== 'absent') return null;
  const values = { number: numberOf(reading), nearest: numberOf(place.nearest.reading) };
  if (!reference?.ayah) return t(reference ? 'find.absent.number' : 'find.absent.page', values);
  const begins = isLater(place.nearest.reading.reference.ayah, reference.ayah);
  return t(begins ? 'find.absent.ayahBefore' : 'find.absent.ayah', values);
}
