import { dataOf, expect, openTab, reviewScreen, test } from './support/fixtures';
import { button, openChallenge, openLadder, ownRow, sendChallenge } from './support/ladders';
import { storedText } from './support/storage';

test('the Challenges tab sorts challenges into its three segments', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openTab(page, 'Challenges');
  await expect(
    page.getByRole('button', { name: /佐藤 陽翔 Pending Row 5000 m.*Answer by/i }),
  ).toBeVisible();
  await reviewScreen(page, 'challenges-incoming');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(
    page.getByRole('button', { name: /Marit de Vries Declined.*You won/i }),
  ).toBeVisible();
  await reviewScreen(page, 'challenges-history');

  await openChallenge(page, 'Outgoing', 'Race by');
  await expect(page.getByRole('group').filter({ hasText: 'Has raced' })).not.toContainText(
    /\d:\d\d/,
  );
  await expect(button(page, 'Race')).toBeVisible();
  await reviewScreen(page, 'challenge-to-race');
});

test('each empty segment says what to do next', async ({ openAs }) => {
  const page = await openAs('newcomer');
  await openTab(page, 'Challenges');
  await expect(page.getByText('Nobody is challenging you')).toBeVisible();
  await page.getByRole('tab', { name: 'Outgoing' }).click();
  await expect(page.getByText('You have no challenge open')).toBeVisible();
  await reviewScreen(page, 'challenges-empty');
  await button(page, 'View standings').click();
  await expect(page.getByText('Join a ladder to see standings.')).toBeVisible();
});

test('Decline says what it costs before it costs it', async ({ demo, openAs }) => {
  await sendChallenge(demo, 'athlete', 'rival');
  const page = await openAs('rival');
  await openChallenge(page, 'Incoming', 'Answer by');
  await reviewScreen(page, 'challenge-to-answer');
  await button(page, 'Decline').click();
  await expect(page.getByText(/It counts as a win for Athlete-\d+/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('heading', { name: 'Yours to answer' })).toBeVisible();

  await button(page, 'Decline').click();
  await reviewScreen(page, 'challenge-decline');
  await button(page, 'Decline and concede').click();
  await expect(page.getByRole('heading', { name: 'You lost' })).toBeVisible();
  await page.goBack();
  await openLadder(page, 'Row 2000 m Open');
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 6,/);
});

test('a Power-to-Weight challenge shows the opponent by W/kg alone', async ({ demo, openAs }) => {
  const page = await openAs('stranger');
  await openChallenge(page, 'History', 'Row 2000 m · Power-to-Weight');
  await expect(page.getByRole('group').filter({ hasText: /\d\.\d\d W\/kg/ })).toHaveCount(2);
  const theirs = page.getByRole('heading', { name: 'Their piece' }).locator('..');
  await expect(theirs).toContainText('7 of 7');
  await expect(theirs).not.toContainText(/\d:\d\d|\d{3}/);
  await reviewScreen(page, 'challenge-resolved-ptw');

  // The athlete's own attempt is shown, but its watts must not reach the disk beside its W/kg.
  await expect(page.getByRole('heading', { name: 'Your attempts' })).toBeVisible();
  const query = { segment: 'history' } as const;
  const { items } = await dataOf(
    demo.api('stranger').GET('/api/challenges', { params: { query } }),
  );
  const weighed = items.find(({ ladder }) => ladder.type === 'ptw');
  await expect.poll(() => storedText(page)).toContain(weighed?.id);
  expect(await storedText(page)).not.toContain(`avgWatts\\":${weighed?.myResults[0]?.avgWatts}`);
});
