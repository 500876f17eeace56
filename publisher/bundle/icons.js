import { Resvg } from '@resvg/resvg-js';
import { BRAND } from '../../src/theme/brand.js';
import { writeGenerated } from './output.js';

/** An open book under a prayer niche, on a grid of 100. */
const mark = (archColor, bookColor) => `
  <path d="M23 72V47C23 33 40 29 50 14C60 29 77 33 77 47V72" fill="none"
    stroke="${archColor}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M50 34l4.5 5.5l-4.5 5.5l-4.5 -5.5z" fill="${archColor}"/>
  <path d="M48.6 58C43 53 36 52 29.5 53V74C36 73 43 74 48.6 79Z" fill="${bookColor}"/>
  <path d="M51.4 58C57 53 64 52 70.5 53V74C64 73 57 74 51.4 79Z" fill="${bookColor}"/>
  <path d="M23 79.5C33 77.5 43 79 50 85C57 79 67 77.5 77 79.5" fill="none"
    stroke="${archColor}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>`;

const COLOURED = mark(BRAND.gold, BRAND.paper);
const WHITE = mark('#fff', '#fff');
const GROUND = `<rect width="100" height="100" fill="${BRAND.green}"/>`;

/** Android's launchers crop an adaptive icon to a circle of 61% of its width. */
const inSafeZone = (shapes) => `<g transform="translate(18 18) scale(0.64)">${shapes}</g>`;

const ICONS = {
  'icon.png': [1024, GROUND + COLOURED],
  'favicon.png': [96, GROUND + COLOURED],
  'splash.png': [512, COLOURED],
  'adaptive.png': [1024, inSafeZone(COLOURED)],
  'monochrome.png': [1024, inSafeZone(WHITE)],
  'notification.png': [96, WHITE],
};

export async function bundleIcons() {
  for (const [name, [width, shapes]] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
    const options = { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } };
    await writeGenerated(`icons/${name}`, new Resvg(svg, options).render().asPng());
  }
}
