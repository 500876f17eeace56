import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const WEB_DIR = path.join(ROOT, 'dist');
export const CACHE_DIR = path.join(ROOT, '.cache');
/** Content that is prepared at build time and bundled into the app. */
export const GENERATED_DIR = path.join(ROOT, 'generated');
/** Test material that is not part of the project. Checks that need it are skipped without it. */
export const SHARED_DIR = path.resolve(ROOT, '../shared');

export const libraryDir = () => path.resolve(process.env.LIBRARY_DIR || path.join(ROOT, 'library'));
export const sourcesDir = () =>
  path.resolve(process.env.SOURCES_DIR || path.join(SHARED_DIR, 'sources'));
