// Every check, in the order of how soon it can fail. All of them run, whatever fails first.
import { chromiumPath } from '../e2e/support/chromium';
import { borrowPostgres } from './postgres';
import { succeeds } from './readiness.js';

const outcomes: { passed: boolean; line: string }[] = [];

function check(name: string, command: string, TEST_DATABASE_URL?: string) {
  console.log(`\n== ${name}`);
  const started = Date.now();
  const passed = succeeds(command, { env: { ...process.env, TEST_DATABASE_URL } });
  const seconds = Math.round((Date.now() - started) / 1000);
  outcomes.push({ passed, line: `${passed ? 'passed ' : 'FAILED '}  ${name} (${seconds} s)` });
}

function skip(name: string, cause: string) {
  const passed = !process.env.CI;
  outcomes.push({ passed, line: `${passed ? 'skipped' : 'FAILED '}  ${name}: ${cause}` });
}

check('Lint', 'npm run -s lint');
check('Types', 'npm run -s typecheck');
check('API types', 'npm run -s api:types -- --check');
check('Core, and the server on PGlite', 'vitest run');

const ON_POSTGRES = 'The server on PostgreSQL';
const postgres = await borrowPostgres({ isSynced: false });
if (postgres) check(ON_POSTGRES, 'vitest run --project server', postgres.url);
else skip(ON_POSTGRES, 'install PostgreSQL, or set TEST_DATABASE_URL');
postgres?.stop();

check('The app under the iOS and Android presets', 'npm test -w mobile');
check('The iOS and Android bundles', 'npm run -s bundle');

const IN_BROWSER = 'The app in a browser';
if (chromiumPath()) check(IN_BROWSER, 'node scripts/ready.js --web && playwright test');
else skip(IN_BROWSER, 'install Chromium, or set CHROMIUM_PATH');

console.log(`\n${outcomes.map(({ line }) => line).join('\n')}`);
process.exitCode = outcomes.every(({ passed }) => passed) ? 0 : 1;
