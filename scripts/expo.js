import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT } from './paths.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI with no telemetry and no calls to Expo's services. */
export function runExpo(args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  return execFileSync(process.execPath, [CLI, ...args], {
    cwd,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
