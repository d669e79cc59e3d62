import type { Page } from '@playwright/test';

/** Everything that the browser app has stored, keys included. */
export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
