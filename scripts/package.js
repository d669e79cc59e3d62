// Builds what the package ships: the browser app, and the command as one bundle that leaves out
// only the root's dependencies, which carry files of their own (native code, wasm, a font).
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled, ensureWebApp, root } from './readiness.js';

// npm runs `prepare`, and not `prepack`, for an install from git. It also runs it after each
// install in a checkout, which needs no package. Only the former sets this variable.
const isGitInstall = Boolean(process.env._PACOTE_NO_PREPARE_);
if (process.env.npm_lifecycle_event === 'prepare' && !isGitInstall) process.exit();

delete process.env.WEB_DIR;
ensureInstalled();
ensureWebApp();

const { build } = await import('esbuild');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const outdir = join(root, 'server/dist');

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: { 'erg-ladder': join(root, 'server/src/cli/main.ts') },
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  // The CommonJS packages inside still call require for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});
