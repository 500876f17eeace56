import * as v from 'valibot';
import { deviceZone } from '../services/clock';
import { cityNameAt, zoneMap } from '../services/places';
import { readPosition } from '../services/position';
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

export function setPlace({ name, lat, lon, timezone }, source = 'manual') {
  useLocation.setState({
    place: { name, lat, lon, timezone, source, deviceZone: deviceZone(), updatedAt: Date.now() },
  });
}

export async function setTypedPlace(point, timezone) {
  setPlace({ ...point, timezone, name: await cityNameAt(point) });
}

/** Takes the place from the device. Resolves to null, or to why not: 'denied' or 'unavailable'. */
export async function locate({ mayAsk = true } = {}) {
  const before = useLocation.getState().place;
  const { point, failure } = await readPosition({ mayAsk });
  if (failure) return failure;
  const name = await cityNameAt(point);
  // A place that was chosen during the wait stands.
  if (useLocation.getState().place === before) {
    setPlace({ ...point, name, timezone: zoneMap().zoneOfFix(point, deviceZone()) }, 'gps');
  }
  return null;
}

/** Whether the device has moved to another zone since it measured this place. */
export const isLeftBehind = (place) => place?.source === 'gps' && place.deviceZone !== deviceZone();
