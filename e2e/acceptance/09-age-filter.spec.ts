import { CAST } from '../../server/src/demo/cast';
import { expect, reviewScreen, test } from '../support/fixtures';
import { button, openLadder, rankRow } from '../support/ladders';

// The cast is listed in its order on this ladder.
const ranksOf = (isWanted: (person: (typeof CAST)[number]) => boolean) =>
  CAST.flatMap((person, index) => (isWanted(person) ? [index + 1] : []));

const inForties = ({ age }: { age: number }) => age >= 40 && age <= 49;

test('9. Age filter', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  async function expectOnly(ranks: number[]) {
    await expect(page.getByRole('button', { name: /^Rank \d+,/ })).toHaveCount(ranks.length);
    for (const rank of ranks) await expect(rankRow(page, rank)).toHaveAccessibleName(/40–49/);
  }

  await page.getByRole('radio', { name: '40–49' }).click();
  await expectOnly(ranksOf(inForties));
  await reviewScreen(page, 'standings-filtered');

  await page.getByRole('radio', { name: 'Open category' }).click();
  await expectOnly(ranksOf((person) => inForties(person) && person.sexCategory === 'open'));

  await page.getByRole('radio', { name: '70+' }).click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await reviewScreen(page, 'standings-no-match');
  await button(page, 'Clear filters').click();
  await expect(rankRow(page, 5)).toBeVisible();
});
