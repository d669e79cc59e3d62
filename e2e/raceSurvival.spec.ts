import type { Page } from '@playwright/test';
import { finishPiece, raceFor, racePiece, startPiece, withMonitor } from './support/bluetooth';
import type { Demo } from './support/demo';
import { dataOf, expect, reviewScreen, test } from './support/fixtures';
import { button, openChallenge } from './support/ladders';
import { storedText } from './support/storage';

const SKI = { machine: 'ski', elapsedSec: 201.4 } as const;

async function connectForChallenge(page: Page) {
  await openChallenge(page, 'Outgoing', 'Race by');
  await button(page, 'Race').click();
  await expect(button(page, 'Find monitor')).toBeVisible();
}

/** What the server has from the athlete for the challenge on that Connect monitor address. */
async function resultsOf(demo: Demo, connectUrl: string) {
  const id = new URL(connectUrl).searchParams.get('challengeId') ?? '';
  const call = demo.api('athlete').GET('/api/challenges/{id}', { params: { path: { id } } });
  return (await dataOf(call)).myResults;
}

test('a reload mid-piece leaves one incomplete race', async ({ demo, openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await connectForChallenge(page);
  const connectUrl = page.url();
  await startPiece(page, SKI);
  await raceFor(page, 40);
  await page.goto('/');

  await expect(page.getByText('A race was cut short')).toBeVisible();
  await button(page, 'See diagnostics').click();
  await expect(page.getByRole('heading', { name: 'Incomplete' })).toBeVisible();
  await expect(page.getByText('The app closed during the piece.').first()).toBeVisible();
  await expect.poll(() => resultsOf(demo, connectUrl)).toMatchObject([{ status: 'invalid' }]);
});

test('a second tab leaves the running race alone', async ({ demo, openAs }) => {
  const page = await openAs('athlete', withMonitor);
  await connectForChallenge(page);
  const connectUrl = page.url();
  await startPiece(page, SKI);
  await raceFor(page, 20);

  const tab = await page.context().newPage();
  await tab.goto('/');
  const waiting = async () => (await navigator.locks.query()).pending?.length;
  await expect.poll(() => tab.evaluate(waiting)).toBeGreaterThan(0);
  await expect(tab.getByText('A race was cut short')).toHaveCount(0);
  await tab.close();

  await finishPiece(page);
  await expect.poll(() => resultsOf(demo, connectUrl)).toMatchObject([{ status: 'valid' }]);
});

test('a cached challenge is raced after a cold start offline, and a lost reply stores it once', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('athlete', withMonitor);
  await expect.poll(() => storedText(page)).toMatch(/state\\":\\"accepted/);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await connectForChallenge(page);
  const connectUrl = page.url();
  await racePiece(page, SKI);

  await page.goto(connectUrl);
  await expect(page.getByText('A valid piece is waiting to upload')).toBeVisible();
  await reviewScreen(page, 'connect-challenge-offline');

  let uploads = 0;
  await page.context().route('**/api/results/*', async (route) => {
    if (route.request().method() !== 'PUT' || ++uploads > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.context().setOffline(false);
  await expect.poll(() => storedText(page)).toMatch(/status\\":\\"uploaded/);
  expect(uploads).toBe(2);
  expect(await resultsOf(demo, connectUrl)).toMatchObject([{ status: 'valid', elapsedSec: 201.4 }]);
});
