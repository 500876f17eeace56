export const CATEGORIES = ['daily', 'weekday', 'occasion', 'ziyarat', 'munajat'];
export const FAVORITES = 'favorites';

const WEEK = 7;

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
