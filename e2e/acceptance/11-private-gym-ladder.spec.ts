import { expect, openTab, reviewScreen, test } from '../support/fixtures';
import { button, ladderOf, ownRow } from '../support/ladders';
import { shownCode } from '../support/weighIns';

const LADDER = 'Ski 1500 m Open';

test('11. Private gym ladder', async ({ demo, openAs }) => {
  const admin = await openAs('gymAdmin');
  await openTab(admin, 'Profile');
  await admin.getByRole('button', { name: /^Gyms/ }).click();
  await button(admin, 'Manage Harbour Rowing Club').click();
  await button(admin, 'Create a ladder').click();
  await admin.getByRole('radio', { name: 'Ski' }).click();
  await admin.getByRole('radio', { name: 'Other distance' }).click();
  await admin.getByLabel('Distance in metres').fill('1,500');
  await reviewScreen(admin, 'gym-ladder-create');
  await button(admin, 'Create ladder').click();
  await expect(admin.getByRole('button', { name: LADDER })).toBeVisible();
  const code = await shownCode(admin, 'Invite code');

  const joiner = await openAs('newcomer');
  await button(joiner, 'Join by code').click();
  await expect(joiner.getByText('In the gym you appear as Nina Kovač')).toBeVisible();
  await joiner.getByLabel('Gym code').fill(` ${code.toLowerCase()} `);
  await button(joiner, 'Join gym').click();
  await joiner.getByRole('button', { name: LADDER }).click();
  await button(joiner, 'Join ladder').click();
  await expect(ownRow(joiner)).toContainText('Nina Kovač');

  const { id } = await ladderOf(demo, 'newcomer', {
    machine: 'ski',
    eventValue: 1500,
    type: 'open',
  });
  const outsider = await openAs('stranger');
  await expect(outsider.getByRole('button', { name: 'Ski 1000 m Open' })).toBeVisible();
  await expect(outsider.getByRole('button', { name: LADDER })).toHaveCount(0);
  await outsider.goto(`/standings/${id}`);
  await expect(outsider.getByText('This ladder is not available')).toBeVisible();
  const { response } = await demo
    .api('stranger')
    .GET('/api/ladders/{id}/standings', { params: { path: { id } } });
  expect(response.status).toBe(404);
});
