// Vectors are in the device's frame: x to the right, y to the top, z out of the screen.
import { atan2, turnBetween } from '../angles.js';

/** Past this sine of the tilt the phone is upright, and points the way that its back does. */
const UPRIGHT = 0.9;
const HEADING_SMOOTHING = 0.25;
const MISFIT_SMOOTHING = 0.05;
/** A misfit is how far the measured field is from the Earth's, as a share of the Earth's. */
const MISFIT = { high: 0.12, start: 0.2, medium: 0.28, worst: 0.5 };

const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

const lengthOf = ({ x, y, z }) => Math.hypot(x, y, z);

/** The magnetic heading and the field's level and downward parts, however the phone is tilted. */
export function readField(field, upward) {
  const length = lengthOf(upward) || 1;
  const up = { x: upward.x / length, y: upward.y / length, z: upward.z / length };
  const east = cross(field, up);
  const north = cross(up, east);
  return {
    heading: up.y > UPRIGHT ? atan2(-east.z, -north.z) : atan2(east.y, north.y),
    field: { level: lengthOf(east), down: -(field.x * up.x + field.y * up.y + field.z * up.z) },
  };
}

function misfitOf(field, earth) {
  const gap = Math.hypot(field.level - earth.level, field.down - earth.down);
  return Math.min(MISFIT.worst, gap / Math.hypot(earth.level, earth.down));
}

/**
 * The compass after one more reading: a smoothed true `heading`, which runs on past 0 and 360, and
 * its `misfit`. `earth` is the field expected here: `{ declination, level, down }`. `compass` is
 * null at first. A reading without a `field` leaves the misfit as it is.
 */
export function followReading(compass, reading, earth) {
  const trueHeading = reading.heading + earth.declination;
  const { heading, misfit } = compass ?? { heading: trueHeading, misfit: MISFIT.start };
  const measured = reading.field ? misfitOf(reading.field, earth) : misfit;
  return {
    heading: heading + turnBetween(heading, trueHeading) * HEADING_SMOOTHING,
    misfit: misfit + (measured - misfit) * MISFIT_SMOOTHING,
  };
}

export const accuracyOf = ({ misfit }) =>
  ['high', 'medium'].find((level) => misfit <= MISFIT[level]) ?? 'low';
