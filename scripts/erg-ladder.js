// The erg-ladder command, run from the sources of a checkout. It stays one process, so that a
// signal reaches the server. For the same reason `npm start` says `exec` first: sh would swallow
// SIGTERM. Its second half is for Windows, which has no `exec`.
import { ensureInstalled, ensureWebApp } from './readiness.js';

const [command = 'serve', ...options] = process.argv.slice(2);

ensureInstalled();
if (['serve', 'demo'].includes(command) && options.length === 0) ensureWebApp();

(await import('tsx/esm/api')).register();
await import('../server/src/cli/main.ts');
