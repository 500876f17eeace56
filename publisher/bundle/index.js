import { bundleCities } from './cities.js';
import { bundleDuas } from './duas.js';
import { bundleIcons } from './icons.js';
import { bundleQuran } from './quran.js';
import { bundleVoices } from './voices.js';

/** Prepares the content that ships inside the app. */
export async function bundleContent() {
  await Promise.all([bundleQuran(), bundleDuas(), bundleCities(), bundleVoices(), bundleIcons()]);
}
