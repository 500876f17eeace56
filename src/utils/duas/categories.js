import { consonantsOf, foldedWordsOf, MIN_CONSONANTS, readingsOf } from '../text/spelling.js';

export const CATEGORIES = ['daily', 'weekday', 'occasion', 'ziyarat', 'munajat'];
export const FAVORITES = 'favorites';

const WEEK = 7;
/** People add these to any title. */
const LABELS = new Set(foldedWordsOf('dua duas of for the دعا دعائے دعاء کی کے'));

/** The duas of a category as `[{ group, duas }]`. The week starts from `today` (Sunday is 0). */
export function sectionsOf(duas, category, today) {
  const daysAhead = ({ weekday }) => (weekday - today + WEEK) % WEEK;
  const listed = duas.filter((dua) => dua.category === category);
  if (category === 'weekday') listed.sort((a, b) => daysAhead(a) - daysAhead(b));
  const sections = [...new Set(listed.map(({ group }) => group))].map((group) => ({
    group,
    duas: listed.filter((dua) => dua.group === group),
  }));
  const todays = duas.filter(({ weekday }) => weekday === today);
  return category === 'daily' && todays.length > 0
    ? [{ group: 'today', duas: todays }, ...sections]
    : sections;
}

/** The starred duas, newest first, as one section or none. */
export function favoriteSections(duas, favorites) {
  const starred = duas
    .filter(({ id }) => favorites[id])
    .sort((a, b) => favorites[b.id].createdAt - favorites[a.id].createdAt);
  return starred.length > 0 ? [{ group: FAVORITES, duas: starred }] : [];
}

const isSpelt = (typed, word) => readingsOf(typed).some((start) => word.startsWith(start));

function isGuessed(typed, word) {
  const consonants = consonantsOf(typed);
  const soundsAlike = consonants.length >= MIN_CONSONANTS && consonants === consonantsOf(word);
  return soundsAlike || isSpelt(typed, word);
}

/** The duas whose title, in either language, has every word of `query`: a section a category. */
export function sectionsTitled(duas, query) {
  const typed = foldedWordsOf(query);
  const telling = typed.filter((word) => !LABELS.has(word));
  const needed = telling.length > 0 ? telling : typed;
  const matching = (matches) =>
    duas.filter(({ title }) => {
      const words = foldedWordsOf(`${title.en} ${title.ur}`);
      return needed.every((sought) => words.some((word) => matches(sought, word)));
    });
  const spelt = matching(isSpelt);
  const found = spelt.length > 0 ? spelt : matching(isGuessed);
  return CATEGORIES.map((group) => ({
    group,
    duas: found.filter(({ category }) => category === group),
  })).filter((section) => section.duas.length > 0);
}
