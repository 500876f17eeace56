import * as v from 'valibot';
import { followingFields } from '../utils/bookmarks/following';
import { wholeNumber } from '../utils/wholeNumber';
import { createPersistedCollection } from './persistence/stores';

/** The last place read in each volume, by volume id. It outlives the volume's file. */
export const usePositions = createPersistedCollection({
  name: 'position',
  schema: v.object({
    page: wholeNumber(1),
    /** Its `line` is where on the page the text view was. */
    ...followingFields,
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
  // An update may have just taken the wording, which holds for as long as the page does.
  const { page, wording } = savedPlaceIn(volume) ?? {};
  const kept = { ...(line && { line }), ...(wording && page === position.page && { wording }) };
  usePositions.put(volume.id, { ...position, ...kept, sha256: volume.sha256 });
}
