import * as v from 'valibot';

/** The schema of a whole number from `min` to `max`. */
export const wholeNumber = (min, max = Infinity) =>
  v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));
