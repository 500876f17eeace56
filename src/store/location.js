import * as v from 'valibot';
import { placeSchema } from '../utils/location/place';
import { createPersistedStore } from './persistence/stores';

/** `deviceZone` is the zone that the device was set to when the place was saved. */
export const useLocation = createPersistedStore({
  key: 'location',
  schema: v.object({
    place: v.nullable(
      v.object({
        ...placeSchema.entries,
        source: v.picklist(['gps', 'manual']),
        deviceZone: v.string(),
        updatedAt: v.number(),
      }),
    ),
  }),
  defaults: { place: null },
});
