import zoneAt from '@photostructure/tz-lookup';
import { turnBetween } from '../angles.js';
import { clamp } from '../numbers.js';
import { isKnownZone, olderNameOf } from '../time/zone.js';

/** The offline map is coarse: a border may lie this many degrees from where it shows one. */
const AROUND = [0, -0.5, 0.5];

/**
 * The zone of a point, from the offline map. Near a border the device's own zone is the better
 * guide, but one that lies nowhere nearby has only been left unchanged or set by hand.
 */
export function proposeZone({ lat, lon }, deviceZone) {
  const nearby = AROUND.flatMap((north) =>
    AROUND.map((east) => zoneAt(clamp(lat + north, -90, 90), turnBetween(0, lon + east))),
  );
  const isNearby = nearby.some((zone) => [zone, olderNameOf(zone)].includes(deviceZone));
  const mapped = zoneAt(lat, lon);
  return isNearby || !isKnownZone(mapped) ? deviceZone : mapped;
}
