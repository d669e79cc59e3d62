import { expect, type Page } from '@playwright/test';
import type { StandIn } from './bluetoothStandIn';
import { addPageScript } from './pageScript';

type Options = StandIn['options'];

const STEP_SECONDS = 2;

/** Gives the page a `navigator.bluetooth` with the simulated monitor behind it. */
export const addBluetooth = (page: Page) =>
  addPageScript(page, new URL('bluetoothStandIn.ts', import.meta.url));

/**
 * Pass to `openAs` or `openPhone`. The monitor and the app share a clock that runs as usual until
 * a test winds it on, so a piece is quick and still passes the `live` check.
 */
export async function withMonitor(page: Page) {
  await page.clock.install();
  await addBluetooth(page);
}

/** From Connect monitor to Race. The monitor is a rower unless the options say otherwise. */
export async function pickMonitor(page: Page, options: Options = {}) {
  await page.evaluate((wanted) => void (standIn.options = wanted), options);
  await page.getByRole('button', { name: 'Find monitor' }).click();
}

/** From Connect monitor to the athlete's first pull. */
export async function startPiece(page: Page, options: Options = {}) {
  await pickMonitor(page, options);
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await page.evaluate(() => standIn.monitor?.start());
}

export const raceFor = (page: Page, seconds: number) => page.clock.runFor(seconds * 1000);

/** Winds the clock on until the app lets go of the monitor, and waits for Race diagnostics. */
export async function finishPiece(page: Page) {
  const isOver = () =>
    page.evaluate(() => standIn.isReleased || !location.pathname.endsWith('/race'));
  while (!(await isOver())) await raceFor(page, STEP_SECONDS);
  await expect(page.getByRole('heading', { name: 'Race diagnostics' })).toBeVisible();
}

/** From Connect monitor to Race diagnostics, through the app's Web Bluetooth transport. */
export async function racePiece(page: Page, options: Options = {}) {
  await startPiece(page, options);
  await finishPiece(page);
}
