import * as v from 'valibot';
import { wholeNumber } from '../wholeNumber.js';

const volumeIndexSchema = v.object({
  version: v.literal(1),
  labels: v.array(v.nullable(v.string())),
  contents: v.array(v.object({ title: v.string(), page: wholeNumber(1), level: wholeNumber(1) })),
  pages: v.array(v.string()),
});

/** Throws if `text` is not an index in the format that this release reads. */
export function parseVolumeIndex(text) {
  const index = JSON.parse(text);
  v.assert(volumeIndexSchema, index);
  return index;
}
