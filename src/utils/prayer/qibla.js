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
