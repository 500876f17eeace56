import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expo.js';
import { ROOT, WEB_DIR } from './paths.js';

const INPUT_FILES = [
  'App.js',
  'index.js',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package.json',
  'package-lock.json',
];
const INPUT_FOLDERS = ['src', 'public', 'generated'];
const WORKER = 'sw.js';

/** Writes the worker that keeps the files of `webDir` for use offline, and swaps in a new build. */
export async function writeServiceWorker(webDir) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: path.join(webDir, WORKER),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default would leave out assets/node_modules, where the fonts and the PDF engine are.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(volumes\/|geocode|\w+\.json)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

export async function buildWeb() {
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
  await writeServiceWorker(WEB_DIR);
}

async function modifiedAt(file) {
  return (await stat(file).catch(() => null))?.mtimeMs ?? 0;
}

/** The worker is written last, so a build that was interrupted does not count. */
export async function isWebBuildCurrent() {
  // A folder's own time tells of a file that was deleted from it.
  const inputs = [...INPUT_FILES, ...INPUT_FOLDERS].map((name) => path.join(ROOT, name));
  for (const folder of INPUT_FOLDERS) {
    const names = await readdir(path.join(ROOT, folder), { recursive: true });
    inputs.push(...names.map((name) => path.join(ROOT, folder, name)));
  }
  const builtAt = await modifiedAt(path.join(WEB_DIR, WORKER));
  return (await Promise.all(inputs.map(modifiedAt))).every((time) => time < builtAt);
}
