import magvar from 'magvar';

const NANO_PER_MICRO = 1000;

/** The World Magnetic Model at a point: the declination, east of true north, and microteslas. */
export function earthFieldAt({ lat, lon }, instant) {
  const { declination, h, z } = magvar.magneticField(lat, lon, 0, new Date(instant));
  return { declination, level: h / NANO_PER_MICRO, down: z / NANO_PER_MICRO };
}
