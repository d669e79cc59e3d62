import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { dataOf, expect, openTab, pickPersona, reviewScreen, test } from './support/fixtures';
import { storedText } from './support/storage';

const nameSwitch = (page: Page) => page.getByRole('switch', { name: /Show my name/ });
const preview = (page: Page, name: RegExp) => page.getByRole('group', { name });

test('the previews follow the switch, which warns before a name is on both kinds', async ({
  demo,
  openAs,
}) => {
  const { profile } = await dataOf(demo.api('athlete').GET('/api/me'));
  const page = await openAs('athlete');
  await openTab(page, 'Profile');
  await expect(preview(page, /public Open/)).toContainText(`${profile?.alias}`);
  await expect(preview(page, /Power-to-Weight/)).toContainText(`${profile?.ptwAlias}`);
  await expect(preview(page, /gym ladder/)).toContainText('Alex Morgan');
  await reviewScreen(page, 'profile');

  await nameSwitch(page).click();
  await expect(page.getByText('Others could estimate your weight')).toBeVisible();
  await reviewScreen(page, 'profile-both-kinds');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(nameSwitch(page)).not.toBeChecked();
  expect((await dataOf(demo.api('athlete').GET('/api/me'))).profile?.showPublicName).toBe(false);

  await nameSwitch(page).click();
  await page.getByRole('button', { name: /Show my name/ }).click();
  await expect(preview(page, /public Open/)).toContainText('Alex Morgan');
  await expect(preview(page, /Power-to-Weight/)).toContainText('Alex Morgan');
  await page.getByText(/independent of the ergometer maker/).scrollIntoViewIfNeeded();
  await reviewScreen(page, 'profile-bottom');
});

test('a failed save puts the switch back and says so', async ({ demo, openAs }) => {
  const off = await openAs('newcomer');
  const on = await openAs('rival');
  await openTab(off, 'Profile');
  await openTab(on, 'Profile');
  await demo.setNetwork({ failureRate: 1 });

  for (const [page, checked] of [
    [off, false],
    [on, true],
  ] as const) {
    await nameSwitch(page).click();
    await expect(page.getByText(/The change was not saved/)).toBeVisible();
    await expect(nameSwitch(page)).toBeChecked({ checked });
  }
});

test('the switch stays on when the server took it but the answer was lost', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('newcomer');
  await openTab(page, 'Profile');
  await page.route('**/api/me/profile', async (route) => {
    await route.fetch();
    await demo.setNetwork({ failureRate: 1 });
    await route.abort();
  });
  await nameSwitch(page).click();
  await expect(page.getByText(/did not confirm the change/)).toBeVisible();
  await expect(nameSwitch(page)).toBeEnabled();
  await expect(nameSwitch(page)).toBeChecked();
});

test('new aliases can be drawn once in 30 days', async ({ demo, openAs }) => {
  const before = await dataOf(demo.api('athlete').GET('/api/me'));
  const page = await openAs('athlete');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Draw new aliases' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Draw new aliases' }).click();
  await expect(page.getByText(/You can draw new aliases from/)).toBeVisible();
  const after = await dataOf(demo.api('athlete').GET('/api/me'));
  expect(after.profile?.alias).not.toBe(before.profile?.alias);
  await expect(preview(page, /public Open/)).toContainText(`${after.profile?.alias}`);
});

test('a name shows as typed, and a bad one gets its reason', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  const name = page.getByRole('textbox', { name: 'Display name' });
  const save = page.getByRole('button', { name: 'Save' });
  for (const [typed, reason] of [
    ['   ', /cannot be blank/],
    ['Al\u202Eex', /control or text-direction/],
    ['athlete 4821', /looks like an alias/],
  ] as const) {
    await name.fill(typed);
    await save.click();
    await expect(page.getByText(reason)).toBeVisible();
  }
  await reviewScreen(page, 'profile-edit');

  const marked = '<b>Zoë</b> 田中 🚣‍♀️ {{x}} $t(common.you)';
  await name.fill(marked);
  await page.getByRole('textbox', { name: 'Birth year' }).fill(' 1950 ');
  await save.click();
  await expect(preview(page, /gym ladder/)).toContainText(marked);
  await expect(preview(page, /gym ladder/)).toContainText('70+');
});

test('"Download my data" gives one JSON file', async ({ openAs }) => {
  const page = await openAs('athlete');
  await openTab(page, 'Profile');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.profile.displayName).toBe('Alex Morgan');
  expect(data.weighIns[0].weightKg).toBe(80);
});

test('a second account on the same phone sees nothing of the first', async ({ demo, openAs }) => {
  const first = await dataOf(demo.api('athlete').GET('/api/me'));
  const traces = new RegExp(`Alex Morgan|Harbour|${first.email}|${first.accountId}|demo-athlete`);
  const page = await openAs('athlete');
  await openTab(page, 'Challenges');
  await openTab(page, 'Profile');
  await expect.poll(() => storedText(page)).toMatch(/Alex Morgan/);
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect.poll(() => storedText(page)).not.toMatch(traces);

  await pickPersona(page, 'newcomer');
  for (const tab of ['Ladders', 'Challenges', 'Profile'] as const) await openTab(page, tab);
  await expect.poll(() => storedText(page)).toMatch(/Nina Kovač/);
  expect(await storedText(page)).not.toMatch(traces);
  expect(await page.content()).not.toMatch(traces);
});

test('deleting the account needs the typed word, and leaves nothing', async ({ demo, openAs }) => {
  const page = await openAs('athlete');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const confirm = page.getByRole('button', { name: 'Delete my account' });
  await expect(confirm).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(' delete ');
  await reviewScreen(page, 'account-deletion');
  await confirm.click();

  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  expect((await demo.api('athlete').GET('/api/me')).response.status).toBe(401);
  await expect.poll(() => storedText(page)).not.toMatch(/Alex Morgan|demo-athlete/);
});
