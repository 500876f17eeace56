import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { VOICES } from '../src/data/voices.js';
import { GENERATED_DIR } from './paths.js';
import { isPrepared } from './sounds.js';

/** Whether the Expo CLI is bundling for a release, by `expo run` or on behalf of Gradle or Xcode. */
export const isReleaseBuild = (argv) =>
  /export:embed.* --dev[ =]false|--(variant|configuration)[ =]release/i.test(argv.join(' '));

function hasAllDuas() {
  const status = path.join(GENERATED_DIR, 'duas/status.json');
  return existsSync(status) && JSON.parse(readFileSync(status, 'utf8')).complete;
}

export function assertReadyForRelease() {
  const voices = VOICES.filter((voice) => !isPrepared(voice)).map(({ id }) => id);
  const fetchAdvice = 'Run `npm run content` with a connection, or with SOURCES_DIR set.';
  const problems = [
    URL.parse(process.env.EXPO_PUBLIC_BACKEND_URL)?.protocol !== 'https:' &&
      'Set EXPO_PUBLIC_BACKEND_URL to the https:// address of the backend.',
    !hasAllDuas() && `The duas are missing. ${fetchAdvice}`,
    voices.length > 0 && `These azan voices are missing: ${voices.join(', ')}. ${fetchAdvice}`,
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(['This release build cannot go ahead:', ...problems].join('\n- '));
  }
}
