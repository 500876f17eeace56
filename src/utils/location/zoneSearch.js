import { normalize } from '../text/normalize.js';
import { isKnownZone, olderNameOf } from '../time/zone.js';

const MAX_SHOWN = 8;

const fold = (text) => normalize(text).replace(/[\s_]/g, '');

/** Gives a search over `{ zone: [place] }`, which answers `[{ zone, place }]`, the best match first. */
export function createZoneSearch(placesByZone) {
  const entries = Object.entries(placesByZone).flatMap(([zone, places]) => [
    ...places.map((place) => ({ zone, place, key: fold(place) })),
    ...[zone, olderNameOf(zone)]
      .filter(Boolean)
      .flatMap((name) => [name.split('/').at(-1), name])
      .map((name) => ({ zone, key: fold(name) })),
  ]);
  return (typed) => {
    const query = fold(typed);
    const matches = entries.filter(({ key }) => key.includes(query));
    const found = new Map();
    for (const { zone, place } of [
      ...matches.filter(({ key }) => key === query),
      ...matches.filter(({ key }) => key.startsWith(query)),
      ...matches,
    ]) {
      if (found.size < MAX_SHOWN && !found.has(zone) && isKnownZone(zone))
        found.set(zone, { zone, place });
    }
    return [...found.values()];
  };
}
