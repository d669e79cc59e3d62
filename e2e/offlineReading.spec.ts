import type { Page } from '@playwright/test';
import { racePiece, withMonitor } from './support/bluetooth';
import { expect, reviewScreen, test } from './support/fixtures';
import {
  button,
  openChallenge,
  openLadder,
  ownRow,
  rankRow,
  sendChallenge,
  toastOf,
} from './support/ladders';
import { storedText } from './support/storage';

const banner = (page: Page) =>
  page.getByRole('status').filter({ hasText: /Offline – updated \d\d:\d\d$/ });

test('standings stay readable with the network cut, also after a cold start', async ({
  openAs,
}) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await expect(ownRow(page)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Callum MacLeod');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  await button(page, 'Refresh').click();
  await expect(banner(page)).toBeVisible();
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 8,/);
  await reviewScreen(page, 'standings-offline');

  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await reviewScreen(page, 'standings-failed');
  await page.context().setOffline(false);
  await expect(rankRow(page, 6)).toHaveAccessibleName(/Marit de Vries/);
  await expect(banner(page)).toHaveCount(0);
});

test('a challenge that was never opened can be opened offline, ready to race', async ({
  openAs,
}) => {
  const page = await openAs('athlete');
  await expect.poll(() => storedText(page)).toMatch(/state\\":\\"accepted/);
  await page.context().setOffline(true);
  await openChallenge(page, 'Outgoing', 'Race by');
  await expect(button(page, 'Race')).toBeVisible();
  await expect(banner(page)).toBeVisible();
});

test('a slow server shows the copy at once, under the banner', async ({ demo, openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await expect(ownRow(page)).toBeVisible();
  await page.goBack();

  await demo.setNetwork({ latencyMs: 8_000 });
  await openLadder(page, 'Row 2000 m Open');
  await expect(banner(page)).toBeVisible();
  await expect(ownRow(page)).toBeVisible();
  await demo.setNetwork({});
  await expect(banner(page)).toHaveCount(0);
});

test('a write that fails says so, and can be tried again', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openChallenge(page, 'Incoming', 'Answer by');
  await page.context().setOffline(true);
  await button(page, 'Accept').click();
  await expect(toastOf(page, 'The server cannot be reached')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Accept').click();
  await expect(button(page, 'Race')).toBeVisible();
});

test('a 409 shows the server’s reason', async ({ demo, openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await rankRow(page, 6).click();
  await button(page, 'Challenge').click();

  // Another phone gets its challenge in first.
  await page.route('**/api/challenges', async (route) => {
    await sendChallenge(demo, 'athlete', 'rival');
    await route.continue();
  });
  const answer = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Send challenge').click();
  await expect(toastOf(page, (await (await answer).json()).reason)).toBeVisible();
  await expect(button(page, 'Send challenge')).toBeDisabled();
  await reviewScreen(page, 'challenge-create-blocked');
});

test('a 401 leads to Sign in, and leaves no standings behind', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await expect.poll(() => storedText(page)).toContain('Callum MacLeod');
  await page.route('**/api/**', (route) =>
    route.continue({ headers: { authorization: 'Bearer ended' } }),
  );
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Callum MacLeod');
});

test('a challenge raced offline is not offered to race again', async ({ openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await openChallenge(page, 'Outgoing', 'Race by');
  await button(page, 'Race').click();
  await page.context().setOffline(true);
  await racePiece(page, { machine: 'ski', elapsedSec: 205 });
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Raced, not yet sent' })).toBeVisible();
  await expect(button(page, 'Race')).toHaveCount(0);
});

test('Restart gets past a cached answer that crashes the app', async ({ openAs }) => {
  const page = await openAs('rival');
  const json = { gyms: ['unreadable', null] };
  await page.context().route('**/api/gyms', (route) => route.fulfill({ json }));
  await page.goto('/gyms');
  await expect(page.getByText('The app ran into a problem')).toBeVisible();
  await reviewScreen(page, 'crashed');
  await expect.poll(() => storedText(page)).toContain('unreadable');

  await page.context().unrouteAll();
  await button(page, 'Restart').click();
  await expect(page.getByRole('heading', { name: 'Harbour Rowing Club' })).toBeVisible();
});
