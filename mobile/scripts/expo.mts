import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export const appFolder = resolve(import.meta.dirname, '..');
const { resolve: locate } = createRequire(import.meta.url);

/** Runs Expo's command line without its hosted services, and returns what it printed. */
export const expo = (args: string[], env: Record<string, string> = {}, tool = 'cli') =>
  execFileSync(process.execPath, [locate(`expo/bin/${tool}`), ...args], {
    cwd: appFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
