import zoneAt from '@photostructure/tz-lookup';
import { turnBetween } from '../angles.js';
import { clamp } from '../numbers.js';
import { isKnownZone, olderNameOf } from '../time/zone.js';

/** The offline map is coarse: a border may lie this many degrees from where it shows one. */
const AROUND = [0, -0.5, 0.5];

/** The zone that the offline map gives for a point, or `fallback` if the device lacks that zone. */
export function proposeZone({ lat, lon }, fallback) {
  const zone = zoneAt(lat, lon);
  return isKnownZone(zone) ? zone : fallback;
}

/**
 * The zone of a position that the device measured. Near a border its own zone is the better guide,
 * but one that lies nowhere nearby has only been left unchanged or set by hand.
 */
export function zoneOfFix({ lat, lon }, deviceZone) {
  const nearby = AROUND.flatMap((north) =>
    AROUND.map((east) => zoneAt(clamp(lat + north, -90, 90), turnBetween(0, lon + east))),
  );
  const isNearby = nearby.some((zone) => [zone, olderNameOf(zone)].includes(deviceZone));
  return isNearby ? deviceZone : proposeZone({ lat, lon }, deviceZone);
}
