import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';

/** Runs a TypeScript module, with what it imports, in the page before the app loads. */
export async function addPageScript(page: Page, module: URL) {
  const entryPoints = [fileURLToPath(module)];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  await page.context().addInitScript(outputFiles.map(({ text }) => text).join(''));
}
