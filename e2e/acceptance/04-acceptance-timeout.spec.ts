import { expect, reviewScreen, test } from '../support/fixtures';
import { button, openLadder, ownRow, rankRow } from '../support/ladders';

test('4. Acceptance timeout', async ({ demo, openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await rankRow(page, 5).click();
  await button(page, 'Challenge').click();
  await expect(page.getByText('Win, and you take rank 5')).toBeVisible();
  await reviewScreen(page, 'challenge-create');
  await button(page, 'Send challenge').click();
  await expect(page.getByRole('heading', { name: 'Waiting for an answer' })).toBeVisible();
  await reviewScreen(page, 'challenge-sent');

  await demo.advanceHours(47);
  const reread = page.waitForResponse(/\/api\/challenges\/[\w-]+$/);
  await page.reload();
  expect(await (await reread).json()).toMatchObject({ state: 'pending' });

  await demo.advanceHours(1);
  await expect(page.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await reviewScreen(page, 'challenge-expired');

  await button(page, 'View standings').click();
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 5,/);
  await expect(rankRow(page, 6)).toHaveAccessibleName(/Jonas Weber/);
});
