import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export const appFolder = resolve(import.meta.dirname, '..');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its hosted services, and returns what it printed. */
export const expo = (args: string[], env: Record<string, string> = {}) =>
  execFileSync(process.execPath, [cli, ...args], {
    cwd: appFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
