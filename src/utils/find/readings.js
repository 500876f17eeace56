import { matchBooks } from '../library/matchBooks.js';
import { inDeathOrder } from '../library/sections.js';
import { findSurahs } from '../quran/names.js';
import { nearestVolumes, seriesOf } from '../reader/anchors.js';
import { normalize } from '../text/normalize.js';
import { parseCitations } from './citation.js';

// A reading is one thing that a typed reference may mean:
// - `{ book, reference }`: `{ hadith, series?, letter? }` or `{ ayah: [surah, ayah] }` in a book;
// - `{ book, volume, printed? }`: a volume, or a printed page of it;
// - `{ surah, ayah }`: an ayah of the Quran;
// - any of them in part, with the `problem` that stops it.
// One that `isClosest` is of a book whose name is not quite the one typed. One that `isDoubtful`
// is worth offering only where the book is known to have that page.

/** A name that fits more books than this names none. */
const MOST_BOOKS = 4;
const QURAN_WORDS = new Set(
  normalize('the holy al of quran koran tafsir tafseer القرآن قرآن الكريم مجید تفسير').split(' '),
);

export const isNumbered = ({ numbers, ayat }) => Boolean(numbers || ayat);

/** A set whose stored files are too old to have numbers is read by those of their updates. */
export function withLatestNumbers(book, listings) {
  const volumes = book.volumes.map((volume) => {
    const latest = listings.get(volume.id)?.volume;
    return latest && isNumbered(latest) && !isNumbered(volume) ? latest : volume;
  });
  return { ...book, volumes };
}

export const keyOf = ({ book, volume, printed, reference, surah, ayah, problem }) =>
  JSON.stringify([book?.id, volume?.id, printed, reference, surah?.number, ayah, problem]);

/** The sound ones, or failing any, those that say what is wrong. */
function soundest(readings) {
  const sound = readings.filter(({ problem }) => !problem);
  return sound.length > 0 ? sound : readings;
}

function ayahReading(surah, ayah) {
  if (!surah) return { problem: 'noSurah' };
  return { surah, ayah, ...((ayah < 1 || ayah > surah.ayahCount) && { problem: 'noAyah' }) };
}

/** The ayat that a citation names, where `words` are a surah's name or say nothing. */
function ayatIn(words, citation, surahs) {
  const { pair, number, ayah, volume, hadith, page } = citation;
  if (page !== undefined) return [];
  const name = words.filter((word) => !QURAN_WORDS.has(word)).join(' ');
  const [surahNumber, pairedAyah] = pair ?? [citation.surah, ayah];
  if (!name || /^(surah?|سوره)$/.test(name)) {
    return surahNumber === undefined || pairedAyah === undefined
      ? []
      : [ayahReading(surahs[surahNumber - 1], pairedAyah)];
  }
  // After a surah's name, v. is a verse, and so is a mere number.
  const wanted = pairedAyah ?? number ?? volume ?? hadith;
  if (wanted === undefined) return [];
  return findSurahs(surahs, name)
    .filter(({ surah, isWhole }) => isWhole && (surahNumber ?? surah.number) === surah.number)
    .map(({ surah }) => ayahReading(surah, wanted));
}

function booksNamed(name, books) {
  const matches = name.length > 1 ? matchBooks(books, name) : [];
  const best = matches.filter(({ fit, isWhole }) => fit === matches[0].fit && (fit > 0 || isWhole));
  return best.length > MOST_BOOKS ? [] : best;
}

const hasAyat = (book) => book.volumes.some(({ ayat }) => ayat);

function inTafsir(book, { surah, ayah, problem }) {
  if (problem) return { surah, ayah, problem };
  if (!hasAyat(book)) return { book, problem: 'unarranged' };
  return { book, reference: { ayah: [surah.number, ayah] } };
}

/** The one-volume book that also goes by a name such as "al-Kafi volume 8". */
function volumeApart(book, number, books) {
  const names = (book.otherNames ?? []).map((name) => `${name} volume ${number}`);
  return books.find(
    ({ otherNames = [], volumes }) =>
      volumes.length === 1 && otherNames.some((name) => names.includes(name)),
  );
}

const inEachVolume = (book, printed) => book.volumes.map((volume) => ({ book, volume, printed }));

function byPage(book, number, printed, books) {
  if (number === undefined) return printed === undefined ? [] : inEachVolume(book, printed);
  const volume = book.volumes.find((each) => each.number === number);
  if (volume) return [{ book, volume, printed }];
  const apart = volumeApart(book, number, books);
  return apart ? inEachVolume(apart, printed) : [{ book, problem: 'noVolume', number }];
}

