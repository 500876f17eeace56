import { existsSync } from 'node:fs';
import path from 'node:path';
import { soundFiles, VOICES } from '../src/data/voices.js';
import { GENERATED_DIR } from './paths.js';

const pathOf = (name) => path.join(GENERATED_DIR, 'sounds', name);

/** Whether both of a voice's files have been prepared. A build without the recordings has none. */
export const isPrepared = ({ id }) => Object.values(soundFiles(id)).map(pathOf).every(existsSync);

/** The prepared files of one kind: 'full' or 'clip'. */
export const soundPaths = (kind) =>
  VOICES.filter(isPrepared).map(({ id }) => pathOf(soundFiles(id)[kind]));
