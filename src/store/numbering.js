import * as v from 'valibot';
import { wholeNumber } from '../utils/wholeNumber';
import { createPersistedCollection } from './persistence/stores';

export const MAX_PRINTED = 99_999;

/** "This page is printed N", by volume id, for files that bring no printed numbers. */
export const useNumbering = createPersistedCollection({
  name: 'numbering',
  schema: v.object({ sha256: v.string(), page: wholeNumber(1), printed: wholeNumber(1) }),
});

/** The volume's `{ page, printed }`, unless it was set for another file. */
export function numberingOf(volume) {
  const numbering = useNumbering.getState()[volume.id];
  return numbering?.sha256 === volume.sha256 ? numbering : undefined;
}

/** Undefined removes the numbering. */
export const saveNumbering = (volume, numbering) =>
  useNumbering.put(volume.id, numbering && { sha256: volume.sha256, ...numbering });
