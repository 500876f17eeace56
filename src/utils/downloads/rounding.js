const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** A size as `{ unit, value }`, in the decimal units that phones show. */
export function roundSize(bytes) {
  let value = Math.ceil(bytes / 1000);
  let unit = 0;
  for (; Math.round(value) >= 1000 && unit < UNITS.length - 1; unit++) value /= 1000;
  return { unit: UNITS[unit], value: Number(value.toFixed(value < 100 ? 1 : 0)) };
}

/** A time left as `{ unit, count }`, rounded so that it does not flicker. */
export function roundDuration(seconds) {
  if (seconds <= 55) return { unit: 'seconds', count: Math.max(1, Math.ceil(seconds / 5)) * 5 };
  if (seconds < 90 * 60) return { unit: 'minutes', count: Math.round(seconds / 60) };
  return { unit: 'hours', count: Math.round(seconds / 3600) };
}
