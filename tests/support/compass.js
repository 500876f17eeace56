import { cos, sin } from '../../src/utils/angles.js';

/**
 * The `field` and the way `up` in the frame of a phone whose top points to a magnetic `heading`,
 * after its top is raised by `pitch` and it is rolled about its length by `roll`.
 */
export function sensedVectors(earth, { heading, pitch = 0, roll = 0 }) {
  function inPhone({ north, up }) {
    const [x, y] = [-north * sin(heading), north * cos(heading)];
    const z = up * cos(pitch) - y * sin(pitch);
    return {
      x: x * cos(roll) - z * sin(roll),
      y: y * cos(pitch) + up * sin(pitch),
      z: x * sin(roll) + z * cos(roll),
    };
  }
  return {
    field: inPhone({ north: earth.level, up: -earth.down }),
    up: inPhone({ north: 0, up: 1 }),
  };
}
