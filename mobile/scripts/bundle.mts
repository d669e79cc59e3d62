import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { checkNativeConfig } from './checkNativeConfig.mjs';
import { appFolder, expo } from './expo.mjs';

const PLATFORMS = ['ios', 'android'];
const outFolder = join(appFolder, 'dist/native');

// Hermes ships its compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
expo(['export', ...platforms, ...bytecode, '--output-dir', outFolder]);

for (const platform of PLATFORMS) {
  const folder = join(outFolder, '_expo/static/js', platform);
  for (const file of readdirSync(folder)) {
    const megabytes = (statSync(join(folder, file)).size / 1e6).toFixed(1);
    console.log(`Bundled ${platform}: ${file}, ${megabytes} MB`);
  }
}

checkNativeConfig();
console.log('The config plugins give the expected native settings, with and without Firebase.');
