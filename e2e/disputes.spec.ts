import type { Demo } from './support/demo';
import { expect, openTab, reviewScreen, test } from './support/fixtures';
import {
  acceptChallenge,
  button,
  ladderOf,
  openChallenge,
  ownRow,
  sendChallenge,
  uploadPiece,
} from './support/ladders';

/** Rank 8 beats rank 5. */
async function upset(demo: Demo) {
  const challenge = await sendChallenge(demo, 'athlete', 'rival');
  await acceptChallenge(demo, 'rival', challenge.id);
  await uploadPiece(demo, 'athlete', challenge, 398.2);
  await uploadPiece(demo, 'rival', challenge, 404.6);
  return challenge;
}

test('a dispute goes from the loser to a reviewer, whose ruling puts the ranks right', async ({
  demo,
  openAs,
}) => {
  await upset(demo);
  const rival = await openAs('rival');
  await openChallenge(rival, 'History', 'You lost');
  await reviewScreen(rival, 'challenge-resolved');
  await button(rival, 'Dispute').click();
  await button(rival, 'Send dispute').click();
  await expect(rival.getByText('A reason cannot be blank.')).toBeVisible();
  await rival.getByLabel('Reason').fill('Fifteen seconds <b>off</b> their best?');
  await reviewScreen(rival, 'dispute-raise');
  await button(rival, 'Send dispute').click();
  await expect(rival.getByText('The result stands until a judge rules')).toBeVisible();
  await expect(button(rival, 'Dispute')).toHaveCount(0);

  const reviewer = await openAs('reviewer');
  await openTab(reviewer, 'Profile');
  await reviewScreen(reviewer, 'profile-reviewer');
  await reviewer.getByRole('button', { name: 'Settle disputes 2 waiting' }).click();
  const dispute = reviewer.getByRole('article').filter({ hasText: 'Row 2000 m' });
  await expect(dispute).toContainText('Fifteen seconds <b>off</b> their best?');
  await expect(dispute).toContainText(/6:38\.2.*6:44\.6/);
  await expect(
    dispute.getByText(/^\d+ samples · 0% dropped · longest gap 0\.5\d?\ss$/),
  ).toHaveCount(2);
  await expect(dispute.getByText('7 of 7 checks passed')).toHaveCount(2);
  await reviewScreen(reviewer, 'dispute-queue');
  await dispute.getByRole('button', { name: 'Invalidate the challenger’s piece' }).click();
  await reviewer.getByLabel('Reason').fill('Two people shared the piece.');
  await reviewScreen(reviewer, 'dispute-ruling');
  await button(reviewer, 'Invalidate').click();
  await expect(dispute).toHaveCount(0);

  await expect(rival.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(rival.getByText('Two people shared the piece.')).toBeVisible();
  await expect(rival.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toContainText([
    'Challenge sent',
    'Challenge accepted',
    'Result decided',
    'Dispute raised',
    'Piece invalidated',
  ]);
  await reviewScreen(rival, 'challenge-ruled');
  await button(rival, 'View standings').click();
  await expect(ownRow(rival)).toHaveAccessibleName(/^Rank 5,/);
  expect((await ladderOf(demo, 'athlete')).myEntry?.rank).toBe(8);
});

for (const { choice, action, rank } of [
  { choice: 'Uphold the result', action: 'Uphold', rank: 5 },
  { choice: 'Void the challenge', action: 'Void', rank: 8 },
]) {
  test(`"${choice}" leaves the challenger at rank ${rank}`, async ({ demo, openAs }) => {
    const { id } = await upset(demo);
    await demo.api('rival').POST('/api/challenges/{id}/dispute', {
      params: { path: { id } },
      body: { reason: 'Please check.' },
    });
    const page = await openAs('reviewer');
    await page.goto('/review/disputes');
    const dispute = page.getByRole('article').filter({ hasText: 'Please check.' });
    await dispute.getByRole('button', { name: choice }).click();
    await page.getByLabel('Reason').fill('Checked.');
    await button(page, action).click();
    await expect(dispute).toHaveCount(0);
    expect((await ladderOf(demo, 'athlete')).myEntry?.rank).toBe(rank);
  });
}

test('a gym admin settles the gym’s dispute, which empties the queue', async ({ demo, openAs }) => {
  const { gym } = await ladderOf(demo, 'gymAdmin', {
    machine: 'row',
    eventValue: 1000,
    type: 'open',
  });
  const page = await openAs('gymAdmin');
  await page.goto(`/review/disputes?gymId=${gym?.id}`);
  await button(page, 'Uphold the result').click();
  await page.getByLabel('Reason').fill('I watched it.');
  await button(page, 'Uphold').click();
  await expect(page.getByText('No disputes to settle')).toBeVisible();
  await reviewScreen(page, 'dispute-queue-empty');
});

test('Dispute goes away 24 hours after the result', async ({ demo, openAs }) => {
  await upset(demo);
  const page = await openAs('athlete');
  await openChallenge(page, 'History', 'Jonas Weber');
  await expect(button(page, 'Dispute')).toBeVisible();
  await demo.advanceHours(24);
  await expect(button(page, 'Dispute')).toHaveCount(0);
});
