import { expect, reviewScreen, test } from '../support/fixtures';
import { button, openLadder, ownRow, rankRow } from '../support/ladders';

test('2. Challenge reach', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 8,/);

  for (const outOfReach of [4, 9]) {
    await rankRow(page, outOfReach).click();
    await expect(rankRow(page, outOfReach)).toHaveAttribute('aria-expanded', 'true');
    await expect(page.getByText('You can challenge ranks 5 to 7.')).toBeVisible();
    await expect(button(page, 'Challenge')).toHaveCount(0);
  }

  await rankRow(page, 5).click();
  await expect(button(page, 'Challenge')).toBeVisible();
  await expect(page.getByRole('button', { name: /In reach$/ })).toHaveCount(3);
  await reviewScreen(page, 'standings');
});
