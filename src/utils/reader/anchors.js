// A reference is `{ hadith, series? }` or `{ ayah: [surah, ayah] }`. Ayat are put on one line of
// numbers, so that both kinds are looked up in spans `{ from, to }` by the same rule.

const SURAH = 1000;

/** The series that the interface has a name for. An index may bring others. */
export const NAMED_SERIES = ['sermon', 'letter', 'saying', 'introduction'];

/** The anchor of the hadith or entry that a block opens, if it does. */
export const numberAnchorOf = (block) => block?.anchors?.find(({ type }) => type === 'number');

const ayahNumber = ([surah, ayah]) => surah * SURAH + ayah;

const isOfSeries = (numbered, { series }) => (numbered.series ?? '') === (series ?? '');

/** The series that a book's volumes are numbered in, in order. The main one is ''. */
export function seriesOf(book) {
  const all = book.volumes.flatMap(({ numbers = [] }) => numbers.map(({ series }) => series ?? ''));
  return [...new Set(all)].sort((a, b) => Boolean(a) - Boolean(b));
}

function spansOfVolume(volume, reference) {
  if (!reference.ayah) {
    return (volume.numbers ?? []).filter((numbers) => isOfSeries(numbers, reference));
  }
  return volume.ayat
    ? [{ from: ayahNumber(volume.ayat.from), to: ayahNumber(volume.ayat.to) }]
    : [];
}

function spansOfAnchor(anchor, reference) {
  if (!reference.ayah) {
    return anchor.type === 'number' && isOfSeries(anchor, reference) ? [anchor] : [];
  }
  const { type, surah, from, to } = anchor;
  return type === 'ayah' ? [{ from: ayahNumber([surah, from]), to: ayahNumber([surah, to]) }] : [];
}

/**
 * The `items` that hold the reference, in order, as `{ item, distance: 0, reference }`. Failing
 * that, the nearest, each with the reference that it does hold. Any earlier ayah is nearer than a
 * later one, as a tafsir may treat an ayah with the one before but not with the next.
 */
function nearest(items, spansOf, reference) {
  const wanted = reference.ayah ? ayahNumber(reference.ayah) : reference.hadith;
  const found = items.flatMap((item) =>
    spansOf(item, reference).map(({ from, to }) => {
      const held = Math.min(Math.max(wanted, from), to);
      const penalty = reference.ayah && held > wanted ? SURAH * SURAH : 0;
      return { item, held, distance: Math.abs(held - wanted) + penalty };
    }),
  );
  const least = found.reduce((distance, each) => Math.min(distance, each.distance), Infinity);
  return found
    .filter(({ distance }) => distance === least)
    .map(({ item, held, distance }) => ({
      item,
      distance,
      reference: reference.ayah
        ? { ayah: [Math.floor(held / SURAH), held % SURAH] }
        : { ...reference, hadith: held },
    }));
}

/** By the catalog's ranges, which may have gaps and may overlap. */
export const nearestVolumes = (book, reference) => nearest(book.volumes, spansOfVolume, reference);

export const nearestAnchors = (anchors, reference) => nearest(anchors, spansOfAnchor, reference);
