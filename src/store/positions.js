import * as v from 'valibot';
import { wholeNumber } from '../utils/wholeNumber';
import { createPersistedCollection } from './persistence/stores';

/** The last place read in each volume, by volume id. It outlives the volume's file. */
export const usePositions = createPersistedCollection({
  name: 'position',
  schema: v.object({
    page: wholeNumber(1),
    /** Where on the page the text view was. */
    line: v.optional(v.object({ block: wholeNumber(0), offset: wholeNumber(0) })),
    sha256: v.string(),
    label: v.nullable(v.string()),
    updatedAt: v.number(),
  }),
});

/** The volume's position, unless it was saved in another file. */
export function savedPlaceIn(volume) {
  const saved = usePositions.getState()[volume.id];
  return saved?.sha256 === volume.sha256 ? saved : undefined;
}

export function savePosition(volume, { line, ...position }) {
  usePositions.put(volume.id, { ...position, ...(line && { line }), sha256: volume.sha256 });
}
