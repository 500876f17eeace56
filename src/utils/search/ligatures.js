const PRESENTATION_FORMS = /[\ufb00-\ufd3d\ufd50-\ufdfc\ufe70-\ufefc\uff01-\uff5e]/g;

/**
 * Spells out ligatures and shaped letters, such as ﷲ and ﻻ, which no class of single letters can
 * match. `toOriginal` turns a position in the new text into one in the old, and moves a position
 * inside a ligature to its end.
 */
export function spellOut(original) {
  /** Where each ligature starts in the new text, and how many characters it has added. */
  const ligatures = [];
  let added = 0;
  const text = original.replace(PRESENTATION_FORMS, (form, at) => {
    const letters = form.normalize('NFKC');
    if (letters.length > 1) ligatures.push({ start: at + added, extra: letters.length - 1 });
    added += letters.length - 1;
    return letters;
  });
  const toOriginal = (position) =>
    ligatures.reduce(
      (at, { start, extra }) => at - Math.max(0, Math.min(extra, position - start - 1)),
      position,
    );
  return { text, toOriginal };
}
