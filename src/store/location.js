import * as v from 'valibot';
import { create } from 'zustand';
import { deviceZone } from '../services/clock';
import { cityNameAt, zoneMap } from '../services/cities';
import { readPosition } from '../services/position';
import { placeSchema } from '../utils/location/place';
import { hasMoved } from '../utils/prayer/qibla';
import { createPersistedStore } from './persistence/stores';

/** `deviceZone` is the zone that the device was set to at `updatedAt`: the last save or check. */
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

/** The measured `place` whose last check found no position. */
export const useFailedCheck = create(() => ({ place: null }));

const currentPlace = () => useLocation.getState().place;

async function saveFix(point, before) {
  const name = await cityNameAt(point);
  // A place that was chosen or cleared during the wait stands.
  if (currentPlace() !== before && currentPlace()?.source !== 'gps') return;
  setPlace({ ...point, name, timezone: zoneMap().proposeZone(point, deviceZone()) }, 'gps');
}

/** Takes the place from the device. Resolves to null, or to why not: 'denied' or 'unavailable'. */
export async function locate() {
  const before = currentPlace();
  const fix = await readPosition({ mayAsk: true });
  if (!fix.failure) await saveFix(fix.point, before);
  return fix.failure ?? null;
}

/** Whether the device has moved to another zone since it measured this place. */
export const isLeftBehind = (place) => place?.source === 'gps' && place.deviceZone !== deviceZone();

/**
 * Moves a measured place to where the device is, with no prompt. With `sparesBattery` the
 * satellites are left off, unless the device's zone shows that it has travelled.
 */
export async function checkPlace({ sparesBattery } = {}) {
  const before = currentPlace();
  if (before?.source !== 'gps') return;
  const fix = await readPosition({
    mayAsk: false,
    sparesBattery: sparesBattery && !isLeftBehind(before),
  });
  // Another check may have ended meanwhile, with a better fix.
  const place = currentPlace();
  if (place?.source !== 'gps') return;
  if (fix.failure) useFailedCheck.setState({ place: before });
  else if (isLeftBehind(place) || hasMoved(place, fix)) await saveFix(fix.point, place);
  else setPlace(place, 'gps');
}
