import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIR } from './paths.js';

const FOLDER = path.join(GENERATED_DIR, 'sounds');

/** The names of the azan files that have been prepared. A build without the recordings has none. */
export const bundledSounds = () => (existsSync(FOLDER) ? readdirSync(FOLDER) : []);
