// Every check, in the order of how soon it can fail. All of them run, whatever fails first.
import { chromiumPath } from '../e2e/support/chromium.ts';
import { startPostgres } from './postgres.js';
import { succeeds } from './readiness.js';

const { TEST_DATABASE_URL, ...environment } = process.env;
const outcomes = [];

function check(name, command, extraEnvironment) {
  console.log(`\n== ${name}`);
  const started = Date.now();
  const passed = succeeds(command, { env: { ...environment, ...extraEnvironment } });
  const seconds = Math.round((Date.now() - started) / 1000);
  outcomes.push({ passed, line: `${passed ? 'passed ' : 'FAILED '}  ${name} (${seconds} s)` });
}

function skip(name, cause) {
  const passed = !process.env.CI;
  outcomes.push({ passed, line: `${passed ? 'skipped' : 'FAILED '}  ${name}: ${cause}` });
}

check('Lint', 'npm run -s lint');
check('Types', 'npm run -s typecheck');
check('API types', 'npm run -s api:types -- --check');
check('Core, and the server on PGlite', 'vitest run');

const ON_POSTGRES = 'The server on PostgreSQL';
const postgres = TEST_DATABASE_URL ? { url: TEST_DATABASE_URL } : await startPostgres();
if (postgres)
  check(ON_POSTGRES, 'vitest run --project server', { TEST_DATABASE_URL: postgres.url });
else skip(ON_POSTGRES, 'install PostgreSQL, or set TEST_DATABASE_URL');
postgres?.stop?.();

check('The app under the iOS and Android presets', 'npm test -w mobile');
check('The iOS and Android bundles', 'npm run -s bundle');

const IN_BROWSER = 'The app in a browser';
if (chromiumPath()) check(IN_BROWSER, 'node scripts/ready.js --web && playwright test');
else skip(IN_BROWSER, 'install Chromium, or set CHROMIUM_PATH');

console.log(`\n${outcomes.map(({ line }) => line).join('\n')}`);
process.exitCode = outcomes.every(({ passed }) => passed) ? 0 : 1;
