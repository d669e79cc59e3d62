import type { Response } from '@playwright/test';
import { finishPiece, startPiece, withMonitor } from './support/bluetooth';
import { dataOf, expect, openTab, reviewScreen, test } from './support/fixtures';
import {
  acceptChallenge,
  button,
  openLadder,
  rankRow,
  sendChallenge,
  toastOf,
} from './support/ladders';

test('an open app toasts a challenge, badges the tab, and opens it on a tap', async ({
  demo,
  openAs,
}) => {
  let registration: Promise<{ status(): number }> | undefined;
  const page = await openAs('rival', async (phone) => {
    registration = phone.waitForResponse('**/api/devices', { timeout: 60_000 });
  });
  expect((await registration)?.status()).toBe(200);

  await sendChallenge(demo, 'athlete', 'rival');
  await toastOf(page, /^Athlete-\d+ challenged you on Row 2000 m\.$/).click();
  await expect(page.getByRole('heading', { name: 'Yours to answer' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Challenges, 1 waiting for you' })).toBeVisible();
  await reviewScreen(page, 'push-badge');
});

test('a reopened app catches up with one toast, and only once', async ({ demo, openAs }) => {
  const inbox = async () =>
    (await dataOf(demo.api('athlete').GET('/api/notifications'))).notifications;
  const page = await openAs('athlete');
  await expect.poll(inbox).toEqual([]);
  await page.goto('about:blank');

  await sendChallenge(demo, 'stranger', 'athlete');
  await acceptChallenge(demo, 'rival', (await sendChallenge(demo, 'athlete', 'rival')).id);
  await page.goto(demo.url);
  await expect(toastOf(page, /challenged you on Row 2000 m\. And 1 more update\.$/)).toBeVisible();
  await expect.poll(inbox).toEqual([]);
});

test('an app reopened too late says that the challenge expired, not that it waits', async ({
  demo,
  openAs,
}) => {
  await sendChallenge(demo, 'athlete', 'rival');
  await demo.advanceHours(48);
  const page = await openAs('rival');
  await expect(toastOf(page, /^Your Row 2000 m challenge with .* expired\./)).toBeVisible();
});

test('standings that others change refresh by themselves', async ({ demo, openAs }) => {
  const page = await openAs('newcomer');
  await openLadder(page, 'Row 2000 m Open');
  await expect(rankRow(page, 5)).toHaveAccessibleName(/Jonas Weber/);
  const { id } = await sendChallenge(demo, 'athlete', 'rival');
  await demo.api('rival').POST('/api/challenges/{id}/decline', { params: { path: { id } } });
  await expect(rankRow(page, 6)).toHaveAccessibleName(/Jonas Weber/);
  await expect(button(page, 'Join ladder')).toBeVisible();
});

test('the Challenges tab shows a challenge whose notification another device took', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('rival');
  await openTab(page, 'Challenges');
  await expect(page.getByText('Nobody is challenging you')).toBeVisible();
  const json = { notifications: [], waitingOnMe: 1, toJudge: [] };
  await page.context().route('**/api/notifications', (route) => route.fulfill({ json }));
  await sendChallenge(demo, 'athlete', 'rival');
  await expect(page.getByRole('button', { name: 'Answer by' })).toBeVisible();
});

test('a notification waits for the end of a running race', async ({ demo, openAs }) => {
  const page = await openAs('rival', withMonitor);
  await openLadder(page, 'Row 2000 m Open');
  await button(page, 'Time trial').click();
  await startPiece(page, { elapsedSec: 420, quitAtSec: 150 });

  await sendChallenge(demo, 'athlete', 'rival');
  const hasNews = async (response: Response) =>
    response.url().endsWith('/api/notifications') &&
    (await response.json()).notifications.length > 0;
  // The second time that it arrives shows that the first did not use it up.
  await page.waitForResponse(hasNews);
  await page.waitForResponse(hasNews);
  await expect(toastOf(page, 'challenged you')).toHaveCount(0);

  await finishPiece(page);
  await expect
    .poll(async () => (await dataOf(demo.api('rival').GET('/api/notifications'))).notifications)
    .toEqual([]);
});
