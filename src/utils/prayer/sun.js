import { asin, atan2, cos, sin, turnBetween } from '../angles.js';
import { DAY_MS } from '../time/units.js';

const J2000 = Date.UTC(2000, 0, 1, 12);
const PARALLAX = 0.0024;
const PRECISION_MS = 500;

/** The sun's apparent place, to 0.01°, after Meeus, Astronomical Algorithms, chapters 12 and 25. */
export function sunAt(instant) {
  const days = (instant - J2000) / DAY_MS;
  const centuries = days / 36525;
  const anomaly = 357.52911 + 35999.05029 * centuries;
  const centre =
    (1.914602 - 0.004817 * centuries) * sin(anomaly) +
    0.019993 * sin(2 * anomaly) +
    0.000289 * sin(3 * anomaly);
  const moonNode = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sin(moonNode);
  const longitude = 280.46646 + 36000.76983 * centuries + centre - 0.00569 + nutation;
  const obliquity = 23.439291 - 0.0130042 * centuries + 0.00256 * cos(moonNode);
  const siderealTime = 280.46061837 + 360.98564736629 * days + nutation * cos(obliquity);
  return {
    declination: asin(sin(obliquity) * sin(longitude)),
    greenwichHourAngle: siderealTime - atan2(cos(obliquity) * sin(longitude), cos(longitude)),
  };
}

/** The height of the sun's centre above the horizon, without refraction. */
export function sunAltitude(instant, { lat, lon }) {
  const { declination, greenwichHourAngle } = sunAt(instant);
  const altitude = asin(
    sin(lat) * sin(declination) + cos(lat) * cos(declination) * cos(greenwichHourAngle + lon),
  );
  return altitude - PARALLAX * cos(altitude);
}

/** When the sun crosses the meridian, nearest to an instant. */
export function solarNoon(near, lon) {
  const closer = (instant) =>
    instant - (turnBetween(0, sunAt(instant).greenwichHourAngle + lon) / 360) * DAY_MS;
  return closer(closer(near));
}

/**
 * When the sun passes an altitude between a noon and the solar midnight before or after it, or
 * null if it never sinks so far. Bisection stays exact where the sun only grazes that altitude.
 */
export function sunCrossing(altitude, noon, midnight, point) {
  if (sunAltitude(midnight, point) > altitude) return null;
  let [above, below] = [noon, midnight];
  while (Math.abs(above - below) > PRECISION_MS) {
    const middle = (above + below) / 2;
    if (sunAltitude(middle, point) > altitude) above = middle;
    else below = middle;
  }
  return (above + below) / 2;
}
