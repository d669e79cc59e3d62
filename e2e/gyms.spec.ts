import type { Page } from '@playwright/test';
import { dataOf, expect, openTab, reviewScreen, test } from './support/fixtures';
import { button, openLadder, ownRow, toastOf } from './support/ladders';
import { storedText } from './support/storage';
import { shownCode } from './support/weighIns';

const GYM = 'Harbour Rowing Club';
const GYM_CODE = 'HARB2R';
const LONG_NAME = 'Llanfairpwllgwyngyll & District <b>Indoor</b> Rowing Club 🚣';

async function manageGym(page: Page) {
  await page.goto('/gyms');
  await button(page, `Manage ${GYM}`).click();
}

async function tryCode(page: Page, code: string) {
  await page.getByLabel('Gym code').fill(code);
  await button(page, 'Join gym').click();
}

test('an athlete creates a gym, and is told that leaving it closes it', async ({ openAs }) => {
  const page = await openAs('newcomer');
  await page.goto('/gyms');
  await expect(page.getByText('You are not in a gym')).toBeVisible();
  await reviewScreen(page, 'gyms-empty');
  await button(page, 'Create a gym').click();
  await button(page, 'Create gym').click();
  await expect(page.getByText('A gym name cannot be blank.')).toBeVisible();
  await reviewScreen(page, 'gym-create');
  await page.getByLabel('Gym name').fill(LONG_NAME);
  await button(page, 'Create gym').click();
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await expect(page.getByText(/^You · Owner/)).toBeVisible();
  await reviewScreen(page, 'gym-admin-new');

  await page.goto('/weigh-in');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await expect(page.getByText('Nobody there can review it')).toBeVisible();
  await expect(button(page, 'Send for review')).toHaveCount(0);
  await reviewScreen(page, 'weigh-in-no-reviewer');

  await page.goto('/gyms');
  await button(page, `Leave ${LONG_NAME}`).click();
  await expect(page.getByText('the gym closes for everyone')).toBeVisible();
  await reviewScreen(page, 'gym-leave');
  await button(page, 'Leave and close the gym').click();
  await expect(page.getByText('You are not in a gym')).toBeVisible();
});

test('a member is told what leaving costs, and keeps nothing of the gym', async ({ openAs }) => {
  const page = await openAs('rival');
  await page.goto('/weigh-in');
  await expect.poll(() => storedText(page)).toContain('Siobhán Kelly');
  await page.goto('/gyms');
  await button(page, `Leave ${GYM}`).click();
  await expect(page.getByText('forfeit your open challenges there')).toBeVisible();
  await button(page, 'Leave gym').click();
  await expect(page.getByText('You are not in a gym')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Harbour|Siobhán/);
});

test('Join by code explains a malformed code, a wrong one and the limit', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('newcomer');
  await button(page, 'Join by code').click();
  await tryCode(page, 'HARB0R');
  await expect(page.getByText('never 0, 1, I, L or O')).toBeVisible();
  await tryCode(page, 'AAAAAA');
  await expect(page.getByText('No gym has that code.')).toBeVisible();
  await reviewScreen(page, 'join-by-code');
  for (let tries = 1; tries < 10; tries++) {
    await demo.api('newcomer').POST('/api/gyms/join', { body: { code: 'AAAAAA' } });
  }
  await tryCode(page, GYM_CODE);
  await expect(page.getByText(/^Too many wrong codes\. Try again in \d+ min\.$/)).toBeVisible();
});

