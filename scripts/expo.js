import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { ROOT } from './paths.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI with no calls to Expo's services. Its output shows only if it fails. */
export function runExpo(args, { cwd = ROOT, env } = {}) {
  return promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    maxBuffer: Infinity,
  });
}
