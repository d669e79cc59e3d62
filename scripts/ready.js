// Installs what is missing and, with --web, builds the browser app if it is stale.
import { ensureInstalled, ensureWebApp } from './readiness.js';

ensureInstalled();
if (process.argv.includes('--web')) ensureWebApp();