test('an admin shares the code with no share sheet, and replaces it', async ({ demo, openAs }) => {
  const page = await openAs('gymAdmin');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/gyms');
  await expect(page.getByRole('button', { name: 'Row 1000 m Open' })).toBeVisible();
  await reviewScreen(page, 'gyms');
  await manageGym(page);
  await expect(page.getByRole('button', { name: 'Alex Morgan' })).toBeAttached();
  await reviewScreen(page, 'gym-admin');
  await button(page, 'Share').click();
  await expect(toastOf(page, 'Invitation copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(GYM_CODE);

  await button(page, 'New code').click();
  await button(page, 'Replace code').click();
  await expect.poll(() => shownCode(page, 'Invite code')).not.toBe(GYM_CODE);
  const join = (code: string) => demo.api('newcomer').POST('/api/gyms/join', { body: { code } });
  expect((await join(GYM_CODE)).response.status).toBe(404);
  expect((await dataOf(join(await shownCode(page, 'Invite code')))).name).toBe(GYM);

  await button(page, 'Settle disputes 1 waiting').click();
  await expect(page.getByText('I think two people shared that piece.')).toBeVisible();
  await page.goBack();
  await button(page, 'Review results').click();
  await expect(button(page, 'Void the result of Robin Vale').first()).toBeVisible();
});

test('the owner makes an admin, who can remove members but not appoint', async ({ openAs }) => {
  const owner = await openAs('gymAdmin');
  await manageGym(owner);
  await owner.getByRole('button', { name: 'Jonas Weber' }).click();
  await reviewScreen(owner, 'gym-member');
  await button(owner, 'Make admin').click();
  await expect(owner.getByRole('button', { name: 'Jonas Weber Admin' })).toBeVisible();

  const admin = await openAs('rival');
  await manageGym(admin);
  await expect(admin.getByText('Siobhán Kelly')).toBeVisible();
  await expect(admin.getByRole('button', { name: 'Siobhán Kelly' })).toHaveCount(0);
  await admin.getByRole('button', { name: 'Alex Morgan' }).click();
  await expect(button(admin, 'Remove from gym')).toBeVisible();
  await expect(button(admin, 'Make admin')).toHaveCount(0);

  await owner.getByRole('button', { name: 'Jonas Weber' }).click();
  await button(owner, 'Take away admin').click();
  await expect(owner.getByRole('button', { name: 'Jonas Weber Member' })).toBeVisible();
  await button(admin, 'Remove from gym').click();
  await expect(admin.getByText('You are not an admin of this gym')).toBeVisible();
});

test('a long member list draws only what is in view, down to its last name', async ({ openAs }) => {
  const page = await openAs('gymAdmin');
  await page.context().route('**/api/gyms/*/members', async (route) => {
    const roster = await (await route.fetch()).json();
    const added = Array.from({ length: 2000 }, (_, index) => ({
      ...roster.members.at(-1),
      memberId: `added-${index}`,
      name: `Rower ${index + 1}`,
    }));
    await route.fulfill({ json: { ...roster, members: [...roster.members, ...added] } });
  });
  await manageGym(page);
  await page.getByRole('heading', { name: '2010 members' }).hover();
  const last = page.getByRole('button', { name: 'Rower 2000' });
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(last).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByRole('button', { name: 'Rower' }).count()).toBeLessThan(60);
  await last.click();
  await expect(page.getByRole('heading', { name: 'Rower 2000' })).toBeVisible();
});

test('a removed member’s app drops the gym, until they may rejoin', async ({ openAs }) => {
  const member = await openAs('rival');
  await openLadder(member, 'Row 1000 m Open');
  await expect(ownRow(member)).toBeVisible();
  // Her public name is off, so it can only have come from the gym's ladder.
  await expect.poll(() => storedText(member)).toContain('Aroha Ngata');
  await member.goBack();

  const admin = await openAs('gymAdmin');
  await manageGym(admin);
  await admin.getByRole('button', { name: 'Jonas Weber' }).click();
  await button(admin, 'Remove from gym').click();
  const readmit = button(admin, 'Allow to rejoin: Jonas Weber');
  await readmit.scrollIntoViewIfNeeded();
  await reviewScreen(admin, 'gym-admin-removed');

  await expect(member.getByRole('button', { name: 'Row 1000 m Open' })).toHaveCount(0);
  await expect.poll(() => storedText(member)).not.toMatch(/Harbour|Aroha Ngata/);
  await openTab(member, 'Ladders');
  await button(member, 'Join by code').click();
  await tryCode(member, GYM_CODE);
  await expect(member.getByText('You were removed from this gym.')).toBeVisible();

  await readmit.click();
  await expect(readmit).toHaveCount(0);
  await tryCode(member, GYM_CODE);
  await expect(member.getByRole('heading', { name: GYM })).toBeVisible();
});
