import { racePiece, withMonitor } from '../support/bluetooth';
import { dataOf, expect, reviewScreen, test } from '../support/fixtures';
import { button, ladderOf, openLadder } from '../support/ladders';
import { ROW_2000_PTW } from '../support/weighIns';

test('5. Expired weigh-in', async ({ demo, openAs }) => {
  const before = await ladderOf(demo, 'athlete', ROW_2000_PTW);
  await demo.advanceHours(30 * 24);
  const page = await openAs('athlete', withMonitor);
  await openLadder(page, 'Row 2000 m Power-to-Weight');
  await button(page, 'Time trial').click();
  await expect(page.getByText('You have no verified weight').last()).toBeVisible();

  await racePiece(page, { watts: 400 });

  await expect(page.getByText('Weigh-in needed.')).toBeVisible();
  const { items } = await dataOf(demo.api('athlete').GET('/api/results'));
  expect(items[0]).toMatchObject({ ladder: { id: before.id }, status: 'valid', score: null });
  const after = await ladderOf(demo, 'athlete', ROW_2000_PTW);
  expect(after.myEntry?.bestScore).toBe(before.myEntry?.bestScore);

  await button(page, 'Go to Weigh-in').click();
  await expect(page.getByText(/^Expired \w{3} \d/)).toBeVisible();
  await reviewScreen(page, 'weigh-in-expired');
});
