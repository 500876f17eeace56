import { distanceKm } from './coordinates.js';

const MAX_KM = 30;
/** A cheap first test: this much latitude is more than `MAX_KM`. */
const MAX_DEGREES = 0.3;

/**
 * The name of the city that a point belongs to, or '' if none is near. `cities` holds
 * `[name, lat, lon, population]`. A city's reach grows with its size, so it wins over its suburbs.
 */
export function nearestCityName(cities, point) {
  const [nearest] = cities
    .filter((city) => Math.abs(city[1] - point.lat) < MAX_DEGREES)
    .map(([name, lat, lon, population]) => ({
      name,
      population,
      km: distanceKm(point, { lat, lon }),
    }))
    .filter(({ km }) => km <= MAX_KM)
    .sort((a, b) => a.km / Math.sqrt(a.population) - b.km / Math.sqrt(b.population));
  return nearest?.name ?? '';
}
