import { expect, type Page } from '@playwright/test';

const PASSWORD = 'steady state 2000';

async function submitCredentials(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('Password').press('Enter');
}

export async function signIn(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await submitCredentials(page, email);
}

/** From the app's Sign in, through the server's sign-up page, to Profile setup. */
export async function signUp(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await page.getByRole('link', { name: /Create an account|Sign up/i }).click();
  await submitCredentials(page, email);
  await expect(page.getByRole('heading', { name: 'Your profile' })).toBeVisible();
}

export async function setUpProfile(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1985');
  await page.getByRole('radio', { name: 'Women' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}
