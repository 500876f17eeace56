import assert from 'node:assert/strict';
import { test } from 'node:test';
import { palettes } from '../../../src/theme/index.js';

const TONES = ['text', 'muted', 'accent', 'goldText', 'danger'];
const GROUNDS = ['background', 'card', 'selected', 'goldFill', 'dangerFill'];

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

for (const [name, colors] of Object.entries(palettes)) {
  test(`every text colour reaches 4.5:1 on every ground of the ${name} theme`, () => {
    const pairs = TONES.flatMap((tone) => GROUNDS.map((ground) => [tone, ground]));
    const faint = [...pairs, ['onAccent', 'accent']].filter(
      ([tone, ground]) => contrast(colors[tone], colors[ground]) < 4.5,
    );
    assert.deepEqual(faint, []);
  });
}
