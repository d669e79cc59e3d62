import type { Page } from '@playwright/test';
import { setUpProfile, signIn, signUp } from './support/accounts';
import { expect, openTab, reviewScreen, test } from './support/fixtures';

const EMAIL = 'maren@example.org';
const KEY = 'credentials.v1';

const credentialsOf = (page: Page) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? 'null'), KEY);

const spoil = async (page: Page, tokens: object) =>
  page.evaluate(
    ([key, text]) => localStorage.setItem(`${key}`, `${text}`),
    [KEY, JSON.stringify({ ...(await credentialsOf(page)), ...tokens })],
  );

test('a new athlete signs up, sets up a profile with the name off, and signs out', async ({
  server,
  openPhone,
  request,
}) => {
  const page = await openPhone(server.url);
  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  await reviewScreen(page, 'sign-in');
  await expect(page.getByText(/Demo/)).toBeHidden();
  await signUp(page, EMAIL);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await reviewScreen(page, 'profile-setup');
  await setUpProfile(page, 'Maren Holt');

  const { accessToken } = await credentialsOf(page);
  const headers = { authorization: `Bearer ${accessToken}` };
  const me = await (await request.get(`${server.url}/api/me`, { headers })).json();
  expect(me.profile).toMatchObject({ displayName: 'Maren Holt', showPublicName: false });

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  expect((await request.get(`${server.url}/api/me`, { headers })).status()).toBe(401);

  await signIn(page, EMAIL);
  await openTab(page, 'Profile');
  await expect(page.getByText('Maren Holt').first()).toBeVisible();
});

test('a refused token is renewed once, and a refused renewal leads to Sign in', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(server.url);
  await signUp(page, EMAIL);
  await setUpProfile(page, 'Maren Holt');
  const renewals: string[] = [];
  page.on('request', (sent) => sent.url().endsWith('/oauth2/token') && renewals.push(sent.url()));

  await spoil(page, { accessToken: 'expired' });
  await page.reload();
  await expect.poll(async () => (await credentialsOf(page)).accessToken).not.toBe('expired');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  expect(renewals).toHaveLength(1);

  await spoil(page, { accessToken: 'expired', refreshToken: 'revoked' });
  await page.reload();
  await expect(page.getByText(/You were signed out/)).toBeVisible();
});

test('a forgotten password is replaced by the operator’s link, which signs the old phone out', async ({
  server,
  openPhone,
}) => {
  const oldPhone = await openPhone(server.url);
  await signUp(oldPhone, EMAIL);
  const page = await openPhone(server.url);
  const follow = (name: string) => page.getByRole('link', { name }).click();
  async function submitPassword(password: string) {
    await page.getByLabel('Password').fill(password);
    await page.getByLabel('Password').press('Enter');
  }

  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await follow('Create an account');
  await reviewScreen(page, 'account-sign-up');
  await follow('I already have an account');
  await page.getByLabel('Email').fill(EMAIL);
  await submitPassword('a wrong guess');
  await expect(page.getByRole('alert')).toHaveText('That email and password do not match.');
  await reviewScreen(page, 'account-sign-in');
  await follow('Forgot your password?');
  await expect(page.getByText('Ask whoever runs it for a reset link.')).toBeVisible();
  await reviewScreen(page, 'account-forgot');

  await page.goto(await server.resetLink(EMAIL));
  await reviewScreen(page, 'account-reset');
  await submitPassword('a new long password');
  await follow('Open Erg Ladder in this browser');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await page.getByLabel('Email').fill(EMAIL);
  await submitPassword('a new long password');
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
  await oldPhone.reload();
  await expect(oldPhone.getByText(/You were signed out/)).toBeVisible();
});

test('an answer that this tab did not ask for signs nobody in', async ({ demo, openPhone }) => {
  const page = await openPhone(`${demo.url}/signed-in?code=planted&state=planted`);
  await expect(page.getByText(/Signing in did not finish/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gym admin' })).toBeVisible();
  await reviewScreen(page, 'sign-in-demo');
});

test('a page opened over plain HTTP from another machine says that it needs HTTPS', async ({
  server,
  openPhone,
}) => {
  // Every request to this name is answered here, from the server on loopback.
  const elsewhere = 'http://gym.test';
  const page = await openPhone(elsewhere, (phone) =>
    phone.context().route('**', async (route) => {
      const url = route.request().url().replace(elsewhere, server.url);
      await route.fulfill({ response: await route.fetch({ url }) });
    }),
  );
  await expect(page.getByText('only over HTTPS')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeDisabled();
  await reviewScreen(page, 'sign-in-needs-https');
});
