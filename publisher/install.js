// Runs with `npm install`, so that a build needs no connection for the Quran.
import { quranFiles } from './bundle/quranFiles.js';

await quranFiles();
