import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { finishPiece, pickMonitor, raceFor, startPiece, withMonitor } from './support/bluetooth';
import { expect, reviewScreen, test } from './support/fixtures';
import { button, ROW_2000 } from './support/ladders';
import {
  heading,
  openPractice,
  openSkiChallenge,
  openTimeTrial,
  withClockHeld,
} from './support/racing';

const SIZES = {
  landscape: { width: 844, height: 390 },
  smallLandscape: { width: 568, height: 320 },
  small: { width: 320, height: 568 },
};

const figure = (page: Page, label: string) => page.getByTestId(label).locator('[dir=auto]').first();

/** The panel never scrolls, so at each size every figure has to be on the screen and legible. */
async function reviewPanel(page: Page, name: string, labels: string[]) {
  await reviewScreen(page, name);
  const viewport = page.viewportSize();
  for (const [sizeName, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    for (const label of labels) {
      await expect(page.getByTestId(label)).toBeInViewport({ ratio: 0.99 });
      await expect
        .poll(async () => (await figure(page, label).boundingBox())?.height)
        .toBeGreaterThan(22);
    }
    const folder = process.env.SHOTS_DIR;
    if (!folder) continue;
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${sizeName}.png`) });
  }
  if (viewport) await page.setViewportSize(viewport);
}

test('the panel shows the piece, and keeps the W/kg when the network goes', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await openTimeTrial(page, demo, { ...ROW_2000, type: 'ptw' });
  await startPiece(page, { watts: 320, heartRate: true });
  await expect(page.getByTestId('Your W/kg')).toBeVisible();
  await page.context().setOffline(true);
  await raceFor(page, 150);

  await expect(figure(page, 'Pace /500 m')).toHaveText(/^1:[34]\d\.\d$/);
  await expect(figure(page, 'Your W/kg')).toHaveText(/^[34]\.\d\d$/);
  await expect(figure(page, 'Projected time')).toHaveText(/^[67]:\d\d$/);
  await expect(figure(page, 'Heart rate')).toHaveText(/^1\d\d$/);
  await expect(page.getByText('Link good')).toBeVisible();
  await withClockHeld(page, async () => {
    // A frame can still fall between two reads.
    await expect(async () => {
      const done = Number(await figure(page, 'Metres').innerText());
      const left = Number(await figure(page, 'Metres to go').innerText());
      const percent = await page.getByLabel('Progress').getAttribute('aria-valuenow');
      expect(done + left).toBe(2000);
      expect(Math.abs(Number(percent) - done / 20)).toBeLessThanOrEqual(1);
    }).toPass();
    const labels = ['Metres to go', 'Pace /500 m', 'Rate', 'Your W/kg', 'Time', 'Projected time'];
    await reviewPanel(page, 'race-live', labels);
  });

  await page.getByRole('button', { name: 'Pace /500 m' }).click();
  await expect(figure(page, 'Watts')).toHaveText(/^[23]\d\d$/);
  await page.context().setOffline(false);
  await finishPiece(page);
  await expect(page.getByText('320.1 W ÷ 80.0 kg = 4.00 W/kg')).toBeVisible();
  await reviewScreen(page, 'diagnostics-power-to-weight');
});

test('a timed bike piece counts down, with pace per 1000 m and cadence', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openPractice(page, 'bike', 'time', 3600);
  await startPiece(page, { machine: 'bike', watts: 250 });
  await raceFor(page, 20);
  await expect(figure(page, 'Time to go')).toHaveText(/^59:\d\d$/);
  await expect(figure(page, 'Pace /1000 m')).toHaveText(/^1:[45]\d\.\d$/);
  await expect(figure(page, 'Projected metres')).toHaveText(/^3\d{4}$/);
  await expect(page.getByTestId('Heart rate')).toBeHidden();
  await reviewPanel(page, 'race-bike', ['Time to go', 'Cadence', 'Projected metres']);
});

test('Ready says that the first valid piece is final, and leaving it costs nothing', async ({
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await openSkiChallenge(page);
  await pickMonitor(page, { machine: 'ski' });
  await expect(heading(page, 'Ready')).toBeVisible();
  await expect(page.getByText('Your first valid piece is final', { exact: true })).toBeVisible();
  await expect(page.getByText(/^It must reach the server by .* \(in \d days\)/)).toBeVisible();
  await reviewScreen(page, 'race-ready');

  await button(page, 'Leave the race').click();
  await expect(heading(page, 'Ready')).toBeHidden();
  await expect.poll(() => page.evaluate(() => standIn.isReleased)).toBe(true);
  await page.goto('/results');
  await expect(heading(page, 'Uploaded')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ski 1000 m (Challenge|Pending)/ })).toBeHidden();
});

test('a failed setup names its cause, and can be tried again', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openPractice(page, 'row', 'distance', 500);
  await pickMonitor(page, { machineType: 128 });
  await expect(page.getByText('that monitor is on a ski erg')).toBeVisible();
  await reviewScreen(page, 'race-wrong-machine');

  await button(page, 'Choose another monitor').click();
  await pickMonitor(page);
  await expect(heading(page, 'Ready')).toBeVisible();
  await page.evaluate(() => standIn.monitor?.loseLink(60_000));
  await raceFor(page, 12);
  await expect(page.getByText('The monitor was lost')).toBeVisible();
  await reviewScreen(page, 'race-failed');

  await raceFor(page, 60);
  await withClockHeld(page, async () => {
    await page.evaluate(() => standIn.monitor?.silence(400));
    await button(page, 'Try again').click();
    await expect(heading(page, 'Setting up')).toBeVisible();
    await reviewScreen(page, 'race-setup');
  });
  await expect(heading(page, 'Ready')).toBeVisible();
});

test('a lost link counts down, and the piece goes on when it is back', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openPractice(page, 'row', 'distance', 1000);
  await startPiece(page, { heartRate: true });
  await raceFor(page, 60);
  await withClockHeld(page, async () => {
    await page.evaluate(() => standIn.monitor?.loseLink(4000));
    await raceFor(page, 1);
    await expect(page.getByRole('timer')).toHaveText(/^[89]$/);
    await raceFor(page, 2);
    await expect(page.getByRole('timer')).toHaveText(/^[67]$/);
    await expect(page.getByText('Link lost')).toBeVisible();
  });
  await expect(page.getByRole('timer')).toBeHidden();
  await finishPiece(page);
  await expect(heading(page, 'Passed checks')).toBeVisible();
  await expect(page.getByText(/^Gap at 1:\d\d$/)).toBeVisible();
  await page.getByText('Gap in the stream').scrollIntoViewIfNeeded();
  await reviewScreen(page, 'diagnostics-gap');
});

test('a link that stays lost ends the race as incomplete', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openPractice(page, 'row', 'distance', 1000);
  await startPiece(page);
  await raceFor(page, 30);
  await withClockHeld(page, async () => {
    await page.evaluate(() => standIn.monitor?.loseLink(60_000));
    await raceFor(page, 2);
    await expect(page.getByText('Keep going. At zero the race is incomplete.')).toBeVisible();
    await reviewPanel(page, 'race-link-lost', ['Metres to go', 'Pace /500 m']);
  });
  await finishPiece(page);
  await expect(heading(page, 'Incomplete')).toBeVisible();
  await expect(page.getByText('The monitor was lost for more than 10 seconds.')).toBeVisible();
  await reviewScreen(page, 'diagnostics-incomplete');
});

test('a piece that cannot pass says so early, and ending it takes a confirmation', async ({
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await page.goto('/practice');
  await button(page, 'Connect monitor').click();
  await startPiece(page, { dropShare: 0.4 });
  await raceFor(page, 150);
  await expect(page.getByText('This piece can no longer pass')).toBeVisible();
  await expect(page.getByText('Too many Bluetooth packets were dropped.')).toBeVisible();
  await reviewScreen(page, 'race-cannot-pass');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await page.goBack();
  await button(page, 'Cancel').click();
  expect(await page.evaluate(() => standIn.isReleased)).toBe(false);
  await expect(page).toHaveURL(/\/race$/);
  await button(page, 'Leave the race').click();
  await button(page, 'End race').click();
  await expect(heading(page, 'Incomplete')).toBeVisible();
  await expect(page.getByText('The race was ended in the app before the finish.')).toBeVisible();
});

test('a finish behind the open question closes it and keeps the piece', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openPractice(page, 'row', 'distance', 500);
  await startPiece(page);
  await expect(page.getByTestId('Metres to go')).toBeVisible();
  await button(page, 'Leave the race').click();
  await expect(heading(page, 'End this race?')).toBeVisible();
  await finishPiece(page);
  await expect(heading(page, 'Passed checks')).toBeVisible();
  await expect(heading(page, 'End this race?')).toBeHidden();
});
