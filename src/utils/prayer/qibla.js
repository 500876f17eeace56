import { atan2, cos, sin, toBearing, turnBetween } from '../angles.js';
import { assertCoordinates, distanceKm } from '../location/coordinates.js';

const KAABA = { lat: 21.4225, lon: 39.8262 };
const FACING_DEGREES = 3;

/** The great-circle bearing to the Kaaba, clockwise from true north, and the distance. */
export function qiblaFrom(lat, lon) {
  assertCoordinates(lat, lon);
  const eastward = KAABA.lon - lon;
  const bearing = atan2(
    cos(KAABA.lat) * sin(eastward),
    cos(lat) * sin(KAABA.lat) - sin(lat) * cos(KAABA.lat) * cos(eastward),
  );
  return { bearing: toBearing(bearing), distanceKm: distanceKm({ lat, lon }, KAABA) };
}

export const isFacing = (heading, bearing) =>
  Math.abs(turnBetween(heading, bearing)) <= FACING_DEGREES;

/** A move of this far shifts no time by more than a few seconds. */
const SAME_PLACE_KM = 1;
/** A move of this share of the way to the Kaaba turns the qibla by up to a degree. */
const SAME_BEARING_SHARE = sin(1);

/** Whether a fix lies beyond its own error, and far enough from a place to change what is shown. */
export function hasMoved(place, { point, errorKm }) {
  const tolerance = Math.min(SAME_PLACE_KM, distanceKm(place, KAABA) * SAME_BEARING_SHARE);
  return distanceKm(place, point) > Math.max(tolerance, errorKm);
}
