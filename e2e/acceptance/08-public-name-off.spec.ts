import { dataOf, expect, openTab, test } from '../support/fixtures';

test('8. Public name off', async ({ demo, openAs }) => {
  const { profile } = await dataOf(demo.api('athlete').GET('/api/me'));
  const athlete = await openAs('athlete');
  const stranger = await openAs('stranger');
  await stranger.getByRole('button', { name: /^Row 2000 m Open/ }).click();
  const row = stranger.getByRole('button', { name: /^Rank 8,/ });
  await expect(row).toContainText(`${profile?.alias}`);
  expect(await stranger.content()).not.toContain('Alex Morgan');

  await openTab(athlete, 'Profile');
  const nameSwitch = athlete.getByRole('switch', { name: /Show my name/ });
  await nameSwitch.click();
  await athlete.getByRole('button', { name: /Show my name/ }).click();
  await expect(nameSwitch).toBeEnabled();
  await stranger.getByRole('button', { name: /Refresh/ }).click();
  await expect(row).toContainText('Alex Morgan');

  await nameSwitch.click();
  await expect(nameSwitch).not.toBeChecked();
  await stranger.getByRole('button', { name: /Refresh/ }).click();
  await expect(row).toContainText(`${profile?.alias}`);
  expect(await stranger.content()).not.toContain('Alex Morgan');
});
