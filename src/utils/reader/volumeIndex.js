import * as v from 'valibot';

const fromOne = v.pipe(v.number(), v.integer(), v.minValue(1));

const volumeIndexSchema = v.object({
  version: v.literal(1),
  labels: v.array(v.nullable(v.string())),
  contents: v.array(v.object({ title: v.string(), page: fromOne, level: fromOne })),
  pages: v.array(v.string()),
});

/** Throws if `text` is not an index in the format that this release reads. */
export function parseVolumeIndex(text) {
  const index = JSON.parse(text);
  v.assert(volumeIndexSchema, index);
  return index;
}
