import { dataOf, expect, reviewScreen, test } from '../support/fixtures';
import { button, ladderOf, openLadder } from '../support/ladders';
import { heading } from '../support/racing';

test('10. Dropped packets', async ({ demo, openAs }) => {
  const before = await ladderOf(demo, 'athlete');
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await button(page, 'Time trial').click();
  await page.getByRole('radio', { name: '400 W' }).click();
  await page.getByRole('switch', { name: 'Run fast' }).check();
  await page.getByRole('switch', { name: 'Drop 8% of packets' }).check();
  await page.getByRole('button', { name: 'Simulated monitor' }).click();

  await expect(heading(page, 'Invalid')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('Too many Bluetooth packets were dropped.')).toBeVisible();
  await expect(heading(page, '6 of 7 checks passed')).toBeVisible();
  const check = page.getByTestId('check-dropped');
  await expect(check.getByRole('img', { name: 'Failed' })).toBeVisible();
  await expect(check).toContainText('Limit 5%');
  await expect(check).toContainText('Keep the phone beside the monitor');

  await expect(page.getByText('Pending upload')).toBeHidden();
  const { items } = await dataOf(demo.api('athlete').GET('/api/results'));
  expect(items[0]).toMatchObject({ status: 'invalid', invalidReason: 'failedChecks', score: null });
  expect(items[0]?.droppedPct).toBeCloseTo(8, 0);
  await expect(check).toContainText(`${items[0]?.droppedPct}%`);
  expect((await ladderOf(demo, 'athlete')).myEntry).toEqual(before.myEntry);
  await reviewScreen(page, 'diagnostics-dropped');
});
