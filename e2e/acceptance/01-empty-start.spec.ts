import { expect, reviewScreen, test } from '../support/fixtures';
import { button } from '../support/ladders';

test('1. Empty start', async ({ openAs }) => {
  const page = await openAs('newcomer');
  await button(page, 'My standings').click();
  await expect(page.getByText('Join a ladder to see standings.', { exact: true })).toBeVisible();
  await reviewScreen(page, 'standings-no-ladder');

  await button(page, 'Browse ladders').click();
  await expect(page.getByRole('heading', { name: 'Public ladders' })).toBeVisible();
  await reviewScreen(page, 'ladders-newcomer');
});
