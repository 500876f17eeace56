// Trigonometry in degrees.
import { clamp } from './numbers.js';

const RADIANS = Math.PI / 180;

export const sin = (degrees) => Math.sin(degrees * RADIANS);
export const cos = (degrees) => Math.cos(degrees * RADIANS);
export const tan = (degrees) => Math.tan(degrees * RADIANS);
export const atan2 = (y, x) => Math.atan2(y, x) / RADIANS;

/** Rounding can carry a sine just past 1. */
export const asin = (sine) => Math.asin(clamp(sine, -1, 1)) / RADIANS;

/** The same direction, from 0 up to 360. */
export const toBearing = (degrees) => ((degrees % 360) + 360) % 360;

/** The shortest turn between two directions, from −180 up to 180. Clockwise is positive. */
export const turnBetween = (from, to) => toBearing(to - from + 180) - 180;
