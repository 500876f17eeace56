import * as v from 'valibot';
import { wholeNumber } from '../utils/wholeNumber';
import { createPersistedCollection } from './persistence/stores';

/** The last page read in each volume, by volume id. It outlives the volume's file. */
export const usePositions = createPersistedCollection({
  name: 'position',
  schema: v.object({
    page: wholeNumber(1),
    sha256: v.string(),
    label: v.nullable(v.string()),
    updatedAt: v.number(),
  }),
});

export function savePosition(volume, page, label) {
  usePositions.put(volume.id, { page, sha256: volume.sha256, label, updatedAt: Date.now() });
}
