import { createHash } from 'node:crypto';
import { fireEvent } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { interceptApi, renderApp, tokens } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

/** Stands in for the system browser, answering the authorization request as `answer` says. */
function browserAnswers(answer: (asked: URLSearchParams) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `ergladder://signed-in?${answer(new URL(url).searchParams)}`,
  }));
}

test('Sign in says that the app is independent, and offers the demo personas', async () => {
  const screen = await renderApp({});
  expect(await screen.findByRole('button', { name: 'Gym admin' })).toBeOnTheScreen();
  expect(screen.getByText(/independent of the ergometer maker/)).toBeOnTheScreen();
});

test('the phone proves the code with PKCE and keeps the tokens in the secure store', async () => {
  let asked = new URLSearchParams();
  let exchanged = new URLSearchParams();
  browserAnswers((params) => `code=granted&state=${(asked = params).get('state')}`);
  interceptApi(/POST .*\/token/, async (request) => {
    exchanged = new URLSearchParams(await request.text());
    return Response.json({ access_token: tokens.athlete, refresh_token: 'renew-me' });
  });
  const screen = await renderApp({});
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in or sign up' }));

  expect(await screen.findByText('My standings')).toBeOnTheScreen();
  const verifier = exchanged.get('code_verifier') ?? '';
  expect(asked.get('code_challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
  expect(asked.get('prompt')).toBe('login');
  expect(exchanged.get('redirect_uri')).toBe('ergladder://signed-in');
  expect(await SecureStore.getItemAsync('credentials.v1')).toContain('renew-me');
});

test('an answer with the wrong state signs nobody in', async () => {
  browserAnswers(() => 'code=planted&state=planted');
  const screen = await renderApp({});
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in or sign up' }));
  expect(await screen.findByText(/Signing in did not finish/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('credentials.v1')).toBeNull();
});