/** With no series named, a book that is numbered only in series is read in each that reaches so far. */
function byNumber(book, { hadith, series, letter }) {
  const all = seriesOf(book);
  const meant = series || all.includes('') ? all.filter((each) => each === (series ?? '')) : all;
  const readings = meant.map((each) => ({
    book,
    reference: { hadith, ...(each && { series: each }), ...(letter && { letter }) },
  }));
  const held = readings.filter(({ reference }) => !nearestVolumes(book, reference)[0].distance);
  if (readings.length === 0) return [{ book, problem: 'unnumbered' }];
  return held.length > 0 ? held : readings;
}

/** Bukhari 3 is a hadith or a volume, and Riyad 120 a hadith or a page. */
function byBareNumber(book, { number, letter }) {
  const numbered = byNumber(book, { hadith: number, letter });
  const isSet = book.volumes.length > 1;
  const others = isSet
    ? book.volumes.filter((volume) => volume.number === number).map((volume) => ({ book, volume }))
    : [];
  if (others.length > 0 || letter || (isSet && !numbered[0].problem)) {
    return [...numbered, ...others];
  }
  const pages = inEachVolume(book, number).filter(({ volume }) => number <= volume.pageCount);
  const isDoubtful = isSet || !numbered[0].problem;
  return [...numbered, ...pages.map((page) => ({ ...page, isDoubtful }))];
}

function inBook(book, citation, { books, surahs }) {
  const { pair, isColon, number, hadith, series, chapter } = citation;
  if (chapter !== undefined && !seriesOf(book).includes(series)) {
    return [{ book, problem: 'chapter' }];
  }
  if (number !== undefined) return byBareNumber(book, citation);
  const [volume, page] = pair ?? [citation.volume, citation.page];
  const numbered = hadith === undefined ? [] : byNumber(book, citation);
  // Beside a hadith's own number, its volume says nothing more.
  if (page === undefined && numbered.some(({ problem }) => !problem)) return numbered;
  const paged = byPage(book, volume, page, books);
  const ayat =
    book.category === 'tafseer' ? ayatIn([], citation, surahs).map((at) => inTafsir(book, at)) : [];
  return isColon ? [...ayat, ...numbered, ...paged] : [...numbered, ...paged, ...ayat];
}

/** A tafsir's name and then a surah's: Jalalayn Baqarah 255. */
function inNamedTafsir(words, citation, { books, surahs }) {
  const tafsirs = books.filter(({ category }) => category === 'tafseer');
  for (let at = 1; at < words.length; at++) {
    const ayat = ayatIn(words.slice(at), citation, surahs);
    const named = ayat.length > 0 ? booksNamed(words.slice(0, at).join(' '), tafsirs) : [];
    const whole = named.filter(({ isWhole }) => isWhole);
    if (whole.length > 0)
      return whole.flatMap(({ book }) => ayat.map((ayah) => inTafsir(book, ayah)));
  }
  return [];
}

function readingsOf(citation, known) {
  const words = citation.name.split(' ').filter(Boolean);
  const ayat = ayatIn(words, citation, known.surahs);
  const named = booksNamed(citation.name, known.books).filter(
    ({ fit, isSpeltOut }) => ayat.length === 0 || (isSpeltOut && fit === 1),
  );
  if (ayat.length === 0 && !named.some(({ isWhole }) => isWhole)) {
    const inOne = inNamedTafsir(words, citation, known);
    if (inOne.length > 0) return inOne;
  }
  const inBooks = named.flatMap(({ book, isSpeltOut }) =>
    inBook(book, citation, known).map((reading) => ({ ...reading, isClosest: !isSpeltOut })),
  );
  return [...inBooks, ...ayat];
}

/** What `typed` may mean as a reference to `known.books` or `known.surahs`, likeliest first. */
export function readReferences(typed, known) {
  const citations = parseCitations(typed);
  if (citations.length === 0) return [];
  const [title] = matchBooks(known.books, typed);
  if (title?.isWhole && title.fit === 1) return [];
  const all = citations.flatMap((citation) => readingsOf(citation, known));
  const doubtful = all.filter(({ isDoubtful }) => isDoubtful);
  const sure = soundest(all.filter(({ isDoubtful }) => !isDoubtful));
  const isMeant = ({ book }) => sure.some((reading) => reading.book === book);
  const readings = [...sure, ...doubtful.filter(isMeant)];
  return [...new Map(readings.map((reading) => [keyOf(reading), reading])).values()];
}

/** An ayah's reading in each tafsir that is arranged by ayah, the earliest author first. */
export const inTafsirs = (ayah, books) =>
  inDeathOrder(books.filter(hasAyat)).map((book) => inTafsir(book, ayah));

/** What a link's `{ hadith, series? }` or `{ ayah }` may mean in its book. */
export function readingsOfLink(book, reference) {
  if (!reference.ayah) return byNumber(book, reference);
  return [hasAyat(book) ? { book, reference } : { book, problem: 'unarranged' }];
}
