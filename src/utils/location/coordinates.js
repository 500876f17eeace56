import { asin, cos, sin } from '../angles.js';

const KM_PER_DEGREE = (6371 * Math.PI) / 180;

/** Each axis's largest value, and the letters of its positive and negative sides. */
export const AXES = { lat: { limit: 90, sides: 'NS' }, lon: { limit: 180, sides: 'EW' } };

export const isOnAxis = (axis, value) =>
  typeof value === 'number' && Math.abs(value) <= AXES[axis].limit;

export function assertCoordinates(lat, lon) {
  if (!isOnAxis('lat', lat)) throw new RangeError(`A latitude is from -90 to 90: ${lat}`);
  if (!isOnAxis('lon', lon)) throw new RangeError(`A longitude is from -180 to 180: ${lon}`);
}

/** What a phone or a browser measured, as a point and how far off that may be. */
export const fixOf = ({ latitude, longitude, accuracy }) => ({
  point: { lat: latitude, lon: longitude },
  errorKm: (accuracy ?? 0) / 1000,
});

/** By the haversine formula. */
export function distanceKm(from, to) {
  const haversine =
    sin((to.lat - from.lat) / 2) ** 2 +
    cos(from.lat) * cos(to.lat) * sin((to.lon - from.lon) / 2) ** 2;
  return 2 * asin(Math.sqrt(haversine)) * KM_PER_DEGREE;
}

const formatAxis = (axis, value) =>
  `${Math.abs(value).toFixed(2)}° ${AXES[axis].sides[value < 0 ? 1 : 0]}`;

/** Such as "24.86° N, 67.00° E". */
export const formatCoordinates = ({ lat, lon }) =>
  `${formatAxis('lat', lat)}, ${formatAxis('lon', lon)}`;
