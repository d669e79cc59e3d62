import { dataOf, expect, openTab, pickPersona, reviewScreen, test } from './support/fixtures';
import {
  button,
  ladderOf,
  openChallenge,
  openLadder,
  ownRow,
  rankRow,
  sendChallenge,
} from './support/ladders';

test('Ladders lists joined ladders first, and its filters end with the account', async ({
  openAs,
}) => {
  const page = await openAs('athlete');
  await expect(page.getByRole('heading', { name: / ladders$/ })).toHaveText([
    'Your ladders',
    'Gym ladders',
    'Public ladders',
  ]);
  await expect(page.getByRole('button', { name: 'Row 2000 m Open' })).toHaveAccessibleName(
    /6:53\.4 Rank 8 of 34/,
  );
  await reviewScreen(page, 'ladders');

  const rows = page.getByRole('button', { name: /^(Row|Ski|Bike) \d/ });
  await page.getByRole('radio', { name: 'Ski' }).click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', { name: 'Power-to-Weight' }).click();
  await expect(rows).toHaveText([/Ski 1000 m.*Power-to-Weight/]);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await pickPersona(page, 'stranger');
  await openTab(page, 'Ladders');
  await expect(page.getByRole('radio', { name: 'All machines' })).toBeChecked();
  await expect(rows).toHaveCount(12);
});

test('My standings switches between the ladders that the athlete is on', async ({ openAs }) => {
  const page = await openAs('athlete');
  await button(page, 'My standings').click();
  await page.getByRole('radio', { name: 'Row 2000 m · Power-to-Weight' }).click();
  await expect(ownRow(page)).toHaveAccessibleName(/\d\.\d\d W\/kg/);
  await reviewScreen(page, 'my-standings');
});

test('a filter kept from an earlier visit is scrolled into view', async ({ openAs }) => {
  const page = await openAs('stranger');
  const oldest = page.getByRole('radio', { name: '70+' });
  await openLadder(page, 'Row 2000 m Open');
  await oldest.click();
  await page.goBack();
  await openLadder(page, 'Row 2000 m Open');
  await expect(oldest).toBeChecked();
  await expect(oldest).toBeInViewport({ ratio: 1 });
});

test('a newcomer joins at the bottom, and is told that a weigh-in is needed', async ({
  openAs,
}) => {
  const page = await openAs('newcomer');
  await openLadder(page, 'Row 2000 m Power-to-Weight');
  await rankRow(page, 1).click();
  await expect(page.getByText('Join this ladder to challenge its athletes.')).toBeVisible();
  await reviewScreen(page, 'standings-not-joined');

  await button(page, 'Join ladder').click();
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 19,.*No score yet/);
  await expect(ownRow(page)).toBeInViewport();
  await expect(page.getByText('You have no verified weight')).toBeVisible();
  await reviewScreen(page, 'standings-joined');
});

test('joining asks first when it would put a name on both kinds of ladder', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Row 750 m Power-to-Weight');
  await button(page, 'Join ladder').click();
  await expect(page.getByText('Others could estimate your weight')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(ownRow(page)).toHaveCount(0);

  await button(page, 'Join ladder').click();
  await button(page, 'Join anyway').click();
  await expect(ownRow(page)).toHaveAccessibleName(/Alex Morgan/);
});

test('leaving says that it forfeits open challenges, and does', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openLadder(page, 'Ski 1000 m Open');
  await button(page, 'Leave').click();
  await expect(page.getByText(/forfeit your open challenges/)).toBeVisible();
  await reviewScreen(page, 'standings-leave');
  await button(page, 'Leave ladder').click();
  await expect(button(page, 'Join ladder')).toBeVisible();
  await expect(ownRow(page)).toHaveCount(0);

  await page.goBack();
  await openChallenge(page, 'History', 'Ski 1000 m');
  await expect(page.getByRole('heading', { name: 'You lost' })).toBeVisible();
  await expect(page.getByText('Challenge forfeited')).toBeVisible();
});

test('Standings says why an athlete in reach cannot be challenged', async ({ demo, openAs }) => {
  const { id } = await sendChallenge(demo, 'athlete', 'rival');
  const page = await openAs('athlete');
  await openLadder(page, 'Row 2000 m Open');
  await rankRow(page, 6).click();
  await expect(page.getByText('You already have a challenge open on this ladder.')).toBeVisible();
  await expect(button(page, 'Challenge')).toHaveCount(0);

  await demo.api('rival').POST('/api/challenges/{id}/decline', { params: { path: { id } } });
  await expect(ownRow(page)).toHaveAccessibleName(/^Rank 5,/);
  await rankRow(page, 4).click();
  await expect(page.getByText(/^You are locked from new challenges until \w{3} \d/)).toBeVisible();
  await reviewScreen(page, 'standings-locked');

  const other = await openAs('stranger');
  await openLadder(other, 'Row 2000 m Open');
  await rankRow(other, 6).click();
  await expect(other.getByText(/^This athlete is locked from new challenges until/)).toBeVisible();
});

test('a target with two open challenges says that it is full', async ({ demo, openAs }) => {
  const halfHour = { machine: 'row', eventValue: 1800, type: 'open' } as const;
  const { id, entryCount } = await ladderOf(demo, 'rival', halfHour);
  for (const persona of ['rival', 'newcomer', 'reviewer', 'stranger'] as const) {
    await dataOf(demo.api(persona).PUT('/api/ladders/{id}/entry', { params: { path: { id } } }));
  }
  await sendChallenge(demo, 'newcomer', 'rival', halfHour);
  await sendChallenge(demo, 'reviewer', 'rival', halfHour);
  const page = await openAs('stranger');
  await openLadder(page, 'Row 30 min Open');
  await rankRow(page, entryCount + 1).click();
  await expect(page.getByText('already has two challenges to answer or race')).toBeVisible();
  await expect(button(page, 'Challenge')).toBeHidden();
});

test('a link to a private ladder, or to an athlete out of reach, leads back', async ({
  demo,
  openAs,
}) => {
  const inGym = await ladderOf(demo, 'athlete', { machine: 'row', eventValue: 1000, type: 'open' });
  const { id, myEntry } = await ladderOf(demo, 'rival');
  const page = await openAs('stranger');
  await page.goto(`/standings/${inGym.id}`);
  await expect(page.getByText('This ladder is not available')).toBeVisible();
  await reviewScreen(page, 'standings-not-available');

  await page.goto(`/standings/${id}/challenge/${myEntry?.id}`);
  await expect(page.getByText('This athlete is not in reach')).toBeVisible();
  await reviewScreen(page, 'challenge-not-in-reach');
  await button(page, 'Back to standings').click();
  await expect(ownRow(page)).toBeVisible();
});

test('on a small phone the own row shows, and Challenge comes into view', async ({ openAs }) => {
  const page = await openAs('athlete', (phone) =>
    phone.setViewportSize({ width: 320, height: 568 }),
  );
  await openLadder(page, 'Row 2000 m Open');
  await expect(ownRow(page)).toBeInViewport({ ratio: 0.5 });
  await button(page, 'Top').click();
  await rankRow(page, 5).evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await rankRow(page, 5).click();
  await expect(button(page, 'Challenge')).toBeInViewport({ ratio: 0.99 });
});
