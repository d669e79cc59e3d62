// Runs before anything is installed, so it is plain JavaScript and imports only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const succeeds = (command, options) =>
  spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', ...options }).status === 0;

function runOrExit(news, command) {
  console.error(news);
  // All to stderr, which leaves stdout to the command that was asked for.
  if (!succeeds(command, { stdio: ['ignore', 2, 2] })) process.exit(1);
}

function packagesIn(lockfile) {
  const file = join(root, lockfile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

export function ensureInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, { version, optional, devOptional }]) =>
    path !== '' &&
    !optional &&
    !devOptional &&
    (!installed[path] || installed[path].version !== version);
  if (!Object.entries(packagesIn('package-lock.json')).some(isMissing)) return;
  runOrExit(
    'Installing the dependencies…',
    'npm install --no-save --no-audit --no-fund --include=dev --global=false --dry-run=false',
  );
}

const WEB_SOURCES = [
  'package-lock.json',
  'core/src',
  ...[
    'app.config.ts',
    'index.ts',
    'metro.config.js',
    'assets',
    'public',
    'scripts',
    'src',
    'web',
  ].map((path) => `mobile/${path}`),
];

function lastChangeIn(path) {
  const stats = statSync(path);
  const inside = stats.isDirectory() ? readdirSync(path) : [];
  return Math.max(stats.mtimeMs, ...inside.map((name) => lastChangeIn(join(path, name))));
}

/** Leaves a build named by WEB_DIR alone. */
export function ensureWebApp() {
  if (process.env.WEB_DIR) return;
  // The build writes this file last.
  const built = statSync(join(root, 'mobile/dist/web/service-worker.js'), {
    throwIfNoEntry: false,
  });
  const changedAt = Math.max(...WEB_SOURCES.map((path) => lastChangeIn(join(root, path))));
  if (!built || built.mtimeMs < changedAt)
    runOrExit('Building the browser app…', 'npm run build:web -w mobile');
}
