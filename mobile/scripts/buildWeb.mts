import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { build } from 'esbuild';
import { appFolder, expo } from './expo.mjs';

const outFolder = resolve(appFolder, process.env.WEB_DIR ?? 'dist/web');

expo(['export', '--platform', 'web', '--output-dir', outFolder]);

const files = readdirSync(outFolder, { recursive: true, encoding: 'utf8' })
  .filter((file) => statSync(join(outFolder, file)).isFile())
  .map((file) => `/${file.replaceAll(sep, '/')}`)
  .sort();

// The server would otherwise compress them again for each visitor.
for (const file of files.filter((name) => /\.(js|ttf)$/.test(name))) {
  const path = join(outFolder, file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), { params }));
}

// Expo puts a hash of each file in its name, so the names identify the build.
const id = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);

await build({
  entryPoints: [join(appFolder, 'web/serviceWorker.ts')],
  outfile: join(outFolder, 'service-worker.js'),
  define: { BUILD: JSON.stringify({ id, files }) },
  bundle: true,
});

console.log(`Built the browser app in ${outFolder}`);
